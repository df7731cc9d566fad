import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextSegment } from '@/api/generated/types.gen';
import { RichText } from '@/features/posts/RichText';

const SURFACE_CLASSES = {
  incoming: 'rounded-bl bg-control border-control',
  outgoing: 'rounded-br bg-accent border-accent',
  failed: 'rounded-br bg-background border-dashed border-danger',
};

interface BubbleProps {
  segments: TextSegment[];
  variant: keyof typeof SURFACE_CLASSES;
}

export function MessageBubble({ segments, variant }: BubbleProps): ReactNode {
  if (segments.length === 0) return null;
  const tone = variant === 'outgoing' ? 'onAccent' : 'default';

  return (
    <View className={`max-w-full rounded-bubble border px-[13px] py-2 ${SURFACE_CLASSES[variant]}`}>
      <RichText segments={segments} tone={tone} linkTone={tone} />
    </View>
  );
}
