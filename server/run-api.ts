import type { Logger } from 'pino';

import { createApp } from './app';
import { createModelClient } from './model/model-client';
import { readSettings, type Environment } from './settings';
import { startServer } from './start-server';
import { createWorkoutReader } from './workout-reader';

/** Serves the API until SIGINT or SIGTERM. A start-up failure is logged and sets the exit code. */
export async function runApi(environment: Environment, logger: Logger): Promise<void> {
  try {
    const settings = readSettings(environment);
    const { host, model } = settings;
    const readWorkout = createWorkoutReader({ logger, modelClient: model && createModelClient(model) });
    const { port, stop } = await startServer(createApp({ settings, logger, readWorkout }), settings);
    logger.info({ host, port, model: model?.name }, 'API listening');
    if (!model) logger.warn('No model is configured: photo requests receive status 503');

    const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    logger.info({ signal }, 'Shutting down');
    await stop();
  } catch (error) {
    logger.fatal(String(error));
    process.exitCode = 1;
  }
}
