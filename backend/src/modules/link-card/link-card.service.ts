import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';

import type { AppContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { memoizeByApp } from '../../shared/memoize-by-app.js';
import { compressImage, IMAGE_MIME_TYPES } from '../media/compress-image.js';
import type { CompressedImage } from '../media/compress-image.js';
import type { LinkEmbed } from '../post/media-embed.validation.js';
import { parsePageMetadata } from './page-metadata.js';

/** The rest of a longer page is not downloaded. */
const PAGE_PREFIX_BYTES = 1_000_000;
const THUMBNAIL_SIDE_PX = 1200;
const PREVIEW_SIDE_PX = 480;
const FETCH_OPTIONS = {
  allowPlainHttp: true,
  timeoutMs: 8000,
  headers: { 'user-agent': 'Mozilla/5.0 (compatible; DogearBot/1.0; link preview)' },
};

interface LinkCard {
  title: string;
  description: string;
  thumbnail: CompressedImage | undefined;
}

/** Lets a post reuse the card that its author previewed. */
const getCardsByUrl = memoizeByApp(
  () => new LRUCache<string, LinkCard>({ max: 50, ttl: 10 * 60_000, ttlAutopurge: true }),
);

async function readBodyPrefix(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    byteCount += chunk.byteLength;
    if (byteCount >= PAGE_PREFIX_BYTES) break;
  }
  return Buffer.concat(chunks);
}

async function fetchThumbnail(
  app: AppContext,
  imageUrl: string,
  pageUrl: string,
): Promise<CompressedImage | undefined> {
  const response = await app.network.fetch(new URL(imageUrl, pageUrl), FETCH_OPTIONS);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const fileType = await fileTypeFromBuffer(bytes);
  const isImage = response.ok && IMAGE_MIME_TYPES.has(fileType?.mime ?? '');
  return isImage ? compressImage(bytes, THUMBNAIL_SIDE_PX) : undefined;
}

async function fetchLinkCard(app: AppContext, url: string): Promise<LinkCard | undefined> {
  const response = await app.network.fetch(url, FETCH_OPTIONS);
  const contentType = response.headers.get('content-type') ?? '';
  if (!response.ok || !response.body || !/html/i.test(contentType)) {
    await response.body?.cancel();
    return undefined;
  }

  const { imageUrl, ...text } = await parsePageMetadata(
    await readBodyPrefix(response.body),
    contentType,
  );
  // A card is still useful without its image.
  const thumbnail = imageUrl
    ? await fetchThumbnail(app, imageUrl, response.url).catch(() => undefined)
    : undefined;
  return { ...text, thumbnail };
}

/** Returns undefined if `url` is unreachable, not public, or not an HTML page. */
export async function findLinkCard(app: AppContext, url: string): Promise<LinkCard | undefined> {
  const cachedCard = getCardsByUrl(app).get(url);
  if (cachedCard) return cachedCard;

  const card = await fetchLinkCard(app, url).catch(() => undefined);
  if (card) getCardsByUrl(app).set(url, card);
  return card;
}

/** The thumbnail is a data URL, so that the device does not contact the linked site. */
export async function previewLinkCard(app: AppContext, url: string): Promise<LinkEmbed> {
  const card = await findLinkCard(app, url);
  if (!card) {
    throw new HttpError(422, 'LINK_CARD_UNAVAILABLE', 'url is not a reachable public HTML page');
  }

  const { thumbnail, ...text } = card;
  const preview = thumbnail && (await compressImage(thumbnail.bytes, PREVIEW_SIDE_PX));
  const thumbnailUrl =
    preview && `data:${preview.mimeType};base64,${preview.bytes.toString('base64')}`;
  return { type: 'link', uri: url, ...text, thumbnailUrl };
}
