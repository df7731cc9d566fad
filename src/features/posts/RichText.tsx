import type { ReactNode } from 'react';

import type { TextSegment } from '@/api/generated/types.gen';
import { Span, Text } from '@/components/Text';
import type { TextProps } from '@/components/Text';

interface RichTextProps extends TextProps {
  segments: TextSegment[];
}

export function RichText({ segments, ...textProps }: RichTextProps): ReactNode {
  if (segments.length === 0) return null;

  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.type === 'text' ? (
          segment.text
        ) : (
          <Span key={index} weight="bold" tone="accent">
            {segment.text}
          </Span>
        ),
      )}
    </Text>
  );
}
