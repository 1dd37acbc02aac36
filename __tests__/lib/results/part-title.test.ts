import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { getPartTitle, getShortTitle } from '@/lib/results/part-title';

const liftPart = buildPart({ format: 'strength', label: 'A · Strength', lines: [buildLine('back-squat')] });
const amrapPart = buildPart({ format: 'amrap', label: 'Metcon', lines: [buildLine('burpee')] });

test.each([
  ['es', 'Fuerza: Back squat'],
  ['en', 'Strength: Back squat'],
])('a workout title that both languages derive gives part titles in %s', (language, expectedTitle) => {
  expect(getPartTitle({ title: 'AMRAP: Burpee', parts: [liftPart, amrapPart] }, liftPart, language)).toBe(
    expectedTitle,
  );
});

test('only a derived title is shortened to the label or format', () => {
  expect(getShortTitle('AMRAP: Burpee', amrapPart, 'en')).toBe('Metcon');
  expect(getShortTitle('Strength: Back squat', { ...liftPart, label: 'A' }, 'en')).toBe('A · Strength');
  expect(getShortTitle('Cindy', amrapPart, 'en')).toBe('Cindy');
});
