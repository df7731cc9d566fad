import { mapRichText } from '../../src/modules/rich-text/rich-text.mapper.js';
import { createPost } from './records.js';

/** Creates a post in which each `#word` of `text` has a tag facet. */
export function createTaggedPost(user, text) {
  const segments = text
    .split(/(#\S+)/)
    .map((part) =>
      part.startsWith('#')
        ? { type: 'tag', text: part, tag: part.slice(1) }
        : { type: 'text', text: part },
    );
  return createPost(user, text, mapRichText(segments));
}
