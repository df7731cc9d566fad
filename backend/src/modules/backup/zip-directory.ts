import { createReadStream, createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

/** Media is compressed already. */
const COMPRESSIBLE_FILE_PATTERN = /\.(car|css|html|jsonl?|ttf)$/;

/** Streams the files under `directory` into `outputFile`, one at a time. */
export async function zipDirectory(
  directory: string,
  outputFile: string,
  signal: AbortSignal,
): Promise<void> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const output = createWriteStream(outputFile, { flush: true });
  const zip = new ZipFile();
  zip.on('error', (error: Error) => output.destroy(error));

  for (const entry of entries.filter((candidate) => candidate.isFile())) {
    const file = path.join(entry.parentPath, entry.name);
    const options = { compress: COMPRESSIBLE_FILE_PATTERN.test(file) };
    zip.addReadStreamLazy(path.relative(directory, file), options, (provideStream) => {
      const input = createReadStream(file, { signal }).on('error', (error) =>
        output.destroy(error),
      );
      provideStream(null, input);
    });
  }
  zip.end();
  await pipeline(zip.outputStream, output, { signal });
}
