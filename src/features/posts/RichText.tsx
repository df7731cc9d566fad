import type { ReactNode } from 'react';

import type { TextSegment } from '@/api/generated/types.gen';
import { Span, Text } from '@/components/Text';
import type { TextProps } from '@/components/Text';
import type { Tone } from '@/components/tone';

import { openSegment } from './actions/openSegment';

interface RichTextProps extends TextProps {
  segments: TextSegment[];
  /** For a surface on which the accent is unreadable. Links in any other tone are underlined. */
  linkTone?: Tone;
}

export function RichText({
  segments,
  linkTone = 'accent',
  ...textProps
}: RichTextProps): ReactNode {
  if (segments.length === 0) return null;

  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.type === 'text' ? (
          segment.text
        ) : (
          <Span
            key={index}
            role="link"
            weight="bold"
            tone={linkTone}
            onPress={() => openSegment(segment)}
            className={linkTone === 'accent' ? '' : 'underline'}
          >
            {segment.text}
          </Span>
        ),
      )}
    </Text>
  );
}
