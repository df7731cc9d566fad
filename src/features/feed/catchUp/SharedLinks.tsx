import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CatchUpLink } from '@/api/generated/types.gen';
import { AvatarStack } from '@/components/AvatarStack';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { LinkCard } from '@/features/posts/embeds/LinkCard';
import { formatCount } from '@/utils/formatCount';

import { openCatchUpPosts } from './openCatchUpPosts';

function SharedLinkRow({
  link,
  sharers,
  sharerCount,
  index,
}: CatchUpLink & { index: number }): ReactNode {
  const sharerText =
    sharerCount === 1 ? sharers[0]?.displayName : `${formatCount(sharerCount)} people`;

  return (
    <View className="border-b border-border px-4 pb-4 pt-1">
      <Pressable
        onPress={() => openCatchUpPosts({ linkIndex: String(index) })}
        className="min-h-11 flex-row items-center gap-2"
      >
        <AvatarStack actors={sharers} />
        <Text variant="small" weight="bold" tone="muted" numberOfLines={2} className="flex-1">
          Shared by {sharerText}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Pressable>
      <LinkCard link={link} />
    </View>
  );
}

export function SharedLinks({ links }: { links: CatchUpLink[] }): ReactNode {
  return (
    <View>
      {links.map((sharedLink, index) => (
        <SharedLinkRow key={sharedLink.link.uri} index={index} {...sharedLink} />
      ))}
    </View>
  );
}
