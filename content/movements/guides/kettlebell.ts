import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const KETTLEBELL_GUIDES: GuidesByMovementId = {
  'kettlebell-swing': {
    steps: [
      {
        es: 'Toma la kettlebell a dos manos, con los pies un poco más abiertos que la cadera.',
        en: 'Hold the kettlebell in both hands with your feet a little wider than your hips.',
      },
      {
        es: 'Mándala atrás entre los muslos, con la espalda recta.',
        en: 'Hike it back between your thighs with a flat back.',
      },
      {
        es: 'Abre la cadera de golpe para que vuele: a los ojos en el ruso, sobre la cabeza en el americano.',
        en: 'Snap your hips so that it flies: to eye level for Russian, overhead for American.',
      },
      {
        es: 'Déjala caer y flexiona la cadera solo cuando los brazos te toquen.',
        en: 'Let it fall, and hinge only when your arms reach your body.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Haces sentadilla y la levantas con los hombros.',
          en: 'You squat and lift it with your shoulders.',
        },
        correction: {
          es: 'Lleva la cadera atrás, no abajo, y deja los brazos sueltos.',
          en: 'Move your hips back, not down, and leave your arms loose.',
        },
      },
      {
        fault: {
          es: 'Arqueas la espalda cuando la pesa está arriba.',
          en: 'You arch your back when the bell is at the top.',
        },
        correction: {
          es: 'Termina firme como en una plancha, con los glúteos apretados.',
          en: 'Finish as rigid as in a plank, with your glutes tight.',
        },
      },
    ],
    scaling: [
      {
        es: 'Quédate en el swing ruso, a la altura del pecho y con menos peso.',
        en: 'Stay with the Russian swing, at chest height and with less weight.',
      },
      {
        movementId: 'kettlebell-deadlift',
        es: 'Aprende despacio a doblarte desde la cadera.',
        en: 'Learn the hip hinge slowly.',
      },
    ],
  },
  'turkish-get-up': {
    steps: [
      {
        es: 'Boca arriba, sube la pesa con un brazo y dobla la rodilla de ese lado.',
        en: 'On your back, press the bell up with one arm and bend the knee on that side.',
      },
      {
        es: 'Rueda al codo contrario y después apóyate en la mano.',
        en: 'Roll onto the opposite elbow and then onto your hand.',
      },
      {
        es: 'Levanta la cadera y pasa la pierna estirada por debajo hasta hincarte.',
        en: 'Lift your hips and sweep the straight leg underneath until you kneel.',
      },
      { es: 'Endereza el torso y ponte de pie.', en: 'Bring your torso upright and stand.' },
      { es: 'Regresa al piso deshaciendo cada paso.', en: 'Return to the floor by reversing each step.' },
    ],
    faults: [
      {
        fault: { es: 'Se dobla el codo que carga.', en: 'The loaded elbow bends.' },
        correction: {
          es: 'Mira la pesa y mantén el brazo vertical en cada apoyo.',
          en: 'Watch the bell and keep your arm vertical in every position.',
        },
      },
      {
        fault: { es: 'Te brincas posiciones por ir rápido.', en: 'You skip positions by rushing.' },
        correction: {
          es: 'Respira una vez en cada una antes de seguir.',
          en: 'Take one breath in each before moving on.',
        },
      },
    ],
    scaling: [
      {
        es: 'Equilibra un tenis sobre el puño en lugar de la pesa.',
        en: 'Balance a shoe on your fist instead of the bell.',
      },
      {
        es: 'Sube solo hasta quedar sentado con la mano apoyada.',
        en: 'Go only as far as sitting up on your hand.',
      },
    ],
  },
  'kettlebell-snatch': {
    steps: [
      {
        es: 'Columpia la pesa entre las piernas con una mano.',
        en: 'Swing the bell between your legs with one hand.',
      },
      {
        es: 'Abre la cadera y jala el codo para que suba cerca de ti.',
        en: 'Open your hips and pull your elbow so that it rises close to you.',
      },
      {
        es: 'Mete la mano por el asa y bloquea el brazo arriba.',
        en: 'Punch your hand through the handle and lock your arm overhead.',
      },
      {
        es: 'Gírala hacia abajo y liga el siguiente columpio.',
        en: 'Roll it back down and flow into the next swing.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La pesa da la vuelta y te azota el antebrazo.',
          en: 'The bell flips over and smacks your forearm.',
        },
        correction: {
          es: 'Mete la mano antes, cuando pase frente a tu cara.',
          en: 'Punch through earlier, as it passes your face.',
        },
      },
      {
        fault: {
          es: 'Aprietas tanto el asa que te abres la mano.',
          en: 'You grip so hard that your palm tears.',
        },
        correction: {
          es: 'Engánchala con los dedos y déjala girar.',
          en: 'Hook it with your fingers and let it turn.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-snatch',
        es: 'La mancuerna no gira ni golpea.',
        en: 'A dumbbell does not flip or hit you.',
      },
      {
        movementId: 'kettlebell-swing',
        es: 'A una mano y hasta el pecho, construye la base.',
        en: 'One-handed and to chest height, it builds the base.',
      },
    ],
  },
  'goblet-squat': {
    steps: [
      {
        es: 'Sostén la kettlebell por los lados del asa, pegada al pecho.',
        en: 'Hold the kettlebell by the horns, tight to your chest.',
      },
      {
        es: 'Baja hasta que los codos pasen por dentro de las rodillas.',
        en: 'Descend until your elbows pass inside your knees.',
      },
      { es: 'Párate sin despegar los talones.', en: 'Stand without lifting your heels.' },
    ],
    faults: [
      {
        fault: {
          es: 'La pesa se aleja y te jala al frente.',
          en: 'The bell drifts away and pulls you forward.',
        },
        correction: {
          es: 'Mantenla tocando el esternón, con los codos cerrados.',
          en: 'Keep it touching your breastbone with your elbows in.',
        },
      },
      {
        fault: { es: 'Descansas los codos sobre los muslos.', en: 'You rest your elbows on your thighs.' },
        correction: {
          es: 'Abre las rodillas para dejarles espacio.',
          en: 'Open your knees to make room for them.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'air-squat',
        es: 'Deja la pesa y estira los brazos como contrapeso.',
        en: 'Put the bell down and reach forward as a counterweight.',
      },
      {
        es: 'Baja hasta tocar un cajón y ve reduciendo su altura.',
        en: 'Squat to a box and lower its height over time.',
      },
    ],
  },
  'kettlebell-deadlift': {
    steps: [
      {
        es: 'Colócate con la kettlebell entre los tobillos.',
        en: 'Stand with the kettlebell between your ankles.',
      },
      {
        es: 'Echa la cadera atrás y toma el asa con los brazos rectos.',
        en: 'Push your hips back and take the handle with straight arms.',
      },
      {
        es: 'Ponte de pie apretando los glúteos y déjala en el mismo lugar.',
        en: 'Stand by squeezing your glutes and put it back on the same spot.',
      },
    ],
    faults: [
      {
        fault: { es: 'La dejas cada vez más adelante.', en: 'You set it down farther forward each time.' },
        correction: {
          es: 'Apunta a la línea de tus talones al bajar.',
          en: 'Aim for the line of your heels as you lower it.',
        },
      },
      {
        fault: { es: 'Miras tus pies y te jorobas.', en: 'You look at your feet and hunch.' },
        correction: {
          es: 'Ve un punto del piso a dos metros y muestra el pecho.',
          en: 'Look at a spot on the floor two meters away and show your chest.',
        },
      },
    ],
    scaling: [
      {
        es: 'Pon la pesa sobre un disco grueso para alcanzarla mejor.',
        en: 'Set the bell on a thick plate to reach it more easily.',
      },
      {
        movementId: 'glute-bridge',
        es: 'Fortalece los glúteos si agacharte te molesta.',
        en: 'Strengthens your glutes if bending over bothers you.',
      },
    ],
  },
  'kettlebell-clean': {
    steps: [
      {
        es: 'Toma el asa con una mano y lleva la pesa entre las piernas.',
        en: 'Take the handle in one hand and bring the bell between your legs.',
      },
      {
        es: 'Extiende la cadera con el codo pegado a las costillas.',
        en: 'Extend your hips with your elbow pinned to your ribs.',
      },
      {
        es: 'Rodea la pesa con la mano hasta que descanse entre antebrazo y pecho.',
        en: 'Wrap your hand around the bell until it rests between your forearm and chest.',
      },
    ],
    faults: [
      {
        fault: { es: 'La pesa vuela lejos y regresa de golpe.', en: 'The bell flies out and crashes back.' },
        correction: {
          es: 'Imagina que sostienes una toalla bajo la axila.',
          en: 'Imagine holding a towel under your armpit.',
        },
      },
      {
        fault: { es: 'La muñeca queda quebrada hacia atrás.', en: 'Your wrist ends up cocked back.' },
        correction: {
          es: 'Mete la mano hasta el fondo del asa y deja el puño recto.',
          en: 'Slide your hand deep into the handle and keep your fist straight.',
        },
      },
    ],
    scaling: [
      {
        es: 'Acompaña la pesa con la mano libre mientras aprendes el giro.',
        en: 'Guide the bell with your free hand while you learn the turn.',
      },
      {
        movementId: 'dumbbell-clean',
        es: 'Llega al hombro sin rotar sobre la muñeca.',
        en: 'Reaches the shoulder without rotating around your wrist.',
      },
    ],
  },
  'farmers-carry': {
    steps: [
      {
        es: 'Párate entre las dos pesas y levántalas con la espalda recta.',
        en: 'Stand between the two weights and lift them with a flat back.',
      },
      {
        es: 'Camina erguido, con pasos cortos y rápidos y los brazos estirados.',
        en: 'Walk tall with short, quick steps and straight arms.',
      },
      {
        es: 'Cruza la línea y bájalas doblando las rodillas, sin aventarlas.',
        en: 'Cross the line and set them down by bending your knees, without dropping them.',
      },
    ],
    faults: [
      {
        fault: { es: 'Los hombros se enrollan hacia adelante.', en: 'Your shoulders roll forward.' },
        correction: {
          es: 'Crece desde la coronilla y lleva las pesas junto a los muslos.',
          en: 'Grow through the crown of your head and carry the weights beside your thighs.',
        },
      },
      {
        fault: {
          es: 'Aguantas hasta que las manos se abren solas.',
          en: 'You hold on until your hands open by themselves.',
        },
        correction: {
          es: 'Planea pausas de cinco segundos antes de que falle el agarre.',
          en: 'Plan five-second breaks before your grip fails.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa pesas con las que camines 50 metros sin parar.',
        en: 'Use weights that you can walk 50 meters with unbroken.',
      },
      {
        es: 'Carga una sola y cambia de mano a medio camino.',
        en: 'Carry just one and change hands halfway.',
      },
    ],
  },
  'front-rack-carry': {
    steps: [
      {
        es: 'Sube las kettlebells al pecho con los puños bajo la barbilla.',
        en: 'Clean the kettlebells to your chest with your fists under your chin.',
      },
      {
        es: 'Pega los codos a las costillas y endurece el abdomen.',
        en: 'Pin your elbows to your ribs and stiffen your abs.',
      },
      {
        es: 'Avanza a paso parejo con respiraciones cortas.',
        en: 'Walk at an even pace, taking short breaths.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te recargas hacia atrás para sostenerlas.', en: 'You lean back to hold them.' },
        correction: {
          es: 'Coloca las costillas justo encima de la cadera.',
          en: 'Stack your ribs right over your hips.',
        },
      },
      {
        fault: {
          es: 'Los codos se abren y las pesas se resbalan.',
          en: 'Your elbows flare and the bells slip.',
        },
        correction: {
          es: 'Acerca los nudillos al centro del pecho.',
          en: 'Bring your knuckles toward the middle of your chest.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'farmers-carry',
        es: 'Con los brazos abajo, el pecho queda libre para respirar.',
        en: 'With your arms down, your chest is free to breathe.',
      },
      {
        es: 'Lleva una sola pesa a dos manos frente al esternón.',
        en: 'Carry one bell in both hands in front of your breastbone.',
      },
    ],
  },
};
