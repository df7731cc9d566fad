import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { getComposerRoute } from '@/navigation/routes';
import { getDraftsStore } from '@/storage/drafts';

import { DraftRow } from './DraftRow';

export function DraftsScreen(): ReactNode {
  const { did } = useAccountScope();
  const drafts = useStore(getDraftsStore(did), (state) => state.drafts);

  return (
    <Screen edges={['top', 'bottom']} header={<StackHeader title="Drafts" />}>
      <List
        items={drafts}
        keyExtractor={({ id }) => id}
        renderItem={(draft) => <DraftRow key={draft.id} draft={draft} />}
        ListEmptyComponent={
          <EmptyState
            icon="document-text-outline"
            title="No drafts yet."
            message="Anything you save while writing waits for you here."
            action={{ label: 'Write a post', onPress: () => router.replace(getComposerRoute()) }}
          />
        }
      />
    </Screen>
  );
}
