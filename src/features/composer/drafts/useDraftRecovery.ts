import { useEffect } from 'react';

import { useAccountScope } from '@/auth/AccountScope';
import { showToast } from '@/components/toast';
import { takeRecoveredDrafts } from '@/storage/drafts';

import { openDraft } from './openDraft';

/** Tells the user, once, where the post is that they were writing when the app was killed. */
export function useDraftRecovery(): void {
  const { did } = useAccountScope();

  useEffect(() => {
    const [latestDraft] = takeRecoveredDrafts(did);
    if (!latestDraft) return;
    showToast({
      icon: 'document-text-outline',
      message: 'Your unfinished post is in Drafts.',
      action: { label: 'Continue', onPress: () => openDraft(latestDraft.id) },
    });
  }, [did]);
}
