import { app } from '@bsky/sdk/lexicons';

import { readNonEmptyPage, selectValidItems } from '../../network/lenient-page.js';
import type { Page } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapActorSummaries, mapActorSummary } from './actor.mapper.js';
import type { ActorPage } from './actor.validation.js';

const PAGE_SIZE = 50;

interface ActorPageRequest {
  cursor: string | undefined;
  /** Resolves to unvalidated `app.bsky.actor.defs#profileView` items. */
  fetchPage: (paging: { cursor: string | undefined; limit: number }) => Promise<Page<unknown>>;
  /** Keeps blocked accounts and accounts that a label hides. */
  includesUnlisted?: boolean;
}

export async function readActorPage(
  account: AccountContext,
  { cursor, fetchPage, includesUnlisted = false }: ActorPageRequest,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(cursor, async (pageCursor) => {
    const page = await fetchPage({ cursor: pageCursor, limit: PAGE_SIZE });
    const views = selectValidItems(app.bsky.actor.defs.profileView, page.items);
    const items = includesUnlisted
      ? views.map((view) => mapActorSummary(view, moderation))
      : mapActorSummaries(views, moderation);
    return { items, cursor: page.cursor };
  });
}
