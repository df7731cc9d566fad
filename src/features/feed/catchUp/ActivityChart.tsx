import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CatchUpActivity } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatQuantity } from '@/utils/formatCount';
import { formatClockTime, formatTimeOrDay } from '@/utils/formatTime';

import { formatSince } from './formatSince';

const MINUTES_PER_HOUR = 60;
const MIN_BUCKET_COUNT = 3;

export function ActivityChart({ activity }: { activity: CatchUpActivity }): ReactNode {
  const { buckets, bucketMinutes } = activity;
  const nowMs = useServerTime();
  if (buckets.length < MIN_BUCKET_COUNT) return null;

  const peak = buckets.reduce((highest, bucket) =>
    bucket.postCount > highest.postCount ? bucket : highest,
  );
  const formatAxisTime = bucketMinutes > MINUTES_PER_HOUR ? formatTimeOrDay : formatClockTime;
  const axisLabels = buckets
    .filter((_bucket, index) => index === 0 || index === Math.floor(buckets.length / 2))
    .map((bucket) => formatAxisTime(bucket.startedAt, nowMs));

  return (
    <View
      accessible
      role="img"
      aria-label={`Posts over time. Busiest from ${formatSince(peak.startedAt, nowMs)}, with ${formatQuantity(peak.postCount, 'post')}.`}
      className="mt-3 gap-1"
    >
      <View className="h-12 flex-row items-end gap-1">
        {buckets.map(({ startedAt, postCount }) => (
          <View
            key={startedAt}
            className={`flex-1 rounded ${postCount > 0 ? 'min-h-1 bg-accent' : 'min-h-0.5 bg-border'}`}
            style={{ height: `${(100 * postCount) / peak.postCount}%` }}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-2">
        {[...axisLabels, 'Now'].map((label, index) => (
          <Text key={index} variant="caption" weight="medium" tone="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
