import { z } from 'zod';

import { errorResponseSchema } from '../shared/errors/error-code.js';

export const socketAuthSchema = z.object({ accessToken: z.string() }).meta({
  id: 'SocketAuth',
  description: 'The `auth` of the Socket.IO handshake. The `data` of a refusal is an ErrorResponse',
});

export const socketAcknowledgementSchema = z
  .union([errorResponseSchema, z.object({ data: z.unknown().optional() })])
  .meta({ id: 'SocketAcknowledgement', description: 'The answer to each event of a client' });

export type SocketAcknowledgement = z.infer<typeof socketAcknowledgementSchema>;
