import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';

import { getRecentSearchStore, removeRecentSearch } from '../recentSearches';
import type { Search, SearchSegment } from '../recentSearches';
import { SectionHeader } from './SectionHeader';

const SEGMENT_ICONS: Record<SearchSegment, IconName> = {
  posts: 'time-outline',
  users: 'person-outline',
  hashtags: 'pricetag-outline',
};

export function RecentSearchesSection({
  onSelect,
}: {
  onSelect: (search: Search) => void;
}): ReactNode {
  const { did } = useAccountScope();
  const store = getRecentSearchStore(did);
  const { searches } = useStore(store);
  if (searches.length === 0) return null;

  function clearSearches(): void {
    store.setState({ searches: [] });
    showToast({
      message: 'Recent searches cleared',
      action: { label: 'Undo', onPress: () => store.setState({ searches }) },
    });
  }

  return (
    <View className="pb-2">
      <SectionHeader title="Recent searches" action={{ label: 'Clear', onPress: clearSearches }} />
      {searches.map((search) => (
        <View key={search.query} className="flex-row items-center pl-4 pr-1">
          <Pressable
            aria-label={`Search ${search.segment} for ${search.query}`}
            onPress={() => onSelect(search)}
            className="min-h-11 flex-1 flex-row items-center gap-2"
          >
            <Icon name={SEGMENT_ICONS[search.segment]} size={20} tone="muted" />
            <Text numberOfLines={1} className="shrink">
              {search.query}
            </Text>
          </Pressable>
          <IconButton
            icon="close"
            label={`Remove ${search.query}`}
            variant="plain"
            onPress={() => removeRecentSearch(did, search.query)}
          />
        </View>
      ))}
    </View>
  );
}
