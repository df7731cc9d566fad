import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { canHaveContentWarning } from './editor/draftModel';
import { openPanel, removePost } from './editor/editorActions';
import { useEditor, useEditorState } from './editor/EditorProvider';
import { selectPost, updatePost } from './editor/editorStore';
import { removeLinkCard } from './embeds/attachLinks';
import { LinkCardPreview } from './embeds/LinkCardPreview';
import { RemovableEmbed } from './embeds/RemovableEmbed';
import { TargetPost } from './embeds/TargetPost';
import { MediaTiles } from './media/MediaTiles';
import { describeContentWarnings } from './options/ContentWarningSheet';
import { OptionChip } from './options/OptionChip';
import { PostTextInput } from './text/PostTextInput';

interface PostEditorProps {
  postId: string;
  /** Starts at 1. */
  postNumber: number;
  postCount: number;
}

function getPlaceholder(postNumber: number, isReply: boolean, isQuote: boolean): string {
  if (postNumber > 1) return 'Keep going';
  if (isReply) return 'Write your reply';
  return isQuote ? 'Add a comment' : "What's on your mind?";
}

/** One post of the draft. It does not subscribe to the text, so a keystroke does not render it. */
export function PostEditor({ postId, postNumber, postCount }: PostEditorProps): ReactNode {
  const editor = useEditor();
  const isReply = useEditorState(({ draft }) => draft.replyToUri !== undefined);
  const quoteUri = useEditorState((state) => selectPost(state, postId)?.quoteUri);
  const linkCardUrl = useEditorState((state) => selectPost(state, postId)?.linkCardUrl);
  const warnings = useEditorState((state) => selectPost(state, postId)?.contentWarnings) ?? [];
  const isWarningAllowed = useEditorState((state) =>
    canHaveContentWarning(selectPost(state, postId)),
  );
  const isThread = postCount > 1;
  const positionLabel = `Post ${postNumber} of ${postCount}`;

  return (
    <View className="gap-3">
      {isThread && (
        <View className="-mb-3 -mr-2.5 flex-row items-center justify-between">
          <Text variant="caption" weight="extrabold" tone="muted">
            {positionLabel}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            label={`Remove post ${postNumber}`}
            onPress={() => void removePost(editor, postId)}
          />
        </View>
      )}
      <PostTextInput
        postId={postId}
        label={isThread ? positionLabel : 'Post text'}
        placeholder={getPlaceholder(postNumber, isReply, Boolean(quoteUri))}
      />
      <MediaTiles postId={postId} />
      {linkCardUrl ? (
        <RemovableEmbed
          removeLabel="Remove link card"
          onRemove={() => removeLinkCard(editor, postId, linkCardUrl)}
        >
          <LinkCardPreview url={linkCardUrl} />
        </RemovableEmbed>
      ) : null}
      {quoteUri ? (
        <RemovableEmbed
          removeLabel="Remove quote"
          onRemove={() => updatePost(editor, postId, { quoteUri: undefined })}
        >
          <TargetPost uri={quoteUri} relation="quote" />
        </RemovableEmbed>
      ) : null}
      {isWarningAllowed && warnings.length > 0 && (
        <OptionChip
          icon="warning-outline"
          label={`Warning: ${describeContentWarnings(warnings)}`}
          onPress={() => openPanel(editor, { type: 'contentWarnings' }, postId)}
        />
      )}
    </View>
  );
}
