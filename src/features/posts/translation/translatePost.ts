import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { memoizeByDevice } from '@/storage/instanceCache';
import { getSettingsStore } from '@/storage/settings';
import { getLanguageCode } from '@/utils/languages';

import { describeTranslation } from './describeTranslation';
import type { PostContext } from '../actions/usePostContext';
import { getTranslation, setTranslation } from '../state/viewState';
import type { TranslationState } from '../state/viewState';

/** `getLocales` is a native call, which is too slow to make for each row. */
const getDeviceLanguage = memoizeByDevice(() => getLocales()[0].languageCode ?? 'en');

export function isTranslationOffered({ text, langs }: Post): boolean {
  if (langs.length === 0 || text === '') return false;
  return !langs.map(getLanguageCode).includes(getDeviceLanguage());
}

async function requestTranslation(
  { scope, services }: PostContext,
  { text, langs }: Post,
): Promise<TranslationState> {
  const targetLanguage = getSettingsStore(scope.did).getState().translateTo;
  const [declaredLanguage] = langs.map(getLanguageCode);
  // A request to translate a post that declares the target language means that it is mislabelled.
  const isReliable = langs.length === 1 && declaredLanguage !== targetLanguage;
  const sourceLanguage = isReliable ? declaredLanguage : undefined;

  try {
    const result = await services.translator.translateText({
      text,
      sourceLanguage,
      targetLanguage,
    });
    return result ? { status: 'translated', ...result } : { status: 'unsupported' };
  } catch {
    return { status: 'failed' };
  }
}

export async function translatePost(context: PostContext, post: Post): Promise<void> {
  const { did } = context.scope;
  const loadingState: TranslationState = { status: 'loading' };
  setTranslation(did, post.uri, loadingState);

  const translation = await requestTranslation(context, post);
  const isCancelled = getTranslation(did, post.uri) !== loadingState;
  if (isCancelled) return;
  setTranslation(did, post.uri, translation);
  AccessibilityInfo.announceForAccessibility(describeTranslation(translation));
}
