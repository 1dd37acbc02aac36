import type { review as source } from '../es/review';

export const review: typeof source = {};
