import type { PageEntry } from '../static-page/page-post.js';

export interface ArchiveRow {
  entry: PageEntry;
  indentLevel: number;
  isFocused: boolean;
}

/** What both formats show. */
export interface ArchiveContent {
  rows: ArchiveRow[];
  isTruncated: boolean;
  /** When the archive was created, formatted. */
  time: string;
}
