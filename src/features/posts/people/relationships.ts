import { MutationObserver } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import type { ActorSummary, Relationship, RelationshipType } from '@/api/generated/types.gen';
import { sendRelationshipChange } from '@/api/relationships';
import type { RelationshipChange } from '@/api/relationships';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { memoizeByAccount } from '@/storage/instanceCache';

/** For this long after a write, the network can still answer with the earlier state. */
const INDEXING_DELAY_MS = 15_000;

export const RELATIONSHIP_FIELDS: Record<RelationshipType, keyof Relationship> = {
  follow: 'isFollowing',
  mute: 'isMuted',
  'repost-mute': 'areRepostsMuted',
  block: 'isBlocking',
};

interface LocalRelationship {
  /** The backend's answer to the latest change. */
  confirmed?: { relationship: Relationship; receivedAtMs: number };
  /** The changes that await an answer. */
  pending?: Partial<Relationship>;
}

/** The changes made on this device, by DID. They apply to every list that shows the person. */
const getRelationshipStore = memoizeByAccount(() =>
  createStore<Record<string, LocalRelationship | undefined>>(() => ({})),
);

/** If `fetchedAtMs`, the time at which `actor` was fetched, is well after a change, `actor` wins. */
export function useRelationship(actor: ActorSummary, fetchedAtMs = 0): Relationship {
  const store = getRelationshipStore(useAccountScope().did);
  const { confirmed, pending } = useStore(store, (state) => state[actor.did]) ?? {};
  const isConfirmedNewer = confirmed && fetchedAtMs < confirmed.receivedAtMs + INDEXING_DELAY_MS;
  return { ...(isConfirmedNewer ? confirmed.relationship : actor.relationship), ...pending };
}

/** Shows the change at once. A failure rolls it back, shows a toast and resolves to undefined. */
export async function changeRelationship(
  { did, api, queryClient }: AccountScope,
  change: RelationshipChange,
): Promise<Relationship | undefined> {
  const store = getRelationshipStore(did);
  const readLocalRelationship = (): LocalRelationship => store.getState()[change.did] ?? {};
  const updateLocalRelationship = (fields: LocalRelationship): void =>
    store.setState({ [change.did]: { ...readLocalRelationship(), ...fields } });

  const pending = {
    ...readLocalRelationship().pending,
    [RELATIONSHIP_FIELDS[change.type]]: change.isActive,
  };
  updateLocalRelationship({ pending });
  try {
    const relationship = await new MutationObserver(queryClient, {
      // Changes to one person reach the backend in order.
      scope: { id: `relationship/${change.did}` },
      mutationFn: () => sendRelationshipChange(api, change),
    }).mutate();
    updateLocalRelationship({ confirmed: { relationship, receivedAtMs: Date.now() } });
    // A refetch now would remove the row from a list of followed accounts that is being edited.
    for (const queryKey of [['profile', did], ['profileConnections']]) {
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    return relationship;
  } catch (error) {
    showErrorToast(error);
    return undefined;
  } finally {
    if (readLocalRelationship().pending === pending)
      updateLocalRelationship({ pending: undefined });
  }
}
