import { colord } from 'colord';

/** Returns `#RRGGBB` for a typed or pasted hex, `rgb()` or `hsl()` colour, ignoring its alpha. */
export function parseAccentHex(text: string): string | undefined {
  const cleanText = text
    .normalize('NFKC')
    .replace(/\p{Cf}|;/gu, '')
    .trim();
  const color = [cleanText, `#${cleanText}`]
    .map((form) => colord(form))
    .find((candidate) => candidate.isValid());
  return color?.alpha(1).toHex().toUpperCase();
}
