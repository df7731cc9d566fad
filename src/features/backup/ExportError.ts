import { getErrorMessage } from '@/api/errorMessages';

const MESSAGES = {
  insufficientStorage: "There isn't enough room on this device. Free up some space and try again.",
  downloadFailed: 'The download was interrupted. Check your connection and try again.',
};

/** A failure on the device's side of an export. */
export class ExportError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ExportError';
  }
}

export function getExportErrorMessage(error: unknown): string {
  return error instanceof ExportError ? MESSAGES[error.reason] : getErrorMessage(error);
}
