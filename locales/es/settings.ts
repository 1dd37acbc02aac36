export const settings = {
  title: 'Ajustes',
  editProfile: 'Editar perfil',
  subscription: 'Suscripción',
  language: {
    title: 'Idioma',
    device: 'Del teléfono',
    es: 'Español',
    en: 'English',
  },
  sound: {
    title: 'Voz y sonido',
    noVoice:
      'Este dispositivo no tiene voz en español, así que solo oirás pitidos. Puedes instalar una en sus ajustes de texto a voz.',
    test: 'Probar sonido',
    error: 'No se pudo reproducir el sonido.',
  },
  reminders: {
    title: 'Recordatorios',
    label: 'Recordarme mis resultados',
    description: 'Si te falta anotar uno: a las 2 horas y a la mañana siguiente.',
    denied: 'Las notificaciones de Pizarrón están bloqueadas. Permítelas en los ajustes de tu teléfono.',
    openSettings: 'Abrir ajustes del teléfono',
    unsupported: 'En el navegador no hay notificaciones. Los resultados pendientes aparecen en Inicio.',
  },
  data: 'Tus datos',
  deleteAll: {
    label: 'Eliminar todos los datos',
    title: '¿Eliminar todos tus datos?',
    message:
      'Se eliminan tu perfil, entrenamientos, resultados, fotos y recordatorios, y no se puede deshacer. Tu suscripción no se cancela: recupérala con Restaurar compras.',
    confirm: 'Eliminar todo',
    error: 'El teléfono no pudo eliminar todo. Inténtalo de nuevo.',
  },
  about: 'Acerca de',
  version: 'Versión',
};
