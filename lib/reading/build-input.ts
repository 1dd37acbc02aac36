import { SELECTABLE_EQUIPMENT } from '@/lib/movements/types';

import type { BuildInput } from './parse-request';

type Selection = BuildInput['equipment'];

export const DEFAULT_BUILD_INPUT: BuildInput = { minutes: 30, equipment: ['none'] };

/** Toggles `choice`. The result holds `none` exactly when it holds no equipment. */
export function toggleEquipment(selection: Selection, choice: Selection[number]): Selection {
  const equipment = SELECTABLE_EQUIPMENT.filter((item) => selection.includes(item) !== (item === choice));
  return choice === 'none' || equipment.length === 0 ? ['none'] : equipment;
}
