import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';

import { ActorName } from './ActorName';
import { Avatar } from './Avatar';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ActorRowProps {
  actor: Actor & { description?: string };
  onPress: () => void;
  /** A control or indicator beside the row, outside its touch target. */
  trailing?: ReactNode;
}

export function ActorRow({ actor, onPress, trailing }: ActorRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4">
      <Pressable
        aria-label={`${actor.displayName}, @${actor.handle}`}
        onPress={onPress}
        className="min-w-48 flex-1 flex-row gap-3 py-2.5"
      >
        <Avatar uri={actor.avatarUrl} size={48} />
        <View className="flex-1 items-start justify-center">
          <ActorName actor={actor} />
          {actor.description ? (
            <Text variant="small" numberOfLines={2} className="mt-0.5">
              {actor.description}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
