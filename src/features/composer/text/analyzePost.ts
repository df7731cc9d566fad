import type { TextSegment } from '@/api/generated/types.gen';
import type { DraftPost } from '@/storage/draftsSchema';
import { countGraphemes } from '@/utils/countGraphemes';
import { countUtf8Bytes } from '@/utils/countUtf8Bytes';
import { formatCount } from '@/utils/formatCount';
import { parseRichText } from '@/utils/parseRichText';
import { shortenLinks } from '@/utils/shortenLinks';

import { MAX_ALT_GRAPHEMES, MAX_TEXT_BYTES, MAX_TEXT_GRAPHEMES } from '../limits';

export const LIMIT_MESSAGES = {
  graphemes: `A post can have up to ${MAX_TEXT_GRAPHEMES} characters.`,
  bytes: 'This post has more emoji or symbols than Bluesky can store. Remove a few.',
  altText: `Alt text can have up to ${formatCount(MAX_ALT_GRAPHEMES)} characters.`,
};

interface PostAnalysis {
  /** The text as it is published: trimmed, with shortened links. */
  segments: TextSegment[];
  graphemeCount: number;
  exceededLimit?: keyof typeof LIMIT_MESSAGES;
}

/** Every selector runs on each keystroke, and only one post of a thread has changed. */
const analysesByPost = new WeakMap<DraftPost, PostAnalysis>();

function computeAnalysis(post: DraftPost): PostAnalysis {
  // Spaces before the first word stay, since they can align a poem or a drawing.
  const segments = shortenLinks(parseRichText(post.text.trimEnd().replace(/^\s*\n/, '')));
  const text = segments.map((segment) => segment.text).join('');
  const analysis = { segments, graphemeCount: countGraphemes(text) };

  if (analysis.graphemeCount > MAX_TEXT_GRAPHEMES)
    return { ...analysis, exceededLimit: 'graphemes' };
  if (countUtf8Bytes(text) > MAX_TEXT_BYTES) return { ...analysis, exceededLimit: 'bytes' };
  if (post.media.some(({ alt }) => countGraphemes(alt) > MAX_ALT_GRAPHEMES)) {
    return { ...analysis, exceededLimit: 'altText' };
  }
  return analysis;
}

export function analyzePost(post: DraftPost): PostAnalysis {
  const analysis = analysesByPost.get(post) ?? computeAnalysis(post);
  analysesByPost.set(post, analysis);
  return analysis;
}
