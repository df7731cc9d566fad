import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { countGraphemes } from '@/utils/countGraphemes';
import { formatCount } from '@/utils/formatCount';

import { AttachmentPreview } from './AttachmentPreview';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { selectPost, updatePost } from '../editor/editorStore';
import { MAX_ALT_GRAPHEMES } from '../limits';
import { PanelHeader } from '../options/PanelHeader';
import { LIMIT_MESSAGES } from '../text/analyzePost';

export function AltTextPanel({ fileName }: { fileName: string }): ReactNode {
  const editor = useEditor();
  const post = useEditorState(selectPost);
  const attachment = post?.media.find((candidate) => candidate.fileName === fileName);
  if (!post || !attachment) return null;

  const { id: postId, media } = post;
  const graphemeCount = countGraphemes(attachment.alt);
  const isOverLimit = graphemeCount > MAX_ALT_GRAPHEMES;

  function handleChangeText(alt: string): void {
    updatePost(editor, postId, {
      media: media.map((other) => (other === attachment ? { ...other, alt } : other)),
    });
  }

  return (
    <>
      <PanelHeader title="Alt text" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 px-4 pb-4">
        <AttachmentPreview
          attachment={attachment}
          contentFit="contain"
          className="h-48 rounded-card"
        />
        <View className="flex-row justify-between gap-3">
          <Text variant="small" weight="extrabold" className="shrink">
            Description
          </Text>
          <Text variant="small" tone={isOverLimit ? 'danger' : 'muted'}>
            {formatCount(graphemeCount)} / {formatCount(MAX_ALT_GRAPHEMES)}
          </Text>
        </View>
        {isOverLimit && <InlineError message={LIMIT_MESSAGES.altText} />}
        <TextInput
          multiline
          autoFocus
          aria-label="Description"
          placeholder="Describe this for people who can't see it"
          textAlignVertical="top"
          value={attachment.alt}
          onChangeText={handleChangeText}
          className="min-h-36 rounded-field bg-control p-3.5"
        />
      </ScrollView>
    </>
  );
}
