import { COMMON_MOVEMENT_IDS, HYROX_MOVEMENT_IDS } from '@/content/movements/collections';

import { MOVEMENTS, findMovements } from './catalog';
import { searchMovements } from './search';
import { MOVEMENT_CATEGORIES, type Movement, type MovementCategory } from './types';

export const MOVEMENT_FILTERS = ['all', 'hyrox', ...MOVEMENT_CATEGORIES] as const;

export type MovementFilter = (typeof MOVEMENT_FILTERS)[number];

/** A row of the dictionary: a movement, or the heading of the movements that follow it. */
export type BrowserItem = Movement | MovementCategory | 'common';

function listAllSections(): BrowserItem[] {
  const otherMovements = MOVEMENTS.filter(({ id }) => !COMMON_MOVEMENT_IDS.includes(id));
  return [
    'common',
    ...findMovements(COMMON_MOVEMENT_IDS),
    ...MOVEMENT_CATEGORIES.flatMap((category) => [
      category,
      ...otherMovements.filter((movement) => movement.category === category),
    ]),
  ];
}

/** Returns the rows for `query` within `filter`. Only the complete list has headings. */
export function listBrowserItems(query: string, filter: MovementFilter): BrowserItem[] {
  const hasQuery = query.trim() !== '';
  if (filter === 'all') return hasQuery ? searchMovements(query) : listAllSections();
  const filteredMovements =
    filter === 'hyrox'
      ? findMovements(HYROX_MOVEMENT_IDS)
      : MOVEMENTS.filter(({ category }) => category === filter);
  return hasQuery
    ? searchMovements(query).filter((movement) => filteredMovements.includes(movement))
    : filteredMovements;
}
