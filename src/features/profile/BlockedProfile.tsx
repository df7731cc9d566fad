import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { unblockActor } from '@/features/posts/moderation/actorModeration';

import { ProfileIdentity } from './header/ProfileIdentity';
import { ProfileFrame } from './ProfileFrame';

export function BlockedProfile({ profile }: { profile: Profile }): ReactNode {
  const scope = useAccountScope();
  const { isBlocking, isBlockedBy } = profile.relationship;

  return (
    <ProfileFrame profile={profile}>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <ProfileIdentity profile={profile} />
        {isBlockedBy && !isBlocking ? (
          <EmptyState
            icon="lock-closed-outline"
            title="This account has blocked you"
            message="You can't see their posts, follow them or send them messages."
          />
        ) : (
          <EmptyState
            icon="ban-outline"
            title="You have blocked this account"
            message="You don't see each other's posts, and they can't reply to you or message you."
            action={{ label: 'Unblock', onPress: () => void unblockActor(scope, profile) }}
          />
        )}
      </ScrollView>
    </ProfileFrame>
  );
}
