import { LexError } from '@atproto/lex';
import { pino } from 'pino';
import type { DestinationStream, LevelWithSilent, Logger } from 'pino';

/** Omits an error's other properties, which can hold request bodies, tokens and SQL parameters. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };

  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  // These messages can quote the user's input or a response, which holds posts, messages or tokens.
  if (error instanceof LexError) return { type: error.name, error: error.error, cause };
  if (error instanceof SyntaxError) return { type: error.name };
  return { type: error.name, message: error.message, stack: error.stack, cause };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, error: serializeError } }, destination);
}
