import { z } from 'zod';

const MAX_ID_LENGTH = 512;

/** The id of a conversation or a message. */
export const chatIdSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const revSchema = chatIdSchema.describe('A later revision compares greater as a string');

export const conversationParamsSchema = z.object({ convoId: chatIdSchema });
