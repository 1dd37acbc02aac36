export const history = {
  filter: 'Filtrar por título',
  view: { label: 'Vista', list: 'Todo', calendar: 'Calendario', saved: 'Por hacer' },
  today: 'Hoy',
  yesterday: 'Ayer',
  noResult: 'Sin resultado',
  shared: 'Compartido',
  empty: {
    list: {
      title: 'Tus resultados aparecerán aquí.',
      message: 'Termina un entrenamiento y anota cómo te fue.',
    },
    calendar: {
      title: 'Sin resultados en estas fechas',
      message: 'Elige otro día u otro mes.',
    },
    saved: {
      title: 'No tienes entrenamientos por hacer',
      message: 'Los que guardes o te compartan esperan aquí hasta que anotes un resultado.',
    },
    filtered: {
      title: 'Ningún entrenamiento coincide',
      message: 'Revisa el título o prueba con menos letras.',
    },
  },
  calendar: {
    weekdayInitials: 'LMMJVSD',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    trainingDay: '{{date}}, día entrenado',
    trainingDayCount_one: '{{count}} día entrenado',
    trainingDayCount_other: '{{count}} días entrenados',
  },
  recent: {
    title: 'Recientes',
    seeAll: 'Ver todo',
    empty: 'Aún no hay entrenamientos: escanea tu pizarrón.',
  },
  detail: {
    repeat: 'Repetir',
    progress: 'Progreso',
    chartLabel: 'Gráfica de {{attemptCount}} intentos, de {{first}} a {{last}}',
    prescription: 'Lo que hiciste',
    openWorkout: 'Ver entrenamiento completo',
    attempts: 'Intentos',
    splits: 'Parciales',
    sets: 'Series',
    set: 'Serie {{number}}',
    round: 'Ronda {{number}}',
    lap: 'Vuelta {{number}}',
  },
};
