import { AtUri } from '@atproto/syntax';
import { RichText } from '@bsky/sdk/richtext';

import type { LinkTarget, SeedPost } from './content/post.js';
import type { SeedContext } from './seed-context.js';

interface Facet {
  index: { byteStart: number; byteEnd: number };
  features: object[];
}

function resolveLinkTarget(context: SeedContext, linkTarget: LinkTarget): string {
  if (typeof linkTarget === 'string') return linkTarget;
  const { host, rkey } = new AtUri(context.getRef(linkTarget.postKey).uri);
  return `https://bsky.app/profile/${host}/post/${rkey}`;
}

/** Detects facets in `text`. An entry of `links` replaces the facet detected for its label. */
export function buildFacets(
  context: SeedContext,
  { text, links = {} }: Pick<SeedPost, 'text' | 'links'>,
): Facet[] {
  const richText = new RichText({ text });
  richText.detectFacetsWithoutResolution();

  const detectedFacets = [...richText.segments()].flatMap(
    ({ text: segmentText, facet, mention }): Facet[] => {
      if (!facet || segmentText in links) return [];
      if (!mention) return [facet];
      return [{ ...facet, features: [{ ...mention, did: context.resolveHandle(mention.did) }] }];
    },
  );
  const linkFacets = Object.entries(links).map(([label, linkTarget]) => {
    const byteStart = Buffer.from(text).indexOf(label);
    return {
      index: { byteStart, byteEnd: byteStart + Buffer.byteLength(label) },
      features: [
        { $type: 'app.bsky.richtext.facet#link', uri: resolveLinkTarget(context, linkTarget) },
      ],
    };
  });
  return [...detectedFacets, ...linkFacets].sort(
    (first, second) => first.index.byteStart - second.index.byteStart,
  );
}
