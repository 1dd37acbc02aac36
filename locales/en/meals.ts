import type { meals as source } from '../es/meals';

export const meals: typeof source = {};
