import type { FeedItem, Post, ProfileTab } from '@/api/generated/types.gen';

export const MEDIA_COLUMN_COUNT = 3;

export type ProfileRow =
  { type: 'item'; key: string; item: FeedItem } | { type: 'media'; key: string; posts: Post[] };

function hasVisualMedia({ embed }: Post): boolean {
  return embed.media?.type === 'images' || embed.media?.type === 'video';
}

/** The keys name the tab, because one list shows every tab and remembers row heights by key. */
export function buildProfileRows(items: FeedItem[], tab: ProfileTab): ProfileRow[] {
  if (tab !== 'media') {
    return items.map((item) => ({ type: 'item', key: `${tab}/${item.itemKey}`, item }));
  }

  const posts = items.map((item) => item.post).filter(hasVisualMedia);
  return Array.from({ length: Math.ceil(posts.length / MEDIA_COLUMN_COUNT) }, (_, index) => ({
    type: 'media',
    key: `${tab}/${index}`,
    posts: posts.slice(index * MEDIA_COLUMN_COUNT, (index + 1) * MEDIA_COLUMN_COUNT),
  }));
}

export function getRowPost(row: ProfileRow): Post | undefined {
  return row.type === 'item' ? row.item.post : undefined;
}
