import type { plans as source } from '../es/plans';

export const plans: typeof source = {};
