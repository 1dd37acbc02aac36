import { createTimer } from '@/__tests__/support/timer';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createSetFormSchema, getSetFormInput } from '@/lib/timer/set-form';
import { listStrengthSets } from '@/lib/timer/strength-sets';

function describeSets(settings, lineFields, taps) {
  const part = buildPart({
    format: 'strength',
    settings,
    lines: [buildLine('deadlift', { reps: 5, ...lineFields })],
  });
  const { timeline, getState } = createTimer(part, taps);
  return listStrengthSets(timeline, getState(30), part, DEFAULT_PROFILE_VALUES).map(
    ({ number, status, reps, loadKg }) => `${number} ${status} ${reps}x${loadKg}`,
  );
}

test('the load that was lifted carries over to sets with the same prescription', () => {
  const setPrescriptions = [{ loadKg: 100 }, { loadKg: 100 }, { loadKg: 120 }];
  expect(describeSets({}, { setPrescriptions }, [[20, 'completeSet', { reps: 4, loadKg: 80 }]])).toEqual([
    '1 completed 4x80',
    '2 active 5x80',
    '3 upcoming 5x90',
  ]);
});

test('a part without a set count offers one more set at a time', () => {
  expect(describeSets({}, {}, [[20, 'completeSet', { reps: 5, loadKg: 60 }]])).toEqual([
    '1 completed 5x60',
    '2 active 5x60',
  ]);
});

test('the set form converts units and accepts a decimal comma or blank fields', () => {
  expect(createSetFormSchema('kg').parse({ load: '65,5', reps: '3' })).toEqual({ loadKg: 65.5, reps: 3 });
  expect(getSetFormInput(createSetFormSchema('lb').parse({ load: '225', reps: '' }), 'lb')).toEqual({
    load: '225',
    reps: '',
  });
  expect(createSetFormSchema('kg').parse(getSetFormInput({}, 'kg'))).toEqual({});
});

test('the set form refuses values outside the stored range', () => {
  expect(
    createSetFormSchema('lb')
      .safeParse({ load: '1323', reps: '1.5' })
      .error.issues.map(({ message }) => message),
  ).toEqual(['session:sets.repsError', 'results:errors.load']);
});
