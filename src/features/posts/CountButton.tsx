import { createContext, use } from 'react';
import type { ReactNode } from 'react';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tone';
import { formatCompactCount } from '@/utils/formatCount';

interface CountButtonProps {
  label: string;
  count: number;
  /** A small icon that follows the main one. */
  badge?: ReactNode;
  tone: Tone;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

/** Passes the count around the Pressable, so that a recycled row renders only its text. */
const CountContext = createContext(0);

function CountText({ tone }: { tone: Tone }): ReactNode {
  const count = use(CountContext);
  if (count === 0) return null;

  return (
    <Text variant="small" weight="bold" tone={tone} className="ml-1.5">
      {formatCompactCount(count)}
    </Text>
  );
}

export function CountButton({
  label,
  count,
  badge,
  tone,
  onPress,
  children,
}: CountButtonProps): ReactNode {
  return (
    <CountContext value={count}>
      <Pressable
        aria-label={label}
        onPress={onPress}
        className="min-h-11 min-w-11 grow flex-row items-center pr-1.5"
      >
        {children}
        {badge}
        <CountText tone={tone} />
      </Pressable>
    </CountContext>
  );
}
