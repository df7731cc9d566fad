import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    // Any request
    'INVALID_REQUEST',
    'INVALID_CURSOR',
    'PAYLOAD_TOO_LARGE',
    'NOT_FOUND',
    'FORBIDDEN',
    'CONFLICT',
    'RATE_LIMITED',
    'UPSTREAM_UNAVAILABLE',
    'UPSTREAM_REFUSED',
    'UPSTREAM_UNSUPPORTED',
    'INTERNAL_ERROR',
    // Sessions
    'ACCESS_TOKEN_INVALID',
    'SESSION_REVOKED',
    'INVALID_CREDENTIALS',
    'AUTH_FACTOR_REQUIRED',
    'AUTH_FACTOR_INVALID',
    'ACCOUNT_SUSPENDED',
    'ACCOUNT_DEACTIVATED',
    'ADDRESS_NOT_ALLOWED',
    'IDENTITY_MISMATCH',
    // Feeds, posts and profiles
    'FEED_UNAVAILABLE',
    'POST_NOT_FOUND',
    'PROFILE_NOT_FOUND',
    'ACTOR_BLOCKED',
    'BLOCKED_BY_ACTOR',
    'INVALID_SEARCH_QUERY',
    // Publishing
    'TEXT_TOO_LONG',
    'REPLY_DISABLED',
    'QUOTE_DISABLED',
    'UNSUPPORTED_MEDIA_TYPE',
    'MEDIA_UNREADABLE',
    'MEDIA_EXPIRED',
    'IMAGE_TOO_LARGE',
    'VIDEO_TOO_LARGE',
    'VIDEO_TOO_LONG',
    'VIDEO_QUOTA_EXCEEDED',
    'VIDEO_PROCESSING_FAILED',
    'EMAIL_UNCONFIRMED',
    'LINK_CARD_UNAVAILABLE',
    // Push
    'PUSH_UNAVAILABLE',
    // Chat
    'CHAT_SCOPE_MISSING',
    'CONVERSATION_NOT_FOUND',
    'CONVERSATION_LOCKED',
    'RECIPIENT_UNAVAILABLE',
    'REACTION_LIMIT_REACHED',
    'MEMBER_LIMIT_REACHED',
    'OWNER_CANNOT_LEAVE',
    'INVITE_INVALID',
    'INVITE_FOLLOW_REQUIRED',
    // Archives and backups
    'ARCHIVE_NOT_ALLOWED',
    'ARCHIVE_LIMIT_REACHED',
    'BACKUP_FAILED',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
