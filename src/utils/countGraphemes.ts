import { countGraphemes as countGraphemeClusters } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, as the network's length limits do. */
export function countGraphemes(text: string): number {
  return countGraphemeClusters(text);
}
