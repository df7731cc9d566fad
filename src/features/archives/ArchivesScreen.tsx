import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getArchivesQueryOptions } from '@/api/archives';
import type { ThreadArchive } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServices } from '@/services/DeviceServices';

import { ArchiveRow } from './ArchiveRow';
import { buildShareActions } from './buildShareActions';
import { useDeleteArchive } from './useDeleteArchive';

const EMPTY_STATE = (
  <EmptyState
    icon="archive-outline"
    title="No archives yet"
    message="Tap Share on a post and choose Archive thread to make a copy that anyone can read."
  />
);

const FOOTER = (
  <View className="p-6">
    <Text variant="caption" weight="medium" tone="muted" className="text-center">
      Anyone with its link can read an archive until you delete it.
    </Text>
  </View>
);

export function ArchivesScreen(): ReactNode {
  const { api } = useAccountScope();
  const { share } = useServices();
  const query = useQuery(getArchivesQueryOptions(api));
  const refreshProps = usePullToRefresh(query.refetch);
  const deleteArchive = useDeleteArchive();
  const archives = query.data;

  function showArchiveMenu(archive: ThreadArchive): void {
    showActionSheet({
      title: `Thread by ${archive.authorName}`,
      actions: [
        ...buildShareActions(share, archive),
        {
          label: 'Delete archive',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteArchive(archive.id),
        },
      ],
    });
  }

  return (
    <Screen header={<StackHeader title="Thread archives" />} edges={['top', 'bottom']}>
      {archives ? (
        <List
          items={archives}
          keyExtractor={({ id }) => id}
          renderItem={(archive) => (
            <ArchiveRow archive={archive} onPress={() => showArchiveMenu(archive)} />
          )}
          ListEmptyComponent={EMPTY_STATE}
          ListFooterComponent={archives.length > 0 ? FOOTER : null}
          {...refreshProps}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ActorListSkeleton />} />
      )}
    </Screen>
  );
}
