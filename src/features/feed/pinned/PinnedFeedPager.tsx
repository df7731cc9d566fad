import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FOLLOWING_FEED_KEY } from '@/api/feedItems';
import type { SavedFeed } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { ChipTabs } from '@/components/ChipTabs';
import type { TabOption } from '@/components/ChipTabs';
import { TabPager } from '@/components/TabPager';
import { ActivePageContext } from '@/features/posts/embeds/videoVisibility';
import { useSavedFeeds } from '@/features/posts/savedFeeds/useSavedFeeds';

import { CustomFeedList } from './CustomFeedList';
import { selectFeed, useSelectedFeedKey } from './selectedFeed';
import { FollowingFeed } from '../following/FollowingFeed';

/** Following is first whatever the saved feeds are, so its page never moves or remounts. */
function buildFeedOptions(savedFeeds: SavedFeed[] = []): TabOption<string>[] {
  const pinnedOptions = savedFeeds.flatMap(({ uri, isPinned, summary }) =>
    isPinned && summary ? { value: uri, label: summary.name } : [],
  );
  return [{ value: FOLLOWING_FEED_KEY, label: 'Following' }, ...pinnedOptions];
}

function FeedPage({ feedKey, isSelected }: { feedKey: string; isSelected: boolean }): ReactNode {
  return (
    <ActivePageContext value={isSelected}>
      {feedKey === FOLLOWING_FEED_KEY ? (
        <FollowingFeed />
      ) : (
        <CustomFeedList feedUri={feedKey} scrollsToTop={isSelected} />
      )}
    </ActivePageContext>
  );
}

export function PinnedFeedPager(): ReactNode {
  const { did } = useAccountScope();
  const options = buildFeedOptions(useSavedFeeds().data);
  const selectedKey = useSelectedFeedKey(
    did,
    options.map((option) => option.value),
  );
  const handleChange = (feedKey: string): void => selectFeed(did, feedKey);

  return (
    <>
      <View className="border-b border-border">
        <ChipTabs
          label="Pinned feeds"
          options={options}
          value={selectedKey}
          onChange={handleChange}
        />
      </View>
      <TabPager
        options={options}
        value={selectedKey}
        onChange={handleChange}
        renderPage={(feedKey) => (
          <FeedPage feedKey={feedKey} isSelected={feedKey === selectedKey} />
        )}
      />
    </>
  );
}
