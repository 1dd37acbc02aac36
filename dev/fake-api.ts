import { randomUUID } from 'node:crypto';

import cors from 'cors';
import express, { json, type Express } from 'express';

import { READING_TIMEOUT_MS } from '@/lib/reading/parse-request';
import { createWorkout } from '@/lib/workout/create-workout';
import type { WorkoutDraft } from '@/lib/workout/schema';
import { MAX_BODY_BYTES } from '@/server/validate-request';

export const FAKE_API_MODES = ['success', 'malformed', 'delay', 'error'];

const DEFAULT_DELAY_MS = READING_TIMEOUT_MS + 5000;

const FIXED_DRAFT: WorkoutDraft = {
  title: 'AMRAP 12',
  parts: [
    {
      label: '',
      format: 'amrap',
      settings: { timeCapSec: 720 },
      lines: [
        { movementId: 'wall-ball', rawName: 'wall balls', reps: 10 },
        { movementId: 'box-jump', rawName: 'box jumps', reps: 10 },
      ],
    },
  ],
};

/**
 * Returns a stand-in for the API. A request selects one of `FAKE_API_MODES` with `?mode=<mode>`, or with
 * `fake:<mode>` in its text. The delay exceeds the app's timeout unless `?delayMs=` sets it.
 */
export function createFakeApi(defaultMode = 'success'): Express {
  const app = express().use(cors(), json({ limit: MAX_BODY_BYTES }));
  app.get('/healthz', (_request, response) => response.json({ status: 'ok' }));
  app.post('/v1/parse', ({ body, query }, response) => {
    const mode = query.mode ?? /fake:(\w+)/.exec(body?.text)?.[1] ?? defaultMode;
    const metadata = { source: 'text' as const, createdAt: new Date().toISOString(), rawText: body?.text };
    const sendWorkout = () => response.json(createWorkout(FIXED_DRAFT, metadata, randomUUID));
    switch (mode) {
      case 'success':
        return sendWorkout();
      case 'malformed':
        return response.type('json').send('{"title": "AMRAP 12", "parts": [{"format": ');
      case 'error':
        return response.status(500).json({ error: 'internal_error', message: 'Simulated failure' });
      case 'delay': {
        const timeoutId = setTimeout(sendWorkout, Number(query.delayMs ?? DEFAULT_DELAY_MS));
        return response.on('close', () => clearTimeout(timeoutId));
      }
      default:
        return response
          .status(400)
          .json({ error: 'invalid_request', message: `mode must be one of ${FAKE_API_MODES.join(', ')}` });
    }
  });
  return app;
}
