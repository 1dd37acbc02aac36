/** The HTTP status of each `error` code that the API returns. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  no_workout: 422,
  rate_limited: 429,
  internal_error: 500,
  model_failure: 502,
  model_not_configured: 503,
  daily_limit_reached: 503,
  model_timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;
