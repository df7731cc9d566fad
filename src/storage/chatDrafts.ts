import { z } from 'zod';

import { buildLenientListSchema } from './buildLenientListSchema';
import { buildAccountKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

export const chatDraftSchema = z.object({
  convoId: z.string(),
  text: z.string(),
  postUri: z.string().optional(),
});

/** The contents of one chat's input. */
export type ChatDraft = z.infer<typeof chatDraftSchema>;

export const getChatDraftsStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'chatDrafts'),
    schema: z.object({ drafts: buildLenientListSchema(chatDraftSchema) }),
    initialState: { drafts: [] },
  }),
);

/** Deletes the draft if `changes` leave it empty. */
export function updateChatDraft(did: string, convoId: string, changes: Partial<ChatDraft>): void {
  getChatDraftsStore(did).setState(({ drafts }) => {
    const storedDraft = drafts.find((draft) => draft.convoId === convoId);
    const otherDrafts = drafts.filter((draft) => draft !== storedDraft);
    const draft = { convoId, text: '', ...storedDraft, ...changes };
    return { drafts: draft.text || draft.postUri ? [...otherDrafts, draft] : otherDrafts };
  });
}
