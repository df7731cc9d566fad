import type { Translator } from '@/services/translator';
import { waitForDuration } from '@/utils/waitForDuration';

import seedTranslations from './seedTranslations.json';

const ENGLISH_TEXTS = new Map(Object.entries(seedTranslations));
/** Long enough for the loading state to be seen. */
const DELAY_MS = 400;

/** Translates the seed's foreign posts into English. Anything else is unsupported. */
export const fakeTranslator: Translator = {
  async translateText({ text, sourceLanguage, targetLanguage }) {
    await waitForDuration(DELAY_MS);
    const englishText = ENGLISH_TEXTS.get(text);
    return englishText && targetLanguage === 'en' ? { text: englishText, sourceLanguage } : null;
  },
};
