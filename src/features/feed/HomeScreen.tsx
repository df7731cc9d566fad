import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { FollowingFeed } from './following/FollowingFeed';

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Home" leading={<Logo size={27} />} />}>
      <View className="flex-1 border-t border-border">
        <FollowingFeed />
      </View>
    </Screen>
  );
}
