import type { review as source } from '../es/review';

export const review: typeof source = {
  title: 'Workout Review',
  line: {
    showMovement: 'How to do it: {{name}}',
    scaledLoad: 'Scaled {{load}}',
    ownLoad: 'Your load {{load}}',
    unknown: 'Not in the dictionary',
  },
};
