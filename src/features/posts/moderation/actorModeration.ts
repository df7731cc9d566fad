import type { Actor, RestrictionType } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import { showFailureToast, showToast } from '@/components/toast';

import { refreshModeratedContent } from './refreshModeratedContent';
import { changeRelationship, RELATIONSHIP_FIELDS } from '../people/relationships';

const TOAST_PREFIXES: Record<RestrictionType, { applied: string; removed: string }> = {
  mute: { applied: 'Muted', removed: 'Unmuted' },
  'repost-mute': { applied: 'Muted reposts from', removed: 'Unmuted reposts from' },
  block: { applied: 'Blocked', removed: 'Unblocked' },
};

interface Restriction {
  type: RestrictionType;
  isActive: boolean;
}

function confirmBlock({ displayName }: Actor): Promise<boolean> {
  return confirmAction({
    title: `Block ${displayName}?`,
    message:
      "You won't see each other's posts, and they can't reply to you, mention you or message you. Blocks are public.",
    confirmLabel: 'Block',
    isDestructive: true,
  });
}

async function applyRestriction(
  scope: AccountScope,
  actor: Actor,
  { type, isActive }: Restriction,
): Promise<void> {
  const relationship = await changeRelationship(scope, { type, did: actor.did, isActive });
  if (!relationship) return;
  if (relationship[RELATIONSHIP_FIELDS[type]] !== isActive) {
    showFailureToast(`@${actor.handle} is on a moderation list that you subscribe to on Bluesky.`);
    return;
  }

  refreshModeratedContent(scope);
  const { applied, removed } = TOAST_PREFIXES[type];
  const undoAction = {
    label: 'Undo',
    onPress: () => void applyRestriction(scope, actor, { type, isActive: false }),
  };
  showToast({
    message: `${isActive ? applied : removed} @${actor.handle}`,
    action: isActive ? undoAction : undefined,
  });
}

/** Asks before a block, and reports the outcome in a toast. It never rejects. */
export async function setRestriction(
  scope: AccountScope,
  actor: Actor,
  restriction: Restriction,
): Promise<void> {
  const needsConfirmation = restriction.type === 'block' && restriction.isActive;
  if (needsConfirmation && !(await confirmBlock(actor))) return;
  await applyRestriction(scope, actor, restriction);
}

export function blockActor(scope: AccountScope, actor: Actor): Promise<void> {
  return setRestriction(scope, actor, { type: 'block', isActive: true });
}

export function unblockActor(scope: AccountScope, actor: Actor): Promise<void> {
  return setRestriction(scope, actor, { type: 'block', isActive: false });
}
