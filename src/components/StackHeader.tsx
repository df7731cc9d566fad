import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/navigation/navigateBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  /** A modal screen shows Close in place of Back. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function StackHeader({ title, isModal = false, trailing }: StackHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-3.5">
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigateBack}
      />
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
    </View>
  );
}
