import type { Equipment, Movement } from '@/lib/movements/types';
import type { LoadUnit } from '@/lib/units/load';

/** `customaryLoads` lists the loads that boxes prescribe without a unit: the heavier one of a pair. */
export type Implement = { equipment: Equipment; pattern: RegExp; customaryLoads: Record<LoadUnit, number[]> };

const createRange = (first: number, last: number, step: number) =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

const BALL_LOADS = { kg: [3, 4, 5, 6, 7, 8, 9, 12], lb: [14, 16, 20, 25, 30, 40, 50] };

export const IMPLEMENTS: readonly Implement[] = [
  {
    equipment: 'dumbbells',
    pattern: /\b(dbs?|dumb+ells?|mancuernas?)\b/,
    customaryLoads: { kg: [10, 12, 15, 16, 20, 22, 23, 24, 32], lb: createRange(35, 100, 5) },
  },
  {
    equipment: 'kettlebell',
    pattern: /\b(kb|kettlebells?|pesas? rusas?)\b/,
    customaryLoads: { kg: createRange(8, 32, 4), lb: [26, 35, 44, 45, 50, 53, 55, 62, 70, 72] },
  },
  {
    equipment: 'sandbag',
    pattern: /\b(sandbags?|costal|saco)\b/,
    customaryLoads: { kg: [10, 15, 20, 30], lb: [100, 150, 200] },
  },
  {
    equipment: 'barbell',
    pattern: /\b(bb|barbells?)\b|^bar$|(^|con )barra\b/,
    customaryLoads: {
      kg: [...createRange(20, 140, 10), 25, 34, 35, 42, 43, 48, 52, 61, 83, 84, 93, 102, 111, 143],
      lb: createRange(45, 495, 10),
    },
  },
  { equipment: 'wallBall', pattern: /^(med ?)?(ball|balon|pelota|bola)$/, customaryLoads: BALL_LOADS },
  { equipment: 'slamBall', pattern: /^d ?ball$/, customaryLoads: BALL_LOADS },
  {
    equipment: 'sled',
    pattern: /^(sled|trineo)$/,
    customaryLoads: { kg: [78, 102, 103, 152, 153, 202], lb: createRange(225, 495, 10) },
  },
];

/** Box heights in inches and in centimetres. */
export const BOX_HEIGHTS = new Set([12, 16, 18, 20, 24, 30, 36, 40, 48, 50, 60, 75]);

export const MAX_IMPLEMENT_COUNT = 2;

/** Returns the implement that carries the load of `movement`; undefined for a movement without a load. */
export function findImplement(movement: Movement | undefined): Implement | undefined {
  if (!movement || movement.category === 'bodyweight') return undefined;
  return IMPLEMENTS.find(({ equipment }) => movement.equipment.includes(equipment));
}
