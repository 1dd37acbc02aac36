import type { library as source } from '../es/library';

export const library: typeof source = {
  dailyWorkout: 'Workout of the day',
  estimatedMinutes: '≈ {{minutes}} min',
  title: 'Benchmarks and simulations',
  collection: 'Collection',
  collections: { girls: 'Girls', heroes: 'Heroes', hyrox: 'Hyrox' },
  introductions: {
    girls: 'The classic tests. Repeat one every two or three months to measure your progress.',
    heroes: 'Long or heavy tributes. If it is your first time, do half the reps.',
  },
  race: {
    division: 'Your division',
    divisions: {
      'Women Open': 'Women\nOpen',
      'Men Open': 'Men\nOpen',
      'Women Pro': 'Women\nPro',
      'Men Pro': 'Men\nPro',
    },
    full: 'Full simulation: 8 stations, each after a 1 km run.',
    half: 'Half simulation: half of each station, after a 500 m run.',
    stations: 'Race stations',
    reps: '{{reps}} reps',
    rulebook: "Before you race, confirm the loads in your event's rulebook.",
  },
};
