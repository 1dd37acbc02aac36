export const library = {
  dailyWorkout: 'WOD del día',
  estimatedMinutes: '≈ {{minutes}} min',
  title: 'Benchmarks y simulacros',
  collection: 'Colección',
  collections: { girls: 'Girls', heroes: 'Héroes', hyrox: 'Hyrox' },
  introductions: {
    girls: 'Las pruebas clásicas. Repite una cada dos o tres meses para medir tu avance.',
    heroes: 'Homenajes largos o pesados. Si es tu primera vez, haz la mitad de las reps.',
  },
  race: {
    division: 'Tu división',
    divisions: {
      'Women Open': 'Open\nfemenil',
      'Men Open': 'Open\nvaronil',
      'Women Pro': 'Pro\nfemenil',
      'Men Pro': 'Pro\nvaronil',
    },
    full: 'Simulacro completo: 8 estaciones, cada una después de correr 1 km.',
    half: 'Medio simulacro: la mitad de cada estación, después de correr 500 m.',
    stations: 'Estaciones de la carrera',
    reps: '{{reps}} reps',
    rulebook: 'Antes de competir, confirma las cargas en el reglamento de tu evento.',
  },
};
