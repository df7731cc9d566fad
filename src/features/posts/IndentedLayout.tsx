import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/Pressable';

import { openProfile } from './actions/openProfile';

interface IndentedLayoutProps {
  author: Actor;
  avatar: ReactNode;
  /** Draws a line from the avatar down to the next post. */
  hasConnector: boolean;
  children: ReactNode;
}

export function IndentedLayout({
  author,
  avatar,
  hasConnector,
  children,
}: IndentedLayoutProps): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center">
        <Pressable
          role="link"
          aria-label={author.displayName}
          onPress={() => openProfile(author.did)}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          {avatar ?? <Avatar uri={author.avatarUrl} size={36} />}
        </Pressable>
        {hasConnector && <View className="-mb-3 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pt-1">{children}</View>
    </View>
  );
}
