import type { ReactNode } from 'react';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tone';
import { formatCompactCount } from '@/utils/formatCount';

interface CountButtonProps {
  label: string;
  count: number;
  tone: Tone;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

export function CountButton({
  label,
  count,
  tone,
  onPress,
  children,
}: CountButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 grow flex-row items-center pr-1.5"
    >
      {children}
      {count > 0 && (
        <Text variant="small" weight="bold" tone={tone} className="ml-1.5">
          {formatCompactCount(count)}
        </Text>
      )}
    </Pressable>
  );
}
