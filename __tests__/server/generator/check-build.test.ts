import { isBuildAcceptable } from '@/server/generator/check-build';

import { buildLine, buildPart } from '../../support/workouts';

const REQUEST = {
  kind: 'build',
  minutes: 20,
  equipment: ['pullUpBar'],
  language: 'en',
  profile: { sport: 'crossfit', level: 'beginner', goal: 'conditioning' },
};

function checkPart(fields) {
  const lines = [
    buildLine('jumping-pull-up', { reps: 5 }),
    { rawName: 'Rest', lineType: 'rest', durationSec: 30 },
  ];
  const part = buildPart({ format: 'amrap', settings: { timeCapSec: 900 }, lines, ...fields });
  return isBuildAcceptable({ title: 'Test', parts: [part] }, REQUEST);
}

test('accepts a session that fits with its warm-up', () => {
  expect(checkPart({})).toBe(true);
});

test.each([
  ['no time for the warm-up', { settings: { timeCapSec: 1200 } }],
  ['too little work', { settings: { timeCapSec: 600 } }],
  ['a cap that its work does not fill', { format: 'forTime' }],
  ['missing equipment', { lines: [buildLine('row')] }],
  ['a load and nothing to lift', { lines: [buildLine('lunge', { loadKg: 20 })] }],
  ['an unknown movement', { lines: [{ rawName: 'Battle ropes' }] }],
  ['muscle-ups for a beginner', { lines: [buildLine('bar-muscle-up')] }],
  ['no movement', { lines: [] }],
])('rejects %s', (_, fields) => {
  expect(checkPart(fields)).toBe(false);
});
