import { formatPortion } from '@/lib/meals/format-portion';

test.each([
  ['cornTortilla', 30, '1 tortilla de maíz', '1 corn tortilla'],
  ['cornTortilla', 90, '3 tortillas de maíz', '3 corn tortillas'],
  ['avocado', 35, '¼ de aguacate', '¼ avocado'],
  ['banana', 60, '½ plátano', '½ banana'],
  ['beefSteak', 120, '1½ bisteces de res', '1½ thin beef steaks'],
  ['blackBeans', 86, '½ taza de frijoles negros', '½ cup of black beans'],
  ['rice', 200, '1¼ tazas de arroz', '1¼ cups of rice'],
  ['oats', 10, '2 cucharadas de avena', '2 tablespoons of oats'],
  ['oats', 60, '¾ de taza de avena', '¾ cup of oats'],
  ['oil', 2.5, '½ cucharadita de aceite', '½ teaspoon of oil'],
  ['bread', 50, '2 rebanadas de pan integral', '2 slices of whole-wheat bread'],
  ['tuna', 100, '1 lata de atún en agua', '1 can of tuna in water'],
])('%s, %d g, is "%s" and "%s"', (ingredientId, grams, expectedSpanish, expectedEnglish) => {
  expect(formatPortion({ ingredientId, grams }, 'es')).toBe(expectedSpanish);
  expect(formatPortion({ ingredientId, grams }, 'en')).toBe(expectedEnglish);
});
