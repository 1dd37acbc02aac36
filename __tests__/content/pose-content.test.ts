import { DRAWING_TABLES } from '@/content/poses';
import { BARBELL, PLATE_RADIUS } from '@/content/poses/props/equipment';
import { BAR_HEIGHT, PULL_UP_BAR } from '@/content/poses/props/rig';
import { createCapsule } from '@/content/poses/shapes';
import { getHeadShapes, getLimbShapes } from '@/lib/drawings/figure-shapes';
import { findDrawing } from '@/lib/drawings/find-drawing';
import { getSpineTransform } from '@/lib/drawings/spine';
import { findThumbnail } from '@/lib/drawings/still';
import { MOVEMENTS } from '@/lib/movements/catalog';

import { getCapsuleDistance, sampleMovement } from '../support/drawings';

const movementIds = MOVEMENTS.map(({ id }) => id);

const findIdsWithProp = (prop) => movementIds.filter((id) => findDrawing(id).props?.includes(prop));
const getSkeletons = (movementId) => sampleMovement(movementId).frames.map(({ skeleton }) => skeleton);

function findDuplicates(getValue) {
  const values = movementIds.map((id) => JSON.stringify(getValue(id)));
  return movementIds.filter(
    (_, index) => values.indexOf(values[index]) !== values.lastIndexOf(values[index]),
  );
}

/** Returns the distance in centimetres from `point` to the head, the torso or the near leg. */
function getBodyDistance(skeleton, point) {
  const [hip, waist, shoulder] = [0, 0.5, 1].map(
    (fraction) => getSpineTransform(skeleton.pose, fraction).origin,
  );
  const capsules = [
    ...getHeadShapes(skeleton),
    ...getLimbShapes(skeleton, 'nearLeg'),
    createCapsule(hip, waist, 9),
    createCapsule(waist, shoulder, 9),
  ];
  return Math.min(...capsules.map((capsule) => getCapsuleDistance(point, capsule)));
}

describe('the set of drawings', () => {
  it('has exactly the movements of the catalog', () => {
    const drawnIds = Object.values(DRAWING_TABLES).flatMap((getTable) => Object.keys(getTable()));
    expect(drawnIds.sort()).toEqual([...movementIds].sort());
  });

  it('repeats no animation', () => {
    const getUntimedAnimation = (id) => {
      const { keyframes, props, isOneWay } = findDrawing(id);
      return [keyframes.map(([pose]) => pose), props, isOneWay];
    };
    expect(findDuplicates(getUntimedAnimation)).toEqual([]);
  });

  it('repeats no thumbnail', () => {
    expect(findDuplicates(findThumbnail)).toEqual([]);
  });

  it('shows equipment in the accent colour for each movement that needs some', () => {
    const showsEquipment = (id) => findThumbnail(id).paths.some(({ paint }) => paint === 'equipmentNear');
    expect(MOVEMENTS.filter(({ id, equipment }) => equipment.length > 0 && !showsEquipment(id))).toEqual([]);
  });

  it('draws every thumbnail with at most 9 paths', () => {
    expect(movementIds.filter((id) => findThumbnail(id).paths.length > 9)).toEqual([]);
  });
});

describe('technique', () => {
  it.each(findIdsWithProp(BARBELL[0]))('%s keeps the barbell outside the body', (movementId) => {
    const { frames } = sampleMovement(movementId);
    expect(
      frames.find(({ skeleton }) => getBodyDistance(skeleton, skeleton.nearArm.tip) < 0)?.label,
    ).toBeUndefined();
  });

  it.each(findIdsWithProp(PULL_UP_BAR[0]))('%s keeps the body off the pull-up bar', (movementId) => {
    const { frames } = sampleMovement(movementId);
    expect(
      frames.find(({ skeleton }) => getBodyDistance(skeleton, [0, BAR_HEIGHT]) < 0)?.label,
    ).toBeUndefined();
  });

  it.each(Object.keys(DRAWING_TABLES.olympic()))(
    '%s keeps the bar within 20 cm of the midfoot line',
    (movementId) => {
      const midfootX = 6;
      const offsets = getSkeletons(movementId).map(({ nearArm }) => Math.abs(nearArm.tip[0] - midfootX));
      expect(Math.max(...offsets)).toBeLessThan(20);
    },
  );

  const isCaughtBelowParallel = (movementId) =>
    getSkeletons(movementId).some(
      ({ nearArm, nearLeg }) => nearArm.tip[1] > nearArm.root[1] && nearLeg.root[1] < nearLeg.middle[1],
    );

  it.each(movementIds.filter((id) => /(power|muscle)-(clean|snatch)/.test(id)))(
    '%s is caught above parallel',
    (movementId) => {
      expect(isCaughtBelowParallel(movementId)).toBe(false);
    },
  );

  it.each(movementIds.filter((id) => /squat-(clean|snatch)/.test(id)))(
    '%s is caught below parallel',
    (movementId) => {
      expect(isCaughtBelowParallel(movementId)).toBe(true);
    },
  );

  it.each(movementIds.filter((id) => id.startsWith('hang-')))(
    '%s keeps the bar above the knee',
    (movementId) => {
      expect(
        getSkeletons(movementId).every(({ nearArm, nearLeg }) => nearArm.tip[1] > nearLeg.middle[1]),
      ).toBe(true);
    },
  );

  it.each(['clean', 'power-clean', 'snatch', 'power-snatch', 'deadlift'])(
    '%s starts with the plates on the ground',
    (movementId) => {
      expect(getSkeletons(movementId)[0].nearArm.tip[1]).toBeCloseTo(PLATE_RADIUS, 1);
    },
  );
});
