import { once } from 'node:events';

import express from 'express';

import { runApi } from '@/server/run-api';

import { createTestLogger, PHOTO_BODY, postParse, replyWithOutput, serveApp } from '../support/api';

afterEach(() => {
  process.exitCode = undefined;
});

test('SIGTERM refuses new connections and lets a request in progress finish', async () => {
  const { logger, logEvents } = createTestLogger();
  const modelApp = express();
  const modelResponsePromise = new Promise((resolve) =>
    modelApp.use((_request, response) => resolve(response)),
  );
  const environment = { PORT: '0', MODEL_BASE_URL: await serveApp(modelApp), MODEL_NAME: 'test-model' };
  const exitPromise = runApi(environment, logger);
  const [{ port }] = await once(logEvents, 'API listening');
  const url = `http://127.0.0.1:${port}`;
  const responsePromise = postParse(url, PHOTO_BODY);
  const modelResponse = await modelResponsePromise;

  process.emit('SIGTERM', 'SIGTERM');
  await once(logEvents, 'Shutting down');
  await expect(fetch(`${url}/healthz`)).rejects.toThrow('fetch failed');
  replyWithOutput({ parts: [{ format: 'forTime', lines: [{ sourceText: 'run', name: 'run' }] }] })(
    modelResponse,
  );
  expect((await responsePromise).status).toBe(200);
  await exitPromise;
  expect(process.exitCode).toBeUndefined();
});

test('start-up warns when no model is configured', async () => {
  const { logger, logEvents, logEntries } = createTestLogger();
  const exitPromise = runApi({ PORT: '0' }, logger);
  await once(logEvents, 'API listening');
  process.emit('SIGINT', 'SIGINT');
  await exitPromise;
  expect(logEntries[1].msg).toContain('No model is configured');
});

test.each([
  ['an invalid setting', async () => 'http', 'PORT'],
  ['a port in use', async () => new URL(await serveApp(express())).port, 'EADDRINUSE'],
])('%s ends start-up with its cause', async (_name, getPort, expected) => {
  const { logger, logEntries } = createTestLogger();
  await runApi({ PORT: await getPort() }, logger);
  expect(logEntries).toMatchObject([{ msg: expect.stringContaining(expected) }]);
  expect(process.exitCode).toBe(1);
});
