import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '@/api/search';
import { InlineError } from '@/components/InlineError';
import { MenuRow } from '@/components/MenuRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { openLink } from '@/navigation/openLink';
import { parseLink } from '@/navigation/parseLink';

import type { Search, SearchSegment } from '../recentSearches';
import { ActorResults } from './ActorResults';
import { HashtagResults } from './HashtagResults';
import { PostResults } from './PostResults';

const SEGMENT_OPTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'users', label: 'Users' },
  { value: 'hashtags', label: 'Hashtags' },
] as const;

interface SearchResultsProps {
  search: Search;
  onSelectSegment: (segment: SearchSegment) => void;
}

export function SearchResults({ search, onSelectSegment }: SearchResultsProps): ReactNode {
  const { query, segment } = search;

  if (parseLink(query)) {
    return <MenuRow icon="link" label="Open this link" onPress={() => void openLink(query)} />;
  }
  if (query.length > MAX_SEARCH_QUERY_LENGTH) {
    return (
      <View className="px-4">
        <InlineError message={`A search can have up to ${MAX_SEARCH_QUERY_LENGTH} characters.`} />
      </View>
    );
  }
  return (
    <>
      <View className="px-4 pb-1">
        <SegmentedControl
          label="Search in"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={onSelectSegment}
        />
      </View>
      {segment === 'posts' && <PostResults query={query} />}
      {segment === 'users' && <ActorResults key={query} query={query} />}
      {segment === 'hashtags' && <HashtagResults key={query} query={query} />}
    </>
  );
}
