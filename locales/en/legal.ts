import type { legal as source } from '../es/legal';

export const legal: typeof source = {};
