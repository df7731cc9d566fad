import { randomUUID } from 'node:crypto';

import { toDatetimeString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import {
  readPreferences,
  selectPreferences,
  updatePreferences,
} from '../../network/preferences.js';
import type { Preferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import type { MutedWord, MutedWordList } from './moderation.validation.js';
import { normalizeText } from './muted-word-matcher.js';

const { mutedWordsPref } = app.bsky.actor.defs;

type StoredWord = app.bsky.actor.defs.MutedWord;

function mapMutedWords(preferences: Preferences): MutedWordList {
  const words = selectPreferences(mutedWordsPref, preferences).flatMap((entry) => entry.items);
  const items = words.toReversed().map(({ value, targets, actorTarget, expiresAt }) => ({
    value,
    isTagOnly: !targets.includes('content'),
    excludesFollowing: actorTarget === 'exclude-following',
    expiresAt: expiresAt && new Date(expiresAt).toISOString(),
  }));
  return { items };
}

/** Removes every spelling of `value` and appends `newWords`. */
async function replaceMutedWord(
  account: AccountContext,
  value: string,
  newWords: StoredWord[],
): Promise<MutedWordList> {
  const preferences = await updatePreferences(account, (current) => {
    const entries = selectPreferences(mutedWordsPref, current);
    const otherWords = entries
      .flatMap((entry) => entry.items)
      .filter((word) => normalizeText(word.value) !== normalizeText(value));
    return [
      ...current.filter((preference) => !entries.some((entry) => entry === preference)),
      mutedWordsPref.build({ ...entries[0], items: [...otherWords, ...newWords] }),
    ];
  });
  return mapMutedWords(preferences);
}

export async function listMutedWords(account: AccountContext): Promise<MutedWordList> {
  return mapMutedWords(await readPreferences(account));
}

/** Replaces the options of a word that is already muted. The network stores a tag without its `#`. */
export function addMutedWord(account: AccountContext, word: MutedWord): Promise<MutedWordList> {
  const value = stripBidiControls(word.value)
    .replace(/^\s*[#＃](?!\uFE0F)/, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (normalizeText(value) === '') {
    throw new HttpError(400, 'INVALID_REQUEST', 'value has no visible character');
  }

  return replaceMutedWord(account, value, [
    {
      id: randomUUID(),
      value,
      targets: word.isTagOnly ? ['tag'] : ['content', 'tag'],
      actorTarget: word.excludesFollowing ? 'exclude-following' : 'all',
      expiresAt: word.expiresAt ? toDatetimeString(new Date(word.expiresAt)) : undefined,
    },
  ]);
}

export function removeMutedWord(account: AccountContext, value: string): Promise<MutedWordList> {
  return replaceMutedWord(account, value, []);
}
