export const home = {
  settings: 'Ajustes',
  newWorkout: 'Tu entrenamiento',
  actions: {
    scan: {
      title: 'Escanear pizarrón',
      description: 'Tómale foto al WOD de tu box',
    },
    paste: {
      title: 'Pegar texto',
      description: 'El mensaje que mandó tu coach',
    },
    build: {
      title: 'Armar sesión',
      description: 'Con tu tiempo y tu equipo',
    },
    freeTimer: {
      title: 'Timer libre',
      description: 'Cronómetro, AMRAP, EMOM y más',
    },
    manual: {
      title: 'Escribir a mano',
      description: 'Gratis y sin conexión',
    },
    library: {
      title: 'Benchmarks y simulacros',
      description: 'Fran, Murph, Hyrox y más',
    },
  },
};
