import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import { createWorkout } from '@/lib/workout/create-workout';
import { createApp } from '@/server/app';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';

import { DEV_API_PORT } from './api-port';
import { FIXED_DRAFT } from './fake-api';

const settings = readSettings(process.env, {
  HOST: '0.0.0.0',
  PORT: String(DEV_API_PORT),
  CORS_ORIGINS: '*',
});
const readWorkout = async () =>
  createWorkout(FIXED_DRAFT, { source: 'text', createdAt: new Date().toISOString() }, randomUUID);

void startServer(createApp({ settings, logger: pino({ level: 'warn' }), readWorkout }), settings).then(
  ({ port }) => console.log(`API on http://localhost:${port}`),
);
