import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { NOUN_NAMES, PLURAL_NAMES } from '@/content/movements/board-names';
import { MOVEMENTS } from '@/lib/movements/catalog';
import { matchMovementId } from '@/lib/movements/match-movement';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { convertToKg } from '@/lib/units/load';
import {
  formatBoardName,
  formatConvertedLoad,
  formatLine,
  formatRxLoad,
  formatScaledLoad,
  isUnknownMovement,
} from '@/lib/workout/format-line';

const POUND_PAIR = { loadKg: convertToKg(95, 'lb'), alternateLoadKg: convertToKg(65, 'lb'), loadUnit: 'lb' };
const SET_LOADS = { setPrescriptions: [{ loadKg: 60 }, { loadKg: 80 }] };

test.each([
  [buildLine('thruster', { reps: 21 }), '21 Thrusters'],
  [buildLine('thruster', { reps: 1 }), '1 Thruster'],
  [buildLine('thruster'), 'Thruster'],
  [{ rawName: 'constructor', reps: 2 }, '2 constructor'],
  [buildLine('thruster', { repScheme: [5, 3] }), '5-3 Thrusters'],
  [buildLine('row', { calories: 15, alternateQuantity: 12 }), '15/12 cal Row'],
  [buildLine('run', { reps: 4, distanceM: 400 }), '4 × 400 m Run'],
  [buildLine('burpee', { isMaxEffort: true, durationSec: 45 }), 'Max 45 s Burpees'],
  [{ rawName: 'descansa', lineType: 'rest', durationSec: 90 }, '1:30 Rest'],
  [{ rawName: 'Zorbax', movementId: 'removed-id' }, 'Zorbax'],
])('%j is formatted as %s', (line, expected) => {
  expect(formatLine(line, 'en')).toBe(expected);
});

test("a Spanish name agrees with its quantity or with the part's scheme", () => {
  expect(formatLine(buildLine('run', { distanceM: 400 }), 'es')).toBe('400 m Carrera');
  expect(formatBoardName(buildLine('strict-pull-up'), 'es', [21, 15, 9])).toBe('Pull-ups estrictos');
});

test('each board name belongs to a catalog name and is read back as the same movement', () => {
  const mismatches = Object.entries({ ...NOUN_NAMES, ...PLURAL_NAMES }).filter(([name, boardName]) => {
    const movement = MOVEMENTS.find(({ nameEs, nameEn }) => name === nameEs || name === nameEn);
    return !movement || matchMovementId(boardName) !== movement.id;
  });
  expect(mismatches).toEqual([]);
});

test('a line is unknown when it is neither a rest nor a dictionary movement', () => {
  const lines = [{ rawName: 'x' }, buildLine('removed-id'), buildLine('run'), { lineType: 'rest' }];
  expect(lines.map(isUnknownMovement)).toEqual([true, true, false, false]);
});

test.each([
  [{}, '', ''],
  [POUND_PAIR, '95/65 lb', '22.5/15 kg'],
  [{ loadKg: 20, implementCount: 2 }, '2 × 20 kg', '2 × 10 kg'],
  [{ loadPercent: 75 }, '75%', ''],
  [SET_LOADS, '60 kg, 80 kg', '30 kg, 40 kg'],
  [{ ...SET_LOADS, scaledLoadKg: 35 }, '60 kg, 80 kg', '35 kg'],
])('the load %j is "%s" as Rx and "%s" for a beginner', (fields, expectedRx, expectedScaled) => {
  const line = buildLine('thruster', fields);
  expect(formatRxLoad(line)).toBe(expectedRx);
  expect(formatScaledLoad(line, buildPart(), { ...DEFAULT_PROFILE_VALUES, level: 'beginner' })).toBe(
    expectedScaled,
  );
});

test("the Rx load is converted only when it is not in the athlete's unit", () => {
  expect(formatConvertedLoad(POUND_PAIR, { loadUnit: 'kg' })).toBe('43/29.5 kg');
  expect(formatConvertedLoad(POUND_PAIR, { loadUnit: 'kg', loadCategory: 'women' })).toBe('29.5 kg');
  expect(formatConvertedLoad(POUND_PAIR, { loadUnit: 'lb' })).toBe('');
  expect(formatConvertedLoad(SET_LOADS, { loadUnit: 'lb' })).toBe('132 lb, 176 lb');
});
