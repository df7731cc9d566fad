import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <EmptyState
        icon="compass-outline"
        title="There's nothing here"
        message="The link may be mistyped, or lead somewhere Dogear can't open."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
