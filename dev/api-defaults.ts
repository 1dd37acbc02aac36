import { DEV_API_PORT } from './api-port';

/** Lets a phone on the local network reach a development server. */
export const DEV_API_DEFAULTS = {
  HOST: '0.0.0.0',
  PORT: String(DEV_API_PORT),
  RATE_LIMIT_PER_MINUTE: '120',
};
