import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { HttpError } from '../../shared/errors/http-error.js';

/** Any server can act as a PDS, so its responses must not be able to fill the disk. */
const MAX_BACKUP_BYTES = 20_000_000_000;

type Chunks = AsyncIterable<string | Uint8Array> | Iterable<string>;

/** Streams the files of one backup into its directory. */
export class BackupWriter {
  private byteCount = 0;

  constructor(
    private readonly outputDirectory: string,
    private readonly signal: AbortSignal,
  ) {}

  resolvePath(relativePath: string): string {
    return path.join(this.outputDirectory, relativePath);
  }

  /** Replaces the file if it exists. */
  async writeFile(relativePath: string, chunks: Chunks): Promise<void> {
    this.signal.throwIfAborted();
    const output = createWriteStream(this.resolvePath(relativePath));
    await pipeline(this.limitSize(chunks), output, { signal: this.signal });
  }

  private async *limitSize(chunks: Chunks): AsyncGenerator<string | Uint8Array> {
    for await (const chunk of chunks) {
      this.byteCount += Buffer.byteLength(chunk);
      if (this.byteCount > MAX_BACKUP_BYTES) {
        throw new HttpError(
          413,
          'PAYLOAD_TOO_LARGE',
          `The backup exceeds ${MAX_BACKUP_BYTES} bytes`,
        );
      }
      yield chunk;
    }
  }
}
