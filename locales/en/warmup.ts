import type { warmup as source } from '../es/warmup';

export const warmup: typeof source = {};
