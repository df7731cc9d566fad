import type { ReactNode } from 'react';

import { LanguageList } from '@/components/LanguageList';
import { showFailureToast } from '@/components/toast';

import { PanelHeader } from './PanelHeader';
import { toggleValue } from './toggleValue';
import { getComposerHistoryStore } from '../composerHistory';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { updateDraft } from '../editor/editorStore';
import { MAX_LANGUAGE_COUNT } from '../limits';

export function LanguagePanel(): ReactNode {
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);

  function toggleLanguage(code: string): void {
    const langs = toggleValue(draft.langs, code);
    if (langs.length > MAX_LANGUAGE_COUNT) {
      showFailureToast(`A post can have up to ${MAX_LANGUAGE_COUNT} languages.`);
      return;
    }
    updateDraft(editor, { langs });
    getComposerHistoryStore(draft.accountDid).setState({ langs });
  }

  return (
    <>
      <PanelHeader title="Post languages" />
      <LanguageList role="checkbox" selectedCodes={draft.langs} onPress={toggleLanguage} />
    </>
  );
}
