import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useLayoutMode } from '@/hooks/useLayoutMode';

import { PinnedFeedPager } from './pinned/PinnedFeedPager';

function HomeHeader(): ReactNode {
  // In the wider layouts the navigation rail shows the logo.
  const isCompact = useLayoutMode() === 'compact';

  return (
    <TabHeader
      title="Home"
      leading={isCompact && <Logo size={27} />}
      trailing={
        <>
          <IconButton
            icon="time-outline"
            label="Catch up"
            onPress={() => router.navigate('/catch-up')}
          />
          <IconButton
            icon="options-outline"
            label="Manage feeds"
            onPress={() => router.navigate('/feeds')}
          />
        </>
      }
    />
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <PinnedFeedPager />
    </Screen>
  );
}
