import type { LocalizedText } from '@/lib/text/language';

export const PART_LABELS = {
  skill: { es: 'Técnica', en: 'Skill' },
  strength: { es: 'Fuerza del día', en: "Today's strength" },
  secondStrength: { es: 'Fuerza complementaria', en: 'Secondary strength' },
  accessory: { es: 'Accesorios', en: 'Accessories' },
  metcon: { es: 'WOD', en: 'WOD' },
  secondMetcon: { es: 'Segundo WOD', en: 'Second WOD' },
  cardio: { es: 'Cardio', en: 'Cardio' },
  core: { es: 'Core', en: 'Core' },
  cooldown: { es: 'Vuelta a la calma', en: 'Cool-down' },
} satisfies Record<string, LocalizedText>;
