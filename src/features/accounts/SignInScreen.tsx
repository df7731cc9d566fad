import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccounts } from '@/auth/accounts';
import type { Account } from '@/auth/accounts';
import { useSignOut } from '@/auth/useSignOut';
import { useSwitchAccount } from '@/auth/useSwitchAccount';
import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/FormScrollView';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeProvider';

import { confirmSignOut } from './confirmSignOut';
import { SignInForm } from './SignInForm';

/** Shown only if there is a signed-in account to return to. */
function CloseButton(): ReactNode {
  const signedInAccount = useAccounts().find(({ isSessionRevoked }) => !isSessionRevoked);
  const switchAccount = useSwitchAccount();
  if (!signedInAccount) return null;

  return (
    <IconButton
      icon="close"
      label="Close"
      onPress={() => (router.canGoBack() ? router.back() : switchAccount(signedInAccount.did))}
    />
  );
}

function SignOutButton({ account }: { account: Account }): ReactNode {
  const signOut = useSignOut();

  async function handlePress(): Promise<void> {
    if (await confirmSignOut(account)) await signOut(account.did);
  }

  return (
    <Button
      variant="plain"
      icon="log-out-outline"
      label="Sign out"
      onPress={() => void handlePress()}
      className="mt-2"
    />
  );
}

interface SignInScreenProps {
  /** A listed account whose session has ended. */
  revokedDid?: string;
  onSignedIn: (did: string) => void;
}

export function SignInScreen({ revokedDid, onSignedIn }: SignInScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const revokedAccount = useAccounts().find(({ did }) => did === revokedDid);

  return (
    <LinearGradient
      colors={[`${colors.accent}38`, `${colors.accent}00`]}
      locations={[0, 0.45]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <OfflineBanner />
      <FormScrollView>
        <View className="w-full max-w-md grow self-center px-6 pb-4 pt-12">
          <View className="flex-row justify-between pl-1">
            <Logo size={56} />
            <CloseButton />
          </View>
          <Text role="heading" variant="display" className="mt-7">
            {revokedAccount ? 'Sign in again' : 'Pick up where\nyou left off'}
          </Text>
          <Text tone="muted" className="mb-7 mt-2">
            {revokedAccount
              ? `The session of @${revokedAccount.handle} has ended. Your place and drafts are kept.`
              : 'Sign in to Dogear with your Bluesky account.'}
          </Text>
          <SignInForm revokedAccount={revokedAccount} onSignedIn={onSignedIn} />
          {revokedAccount && <SignOutButton account={revokedAccount} />}
        </View>
      </FormScrollView>
    </LinearGradient>
  );
}
