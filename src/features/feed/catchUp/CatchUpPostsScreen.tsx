import type { ReactNode } from 'react';

import type { CatchUpItemsQuery } from '@/api/catchUp';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { FeedItemList } from '@/features/posts/FeedItemList';
import { navigateBack } from '@/navigation/navigateBack';

import { DigestGate } from './DigestGate';
import type { CatchUpPostsParams } from './openCatchUpPosts';
import { useCatchUp } from './useCatchUp';
import { useCatchUpItems } from './useCatchUpItems';

function FilteredItemList({
  catchUpId,
  filter,
}: {
  catchUpId: string;
  filter: CatchUpItemsQuery;
}): ReactNode {
  const { query, items } = useCatchUpItems(catchUpId, filter);

  return (
    <FeedItemList
      query={query}
      items={items}
      emptyState={
        <EmptyState
          icon="time-outline"
          title="No posts to show"
          message="These posts are hidden or have been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      }
    />
  );
}

/** The digest's posts from one person, or its posts that share one link. */
export function CatchUpPostsScreen({ actorDid, linkIndex }: CatchUpPostsParams): ReactNode {
  const digest = useCatchUp().data?.digest;
  const personName = digest?.people.find(({ actor }) => actor.did === actorDid)?.actor.displayName;
  const filter = { actorDid, linkUri: digest?.links[Number(linkIndex)]?.link.uri };
  const title = linkIndex ? 'Shared link' : (personName ?? 'New posts');

  return (
    <Screen header={<StackHeader title={title} />} edges={['top', 'bottom']}>
      <DigestGate>
        {({ catchUpId }) => <FilteredItemList catchUpId={catchUpId} filter={filter} />}
      </DigestGate>
    </Screen>
  );
}
