export const sharing = {
  share: 'Compartir',
  title: 'Entrenamiento compartido',
  linkIntroduction: 'Ábrelo en Pizarrón:',
  copied: 'Copiamos el entrenamiento con su enlace. Pégalo en tu chat.',
  copiedWithoutLink: 'Es muy largo para un enlace, así que lo copiamos como texto.',
  sharedWithoutLink: 'Es muy largo para un enlace, así que se comparte como texto.',
  failed: 'No se pudo compartir ni copiar. Inténtalo de nuevo.',
  damaged: {
    title: 'Este enlace está dañado.',
    message: 'Pide que te lo manden otra vez, completo.',
  },
  newerVersion: {
    title: 'Este enlace es de una versión más nueva.',
    message: 'Actualiza Pizarrón y ábrelo otra vez.',
  },
};
