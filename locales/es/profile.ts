export const profile = {
  onboarding: {
    title: 'Del pizarrón a entrenar',
    subtitle: 'Cuéntanos cómo entrenas y ajustamos tus cargas y comidas. Sin cuenta ni correo.',
  },
  sport: {
    label: 'Deporte',
    crossfit: 'CrossFit',
    hyrox: 'Hyrox',
    both: 'Ambos',
  },
  level: {
    label: 'Nivel',
    beginner: 'Principiante',
    intermediate: 'Intermedio',
    advanced: 'Avanzado',
  },
  goal: {
    label: 'Objetivo',
    strength: 'Fuerza',
    conditioning: 'Condición',
    weightLoss: 'Bajar de peso',
    competition: 'Competir',
  },
  loadUnit: {
    label: 'Unidad de las cargas',
  },
  loadCategory: {
    label: 'Cargas Rx',
    men: 'Varonil',
    women: 'Femenil',
    both: 'Ver las dos',
  },
  bodyWeight: {
    label: 'Peso corporal en kg (opcional)',
    hint: 'Solo sirve para calcular tus comidas. No se envía a ningún lado.',
    error: 'Escribe un peso entre 30 y 250 kg, o déjalo vacío.',
  },
  title: 'Perfil',
  trainingTime: {
    label: 'Hora de entrenar',
    hour: 'Hora',
    minute: 'Minutos',
    save: 'Entreno a las {{time}}',
  },
};
