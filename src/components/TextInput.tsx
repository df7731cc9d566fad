import type { ComponentRef, ReactNode, Ref } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

export type TextInputRef = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputRef>;
}

/** A themed input without a frame. */
export function TextInput({ className = '', ...props }: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();

  return (
    <NativeTextInput
      placeholderTextColor={colors.foregroundMuted}
      // Android paints the selection in exactly this colour, whereas iOS derives a tint from it.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}66` : colors.accentText}
      selectionHandleColor={colors.accentText}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      className={`min-w-0 font-medium text-body text-foreground outline-none ${className}`}
      {...props}
    />
  );
}
