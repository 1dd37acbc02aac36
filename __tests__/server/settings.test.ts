import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readSettings } from '@/server/settings';

test('the defaults listen on loopback with no model, proxy or browser origin', () => {
  expect(readSettings({})).toEqual({
    host: '127.0.0.1',
    port: 8080,
    rateLimitPerMinute: 10,
    trustedProxyCount: 0,
    corsOrigins: [],
  });
});

test('.env.example holds the defaults', () => {
  const model = { MODEL_BASE_URL: 'https://model.example/v1', MODEL_NAME: 'name' };
  expect(readSettings({ ...parseEnv(readFileSync('.env.example', 'utf8')), ...model })).toEqual(
    readSettings(model),
  );
  expect(readSettings(parseEnv(readFileSync('.env.example', 'utf8'))).model).toBeUndefined();
  expect(readSettings(model).model.dailyCallLimit).toBe(1000);
});

test('a blank value means unset', () => {
  expect(readSettings({ PORT: ' ', MODEL_BASE_URL: '' }, { PORT: '8787' })).toMatchObject({
    port: 8787,
    model: undefined,
  });
});

test.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE'],
  [{ MODEL_DAILY_CALL_LIMIT: '-1' }, 'MODEL_DAILY_CALL_LIMIT'],
  [{ CORS_ORIGINS: 'https://app.example/path' }, 'CORS_ORIGINS'],
  [{ CORS_ORIGINS: 'app.example' }, 'CORS_ORIGINS'],
  [{ MODEL_BASE_URL: 'model.example', MODEL_NAME: 'name' }, 'MODEL_BASE_URL'],
  [{ MODEL_BASE_URL: 'https://model.example' }, 'MODEL_NAME'],
  [{ MODEL_API_KEY: 'key' }, 'MODEL_BASE_URL'],
])('%j is refused, naming %s', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(name);
});
