import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { SearchView } from './SearchView';

export function SearchScreen({ initialQuery }: { initialQuery: string }): ReactNode {
  return (
    <Screen header={<StackHeader title="Search" />}>
      <View className="flex-1 pt-3">
        <SearchView initialQuery={initialQuery} />
      </View>
    </Screen>
  );
}
