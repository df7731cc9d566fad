import type { ReactNode } from 'react';

import type { ActorSummary, Relationship } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';

import { changeRelationship, useRelationship } from './relationships';

interface FollowButtonProps {
  actor: ActorSummary;
  /** True if `actor.relationship` is already the result of `useRelationship`. */
  isRelationshipCurrent?: boolean;
}

function getFollowLabel({ isFollowing, isFollowedBy }: Relationship): string {
  if (isFollowing) return 'Following';
  return isFollowedBy ? 'Follow back' : 'Follow';
}

/** Renders nothing for the signed-in account, or if either account blocks the other. */
export function FollowButton({ actor, isRelationshipCurrent }: FollowButtonProps): ReactNode {
  const scope = useAccountScope();
  const localRelationship = useRelationship(actor);
  const relationship = isRelationshipCurrent ? actor.relationship : localRelationship;
  const { isFollowing, isBlocking, isBlockedBy } = relationship;
  if (actor.did === scope.did || isBlocking || isBlockedBy) return null;

  const label = getFollowLabel(relationship);
  return (
    <Button
      size="small"
      variant={isFollowing ? 'secondary' : 'primary'}
      label={label}
      aria-label={`${label} ${actor.displayName}`}
      accessibilityHint={isFollowing ? 'Unfollows this account' : undefined}
      onPress={() =>
        void changeRelationship(scope, { type: 'follow', did: actor.did, isActive: !isFollowing })
      }
    />
  );
}
