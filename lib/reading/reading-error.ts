import { z } from 'zod';

import { API_ERROR_STATUSES, type ApiErrorCode } from './api-errors';

export type ReadingFailure =
  | 'noWorkout'
  | 'invalidReply'
  | 'tooLarge'
  | 'rateLimited'
  | 'dailyLimit'
  | 'unavailable'
  | 'serverError'
  | 'timeout'
  | 'unreachable'
  | 'unreadablePhoto';

export class ReadingError extends Error {
  readonly failure: ReadingFailure;

  constructor(failure: ReadingFailure, cause?: unknown) {
    super(`Reading failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

const FAILURES_BY_STATUS: Partial<Record<number, ReadingFailure>> = {
  [API_ERROR_STATUSES.too_large]: 'tooLarge',
  [API_ERROR_STATUSES.no_workout]: 'noWorkout',
  [API_ERROR_STATUSES.rate_limited]: 'rateLimited',
  [API_ERROR_STATUSES.model_not_configured]: 'unavailable',
  [API_ERROR_STATUSES.model_timeout]: 'timeout',
};

const dailyLimitBodySchema = z.object({ error: z.literal('daily_limit_reached' satisfies ApiErrorCode) });

/** Classifies an error reply mainly by `status`, since a proxy's reply has no error code in its `body`. */
export function classifyErrorReply(status: number, body: unknown): ReadingFailure {
  if (dailyLimitBodySchema.safeParse(body).success) return 'dailyLimit';
  return FAILURES_BY_STATUS[status] ?? 'serverError';
}
