import { once } from 'node:events';

import { assert, asyncProperty, constantFrom, jsonValue, record } from 'fast-check';

import { readPhotoWithStandIn } from '@/dev/photo-stand-in';
import { workoutSchema } from '@/lib/workout/schema';

import { buildPhotoBody, PHOTO_BODY, startApi, TEXT_BODY } from '../support/api';

describe('without a model', () => {
  test('a text returns a valid workout', async () => {
    const { status, body } = await (await startApi()).post(TEXT_BODY);
    expect(status).toBe(200);
    expect(workoutSchema.parse(body)).toMatchObject({
      source: 'text',
      rawText: TEXT_BODY.text,
      format: 'amrap',
      timeCapSec: 720,
      parts: [
        {
          lines: [
            { movementId: 'wall-ball', reps: 10 },
            { movementId: 'box-jump', reps: 10 },
          ],
        },
      ],
    });
  });

  test('a build request returns a generated workout', async () => {
    const { body } = await (await startApi()).post({ kind: 'build', minutes: 30 });
    expect(workoutSchema.parse(body).source).toBe('generated');
  });

  test('the development stand-in names itself in the title', async () => {
    const api = await startApi({}, { photoModelClient: readPhotoWithStandIn });
    expect((await api.post({ ...PHOTO_BODY, language: 'en' })).body.title).toContain('photo not read');
    expect((await api.post(PHOTO_BODY)).body.title).toContain('foto no leída');
  });
});

test.each([
  ['a short text', { kind: 'text', text: ' 5 burpees  ' }, 400, 'invalid_request', /text.*10/],
  ['a long text', { kind: 'text', text: 'x'.repeat(4001) }, 400, 'invalid_request', /text.*4000/],
  ['an unknown kind', { kind: 'audio' }, 400, 'invalid_request', /kind/],
  ['a missing profile', { ...TEXT_BODY, profile: undefined }, 400, 'invalid_request', /profile/],
  ['minutes off the step', { kind: 'build', minutes: 12 }, 400, 'invalid_request', /minutes/],
  [
    'unknown equipment',
    { kind: 'build', minutes: 20, equipment: ['car'] },
    400,
    'invalid_request',
    /equipment/,
  ],
  ['an array', '[]', 400, 'invalid_request', /body/],
  ['invalid JSON', '{"kind": ', 400, 'invalid_request', /JSON/],
  ['an image above 5 MiB', buildPhotoBody(5 * 2 ** 20 + 1), 413, 'too_large', /imageBase64/],
  ['an oversized body', buildPhotoBody(6 * 2 ** 20), 413, 'too_large', /body/],
  ['chatter', { kind: 'text', text: 'Hola a todos, el box cierra por el puente' }, 422, 'no_workout', /text/],
  ['an image of 5 MiB with no model', buildPhotoBody(5 * 2 ** 20), 503, 'model_not_configured', /model/],
])('%s is refused with its cause', async (_name, body, status, error, message) => {
  const response = await (await startApi()).post(body);
  expect(response).toMatchObject({ status, body: { error, message: expect.stringMatching(message) } });
});

test.each([
  ['X-Install-Id', ''],
  ['X-Install-Id', 'x'.repeat(129)],
  ['Content-Type', 'text/plain'],
])('an invalid %s header is named', async (name, value) => {
  const response = await (await startApi()).post(TEXT_BODY, { headers: { [name]: value } });
  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(name) } });
});

test('no request body causes an internal error', async () => {
  const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1000' });
  const field = jsonValue();
  const bodies = record({
    kind: constantFrom('text', 'photo', 'build'),
    text: field,
    imageBase64: field,
    minutes: field,
  });
  await assert(asyncProperty(bodies, async (body) => expect((await api.post(body)).status).not.toBe(500)));
});

test('the health check answers, and an unknown route returns a JSON error', async () => {
  const { url } = await startApi();
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
  const response = await fetch(`${url}/v1/other`);
  expect([response.status, (await response.json()).error]).toEqual([404, 'not_found']);
});

test.each([
  ['', null],
  ['https://other.example', null],
  ['https://other.example, https://app.example', 'https://app.example'],
  ['*', '*'],
])('CORS_ORIGINS=%s allows the origin %s', async (origins, expected) => {
  const api = await startApi({ CORS_ORIGINS: origins });
  const { headers } = await api.post(TEXT_BODY, { headers: { Origin: 'https://app.example' } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

describe('rate limits', () => {
  test('an install id over its limit receives Retry-After, and does not affect another', async () => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1' });
    expect((await api.post(TEXT_BODY)).status).toBe(200);
    const response = await api.post(TEXT_BODY);
    expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toMatch(/^[1-6]\d$/);
    expect((await api.post(TEXT_BODY, { headers: { 'X-Install-Id': 'install-2' } })).status).toBe(200);
  });

  test.each([
    ['0', 429],
    ['1', 200],
  ])(
    'with TRUST_PROXY=%s, the 11th install id behind one proxy receives %i',
    async (proxyCount, expected) => {
      const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: proxyCount });
      const statuses = [];
      for (let index = 1; index <= 11; index++) {
        const headers = { 'X-Install-Id': `install-${index}`, 'X-Forwarded-For': `192.0.2.${index}` };
        statuses.push((await api.post(TEXT_BODY, { headers })).status);
      }
      expect(statuses).toEqual([...Array(10).fill(200), expected]);
    },
  );
});

test('an unexpected error is logged and hidden from the client', async () => {
  const api = await startApi({}, { readWorkout: () => Promise.reject(new Error('internal detail')) });
  const { status, body } = await api.post(TEXT_BODY);
  expect([status, body]).toEqual([500, { error: 'internal_error', message: 'Unexpected server error' }]);
  expect(api.logEntries).toContainEqual(expect.objectContaining({ msg: 'internal detail' }));
});

test.each([
  [TEXT_BODY, { status: 200, kind: 'text' }],
  ['{"text": wall balls}', { status: 400, error: 'invalid_request' }],
])('the log has the outcome of %j and none of its content', async (body, expected) => {
  const api = await startApi();
  await Promise.all([once(api.logEvents, 'Request completed'), api.post(body)]);
  expect(api.logEntries).toMatchObject([expected]);
  expect(JSON.stringify(api.logEntries)).not.toMatch(/wall|install-1/);
});
