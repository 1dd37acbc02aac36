import { pino } from 'pino';

import { runApi } from './run-api';

void runApi(process.env, pino());
