import type { ReactNode } from 'react';

import { LanguageList } from '@/components/LanguageList';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { StackHeader } from '@/components/StackHeader';
import { getLanguageCode, getLanguageName } from '@/utils/languages';

import { useSettingState } from './useSettingState';

export function TranslationSettingsScreen(): ReactNode {
  const [translateTo, setTranslateTo] = useSettingState('translateTo');

  return (
    <Screen header={<StackHeader title="Translation" />} edges={['top', 'bottom']}>
      <SectionLabel title="Translate posts into" value={getLanguageName(translateTo)} />
      <LanguageList
        role="radio"
        selectedCodes={[getLanguageCode(translateTo)]}
        onPress={setTranslateTo}
      />
    </Screen>
  );
}
