import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useActiveDid } from '@/auth/accounts';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { getDraftsStore } from '@/storage/drafts';

import { requestClose, saveAndClose } from './editor/editorActions';
import { useEditor, useEditorState } from './editor/EditorProvider';
import { selectHasContent, selectIsBusy, selectIsPublishing } from './editor/editorStore';
import type { EditorState } from './editor/editorStore';
import { PostButton } from './publish/PostButton';

/** The width that the title and the buttons need together, at 100% text size. */
const FULL_HEADER_WIDTH_PT = 350;

function selectTitle({ draft }: EditorState): string {
  if (draft.replyToUri) return 'Reply';
  return draft.posts.length > 1 ? 'New thread' : 'New post';
}

/** Saves the draft or, while there is nothing to save, leads to the active account's drafts. */
function DraftButton(): ReactNode {
  const { did } = useAccountScope();
  const isActiveAccount = useActiveDid() === did;
  const editor = useEditor();
  const hasContent = useEditorState(selectHasContent);
  const isBusy = useEditorState(selectIsBusy);
  const draftCount = useStore(getDraftsStore(did), ({ drafts }) => drafts.length);
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    className: 'shrink',
    disabled: isBusy,
  } as const;

  if (hasContent) {
    return <Button {...buttonProps} label="Save draft" onPress={() => void saveAndClose(editor)} />;
  }
  if (!isActiveAccount) return null;
  return (
    <Button
      {...buttonProps}
      label={draftCount > 0 ? `Drafts (${draftCount})` : 'Drafts'}
      onPress={() => router.dismissTo('/drafts')}
    />
  );
}

export function ComposerHeader(): ReactNode {
  const editor = useEditor();
  const title = useEditorState(selectTitle);
  const isPublishing = useEditorState(selectIsPublishing);
  const isTitleVisible = useScaledWidth() >= FULL_HEADER_WIDTH_PT;

  return (
    <View className="min-h-14 flex-row items-center border-b border-border py-1 pl-3.5 pr-4">
      <IconButton
        icon="close"
        label="Close"
        disabled={isPublishing}
        onPress={() => void requestClose(editor)}
      />
      {isTitleVisible && (
        <Text role="heading" variant="heading" className="ml-2">
          {title}
        </Text>
      )}
      <View className="ml-2 flex-1 flex-row items-center justify-end gap-2">
        <DraftButton />
        <PostButton />
      </View>
    </View>
  );
}
