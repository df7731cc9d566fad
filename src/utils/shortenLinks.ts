import type { TextSegment } from '@/api/generated/types.gen';

const MAX_LINK_PATH_LENGTH = 15;
const SHORTENED_LINK_PATH_LENGTH = 13;

function shortenUrl(url: string): string {
  const [, host = '', path = ''] = /^(?:https?:\/\/)?([^/?#]*)(.*)$/i.exec(url) ?? [];
  const characters = [...path];
  if (characters.length <= MAX_LINK_PATH_LENGTH) return path === '/' ? host : host + path;
  return `${host}${characters.slice(0, SHORTENED_LINK_PATH_LENGTH).join('')}...`;
}

/** Replaces the text of each link with its display form. The target stays whole. */
export function shortenLinks(segments: TextSegment[]): TextSegment[] {
  return segments.map((segment) =>
    segment.type === 'link' ? { ...segment, text: shortenUrl(segment.text) } : segment,
  );
}
