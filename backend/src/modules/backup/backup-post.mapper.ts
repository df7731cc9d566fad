import { z } from 'zod';

import { parsePostRecord } from '../post/post-record.js';
import { isHttpUrl } from '../rich-text/http-url.js';
import { mapSegments } from '../rich-text/rich-text.mapper.js';
import {
  buildLinkCard,
  buildWebUrl,
  formatPageTime,
  mapTextRuns,
} from '../static-page/page-post.js';
import type { PagePost } from '../static-page/page-post.js';

export type PageAuthor = Pick<PagePost, 'authorName' | 'handle' | 'avatarPath'>;

/** The JSON of a blob reference, in its current and its legacy form. */
const blobCidSchema = z.union([
  z.object({ ref: z.object({ $link: z.string() }) }).transform(({ ref }) => ref.$link),
  z.object({ cid: z.string() }).transform(({ cid }) => cid),
]);

const imagesSchema = z.array(
  z.object({
    image: blobCidSchema,
    alt: z.string().catch(''),
    aspectRatio: z.object({ width: z.number(), height: z.number() }).optional().catch(undefined),
  }),
);

/** The fields of the images, gallery, video and external embeds. */
const mediaSchema = z.object({
  images: imagesSchema.optional(),
  items: imagesSchema.optional(),
  video: blobCidSchema.optional(),
  external: z.object({ uri: z.string().refine(isHttpUrl), title: z.string() }).optional(),
});

const referenceSchema = z.object({ uri: z.string() });

const embedSchema = mediaSchema.extend({
  media: mediaSchema.optional(),
  record: z
    .union([
      referenceSchema,
      z.object({ record: referenceSchema }).transform(({ record }) => record),
    ])
    .optional(),
});

const listedRecordSchema = z.object({
  uri: z.string(),
  value: z.looseObject({ createdAt: z.coerce.date().optional().catch(undefined) }),
});

/** Maps one entry of `listRecords`. A malformed record is skipped; the repository still holds it. */
export function mapBackupPost(
  listedRecord: unknown,
  author: PageAuthor,
  mediaPathsByCid: Map<string, string>,
): PagePost | undefined {
  const entry = listedRecordSchema.safeParse(listedRecord).data;
  const record = parsePostRecord(entry?.value);
  if (!entry || !record) return undefined;

  const { createdAt } = entry.value;
  const embed = embedSchema.safeParse(entry.value.embed).data ?? {};
  const { images, items, video, external } = embed.media ?? embed;
  return {
    ...author,
    href: buildWebUrl(entry.uri),
    time: createdAt ? formatPageTime(createdAt) : 'Undated',
    textRuns: mapTextRuns(mapSegments(record.text, record.facets)),
    images: (images ?? items ?? []).map(({ image, alt, aspectRatio }) => ({
      path: mediaPathsByCid.get(image),
      alt,
      aspectRatio: aspectRatio && aspectRatio.width / aspectRatio.height,
    })),
    videoPath: video && mediaPathsByCid.get(video),
    card: external && buildLinkCard(external),
    parentHref: record.reply && buildWebUrl(record.reply.parent.uri),
    quoteHref: embed.record && buildWebUrl(embed.record.uri),
  };
}
