import { createContext, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Post, VideoEmbed } from '@/api/generated/types.gen';
import type { ListProps } from '@/components/List';

/** The delay keeps a fling from creating a player for each video that it passes. */
const VIEWABILITY_CONFIG = {
  id: 'video',
  viewAreaCoveragePercentThreshold: 40,
  minimumViewTime: 200,
};

export const NO_PLAYING_POSTS: readonly string[] = [];

/** The URIs of the posts in the surrounding list whose videos play. */
export const PlayingPostsContext = createContext(NO_PLAYING_POSTS);

/** False inside a pager's page that is mounted but not selected. */
export const ActivePageContext = createContext(true);

interface VideoVisibility<Item> {
  playingPostUris: readonly string[];
  viewabilityProps: Pick<ListProps<Item>, 'viewabilityConfigCallbackPairs'>;
}

function findVideo({ embed }: Post): VideoEmbed | undefined {
  const quotedMedia = embed.record?.type === 'quote' ? embed.record.post.embed.media : undefined;
  return [embed.media, quotedMedia].find((media) => media?.type === 'video');
}

/** Every visible GIF plays, but only the topmost video. */
export function selectPlayingPostUris(visiblePosts: Post[]): string[] {
  const videoPost = visiblePosts.find((post) => findVideo(post)?.isGif === false);
  return visiblePosts
    .filter((post) => post === videoPost || findVideo(post)?.isGif)
    .map((post) => post.uri);
}

/** Pass `playingPostUris` to a `PlayingPostsContext` around the list. */
export function useVideoVisibility<Item>(
  getPost: (item: Item) => Post | undefined,
): VideoVisibility<Item> {
  const [playingPostUris, setPlayingPostUris] = useState(NO_PLAYING_POSTS);

  function handleViewableItemsChanged({
    viewableItems,
  }: {
    viewableItems: { item: Item }[];
  }): void {
    const uris = selectPlayingPostUris(viewableItems.flatMap(({ item }) => getPost(item) ?? []));
    setPlayingPostUris((previousUris) => (shallow(previousUris, uris) ? previousUris : uris));
  }

  return {
    playingPostUris,
    viewabilityProps: {
      viewabilityConfigCallbackPairs: [
        {
          viewabilityConfig: VIEWABILITY_CONFIG,
          onViewableItemsChanged: handleViewableItemsChanged,
        },
      ],
    },
  };
}
