import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import type { Profile, ProfileFeedPage, ProfileTab } from '@/api/generated/types.gen';
import { zProfile, zProfileFeedPage } from '@/api/generated/zod.gen';
import { getProfileFeedQueryOptions, getProfileQueryOptions } from '@/api/profiles';
import { updateAccount } from '@/auth/accounts';
import { useAccountScope } from '@/auth/AccountScope';
import { buildCacheKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

/** The account's own profile and the first page of its posts. */
const getOwnProfileStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'profile'),
    schema: z.object({ profile: zProfile.optional(), postPage: zProfileFeedPage.optional() }),
    initialState: {},
  }),
);

function storeOwnProfile(profile: Profile): void {
  const { did, handle, displayName, avatarUrl } = profile;
  const store = getOwnProfileStore(did);
  if (store.getState().profile === profile) return;
  store.setState({ profile });
  updateAccount(did, { handle, displayName, avatarUrl });
}

/** The account's own profile starts from the device's copy, and is fetched again at once. */
export function useProfileQuery(actor: string): UseQueryResult<Profile> {
  const { did, api } = useAccountScope();
  const query = useQuery({
    ...getProfileQueryOptions(api, actor),
    initialData: () => (actor === did ? getOwnProfileStore(did).getState().profile : undefined),
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    if (query.data?.did === did) storeOwnProfile(query.data);
  }, [did, query.data]);

  return query;
}

export function useProfileFeedQuery(
  profileDid: string,
  tab: ProfileTab,
): UseInfiniteQueryResult<InfiniteData<ProfileFeedPage>> {
  const { did, api } = useAccountScope();
  const isCached = profileDid === did && tab === 'posts';
  const query = useInfiniteQuery({
    ...getProfileFeedQueryOptions(api, profileDid, tab),
    initialData: () => {
      const page = isCached ? getOwnProfileStore(did).getState().postPage : undefined;
      return page && { pages: [page], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
  });

  const postPage = query.data?.pages[0];
  useEffect(() => {
    if (isCached && postPage) getOwnProfileStore(did).setState({ postPage });
  }, [did, isCached, postPage]);

  return query;
}
