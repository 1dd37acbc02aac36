import type { Equipment, MovementCategory, MovementPattern } from '@/lib/movements/types';

/** Comma-separated words, without accents, that find every movement of a category, equipment or pattern. */
export const SEARCH_KEYWORDS: Partial<Record<MovementCategory | Equipment | MovementPattern, string>> = {
  olympic: 'olympic, weightlifting, olimpico, halterofilia',
  gymnastics: 'gymnastics, gimnastico, gimnasia',
  core: 'core, abs, abdomen',
  cardio: 'cardio',
  drills: 'drill, tecnica',
  mobility: 'mobility, stretch, warmup, movilidad, estiramiento, calentamiento',
  barbell: 'barbell, barra',
  dumbbells: 'dumbbell',
  kettlebell: 'kettlebell, pesa, rusa',
  rings: 'ring',
  jumpRope: 'rope, cuerda',
  box: 'box',
  band: 'band, liga',
};
