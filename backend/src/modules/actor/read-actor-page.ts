import { readNonEmptyPage } from '../../network/paging.js';
import type { Page } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import type { ProfileView } from '../moderation/actor-decision.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapActorSummaries, mapActorSummary } from './actor.mapper.js';
import type { ActorPage } from './actor.validation.js';

const PAGE_SIZE = 50;

interface ActorPageRequest {
  cursor: string | undefined;
  fetchPage: (paging: { cursor: string | undefined; limit: number }) => Promise<Page<ProfileView>>;
  /** Keeps blocked accounts and accounts that a label hides. */
  includesUnlisted?: boolean;
}

export async function readActorPage(
  account: AccountContext,
  { cursor, fetchPage, includesUnlisted = false }: ActorPageRequest,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(cursor, async (pageCursor) => {
    const { items: views, cursor: nextCursor } = await fetchPage({
      cursor: pageCursor,
      limit: PAGE_SIZE,
    });
    const items = includesUnlisted
      ? views.map((view) => mapActorSummary(view, moderation))
      : mapActorSummaries(views, moderation);
    return { items, cursor: nextCursor };
  });
}
