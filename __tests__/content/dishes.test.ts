import { MAIN_DISHES, SLOT_SIDES } from '@/content/dishes';
import { SIDES } from '@/content/dishes/sides';
import { INGREDIENTS } from '@/content/ingredients';
import { USDA_NUTRIENTS } from '@/content/ingredients/usda-nutrients';

const mainDishes = Object.values(MAIN_DISHES).flat();
const dishes = [...mainDishes, ...Object.values(SIDES)];

test('the menu cycle has at least 70 distinct main dishes, the same number in every slot', () => {
  expect(mainDishes.length).toBeGreaterThanOrEqual(70);
  expect(new Set(Object.values(MAIN_DISHES).map(({ length }) => length)).size).toBe(1);
  expect(new Set(dishes.map(({ id }) => id)).size).toBe(dishes.length);
  expect(new Set(dishes.map(({ name }) => name)).size).toBe(dishes.length);
});

test.each(dishes)('every amount of $name is a whole number of quarter measures', ({ ingredients }) => {
  expect(new Set(ingredients.map(([id]) => id)).size).toBe(ingredients.length);
  expect(ingredients[0][1]).toBeGreaterThan(0);
  for (const [
    id,
    minGrams,
    maxGrams = minGrams,
    stepGrams = INGREDIENTS[id].measure.stepGrams,
  ] of ingredients) {
    const { measure } = INGREDIENTS[id];
    expect(maxGrams).toBeGreaterThanOrEqual(minGrams);
    const remainders = [
      minGrams % measure.stepGrams,
      (maxGrams - minGrams) % stepGrams,
      stepGrams % measure.stepGrams,
      (4 * measure.stepGrams) % measure.grams,
    ];
    expect({ id, remainders }).toEqual({ id, remainders: [0, 0, 0, 0] });
  }
});

test('eggs, tortillas and tostadas are served whole, and every counted ingredient has a plural', () => {
  for (const id of ['egg', 'boiledEgg', 'eggWhite', 'cornTortilla', 'flourTortilla', 'tostada'])
    expect(INGREDIENTS[id].measure.stepGrams).toBe(INGREDIENTS[id].measure.grams);
  for (const { measure, pluralName } of Object.values(INGREDIENTS))
    expect(pluralName !== undefined).toBe(measure.unit === 'piece');
});

test('every side, ingredient and nutrient row is in use', () => {
  const usedSides = [...mainDishes.flatMap(({ sides = [] }) => sides), ...Object.values(SLOT_SIDES).flat()];
  const usedIds = dishes.flatMap(({ ingredients }) => ingredients.map(([id]) => id));
  const usedNumbers = Object.values(INGREDIENTS).map(({ ndbNumber }) => ndbNumber);
  expect(Object.values(SIDES).filter((side) => !usedSides.includes(side))).toEqual([]);
  expect(Object.keys(INGREDIENTS).filter((id) => !usedIds.includes(id))).toEqual([]);
  expect(Object.keys(USDA_NUTRIENTS).filter((number) => !usedNumbers.includes(number))).toEqual([]);
});

test('no day of the cycle serves the same meat at two main meals', () => {
  const meatPatterns = [/chicken/i, /beef|flank/i, /pork/i, /tilapia|snapper|shrimp|tuna/];
  MAIN_DISHES.lunch.forEach((lunch, index) => {
    for (const pattern of meatPatterns) {
      const names = [MAIN_DISHES.breakfast[index], lunch, MAIN_DISHES.dinner[index]]
        .filter(({ ingredients }) => ingredients.some(([id]) => pattern.test(id)))
        .map(({ name }) => name);
      expect(names.slice(1)).toEqual([]);
    }
  });
});
