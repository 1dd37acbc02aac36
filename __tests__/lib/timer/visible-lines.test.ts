import { createTimer } from '@/__tests__/support/timer';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { formatAthleteLoad, formatGroupedLine, getVisibleLines } from '@/lib/timer/visible-lines';
import { formatLine } from '@/lib/workout/format-line';

test.each([
  ['the next round of a scheme', {}, ['15 Thrusters', '15 Pull-ups']],
  ['nothing when the next round is the same', { settings: { rounds: 3 } }, []],
  [
    'the remainder of a chipper',
    { settings: {}, lines: ['run', 'row', 'burpee'].map((id) => buildLine(id)) },
    ['Row', 'Burpee'],
  ],
  [
    'a rest minute',
    { format: 'emom', lines: [buildLine('row'), { rawName: '', lineType: 'rest' }] },
    ['Rest'],
  ],
])('the next lines are %s', (_name, part, expected) => {
  const { timeline, getState } = createTimer(part);
  expect(getVisibleLines(timeline, getState(1)).nextLines.map((line) => formatLine(line, 'en'))).toEqual(
    expected,
  );
});

test.each([
  [{ level: 'advanced' }, '2 × 60/40 kg'],
  [{ level: 'beginner', loadCategory: 'women' }, '2 × 20 kg'],
  [{ level: 'advanced', loadCategory: 'men', loadUnit: 'lb' }, '2 × 132 lb'],
])('the profile %o lifts %s', (profile, expected) => {
  const line = buildLine('thruster', { loadKg: 60, alternateLoadKg: 40, implementCount: 2 });
  expect(formatAthleteLoad(line, buildPart(), { ...DEFAULT_PROFILE_VALUES, ...profile })).toBe(expected);
});

test('an AMRAP lists its inner rounds within one segment', () => {
  const lines = [buildLine('row'), buildLine('pull-up', { reps: 5, groupIndex: 0, groupRoundCount: 3 })];
  const { segment } = createTimer({ format: 'amrap', settings: {}, lines }).getState(1);
  expect(segment.lines.map((line) => formatGroupedLine(line, 'en'))).toEqual(['Row', '3 × 5 Pull-ups']);
});
