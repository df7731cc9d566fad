import type { Backup } from '@/api/generated/types.gen';
import { formatCount, formatQuantity } from '@/utils/formatCount';

import type { ExportProgress } from './exportTask';

/** "1 KB", "48.2 MB", "1.25 GB", with a no-break space. */
function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(2)}\u00A0GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)}\u00A0MB`;
  return `${Math.ceil(byteCount / 1e3)}\u00A0KB`;
}

export function describeProgress({ step, completedCount, totalCount }: ExportProgress): string {
  if (step === 'packing') return 'Adding your drafts and settings';
  if (step === 'downloading') {
    return `Downloading ${formatByteCount(completedCount)} of ${formatByteCount(totalCount)}`;
  }
  if (totalCount === 0) return 'Collecting your posts';
  return `Collecting ${formatCount(completedCount)} of ${formatQuantity(totalCount, 'media file')}`;
}

/** Returns one sentence for each thing that the backup lacks. */
export function describeOmissions(
  { missingParts, missingMediaCount }: Backup,
  hasChatAccess: boolean,
): string[] {
  const sentences: string[] = missingParts.map((part) =>
    part === 'chats' && !hasChatAccess
      ? "Your chats are left out: this app password doesn't allow direct messages."
      : `Your ${part} are left out: Bluesky didn't send them.`,
  );
  if (missingMediaCount > 0) {
    sentences.push(
      `Your hosting server no longer has ${formatQuantity(missingMediaCount, 'media file')}.`,
    );
  }
  return sentences;
}
