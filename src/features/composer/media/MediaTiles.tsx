import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { MediaAttachment } from '@/storage/draftsSchema';

import { AttachmentPreview } from './AttachmentPreview';
import { findMediaLimitMessage, MEDIA_KIND_NAMES } from './mediaRules';
import { usePickMedia } from './usePickMedia';
import { openPanel } from '../editor/editorActions';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { selectPost, updatePost } from '../editor/editorStore';
import { MAX_IMAGE_COUNT } from '../limits';

/** Three to a row on a phone. */
const IMAGE_TILE_CLASS = 'h-28 w-[31%] min-w-24 max-w-28';

interface MediaTileProps {
  attachment: MediaAttachment;
  /** Such as "image 2". */
  name: string;
  onEditAltText: () => void;
  onRemove: () => void;
}

function MediaTile({ attachment, name, onEditAltText, onRemove }: MediaTileProps): ReactNode {
  const hasAltText = attachment.alt.trim() !== '';
  const tone = hasAltText ? 'onMedia' : 'onWarning';

  return (
    <View className={attachment.kind === 'image' ? IMAGE_TILE_CLASS : 'h-36 w-56'}>
      <Pressable
        aria-label={`${hasAltText ? 'Edit' : 'Add'} alt text for ${name}`}
        onPress={onEditAltText}
        className="flex-1"
      >
        <AttachmentPreview attachment={attachment} className="flex-1 rounded-card" />
        <View className="absolute bottom-2 left-2 right-1 flex-row">
          <View
            className={`shrink flex-row items-center rounded-lg py-0.5 pl-1 pr-1.5 ${hasAltText ? 'gap-0.5 bg-scrim' : 'bg-warning'}`}
          >
            <Icon name={hasAltText ? 'checkmark' : 'alert'} size={13} tone={tone} />
            <Text variant="badge" tone={tone} className="shrink">
              {hasAltText ? 'ALT' : 'Add alt text'}
            </Text>
          </View>
        </View>
      </Pressable>
      <Pressable
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        className="absolute -right-1 -top-1 h-11 w-11 items-center justify-center"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={16} tone="onMedia" />
        </View>
      </Pressable>
    </View>
  );
}

export function MediaTiles({ postId }: { postId: string }): ReactNode {
  const editor = useEditor();
  const media = useEditorState((state) => selectPost(state, postId)?.media);
  const pickMedia = usePickMedia();
  if (!media?.length) return null;
  const remainingCount = MAX_IMAGE_COUNT - media.length;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {media.map((attachment, index) => (
        <MediaTile
          key={attachment.fileName}
          attachment={attachment}
          name={
            attachment.kind === 'image' ? `image ${index + 1}` : MEDIA_KIND_NAMES[attachment.kind]
          }
          onEditAltText={() =>
            openPanel(editor, { type: 'altText', fileName: attachment.fileName }, postId)
          }
          onRemove={() =>
            updatePost(editor, postId, { media: media.filter((other) => other !== attachment) })
          }
        />
      ))}
      {!findMediaLimitMessage(media, 'image') && (
        <Pressable
          aria-label={`Add up to ${remainingCount} more`}
          onPress={() => pickMedia('library', 'image', postId)}
          className={`items-center justify-center gap-1 rounded-card border border-dashed border-accent bg-background ${IMAGE_TILE_CLASS}`}
        >
          <Icon name="add" tone="accent" />
          <Text variant="caption" tone="accent">
            {remainingCount} more
          </Text>
        </Pressable>
      )}
    </View>
  );
}
