import type { backup as source } from '../es/backup';

export const backup: typeof source = {};
