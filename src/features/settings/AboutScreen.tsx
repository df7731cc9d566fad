import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/InfoRow';
import { Logo } from '@/components/Logo';
import { MenuRow } from '@/components/MenuRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { APP_PASSWORDS_URL } from '@/config/urls';
import { openInBrowser } from '@/navigation/openLink';

export function AboutScreen(): ReactNode {
  const { api } = useAccountScope();
  const { serviceUrl } = useCurrentAccount();

  return (
    <ScrollScreen title="About">
      <View className="items-center px-6 pb-2 pt-8">
        <Logo size={72} />
        <Text role="heading" variant="display" className="mt-3">
          Dogear
        </Text>
        <Text className="text-center">The Bluesky client that keeps your place.</Text>
        <Text variant="caption" tone="muted" selectable className="mt-1">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <SectionLabel title="Connected to" />
      <InfoRow icon="cloud-outline" label="Dogear server" description={api.baseUrl} />
      <InfoRow icon="server-outline" label="Hosting server" description={serviceUrl} />
      <SectionLabel title="Privacy" />
      <InfoRow
        icon="key-outline"
        label="Your password"
        description="Used once to sign in, and never stored."
      />
      <InfoRow icon="language-outline" label="Translation" description="Happens on this device." />
      <InfoRow
        icon="bug-outline"
        label="Crash reports"
        description="Never include your posts, messages, drafts or searches."
      />
      <SectionLabel title="On Bluesky" />
      <MenuRow
        role="link"
        icon="lock-closed-outline"
        label="Manage app passwords"
        trailing={<Icon name="open-outline" size={18} tone="muted" />}
        onPress={() => void openInBrowser(APP_PASSWORDS_URL)}
      />
      <Text variant="caption" weight="medium" tone="muted" className="px-6 pt-6 text-center">
        Dogear is independent of Bluesky.
      </Text>
    </ScrollScreen>
  );
}
