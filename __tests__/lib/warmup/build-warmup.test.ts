import * as fc from 'fast-check';

import { MOVEMENTS } from '@/lib/movements/catalog';
import { hasEquipmentFor } from '@/lib/movements/equipment';
import { DEFAULT_PROFILE_VALUES, LEVELS } from '@/lib/profile/schema';
import { convertFromKg, convertToKg } from '@/lib/units/load';
import { buildWarmup } from '@/lib/warmup/build-warmup';
import { WARMUP_STAGES, warmupDrillSchema } from '@/lib/warmup/schema';
import { listMovements } from '@/lib/workout/list-movements';

import { getBundledDraft } from '../../support/bundled-workouts';
import { buildLine, buildPart } from '../../support/workouts';

const buildDrills = (parts, profile = {}, source = 'text') =>
  buildWarmup({ title: 'Test', parts, source }, { ...DEFAULT_PROFILE_VALUES, ...profile });
const buildParts = (...lines) => [buildPart({ lines, settings: {} })];
const listIds = (drills) => drills.map(({ movementId }) => movementId);
const buildRampSets = (parts, profile) => buildDrills(parts, profile).filter(({ stage }) => stage === 'ramp');
const sumDurations = (drills) => drills.reduce((totalSec, drill) => totalSec + drill.durationSec, 0);

