import { COMMON_MOVEMENT_IDS, HYROX_MOVEMENT_IDS } from '@/content/movements/collections';
import { GUIDE_LOADERS } from '@/content/movements/guides';
import { findMovement, MOVEMENTS } from '@/lib/movements/catalog';
import { findGuide } from '@/lib/movements/find-guide';
import { MOVEMENT_CATEGORIES } from '@/lib/movements/types';
import { LANGUAGES } from '@/lib/text/language';
import { normalizeText } from '@/lib/text/normalize-text';

const MAX_TEXT_LENGTH = 120;

const guides = MOVEMENTS.map((movement) => ({ id: movement.id, ...findGuide(movement) }));
const listFailingIds = (isValid) => guides.filter((guide) => !isValid(guide)).map(({ id }) => id);
const listTexts = () =>
  guides.flatMap(({ steps, faults, scaling }) => [...steps, ...faults.flatMap(Object.values), ...scaling]);

test.each(MOVEMENT_CATEGORIES)(
  'the %s guides cover exactly the catalog entries of that category',
  (category) => {
    const expectedIds = MOVEMENTS.filter((movement) => movement.category === category).map(({ id }) => id);
    expect(Object.keys(GUIDE_LOADERS[category]()).sort()).toEqual(expectedIds.sort());
  },
);

test('every guide has 3 to 5 steps, at least 2 faults and at least 2 scaling options', () => {
  expect(listFailingIds(({ steps }) => steps.length >= 3 && steps.length <= 5)).toEqual([]);
  expect(listFailingIds(({ faults, scaling }) => faults.length >= 2 && scaling.length >= 2)).toEqual([]);
});

test('scaling options link to distinct catalog entries other than the movement itself', () => {
  const failingIds = listFailingIds(({ id, scaling }) => {
    const linkedIds = scaling.flatMap(({ movementId }) => movementId ?? []);
    return linkedIds.every(findMovement) && new Set([id, ...linkedIds]).size === linkedIds.length + 1;
  });
  expect(failingIds).toEqual([]);
});

test('the common and Hyrox collections name catalog entries', () => {
  expect([...COMMON_MOVEMENT_IDS, ...HYROX_MOVEMENT_IDS].filter((id) => !findMovement(id))).toEqual([]);
});

test.each(LANGUAGES)('every text is a short, complete sentence in %s', (language) => {
  const texts = listTexts().map((text) => text[language]);
  expect(texts.filter((text) => !/^[A-ZÁÉÍÓÚ].+\.$/.test(text) || text.length > MAX_TEXT_LENGTH)).toEqual([]);
});

test('no English text contains Spanish characters', () => {
  expect(listTexts().filter(({ en }) => /[áéíóúñ]/i.test(en))).toEqual([]);
});

test('no sentence appears twice, within a language or across both', () => {
  const sentences = listTexts()
    .flatMap(({ es, en }) => `${es} ${en}`.split('.').map(normalizeText).filter(Boolean))
    .sort();
  expect(sentences.filter((sentence, index) => sentence === sentences[index - 1])).toEqual([]);
});
