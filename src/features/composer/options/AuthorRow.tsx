import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccounts } from '@/auth/accounts';
import type { Account } from '@/auth/accounts';
import { useCurrentAccount } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { deleteWorkingCopy, getDraftsStore } from '@/storage/drafts';

import { describeInteractionSettings, useInteractionSettings } from './interactionSettings';
import { OptionChip } from './OptionChip';
import { openPanel } from '../editor/editorActions';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { updateDraft } from '../editor/editorStore';
import type { Editor } from '../editor/editorStore';

const AUTHOR_CLASS = 'min-h-11 max-w-full flex-row items-center gap-2.5';

function showAccountMenu(editor: Editor, accounts: Account[]): void {
  const { draft } = editor.getState();
  showActionSheet({
    title: 'Post as',
    actions: accounts.map(({ did, displayName, handle }) => ({
      label: `@${handle}`,
      description: displayName,
      icon: did === draft.accountDid ? 'checkmark' : 'person-outline',
      onPress: () => {
        deleteWorkingCopy(draft);
        updateDraft(editor, { accountDid: did });
      },
    })),
  });
}

/** A new draft can move to another account. The app's active account does not change. */
function AuthorSelector(): ReactNode {
  const { did, avatarUrl, displayName } = useCurrentAccount();
  const accounts = useAccounts().filter(({ isSessionRevoked }) => !isSessionRevoked);
  const editor = useEditor();
  const draftId = useEditorState(({ draft }) => draft.id);
  const isSaved = useStore(getDraftsStore(did), ({ drafts }) =>
    drafts.some(({ id }) => id === draftId),
  );
  const identity = (
    <>
      <Avatar uri={avatarUrl} size={36} />
      <Text weight="extrabold" numberOfLines={1} className="shrink">
        {displayName}
      </Text>
    </>
  );

  if (isSaved || accounts.length < 2) return <View className={AUTHOR_CLASS}>{identity}</View>;
  return (
    <Pressable
      aria-label={`Posting as ${displayName}. Change account`}
      onPress={() => showAccountMenu(editor, accounts)}
      className={AUTHOR_CLASS}
    >
      {identity}
      <Icon name="chevron-down" size={16} tone="muted" />
    </Pressable>
  );
}

function InteractionSettingsChip(): ReactNode {
  const editor = useEditor();
  const settings = useInteractionSettings();

  return (
    <OptionChip
      icon={settings?.replyRules ? 'people-outline' : 'earth-outline'}
      label={describeInteractionSettings(settings)}
      onPress={() => openPanel(editor, { type: 'interactionSettings' })}
    />
  );
}

export function AuthorRow(): ReactNode {
  const isReply = useEditorState(({ draft }) => draft.replyToUri !== undefined);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
      <AuthorSelector />
      {!isReply && <InteractionSettingsChip />}
    </View>
  );
}
