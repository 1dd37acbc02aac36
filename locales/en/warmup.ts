import type { warmup as source } from '../es/warmup';

export const warmup: typeof source = {
  coachWarmup: "Your coach's warm-up",
  stages: {
    pulse: 'Raise your pulse',
    mobility: 'Mobility',
    technique: 'Activation and technique',
    ramp: 'Build to your load',
  },
  reps_one: '{{count}} rep',
  reps_other: '{{count}} reps',
  easyPace: 'At an easy pace',
  emptyBar: 'empty bar',
  lightLoad: 'light load',
  percentOfMax: '{{percent}}% of your 1RM',
};
