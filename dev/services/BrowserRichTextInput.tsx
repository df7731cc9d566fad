import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RichTextInputProps } from '@/components/RichTextInput';
import { Span, Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { useTheme } from '@/theme/ThemeProvider';

/** Gives a trailing line break a line of its own. */
const ZERO_WIDTH_SPACE = '\u200B';

/** A textarea cannot style its text, so a transparent one lies over a styled copy. */
export function BrowserRichTextInput({ segments, ...props }: RichTextInputProps): ReactNode {
  const { colors } = useTheme();
  const inputStyle = {
    color: 'transparent',
    caretColor: colors.accentText,
    overflow: 'hidden',
  } as const;
  // A bold font would change the widths, so a stroke stands in for it.
  const highlightStyle = { color: colors.accentText, WebkitTextStrokeWidth: '0.5px' };

  return (
    <View>
      <Text aria-hidden className={props.className}>
        {segments.map(({ type, text }, index) => (
          <Span key={index} style={type === 'text' ? undefined : highlightStyle}>
            {text}
          </Span>
        ))}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        multiline
        value={segments.map(({ text }) => text).join('')}
        style={[StyleSheet.absoluteFill, inputStyle]}
        {...props}
      />
    </View>
  );
}
