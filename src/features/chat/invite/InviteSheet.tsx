import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInviteQueryOptions } from '@/api/invites';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Sheet } from '@/components/Sheet';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { navigateBack } from '@/navigation/navigateBack';

import { ChatAccessGate } from '../ChatAccessGate';
import { INVALID_INVITE_TEXT } from './describeInvite';
import { InvitePreview } from './InvitePreview';

function InviteSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={1}>
      <View className="items-center gap-3 px-6 pt-2">
        <SkeletonShape className="h-[84px] w-[84px]" />
        <SkeletonShape className="h-3.5 w-2/5" />
        <SkeletonShape className="h-6 w-3/5" />
        <SkeletonShape className="h-3.5 w-1/4" />
        <SkeletonShape className="mt-3.5 h-[52px] w-full" />
      </View>
    </SkeletonList>
  );
}

export function InviteSheet({ code }: { code: string }): ReactNode {
  const query = useQuery(getInviteQueryOptions(useAccountScope().api, code));
  const invite = query.data;
  const isJoinable = invite?.state === 'open' || invite?.state === 'approvalRequired';

  return (
    <Sheet title="Group invite" isTitleVisible={false} onClose={navigateBack}>
      <ChatAccessGate onBeforeSignIn={navigateBack}>
        {!invite && <QueryFallback query={query} skeleton={<InviteSkeleton />} />}
        {invite?.state === 'invalid' && (
          <EmptyState
            icon="unlink-outline"
            title={INVALID_INVITE_TEXT}
            message="The link may be turned off, or the group full. Ask a member for a new one."
          />
        )}
        {invite && invite.state !== 'invalid' && <InvitePreview invite={invite} />}
      </ChatAccessGate>
      <Button
        label={isJoinable ? 'Not now' : 'Done'}
        variant="plain"
        size="large"
        onPress={navigateBack}
        className="mx-6 mt-1"
      />
    </Sheet>
  );
}
