export const legal = {
  unnamedProvider: 'un proveedor externo',
  privacy: {
    title: 'Privacidad',
    sections: {
      device: {
        heading: 'Lo que se queda en tu teléfono',
        body: 'Pizarrón no usa cuentas, publicidad ni analítica. Tu perfil, entrenamientos, fotos, resultados, planes y comidas se guardan en tu teléfono, y pueden entrar en la copia de seguridad que haga su sistema.',
      },
      readings: {
        heading: 'Lo que se envía en una lectura',
        body: 'Al tocar Leer o Generar, nuestro servidor recibe la foto, el texto o tu tiempo y equipo, junto con tu deporte, nivel, objetivo, idioma y un identificador aleatorio de la instalación. Tu peso y tus resultados nunca se envían.',
      },
      model: {
        heading: 'Inteligencia artificial',
        body: 'Para leer o armar el entrenamiento, el servidor puede pasar ese contenido, sin el identificador, al modelo de IA de {{provider}}, que lo trata según sus propias condiciones. Recorta nombres y caras antes de enviar una foto.',
      },
      server: {
        heading: 'Lo que guarda el servidor',
        body: 'No guarda fotos, textos ni entrenamientos. Usa el identificador y tu dirección IP por unos minutos, en memoria, para limitar abusos. Sus registros solo tienen datos técnicos, como el resultado y la duración de cada solicitud.',
      },
      sharing: {
        heading: 'Enlaces y compras',
        body: 'Un enlace compartido contiene solo el entrenamiento, y cualquiera que lo tenga puede verlo. Los pagos los procesa App Store o Google Play: no vemos tus datos de pago.',
      },
      control: {
        heading: 'Tú decides',
        body: 'En Ajustes puedes exportar tus datos o eliminarlos todos. La cámara solo se usa al escanear, y las notificaciones solo si las activas.',
      },
    },
  },
  terms: {
    title: 'Términos de uso',
    sections: {
      guidance: {
        heading: 'Orientación general',
        body: 'Pizarrón no da consejo médico ni sustituye a un coach o a un profesional de la salud. Entrena según tu capacidad, detente si sientes dolor y consulta a un profesional si tienes una lesión, alergia, enfermedad o embarazo.',
      },
      accuracy: {
        heading: 'Revisa cada lectura',
        body: 'Las lecturas son automáticas y pueden tener errores. Revisa movimientos, repeticiones y cargas antes de empezar. Envía solo fotos y textos que tengas permiso de usar.',
      },
      quota: {
        heading: 'Gratis y Pro',
        body: 'Tienes {{readingLimit}} lecturas gratis entre foto, texto y sesiones armadas; solo cuentan las que salen bien. Pro quita ese límite. Las lecturas necesitan conexión y el servicio puede pausarlas si hay demasiadas solicitudes. Todo lo demás es gratis.',
      },
      renewal: {
        heading: 'Renovación y cancelación',
        body: 'Pro es una suscripción mensual o anual que se renueva al precio que muestra la tienda hasta que la canceles ahí. La prueba gratis se convierte en suscripción de pago si no cancelas al menos 24 horas antes de que termine. Borrar la app no la cancela. Los reembolsos se piden a la tienda.',
      },
      data: {
        heading: 'Tus datos son tuyos',
        body: 'Si Pro termina, conservas todo tu historial. No tenemos copia de tus datos, así que exporta un respaldo antes de cambiar de teléfono.',
      },
    },
  },
};
