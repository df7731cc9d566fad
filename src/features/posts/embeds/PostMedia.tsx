import type { ReactNode } from 'react';

import type { PostContent } from '@/api/generated/types.gen';

import { CollapsedPost } from '../CollapsedPost';
import { useReveal } from '../useReveal';
import { ImageGrid } from './ImageGrid';
import { LinkCard } from './LinkCard';

export function PostMedia({ post }: { post: PostContent }): ReactNode {
  const [isRevealed, revealMedia] = useReveal(post.uri);
  const { media } = post.embed;

  if (media && post.moderation?.action === 'blurMedia' && !isRevealed) {
    return <CollapsedPost moderation={post.moderation} onReveal={revealMedia} />;
  }
  if (media?.type === 'images') return <ImageGrid images={media.images} />;
  if (media?.type === 'link') return <LinkCard link={media} />;
  return null;
}
