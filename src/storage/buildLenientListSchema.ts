import { z } from 'zod';

/** Builds the schema of a stored list that drops its corrupt entries and keeps the others. */
export function buildLenientListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}
