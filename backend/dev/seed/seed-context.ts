import { TID } from '@atproto/common-web';
import type { BlobRef } from '@atproto/lex';

import type { SeedTarget, StrongRef } from '../network/seed-target.js';
import { getHandle, type Username } from './content/usernames.js';
import { drawPicture, type Picture } from './pictures/picture.js';
import { renderJpeg } from './pictures/render-jpeg.js';

export interface SeedOptions {
  seededAt: Date;
  cacheDirectory: string;
}

interface RecordOptions {
  minutesAgo?: number;
  rkey?: string;
}

/** The age of profiles, feeds and other records that predate every post. */
const DEFAULT_MINUTES_AGO = 400 * 24 * 60;

function getRequiredValue<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (value === undefined) throw new Error(`The seed references "${key}" before creating it.`);
  return value;
}

/** Writes to the target and holds the identifiers that later seed steps reference. */
export class SeedContext {
  readonly didsByHandle = new Map<string, string>();
  readonly refsByKey = new Map<string, StrongRef>();
  private readonly jpegsBySvg = new Map<string, Promise<Uint8Array>>();
  private recordCount = 0;

  constructor(
    readonly target: SeedTarget,
    private readonly options: SeedOptions,
  ) {}

  resolveHandle(handle: string): string {
    return getRequiredValue(this.didsByHandle, handle);
  }

  getDid(username: Username): string {
    return this.resolveHandle(getHandle(username));
  }

  getRef(key: string): StrongRef {
    return getRequiredValue(this.refsByKey, key);
  }

  getTimestamp(minutesAgo: number): string {
    return new Date(this.options.seededAt.getTime() - minutesAgo * 60_000).toISOString();
  }

  putRecord(
    owner: Username,
    collection: string,
    fields: Record<string, unknown>,
    { minutesAgo = DEFAULT_MINUTES_AGO, rkey }: RecordOptions = {},
  ): Promise<StrongRef> {
    const createdAt = this.getTimestamp(minutesAgo);
    // Adding recordCount in microseconds separates the keys of records with equal createdAt.
    const tid = TID.fromTime(Date.parse(createdAt) * 1000 + this.recordCount++, 0);
    const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
    return this.target.putRecord({
      did: this.getDid(owner),
      collection,
      rkey: rkey ?? tid.toString(),
      record: { $type: collection, ...Object.fromEntries(definedFields), createdAt },
    });
  }

  private renderSvg(svg: string): Promise<Uint8Array> {
    const jpeg = this.jpegsBySvg.get(svg) ?? renderJpeg(svg, this.options.cacheDirectory);
    this.jpegsBySvg.set(svg, jpeg);
    return jpeg;
  }

  renderPicture(picture: Picture): Promise<Uint8Array> {
    return this.renderSvg(drawPicture(picture));
  }

  async uploadSvg(owner: Username, svg: string): Promise<BlobRef> {
    const bytes = await this.renderSvg(svg);
    return this.target.putBlob(this.getDid(owner), bytes, 'image/jpeg');
  }

  uploadPicture(owner: Username, picture: Picture): Promise<BlobRef> {
    return this.uploadSvg(owner, drawPicture(picture));
  }
}
