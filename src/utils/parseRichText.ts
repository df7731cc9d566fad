import type { TextSegment } from '@/api/generated/types.gen';

import { countGraphemes } from './countGraphemes';
import { findLinks } from './findLinks';

interface SegmentMatch {
  index: number;
  segment: TextSegment;
}

const MAX_TAG_GRAPHEMES = 64;

const MENTION_PATTERN =
  /(?<![a-z\d@])[@＠](?:[a-z\d-]+\.)+[a-z](?:[a-z\d-]*[a-z\d])?(?![a-z\d@])/gi;

/** Includes the joiners and tag characters that emoji and some scripts are spelled with. */
const TAG_WORD = String.raw`(?:[^\s\p{P}\p{Cf}<>|~^=\x60]|[_\u200C\u200D\u{E0020}-\u{E007F}])+`;
/** `#` before a variation selector or an enclosing keycap is an emoji. */
const HASHTAG_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{N}&#])[#＃](?![\uFE0F\u20E3])${TAG_WORD}(?:[\-.'’&·・]${TAG_WORD})*`,
  'gu',
);
const NUMERIC_TAG_PATTERN = /^[\p{Nd}_\-.'’&·・]+$/u;
const POSSESSIVE_PATTERN = /['’]s$/;
const CASHTAG_PATTERN = /(?<![\w$])\$[A-Z][A-Z\d]{0,4}\b/g;

function findMentions(text: string): SegmentMatch[] {
  return [...text.matchAll(MENTION_PATTERN)].map(({ 0: mention, index }) => ({
    index,
    segment: { type: 'mention', text: mention },
  }));
}

function findHashtags(text: string): SegmentMatch[] {
  return [...text.matchAll(HASHTAG_PATTERN)].flatMap(({ 0: matchedText, index }) => {
    const hashtag = matchedText.replace(POSSESSIVE_PATTERN, '');
    const tag = hashtag.slice(1);
    if (NUMERIC_TAG_PATTERN.test(tag) || countGraphemes(tag) > MAX_TAG_GRAPHEMES) return [];
    return { index, segment: { type: 'tag', text: hashtag, tag } };
  });
}

function findCashtags(text: string): SegmentMatch[] {
  return [...text.matchAll(CASHTAG_PATTERN)].map(({ 0: tag, index }) => ({
    index,
    segment: { type: 'tag', text: tag, tag },
  }));
}

/** Splits typed text at its links, mentions and tags. The segments concatenate to `text`. */
export function parseRichText(text: string): TextSegment[] {
  const links = findLinks(text).map(({ index, ...link }): SegmentMatch => ({
    index,
    segment: { type: 'link', ...link },
  }));
  const matches = [...links, ...findMentions(text), ...findHashtags(text), ...findCashtags(text)];
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const { index, segment } of matches.sort((first, second) => first.index - second.index)) {
    if (index < offset) continue;
    segments.push({ type: 'text', text: text.slice(offset, index) }, segment);
    offset = index + segment.text.length;
  }

  segments.push({ type: 'text', text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
