import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';
import { API_PORT, APP_PORT, FAKE_API_PORT } from './e2e/support/ports';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  // E2E_EXTERNAL_SERVERS runs the tests against servers that already listen on these ports.
  webServer: process.env.E2E_EXTERNAL_SERVERS
    ? []
    : [
        { command: `npx tsx dev/static-server.ts dev/dist/web ${APP_PORT}`, port: APP_PORT },
        {
          command: 'npx tsx dev/server.ts',
          port: API_PORT,
          env: {
            HOST: '127.0.0.1',
            PORT: String(API_PORT),
            RATE_LIMIT_PER_MINUTE: '100000',
            MODEL_BASE_URL: '',
            MODEL_API_KEY: '',
            MODEL_NAME: '',
          },
        },
        {
          command: 'npx tsx dev/fake-api-server.ts',
          port: FAKE_API_PORT,
          env: { HOST: '127.0.0.1', PORT: String(FAKE_API_PORT) },
        },
      ],
});
