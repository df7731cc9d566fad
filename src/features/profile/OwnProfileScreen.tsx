import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ReactNode } from 'react';

import { getProfileQueryOptions } from '@/api/profiles';
import { useAccountScope } from '@/auth/AccountScope';

import { TabRootContext } from './ProfileFrame';
import { ProfileScreen } from './ProfileScreen';

/** The first screen of the Profile tab. It stays mounted, so each visit fetches what is stale. */
export function OwnProfileScreen(): ReactNode {
  const { did, api, queryClient } = useAccountScope();

  useFocusEffect(
    useCallback(() => {
      void queryClient.prefetchQuery(getProfileQueryOptions(api, did));
      // A like or a repost invalidates the tabs without fetching them.
      void queryClient.refetchQueries(
        {
          queryKey: ['profileFeed', did],
          type: 'active',
          predicate: ({ state }) => state.isInvalidated,
        },
        { cancelRefetch: false },
      );
    }, [did, api, queryClient]),
  );

  return (
    <TabRootContext value>
      <ProfileScreen actor={did} />
    </TabRootContext>
  );
}
