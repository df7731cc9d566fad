import type { ReactNode } from 'react';

import type { ChatGroup } from '@/api/generated/types.gen';
import { setInviteLinkEnabled } from '@/api/groups';
import { copyToClipboard } from '@/components/copyToClipboard';
import { confirmAction } from '@/components/dialog';
import { MenuRow } from '@/components/MenuRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { showErrorToast } from '@/components/toast';
import { formatWebUrl } from '@/navigation/formatLink';
import { useServices } from '@/services/DeviceServices';

import { useConversationMutation } from '../useConversationMutation';

function ShareLinkRows({ code }: { code: string }): ReactNode {
  const { share } = useServices();
  const url = formatWebUrl({ type: 'invite', code });

  return (
    <>
      <MenuRow
        icon="share-outline"
        label="Share link"
        description={url.replace('https://', '')}
        trailing={null}
        onPress={() => share.shareUrl(url).catch(showErrorToast)}
      />
      <MenuRow
        icon="copy-outline"
        label="Copy link"
        trailing={null}
        onPress={() => copyToClipboard(url, 'Link copied')}
      />
    </>
  );
}

interface InviteLinkSectionProps {
  convoId: string;
  group: ChatGroup;
}

export function InviteLinkSection({
  convoId,
  group: { inviteCode, isOwner },
}: InviteLinkSectionProps): ReactNode {
  const { mutate: setEnabled, isPending } = useConversationMutation((api, isEnabled: boolean) =>
    setInviteLinkEnabled(api, convoId, isEnabled),
  );
  const pendingProps = { disabled: isPending, trailing: isPending && <Spinner /> };

  async function disableLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Turn off the invite link?',
      message: 'Nobody else can join with it. Current members stay.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) setEnabled(false);
  }

  if (!inviteCode && !isOwner) return null;
  return (
    <>
      <SectionLabel title="Invite link" />
      {inviteCode ? (
        <ShareLinkRows code={inviteCode} />
      ) : (
        <MenuRow
          {...pendingProps}
          icon="link-outline"
          label="Create invite link"
          description="Anyone with the link can join"
          onPress={() => setEnabled(true)}
        />
      )}
      {inviteCode && isOwner && (
        <MenuRow
          {...pendingProps}
          isDestructive
          icon="unlink-outline"
          label="Turn off link"
          onPress={disableLink}
        />
      )}
    </>
  );
}
