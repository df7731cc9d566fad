import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const KEYBOARD_CLEARANCE_PT = 80;

/** Keeps the focused field and its error above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE_PT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
