import Bugsnag from '@bugsnag/expo';
import type { Event } from '@bugsnag/expo';

import { ApiError } from '@/api/ApiError';

export interface CrashReporter {
  /** Reports an error that the app caught. Uncaught errors are reported automatically. */
  reportError(error: Error): void;
}

const EVERY_KEY_PATTERN = /^/;
const FRAME_START_PATTERN = /\n\s*at /g;

/** Any library's error message can quote its input, so only the class and the stack are sent. */
function removeErrorMessages(event: Event): void {
  for (const error of event.errors) {
    // The stack starts with the message, whose lines can parse as frames: "at home until 10:30".
    const falseFrameCount = error.errorMessage.match(FRAME_START_PATTERN)?.length ?? 0;
    error.stacktrace = error.stacktrace.slice(falseFrameCount);
    error.errorMessage = '';
  }
  if (event.originalError instanceof ApiError) event.context = event.originalError.code;
}

/** Starts Bugsnag. Without an `apiKey`, nothing is reported. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };

  const client = Bugsnag.start({
    apiKey,
    // Breadcrumbs record console output and request URLs, which hold search text.
    enabledBreadcrumbTypes: [],
    // Metadata holds any thrown value that is not an Error.
    redactedKeys: [EVERY_KEY_PATTERN],
    onError: removeErrorMessages,
  });
  return { reportError: (error) => client.notify(error) };
}
