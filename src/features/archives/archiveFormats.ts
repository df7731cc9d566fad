import type { ArchiveFormat } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';

export const ARCHIVE_FORMATS: Record<
  ArchiveFormat,
  { label: string; description: string; icon: IconName }
> = {
  html: {
    label: 'Web page',
    description: 'Best for long threads. Links still work.',
    icon: 'globe-outline',
  },
  image: { label: 'Image', description: 'One picture to send or save.', icon: 'image-outline' },
};
