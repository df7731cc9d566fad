import { getLanguageName } from '@/utils/languages';

import type { TranslationState } from '../state/viewState';

const STATUS_TEXTS = {
  loading: 'Translating…',
  unsupported: "This device can't translate this post",
  failed: "Couldn't translate this post",
};

export function getTranslationHeading(translation: TranslationState): string {
  if (translation.status !== 'translated') return STATUS_TEXTS[translation.status];
  const { sourceLanguage } = translation;
  return sourceLanguage ? `Translated from ${getLanguageName(sourceLanguage)}` : 'Translated';
}

export function describeTranslation(translation: TranslationState): string {
  const heading = getTranslationHeading(translation);
  return translation.status === 'translated' ? `${heading}: ${translation.text}` : heading;
}
