import { countGraphemes as countGraphemeClusters } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, as the network's length limits do. */
export function countGraphemes(text: string): number {
  return countGraphemeClusters(text);
}

/** The network also limits each text to 10 UTF-8 bytes per allowed grapheme. */
export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
