import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ConnectionType, Profile } from '@/api/generated/types.gen';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatCompactCount, formatCount } from '@/utils/formatCount';

const MAX_EXACT_COUNT = 99_999;
const CELL_CLASS = 'grow items-center py-2.5';

function LabelledCount({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <>
      <Text variant="heading">
        {count > MAX_EXACT_COUNT ? formatCompactCount(count) : formatCount(count)}
      </Text>
      <Text variant="caption" weight="medium" tone="muted" className="min-w-16 text-center">
        {label}
      </Text>
    </>
  );
}

export function ProfileStats({ profile }: { profile: Profile }): ReactNode {
  const { did, followerCount, followingCount, postCount } = profile;
  const separator = <View className="my-3 w-px bg-border" />;

  function openConnections(type: ConnectionType): void {
    router.push({ pathname: '/connections', params: { did, type } });
  }

  return (
    <View className="flex-row flex-wrap rounded-card bg-accentTint">
      <Pressable className={CELL_CLASS} onPress={() => openConnections('followers')}>
        <LabelledCount
          count={followerCount}
          label={followerCount === 1 ? 'Follower' : 'Followers'}
        />
      </Pressable>
      {separator}
      <Pressable className={CELL_CLASS} onPress={() => openConnections('following')}>
        <LabelledCount count={followingCount} label="Following" />
      </Pressable>
      {separator}
      <View accessible className={CELL_CLASS}>
        <LabelledCount count={postCount} label={postCount === 1 ? 'Post' : 'Posts'} />
      </View>
    </View>
  );
}
