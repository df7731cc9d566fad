import { z } from 'zod';

/** Builds the schema of a stored list in which a corrupt entry costs only that entry. */
export function buildLenientListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}
