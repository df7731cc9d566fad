import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface ScrollScreenProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen without a tab bar, whose content scrolls as a whole. */
export function ScrollScreen({ title, children }: ScrollScreenProps): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />} edges={['top', 'bottom']}>
      <ScrollView>
        <View className="pb-6">{children}</View>
      </ScrollView>
    </Screen>
  );
}
