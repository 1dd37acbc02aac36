import { EventEmitter } from 'node:events';

import express, { json } from 'express';
import { pino } from 'pino';

import { createApp } from '@/server/app';
import { createModelClient } from '@/server/model/model-client';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { createWorkoutReader } from '@/server/workout-reader';

export const PROFILE = { sport: 'crossfit', level: 'intermediate', goal: 'conditioning' };
export const TEXT_BODY = { kind: 'text', text: 'AMRAP 12: 10 wall balls, 10 box jumps' };
export const PHOTO_BODY = buildPhotoBody(64);
export const MODEL_API_KEY = 'test-model-key';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map(({ stop }) => stop())));

/** Returns a request whose image is a JPEG signature repeated to `byteCount` bytes. */
export function buildPhotoBody(byteCount) {
  return { kind: 'photo', imageBase64: Buffer.alloc(byteCount, 'ffd8ff', 'hex').toString('base64') };
}

/** Serves `app` on loopback until the end of the test, and returns its origin. */
export async function serveApp(app) {
  const server = await startServer(app, { host: '127.0.0.1', port: 0 });
  runningServers.push(server);
  return `http://127.0.0.1:${server.port}`;
}

export async function postParse(url, body, { headers, signal, query = '' } = {}) {
  const response = await fetch(`${url}/v1/parse${query}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Install-Id': 'install-1', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify({ profile: PROFILE, ...body }),
    signal,
  });
  return { status: response.status, headers: response.headers, body: JSON.parse(await response.text()) };
}

/** Returns a logger whose `logEvents` emits each entry under its message. */
export function createTestLogger() {
  const logEntries = [];
  const logEvents = new EventEmitter();
  const write = (line) => {
    logEntries.push(JSON.parse(line));
    logEvents.emit(logEntries.at(-1).msg, logEntries.at(-1));
  };
  return { logger: pino({}, { write }), logEntries, logEvents };
}

export async function startApi(environment = {}, { modelTimeoutMs, photoModelClient, readWorkout } = {}) {
  const settings = readSettings(environment);
  const { logger, ...logs } = createTestLogger();
  const modelClient = settings.model && createModelClient(settings.model, modelTimeoutMs);
  readWorkout ??= createWorkoutReader({ logger, modelClient, photoModelClient });
  const url = await serveApp(createApp({ settings, logger, readWorkout }));
  return { ...logs, url, post: (body, options) => postParse(url, body, options) };
}

/** Starts the API against a local chat-completions endpoint that answers with `sendReply(response)`. */
export async function startApiWithModel(sendReply, { environment, modelTimeoutMs } = {}) {
  const modelRequests = [];
  const modelUrl = await serveApp(
    express().post('/v1/chat/completions', json({ limit: '10mb' }), (request, response) => {
      modelRequests.push(request);
      sendReply(response);
    }),
  );
  const modelEnvironment = { MODEL_BASE_URL: `${modelUrl}/v1/`, MODEL_NAME: 'test-model', MODEL_API_KEY };
  return { ...(await startApi({ ...modelEnvironment, ...environment }, { modelTimeoutMs })), modelRequests };
}

export function replyWithMessage(message, finishReason = 'stop') {
  return (response) => response.json({ choices: [{ message, finish_reason: finishReason }] });
}

export function replyWithOutput(output) {
  return replyWithMessage({ content: JSON.stringify(output), refusal: null });
}
