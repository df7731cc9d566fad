import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

/** Does nothing if `directory` does not exist. Retries if an aborted write adds a file meanwhile. */
export function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Deletes the entries of `parentDirectory` that are not named after one of `rows`. */
export async function deleteOrphanDirectories(
  parentDirectory: string,
  rows: { id: string }[],
): Promise<void> {
  const ids = new Set(rows.map(({ id }) => id));
  await mkdir(parentDirectory, { recursive: true });
  for (const name of await readdir(parentDirectory)) {
    if (!ids.has(name)) await deleteDirectory(path.join(parentDirectory, name));
  }
}
