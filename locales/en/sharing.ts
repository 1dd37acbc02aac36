import type { sharing as source } from '../es/sharing';

export const sharing: typeof source = {};
