import { z } from 'zod';

const selectorSchema = z.object({
  /** A method id, or a prefix followed by `*`. The PLC directory's method is `plc.resolveDid`. */
  method: z.string(),
  /** Matches only this account's requests. */
  did: z.string().optional(),
  /** Matches only requests that have these query parameters. */
  params: z.record(z.string(), z.string()).optional(),
  /** The number of matching requests that pass before the rule applies. */
  skip: z.int().nonnegative().default(0),
  /** The number of requests that the rule applies to. Unlimited when omitted. */
  times: z.int().positive().optional(),
});

export const faultRuleSchema = z.discriminatedUnion('type', [
  selectorSchema.extend({ type: z.literal('delay'), delayMs: z.int().nonnegative() }),
  selectorSchema.extend({
    type: z.literal('error'),
    status: z.int().min(400).max(599),
    error: z.string().optional(),
    message: z.string().optional(),
  }),
  // Sends the RateLimit-* headers, and a 429 when `remaining` is 0.
  selectorSchema.extend({
    type: z.literal('rateLimit'),
    remaining: z.int().nonnegative().default(0),
    resetSeconds: z.int().nonnegative().default(60),
  }),
  // Closes the connection without running the method.
  selectorSchema.extend({ type: z.literal('disconnect') }),
  // Runs the method, then answers 504.
  selectorSchema.extend({ type: z.literal('lostResponse') }),
  // Answers 200 with a body that is not JSON.
  selectorSchema.extend({ type: z.literal('garbage') }),
  // Replaces the item at `index` of the response's list with one that violates its lexicon.
  selectorSchema.extend({
    type: z.literal('malformedItem'),
    index: z.int().nonnegative().default(0),
  }),
  // Answers 200 with `body`.
  selectorSchema.extend({ type: z.literal('response'), body: z.unknown() }),
]);

export type FaultRuleInput = z.input<typeof faultRuleSchema>;
export type FaultRule = z.output<typeof faultRuleSchema>;

export const expirableKindSchema = z.enum(['accessToken', 'refreshToken', 'cursor']);
export type ExpirableKind = z.output<typeof expirableKindSchema>;
