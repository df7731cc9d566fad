import { z } from 'zod';

import { actorSchema } from '../actor/actor.validation.js';

export const credentialsSchema = z
  .object({
    identifier: z.string().min(1).max(320),
    password: z.string().min(1).max(512),
    serviceUrl: z.string().max(2048).optional(),
    authFactorToken: z.string().max(64).optional(),
  })
  .meta({ id: 'Credentials' });

export const refreshRequestSchema = z
  .object({ refreshJwt: z.string().min(1).max(4096) })
  .meta({ id: 'RefreshRequest' });

const sessionAccountSchema = z
  .object({ ...actorSchema.shape, serviceUrl: z.string(), hasChatAccess: z.boolean() })
  .meta({ id: 'SessionAccount' });

export const sessionSchema = z
  .object({ accessJwt: z.string(), refreshJwt: z.string(), account: sessionAccountSchema })
  .meta({ id: 'Session' });

export type Credentials = z.infer<typeof credentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
