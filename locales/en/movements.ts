import type { movements as source } from '../es/movements';

export const movements: typeof source = {};
