import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSwitchAccount } from '@/auth/useSwitchAccount';
import { SignInScreen } from '@/features/accounts/SignInScreen';

export default function SignInRoute(): ReactNode {
  const { did } = useLocalSearchParams<{ did?: string }>();
  return <SignInScreen revokedDid={did} onSignedIn={useSwitchAccount()} />;
}
