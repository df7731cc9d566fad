import { isDidString, isUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { selectValidItems } from '../../network/lexicon-matching.js';
import { isHttpUrl } from './http-url.js';
import type { TextSegment } from './rich-text.validation.js';

const { facet } = app.bsky.richtext;

type Facet = app.bsky.richtext.facet.Main;
type FacetFeature = Facet['features'][number];

export interface RichText {
  text: string;
  facets?: Facet[];
}

function mapFeature(feature: FacetFeature, text: string): TextSegment | undefined {
  if (facet.mention.isTypeOf(feature)) return { type: 'mention', text, did: feature.did };
  if (facet.tag.isTypeOf(feature)) return { type: 'tag', text, tag: feature.tag };
  if (facet.link.isTypeOf(feature) && isHttpUrl(feature.uri)) {
    return { type: 'link', text, uri: feature.uri };
  }
  return undefined;
}

function isCodePointBoundary(bytes: Buffer, offset: number): boolean {
  if (offset >= bytes.length) return offset === bytes.length;
  const isContinuationByte = (bytes.readUInt8(offset) & 0b1100_0000) === 0b1000_0000;
  return !isContinuationByte;
}

/**
 * Splits `text` at its facets. Malformed, reversed, overlapping, out-of-bounds and mid-character
 * facets are ignored, so the segments always concatenate to `text`.
 */
export function mapSegments(text: string, facets: readonly unknown[] = []): TextSegment[] {
  const bytes = Buffer.from(text);
  const sortedFacets = selectValidItems(facet.main, facets).sort(
    (first, second) => first.index.byteStart - second.index.byteStart,
  );
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const { index, features } of sortedFacets) {
    const { byteStart, byteEnd } = index;
    if (byteStart < offset || byteEnd <= byteStart) continue;
    if (!isCodePointBoundary(bytes, byteStart) || !isCodePointBoundary(bytes, byteEnd)) continue;

    const facetText = bytes.toString('utf8', byteStart, byteEnd);
    const [segment] = features.flatMap((feature) => mapFeature(feature, facetText) ?? []);
    if (!segment) continue;

    segments.push({ type: 'text', text: bytes.toString('utf8', offset, byteStart) }, segment);
    offset = byteEnd;
  }

  segments.push({ type: 'text', text: bytes.toString('utf8', offset) });
  return segments.filter((segment) => segment.text !== '');
}

function buildFeature(segment: TextSegment): FacetFeature | undefined {
  if (segment.type === 'tag') return facet.tag.ifMatches(facet.tag.build({ tag: segment.tag }));
  if (segment.type === 'mention' && isDidString(segment.did)) {
    return facet.mention.build({ did: segment.did });
  }
  if (segment.type === 'link' && isHttpUrl(segment.uri) && isUriString(segment.uri)) {
    return facet.link.build({ uri: segment.uri });
  }
  return undefined;
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

/** Joins `segments`. A segment without a valid DID, link target or tag becomes plain text. */
export function mapRichText(segments: readonly TextSegment[]): RichText {
  const facets: Facet[] = [];
  let byteStart = 0;

  for (const segment of segments) {
    const byteEnd = byteStart + Buffer.byteLength(segment.text);
    const feature = buildFeature(segment);
    if (feature && byteEnd > byteStart) {
      facets.push({ index: { byteStart, byteEnd }, features: [feature] });
    }
    byteStart = byteEnd;
  }

  const text = joinSegments(segments);
  return facets.length > 0 ? { text, facets } : { text };
}
