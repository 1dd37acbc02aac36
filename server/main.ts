import { destination, pino } from 'pino';

import { runApi } from './run-api';

void runApi(process.env, pino(destination({ sync: false })));
