import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { openImageViewer } from '@/features/posts/openMediaViewer';

import { ProfileBanner } from './ProfileBanner';
import { useStatusBarOverlap } from '../useStatusBarOverlap';

export const AVATAR_SIZE_PT = 84;

interface ViewableImageProps {
  uri: string | undefined;
  label: string;
  children: ReactNode;
}

function ViewableImage({ uri, label, children }: ViewableImageProps): ReactNode {
  if (!uri) return children;

  return (
    <Pressable
      aria-label={label}
      onPress={() => openImageViewer([{ thumbnailUrl: uri, fullsizeUrl: uri, alt: '' }])}
    >
      {children}
    </Pressable>
  );
}

interface ProfileIdentityProps {
  profile: Profile;
  actions?: ReactNode;
}

export function ProfileIdentity({ profile, actions }: ProfileIdentityProps): ReactNode {
  const statusBarOverlap = useStatusBarOverlap();
  const { avatarUrl, bannerUrl, displayName, handle, pronouns } = profile;

  return (
    <View>
      <ViewableImage uri={bannerUrl} label="View banner">
        <ProfileBanner uri={bannerUrl} statusBarOverlap={statusBarOverlap} />
      </ViewableImage>
      <View className="flex-row items-start gap-2 pl-3 pr-4">
        <View className="-mt-11 rounded-full bg-background p-1">
          <ViewableImage uri={avatarUrl} label="View profile picture">
            <Avatar uri={avatarUrl} size={AVATAR_SIZE_PT} />
          </ViewableImage>
        </View>
        <View className="mt-2 min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-end gap-1.5">
          {actions}
        </View>
      </View>
      <View className="items-start px-4">
        <Text role="heading" variant="title" className="max-w-full">
          {displayName}
        </Text>
        <Text variant="small" tone="muted" selectable className="max-w-full">
          @{handle}
          {pronouns ? ` · ${pronouns}` : ''}
        </Text>
      </View>
    </View>
  );
}
