import { isTypedBlobRef, parseCid } from '@atproto/lex';
import type { BlobRef, TypedBlobRef } from '@atproto/lex';

import { HttpError } from '../../shared/errors/http-error.js';
import type { MediaBlob } from './media.validation.js';

export function mapMediaBlob(blob: BlobRef): MediaBlob {
  if (!isTypedBlobRef(blob)) {
    throw new HttpError(
      502,
      'UPSTREAM_UNAVAILABLE',
      'The network returned a legacy blob reference',
    );
  }
  return { ...blob, ref: { $link: blob.ref.toString() } };
}

/** Returns the form of `blob` that a record holds. */
export function buildBlobRef(blob: MediaBlob): TypedBlobRef {
  return { ...blob, ref: parseCid(blob.ref.$link) };
}
