// The timing of a part whose settings omit it.

export const TABATA_DEFAULTS = { rounds: 8, workSec: 20, restSec: 10 };
export const DEFAULT_INTERVAL_SEC = 60;
export const DEFAULT_SET_REST_SEC = 120;
