import type { billing as source } from '../es/billing';

export const billing: typeof source = {};
