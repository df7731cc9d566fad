import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { CatchUpSection } from '@/api/generated/types.gen';
import { ChipTabs } from '@/components/ChipTabs';
import type { TabOption } from '@/components/ChipTabs';
import { EmptyState } from '@/components/EmptyState';
import { FeedItemList } from '@/features/posts/FeedItemList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import type { DigestProps } from './DigestGate';
import { DigestSummary } from './DigestSummary';
import { PersonCarousel } from './PersonCarousel';
import { SharedLinks } from './SharedLinks';
import { useCatchUp } from './useCatchUp';
import { useCatchUpItems } from './useCatchUpItems';

type Section = CatchUpSection | 'links';

const SECTION_OPTIONS: TabOption<Section>[] = [
  { value: 'mostLiked', label: 'Most liked' },
  { value: 'links', label: 'Links' },
  { value: 'rarePosters', label: 'Rare posters' },
  { value: 'media', label: 'Media' },
];

const EMPTY_STATES: Record<Section, ComponentProps<typeof EmptyState>> = {
  mostLiked: {
    icon: 'heart-outline',
    title: 'No posts to show',
    message: 'The new posts are hidden or have been deleted.',
  },
  links: { icon: 'link-outline', title: 'No links', message: 'Nobody shared a link in this time.' },
  rarePosters: {
    icon: 'leaf-outline',
    title: 'No rare posters',
    message: 'Posts from people who posted only once or twice appear here.',
  },
  media: {
    icon: 'images-outline',
    title: 'No media',
    message: 'Nobody posted a photo or video in this time.',
  },
};

export function DigestList({ catchUpId, digest }: DigestProps): ReactNode {
  const [section, setSection] = useState<Section>('mostLiked');
  const { query, items } = useCatchUpItems(
    catchUpId,
    section === 'links' ? undefined : { section },
  );
  const refreshProps = usePullToRefresh(useCatchUp().refetch);
  const emptyState = <EmptyState {...EMPTY_STATES[section]} />;
  const links = digest.links.length > 0 ? <SharedLinks links={digest.links} /> : emptyState;

  return (
    <FeedItemList
      query={query}
      items={items}
      emptyState={emptyState}
      ListHeaderComponent={
        <View className="border-b border-border">
          <DigestSummary digest={digest} />
          <PersonCarousel people={digest.people} />
          <ChipTabs
            label="Highlights"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      {...refreshProps}
      // One list serves every section, so that its header keeps its scroll offset and focus.
      {...(section === 'links' && { ListEmptyComponent: links })}
    />
  );
}
