import type { meals as source } from '../es/meals';

export const meals: typeof source = {
  title: 'Meals',
  slots: {
    breakfast: 'Breakfast',
    preWorkout: 'Pre-workout',
    postWorkout: 'Post-workout',
    lunch: 'Lunch',
    dinner: 'Dinner',
  },
  kcal: '{{kcal}} kcal',
  grams: '{{grams}} g',
  nutrients: '{{kcal}} kcal · {{proteinG}} g protein',
  states: { raw: 'raw', cooked: 'cooked', dry: 'dry', drained: 'drained', peeled: 'peeled' },
  next: 'Next',
  summary: {
    title: "Today's meals",
    nextMeal: '{{time}} · {{slot}}',
    finished: 'No more meals today',
    totals: 'Today: {{kcal}} kcal · {{proteinG}} g protein',
  },
  totals: {
    target: 'of {{kcal}} kcal',
    protein: 'protein',
    otherNutrients: '{{carbohydrateG}} g carbohydrate · {{fatG}} g fat',
  },
  training: { title: 'Training', description: 'Until {{time}}. Bring water.' },
  swap: {
    action: 'Swap dish',
    label: 'Swap dish: {{slot}}',
    description: "Instead of {{dishName}}. We adjust the portions to the day's target.",
  },
  notices: {
    assumedWeight: 'Portions assume {{weightKg}} kg because your profile has no body weight.',
    addWeight: 'Add my weight',
    minimumApplied:
      'Your weight and goal would give too few calories, so we use the minimum of {{kcal}} kcal.',
    highTarget:
      'Your target comes from your weight and goal alone, and {{kcal}} kcal may be more than you need. Check it with a dietitian.',
  },
  credit:
    'Approximate values, calculated from the nutrient database of the U.S. Department of Agriculture (USDA).',
};
