import type { settings as source } from '../es/settings';

export const settings: typeof source = {};
