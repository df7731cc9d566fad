import type { AtUriString, DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import type { PostRecord } from './stored-record.js';

const { record, recordWithMedia, images, gallery, video } = app.bsky.embed;
const { mention, tag } = app.bsky.richtext.facet;

export function getRootUri(post: PostRecord): AtUriString {
  return post.value.reply?.root.uri ?? post.uri;
}

export function getQuotedUri({ value: { embed } }: PostRecord): AtUriString | undefined {
  if (embed && record.$isTypeOf(embed)) return embed.record.uri;
  if (embed && recordWithMedia.$isTypeOf(embed)) return embed.record.record.uri;
  return undefined;
}

function getMediaType({ value: { embed } }: PostRecord): string | undefined {
  return embed && recordWithMedia.$isTypeOf(embed) ? embed.media.$type : embed?.$type;
}

export function hasVideo(post: PostRecord): boolean {
  return getMediaType(post) === video.$type;
}

export function hasMedia(post: PostRecord): boolean {
  return [images, gallery, video].some(({ $type }) => $type === getMediaType(post));
}

function listFacetFeatures(post: PostRecord): app.bsky.richtext.facet.Main['features'] {
  return post.value.facets?.flatMap((facet) => facet.features) ?? [];
}

export function listMentionedDids(post: PostRecord): DidString[] {
  return listFacetFeatures(post).flatMap((feature) =>
    mention.isTypeOf(feature) ? feature.did : [],
  );
}

export function listTags(post: PostRecord): string[] {
  const facetTags = listFacetFeatures(post).flatMap((feature) =>
    tag.isTypeOf(feature) ? feature.tag : [],
  );
  return [...facetTags, ...(post.value.tags ?? [])];
}
