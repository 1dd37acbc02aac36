import { buildPart } from '@/__tests__/support/workouts';
import { appendNote, resolveUnparsedLine, suggestLine } from '@/lib/workout/unparsed-lines';

test.each([
  ['- 10 Burpees', { movementId: 'burpee', rawName: 'Burpees', reps: 10 }],
  ['400 mts farmer walk', { movementId: 'farmers-carry', rawName: 'farmer walk', distanceM: 400 }],
  ['15 CAL remo', { movementId: 'row', rawName: 'remo', calories: 15 }],
])('"%s" is read as a quantity and a movement', (text, expected) => {
  expect(suggestLine(text)).toEqual(expected);
});

test.each([
  ['5 km run', 'run'],
  ['30 seg plancha', 'plank'],
  ['30 s plank', 'plank'],
  ['5k run', 'run'],
  ['20 kg thruster', 'thruster'],
  ['50 ft handstand walk', 'handstand-walk'],
  ['3 rondas de burpees', 'burpee'],
  ['thrusters 3x10 a 40 kg', 'thruster'],
])('the numbers of "%s" stay in the note', (text, movementId) => {
  expect(suggestLine(text)).toEqual({ movementId, rawName: text, note: text });
});

test.each(['10 zorbax', '21-15-9', 'Nos vemos a las 7', 'burpee'.padEnd(201)])(
  'text %# has no suggestion',
  (text) => {
    expect(suggestLine(text)).toBeUndefined();
  },
);

test('a note is appended only within the limit', () => {
  expect(appendNote(buildPart({ note: 'a' }), 'b')).toBe('a\nb');
  expect(appendNote(buildPart(), 'x'.repeat(1001))).toBeUndefined();
});

test('resolving a line removes that line only', () => {
  const draft = { title: 'Fran', unparsedLines: ['a', 'b', 'a'] };
  expect(resolveUnparsedLine(0)(draft).unparsedLines).toEqual(['b', 'a']);
  expect(resolveUnparsedLine(NaN, () => ({ title: 'Cindy' }))(draft)).toEqual({ ...draft, title: 'Cindy' });
});
