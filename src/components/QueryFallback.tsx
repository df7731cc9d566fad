import type { ReactNode } from 'react';

import { recheckConnectivity } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState } from './EmptyState';

export interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
}

/** Stands in for a query that has no data: its offline, error or loading state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message="This will load as soon as you're back online."
        action={{ label: 'Try again', onPress: recheckConnectivity }}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
