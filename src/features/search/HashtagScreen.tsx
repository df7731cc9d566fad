import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { formatHashtag } from './formatHashtag';
import { PostResults } from './results/PostResults';

interface HashtagScreenProps {
  tag: string;
  /** A handle or DID that limits the feed to one account. */
  author?: string;
}

function AuthorFilter({ author }: { author: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-accentTint px-4">
      <Text variant="small" weight="bold" numberOfLines={1} className="shrink py-1">
        From @{author}
      </Text>
      <Button
        label="Show everyone"
        variant="link"
        size="inline"
        onPress={() => router.setParams({ author: undefined })}
      />
    </View>
  );
}

export function HashtagScreen({ tag, author }: HashtagScreenProps): ReactNode {
  return (
    <Screen header={<StackHeader title={formatHashtag(tag)} />}>
      {author ? <AuthorFilter author={author} /> : null}
      <PostResults query={`#${tag}`} author={author} />
    </Screen>
  );
}
