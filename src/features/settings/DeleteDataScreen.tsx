import type { ReactNode } from 'react';

import { useCurrentAccount } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialog';
import { InfoRow } from '@/components/InfoRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { listDrafts } from '@/storage/drafts';
import { formatQuantity } from '@/utils/formatCount';

import { useDeleteAccountData } from './useDeleteAccountData';

export function DeleteDataScreen(): ReactNode {
  const { did, handle } = useCurrentAccount();
  const deleteMutation = useDeleteAccountData();

  async function confirmDeletion(): Promise<void> {
    const draftCount = listDrafts(did).length;
    const draftWarning =
      draftCount > 0 ? ` You'll lose ${formatQuantity(draftCount, 'draft')} on this device.` : '';
    const isConfirmed = await confirmAction({
      title: 'Delete your data?',
      message: `This signs @${handle} out of Dogear everywhere, and can't be undone.${draftWarning}`,
      confirmLabel: 'Delete and sign out',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <ScrollScreen title="Delete my data">
      <SectionLabel title="What is deleted" />
      <InfoRow
        icon="log-out-outline"
        label="Sign-ins and push alerts"
        description="You're signed out on every device. This one also forgets the account's drafts and settings."
      />
      <InfoRow
        icon="reader-outline"
        label="Reading position"
        description="The post where you stopped in Following."
      />
      <InfoRow
        icon="archive-outline"
        label="Thread archives and backups"
        description="Links that you've shared stop working."
      />
      <InfoRow
        icon="repeat"
        label="Your list of muted reposts"
        description="Those reposts stay muted on Bluesky."
      />
      <SectionLabel title="What stays" />
      <InfoRow
        icon="person-outline"
        label="Your Bluesky account"
        description="Your posts, follows, chats and everything else on the network."
      />
      <Button
        label="Delete my data from the Dogear server"
        variant="destructive"
        size="large"
        isLoading={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
        className="mx-4 mt-6"
      />
    </ScrollScreen>
  );
}
