import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildLine } from '@/__tests__/support/workouts';
import { convertToKg } from '@/lib/units/load';
import { createLineFormSchema, getLineFormInput, hasAdvancedInput } from '@/lib/workout/line-form';
import { lineDraftSchema } from '@/lib/workout/schema';

const THRUSTER = buildLine('thruster', { reps: 10, loadKg: 43, loadUnit: 'kg' });

const COMPLETE_LINE = buildLine('thruster', {
  lineType: 'buyIn',
  reps: 10,
  distanceM: 20,
  calories: 30,
  durationSec: 75,
  alternateQuantity: 8,
  isMaxEffort: true,
  repScheme: [5, 3],
  loadKg: 24.5707,
  alternateLoadKg: 16.3805,
  scaledLoadKg: 12.5,
  loadUnit: 'kg',
  loadPercent: 72.5,
  setPrescriptions: [{ loadKg: 32.761 }, {}, { loadPercent: 80 }],
  implementCount: 2,
  intervalIndex: 0,
  groupIndex: 4,
  groupRoundCount: 3,
  note: 'per side',
});

function submitForm(line, changes = {}) {
  return createLineFormSchema(line, 'lb').safeParse({ ...getLineFormInput(line, 'lb'), ...changes });
}

test('an edit keeps every other field, including loads that are displayed rounded', () => {
  expect(Object.keys(COMPLETE_LINE).sort()).toEqual(Object.keys(lineDraftSchema.shape).sort());
  expect(submitForm(COMPLETE_LINE, { reps: '12' }).data).toEqual({ ...COMPLETE_LINE, reps: 12 });
});

test.each(CLASS_DRAFT.parts.flatMap((part) => part.lines))(
  'an untouched form returns $rawName unchanged',
  (line) => {
    expect(submitForm(line).data).toEqual(line);
  },
);

test.each([
  [{ load: '65,5' }, { loadKg: 65.5 }],
  [{ load: ' 65.5 ' }, { loadKg: 65.5 }],
  [{ loadUnit: 'lb' }, { loadKg: convertToKg(43, 'lb'), loadUnit: 'lb' }],
  [
    { load: '30', alternateLoad: '43' },
    { loadKg: 43, alternateLoadKg: 30 },
  ],
  [{ load: '', alternateLoad: '30' }, { loadKg: 30 }],
  [{ load: '' }, { loadKg: undefined }],
  [{ ownLoad: '55' }, { scaledLoadKg: convertToKg(55, 'lb') }],
  [{ repScheme: '21 – 15, 9' }, { repScheme: [21, 15, 9] }],
  [{ durationSec: { minutes: '', seconds: '90' } }, { durationSec: 90 }],
  [{ durationSec: { minutes: '1,5', seconds: '' } }, { durationSec: 90 }],
  [{ durationSec: { minutes: '0', seconds: '00' } }, {}],
  ...['1,000', '1.000', ' 1 000 '].map((distanceM) => [{ distanceM }, { distanceM: 1000 }]),
  [
    { movementId: '', rawName: ' Zorbax ' },
    { movementId: undefined, rawName: 'Zorbax' },
  ],
])('the input %j gives %j', (changes, expectedChanges) => {
  expect(submitForm(THRUSTER, changes).data).toEqual({ ...THRUSTER, ...expectedChanges });
});

test.each([
  [{ reps: '1.5' }, 'reps', 'count'],
  [{ load: '601' }, 'load', 'load'],
  [{ ownLoad: '1323' }, 'ownLoad', 'load'],
  [{ sets: [{ load: '601', loadPercent: '' }] }, 'sets.0.load', 'load'],
  [{ repScheme: '21-x' }, 'repScheme', 'repScheme'],
  [{ distanceM: '1,00' }, 'distanceM', 'count'],
  [{ durationSec: { minutes: '1.30', seconds: '' } }, 'durationSec', 'minutesFraction'],
  [{ durationSec: { minutes: 'x', seconds: '' } }, 'durationSec', 'duration'],
  [{ durationSec: { minutes: '360', seconds: '1' } }, 'durationSec', 'duration'],
  [{ movementId: '', rawName: ' ' }, 'rawName', 'movement'],
  [{ reps: '', alternateQuantity: '8' }, 'alternateQuantity', 'alternateQuantity'],
  [{ note: 'x'.repeat(1001) }, 'note', 'length'],
])('invalid input %# is refused at its field', (changes, expectedPath, expectedKey) => {
  const { issues } = submitForm(THRUSTER, changes).error;
  expect(issues.map(({ path, message }) => [path.join('.'), message])).toEqual([
    [expectedPath, `review:errors.${expectedKey}`],
  ]);
});

test('a rest line drops the movement fields, valid or not', () => {
  const changes = { lineType: 'rest', reps: 'x', durationSec: { minutes: '2', seconds: '' } };
  expect(submitForm(THRUSTER, changes).data).toEqual({
    rawName: 'thruster',
    lineType: 'rest',
    loadUnit: 'kg',
    durationSec: 120,
  });
});

test("the unit starts as written, or as the athlete's when there is no load", () => {
  expect(getLineFormInput(buildLine('thruster', { loadKg: 43 }), 'lb').loadUnit).toBe('kg');
  expect(getLineFormInput(buildLine('thruster'), 'lb').loadUnit).toBe('lb');
});

test('collapsed fields are shown when one has a value', () => {
  expect([THRUSTER, COMPLETE_LINE].map((line) => hasAdvancedInput(getLineFormInput(line, 'kg')))).toEqual([
    false,
    true,
  ]);
});
