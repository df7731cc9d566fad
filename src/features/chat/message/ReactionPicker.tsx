import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { findReaction } from './reactions';

const DEFAULT_EMOJI = ['❤️', '👍', '😂', '🎉', '😮', '😢'];
const ADDITIONAL_EMOJI =
  '😀 😊 😍 🥰 😅 😭 🤔 🙄 😬 😴 🥳 😡 👏 🙌 🙏 👋 💪 🤝 👎 👀 🔥 ✨ 💯 ✅ ❌ ❓ 💔 ☕ 🐕'.split(
    ' ',
  );

interface ReactionPickerProps {
  message: ChatMessage;
  onToggle: (value: string) => void;
}

export function ReactionPicker({ message, onToggle }: ReactionPickerProps): ReactNode {
  const { did } = useAccountScope();
  const [isExpanded, setIsExpanded] = useState(false);
  const usedEmoji = message.reactions.map(({ value }) => value);
  const values = isExpanded
    ? [...new Set([...DEFAULT_EMOJI, ...ADDITIONAL_EMOJI, ...usedEmoji])]
    : DEFAULT_EMOJI;

  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2">
      {values.map((value) => {
        const isOwn = findReaction(message, did, value) !== undefined;
        return (
          <Pressable
            key={value}
            role="checkbox"
            aria-label={`React with ${value}`}
            aria-checked={isOwn}
            onPress={() => onToggle(value)}
            className={`min-h-11 min-w-11 items-center justify-center rounded-full border-2 ${isOwn ? 'border-accentText bg-accentTint' : 'border-surfaceRaised bg-surfaceRaised'}`}
          >
            <Text variant="title">{value}</Text>
          </Pressable>
        );
      })}
      {!isExpanded && (
        <IconButton icon="add" label="More reactions" onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
