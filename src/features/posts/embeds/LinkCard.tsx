import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LinkEmbed } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

export function LinkCard({ link }: { link: LinkEmbed }): ReactNode {
  return (
    <Pressable
      role="link"
      feedback="scale"
      onPress={() => void openBrowserAsync(link.uri)}
      className="min-h-[90px] flex-row overflow-hidden rounded-card border border-border"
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
          {new URL(link.uri).hostname}
        </Text>
        <Text variant="small" weight="extrabold" numberOfLines={2}>
          {link.title || link.uri}
        </Text>
      </View>
    </Pressable>
  );
}
