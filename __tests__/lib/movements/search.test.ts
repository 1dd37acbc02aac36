import fc from 'fast-check';

import { COMMON_MOVEMENT_IDS, HYROX_MOVEMENT_IDS } from '@/content/movements/collections';
import { MOVEMENTS } from '@/lib/movements/catalog';
import { searchMovements } from '@/lib/movements/search';

const searchIds = (query) => searchMovements(query).map(({ id }) => id);

describe.each([
  [
    'abbreviations',
    { t2b: 'toes-to-bar', HSPU: 'handstand-push-up', 'C&J': 'clean-and-jerk', DUs: 'double-under' },
  ],
  [
    'case and accents',
    { 'SALTO AL CAJON': 'box-jump', 'puénte de gluteo': 'glute-bridge', 'devil’s press': 'devil-press' },
  ],
  [
    'plurals',
    { lagartijas: 'push-up', snatches: 'snatch', escalador: 'mountain-climber', 'pesos muertos': 'deadlift' },
  ],
  [
    'word order',
    {
      'db hang snatch': 'dumbbell-snatch',
      'hang snatch db': 'dumbbell-snatch',
      'squat front': 'front-squat',
    },
  ],
  [
    'spacing',
    {
      wallballs: 'wall-ball',
      'dead lift': 'deadlift',
      'pullups strict': 'strict-pull-up',
      '  box   jump ': 'box-jump',
    },
  ],
  [
    'mixed languages',
    { 'deadlift mancuerna': 'dumbbell-deadlift', 'swing con pesa rusa': 'kettlebell-swing' },
  ],
  [
    'unfinished words',
    {
      thr: 'thruster',
      burp: 'burpee',
      'toes to': 'toes-to-bar',
      'peso mu': 'deadlift',
      'hang power sn': 'hang-power-snatch',
    },
  ],
  [
    'typos',
    {
      thurster: 'thruster',
      thurs: 'thruster',
      sqaut: 'air-squat',
      'power claen': 'power-clean',
      lagartigas: 'push-up',
      snach: 'snatch',
      'ketlebel swing': 'kettlebell-swing',
      'dumbell snatch': 'dumbbell-snatch',
      sentadiya: 'air-squat',
    },
  ],
  ['a whole board line', { '21 thrusters 43kg': 'thruster', '15 unbroken wall balls (9/6 kg)': 'wall-ball' }],
])('%s', (_, expectedIds) => {
  test.each(Object.entries(expectedIds))('"%s" ranks %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});

test('every name and alias ranks its own movement first', () => {
  const mismatches = MOVEMENTS.flatMap(({ id, nameEs, nameEn, aliases }) =>
    [nameEs, nameEn, ...aliases].filter((name) => searchIds(name)[0] !== id),
  );
  expect(mismatches).toEqual([]);
});

test('a base movement precedes its variants', () => {
  const [firstId, ...otherIds] = searchIds('snatch');
  expect(firstId).toBe('snatch');
  expect(otherIds).toEqual(expect.arrayContaining(['power-snatch', 'dumbbell-snatch', 'hang-squat-snatch']));
});

test('a correctly spelled word does not return similar words', () => {
  expect(searchIds('swim')).toEqual(['swim']);
  expect(searchIds('ruck')).not.toContain('hollow-rock');
});

test.each([
  ['core', 'plank'],
  ['olímpicos', 'split-jerk'],
  ['calentamiento', 'cat-cow'],
  ['sentadillas', 'squat-clean'],
  ['dominadas negative', 'negative-pull-up'],
  ['db', 'devil-press'],
])('"%s" finds %s through a keyword or a synonym', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('"hyrox" returns the run and the stations', () => {
  expect(searchIds('hyrox').sort()).toEqual([...HYROX_MOVEMENT_IDS].sort());
});

test('a blank query returns every movement, the common ones first', () => {
  const ids = searchIds('  ');
  expect(ids).toHaveLength(MOVEMENTS.length);
  expect(ids.slice(0, COMMON_MOVEMENT_IDS.length)).toEqual(COMMON_MOVEMENT_IDS);
});

test.each(['zzzzqq', '.*', '💪', 'thruster '.repeat(500)])('unrelated query %# returns nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('a name with one deleted or transposed letter stays among the first five results', () => {
  const movements = MOVEMENTS.filter(({ nameEn }) => nameEn.length >= 8);
  fc.assert(
    fc.property(fc.constantFrom(...movements), fc.nat(), fc.boolean(), ({ id, nameEn }, seed, isDeletion) => {
      const index = seed % (nameEn.length - 1);
      const replacement = nameEn[index + 1] + (isDeletion ? '' : nameEn[index]);
      const query = nameEn.slice(0, index) + replacement + nameEn.slice(index + 2);
      expect(searchIds(query).slice(0, 5)).toContain(id);
    }),
  );
});

test('any text returns each movement at most once', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});
