export const warmup = {
  coachWarmup: 'Calentamiento de tu coach',
  stages: {
    pulse: 'Sube el pulso',
    mobility: 'Movilidad',
    technique: 'Activación y técnica',
    ramp: 'Sube a tu carga',
  },
  reps_one: '{{count}} rep',
  reps_other: '{{count}} reps',
  easyPace: 'A ritmo suave',
  emptyBar: 'barra sola',
  lightLoad: 'carga ligera',
  percentOfMax: '{{percent}}% de tu 1RM',
};
