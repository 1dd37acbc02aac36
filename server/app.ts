import cors from 'cors';
import express, {
  json,
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Response,
} from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Logger } from 'pino';

import { ApiError } from './api-error';
import { createRateLimits } from './rate-limits';
import type { ServerSettings } from './settings';
import { MAX_BODY_BYTES, validateParseRequest } from './validate-request';
import type { WorkoutReader } from './workout-reader';

type Dependencies = {
  settings: Pick<ServerSettings, 'rateLimitPerMinute' | 'trustedProxyCount'> & {
    corsOrigins: (string | RegExp)[];
  };
  logger: Logger;
  readWorkout: WorkoutReader;
};

/** Replaces the message of any other error, since a JSON syntax error quotes the request body. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError('too_large', `The body must have at most ${MAX_BODY_BYTES} bytes`);
  if (status < 500) return new ApiError('invalid_request', 'The body is not a JSON object in UTF-8');
  return new ApiError('internal_error', 'Unexpected server error');
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, status, message, retryAfterSec } = convertToApiError(error);
    if (code === 'internal_error') logger.error(error);
    if (retryAfterSec) response.set('Retry-After', String(retryAfterSec));
    Object.assign(response.locals, { error: code, reason: message });
    response.status(status).json({ error: code, message });
  };
}

/** Logs the outcome of each request with the fields in `response.locals`, and no header or body. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const startMs = Date.now();
    response.on('close', () => {
      const { kind, error, reason } = response.locals;
      const durationMs = Date.now() - startMs;
      if (!response.writableEnded) return logger.info({ kind, durationMs }, 'Client disconnected');
      const status = response.statusCode;
      logger[status >= 500 ? 'warn' : 'info'](
        { status, kind, error, reason, durationMs },
        'Request completed',
      );
    });
    next();
  };
}

function createDisconnectSignal(response: Response): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return controller.signal;
}

export function createApp({ settings, logger, readWorkout }: Dependencies): Express {
  const { corsOrigins, rateLimitPerMinute, trustedProxyCount } = settings;
  const app = express().set('trust proxy', trustedProxyCount).disable('etag').disable('x-powered-by');
  // Helmet's other headers apply to HTML documents, which the API never returns.
  app.use(strictTransportSecurity(), xContentTypeOptions());
  if (corsOrigins.length > 0)
    app.use(cors({ origin: corsOrigins.includes('*') ? '*' : corsOrigins, maxAge: 3600 }));

  app.get('/healthz', (_request, response) => response.json({ status: 'ok' }));
  app.post(
    '/v1/parse',
    createRequestLogger(logger),
    ...createRateLimits(rateLimitPerMinute),
    json({ limit: MAX_BODY_BYTES }),
    async (request, response) => {
      const parseRequest = validateParseRequest(request.body);
      response.locals.kind = parseRequest.kind;
      response.json(await readWorkout(parseRequest, () => createDisconnectSignal(response)));
    },
  );
  app.use((_request, _response, next) =>
    next(new ApiError('not_found', 'The routes are POST /v1/parse and GET /healthz')),
  );
  return app.use(createErrorHandler(logger));
}
