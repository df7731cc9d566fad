import { z } from 'zod';

const referenceSchema = z.object({ uri: z.string() });
const engagementRecordSchema = z.object({ subject: referenceSchema });

/**
 * The fields that are read from an `app.bsky.feed.post` record. Unlike the lexicon, it has no size
 * limits, which the network raises over time, and it ignores a malformed optional field.
 */
const postRecordSchema = z.object({
  text: z.string(),
  facets: z.array(z.unknown()).default([]).catch([]),
  langs: z.array(z.string()).default([]).catch([]),
  tags: z.array(z.string()).default([]).catch([]),
  reply: z.object({ root: referenceSchema, parent: referenceSchema }).optional().catch(undefined),
  embed: z.object({ $type: z.string() }).optional().catch(undefined),
  createdAt: z.unknown().optional(),
});

export type PostRecord = z.infer<typeof postRecordSchema>;

export function parsePostRecord(record: unknown): PostRecord | undefined {
  return postRecordSchema.safeParse(record).data;
}

/** Returns the URI of what a like or repost record refers to. */
export function parseSubjectUri(record: unknown): string | undefined {
  return engagementRecordSchema.safeParse(record).data?.subject.uri;
}

/** Returns the earlier of the two times in UTC. The author's clock sets `createdAt`. */
export function getPostTime(createdAt: unknown, indexedAt: string): string {
  const createdAtMs = typeof createdAt === 'string' ? Date.parse(createdAt) : NaN;
  const postTime = new Date(Math.min(createdAtMs, Date.parse(indexedAt)));
  const isValid = postTime.getUTCFullYear() >= 0;
  return (isValid ? postTime : new Date(indexedAt)).toISOString();
}
