export const common = {
  appName: 'Pizarrón',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  done: 'Listo',
  skip: 'Omitir',
  retry: 'Reintentar',
  loading: 'Cargando',
  clearSearch: 'Borrar búsqueda',
  increase: 'Aumentar: {{label}}',
  decrease: 'Disminuir: {{label}}',
  goHome: 'Ir a Inicio',
  disclaimer:
    'Pizarrón ofrece orientación general de entrenamiento y nutrición. No sustituye a tu coach, a tu médico ni a otro profesional de la salud.',
  tabs: {
    home: 'Inicio',
    history: 'Historial',
    movements: 'Movimientos',
    plans: 'Planes',
  },
  notFound: {
    title: 'No lo encontramos',
    message: 'Puede que se haya eliminado o que el enlace esté incompleto.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Lo que guardaste sigue en tu teléfono.',
  },
  storage: {
    writeFailed: 'No se pudo guardar en el teléfono. Inténtalo de nuevo.',
    storageFull: 'No se pudo guardar: el almacenamiento está lleno. Libera espacio e inténtalo de nuevo.',
    unreadableRecord: 'No se pudo guardar: ese registro está dañado o es de una versión más nueva de la app.',
    corrupt_one:
      'No pudimos leer {{count}} registro dañado. Sigue guardado y el resto de tus datos está bien.',
    corrupt_other:
      'No pudimos leer {{count}} registros dañados. Siguen guardados y el resto de tus datos está bien.',
    newerVersion_one: '{{count}} registro es de una versión más nueva. Actualiza la app para verlo.',
    newerVersion_other: '{{count}} registros son de una versión más nueva. Actualiza la app para verlos.',
  },
  discardChanges: {
    title: '¿Descartar los cambios?',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
};
