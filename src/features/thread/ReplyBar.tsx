import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Post } from '@/api/generated/types.gen';
import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { openReplyComposer } from '@/features/posts/actions/openComposer';
import { getFirstName } from '@/utils/getFirstName';

function ReplyButton({ post }: { post: Post }): ReactNode {
  const scope = useAccountScope();
  const { avatarUrl } = useCurrentAccount();
  const label =
    post.author.did === scope.did
      ? 'Add to your thread'
      : `Reply to ${getFirstName(post.author.displayName)}`;

  return (
    <Pressable
      aria-label={label}
      onPress={() => openReplyComposer(scope, post)}
      className="flex-row items-center gap-2.5 px-4 py-2.5"
    >
      <Avatar uri={avatarUrl} size={32} />
      <View className="min-h-11 flex-1 justify-center rounded-full border border-border bg-background px-4">
        <Text tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function RepliesLimitedNotice(): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center justify-center gap-2 px-4 py-2.5">
      <Icon name="lock-closed-outline" size={18} tone="muted" />
      <Text variant="small" weight="bold" tone="muted" className="shrink">
        The author has limited who can reply.
      </Text>
    </View>
  );
}

/** Pads the bottom safe area itself, so that its background reaches the edge of the screen. */
export function ReplyBar({ post }: { post: Post }): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-t border-border bg-surfaceSubtle"
      style={{ paddingBottom: insets.bottom }}
    >
      {post.isReplyDisabled ? <RepliesLimitedNotice /> : <ReplyButton post={post} />}
    </View>
  );
}
