import { cidForRawBytes, type TypedBlobRef } from '@atproto/lex';

export interface BlobContent {
  bytes: Buffer;
  mimeType: string;
  /** The image blob that is this video's thumbnail. */
  posterCid?: string;
}

export class BlobStore {
  readonly #blobsByCid = new Map<string, BlobContent & { ownerDids: Set<string> }>();

  async put(did: string, content: BlobContent): Promise<TypedBlobRef> {
    const ref = await cidForRawBytes(content.bytes);
    const previous = this.#blobsByCid.get(ref.toString());
    const ownerDids = new Set(previous?.ownerDids).add(did);
    this.#blobsByCid.set(ref.toString(), {
      ...content,
      posterCid: content.posterCid ?? previous?.posterCid,
      ownerDids,
    });
    return { $type: 'blob', ref, mimeType: content.mimeType, size: content.bytes.length };
  }

  find(cid: string): BlobContent | undefined {
    return this.#blobsByCid.get(cid);
  }

  findOwned(did: string, cid: string): BlobContent | undefined {
    const blob = this.#blobsByCid.get(cid);
    return blob?.ownerDids.has(did) ? blob : undefined;
  }
}
