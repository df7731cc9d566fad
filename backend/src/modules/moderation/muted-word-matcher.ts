import type { app } from '@bsky/sdk/lexicons';

/** Any whitespace but a single space, which is the usual case and needs no replacing. */
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}]/u;
/** Scripts that put no space between words, and Hangul, which attaches particles to them. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{scx=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

export interface MutedWordRule {
  normalizedValue: string;
  isTagOnly: boolean;
  excludesFollowing: boolean;
  expiresAtMs: number;
}

interface MutedWordSubject {
  texts: string[];
  tags: string[];
  isAuthorFollowed: boolean;
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(IRREGULAR_SPACE_PATTERN, ' ')
    .trim();
}

function isSpacedWordCharacter(character = ''): boolean {
  return WORD_CHARACTER_PATTERN.test(character) && !UNSPACED_SCRIPT_PATTERN.test(character);
}

/** Decided by the adjacent code points, because a post's language tag is often wrong. */
function isWordBoundary(text: string, index: number): boolean {
  const previousCharacter = Array.from(text.slice(Math.max(0, index - 2), index)).at(-1);
  const nextCharacter = Array.from(text.slice(index, index + 2)).at(0);
  return !isSpacedWordCharacter(previousCharacter) || !isSpacedWordCharacter(nextCharacter);
}

function containsWord(text: string, word: string): boolean {
  for (let index = text.indexOf(word); index !== -1; index = text.indexOf(word, index + 1)) {
    if (isWordBoundary(text, index) && isWordBoundary(text, index + word.length)) return true;
  }
  return false;
}

export function buildMutedWordRules(words: app.bsky.actor.defs.MutedWord[]): MutedWordRule[] {
  return words
    .map((word) => ({
      normalizedValue: normalizeText(word.value),
      isTagOnly: !word.targets.includes('content'),
      excludesFollowing: word.actorTarget === 'exclude-following',
      expiresAtMs: word.expiresAt ? Date.parse(word.expiresAt) : Infinity,
    }))
    .filter((rule) => rule.normalizedValue !== '');
}

export function hasMutedWord(subject: MutedWordSubject, rules: MutedWordRule[]): boolean {
  const now = Date.now();
  const activeRules = rules.filter(
    (rule) => rule.expiresAtMs > now && !(rule.excludesFollowing && subject.isAuthorFollowed),
  );
  if (activeRules.length === 0) return false;

  // A normalized value has no line break, so a phrase cannot match across two texts.
  const text = subject.texts.map(normalizeText).join('\n');
  const tags = subject.tags.map(normalizeText).flatMap((tag) => [tag, `#${tag}`]);
  return activeRules.some(
    ({ normalizedValue, isTagOnly }) =>
      tags.includes(normalizedValue) || (!isTagOnly && containsWord(text, normalizedValue)),
  );
}
