import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { FollowButton } from '@/features/posts/people/FollowButton';
import { RichText } from '@/features/posts/RichText';
import { getDirectChatRoute } from '@/navigation/routes';
import { parseRichText } from '@/utils/parseRichText';
import { shortenLinks } from '@/utils/shortenLinks';

import { ProfileBadges } from './ProfileBadges';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileStats } from './ProfileStats';

function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  if (profile.did === useAccountScope().did) {
    return (
      <Button
        size="small"
        variant="secondary"
        label="Edit profile"
        onPress={() => router.push('/edit-profile')}
      />
    );
  }
  return (
    <>
      {profile.canMessage && (
        <IconButton
          icon="chatbubble-ellipses-outline"
          label="Message"
          onPress={() => router.push(getDirectChatRoute(profile.did))}
        />
      )}
      <FollowButton actor={profile} isRelationshipCurrent />
    </>
  );
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  return (
    <>
      <ProfileIdentity profile={profile} actions={<ProfileActions profile={profile} />} />
      <View className="gap-3 px-4 pb-1 pt-2.5">
        <ProfileBadges profile={profile} />
        <RichText segments={shortenLinks(parseRichText(profile.description.trim()))} />
        <ProfileStats profile={profile} />
      </View>
    </>
  );
}
