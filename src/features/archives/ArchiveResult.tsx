import type { ReactNode } from 'react';

import type { ThreadArchive } from '@/api/generated/types.gen';
import { SheetActionRows } from '@/components/SheetActionRows';
import { Text } from '@/components/Text';
import { navigateBack } from '@/navigation/navigateBack';
import { useServices } from '@/services/DeviceServices';
import { formatQuantity } from '@/utils/formatCount';

import { buildShareActions } from './buildShareActions';

function describeContents({ postCount, isTruncated, missingImageCount }: ThreadArchive): string {
  const posts = formatQuantity(postCount, 'post');
  return [
    isTruncated ? `It holds ${posts}; the rest of the thread didn't fit.` : `It holds ${posts}.`,
    missingImageCount > 0 && `${formatQuantity(missingImageCount, 'image')} couldn't be copied.`,
    'Find it later in Settings, under Thread archives.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ArchiveResult({ archive }: { archive: ThreadArchive }): ReactNode {
  const { share } = useServices();

  return (
    <>
      <Text variant="small" tone="muted" className="px-4 pb-2">
        {describeContents(archive)}
      </Text>
      <SheetActionRows actions={buildShareActions(share, archive)} onClose={navigateBack} />
    </>
  );
}
