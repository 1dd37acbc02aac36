import { estimateDurationSec } from '@/lib/workout/estimate-duration';

import { getBundledDraft } from '../../support/bundled-workouts';
import { buildLine, buildPart } from '../../support/workouts';

/** One minute with its transition. */
const buildMinuteLine = (fields) => buildLine('plank', { durationSec: 55, ...fields });

test.each([
  ['amrap', { timeCapSec: 720 }, 720],
  ['amrap', { timeCapSec: 240, repeatCount: 3, repeatRestSec: 60 }, 840],
  ['amrap', {}, 900],
  ['emom', { rounds: 10 }, 600],
  ['emom', { rounds: 5, workSec: 180 }, 900],
  ['emom', { workSec: 60, repIncrement: 1 }, 900],
  ['tabata', {}, 240],
  ['intervals', { rounds: 6, workSec: 40, restSec: 20 }, 360],
  ['intervals', { rounds: 4, restSec: 30 }, 330],
  ['strength', { rounds: 3 }, 420],
  ['strength', { timeCapSec: 900 }, 900],
  ['forTime', { rounds: 10 }, 600],
  ['forTime', { rounds: 10, timeCapSec: 480 }, 480],
  ['forTime', { rounds: 10, timeCapSec: 720 }, 720],
  ['forTime', { rounds: 10, timeCapSec: 3600 }, 900],
])('%s with %j takes %i s', (format, settings, expectedSec) => {
  expect(estimateDurationSec([{ format, settings, lines: [buildMinuteLine()] }])).toBe(expectedSec);
});

test('a buy-in counts once and inner rounds multiply', () => {
  const lines = [
    buildMinuteLine({ lineType: 'buyIn' }),
    buildMinuteLine({ groupIndex: 0, groupRoundCount: 2 }),
  ];
  expect(estimateDurationSec([buildPart({ settings: { rounds: 3 }, lines })])).toBe(7 * 60);
});

test('an unknown movement counts at a body-weight pace', () => {
  const estimateLine = (line) => estimateDurationSec([buildPart({ lines: [line] })]);
  expect(estimateLine({ rawName: 'Frog hop' })).toBe(estimateLine(buildLine('push-up')));
});

test.each([
  ['Fran', 4, 8],
  ['Helen', 10, 14],
  ['Murph', 40, 60],
  ['Hyrox Men Open', 75, 100],
])('%s takes %i to %i minutes', (title, minMinutes, maxMinutes) => {
  const minutes = estimateDurationSec(getBundledDraft(title).parts) / 60;
  expect(minutes).toBeGreaterThan(minMinutes);
  expect(minutes).toBeLessThan(maxMinutes);
});
