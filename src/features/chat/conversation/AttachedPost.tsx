import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPostQueryOptions } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import { Text } from '@/components/Text';

/** A compact preview of a post that has yet to be sent. */
export function AttachedPost({ postUri }: { postUri: string }): ReactNode {
  const { data: post } = useQuery(getPostQueryOptions(useAccountScope().api, postUri));

  return (
    <View accessible className="items-start rounded-card border border-border px-3 py-2">
      <Text variant="small" weight="extrabold" numberOfLines={1}>
        {post ? `Post by ${post.author.displayName}` : 'Attached post'}
      </Text>
      {post?.text ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {post.text}
        </Text>
      ) : null}
    </View>
  );
}
