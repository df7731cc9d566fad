import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getPushStatusQueryOptions } from '@/api/push';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';

import { PushToggles } from './PushToggles';

function PushSettings(): ReactNode {
  const query = useQuery(getPushStatusQueryOptions(useAccountScope().api));

  if (!query.data) return <QueryFallback query={query} skeleton={<ActorListSkeleton />} />;
  if (query.data.isAvailable) return <PushToggles />;
  return (
    <EmptyState
      icon="notifications-off-outline"
      title="Alerts are unavailable"
      message="This Dogear server doesn't send push alerts. Everything still shows up in the Notifications tab."
    />
  );
}

export function PushSettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Notifications" />} edges={['top', 'bottom']}>
      <PushSettings />
    </Screen>
  );
}
