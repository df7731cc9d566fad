import type { ReactNode } from 'react';

import type { PostModeration } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

const REASON_TEXTS: Record<PostModeration['reason'], string> = {
  mutedWord: 'muted word',
  mutedAccount: 'muted account',
  hiddenPost: 'you hid this post',
  label: 'content warning',
};

interface CollapsedPostProps {
  moderation: PostModeration;
  onReveal: () => void;
}

export function CollapsedPost({ moderation, onReveal }: CollapsedPostProps): ReactNode {
  return (
    <Pressable onPress={onReveal} className="min-h-12 flex-row items-center gap-2.5 px-4 py-2">
      <Icon name="eye-off-outline" size={19} tone="muted" />
      <Text variant="small" weight="bold" tone="muted" className="flex-1">
        Hidden: {moderation.labelName ?? REASON_TEXTS[moderation.reason]}
      </Text>
      <Text variant="small" weight="extrabold" tone="accent">
        Show
      </Text>
    </Pressable>
  );
}
