import type { ComponentProps, ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import type { Profile } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { useRelationship } from '@/features/posts/people/relationships';

import { BlockedProfile } from './BlockedProfile';
import { ProfileFeed } from './feed/ProfileFeed';
import { ProfileSkeleton } from './header/ProfileSkeleton';
import { ProfileFrame } from './ProfileFrame';
import { useProfileQuery } from './useProfileQueries';

function describeUnavailability(error: unknown): ComponentProps<typeof EmptyState> | undefined {
  if (hasErrorCode(error, 'PROFILE_NOT_FOUND', 'INVALID_REQUEST')) {
    return {
      icon: 'person-outline',
      title: 'Account not found',
      message: 'It may have been deleted, or its handle may have changed.',
    };
  }
  if (hasErrorCode(error, 'ACCOUNT_SUSPENDED')) {
    return {
      icon: 'shield-outline',
      title: 'Account suspended',
      message: 'Moderators have taken this account down.',
    };
  }
  if (hasErrorCode(error, 'ACCOUNT_DEACTIVATED')) {
    return {
      icon: 'moon-outline',
      title: 'Account deactivated',
      message: 'Its owner has turned it off for now.',
    };
  }
  return undefined;
}

interface LoadedProfileProps {
  profile: Profile;
  fetchedAtMs: number;
  onRefresh: () => unknown;
}

/** Shows the profile with the changes made on this device since it was fetched. */
function LoadedProfile({ profile, fetchedAtMs, onRefresh }: LoadedProfileProps): ReactNode {
  const relationship = useRelationship(profile, fetchedAtMs);
  const followerChange =
    Number(relationship.isFollowing) - Number(profile.relationship.isFollowing);
  const followerCount = Math.max(0, profile.followerCount + followerChange);
  const currentProfile = { ...profile, relationship, followerCount };

  // After an unblock, the network serves the posts only once the fetched profile agrees.
  if (relationship.isBlocking || relationship.isBlockedBy || profile.relationship.isBlocking) {
    return <BlockedProfile profile={currentProfile} />;
  }
  return <ProfileFeed profile={currentProfile} onRefresh={onRefresh} />;
}

/** `actor` is a DID or a handle. */
export function ProfileScreen({ actor }: { actor: string }): ReactNode {
  const query = useProfileQuery(actor);
  const unavailability = describeUnavailability(query.error);

  if (unavailability) {
    return (
      <ProfileFrame>
        <EmptyState {...unavailability} />
      </ProfileFrame>
    );
  }
  if (!query.data) {
    return (
      <ProfileFrame>
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      </ProfileFrame>
    );
  }
  return (
    <LoadedProfile
      key={query.data.did}
      profile={query.data}
      fetchedAtMs={query.dataUpdatedAt}
      onRefresh={query.refetch}
    />
  );
}
