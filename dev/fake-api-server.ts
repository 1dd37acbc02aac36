import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';

import { DEV_API_DEFAULTS } from './api-defaults';
import { createFakeApi, FAKE_API_MODES } from './fake-api';

// Usage: npm run dev:fake-api [-- <default mode>]
const settings = readSettings(process.env, DEV_API_DEFAULTS);

void startServer(createFakeApi(process.argv[2]), settings).then(({ port }) =>
  console.log(`Fake API on http://localhost:${port}. Modes: ${FAKE_API_MODES.join(', ')}.`),
);
