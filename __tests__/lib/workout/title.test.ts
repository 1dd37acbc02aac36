import { WORKOUT_LIMITS } from '@/lib/workout/schema';
import { resolveTitle } from '@/lib/workout/title';

const parts = [
  { label: '', format: 'forTime', settings: {}, lines: [{ movementId: 'push-up', rawName: 'lagartijas' }] },
];

test.each([
  undefined,
  ' ',
  'WOD',
  'WOD Miércoles 3 de marzo',
  "Today's workout",
  '12/03/2027',
  'Friday, May 5th',
])('%p is replaced by the derived title', (writtenTitle) => {
  expect(resolveTitle(writtenTitle, parts, 'es')).toBe('Por tiempo: Lagartijas');
  expect(resolveTitle(writtenTitle, parts, 'en')).toBe('For Time: Push-up');
});

test.each(['Fran', 'Viernes negro', '24.1'])('%p is kept', (writtenTitle) => {
  expect(resolveTitle(` ${writtenTitle}\n`, parts, 'es')).toBe(writtenTitle);
});

test('a long title fits the schema', () => {
  expect(resolveTitle('x'.repeat(500), parts, 'es')).toHaveLength(WORKOUT_LIMITS.titleLength);
});
