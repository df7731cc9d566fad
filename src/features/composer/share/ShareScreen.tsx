import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccountScope } from '@/auth/AccountScope';
import { KeyboardFrame } from '@/components/KeyboardFrame';
import { OfflineBanner } from '@/components/OfflineBanner';

import { useIncomingShare } from './useIncomingShare';
import { Composer } from '../Composer';
import { createDraft } from '../editor/draftModel';
import { EditorProvider } from '../editor/EditorProvider';
import { createEditor } from '../editor/editorStore';

const TOP_MARGIN_PT = 12;

/** The mini Composer. It lies over the current screen, so an open Composer keeps its own draft. */
export function ShareScreen(): ReactNode {
  const { did } = useAccountScope();
  const insets = useSafeAreaInsets();
  const [editor] = useState(() => createEditor(createDraft(did)));
  useIncomingShare(editor);

  return (
    <KeyboardFrame>
      <View
        className="flex-1 justify-end bg-black/50"
        style={{ paddingTop: insets.top + TOP_MARGIN_PT }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label="Share to Dogear"
          className="max-h-[560px] w-full max-w-readable flex-1 self-center overflow-hidden rounded-t-sheet bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <OfflineBanner />
          <EditorProvider editor={editor}>
            <Composer />
          </EditorProvider>
        </View>
      </View>
    </KeyboardFrame>
  );
}
