import type { Language } from '@/lib/text/language';
import { formatLineQuantity } from '@/lib/workout/format-line';

import type { PlanExercise } from './types';

/** Formats sets and quantity, such as `3 × 8`, `4 × 20 s` or `6 × 3 m`. */
export function formatExerciseVolume(
  { setCount, reps, durationSec, distanceM }: PlanExercise,
  language: Language,
): string {
  return `${setCount} × ${formatLineQuantity({ rawName: '', reps, durationSec, distanceM }, language)}`;
}
