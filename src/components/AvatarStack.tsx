import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';

import { Avatar } from './Avatar';

export function AvatarStack({ actors }: { actors: Actor[] }): ReactNode {
  return (
    <View className="flex-row pr-2" aria-hidden>
      {actors.map((actor) => (
        <View key={actor.did} className="-mr-2 rounded-full border border-background">
          <Avatar uri={actor.avatarUrl} size={26} />
        </View>
      ))}
    </View>
  );
}
