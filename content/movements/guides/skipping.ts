import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const SKIPPING_GUIDES: GuidesByMovementId = {
  'single-under': {
    steps: [
      {
        es: 'Pisa el centro de la cuerda: los mangos deben llegarte cerca de las axilas.',
        en: 'Step on the middle of the rope: the handles should reach near your armpits.',
      },
      {
        es: 'Gírala con las muñecas, con los codos junto al cuerpo.',
        en: 'Turn it with your wrists, keeping your elbows by your body.',
      },
      {
        es: 'Salta bajito sobre las puntas, una vez por vuelta.',
        en: 'Hop low on the balls of your feet, once per turn.',
      },
    ],
    faults: [
      {
        fault: { es: 'Haces círculos con todo el brazo.', en: 'You circle your whole arm.' },
        correction: {
          es: 'Deja las manos frente a la cadera, donde las veas de reojo.',
          en: 'Keep your hands in front of your hips, where you can just see them.',
        },
      },
      {
        fault: { es: 'Pateas los talones hacia atrás.', en: 'You kick your heels back.' },
        correction: {
          es: 'Rebota con los tobillos y deja las piernas casi rectas.',
          en: 'Bounce from your ankles and keep your legs almost straight.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'pogo-jump',
        es: 'Encuentra el rebote antes de agregar la cuerda.',
        en: 'Find the bounce before adding the rope.',
      },
      {
        movementId: 'calf-raise',
        es: 'Trabaja las pantorrillas si hoy no puedes saltar.',
        en: 'Works your calves if you cannot jump today.',
      },
    ],
  },
  'double-under': {
    steps: [
      {
        es: 'Empieza con unos sencillos, con las manos un poco delante de la cadera.',
        en: 'Start with a few singles, with your hands slightly ahead of your hips.',
      },
      {
        es: 'Salta más alto, derecho y con las piernas largas.',
        en: 'Jump higher, straight up and with long legs.',
      },
      {
        es: 'Da dos giros rápidos de muñeca mientras estás en el aire.',
        en: 'Flick your wrists twice while you are in the air.',
      },
      {
        es: 'Cae en el mismo lugar y rebota con el mismo ritmo.',
        en: 'Land on the same spot and rebound in the same rhythm.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Abres los brazos y la cuerda se acorta.',
          en: 'Your arms spread and the rope gets shorter.',
        },
        correction: {
          es: 'Relaja los hombros y pega los codos a los costados.',
          en: 'Relax your shoulders and keep your elbows at your sides.',
        },
      },
      {
        fault: {
          es: 'Avientas los pies al frente para librarla.',
          en: 'You pike your feet forward to clear it.',
        },
        correction: {
          es: 'Gana tiempo con un salto más alto, no doblándote.',
          en: 'Buy time with a higher jump, not by folding.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'single-under',
        es: 'Haz el doble de repeticiones, o las que quepan en un minuto.',
        en: 'Do twice the reps, or as many as fit in a minute.',
      },
      {
        movementId: 'penguin-jump',
        es: 'Te enseña el ritmo del doble sin latigazos.',
        en: 'Teaches the double rhythm with no whip marks.',
      },
    ],
  },
  'triple-under': {
    steps: [
      {
        es: 'Toma ritmo con dos o tres dobles relajados.',
        en: 'Find your rhythm with two or three relaxed doubles.',
      },
      {
        es: 'Despega más alto y empieza a girar desde que dejas el piso.',
        en: 'Take off higher and start spinning as you leave the floor.',
      },
      {
        es: 'Pasa la cuerda tres veces y amortigua con las puntas.',
        en: 'Pass the rope three times and cushion on the balls of your feet.',
      },
    ],
    faults: [
      {
        fault: { es: 'El tercer giro llega tarde.', en: 'The third turn comes late.' },
        correction: {
          es: 'Completa el primero mientras todavía vas subiendo.',
          en: 'Complete the first while you are still rising.',
        },
      },
      {
        fault: { es: 'Estrangulas los mangos.', en: 'You strangle the handles.' },
        correction: {
          es: 'Sostenlos con los dedos para que la muñeca vaya suelta.',
          en: 'Hold them in your fingers so that your wrists stay loose.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'double-under',
        es: 'Hazlos altos y lentos para preparar el salto.',
        en: 'Do them high and slow to prepare the jump.',
      },
      {
        movementId: 'penguin-jump',
        es: 'Da tres palmadas en los muslos por cada brinco.',
        en: 'Tap your thighs three times on each jump.',
      },
    ],
  },
  'high-knee': {
    steps: [
      {
        es: 'Trota en tu lugar sobre las puntas de los pies.',
        en: 'Jog in place on the balls of your feet.',
      },
      { es: 'Sube cada rodilla a la altura de la cadera.', en: 'Bring each knee up to hip height.' },
      {
        es: 'Bracea como al correr y acelera el cambio de pie.',
        en: 'Pump your arms as in running and quicken the foot change.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te echas para atrás al subir las rodillas.',
          en: 'You lean back as your knees come up.',
        },
        correction: {
          es: 'Deja el pecho sobre la cadera aunque suban menos.',
          en: 'Keep your chest over your hips even if they rise less.',
        },
      },
      {
        fault: { es: 'Pisas fuerte con toda la planta.', en: 'You stomp on flat feet.' },
        correction: {
          es: 'Toca el piso como si estuviera caliente.',
          en: 'Touch the floor as if it were hot.',
        },
      },
    ],
    scaling: [
      {
        es: 'Marcha sin rebote, levantando bien cada pierna.',
        en: 'March with no bounce, lifting each leg well.',
      },
      {
        movementId: 'a-skip',
        es: 'Lleva un ritmo más pausado entre rodilla y rodilla.',
        en: 'Has a calmer rhythm from one knee to the next.',
      },
    ],
  },
  'jumping-jack': {
    steps: [
      {
        es: 'Párate con los pies juntos y los brazos abajo.',
        en: 'Stand with your feet together and your arms down.',
      },
      {
        es: 'Salta abriendo las piernas y junta las manos sobre la cabeza.',
        en: 'Jump your legs apart and bring your hands together overhead.',
      },
      {
        es: 'Cierra todo con otro salto y sigue sin pausa.',
        en: 'Close everything with another jump and continue without a pause.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Los brazos se quedan a la altura de los hombros.',
          en: 'Your arms stop at shoulder height.',
        },
        correction: {
          es: 'Estíralos hasta que los dedos se toquen arriba.',
          en: 'Stretch them until your fingers touch at the top.',
        },
      },
      {
        fault: { es: 'Las rodillas se meten al abrir.', en: 'Your knees fall in as you open.' },
        correction: {
          es: 'Abre menos y gira un poco las puntas hacia afuera.',
          en: 'Go less wide and turn your toes out a little.',
        },
      },
    ],
    scaling: [
      {
        es: 'Saca un pie a la vez hacia el lado, sin saltar.',
        en: 'Step one foot out to the side at a time, with no jump.',
      },
      {
        movementId: 'arm-circle',
        es: 'Calienta los hombros mientras marchas en tu lugar.',
        en: 'Warm your shoulders while you march in place.',
      },
    ],
  },
};
