import type { session as source } from '../es/session';

export const session: typeof source = {};
