import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';

import { DEV_API_PORT } from './api-port';
import { createFakeApi, FAKE_API_MODES } from './fake-api';

// Usage: npm run dev:fake-api [-- <default mode>]
const settings = readSettings(process.env, { HOST: '0.0.0.0', PORT: String(DEV_API_PORT) });

void startServer(createFakeApi(process.argv[2]), settings).then(({ port }) =>
  console.log(`Fake API on http://localhost:${port}. Modes: ${FAKE_API_MODES.join(', ')}.`),
);
