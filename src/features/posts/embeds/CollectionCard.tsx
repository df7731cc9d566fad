import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CollectionEmbed } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { EmbedCard } from './EmbedCard';
import { describeCollection } from './embedTexts';
import { openCollection } from '../actions/openCollection';

const FALLBACK_ICONS = { feed: 'sparkles', list: 'list', starterPack: 'people' } as const;

export function CollectionCard({ collection }: { collection: CollectionEmbed }): ReactNode {
  const { kind, name, description, avatarUrl } = collection;

  return (
    <EmbedCard onPress={() => openCollection(collection)} className="gap-2 p-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar uri={avatarUrl} shape="square" fallbackIcon={FALLBACK_ICONS[kind]} />
        <View className="flex-1 items-start">
          <Text weight="extrabold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
            {describeCollection(collection)}
          </Text>
        </View>
        <Icon
          name={kind === 'starterPack' ? 'open-outline' : 'chevron-forward'}
          size={18}
          tone="muted"
        />
      </View>
      {description !== '' && (
        <Text variant="small" numberOfLines={3}>
          {description}
        </Text>
      )}
    </EmbedCard>
  );
}
