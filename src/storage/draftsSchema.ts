import { z } from 'zod';

import { zContentWarning, zInteractionSettings } from '@/api/generated/zod.gen';

import { buildLenientListSchema } from './buildLenientListSchema';

const mediaAttachmentSchema = z.object({
  kind: z.enum(['image', 'video', 'gif']),
  /** Names a file of the `DraftFiles` service. */
  fileName: z.string(),
  thumbnailFileName: z.string().optional(),
  mime: z.string(),
  width: z.number(),
  height: z.number(),
  sizeBytes: z.number(),
  alt: z.string(),
});

const draftPostSchema = z.object({
  id: z.string(),
  text: z.string(),
  media: z.array(mediaAttachmentSchema),
  quoteUri: z.string().optional(),
  linkCardUrl: z.string().optional(),
  contentWarnings: z.array(zContentWarning),
});

const draftSchema = z.object({
  id: z.string(),
  accountDid: z.string(),
  /** More than one makes a thread. */
  posts: z.array(draftPostSchema).min(1),
  replyToUri: z.string().optional(),
  replyToHandle: z.string().optional(),
  langs: z.array(z.string()),
  /** The account's defaults apply when absent. */
  interactionSettings: zInteractionSettings.optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  hasFailed: z.boolean().optional(),
  /** Stored before the first request to publish. Every retry sends the same record key. */
  firstAttempt: z.object({ recordKey: z.string(), draftUpdatedAt: z.string() }).optional(),
});

export const draftListSchema = z.object({ drafts: buildLenientListSchema(draftSchema) });

export type MediaAttachment = z.infer<typeof mediaAttachmentSchema>;
export type DraftPost = z.infer<typeof draftPostSchema>;
export type Draft = z.infer<typeof draftSchema>;
