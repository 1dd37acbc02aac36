import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const MUSCLE_UPS_AND_DIPS_GUIDES: GuidesByMovementId = {
  'muscle-up': {
    steps: [
      {
        es: 'Cuélgate de las anillas con false grip; si el pizarrón no dice barra, va en anillas.',
        en: 'Hang from the rings with a false grip; unless the board says bar, it is on rings.',
      },
      {
        es: 'Jálalas al esternón inclinándote un poco atrás.',
        en: 'Pull them to your breastbone while leaning back a little.',
      },
      {
        es: 'Pasa el pecho por encima y manda los codos hacia atrás.',
        en: 'Roll your chest over the top and send your elbows back.',
      },
      {
        es: 'Empuja desde el fondo hasta bloquear los brazos.',
        en: 'Press out of the dip until your arms lock.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las anillas se separan en la transición.', en: 'The rings spread in the transition.' },
        correction: {
          es: 'Dibuja con los pulgares una línea bajo el pecho hasta las axilas.',
          en: 'Trace a line under your chest to your armpits with your thumbs.',
        },
      },
      {
        fault: {
          es: 'Intentas pasar con las anillas en la barbilla.',
          en: 'You try to turn over with the rings at your chin.',
        },
        correction: {
          es: 'Sigue jalando hasta tenerlas en la parte baja del pecho.',
          en: 'Keep pulling until they are at your lower chest.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'low-ring-transition',
        es: 'Recorre el mismo camino con los pies en el piso.',
        en: 'Travel the same path with your feet on the floor.',
      },
      {
        movementId: 'chest-to-bar-pull-up',
        es: 'Haz uno, más un fondo, por cada repetición.',
        en: 'Do one, plus a dip, for each rep.',
      },
    ],
  },
  'ring-muscle-up': {
    steps: [
      {
        es: 'Balancéate en las anillas con los brazos largos y el cuerpo apretado.',
        en: 'Swing on the rings with long arms and a tight body.',
      },
      {
        es: 'Cuando suban los pies, lanza la cadera hacia las anillas.',
        en: 'As your feet rise, throw your hips toward the rings.',
      },
      {
        es: 'Jálalas a las costillas y haz un abdominal rápido para caer encima.',
        en: 'Pull them to your ribs and do a fast sit-up to land on top.',
      },
      {
        es: 'Sal del fondo y muestra los codos estirados.',
        en: 'Drive out of the dip and show straight elbows.',
      },
    ],
    faults: [
      {
        fault: { es: 'Doblas los brazos durante el balanceo.', en: 'You bend your arms during the swing.' },
        correction: {
          es: 'Ten paciencia: primero sube la cadera y luego jalas.',
          en: 'Be patient: your hips rise first and then you pull.',
        },
      },
      {
        fault: {
          es: 'Caes con las anillas lejos del cuerpo.',
          en: 'You catch with the rings far from your body.',
        },
        correction: {
          es: 'Mantenlas rozando la playera y para la serie si se abren.',
          en: 'Keep them brushing your shirt, and end the set if they spread.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'low-ring-transition',
        es: 'Agrega un saltito para ensayar el giro con velocidad.',
        en: 'Add a small jump to rehearse the turnover at speed.',
      },
      {
        movementId: 'ring-dip',
        es: 'Combínalos con pull-ups para ganar fuerza en las dos mitades.',
        en: 'Pair them with pull-ups to strengthen both halves.',
      },
    ],
  },
  'bar-muscle-up': {
    steps: [
      {
        es: 'Salta a la barra con los nudillos hacia arriba y abre un arco amplio.',
        en: 'Jump to the bar with your knuckles on top and open a big arch.',
      },
      {
        es: 'Pasa a hollow y empuja la barra hacia la cadera con los brazos casi rectos.',
        en: 'Move to hollow and press the bar toward your hips with nearly straight arms.',
      },
      {
        es: 'Gira las manos y echa cabeza y pecho por encima.',
        en: 'Rotate your hands and throw your head and chest over.',
      },
      {
        es: 'Estira los codos hasta quedar apoyado sobre la barra.',
        en: 'Straighten your elbows until you are supported above the bar.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Pasas un codo primero y luego el otro.',
          en: 'You get one elbow over and then the other.',
        },
        correction: {
          es: 'Usa ayuda hasta pasar los dos juntos, porque así se lastima el hombro.',
          en: 'Use assistance until both go together, because this hurts shoulders.',
        },
      },
      {
        fault: { es: 'Jalas derecho y chocas con el pecho.', en: 'You pull straight up and hit your chest.' },
        correction: {
          es: 'Sube por detrás de la barra y búscala con el ombligo.',
          en: 'Rise behind the bar and aim your navel at it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'jumping-bar-muscle-up',
        es: 'El cajón te da la altura que todavía no saca el kip.',
        en: 'The box gives you the height that your kip does not yet.',
      },
      {
        movementId: 'chest-to-bar-pull-up',
        es: 'Trabaja el jalón alto sin la transición.',
        en: 'Trains the high pull without the turnover.',
      },
    ],
  },
  'burpee-muscle-up': {
    steps: [
      {
        es: 'Tírate al piso medio paso detrás de la barra y toca con el pecho.',
        en: 'Drop to the floor half a step behind the bar and touch your chest down.',
      },
      {
        es: 'Levántate y salta hacia ella en hollow para entrar balanceándote.',
        en: 'Get up and jump toward it in a hollow so that you arrive swinging.',
      },
      {
        es: 'Haz el muscle-up en ese primer balanceo y bloquea arriba.',
        en: 'Do the muscle-up on that first swing and lock out on top.',
      },
      {
        es: 'Baja con control y cae con las rodillas suaves.',
        en: 'Come down under control and land on soft knees.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Saltas sin aire y fallas la repetición.',
          en: 'You jump out of breath and miss the rep.',
        },
        correction: {
          es: 'Haz el burpee con calma y respira una vez de pie.',
          en: 'Take the burpee easy and breathe once while standing.',
        },
      },
      {
        fault: {
          es: 'Brincas justo debajo y no agarras vuelo.',
          en: 'You jump from right underneath and get no swing.',
        },
        correction: {
          es: 'Da un paso atrás antes de ir por la barra.',
          en: 'Take a step back before going for the bar.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'burpee-pull-up',
        es: 'La repetición acaba cuando pasa la barbilla.',
        en: 'The rep ends when your chin clears.',
      },
      {
        movementId: 'jumping-bar-muscle-up',
        es: 'Después del burpee, súbete al cajón y salta al apoyo.',
        en: 'After the burpee, step onto the box and jump to support.',
      },
    ],
  },
  dip: {
    steps: [
      {
        es: 'Sube a las paralelas con los brazos estirados.',
        en: 'Get up on the parallel bars with straight arms.',
      },
      {
        es: 'Inclínate un poco y baja hasta que el hombro pase la altura del codo.',
        en: 'Lean a little and lower until your shoulder passes elbow height.',
      },
      { es: 'Empuja de regreso hasta bloquear.', en: 'Press back up to lockout.' },
    ],
    faults: [
      {
        fault: { es: 'Los codos se abren hacia afuera.', en: 'Your elbows wing outward.' },
        correction: { es: 'Apúntalos a la pared de atrás.', en: 'Point them at the wall behind you.' },
      },
      {
        fault: {
          es: 'Rebotas en el fondo con los hombros vencidos.',
          en: 'You bounce at the bottom on collapsed shoulders.',
        },
        correction: {
          es: 'Baja más lento, con el pecho abierto y solo hasta donde no duela.',
          en: 'Lower more slowly with an open chest, only as far as is pain-free.',
        },
      },
    ],
    scaling: [
      {
        es: 'Apoya las rodillas en una liga tendida entre las barras.',
        en: 'Rest your knees on a band stretched between the bars.',
      },
      {
        movementId: 'push-up',
        es: 'Con las manos cerradas carga los tríceps de forma parecida.',
        en: 'With narrow hands it loads the triceps in a similar way.',
      },
    ],
  },
  'ring-dip': {
    steps: [
      {
        es: 'Sostente sobre las anillas con los codos rectos y las manos junto a la cadera.',
        en: 'Hold yourself on the rings with straight elbows and your hands by your hips.',
      },
      {
        es: 'Baja con el pecho al frente hasta que los bíceps las toquen.',
        en: 'Lower with your chest forward until your biceps touch them.',
      },
      {
        es: 'Sube y detente un instante con los brazos bloqueados.',
        en: 'Press up and stop for an instant with locked arms.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las anillas se te escapan a los lados.', en: 'The rings escape to the sides.' },
        correction: {
          es: 'Apriétalas contra las costillas todo el recorrido.',
          en: 'Squeeze them against your ribs through the whole range.',
        },
      },
      {
        fault: { es: 'Empiezas a bajar sin haber bloqueado.', en: 'You start down before locking out.' },
        correction: {
          es: 'Gira los pulgares hacia afuera para cerrar cada repetición.',
          en: 'Turn your thumbs outward to finish each rep.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dip',
        es: 'Las barras fijas no te piden estabilizar.',
        en: 'Fixed bars do not ask you to stabilize.',
      },
      {
        movementId: 'ring-support-hold',
        es: 'Controla primero las anillas sin moverte.',
        en: 'First control the rings without moving.',
      },
    ],
  },
  'ring-push-up': {
    steps: [
      {
        es: 'Baja las anillas a un palmo del piso y ponte en plancha sobre ellas.',
        en: 'Set the rings a hand above the floor and get into a plank on them.',
      },
      {
        es: 'Desciende hasta que el pecho quede a la altura de las manos.',
        en: 'Descend until your chest is level with your hands.',
      },
      {
        es: 'Empuja manteniéndolas debajo de los hombros.',
        en: 'Press up while keeping them under your shoulders.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Los brazos se abren y tiemblan sin control.',
          en: 'Your arms spread and shake out of control.',
        },
        correction: {
          es: 'Cierra los codos y muévete más despacio.',
          en: 'Tuck your elbows and move more slowly.',
        },
      },
      {
        fault: {
          es: 'La cintura se hunde entre las correas.',
          en: 'Your lower back sinks between the straps.',
        },
        correction: { es: 'Separa los pies y mete la pelvis.', en: 'Spread your feet and tuck your pelvis.' },
      },
    ],
    scaling: [
      {
        es: 'Sube las anillas a la cintura para quedar más inclinado.',
        en: 'Raise the rings to waist height to work on an incline.',
      },
      {
        movementId: 'push-up',
        es: 'El piso te da una base que no se mueve.',
        en: 'The floor gives you a base that does not move.',
      },
    ],
  },
};
