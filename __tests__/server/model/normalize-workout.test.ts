import { formatRxLoad } from '@/lib/workout/format-line';
import { normalizeLine } from '@/server/model/normalize-line';
import { normalizeWorkout } from '@/server/model/normalize-workout';

const PHOTO_REQUEST = { kind: 'photo', language: 'en' };
const BURPEE_LINE = { sourceText: '10 burpees', name: 'burpees', reps: 10 };

const normalizeLines = (lines, request = PHOTO_REQUEST) =>
  normalizeWorkout({ parts: [{ format: 'forTime', lines }] }, request);

test.each([
  [{ name: 'thrusters', loads: [65, 95], loadUnit: 'lb' }, '95/65 lb'],
  [{ name: 'KB swings', loads: [1.5, 1], loadUnit: 'pood' }, '24/16 kg'],
  [{ name: 'wall balls', loads: [20, 14], loadUnit: null }, '20/14 lb'],
  [{ name: 'DB snatch', loads: [22.5, 15] }, '22.5/15 kg'],
  [
    { name: 'back squat', sets: [{ load: 135 }, { load: 155, loadPercent: null }], loadUnit: 'lb' },
    '135 lb, 155 lb',
  ],
  [{ name: 'back squat', sets: [{ loadPercent: 70 }, { load: null, loadPercent: 80 }] }, '70%, 80%'],
])('the load of %j is %s', (line, expected) => {
  expect(formatRxLoad(normalizeLine(line))).toBe(expected);
});

test.each([
  [{ distance: 1, distanceUnit: 'mi' }, { distanceM: 1609 }],
  [
    { distance: 1, distanceUnit: 'km', alternateQuantity: 0.8 },
    { distanceM: 1000, alternateQuantity: 800 },
  ],
  [
    { reps: 8, alternateQuantity: 6, distance: 25, distanceUnit: 'ft' },
    { distanceM: 8, alternateQuantity: 6 },
  ],
  [{ distance: 400 }, { distanceM: 400 }],
])('the distance of %j is converted to metres', (fields, expected) => {
  expect(normalizeLine({ name: 'run', ...fields })).toMatchObject(expected);
});

test("the coach's words decide the movement before the model's translation does", () => {
  expect(normalizeLine({ name: 'T2B', englishName: 'burpee' }).movementId).toBe('toes-to-bar');
  expect(normalizeLine({ name: 'los de siempre', englishName: 'burpee' })).toEqual({
    movementId: 'burpee',
    rawName: 'los de siempre',
  });
  expect(normalizeLine({ name: 'zorblax' })).toEqual({ rawName: 'zorblax' });
});

test('empty values are dropped, and a generic title is replaced', () => {
  const line = {
    ...BURPEE_LINE,
    lineType: 'work',
    calories: 0,
    loads: [],
    loadUnit: 'kg',
    repScheme: [],
    note: '',
  };
  const part = {
    label: null,
    format: 'amrap',
    timeCapSec: 600,
    rounds: 0,
    isLoadFixed: false,
    lines: [line],
  };
  expect(
    normalizeWorkout({ title: 'WOD', parts: [part], unparsedLines: [' '], coachWarmup: null }, PHOTO_REQUEST),
  ).toStrictEqual({
    title: 'AMRAP: Burpee',
    parts: [
      {
        label: '',
        format: 'amrap',
        settings: { timeCapSec: 600 },
        lines: [{ movementId: 'burpee', rawName: 'burpees', reps: 10 }],
      },
    ],
  });
});

test('a line that is out of bounds becomes an unparsed line', () => {
  const line = { sourceText: 'deadlift 2250 kg', name: 'deadlift', loads: [2250], loadUnit: 'kg' };
  expect(normalizeLines([BURPEE_LINE, line])).toMatchObject({
    parts: [{ lines: [{ reps: 10 }] }],
    unparsedLines: [line.sourceText],
  });
});

test.each([
  ['absent from the text', BURPEE_LINE, { kind: 'text', text: '100 burpees', language: 'en' }],
  ['absent from the transcription', { ...BURPEE_LINE, reps: 70 }, PHOTO_REQUEST],
  [
    'a third load',
    { sourceText: 'clean 60/50/40', name: 'clean', loads: [60, 50, 40], loadUnit: 'kg' },
    PHOTO_REQUEST,
  ],
  ['a load in either unit', { sourceText: 'clean 77/53', name: 'clean', loads: [77, 53] }, PHOTO_REQUEST],
])('a number that is %s is flagged', (_name, line, request) => {
  expect(normalizeLines([line], request).unparsedLines).toEqual([line.sourceText]);
});

test('decimal commas, thousands separators and list numbers are not flagged', () => {
  const lines = [
    { sourceText: '1.10 DB snatch 22,5/15', name: 'DB snatch', reps: 10, loads: [22.5, 15] },
    { sourceText: 'Row 1,000 m', name: 'Row', distance: 1000 },
  ];
  expect(normalizeLines(lines).unparsedLines).toBeUndefined();
});

test('rest alone is not a workout', () => {
  expect(normalizeLines([{ sourceText: 'Rest day', name: 'Rest', lineType: 'rest' }])).toBeUndefined();
});

test('a variant of a catalog movement stays visible in the note', () => {
  expect(normalizeLine({ name: 'DB hang snatch', note: 'alternating' })).toMatchObject({
    movementId: 'dumbbell-snatch',
    note: 'DB hang snatch, alternating',
  });
});
