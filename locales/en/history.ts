import type { history as source } from '../es/history';

export const history: typeof source = {};
