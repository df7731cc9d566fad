import type { ThreadArchive } from '@/api/generated/types.gen';
import type { SheetAction } from '@/components/actionSheet';
import { copyToClipboard } from '@/components/copyToClipboard';
import { showErrorToast } from '@/components/toast';
import { openInBrowser } from '@/navigation/openLink';
import type { ShareService } from '@/services/share';

export function buildShareActions(
  share: ShareService,
  { url, format }: ThreadArchive,
): SheetAction[] {
  const shareImageAction: SheetAction = {
    label: 'Share image',
    icon: 'image-outline',
    onPress: () => share.shareImage(url).catch(showErrorToast),
  };

  return [
    ...(format === 'image' ? [shareImageAction] : []),
    {
      label: 'Share link',
      icon: 'share-outline',
      onPress: () => share.shareUrl(url).catch(showErrorToast),
    },
    {
      label: 'Copy link',
      icon: 'copy-outline',
      onPress: () => copyToClipboard(url, 'Link copied'),
    },
    { label: 'Open in browser', icon: 'open-outline', onPress: () => openInBrowser(url) },
  ];
}
