import { SECONDS_PER_METER } from '@/content/movements/paces';
import type { LineDraft } from '@/lib/workout/schema';

import { searchMovements } from './search';
import type { Movement } from './types';

/** Returns the closest movement to an unknown line, unless the line has reps and the movement is a run or a machine. */
export function suggestMovement({ rawName, reps }: LineDraft): Movement | undefined {
  const [movement] = searchMovements(rawName);
  return reps && movement?.category === 'cardio' && movement.id in SECONDS_PER_METER ? undefined : movement;
}
