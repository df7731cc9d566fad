import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Profile } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import type { SheetAction } from '@/components/actionSheet';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/toast';
import { setRestriction } from '@/features/posts/moderation/actorModeration';
import { getWebUrl } from '@/navigation/getWebUrl';
import { getReportRoute } from '@/navigation/routes';
import { useServices } from '@/services/DeviceServices';

function buildModerationActions(scope: AccountScope, profile: Profile): SheetAction[] {
  const { isMuted, areRepostsMuted, isBlocking } = profile.relationship;
  return [
    {
      label: areRepostsMuted ? 'Unmute reposts' : 'Mute reposts',
      icon: 'repeat',
      onPress: () =>
        setRestriction(scope, profile, { type: 'repost-mute', isActive: !areRepostsMuted }),
    },
    {
      label: isMuted ? 'Unmute account' : 'Mute account',
      icon: isMuted ? 'volume-high-outline' : 'volume-mute-outline',
      onPress: () => setRestriction(scope, profile, { type: 'mute', isActive: !isMuted }),
    },
    {
      label: isBlocking ? 'Unblock account' : 'Block account',
      icon: 'ban-outline',
      isDestructive: !isBlocking,
      onPress: () => setRestriction(scope, profile, { type: 'block', isActive: !isBlocking }),
    },
    {
      label: 'Report account',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => router.push(getReportRoute({ type: 'account', did: profile.did })),
    },
  ];
}

export function ProfileMenuButton({ profile }: { profile: Profile }): ReactNode {
  const scope = useAccountScope();
  const { share } = useServices();

  function showMenu(): void {
    const shareAction: SheetAction = {
      label: 'Share profile',
      icon: 'share-outline',
      onPress: () => share.shareUrl(getWebUrl(`at://${profile.did}`)).catch(showErrorToast),
    };
    const otherActions = profile.did === scope.did ? [] : buildModerationActions(scope, profile);
    showActionSheet({ title: `@${profile.handle}`, actions: [shareAction, ...otherActions] });
  }

  return <IconButton icon="ellipsis-horizontal" label="Profile options" onPress={showMenu} />;
}
