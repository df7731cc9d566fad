import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ReactNode } from 'react';

import { getProfileQueryOptions } from '@/api/profiles';
import { useAccountScope } from '@/auth/AccountScope';

import { TabRootContext } from './ProfileFrame';
import { ProfileScreen } from './ProfileScreen';

/** The first screen of the Profile tab. It stays mounted, so each visit renews stale counts. */
export function OwnProfileScreen(): ReactNode {
  const { did, api, queryClient } = useAccountScope();

  useFocusEffect(
    useCallback(() => {
      void queryClient.prefetchQuery(getProfileQueryOptions(api, did));
    }, [did, api, queryClient]),
  );

  return (
    <TabRootContext value>
      <ProfileScreen actor={did} />
    </TabRootContext>
  );
}
