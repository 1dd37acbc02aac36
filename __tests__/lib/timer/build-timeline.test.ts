import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { buildTimeline } from '@/lib/timer/build-timeline';
import { formatLineQuantity } from '@/lib/workout/format-line';

const buildRest = (fields) => ({ rawName: 'rest', lineType: 'rest', ...fields });

/** Describes up to `maxCount` segments of each block after the lead-in. */
function describeSegments(format, settings, lines, maxCount = 50, loadCategory) {
  const { blocks } = buildTimeline(buildPart({ format, settings, lines }), loadCategory);
  return blocks
    .slice(1)
    .flatMap((block) => Array.from({ length: maxCount }, (_, index) => block.getSegment(index) ?? []).flat())
    .map(({ phase, lines, durationMs }) => {
      const text = lines
        .map((line) => `${formatLineQuantity(line, 'en')} ${line.rawName}`.trim())
        .join(' + ');
      return (text || phase) + (durationMs ? ` (${durationMs / 1000})` : '');
    });
}

const getWorkBlock = (format, settings, lines = []) =>
  buildTimeline(buildPart({ format, settings, lines })).blocks[1];

describe('For Time', () => {
  test('the part scheme applies only to lines without a quantity or a scheme of their own', () => {
    const lines = [
      buildLine('a'),
      buildLine('b', { repScheme: [1, 2] }),
      buildLine('run', { distanceM: 200 }),
    ];
    expect(describeSegments('forTime', { repScheme: [21, 15], restSec: 30 }, lines)).toEqual([
      '21 a + 1 b + 200 m run',
      'rest (30)',
      '15 a + 2 b + 200 m run',
    ]);
  });

  test('fewer rounds than scheme entries repeat the whole scheme', () => {
    expect(describeSegments('forTime', { rounds: 2, repScheme: [3, 2, 1] }, [buildLine('a')]).join()).toBe(
      '3 a,2 a,1 a,3 a,2 a,1 a',
    );
  });

  test('buy-in and cash-out run once, and the last round has no trailing rest', () => {
    const lines = [
      buildLine('in', { lineType: 'buyIn', reps: 50 }),
      buildLine('a', { reps: 5 }),
      buildRest({ durationSec: 60 }),
      buildLine('out', { lineType: 'cashOut', reps: 9 }),
    ];
    expect(describeSegments('forTime', { rounds: 2, restSec: 10 }, lines)).toEqual([
      '50 in',
      '5 a',
      'rest (60)',
      '5 a',
      '9 out',
    ]);
  });

  test('a chipper steps through each line and each inner round', () => {
    const group = { groupIndex: 0, groupRoundCount: 2 };
    const lines = [
      buildLine('a'),
      buildLine('b'),
      buildLine('c', group),
      buildLine('d', group),
      buildRest(),
      buildLine('e'),
    ];
    expect(describeSegments('forTime', {}, lines)).toEqual(['a', 'b', 'c + d', 'c + d', 'rest', 'e']);
  });

  test.each([
    [undefined, '15/12 cal row'],
    ['men', '15 cal row'],
    ['women', '12 cal row'],
  ])('load category %s selects %s', (loadCategory, expected) => {
    const lines = [buildLine('row', { calories: 15, alternateQuantity: 12 })];
    expect(describeSegments('forTime', {}, lines, 5, loadCategory)).toEqual([expected]);
  });
});

describe('AMRAP', () => {
  test('an open ladder continues past its scheme, beside a constant line', () => {
    const settings = { timeCapSec: 420, repScheme: [3, 6], repIncrement: 3 };
    expect(describeSegments('amrap', settings, [buildLine('a'), buildLine('b', { reps: 30 })], 4)).toEqual([
      '3 a + 30 b',
      '6 a + 30 b',
      '9 a + 30 b',
      '12 a + 30 b',
    ]);
  });

  test.each([
    { repeatCount: 2, repeatRestSec: 60 },
    { rounds: 2, restSec: 60 },
  ])('%o repeats the set with a rest between', (settings) => {
    const lines = [buildLine('in', { lineType: 'buyIn' }), buildLine('a')];
    expect(describeSegments('amrap', { timeCapSec: 240, ...settings }, lines, 3).join()).toBe(
      'in,a,a,rest (60),in,a,a',
    );
  });

  test('the cash-out follows the time cap', () => {
    expect(
      describeSegments(
        'amrap',
        { timeCapSec: 60 },
        [buildLine('a'), buildLine('out', { lineType: 'cashOut' })],
        2,
      ),
    ).toEqual(['a', 'a', 'out']);
  });
});

