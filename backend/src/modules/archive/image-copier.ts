import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import PQueue from 'p-queue';
import sharp from 'sharp';
import type { ResizeOptions } from 'sharp';

import type { AppContext } from '../../shared/context.js';
import type { ImagePathResolver } from './page-entry.mapper.js';

const MAX_IMAGE_COUNT = 500;
const COPY_CONCURRENCY = 8;
/** No download starts later than this, so that a slow host cannot outlast the request. */
const START_DEADLINE_MS = 40_000;
const MAX_INPUT_PIXELS = 40_000_000;

const RESIZE_OPTIONS = {
  avatar: { width: 120, height: 120 },
  media: { width: 1200, height: 2400, fit: 'inside', withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

/** Copies each image of one archive into its directory, once. */
export class ImageCopier {
  /** Images that were unreachable, unreadable or over a limit. */
  missingCount = 0;
  private readonly pathsByUrl = new Map<string, Promise<string | undefined>>();
  private readonly queue = new PQueue({ concurrency: COPY_CONCURRENCY });
  private readonly deadline = Date.now() + START_DEADLINE_MS;

  constructor(
    private readonly app: AppContext,
    private readonly outputDirectory: string,
  ) {}

  readonly resolvePath: ImagePathResolver = (url, kind) => {
    const index = this.pathsByUrl.size;
    const copy =
      this.pathsByUrl.get(url) ??
      this.queue.add(() => this.copyImage(url, index, RESIZE_OPTIONS[kind]));
    this.pathsByUrl.set(url, copy);
    return copy;
  };

  async deleteCopies(): Promise<void> {
    for (const fileName of await Promise.all(this.pathsByUrl.values())) {
      if (fileName) await rm(path.join(this.outputDirectory, fileName));
    }
  }

  private async copyImage(
    url: string,
    index: number,
    resizeOptions: ResizeOptions,
  ): Promise<string | undefined> {
    const isWithinLimits = index < MAX_IMAGE_COUNT && Date.now() < this.deadline;
    const jpeg = isWithinLimits ? await this.fetchAsJpeg(url, resizeOptions) : undefined;
    if (!jpeg) {
      this.missingCount += 1;
      return undefined;
    }
    const fileName = `image-${index}.jpg`;
    await writeFile(path.join(this.outputDirectory, fileName), jpeg);
    return fileName;
  }

  /** Re-encoding removes metadata, and ensures that this server publishes nothing but pixels. */
  private async fetchAsJpeg(
    url: string,
    resizeOptions: ResizeOptions,
  ): Promise<Buffer | undefined> {
    try {
      const response = await this.app.network.fetch(url);
      const bytes = await response.arrayBuffer();
      if (!response.ok) return undefined;
      return await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
        .resize(resizeOptions)
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer();
    } catch (error) {
      this.app.logger.warn({ err: error }, 'Failed to copy an image into an archive');
      return undefined;
    }
  }
}
