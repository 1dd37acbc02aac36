import type { RequestHandler } from 'express';
import { rateLimit, type AugmentedRequest, type Options } from 'express-rate-limit';

import { ApiError } from './api-error';
import { getInstallId } from './validate-request';

const WINDOW_MS = 60_000;
/** A whole class shares the address of the gym's Wi-Fi. */
const INSTALLS_PER_ADDRESS = 10;

function createRateLimit(limit: number, scope: string, options: Partial<Options>): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    legacyHeaders: false,
    handler(request, _response, next) {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      const message = `The limit is ${limit} requests per minute per ${scope}`;
      next(new ApiError('rate_limited', message, resetTime ? resetTime.getTime() - Date.now() : WINDOW_MS));
    },
    ...options,
  });
}

/** The address limit comes first, so that it bounds the number of install ids that are held in memory. */
export function createRateLimits(limitPerInstall: number): RequestHandler[] {
  return [
    createRateLimit(limitPerInstall * INSTALLS_PER_ADDRESS, 'address', {}),
    createRateLimit(limitPerInstall, 'install id', { keyGenerator: getInstallId }),
  ];
}
