import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { countReactions, findReaction, toggleReaction } from './reactions';

const PILL_HIT_SLOP = { top: 10, bottom: 10 };

interface ReactionBarProps {
  convoId: string;
  message: ChatMessage;
}

export function ReactionBar({ convoId, message }: ReactionBarProps): ReactNode {
  const scope = useAccountScope();

  return (
    <View className="-mt-2.5 flex-row flex-wrap gap-1 px-2.5">
      {countReactions(message).map(([value, count]) => {
        const isOwn = findReaction(message, scope.did, value) !== undefined;
        return (
          <Pressable
            key={value}
            role="checkbox"
            aria-checked={isOwn}
            hitSlop={PILL_HIT_SLOP}
            onPress={() => toggleReaction(scope, convoId, message, value)}
            className={`min-h-6 min-w-11 flex-row items-center justify-center gap-0.5 rounded-full border px-2 ${isOwn ? 'border-accentText bg-accentTint' : 'border-border bg-surfaceRaised'}`}
          >
            <Text variant="caption">
              {value} {count}
            </Text>
            {isOwn && <Icon name="checkmark" size={12} tone="accent" />}
          </Pressable>
        );
      })}
    </View>
  );
}
