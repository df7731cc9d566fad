import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { SearchView } from './SearchView';

export function ExploreScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Explore" />}>
      <SearchView initialQuery="" />
    </Screen>
  );
}
