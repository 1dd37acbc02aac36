import { buildPart } from '@/__tests__/support/workouts';
import { canAddLine, createLine, moveLine, removeLine, writeLine } from '@/lib/workout/edit-lines';

const buildSlotLine = (rawName, intervalIndex) => ({ rawName, intervalIndex });
const buildGroupLine = (rawName, groupIndex, groupRoundCount) => ({ rawName, groupIndex, groupRoundCount });

const SLOT_LINES = [
  buildSlotLine('a', 0),
  buildSlotLine('b', 1),
  buildSlotLine('c', 2),
  buildSlotLine('d', 2),
];
const GROUP_LINES = [
  { rawName: 'a' },
  buildGroupLine('b', 0, 3),
  buildGroupLine('c', 0, 3),
  { rawName: 'd' },
];

function writeToGroupLines(line, lineIndex, targetPartIndex = 0) {
  const draft = {
    parts: [buildPart({ lines: GROUP_LINES }), buildPart({ lines: [buildGroupLine('x', 0, 5)] })],
  };
  return writeLine(line, { partIndex: 0, lineIndex, targetPartIndex })(draft).parts.map((part) => part.lines);
}

test('a part holds at most 60 lines', () => {
  expect([59, 60].map((length) => canAddLine({ lines: Array(length) }))).toEqual([true, false]);
});

test('a new line takes the next slot only when the lines alternate', () => {
  expect(createLine(SLOT_LINES)).toEqual(buildSlotLine('', 3));
  expect(createLine(GROUP_LINES)).toEqual({ rawName: '' });
});

test('removing the only line of a slot closes the gap', () => {
  expect(removeLine(SLOT_LINES, 1)).toEqual([
    buildSlotLine('a', 0),
    buildSlotLine('c', 1),
    buildSlotLine('d', 1),
  ]);
  expect(removeLine(SLOT_LINES, 3)).toEqual(SLOT_LINES.slice(0, 3));
});

test('two moved lines exchange their slots', () => {
  expect(moveLine(SLOT_LINES, 1, -1)).toEqual([
    buildSlotLine('b', 0),
    buildSlotLine('a', 1),
    ...SLOT_LINES.slice(2),
  ]);
});

test.each([
  [0, 1, 'bcad'],
  [1, 1, 'acbd'],
  [2, 1, 'adbc'],
  [0, -1, 'abcd'],
])('moving line %d by %d keeps the inner rounds contiguous: %s', (lineIndex, offset, expected) => {
  expect(moveLine(GROUP_LINES, lineIndex, offset).map((line) => line.rawName)).toEqual([...expected]);
});

test('a changed round count applies to the whole group', () => {
  const [lines] = writeToGroupLines(buildGroupLine('b', 0, 4), 1);
  expect(lines.map((line) => line.groupRoundCount)).toEqual([undefined, 4, 4, undefined]);
});

test('a line joins an adjacent group with its round count, starts another, or leaves its group', () => {
  expect(writeToGroupLines({ rawName: 'd', groupRoundCount: 3 }, 3)[0][3].groupIndex).toBe(0);
  expect(writeToGroupLines({ rawName: 'd', groupRoundCount: 2 }, 3)[0][3].groupIndex).toBe(1);
  expect(writeToGroupLines({ rawName: 'c', groupIndex: 0 }, 2)[0].slice(1, 3)).toEqual([
    GROUP_LINES[1],
    { rawName: 'c' },
  ]);
});

test('a line that moves to another part does not alter the groups there', () => {
  expect(writeToGroupLines(GROUP_LINES[1], 1, 1)).toEqual([
    GROUP_LINES.toSpliced(1, 1),
    [buildGroupLine('x', 0, 5), buildGroupLine('b', 1, 3)],
  ]);
});
