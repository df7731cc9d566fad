import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/navigation/navigateBack';

export function ViewerHeader({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center justify-between px-3.5">
      <IconButton icon="close" label="Close" variant="onMedia" onPress={navigateBack} />
      {children}
    </View>
  );
}
