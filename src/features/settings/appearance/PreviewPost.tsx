import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentAccount } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import { PostByline } from '@/features/posts/PostByline';

const SAMPLE_COUNTS = [
  { icon: 'heart-outline', count: 97 },
  { icon: 'chatbubble-outline', count: 9 },
  { icon: 'repeat', count: 14 },
] as const;

/** A picture of a post in the current theme. Nothing in it can be pressed. */
export function PreviewPost(): ReactNode {
  const account = useCurrentAccount();

  return (
    <View
      accessible
      role="img"
      aria-label="Preview of a post"
      className="mx-4 mt-4 gap-2.5 rounded-card border border-border px-4 py-3"
    >
      <View className="flex-row items-center gap-2.5">
        <Avatar uri={account.avatarUrl} />
        <PostByline author={account} detail="now" layout="stacked" />
      </View>
      <Text>
        Every change shows here first.{' '}
        <Span weight="bold" tone="accent">
          #preview
        </Span>
      </Text>
      <View className="flex-row items-center">
        {SAMPLE_COUNTS.map(({ icon, count }) => (
          <View key={icon} className="grow flex-row items-center gap-1.5">
            <Icon name={icon} tone="muted" />
            <Text variant="small" weight="bold" tone="muted">
              {count}
            </Text>
          </View>
        ))}
        <View className="grow-[4] flex-row justify-end gap-5">
          <Icon name="bookmark" size={21} tone="accent" />
          <Icon name="paper-plane-outline" size={21} tone="muted" />
        </View>
      </View>
    </View>
  );
}
