import type { ReactNode } from 'react';
import { View } from 'react-native';

import { showActionSheet } from '@/components/actionSheet';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { getLanguageName } from '@/utils/languages';

import { canHaveContentWarning } from './editor/draftModel';
import { addPostAfterActive, openPanel } from './editor/editorActions';
import { useEditor, useEditorState } from './editor/EditorProvider';
import { selectPost } from './editor/editorStore';
import { usePickMedia } from './media/usePickMedia';
import { CharacterCounter } from './text/CharacterCounter';

const TOOL_PROPS = { variant: 'plain', tone: 'accent' } as const;
const MAX_LANGUAGE_LABEL_LENGTH = 10;

function LanguageButton({ isAbbreviated }: { isAbbreviated: boolean }): ReactNode {
  const editor = useEditor();
  const langs = useEditorState(({ draft }) => draft.langs);
  const names = langs.map(getLanguageName).join(', ');
  const label =
    isAbbreviated || names.length > MAX_LANGUAGE_LABEL_LENGTH
      ? langs.join(' ').toUpperCase()
      : names;

  return (
    <Pressable
      aria-label={`Language: ${names || 'none'}`}
      onPress={() => openPanel(editor, { type: 'languages' })}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <Text variant="small" weight="extrabold" tone="accent">
        {label || 'Language'}
      </Text>
    </Pressable>
  );
}

/** The tools for the active post. With large text, the language and the counter wrap below them. */
export function ComposerToolbar(): ReactNode {
  const editor = useEditor();
  const pickMedia = usePickMedia();
  const hasMedia = useEditorState((state) => Boolean(selectPost(state)?.media.length));
  const hasLinkCard = useEditorState((state) => Boolean(selectPost(state)?.linkCardUrl));
  const isWarningAllowed = useEditorState((state) => canHaveContentWarning(selectPost(state)));

  function openCamera(): void {
    showActionSheet({
      title: 'Camera',
      actions: [
        {
          label: 'Take a photo',
          icon: 'camera-outline',
          onPress: () => pickMedia('camera', 'image'),
        },
        {
          label: 'Record a video',
          icon: 'videocam-outline',
          onPress: () => pickMedia('camera', 'video'),
        },
      ],
    });
  }

  return (
    <View className="flex-row flex-wrap items-center border-t border-border py-0.5 pl-1.5 pr-3">
      <IconButton
        {...TOOL_PROPS}
        icon="image-outline"
        label="Add images"
        onPress={() => pickMedia('library', 'image')}
      />
      <IconButton {...TOOL_PROPS} icon="camera-outline" label="Open camera" onPress={openCamera} />
      {!hasMedia && (
        <>
          <IconButton
            {...TOOL_PROPS}
            icon="videocam-outline"
            label="Add video"
            onPress={() => pickMedia('library', 'video')}
          />
          <Pressable
            aria-label="Add GIF"
            onPress={() => pickMedia('library', 'gif')}
            className="min-h-11 min-w-11 items-center justify-center"
          >
            <Text
              variant="badge"
              tone="accent"
              className="rounded-[5px] border border-accentText px-[3px]"
            >
              GIF
            </Text>
          </Pressable>
        </>
      )}
      <IconButton
        {...TOOL_PROPS}
        icon="add-circle-outline"
        label="Add another post"
        onPress={() => addPostAfterActive(editor)}
      />
      {isWarningAllowed && (
        <IconButton
          {...TOOL_PROPS}
          icon="warning-outline"
          label="Add content warning"
          onPress={() => openPanel(editor, { type: 'contentWarnings' })}
        />
      )}
      <View className="ml-auto flex-row items-center gap-2">
        <LanguageButton isAbbreviated={hasLinkCard} />
        <CharacterCounter />
      </View>
    </View>
  );
}
