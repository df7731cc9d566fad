import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { answerJoinRequest, getJoinRequestsQueryOptions } from '@/api/groups';
import type { JoinRequestAnswer } from '@/api/groups';
import { flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';
import { ActorRow } from '@/components/ActorRow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { openProfile } from '@/features/posts/actions/openProfile';

import { ChatScreenFrame } from '../ChatScreenFrame';
import { useConversationMutation } from '../useConversationMutation';

const DECISION_BUTTONS = [
  { decision: 'approve', label: 'Approve', variant: 'primary' },
  { decision: 'reject', label: 'Decline', variant: 'secondary' },
] as const;

interface JoinRequestRowProps {
  actor: Actor;
  pendingAnswer: JoinRequestAnswer | undefined;
  onAnswer: (answer: JoinRequestAnswer) => void;
}

function JoinRequestRow({ actor, pendingAnswer, onAnswer }: JoinRequestRowProps): ReactNode {
  const { did, displayName } = actor;
  const pendingDecision = pendingAnswer?.did === did ? pendingAnswer.decision : undefined;

  return (
    <View className="border-b border-border pb-3.5 pt-1">
      <ActorRow actor={actor} onPress={() => openProfile(did)} />
      <View className="flex-row gap-3 px-4">
        {DECISION_BUTTONS.map(({ decision, label, variant }) => (
          <Button
            key={decision}
            label={label}
            aria-label={`${label} ${displayName}`}
            variant={variant}
            size="small"
            disabled={pendingDecision !== undefined}
            isLoading={pendingDecision === decision}
            onPress={() => onAnswer({ did, decision })}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}

export function JoinRequestsScreen({ convoId }: { convoId: string }): ReactNode {
  const query = useInfiniteQuery(getJoinRequestsQueryOptions(useAccountScope().api, convoId));
  const answerMutation = useConversationMutation(async (api, answer: JoinRequestAnswer) => {
    const conversation = await answerJoinRequest(api, convoId, answer);
    await query.refetch();
    return conversation;
  });
  const pendingAnswer = answerMutation.isPending ? answerMutation.variables : undefined;

  return (
    <ChatScreenFrame header={<StackHeader title="Join requests" />}>
      <PagedList
        query={query}
        items={flattenPages(query.data?.pages, ({ did }) => did)}
        extraData={pendingAnswer}
        keyExtractor={({ did }) => did}
        renderItem={(actor) => (
          <JoinRequestRow
            actor={actor}
            pendingAnswer={pendingAnswer}
            onAnswer={answerMutation.mutate}
          />
        )}
        skeleton={<ActorListSkeleton />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="Nobody is waiting"
            message="People who ask to join with your invite link show up here."
          />
        }
        endMessage=""
      />
    </ChatScreenFrame>
  );
}
