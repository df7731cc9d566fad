import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';

const FRAME_CLASS = 'rounded-card border border-border bg-background';

interface EmbedCardProps {
  /** Defaults to the text inside the card. */
  label?: string;
  isInert?: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
}

/** The outlined frame of a link, a quote, a feed or a list. */
export function EmbedCard({
  label,
  isInert = false,
  onPress,
  className,
  children,
}: EmbedCardProps): ReactNode {
  const frameProps = { 'aria-label': label, className: `${FRAME_CLASS} ${className}`, children };

  if (isInert) return <View accessible role="group" {...frameProps} />;
  return <Pressable role="link" feedback="scale" onPress={onPress} {...frameProps} />;
}
