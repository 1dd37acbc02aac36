import express from 'express';

import { createFakeApi } from '@/dev/fake-api';
import { createParseClient } from '@/services/parse-client';

import { PHOTO_BODY, postParse, PROFILE, serveApp, startApi, TEXT_BODY } from '../support/api';
import { buildPart, buildWorkout } from '../support/workouts';

// The app's client against the real API, the fake API and broken servers, over HTTP.

function requestWorkout(url, body = TEXT_BODY) {
  return createParseClient(url).parseWorkout(
    { ...body, profile: PROFILE },
    'install-1',
    new AbortController().signal,
  );
}

test('the real and the fake API return the same AMRAP', async () => {
  const expected = {
    format: 'amrap',
    timeCapSec: 720,
    parts: [{ lines: [{ movementId: 'wall-ball' }, { movementId: 'box-jump' }] }],
  };
  expect(await requestWorkout(`${(await startApi()).url}/`)).toMatchObject(expected);
  expect(await requestWorkout(await serveApp(createFakeApi()))).toMatchObject(expected);
});

test('the fake API takes its mode from the text, the query or its default', async () => {
  const url = await serveApp(createFakeApi('error'));
  await expect(requestWorkout(url, PHOTO_BODY)).rejects.toMatchObject({ failure: 'serverError' });
  await expect(requestWorkout(url, { kind: 'text', text: 'fake:malformed' })).rejects.toMatchObject({
    failure: 'invalidReply',
  });
  expect((await postParse(url, TEXT_BODY, { query: '?mode=delay&delayMs=1' })).status).toBe(200);
  expect((await postParse(url, TEXT_BODY, { query: '?mode=other' })).status).toBe(400);
});

test.each([
  ['noWorkout', 200, buildWorkout({ parts: [buildPart({ lines: [] })] })],
  ['invalidReply', 200, { title: 'Fran' }],
  ['invalidReply', 200, '<html>Wi-Fi sign-in</html>'],
  ['tooLarge', 413, '<html>Proxy error</html>'],
  ['noWorkout', 422, { error: 'no_workout' }],
  ['rateLimited', 429, { error: 'rate_limited' }],
  ['serverError', 502, { error: 'model_failure' }],
  ['unavailable', 503, { error: 'model_not_configured' }],
  ['dailyLimit', 503, { error: 'daily_limit_reached' }],
  ['timeout', 504, { error: 'model_timeout' }],
])('the failure is %s for a reply with status %i', async (failure, status, body) => {
  const url = await serveApp(express().use((_request, response) => response.status(status).send(body)));
  await expect(requestWorkout(url)).rejects.toMatchObject({ failure });
});

test('a dropped connection and a missing address have their own failures', async () => {
  const url = await serveApp((_request, response) => response.destroy());
  await expect(requestWorkout(url)).rejects.toMatchObject({ failure: 'unreachable' });
  await expect(requestWorkout(undefined)).rejects.toMatchObject({ failure: 'unavailable' });
});
