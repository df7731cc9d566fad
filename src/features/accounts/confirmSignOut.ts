import type { Account } from '@/auth/accounts';
import { confirmAction } from '@/components/dialog';
import { listDrafts } from '@/storage/drafts';
import { formatQuantity } from '@/utils/formatCount';

export function confirmSignOut({ did, handle }: Account): Promise<boolean> {
  const draftCount = listDrafts(did).length;
  const drafts = formatQuantity(draftCount, 'draft');

  return confirmAction({
    title: `Sign out of @${handle}?`,
    message:
      draftCount > 0
        ? `Your ${drafts} will be deleted from this device, along with this account's settings. This can't be undone.`
        : "This account's settings and stored posts will be removed from this device.",
    confirmLabel: draftCount > 0 ? `Delete ${drafts} and sign out` : 'Sign out',
    isDestructive: true,
  });
}
