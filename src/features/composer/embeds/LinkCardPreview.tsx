import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getLinkCardQueryOptions } from '@/api/publishing';
import { useAccountScope } from '@/auth/AccountScope';
import { LinkCard } from '@/features/posts/embeds/LinkCard';

import { EmbedSkeleton } from './EmbedSkeleton';

/** Shows the address alone while the preview cannot be fetched. */
export function LinkCardPreview({ url }: { url: string }): ReactNode {
  const { api } = useAccountScope();
  const { data: link, isLoading } = useQuery(getLinkCardQueryOptions(api, url));

  if (isLoading) return <EmbedSkeleton />;
  return <LinkCard link={link ?? { type: 'link', uri: url, title: '', description: '' }} isInert />;
}
