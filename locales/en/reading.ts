import type { reading as source } from '../es/reading';

export const reading: typeof source = {};
