import {
  isTranslationSupported,
  onTranslateTask,
  TranslationError,
} from '@bsky.app/expo-translate-text';
import { z } from 'zod';

export interface Translation {
  text: string;
  /** A language code, if the source language is known. */
  sourceLanguage?: string;
}

interface TranslationRequest {
  text: string;
  /** A language code without a region. Detected from `text` if omitted. */
  sourceLanguage?: string;
  targetLanguage: string;
}

export interface Translator {
  /** Resolves with null if this device cannot translate the language. Rejects on a failure. */
  translateText(request: TranslationRequest): Promise<Translation | null>;
}

/** Apple's Translation framework on iOS 18 and later, ML Kit on Android. */
export const translator: Translator = {
  async translateText({ text, sourceLanguage, targetLanguage }) {
    if (!isTranslationSupported()) return null;
    try {
      const result = await onTranslateTask({
        input: text,
        sourceLangCode: sourceLanguage,
        targetLangCode: targetLanguage,
      });
      return {
        text: z.string().parse(result.translatedTexts),
        sourceLanguage: result.sourceLanguage ?? sourceLanguage,
      };
    } catch (error) {
      if (error instanceof TranslationError && error.code === 'INVALID_LANGUAGE') return null;
      throw error;
    }
  },
};
