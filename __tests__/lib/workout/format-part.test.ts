import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { formatPartName, formatPartSettings } from '@/lib/workout/format-part';
import { formatSlotName, getLineSections } from '@/lib/workout/line-sections';
import { deriveTitle } from '@/lib/workout/title';

test.each([
  ['forTime', {}, ''],
  ['forTime', { rounds: 1 }, '1 round'],
  ['forTime', { rounds: 3, timeCapSec: 900 }, '3 rounds · cap 15:00'],
  ['forTime', { rounds: 3, repScheme: [21, 15, 9] }, '21-15-9'],
  ['amrap', { timeCapSec: 240, repeatCount: 3, repeatRestSec: 120 }, '4:00 · 3 blocks · 2:00 between blocks'],
  ['amrap', { timeCapSec: 480, repIncrement: 3 }, '8:00 · +3 per round'],
  ['emom', { rounds: 5, workSec: 180 }, '15:00 · every 3:00'],
  ['emom', { workSec: 60, repIncrement: 1 }, '+1 per round · every 1:00 · until failure'],
  ['tabata', {}, '8 rounds · work 0:20 · rest 0:10'],
  ['strength', { rounds: 5 }, '5 sets'],
])('%s with %j is formatted as "%s"', (format, settings, expected) => {
  expect(formatPartSettings({ format, settings }, 'en')).toBe(expected);
});

test('a part is named by its position and its label or format', () => {
  expect(formatPartName(buildPart({ order: 0 }), 'es')).toBe('1. Por tiempo');
  expect(formatPartName(buildPart({ order: 1, label: 'Metcon' }), 'es')).toBe('2. Metcon');
  expect(formatPartName(buildPart({ order: 1, label: 'B · Metcon' }), 'es')).toBe('B · Metcon');
});

test('a slot is a minute only when its interval lasts one', () => {
  expect(formatSlotName(0, { format: 'emom', settings: {} }, 'en')).toBe('Minute 1');
  expect(formatSlotName(1, { format: 'emom', settings: { workSec: 90 } }, 'en')).toBe('Interval 2');
});

test('a line without a slot in an alternating EMOM belongs to every interval', () => {
  const lines = [buildLine('row', { intervalIndex: 0 }), buildLine('burpee')];
  expect(getLineSections(buildPart({ format: 'emom', lines }), 'en')).toEqual([
    { heading: 'Minute 1', startIndex: 0, lines: [lines[0]] },
    { heading: 'Every interval', startIndex: 1, lines: [lines[1]] },
  ]);
});

test('a derived title lists three distinct movements and fits the title limit', () => {
  const lines = [
    { rawName: '', lineType: 'rest' },
    ...['run', 'burpee', 'run', 'row', 'thruster'].map((id) => buildLine(id)),
  ];
  expect(deriveTitle([buildPart({ lines })], 'en')).toBe('For Time: Run, Burpee, Row +1');
  expect(deriveTitle([buildPart({ lines: [{ rawName: 'x'.repeat(200) }] })], 'en')).toHaveLength(120);
});
