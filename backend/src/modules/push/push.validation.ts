import { z } from 'zod';

const MAX_DEVICE_TOKEN_LENGTH = 4096;

const pushCategorySchema = z
  .enum(['like', 'repost', 'follow', 'mention', 'reply', 'quote', 'message'])
  .meta({ id: 'PushCategory' });

const deviceShape = {
  deviceToken: z.string().min(1).max(MAX_DEVICE_TOKEN_LENGTH).describe('An APNs or FCM token'),
  platform: z.enum(['ios', 'android']),
};

export const pushRegistrationSchema = z
  .object({
    ...deviceShape,
    categories: z.array(pushCategorySchema).min(1).max(pushCategorySchema.options.length),
  })
  .meta({ id: 'PushRegistration' });

export const pushStatusSchema = z
  .object({ isAvailable: z.boolean().describe('Whether the server has a push webhook') })
  .meta({ id: 'PushStatus' });

export const pushWebhookPayloadSchema = z
  .object({
    id: z.string().describe('The same for every attempt to send one alert to one device'),
    ...deviceShape,
    category: pushCategorySchema,
    title: z.string(),
    body: z.string(),
    badgeCount: z.int().optional().describe('Omitted when the badge stays unchanged'),
    accountDid: z.string(),
    deepLink: z.string(),
  })
  .meta({ id: 'PushWebhookPayload', description: 'What the server posts to PUSH_WEBHOOK_URL' });

export type PushCategory = z.infer<typeof pushCategorySchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type PushStatus = z.infer<typeof pushStatusSchema>;
export type PushWebhookPayload = z.infer<typeof pushWebhookPayloadSchema>;
