import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { READING_TIMEOUT_MS } from '@/lib/reading/parse-request';

import type { ServerSettings } from './settings';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves once `app` is listening. `stop` refuses new connections and waits for requests in progress. */
export async function startServer(
  app: RequestListener,
  { host, port }: Pick<ServerSettings, 'host' | 'port'>,
) {
  const server = createServer({ requestTimeout: READING_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  async function stop(): Promise<void> {
    // `close` leaves a keep-alive connection open when it becomes idle after the call.
    const intervalId = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutId = setTimeout(() => server.closeAllConnections(), READING_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(intervalId);
    clearTimeout(timeoutId);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
