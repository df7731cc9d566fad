import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Pressable } from '@/components/Pressable';
import { Span, Text } from '@/components/Text';
import { formatCount } from '@/utils/formatCount';
import { formatClockTime } from '@/utils/formatTime';

import { listActivityCounts, openPostActivity } from './actions/postActivity';
import type { PostEngagement } from './state/toggles';

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

interface PostStatsProps {
  post: Post;
  engagement: PostEngagement;
}

/** The full time of a focused post, and its counts, each of which opens a list. */
export function PostStats({ post, engagement }: PostStatsProps): ReactNode {
  const date = new Date(post.createdAt).toLocaleDateString(undefined, DATE_FORMAT);
  const counts = listActivityCounts(post, engagement);

  return (
    <View className="-mb-3 -mt-1 flex-row flex-wrap items-center gap-1 py-3">
      <Text variant="caption" weight="medium" tone="muted">
        {`${formatClockTime(post.createdAt)} · ${date}${post.isEdited ? ' · Edited' : ''}`}
      </Text>
      {counts.map(({ list, count, noun }) => (
        <Pressable
          key={list}
          role="link"
          onPress={() => openPostActivity(post.uri, list)}
          className="-my-3 min-h-11 justify-center py-3"
        >
          <Text variant="caption" weight="medium" tone="muted">
            · <Span weight="extrabold">{formatCount(count)}</Span> {noun}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
