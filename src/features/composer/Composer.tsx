import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { navigateBack } from '@/navigation/navigateBack';

import { ComposerHeader } from './ComposerHeader';
import { ComposerToolbar } from './ComposerToolbar';
import { requestClose } from './editor/editorActions';
import { useEditor, useEditorState } from './editor/EditorProvider';
import { closePanel, selectIsPublishing } from './editor/editorStore';
import { TargetPost } from './embeds/TargetPost';
import { AltTextPanel } from './media/AltTextPanel';
import { AuthorRow } from './options/AuthorRow';
import { ContentWarningSheet } from './options/ContentWarningSheet';
import { InteractionSettingsSheet } from './options/InteractionSettingsSheet';
import { LanguagePanel } from './options/LanguagePanel';
import { PostEditor } from './PostEditor';
import { PublishProgressBar } from './publish/PublishProgressBar';
import { Suggestions } from './text/Suggestions';

/** Mounted only while the screen is focused, so that going back never removes a screen above it. */
function CloseHandler(): ReactNode {
  const editor = useEditor();
  const isClosed = useEditorState((state) => state.isClosed);

  useAndroidBackButton(() => {
    if (editor.getState().panel) closePanel(editor);
    else void requestClose(editor);
  });
  useEffect(() => {
    if (!isClosed) return;
    Keyboard.dismiss();
    navigateBack();
  }, [isClosed]);

  return null;
}

function PendingAttachmentNotice(): ReactNode {
  const isPending = useEditorState((state) => state.pendingAttachmentCount > 0);
  if (!isPending) return null;

  return (
    <View className="flex-row items-center gap-2.5 border-t border-border px-4 py-2.5">
      <Spinner />
      <Text variant="small" tone="muted">
        Attaching…
      </Text>
    </View>
  );
}

function DraftEditor(): ReactNode {
  const replyToUri = useEditorState(({ draft }) => draft.replyToUri);
  const postIds = useEditorState(useShallow(({ draft }) => draft.posts.map(({ id }) => id)));
  const isPublishing = useEditorState(selectIsPublishing);

  return (
    <>
      <ComposerHeader />
      <ScrollView keyboardShouldPersistTaps="handled" className="flex-1 bg-surfaceSubtle">
        <View className="px-4 pb-4" style={{ pointerEvents: isPublishing ? 'none' : 'auto' }}>
          {replyToUri ? (
            <View className="pt-3">
              <TargetPost uri={replyToUri} relation="reply" />
              <View className="-mb-2 ml-[17px] h-3 w-0.5 bg-border" />
            </View>
          ) : null}
          <AuthorRow />
          {postIds.map((postId, index) => (
            <PostEditor
              key={postId}
              postId={postId}
              postNumber={index + 1}
              postCount={postIds.length}
            />
          ))}
        </View>
      </ScrollView>
      {isPublishing ? (
        <PublishProgressBar />
      ) : (
        <>
          <PendingAttachmentNotice />
          <Suggestions />
          <ComposerToolbar />
        </>
      )}
    </>
  );
}

function CurrentPage(): ReactNode {
  const panel = useEditorState((state) => state.panel);

  if (panel?.type === 'altText') return <AltTextPanel fileName={panel.fileName} />;
  if (panel?.type === 'languages') return <LanguagePanel />;
  return (
    <>
      <DraftEditor />
      {panel?.type === 'interactionSettings' && <InteractionSettingsSheet />}
      {panel?.type === 'contentWarnings' && <ContentWarningSheet />}
    </>
  );
}

/** Edits the draft of the surrounding `EditorProvider`. Its parent keeps it above the keyboard. */
export function Composer(): ReactNode {
  const isFocused = useIsFocused();

  return (
    <>
      <CurrentPage />
      {isFocused && <CloseHandler />}
    </>
  );
}
