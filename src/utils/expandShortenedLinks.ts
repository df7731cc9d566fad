import type { TextSegment } from '@/api/generated/types.gen';

/** Returns the text to copy, since a shortened link would not work where it is pasted. */
export function expandShortenedLinks({ segments }: { segments: TextSegment[] }): string {
  return segments
    .map((segment) =>
      segment.type === 'link' && segment.text.endsWith('...') ? segment.uri : segment.text,
    )
    .join('');
}
