import type { ArchiveModel } from './archive.model.js';
import type { Archive, ArchiveFormat } from './archive.validation.js';

export const ARCHIVE_FILE_NAMES: Record<ArchiveFormat, string> = {
  html: 'thread.html',
  image: 'thread.jpg',
};

export function buildArchiveUrl(publicUrl: string, id: string, format: ArchiveFormat): string {
  return `${publicUrl}/archives/${id}/${ARCHIVE_FILE_NAMES[format]}`;
}

export function mapArchive(row: ArchiveModel, publicUrl: string): Archive {
  const { accountDid, createdAt, ...fields } = row.get();
  return {
    ...fields,
    url: buildArchiveUrl(publicUrl, row.id, row.format),
    createdAt: createdAt.toISOString(),
  };
}
