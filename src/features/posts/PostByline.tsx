import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';

interface PostBylineProps {
  author: Actor;
  /** Follows the handle, such as the post's age. */
  detail: string | undefined;
  layout: 'stacked' | 'inline';
  nameVariant?: 'body' | 'small';
}

/** Name, handle and detail are separate texts, so a right-to-left name cannot reorder the others. */
export function PostByline({ author, detail, layout, nameVariant }: PostBylineProps): ReactNode {
  const isInline = layout === 'inline';
  const name = (
    <Text variant={nameVariant} weight="extrabold" numberOfLines={1} className="shrink">
      {author.displayName}
    </Text>
  );
  const handleAndDetail = (
    <>
      <Text
        variant="caption"
        weight="medium"
        tone="muted"
        numberOfLines={1}
        // Beside the name, the handle is truncated first, down to the width of "@…" at 150% text.
        className={isInline ? 'ml-1.5 min-w-10 shrink-[10000]' : 'shrink'}
      >
        {`@${author.handle}`}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" weight="medium" tone="muted" className="shrink-0">
          {` · ${detail}`}
        </Text>
      )}
    </>
  );

  return (
    <View className={isInline ? 'shrink flex-row items-center' : 'shrink items-start'}>
      {name}
      {isInline ? handleAndDetail : <View className="max-w-full flex-row">{handleAndDetail}</View>}
    </View>
  );
}
