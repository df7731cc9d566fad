import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { getLanguageCode, searchLanguages } from '@/utils/languages';
import type { Language } from '@/utils/languages';

import { PanelHeader } from './PanelHeader';
import { toggleValue } from './toggleValue';
import { getComposerHistoryStore } from '../composerHistory';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { updateDraft } from '../editor/editorStore';
import { MAX_LANGUAGE_COUNT } from '../limits';
import { showRefusalToast } from '../showRefusalToast';

function LanguageRow({ language: { code, name, nativeName } }: { language: Language }): ReactNode {
  const editor = useEditor();
  const isChecked = useEditorState(({ draft }) => draft.langs.includes(code));

  function toggleLanguage(): void {
    const { draft } = editor.getState();
    const langs = toggleValue(draft.langs, code);
    if (langs.length > MAX_LANGUAGE_COUNT) {
      showRefusalToast(`A post can have up to ${MAX_LANGUAGE_COUNT} languages.`);
      return;
    }
    updateDraft(editor, { langs });
    getComposerHistoryStore(draft.accountDid).setState({ langs });
  }

  return (
    <CheckRow
      role="checkbox"
      label={name}
      description={nativeName === name ? undefined : nativeName}
      isChecked={isChecked}
      onPress={toggleLanguage}
    />
  );
}

export function LanguagePanel(): ReactNode {
  const editor = useEditor();
  const [query, setQuery] = useState('');
  // Fixed on opening, so that a row does not move when it is checked.
  const [pinnedCodes] = useState(() => [
    ...editor.getState().draft.langs,
    ...getLocales().map(({ languageTag }) => getLanguageCode(languageTag)),
  ]);
  const languages = searchLanguages(query);

  return (
    <>
      <PanelHeader title="Post languages" />
      <SearchField placeholder="Search languages" value={query} onChangeText={setQuery} />
      <List
        items={[
          ...languages.filter(({ code }) => pinnedCodes.includes(code)),
          ...languages.filter(({ code }) => !pinnedCodes.includes(code)),
        ]}
        keyExtractor={({ code }) => code}
        renderItem={(language) => <LanguageRow language={language} />}
        ListEmptyComponent={
          <EmptyState
            icon="language-outline"
            title="No language found"
            message="Try its name in English."
          />
        }
      />
    </>
  );
}
