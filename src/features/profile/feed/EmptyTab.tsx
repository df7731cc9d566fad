import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProfileTab } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { getComposerRoute } from '@/navigation/routes';

const EMPTY_STATES: Record<ProfileTab, { icon: IconName; subject: string }> = {
  posts: { icon: 'create-outline', subject: 'posts and reposts' },
  replies: { icon: 'chatbubble-outline', subject: 'replies' },
  media: { icon: 'images-outline', subject: 'photos and videos' },
  likes: { icon: 'heart-outline', subject: 'liked posts' },
};

const WRITE_ACTION = { label: 'Write a post', onPress: () => router.push(getComposerRoute()) };

export function EmptyTab({ did, tab }: { did: string; tab: ProfileTab }): ReactNode {
  const isOwn = did === useAccountScope().did;
  const { icon, subject } = EMPTY_STATES[tab];

  return (
    <EmptyState
      icon={icon}
      title={`No ${tab} to show`}
      message={`${isOwn ? 'Your' : "This account's"} ${subject} will appear here.`}
      action={isOwn && tab === 'posts' ? WRITE_ACTION : undefined}
    />
  );
}
