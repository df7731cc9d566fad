import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useCurrentAccount } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { APP_PASSWORDS_URL } from '@/config/urls';
import { openInBrowser } from '@/navigation/openLink';

interface ChatAccessGateProps {
  /** Closes a surrounding sheet, which would cover the Sign-in screen. */
  onBeforeSignIn?: () => void;
  children: ReactNode;
}

/** Explains the fix, in place of its children, if the app password lacks direct messages. */
export function ChatAccessGate({ onBeforeSignIn, children }: ChatAccessGateProps): ReactNode {
  if (useCurrentAccount().hasChatAccess) return children;

  function openSignIn(): void {
    onBeforeSignIn?.();
    router.push('/sign-in');
  }

  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View className="items-center pb-6">
        <EmptyState
          icon="key-outline"
          title="Chats need another app password"
          message="Create one on Bluesky with “Allow access to your direct messages” ticked, then sign in with it here."
          action={{
            label: 'Create app password',
            onPress: () => void openInBrowser(APP_PASSWORDS_URL),
          }}
        />
        <Button
          variant="link"
          label="Sign in with the new password"
          onPress={openSignIn}
          className="-mt-8"
        />
      </View>
    </ScrollView>
  );
}
