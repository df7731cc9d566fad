import type { ErrorCode } from '../../shared/errors/error-code.js';
import { HttpError } from '../../shared/errors/http-error.js';

const CODES_BY_REASON = new Map<string | undefined, ErrorCode>([
  ['unconfirmed_email', 'EMAIL_UNCONFIRMED'],
  ['DailyLimitExceeded', 'VIDEO_QUOTA_EXCEEDED'],
  ['RateLimitExceeded', 'RATE_LIMITED'],
  ['TooManyOpenUploads', 'RATE_LIMITED'],
  ['UnsupportedContentType', 'UNSUPPORTED_MEDIA_TYPE'],
  ['UploadForbidden', 'FORBIDDEN'],
  ['VideoTooLarge', 'VIDEO_TOO_LARGE'],
  ['VideoTooLong', 'VIDEO_TOO_LONG'],
  ['BadAspectRatio', 'VIDEO_PROCESSING_FAILED'],
  ['pds_upload_unsupported_blob_size', 'PAYLOAD_TOO_LARGE'],
]);

/** `reason` is an error name or a job's failure code. An unknown one gives `defaultCode`. */
export function createVideoError(reason: string | undefined, defaultCode: ErrorCode): HttpError {
  const code = CODES_BY_REASON.get(reason) ?? defaultCode;
  return new HttpError(422, code, `The video service refused with reason ${reason ?? 'unknown'}`);
}
