import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LinkEmbed } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Text } from '@/components/Text';
import { openLink } from '@/navigation/openLink';

import { EmbedCard } from './EmbedCard';
import { getLinkHost } from './embedTexts';

interface LinkCardProps {
  link: LinkEmbed;
  /** A preview that opens nothing. */
  isInert?: boolean;
}

export function LinkCard({ link, isInert = false }: LinkCardProps): ReactNode {
  return (
    <EmbedCard
      isInert={isInert}
      onPress={() => void openLink(link.uri)}
      className="min-h-[90px] flex-row overflow-hidden"
    >
      <View className="w-[92px] items-center justify-center bg-accentTint">
        {link.thumbnailUrl ? (
          <Image uri={link.thumbnailUrl} />
        ) : (
          <Icon name="link" size={28} tone="accent" />
        )}
      </View>
      <View className="flex-1 justify-center px-3 py-2.5">
        <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
          {getLinkHost(link)}
        </Text>
        <Text variant="small" weight="extrabold" numberOfLines={2}>
          {link.title || link.uri}
        </Text>
        {link.description !== '' && (
          <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
            {link.description}
          </Text>
        )}
      </View>
    </EmbedCard>
  );
}
