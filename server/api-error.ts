import { API_ERROR_STATUSES, type ApiErrorCode } from '@/lib/reading/api-errors';

/** A failure that the client receives and the log records. `message` must not contain request content. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.status = API_ERROR_STATUSES[code];
    this.retryAfterSec = retryAfterMs === undefined ? undefined : Math.max(1, Math.ceil(retryAfterMs / 1000));
  }
}
