import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { getChatDraftsStore } from '@/storage/chatDrafts';
import type { ChatDraft } from '@/storage/chatDrafts';

export function useChatDraft(convoId: string): ChatDraft | undefined {
  return useStore(getChatDraftsStore(useAccountScope().did), ({ drafts }) =>
    drafts.find((draft) => draft.convoId === convoId),
  );
}
