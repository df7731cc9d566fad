import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MutedWord } from '@/api/generated/types.gen';
import { addMutedWord, getMutedWordsQueryOptions, removeMutedWord } from '@/api/moderation';
import { flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServerTime } from '@/hooks/useServerTime';

import { describeMutedWord, formatMutedWord } from './describeMutedWord';
import { useMutedWordMutation } from './useMutedWordMutation';

const ADD_ACTION = { label: 'Mute a word', onPress: () => router.push('/mute-word') };

function MutedWordRow({ word }: { word: MutedWord }): ReactNode {
  const nowMs = useServerTime();
  const addMutation = useMutedWordMutation(addMutedWord);
  const removeMutation = useMutedWordMutation(removeMutedWord);
  const text = formatMutedWord(word);

  async function removeWord(): Promise<void> {
    await removeMutation.mutateAsync(word);
    showToast({
      message: `Unmuted “${text}”`,
      action: {
        label: 'Undo',
        onPress: () => void addMutation.mutateAsync(word).catch(showErrorToast),
      },
    });
  }

  return (
    <View className="flex-row items-center gap-2 border-b border-border py-3 pl-4 pr-3.5">
      <View accessible className="flex-1 items-start">
        <Text weight="extrabold" numberOfLines={3}>
          {text}
        </Text>
        <Text variant="caption" weight="medium" tone="muted">
          {describeMutedWord(word, nowMs)}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={`Unmute ${text}`}
        disabled={removeMutation.isPending && removeMutation.variables === word}
        onPress={() => void removeWord().catch(showErrorToast)}
      />
    </View>
  );
}

function MutedWordsSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={5}>
      <View className="gap-2 border-b border-border p-4">
        <SkeletonShape className="h-3.5 w-1/3" />
        <SkeletonShape className="h-2.5 w-1/2" />
      </View>
    </SkeletonList>
  );
}

export function MutedWordsScreen(): ReactNode {
  const query = useQuery(getMutedWordsQueryOptions(useAccountScope().api));
  const refreshProps = usePullToRefresh(query.refetch);
  const addButton = <IconButton variant="primary" icon="add" {...ADD_ACTION} />;
  // Another app can store one value twice.
  const words = flattenPages(query.data && [query.data], ({ value }) => value);

  return (
    <Screen
      edges={['top', 'bottom']}
      header={<StackHeader title="Muted words" trailing={addButton} />}
    >
      <List
        items={words}
        keyExtractor={({ value }) => value}
        renderItem={(word) => <MutedWordRow word={word} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="text-outline"
              title="No muted words"
              message="Posts with a muted word, phrase or hashtag stay hidden until you tap them."
              action={ADD_ACTION}
            />
          ) : (
            <QueryFallback query={query} skeleton={<MutedWordsSkeleton />} />
          )
        }
        {...refreshProps}
      />
    </Screen>
  );
}
