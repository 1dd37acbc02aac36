import { HYROX_MOVEMENT_IDS } from '@/content/movements/collections';
import { listBrowserItems } from '@/lib/movements/browse';
import { MOVEMENTS } from '@/lib/movements/catalog';
import { MOVEMENT_CATEGORIES } from '@/lib/movements/types';

const listIds = (query, filter) => listBrowserItems(query, filter).map((item) => item.id ?? item);

test('the complete list starts with the common movements and has every movement once', () => {
  const ids = listIds(' ', 'all');
  expect(ids.slice(0, 3)).toEqual(['common', 'pull-up', 'deadlift']);
  expect(ids.sort()).toEqual(['common', ...MOVEMENT_CATEGORIES, ...MOVEMENTS.map(({ id }) => id)].sort());
});

test('a category lists all of its movements, including the common ones', () => {
  expect(listBrowserItems('', 'kettlebell')).toEqual(
    MOVEMENTS.filter(({ category }) => category === 'kettlebell'),
  );
});

test('the Hyrox filter lists the stations in race order', () => {
  expect(listIds('', 'hyrox')).toEqual(HYROX_MOVEMENT_IDS);
});

test('a query is ranked without headings and limited by the filter', () => {
  expect(listIds('snatch', 'all')[0]).toBe('snatch');
  expect(listIds('snatch', 'kettlebell')).toEqual(['kettlebell-snatch']);
  expect(listIds('snatch', 'cardio')).toEqual([]);
});
