import { currentDatetimeString } from '@atproto/lex';
import type { LexMap } from '@atproto/lex';
import { app, com } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import { buildBlobRef } from '../media/media.mapper.js';
import type { ProfileUpdate } from './profile.validation.js';

const COLLECTION = app.bsky.actor.profile.$type;
const RECORD_KEY = 'self';
const MAX_ATTEMPT_COUNT = 4;

/** Only a missing record counts as empty: after any other failure, a write would erase the profile. */
async function readRecord(account: AccountContext): Promise<{ value: LexMap; cid?: string }> {
  try {
    return (await account.client.getRecord(COLLECTION, RECORD_KEY)).body;
  } catch (error) {
    if (!hasXrpcErrorName(error, 'RecordNotFound')) throw error;
    return { value: { $type: COLLECTION, createdAt: currentDatetimeString() } };
  }
}

function applyUpdate(record: LexMap, { avatar, banner, ...texts }: ProfileUpdate): LexMap {
  const updatedRecord: LexMap = { ...record, ...texts };
  if (avatar !== undefined) updatedRecord.avatar = avatar ? buildBlobRef(avatar) : undefined;
  if (banner !== undefined) updatedRecord.banner = banner ? buildBlobRef(banner) : undefined;
  return updatedRecord;
}

/** Keeps every other field of the record, and starts again if another app writes it meanwhile. */
export async function updateProfile(account: AccountContext, update: ProfileUpdate): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const { value, cid } = await readRecord(account);
    const result = await account.client.xrpcSafe(com.atproto.repo.putRecord, {
      service: null,
      body: {
        repo: account.did,
        collection: COLLECTION,
        rkey: RECORD_KEY,
        record: applyUpdate(value, update),
        swapRecord: cid ?? null,
      },
    });
    if (result.success) return;
    if (!hasXrpcErrorName(result, 'InvalidSwap')) throw result;
  }
  throw new HttpError(409, 'CONFLICT', `The profile changed during ${MAX_ATTEMPT_COUNT} attempts`);
}
