import { EXERCISE_NOTES } from '@/content/plans/exercise-notes';
import { findMovement } from '@/lib/movements/catalog';
import { SKILL_PLANS } from '@/lib/plans/catalog';

const getQuantity = ({ reps, durationSec, distanceM }) => reps ?? durationSec ?? distanceM;
const getVariationKey = ({ movementId, note }) => `${movementId} (${note?.en})`;
const listWorkingExercises = (week) =>
  week.sessions.flat().filter(({ note }) => note !== EXERCISE_NOTES.warmup);
const countSets = (week) => listWorkingExercises(week).reduce((sum, { setCount }) => sum + setCount, 0);

/** Maps each variation in `weeks` to its largest quantity per set. */
function getPeakQuantities(weeks) {
  const exercises = weeks
    .flatMap(listWorkingExercises)
    .sort((first, second) => getQuantity(first) - getQuantity(second));
  return new Map(exercises.map((exercise) => [getVariationKey(exercise), getQuantity(exercise)]));
}

test('plan ids and session counts are stable, because stored progress refers to them', () => {
  expect(SKILL_PLANS.map(({ id, sessions }) => [id, sessions.length])).toEqual([
    ['first-pull-up', 24],
    ['double-unders', 18],
    ['toes-to-bar', 18],
    ['pistol', 18],
    ['handstand-push-up', 16],
    ['handstand-walk', 24],
    ['bar-muscle-up', 16],
    ['ring-muscle-up', 24],
    ['rope-climb', 8],
    ['hundred-wall-balls', 12],
  ]);
});

test('every exercise note is used by a plan', () => {
  const usedNotes = SKILL_PLANS.flatMap(({ sessions }) =>
    sessions.flatMap(({ exercises }) => exercises.map(({ note }) => note)),
  );
  expect(Object.values(EXERCISE_NOTES).filter((note) => !usedNotes.includes(note))).toEqual([]);
});

describe.each(SKILL_PLANS)('$id', (plan) => {
  const exercises = plan.sessions.flatMap((session) => session.exercises);

  test('lasts 4 to 8 weeks with the same 2 or 3 sessions a week', () => {
    expect([4, 5, 6, 7, 8]).toContain(plan.weeks);
    expect([[2], [3]]).toContainEqual([...new Set(plan.schedule.map(({ sessions }) => sessions.length))]);
  });

  test('has prerequisites, and every movement is in the dictionary', () => {
    expect(plan.prerequisites.length).toBeGreaterThanOrEqual(2);
    expect(
      [plan, ...plan.prerequisites, ...exercises].filter(({ movementId }) => !findMovement(movementId)),
    ).toEqual([]);
  });

  test('has its prose in both languages', () => {
    const texts = [
      plan.summary,
      plan.finalTest,
      ...plan.prerequisites,
      ...plan.schedule.flatMap(({ title, advice }) => [title, advice]),
    ];
    expect(texts.filter(({ es, en }) => !es || !en || es === en)).toEqual([]);
  });

  test('gives every exercise a quantity, and a rest when it has several sets', () => {
    expect(exercises.filter((exercise) => !(getQuantity(exercise) > 0))).toEqual([]);
    expect(exercises.filter(({ setCount, restSec }) => setCount > 1 && restSec === 0)).toEqual([]);
  });

  test('repeats no session', () => {
    expect(new Set(plan.sessions.map((session) => JSON.stringify(session.exercises))).size).toBe(
      plan.sessions.length,
    );
  });

  test('advances at least two variations and regresses none in each week before the last', () => {
    for (let weekIndex = 1; weekIndex < plan.weeks - 1; weekIndex++) {
      const earlierPeaks = getPeakQuantities(plan.schedule.slice(0, weekIndex));
      const peaks = [...getPeakQuantities([plan.schedule[weekIndex]])];
      expect(peaks.filter(([key, quantity]) => quantity < earlierPeaks.get(key))).toEqual([]);
      expect(
        peaks.filter(([key, quantity]) => quantity > (earlierPeaks.get(key) ?? 0)).length,
      ).toBeGreaterThanOrEqual(2);
    }
  });

  test('tapers in the last week and ends with a test of the skill', () => {
    expect(countSets(plan.schedule.at(-1))).toBeLessThan(countSets(plan.schedule.at(-2)));
    expect(plan.sessions.filter(({ isFinalTest }) => isFinalTest)).toEqual([plan.sessions.at(-1)]);
    expect(exercises.at(-1).movementId).toBe(plan.movementId);
  });
});
