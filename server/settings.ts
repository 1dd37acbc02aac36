import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number('Expected an integer').int().min(0);

const originSchema = z
  .string()
  .refine(
    (origin) => origin === '*' || (URL.canParse(origin) && new URL(origin).origin === origin),
    'Expected * or an origin without a path, such as https://app.example.com',
  );

const environmentSchema = z
  .object({
    PORT: countSchema.max(65_535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_DAILY_CALL_LIMIT: countSchema.default(1000),
    RATE_LIMIT_PER_MINUTE: countSchema.min(1).default(10),
    TRUST_PROXY: countSchema.default(0),
    CORS_ORIGINS: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(originSchema))
      .default([]),
  })
  .superRefine((variables, context) => {
    if (!(variables.MODEL_BASE_URL ?? variables.MODEL_NAME ?? variables.MODEL_API_KEY)) return;
    for (const name of ['MODEL_BASE_URL', 'MODEL_NAME'] as const) {
      if (!variables[name])
        context.addIssue({ code: 'custom', path: [name], message: 'Required when a model is configured' });
    }
  });

function omitBlankValues(environment: Environment): Environment {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Validates `environment`, in which a blank value means unset. The error names the invalid variables. */
export function readSettings(environment: Environment, defaults: Environment = {}) {
  const { data, error } = environmentSchema.safeParse({ ...defaults, ...omitBlankValues(environment) });
  if (error) throw new Error(`Invalid server settings:\n${z.prettifyError(error)}`);
  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: name, MODEL_API_KEY: apiKey } = data;
  return {
    port: data.PORT,
    host: data.HOST,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    model:
      baseUrl && name ? { baseUrl, name, apiKey, dailyCallLimit: data.MODEL_DAILY_CALL_LIMIT } : undefined,
  };
}

export type ServerSettings = ReturnType<typeof readSettings>;
