import type { library as source } from '../es/library';

export const library: typeof source = {};
