import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccounts } from '@/auth/accounts';
import type { Account } from '@/auth/accounts';
import { useCurrentAccount } from '@/auth/AccountScope';
import { useSignOut } from '@/auth/useSignOut';
import { useSwitchAccount } from '@/auth/useSwitchAccount';
import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { navigateBack } from '@/navigation/navigateBack';

import { AccountRow } from './AccountRow';
import { confirmSignOut } from './confirmSignOut';

const TITLE = 'Accounts';

function openSignIn(revokedDid?: string): void {
  navigateBack();
  router.push({ pathname: '/sign-in', params: { did: revokedDid } });
}

export function AccountsSheet(): ReactNode {
  const accounts = useAccounts();
  const currentAccount = useCurrentAccount();
  const switchAccount = useSwitchAccount();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectAccount({ did, isActive, isSessionRevoked }: Account): void {
    if (isActive) navigateBack();
    else if (isSessionRevoked) openSignIn(did);
    else switchAccount(did);
  }

  async function handleSignOut(): Promise<void> {
    setIsConfirming(true);
    if (await confirmSignOut(currentAccount)) await signOut(currentAccount.did);
    else setIsConfirming(false);
  }

  // The dialog replaces the sheet, so that a screen reader finds only one modal view.
  if (isConfirming) return null;

  return (
    <Sheet title={TITLE} isTitleVisible={false} onClose={navigateBack}>
      <View className="-mt-2 flex-row items-center justify-between pl-4 pr-2">
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <IconButton variant="plain" icon="close" label="Close accounts" onPress={navigateBack} />
      </View>
      <View role="radiogroup" aria-label="Active account">
        {accounts.map((account) => (
          <AccountRow key={account.did} account={account} onPress={() => selectAccount(account)} />
        ))}
      </View>
      <View className="mx-4 my-2 h-px bg-border" />
      <View className="pl-1">
        <MenuRow icon="add" label="Add account" trailing={null} onPress={() => openSignIn()} />
        <MenuRow
          icon="log-out-outline"
          label="Sign out"
          isDestructive
          trailing={null}
          onPress={() => void handleSignOut()}
        />
      </View>
    </Sheet>
  );
}
