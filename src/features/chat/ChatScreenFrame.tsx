import type { ReactNode } from 'react';

import { KeyboardFrame } from '@/components/KeyboardFrame';
import { Screen } from '@/components/Screen';

import { ChatAccessGate } from './ChatAccessGate';

interface ChatScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** A full-height screen that stays above the keyboard. */
export function ChatScreenFrame({ header, children }: ChatScreenFrameProps): ReactNode {
  return (
    <KeyboardFrame>
      <Screen header={header} edges={['top', 'bottom']}>
        <ChatAccessGate>{children}</ChatAccessGate>
      </Screen>
    </KeyboardFrame>
  );
}
