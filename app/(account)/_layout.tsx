import type { ReactNode } from 'react';

import { AccountGate } from '@/features/accounts/AccountGate';
import { AccountStack } from '@/features/shell/AccountStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  return (
    <AccountGate>
      <AccountStack />
    </AccountGate>
  );
}
