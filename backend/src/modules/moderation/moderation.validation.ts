import { z } from 'zod';

import {
  atUriSchema,
  cidSchema,
  didSchema,
  timestampSchema,
} from '../../shared/common.validation.js';
import { buildLimitedTextSchema } from '../../shared/limited-text.js';
import { actorSchema } from '../actor/actor.validation.js';

const MAX_MUTED_WORD_GRAPHEMES = 1000;
const MAX_REPORT_GRAPHEMES = 2000;

const identifierSchema = z.string().min(1).max(128);

export const mutedWordSchema = z
  .object({
    value: buildLimitedTextSchema(MAX_MUTED_WORD_GRAPHEMES),
    isTagOnly: z.boolean(),
    excludesFollowing: z.boolean(),
    expiresAt: timestampSchema.optional(),
  })
  .meta({ id: 'MutedWord' });

export const mutedWordQuerySchema = z.object({ value: z.string() });

export const mutedWordListSchema = z
  .object({ items: z.array(mutedWordSchema).describe('Newest first, expired words included') })
  .meta({ id: 'MutedWordList' });

const labelVisibilitySchema = z.enum(['show', 'warn', 'hide']).meta({ id: 'LabelVisibility' });

const labelFilterSchema = z
  .object({
    label: z.string(),
    labelerDid: z.string().optional().describe('Absent for a global label'),
    name: z.string(),
    description: z.string(),
    visibility: labelVisibilitySchema,
    isAdultOnly: z.boolean().describe('Hidden regardless of visibility while adult content is off'),
  })
  .meta({ id: 'LabelFilter' });

export const contentFiltersSchema = z
  .object({
    isAdultContentEnabled: z.boolean(),
    isUnderage: z.boolean().describe('True if the account has declared an age below 18'),
    labelers: z.array(actorSchema),
    labels: z.array(labelFilterSchema),
  })
  .meta({ id: 'ContentFilters' });

export const contentFilterChangeSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('adultContent'), isEnabled: z.boolean() }),
    z.object({
      type: z.literal('label'),
      label: identifierSchema,
      labelerDid: didSchema.optional(),
      visibility: labelVisibilitySchema,
    }),
  ])
  .meta({ id: 'ContentFilterChange' });

const conversationShape = { did: didSchema, convoId: identifierSchema };

const reportSubjectSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('post'),
      uri: atUriSchema,
      cid: cidSchema,
    }),
    z.object({ type: z.literal('account'), did: didSchema }),
    z.object({ type: z.literal('conversation'), ...conversationShape }),
    z.object({ type: z.literal('message'), ...conversationShape, messageId: identifierSchema }),
  ])
  .meta({ id: 'ReportSubject' });

export const reportSchema = z
  .object({
    subject: reportSubjectSchema,
    reason: z
      .enum(['spam', 'harassment', 'misleading', 'sexual', 'violation', 'other'])
      .meta({ id: 'ReportReason' }),
    details: buildLimitedTextSchema(MAX_REPORT_GRAPHEMES).optional(),
  })
  .meta({ id: 'Report' });

export type MutedWord = z.infer<typeof mutedWordSchema>;
export type MutedWordList = z.infer<typeof mutedWordListSchema>;
export type LabelFilter = z.infer<typeof labelFilterSchema>;
export type ContentFilters = z.infer<typeof contentFiltersSchema>;
export type ContentFilterChange = z.infer<typeof contentFilterChangeSchema>;
export type Report = z.infer<typeof reportSchema>;
