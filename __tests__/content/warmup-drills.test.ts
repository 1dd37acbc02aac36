import { SECONDS_PER_METER, SECONDS_PER_REP } from '@/content/movements/paces';
import { WARMUP_DOSES } from '@/content/movements/warmup-doses';
import { WARMUP_DRILLS_BY_MOVEMENT } from '@/content/movements/warmup-drills';
import { findMovement, MOVEMENTS } from '@/lib/movements/catalog';
import { hasEquipmentFor } from '@/lib/movements/equipment';

const doseIds = Object.values(WARMUP_DOSES).flatMap((doses) => doses.map(({ id }) => id));

test('every catalog movement has at least two drills that its own equipment allows', () => {
  expect(Object.keys(WARMUP_DRILLS_BY_MOVEMENT).sort()).toEqual(MOVEMENTS.map(({ id }) => id).sort());
  const countUsableDrills = ({ id, equipment }) =>
    WARMUP_DRILLS_BY_MOVEMENT[id].filter((drillId) => drillId !== id && hasEquipmentFor(drillId, equipment))
      .length;
  expect(MOVEMENTS.filter((movement) => countUsableDrills(movement) < 2)).toEqual([]);
});

test('every drill has exactly one dose and is listed once per movement', () => {
  expect(new Set(doseIds).size).toBe(doseIds.length);
  for (const drillIds of Object.values(WARMUP_DRILLS_BY_MOVEMENT)) {
    expect(doseIds).toEqual(expect.arrayContaining(drillIds));
    expect([...new Set(drillIds)]).toEqual(drillIds);
  }
});

test('doses and paces refer to catalog movements', () => {
  const ids = [...doseIds, ...Object.keys(SECONDS_PER_REP), ...Object.keys(SECONDS_PER_METER)];
  expect(ids.filter((id) => !findMovement(id))).toEqual([]);
});

test('a beginner substitute is a drill of the same stage that has no substitute itself', () => {
  for (const doses of Object.values(WARMUP_DOSES)) {
    const basicIds = doses.filter(({ beginnerId }) => !beginnerId).map(({ id }) => id);
    expect(basicIds).toEqual(expect.arrayContaining(doses.flatMap(({ beginnerId }) => beginnerId ?? [])));
  }
});
