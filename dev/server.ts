import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseEnv } from 'node:util';

import { pino } from 'pino';

import { createApp } from '@/server/app';
import { createModelClient } from '@/server/model/model-client';
import { readSettings, type Environment } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { createWorkoutReader } from '@/server/workout-reader';

import { DEV_API_DEFAULTS } from './api-defaults';
import { readPhotoWithStandIn } from './photo-stand-in';

/** Returns the `MODEL_*` variables of .env. Its other values describe production, where the dev app does not look. */
function readModelVariables(): Environment {
  const variables = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return Object.fromEntries(Object.entries(variables).filter(([name]) => name.startsWith('MODEL_')));
}

/** Matches pages served by this machine, so that another site open in the browser cannot spend the model key. */
function createLocalOriginPattern(): RegExp {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries = []) => entries)
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address.replaceAll('.', '\\.'));
  return new RegExp(`^http://(${['localhost', ...addresses].join('|')}):\\d+$`);
}

async function startDevApi(): Promise<void> {
  const settings = readSettings({ ...readModelVariables(), ...process.env }, DEV_API_DEFAULTS);
  const { model } = settings;
  const logger = pino({ level: 'warn', base: null });
  const modelClient = model && createModelClient(model);
  const photoModelClient = modelClient ?? readPhotoWithStandIn;
  const readWorkout = createWorkoutReader({ logger, modelClient, photoModelClient });
  const corsOrigins = [...settings.corsOrigins, createLocalOriginPattern()];
  const app = createApp({ settings: { ...settings, corsOrigins }, logger, readWorkout });
  const { port } = await startServer(app, settings);
  console.log(`API on http://localhost:${port} (listening on ${settings.host})`);
  console.log(
    model
      ? `Model: ${model.name}`
      : 'No model in .env: texts use the parser and sessions the generator; every photo gets a stand-in workout.',
  );
}

startDevApi().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
