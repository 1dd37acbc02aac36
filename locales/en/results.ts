import type { results as source } from '../es/results';

export const results: typeof source = {};
