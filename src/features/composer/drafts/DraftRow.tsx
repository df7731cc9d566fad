import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { showActionSheet } from '@/components/actionSheet';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Span, Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useServices } from '@/services/DeviceServices';
import type { Draft } from '@/storage/draftsSchema';

import { deleteDraftWithUndo } from './deleteDraftWithUndo';
import { getDraftTitle, listDraftDetails } from './describeDraft';
import { openDraft } from './openDraft';
import { AttachmentPreview } from '../media/AttachmentPreview';

const FAILURE_LABEL = 'Not posted';

function DeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    // Screen readers use the row's action instead.
    <Pressable
      accessible={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      onPress={onPress}
      className="min-w-[88px] flex-row items-center justify-center bg-danger px-3"
    >
      <View className="items-center">
        <Icon name="trash-outline" tone="inverse" />
        <Text variant="caption" tone="inverse">
          Delete
        </Text>
      </View>
    </Pressable>
  );
}

export function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { draftFiles } = useServices();
  const [isSwiped, setIsSwiped] = useState(false);
  const title = getDraftTitle(draft);
  const details = listDraftDetails(draft, useServerTime());
  const [attachment] = draft.posts.flatMap(({ media }) => media);

  function handleDelete(): void {
    deleteDraftWithUndo(draftFiles, draft);
  }

  function handlePress(): void {
    if (!isSwiped) openDraft(draft.id);
  }

  function showDraftMenu(): void {
    showActionSheet({
      title,
      actions: [
        {
          label: 'Delete draft',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => <DeleteButton onPress={handleDelete} />}
    >
      <Pressable
        feedback="highlight"
        aria-label={[title, ...(draft.hasFailed ? [FAILURE_LABEL] : []), ...details].join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete draft' }]}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
        onLongPress={showDraftMenu}
        className="flex-row items-center gap-3 border-b border-border bg-background px-4 py-3.5"
      >
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="caption" weight="medium" tone="muted">
            {draft.hasFailed && <Span tone="danger" weight="bold">{`${FAILURE_LABEL} · `}</Span>}
            {details.join(' · ')}
          </Text>
        </View>
        {attachment && (
          <AttachmentPreview attachment={attachment} className="h-14 w-14 rounded-field" />
        )}
      </Pressable>
    </Swipeable>
  );
}
