import fc from 'fast-check';

import { findMovement, MOVEMENTS } from '@/lib/movements/catalog';
import { getMovementSpellings, matchMovement, matchMovementId } from '@/lib/movements/match-movement';

test('every name and alias of the catalog matches its own movement, so none is ambiguous', () => {
  const mismatches = MOVEMENTS.flatMap((movement) =>
    getMovementSpellings(movement).filter((spelling) => matchMovementId(spelling) !== movement.id),
  );
  expect(mismatches).toEqual([]);
});

test('no two movements differ only in word order or in a synonym', () => {
  const mismatches = MOVEMENTS.flatMap((movement) =>
    getMovementSpellings(movement).filter(
      (spelling) => matchMovementId(`unbroken ${spelling}`) !== movement.id,
    ),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  ['WALLBALLS', 'wall-ball'],
  ['hand stand push ups', 'handstand-push-up'],
  ['Sentadillas búlgaras', 'bulgarian-split-squat'],
  ['snatches DB', 'dumbbell-snatch'],
  ['farmer’s carry', 'farmers-carry'],
  ['DUs', 'double-under'],
  ['push presses', 'push-press'],
  ['thursters', 'thruster'],
  ['pul ups', 'pull-up'],
  ['kettelbell swings', 'kettlebell-swing'],
  ['abdomnales', 'sit-up'],
])('%s matches %s', (name, expectedId) => {
  expect(matchMovementId(name)).toBe(expectedId);
});

test.each([
  ['strict toes to bar', 'toes-to-bar'],
  ['deficit strict HSPU', 'strict-handstand-push-up'],
  ['DB box step ups', 'box-step-up'],
  ['easy run', 'run'],
  ['perfect push ups', 'push-up'],
  ['sandbag reverse lunge', 'sandbag-lunge'],
  ['dumbbell farmers carry', 'farmers-carry'],
  ['barbell strict press', 'strict-press'],
])('%s is a variant of %s', (name, expectedId) => {
  expect(matchMovement(name)).toMatchObject({ movement: { id: expectedId }, isVariant: true });
});

test.each([
  '',
  'gorilla row',
  'kettlebell row',
  'zercher squat',
  'kettlebell clean and jerk',
  'dumbbell strict press',
  'plate ground to overhead',
  'reverse plank',
  'prone press',
  'sandbag squat',
  'planche',
  'squad',
  'lunes',
  'floor press',
])('"%s" matches no movement', (name) => {
  expect(matchMovementId(name)).toBeUndefined();
});

test('any string gives a catalog id or nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => {
      const id = matchMovementId(name);
      expect(findMovement(id)?.id).toBe(id);
    }),
  );
});
