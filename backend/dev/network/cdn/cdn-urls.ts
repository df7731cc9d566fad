import { getBlobCidString, type BlobRef, type UriString } from '@atproto/lex';

import type { NetworkState } from '../state/network-state.js';
import { isFragmentedMp4 } from './hls-playlist.js';

type ImagePreset = 'avatar' | 'banner' | 'feed_thumbnail' | 'feed_fullsize';

/** Every preset serves the original bytes; its name shows which size a client chose. */
export function buildImageUrl(
  { url }: NetworkState,
  preset: ImagePreset,
  image: BlobRef,
): UriString {
  return `${url}/cdn/${getBlobCidString(image)}/${preset}`;
}

/** HLS needs fragments, so the playlist URL of any other video is the file itself. */
export function buildVideoUrls(
  { url, blobs }: NetworkState,
  cid: string,
): { playlist: UriString; thumbnail?: UriString } {
  const blob = blobs.find(cid);
  const fileName = blob && isFragmentedMp4(blob.bytes) ? 'playlist.m3u8' : 'video.mp4';
  return {
    playlist: `${url}/cdn/${cid}/${fileName}`,
    thumbnail: blob?.posterCid ? `${url}/cdn/${blob.posterCid}/thumbnail` : undefined,
  };
}
