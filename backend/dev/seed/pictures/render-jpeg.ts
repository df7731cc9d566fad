import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

/** Rasterizes `svg`, caching the result in `cacheDirectory` under the hash of `svg`. */
export async function renderJpeg(svg: string, cacheDirectory: string): Promise<Uint8Array> {
  const cachePath = path.join(
    cacheDirectory,
    `${createHash('sha256').update(svg).digest('hex')}.jpg`,
  );
  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent process from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(cacheDirectory, { recursive: true });
    await sharp(Buffer.from(svg))
      .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
      .toFile(temporaryPath);
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath);
}
