import type { home as source } from '../es/home';

export const home: typeof source = {
  settings: 'Settings',
  newWorkout: 'Your workout',
  actions: {
    scan: {
      title: 'Scan board',
      description: "Take a photo of your gym's WOD",
    },
    paste: {
      title: 'Paste text',
      description: 'The message your coach sent',
    },
    build: {
      title: 'Build session',
      description: 'From your time and equipment',
    },
    freeTimer: {
      title: 'Free timer',
      description: 'Stopwatch, AMRAP, EMOM and more',
    },
    manual: {
      title: 'Enter manually',
      description: 'Free and offline',
    },
    library: {
      title: 'Benchmarks and simulations',
      description: 'Fran, Murph, Hyrox and more',
    },
  },
};
