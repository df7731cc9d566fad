import { readFile } from 'node:fs/promises';

import { CLIP_CAPTIONS, CLIP_PATH, CLIP_PICTURE } from './clip/clip.js';
import type { SeedPost } from './content/post.js';
import type { SeedWebPage } from './content/web-pages.js';
import type { Picture } from './pictures/picture.js';
import type { SeedContext } from './seed-context.js';

type Embed = Record<string, unknown>;

const MAX_IMAGE_EMBED_COUNT = 4;

async function buildImagesEmbed(
  context: SeedContext,
  post: SeedPost,
  pictures: Picture[],
): Promise<Embed> {
  const images = await Promise.all(
    pictures.map(async (picture) => ({
      image: await context.uploadPicture(post.author, picture),
      alt: picture.alt,
      ...(!post.omitsAspectRatio && { aspectRatio: picture.size }),
    })),
  );
  if (images.length <= MAX_IMAGE_EMBED_COUNT) return { $type: 'app.bsky.embed.images', images };
  return {
    $type: 'app.bsky.embed.gallery',
    items: images.map((image) => ({ $type: 'app.bsky.embed.gallery#image', ...image })),
  };
}

async function buildVideoEmbed(context: SeedContext, post: SeedPost): Promise<Embed> {
  const did = context.getDid(post.author);
  const posterBytes = await context.renderPicture(CLIP_PICTURE);
  const embed = {
    $type: 'app.bsky.embed.video',
    video: await context.target.putBlob(did, await readFile(CLIP_PATH), 'video/mp4', posterBytes),
    alt: CLIP_PICTURE.alt,
    aspectRatio: CLIP_PICTURE.size,
    presentation: post.videoPresentation,
  };
  if (post.videoPresentation === 'gif') return embed;
  const file = await context.target.putBlob(did, Buffer.from(CLIP_CAPTIONS), 'text/vtt');
  return { ...embed, captions: [{ lang: 'en', file }] };
}

async function buildExternalEmbed(
  context: SeedContext,
  post: SeedPost,
  { url, title, description, picture }: SeedWebPage,
): Promise<Embed> {
  return {
    $type: 'app.bsky.embed.external',
    external: {
      uri: url,
      title,
      description,
      ...(picture && { thumb: await context.uploadPicture(post.author, picture) }),
    },
  };
}

/** Uploads the post's blobs and returns the embed that references them. */
export async function buildMediaEmbed(
  context: SeedContext,
  post: SeedPost,
): Promise<Embed | undefined> {
  if (post.images) return buildImagesEmbed(context, post, post.images);
  if (post.videoPresentation) return buildVideoEmbed(context, post);
  if (post.webPage) return buildExternalEmbed(context, post, post.webPage);
  return post.unknownEmbed;
}

/** Combines `media` with the record that the post quotes, if any. */
export function buildEmbed(
  context: SeedContext,
  post: SeedPost,
  media: Embed | undefined,
): Embed | undefined {
  if (!post.quoteKey) return media;
  const record = { $type: 'app.bsky.embed.record', record: context.getRef(post.quoteKey) };
  return media ? { $type: 'app.bsky.embed.recordWithMedia', record, media } : record;
}
