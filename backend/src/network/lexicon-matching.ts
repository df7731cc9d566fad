import { isStringFormat, l } from '@atproto/lex';
import type { InferInput, Validator } from '@atproto/lex';

/** These are only compared and passed on, and parsing them is the largest cost of a page. */
const UNCHECKED_FORMATS = new Set(['at-uri', 'cid']);
const LENIENT_OPTIONS = { strict: false };

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function matchesString({ format }: l.StringSchemaOptions, value: unknown): boolean {
  if (typeof value !== 'string') return false;
  return !format || UNCHECKED_FORMATS.has(format) || isStringFormat(value, format, LENIENT_OPTIONS);
}

function matchesObject(schema: l.ObjectSchema, value: unknown): boolean {
  if (!isObject(value)) return false;
  for (const [key, fieldSchema] of schema.validatorsMap) {
    if (!matchesLexicon(fieldSchema, value[key])) return false;
  }
  return true;
}

function matchesUnion(schema: l.TypedUnionSchema, value: unknown): boolean {
  if (!isObject(value) || typeof value.$type !== 'string') return false;
  const memberSchema = schema.validatorsMap.get(value.$type);
  return memberSchema ? matchesLexicon(memberSchema, value) : !schema.closed;
}

/**
 * Validates data that is read from the network. Unlike `schema.matches`, it ignores the size limits
 * of strings and arrays, which the network raises over time.
 */
export function matchesLexicon<Schema extends Validator>(
  schema: Schema,
  value: unknown,
): value is InferInput<Schema> {
  if (schema instanceof l.OptionalSchema) {
    return value === undefined || matchesLexicon(schema.validator, value);
  }
  if (schema instanceof l.StringSchema) return matchesString(schema.options, value);
  if (schema instanceof l.RefSchema || schema instanceof l.TypedRefSchema) {
    return matchesLexicon(schema.validator, value);
  }
  if (schema instanceof l.TypedObjectSchema) {
    return isObject(value) && schema.isTypeOf(value) && matchesLexicon(schema.schema, value);
  }
  if (schema instanceof l.ObjectSchema) return matchesObject(schema, value);
  if (schema instanceof l.ArraySchema) {
    return Array.isArray(value) && value.every((item) => matchesLexicon(schema.validator, item));
  }
  if (schema instanceof l.TypedUnionSchema) return matchesUnion(schema, value);
  if (schema instanceof l.LexMapSchema) return isObject(value);
  return l.ValidationContext.validate(value, schema, LENIENT_OPTIONS).success;
}

/** Returns the members of `items` that match the lexicon `schema`, in order. */
export function selectValidItems<Schema extends Validator>(
  schema: Schema,
  items: readonly unknown[],
): InferInput<Schema>[] {
  return items.filter((item) => matchesLexicon(schema, item));
}