describe('fixed intervals', () => {
  test.each([
    ['emom', { rounds: 10, workSec: 90, restSec: 30 }, 900],
    ['emom', { timeCapSec: 600 }, 600],
    ['tabata', {}, 240],
    ['intervals', { rounds: 5, workSec: 40, restSec: 20 }, 300],
    ['intervals', { rounds: 5, workSec: 40, timeCapSec: 100 }, 100],
  ])('%s with %o lasts %d s', (format, settings, expectedSec) => {
    expect(getWorkBlock(format, settings).durationMs).toBe(expectedSec * 1000);
  });

  test.each([{ intervalIndex: 2 }, {}])(
    'an EMOM alternates its slots and a rest minute with %o',
    (restFields) => {
      const lines = [
        buildLine('b', { intervalIndex: 1 }),
        buildLine('a', { intervalIndex: 0 }),
        buildRest(restFields),
      ];
      expect(describeSegments('emom', { rounds: 4 }, lines)).toEqual([
        'a (60)',
        'b (60)',
        'rest (60)',
        'a (60)',
      ]);
    },
  );

  test.each([
    [0, ['rest (60)', 'a (60)', 'rest (60)']],
    [1, ['a (60)', 'rest (60)', 'a (60)']],
  ])('the movements take the other interval when only a rest has slot %d', (intervalIndex, expected) => {
    expect(describeSegments('emom', {}, [buildLine('a'), buildRest({ intervalIndex })], 3)).toEqual(expected);
  });

  test('a death by is open-ended and adds reps or calories', () => {
    expect(describeSegments('emom', { repIncrement: 1 }, [buildLine('a')], 300).at(-1)).toBe('300 a (60)');
    expect(describeSegments('emom', { repIncrement: 2 }, [buildLine('row', { calories: 6 })], 2)).toEqual([
      '6 cal row (60)',
      '8 cal row (60)',
    ]);
  });

  test('a Tabata alternates movements, unless each has eight rounds', () => {
    const listMovements = (rounds) =>
      describeSegments('tabata', { rounds, restSec: 0 }, [buildLine('a'), buildLine('b')])
        .map(([name]) => name)
        .join('');
    expect(listMovements(8)).toBe('abababab');
    expect(listMovements(16)).toBe('aaaaaaaabbbbbbbb');
  });

  test('a rest line gives the rest of intervals that have no restSec', () => {
    const lines = [buildLine('a'), buildRest({ durationSec: 15 })];
    expect(describeSegments('intervals', { rounds: 1, workSec: 45 }, lines)).toEqual(['a (45)', 'rest (15)']);
  });

  test('distance intervals end on a tap', () => {
    expect(
      describeSegments('intervals', { rounds: 2, restSec: 90 }, [buildLine('run', { distanceM: 400 })]),
    ).toEqual(['400 m run', 'rest (90)', '400 m run']);
  });

  test('stations with their own durations run on the clock', () => {
    const settings = { rounds: 2, workSec: 90, restSec: 20 };
    const lines = [buildLine('a', { durationSec: 60 }), buildLine('b', { durationSec: 30 })];
    expect(describeSegments('intervals', settings, lines)).toEqual([
      'a (60)',
      'b (30)',
      'rest (20)',
      'a (60)',
      'b (30)',
    ]);
    expect(getWorkBlock('intervals', settings, lines).durationMs).toBe(200_000);
  });
});

describe('strength', () => {
  test('a superset rests after its last movement, for 2:00 by default', () => {
    expect(
      describeSegments('strength', { rounds: 2 }, [buildLine('a', { reps: 5 }), buildLine('b', { reps: 8 })]),
    ).toEqual(['5 a', '8 b', 'rest (120)', '5 a', '8 b']);
  });

  test('lifts with their own schemes run one after another', () => {
    const lines = [buildLine('a', { repScheme: [5, 3] }), buildLine('b', { repScheme: [1, 1, 1] })];
    expect(describeSegments('strength', { restSec: 0 }, lines)).toEqual(['5 a', '3 a', '1 b', '1 b', '1 b']);
  });

  test('each set takes its prescription, and the last one repeats', () => {
    const block = getWorkBlock('strength', { rounds: 3, restSec: 0 }, [
      buildLine('a', { setPrescriptions: [{ loadKg: 60 }, { loadPercent: 80 }] }),
    ]);
    expect([0, 1, 2].map((index) => block.getSegment(index).lines[0])).toMatchObject([
      { loadKg: 60 },
      { loadKg: undefined, loadPercent: 80 },
      { loadPercent: 80 },
    ]);
  });
});

test('Hyrox has one segment per run and station', () => {
  expect(describeSegments('hyrox', { rounds: 2 }, [buildLine('run'), buildLine('row')])).toEqual([
    'run',
    'row',
    'run',
    'row',
  ]);
});
