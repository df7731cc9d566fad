import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CatchUpDigest } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatQuantity } from '@/utils/formatCount';

import { ActivityChart } from './ActivityChart';
import { formatSince } from './formatSince';

export function DigestSummary({ digest }: { digest: CatchUpDigest }): ReactNode {
  const { postCount, people, since, activity, isTruncated } = digest;
  const nowMs = useServerTime();

  return (
    <View className="mx-4 mt-4 rounded-card bg-accentTint px-4 py-3.5">
      <Text role="heading" variant="title">
        {formatQuantity(postCount, 'post')}
      </Text>
      <Text variant="small" tone="muted">
        from {formatQuantity(people.length, 'person', 'people')} since {formatSince(since, nowMs)}
      </Text>
      <ActivityChart activity={activity} />
      {isTruncated && (
        <Text variant="caption" className="mt-2">
          You stopped further back than this. Older posts are not included.
        </Text>
      )}
    </View>
  );
}
