import type { ReactNode } from 'react';

import type { TextSegment } from '@/api/generated/types.gen';

import { Span } from './Text';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

export interface RichTextInputProps extends Omit<TextInputProps, 'value' | 'children'> {
  /** The value of the input, split at its links, mentions and tags. */
  segments: TextSegment[];
}

/**
 * A multiline input that grows with its text. The spans become the native field's own attributed
 * text, so the caret, selection and autocorrection stay aligned with the highlights.
 */
export function RichTextInput({ segments, ...props }: RichTextInputProps): ReactNode {
  return (
    <TextInput multiline scrollEnabled={false} textAlignVertical="top" {...props}>
      {segments.map(({ type, text }, index) => (
        <Span
          key={index}
          tone={type === 'text' ? 'default' : 'accent'}
          weight={type === 'text' ? 'medium' : 'bold'}
        >
          {text}
        </Span>
      ))}
    </TextInput>
  );
}
