import { ResponseType, XRPCError } from '@atproto/xrpc-server';
import cors from 'cors';
import { Router, type Request, type Response } from 'express';

import type { BlobContent } from '../state/blob-store.js';
import type { NetworkState } from '../state/network-state.js';
import { buildHlsPlaylist, splitSegments } from './hls-playlist.js';

function sendContent(request: Request, response: Response, { bytes, mimeType }: BlobContent): void {
  response
    .type(mimeType)
    .set({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'public, max-age=31536000, immutable' });

  const ranges = request.range(bytes.length);
  const range = typeof ranges === 'object' ? ranges[0] : undefined;
  if (!range) {
    response.end(bytes);
    return;
  }
  response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
  response.end(bytes.subarray(range.start, range.end + 1));
}

export function createCdnRouter(state: NetworkState): Router {
  function getBlob(cid: string): BlobContent {
    const blob = state.blobs.find(cid);
    if (!blob)
      throw new XRPCError(ResponseType.XRPCNotSupported, `Blob not found: ${cid}`, 'NotFound');
    return blob;
  }

  const router = Router().use(cors());
  router.get('/:cid/playlist.m3u8', (request, response) => {
    const playlist = buildHlsPlaylist(getBlob(request.params.cid).bytes);
    sendContent(request, response, {
      bytes: Buffer.from(playlist),
      mimeType: 'application/vnd.apple.mpegurl',
    });
  });
  router.get('/:cid/init.mp4', (request, response) => {
    const { init } = splitSegments(getBlob(request.params.cid).bytes);
    sendContent(request, response, { bytes: init, mimeType: 'video/mp4' });
  });
  router.get('/:cid/media.m4s', (request, response) => {
    const { media } = splitSegments(getBlob(request.params.cid).bytes);
    sendContent(request, response, { bytes: media, mimeType: 'video/mp4' });
  });
  router.get('/:cid/:variant', (request, response) => {
    sendContent(request, response, getBlob(request.params.cid));
  });
  return router;
}
