import { once } from 'node:events';
import type { Server } from 'node:http';

import express from 'express';

/** Serves the single-page web export in `directory` on loopback, after the routes that `app` already has. */
export async function serveWebExport(directory: string, port: number, app = express()): Promise<Server> {
  const server = app
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
