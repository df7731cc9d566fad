import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ThreadArchive } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatQuantity } from '@/utils/formatCount';
import { formatDay } from '@/utils/formatTime';

import { ARCHIVE_FORMATS } from './archiveFormats';

interface ArchiveRowProps {
  archive: ThreadArchive;
  onPress: () => void;
}

export function ArchiveRow({ archive, onPress }: ArchiveRowProps): ReactNode {
  const { icon, label } = ARCHIVE_FORMATS[archive.format];
  const day = formatDay(archive.createdAt, useServerTime());

  return (
    <Pressable
      feedback="highlight"
      accessibilityHint="Shows options to share, open or delete"
      onPress={onPress}
      className="flex-row gap-3 border-b border-border px-4 py-3"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accentTint">
        <Icon name={icon} tone="accent" />
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text weight="extrabold" numberOfLines={1}>
          {archive.authorName}
        </Text>
        {archive.text ? (
          <Text variant="small" numberOfLines={2}>
            {archive.text}
          </Text>
        ) : null}
        <Text variant="caption" weight="medium" tone="muted">
          {`${label} · ${formatQuantity(archive.postCount, 'post')} · ${day}`}
        </Text>
      </View>
      <Icon name="ellipsis-horizontal" size={19} tone="muted" />
    </Pressable>
  );
}
