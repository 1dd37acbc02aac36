export const movements = {};
