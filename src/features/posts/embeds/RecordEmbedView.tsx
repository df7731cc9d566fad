import type { ReactNode } from 'react';

import type { Post, RecordEmbed } from '@/api/generated/types.gen';

import { CollectionCard } from './CollectionCard';
import { UnavailableEmbedNotice, UnknownEmbedNotice } from './EmbedNotices';
import { QuoteCard } from './QuoteCard';

interface RecordEmbedViewProps {
  record: RecordEmbed;
  /** The post that embeds `record`. A chat message has none. */
  owner?: Post;
}

export function RecordEmbedView({ record, owner }: RecordEmbedViewProps): ReactNode {
  switch (record.type) {
    case 'quote': {
      const hasOwnVideo = owner?.embed.media?.type === 'video';
      return <QuoteCard post={record.post} cardUri={hasOwnVideo ? undefined : owner?.uri} />;
    }
    case 'collection':
      return <CollectionCard collection={record} />;
    case 'unavailable':
      return <UnavailableEmbedNotice reason={record.reason} />;
    case 'unknown':
      return <UnknownEmbedNotice postUri={owner?.uri} />;
  }
}
