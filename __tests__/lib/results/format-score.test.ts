import { AMRAP_PART, buildResult, EMOM_PART, FREE_PART, STRENGTH_PART } from '@/__tests__/support/results';
import { formatResult, formatScoreChange, formatSet } from '@/lib/results/format-score';
import { describePart } from '@/lib/results/part-title';

const DISPLAY = { language: 'en', loadUnit: 'kg' };

test.each([
  [{ timeSec: 4530 }, '1:15:30'],
  [{ isCapped: true, reps: 80, timeSec: 600 }, 'Capped · 80 reps'],
  [{ partSnapshot: AMRAP_PART, rounds: 5, reps: 12 }, '5 rounds + 12'],
  [{ partSnapshot: AMRAP_PART, rounds: 1 }, '1 round'],
  [{ partSnapshot: AMRAP_PART, reps: 12 }, '12 reps'],
  [{ partSnapshot: STRENGTH_PART, loadKg: 65.5 }, '65.5 kg'],
  [{ partSnapshot: EMOM_PART, reps: 1 }, '1 rep'],
  [{ partSnapshot: EMOM_PART, timeSec: 600 }, 'Done'],
  [{ partSnapshot: FREE_PART, timeSec: 70 }, '1:10'],
])('formatResult case %#', (fields, expected) => {
  expect(formatResult(buildResult(fields), DISPLAY)).toBe(expected);
});

test.each([
  ['time', 475, 'time', 510, '−0:35'],
  ['time', 475, 'time', 475, 'Same'],
  ['time', 590, 'cappedReps', 80, 'Finished'],
  ['cappedReps', 80, 'time', 590, 'Not finished'],
  ['cappedReps', 81, 'cappedReps', 80, '+1 rep'],
  ['load', 62.6, 'load', 60.1, '+2.5 kg'],
  ['roundsAndReps', 5012, 'roundsAndReps', 5015, '−3 reps'],
  ['roundsAndReps', 7002, 'roundsAndReps', 5002, '+2 rounds'],
  ['roundsAndReps', 6002, 'roundsAndReps', 5015, '+1 round, −13\u00A0reps'],
])('the change to %s %d from %s %d is %s', (type, value, previousType, previousValue, expected) => {
  expect(formatScoreChange({ type, value }, { type: previousType, value: previousValue }, DISPLAY)).toBe(
    expected,
  );
});

test('an AMRAP change is counted in reps when the size of a round is known', () => {
  const [score, previousScore] = [6002, 5015].map((value) => ({ type: 'roundsAndReps', value }));
  expect(formatScoreChange(score, previousScore, DISPLAY, 20)).toBe('+7 reps');
});

test('sets convert to the unit, and a part description does not repeat its format', () => {
  expect(formatSet({ reps: 5, loadKg: 100 }, 'lb')).toBe('5 reps · 220 lb');
  expect(formatSet({ reps: 0 }, 'kg')).toBe('0 reps');
  expect(describePart({ ...AMRAP_PART, label: 'AMRAP' }, 'Cindy', 'es')).toBe('AMRAP · 12:00');
  expect(describePart(STRENGTH_PART, 'Fuerza: Back squat', 'es')).toBe('3 series');
});
