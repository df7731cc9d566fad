import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { useServices } from '@/services/DeviceServices';

export function PermissionNotice(): ReactNode {
  const { push } = useServices();

  return (
    <View className="gap-3 border-t border-border bg-surfaceSubtle p-4">
      <InlineError message="This device doesn't allow notifications from Dogear." />
      <Button label="Open system settings" onPress={() => void push.openSystemSettings()} />
    </View>
  );
}