test('any workout gets 6 to 12 minutes of distinct drills, in stage order, with its own equipment', () => {
  const lineArbitrary = fc.record(
    {
      movementId: fc.constantFrom(undefined, ...MOVEMENTS.map(({ id }) => id)),
      reps: fc.integer({ min: 1, max: 50 }),
      loadKg: fc.double({ min: 0.5, max: 250, noNaN: true }),
      loadPercent: fc.integer({ min: 1, max: 110 }),
    },
    { requiredKeys: ['movementId'] },
  );
  const partsArbitrary = fc.array(
    fc.array(lineArbitrary, { maxLength: 5 }).map((lines) => buildPart({ lines })),
    { minLength: 1, maxLength: 3 },
  );
  const profileArbitrary = fc.record({
    level: fc.constantFrom(...LEVELS),
    loadUnit: fc.constantFrom('kg', 'lb'),
  });
  fc.assert(
    fc.property(partsArbitrary, profileArbitrary, (parts, profile) => {
      const drills = buildDrills(parts, profile);
      expect(warmupDrillSchema.array().parse(drills)).toEqual(buildDrills(parts, profile));
      expect(sumDurations(drills)).toBeGreaterThanOrEqual(360);
      expect(sumDurations(drills)).toBeLessThanOrEqual(720);
      expect(drills.filter(({ durationSec }) => durationSec < 30 || durationSec > 120)).toEqual([]);

      const stageIndexes = drills.map(({ stage }) => WARMUP_STAGES.indexOf(stage));
      expect(stageIndexes).toEqual([...stageIndexes].sort());
      expect(stageIndexes).toEqual(expect.arrayContaining([0, 1, 2]));

      const rowIds = listIds(
        drills.filter(
          (drill, index) => drill.stage !== 'ramp' || drills[index + 1]?.movementId !== drill.movementId,
        ),
      );
      expect([...new Set(rowIds)]).toEqual(rowIds);
      const equipment = listMovements(parts).flatMap((movement) => movement.equipment);
      expect(rowIds.filter((id) => !hasEquipmentFor(id, equipment))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('a snatch day and a running day share at most one drill', () => {
  const snatchIds = listIds(buildDrills(getBundledDraft('Isabel').parts));
  const runIds = listIds(buildDrills(buildParts(buildLine('run', { distanceM: 5000 }))));
  expect(snatchIds).toEqual(expect.arrayContaining(['lat-stretch', 'muscle-snatch', 'overhead-squat']));
  expect(runIds).toEqual(expect.arrayContaining(['run', 'leg-swing', 'a-skip']));
  expect(runIds.filter((id) => snatchIds.includes(id)).length).toBeLessThanOrEqual(1);
});

test('a beginner stays off the wall before handstand push-ups', () => {
  const parts = buildParts(buildLine('handstand-push-up'));
  expect(listIds(buildDrills(parts, { level: 'advanced' }))).toContain('handstand-hold');
  const beginnerIds = listIds(buildDrills(parts, { level: 'beginner' }));
  expect(beginnerIds).not.toContain('handstand-hold');
  expect(beginnerIds).toContain('plank');
});

test.each([
  [7, 3],
  [19, 6],
  [60, 10],
])('a built session with %i minutes of work warms up for %i', (workMinutes, expectedMinutes) => {
  const parts = [buildPart({ format: 'amrap', settings: { timeCapSec: workMinutes * 60 } })];
  expect(sumDurations(buildDrills(parts, {}, 'generated'))).toBe(expectedMinutes * 60);
});

describe('ramp', () => {
  const listLoads = (parts, profile) =>
    buildRampSets(parts, profile).map(({ loadKg, loadPercent }) => loadKg ?? `${loadPercent}%`);
  const buildSquatParts = (fields) => buildParts(buildLine('back-squat', fields));

  test.each([
    [{ loadKg: 100, alternateLoadKg: 70 }, { level: 'advanced', loadCategory: 'men' }, [50, 75, 100]],
    [{ loadKg: 100, alternateLoadKg: 70 }, { level: 'beginner', loadCategory: 'women' }, [17.5, 27.5, 35]],
    [{ loadKg: 100, scaledLoadKg: 62 }, {}, [30, 47.5, 62]],
    [{ loadKg: 20 }, { level: 'advanced' }, [20]],
    [{ setPrescriptions: [{ loadKg: 80 }, { loadKg: 120 }] }, { level: 'advanced' }, [40, 60, 80]],
    [{ loadPercent: 70 }, {}, ['35%', '55%', '70%']],
    [{ loadPercent: 72 }, {}, ['35%', '55%', '72%']],
    [{ loadPercent: 100 }, {}, ['40%', '60%', '80%']],
    [{}, {}, ['30%', '45%', '60%']],
  ])('of %j for %j is %j', (fields, profile, expectedLoads) => {
    expect(listLoads(buildSquatParts(fields), profile)).toEqual(expectedLoads);
  });

  test('keeps both loads of a pair until the athlete has a load category', () => {
    expect(buildRampSets([buildPart()], { level: 'advanced' }).at(-1)).toMatchObject({
      loadKg: 43,
      alternateLoadKg: 30,
    });
  });

  test('uses whole plates in pounds', () => {
    const loadsKg = listLoads(buildSquatParts({ loadKg: convertToKg(220, 'lb') }), {
      level: 'advanced',
      loadUnit: 'lb',
    });
    expect(loadsKg.map((loadKg) => convertFromKg(loadKg, 'lb'))).toEqual([110, 165, 220]);
  });

  test('does not scale race loads, and gives a sled no reps', () => {
    const sledSets = buildRampSets(getBundledDraft('Hyrox Men Open').parts, { level: 'beginner' }).filter(
      ({ movementId }) => movementId === 'sled-push',
    );
    expect(sledSets.at(-1)).toMatchObject({ loadKg: 152, reps: undefined });
  });

  test.each([
    ['DT', 'hang-power-clean'],
    ['Obsidiana', 'front-squat'],
    ['Karen', 'wall-ball'],
  ])('of %s is for the %s', (title, expectedId) => {
    expect(new Set(listIds(buildRampSets(getBundledDraft(title).parts)))).toEqual(new Set([expectedId]));
  });

  test('ends with no more reps than a working set', () => {
    expect(buildRampSets(buildSquatParts({ reps: 1, loadKg: 150 })).at(-1).reps).toBe(1);
  });
});
