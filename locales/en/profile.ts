import type { profile as source } from '../es/profile';

export const profile: typeof source = {
  onboarding: {
    title: 'From whiteboard to workout',
    subtitle: 'Tell us how you train and we adjust your loads and meals. No account or e-mail.',
  },
  sport: {
    label: 'Sport',
    crossfit: 'CrossFit',
    hyrox: 'Hyrox',
    both: 'Both',
  },
  level: {
    label: 'Level',
    beginner: 'Beginner',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
  },
  goal: {
    label: 'Goal',
    strength: 'Strength',
    conditioning: 'Conditioning',
    weightLoss: 'Weight loss',
    competition: 'Competition',
  },
  loadUnit: {
    label: 'Load unit',
  },
  loadCategory: {
    label: 'Rx loads',
    men: "Men's",
    women: "Women's",
    both: 'Show both',
  },
  bodyWeight: {
    label: 'Body weight in kg (optional)',
    hint: 'Only used to size your meals. It is never sent anywhere.',
    error: 'Enter a weight from 30 to 250 kg, or leave it empty.',
  },
  title: 'Profile',
  trainingTime: { label: 'Training time', hour: 'Hour', minute: 'Minutes', save: 'I train at {{time}}' },
};
