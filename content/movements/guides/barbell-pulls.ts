import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const BARBELL_PULLS_GUIDES: GuidesByMovementId = {
  deadlift: {
    steps: [
      {
        es: 'Párate con los pies al ancho de la cadera y la barra sobre la mitad del pie.',
        en: 'Stand with your feet hip-width apart and the bar over your midfoot.',
      },
      {
        es: 'Tómala por fuera de las piernas, aplana la espalda y llena el abdomen de aire.',
        en: 'Grip it outside your legs, flatten your back and fill your belly with air.',
      },
      {
        es: 'Empuja el piso hasta quedar derecho, con la barra rozando las piernas.',
        en: 'Push the floor away until you are upright, with the bar grazing your legs.',
      },
      {
        es: 'Para bajar, manda la cadera atrás y dobla las rodillas cuando la barra las pase.',
        en: 'To lower, send your hips back and bend your knees once the bar passes them.',
      },
    ],
    faults: [
      {
        fault: { es: 'La espalda baja se redondea.', en: 'Your lower back rounds.' },
        correction: {
          es: 'Baja el peso y saca el pecho antes de cada jalón.',
          en: 'Lower the load and lift your chest before every pull.',
        },
      },
      {
        fault: { es: 'Arrancas la barra de un tirón.', en: 'You yank the bar off the floor.' },
        correction: {
          es: 'Tensa los brazos hasta sentir el peso y entonces empuja.',
          en: 'Tighten your arms until you feel the weight, and then push.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'kettlebell-deadlift',
        es: 'El peso queda entre los pies y es más fácil cuidar la espalda.',
        en: 'The weight sits between your feet, so your back is easier to protect.',
      },
      {
        es: 'Eleva la barra sobre discos para acortar el recorrido.',
        en: 'Raise the bar on plates to shorten the range.',
      },
    ],
  },
  'sumo-deadlift': {
    steps: [
      {
        es: 'Abre los pies más que los hombros, con las puntas hacia afuera.',
        en: 'Set your feet wider than your shoulders with your toes turned out.',
      },
      {
        es: 'Toma la barra por dentro de las rodillas, con el torso erguido.',
        en: 'Grip the bar inside your knees with your torso tall.',
      },
      {
        es: 'Levántate como si separaras el piso con los pies y cierra con los glúteos.',
        en: 'Stand as if spreading the floor with your feet and finish with your glutes.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Las rodillas se meten y estorban a los brazos.',
          en: 'Your knees fall in and crowd your arms.',
        },
        correction: {
          es: 'Cierra un poco la postura hasta tenerlas sobre los tobillos.',
          en: 'Narrow your stance until they sit over your ankles.',
        },
      },
      {
        fault: {
          es: 'Empiezas sentado como en una sentadilla.',
          en: 'You start sitting as low as in a squat.',
        },
        correction: {
          es: 'Sube la cadera hasta sentir tensión detrás de los muslos.',
          en: 'Raise your hips until you feel tension in your hamstrings.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'kettlebell-deadlift',
        es: 'Usa la misma postura abierta con menos carga.',
        en: 'Use the same wide stance with less load.',
      },
      {
        es: 'Sal desde bloques si la cadera no te deja llegar a la barra.',
        en: 'Start from blocks if your hips will not let you reach the bar.',
      },
    ],
  },
  'romanian-deadlift': {
    steps: [
      {
        es: 'Empieza de pie con la barra en las manos y las rodillas apenas flexionadas.',
        en: 'Start standing with the bar in your hands and your knees barely bent.',
      },
      {
        es: 'Lleva la cadera atrás hasta sentir el estirón detrás de los muslos.',
        en: 'Push your hips back until you feel the stretch in your hamstrings.',
      },
      {
        es: 'Regresa apretando los glúteos, sin apoyar la barra en el piso.',
        en: 'Come back by squeezing your glutes, without setting the bar down.',
      },
    ],
    faults: [
      {
        fault: { es: 'Doblas las rodillas cada vez más.', en: 'Your knees keep bending as you go.' },
        correction: {
          es: 'Deja las espinillas verticales y busca la pared de atrás con la cadera.',
          en: 'Keep your shins vertical and reach for the wall behind you with your hips.',
        },
      },
      {
        fault: { es: 'Te encorvas para llegar más abajo.', en: 'You hunch to get lower.' },
        correction: {
          es: 'Detente cuando la cadera ya no pueda ir más atrás.',
          en: 'Stop when your hips cannot travel any farther back.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-deadlift',
        es: 'Baja unas mancuernas ligeras solo hasta las rodillas.',
        en: 'Lower light dumbbells only as far as your knees.',
      },
      {
        movementId: 'glute-bridge',
        es: 'Trabaja la cadera en el piso, sin cargar la espalda.',
        en: 'Works the hips on the floor, with no load on your back.',
      },
    ],
  },
  'sumo-deadlift-high-pull': {
    steps: [
      {
        es: 'Con los pies abiertos, toma la barra al centro con las manos a un puño o dos de distancia.',
        en: 'With a wide stance, grip the middle of the bar with your hands a fist or two apart.',
      },
      {
        es: 'Levántala acelerando hasta abrir la cadera y encoge los hombros.',
        en: 'Accelerate it up until your hips open, then shrug.',
      },
      {
        es: 'Guíala a las clavículas con los codos altos.',
        en: 'Guide it to your collarbones with high elbows.',
      },
      {
        es: 'Estira los brazos y después flexiona la cadera para bajar.',
        en: 'Straighten your arms and then hinge to lower it.',
      },
    ],
    faults: [
      {
        fault: { es: 'Jalas con los brazos desde el piso.', en: 'You pull with your arms from the floor.' },
        correction: {
          es: 'Sigue el orden: piernas, hombros y al final brazos.',
          en: 'Follow the order: legs, shoulders and arms last.',
        },
      },
      {
        fault: {
          es: 'Las manos terminan más altas que los codos.',
          en: 'Your hands finish higher than your elbows.',
        },
        correction: {
          es: 'Abre los codos hacia arriba y deja colgar las muñecas.',
          en: 'Lead up and out with your elbows and let your wrists hang.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'sumo-deadlift',
        es: 'Omite el jalón alto si sientes un pellizco en el hombro.',
        en: 'Skip the high pull if you feel a pinch in your shoulder.',
      },
      {
        es: 'Hazlo con una kettlebell ligera tomada a dos manos.',
        en: 'Do it with a light kettlebell held in both hands.',
      },
    ],
  },
  'good-morning': {
    steps: [
      {
        es: 'Pon una barra ligera en la espalda alta y afloja las rodillas.',
        en: 'Put a light bar on your upper back and unlock your knees.',
      },
      {
        es: 'Inclínate desde la cadera, con la espalda larga, hasta acercarte a la horizontal.',
        en: 'Hinge at the hips with a long back until you are close to horizontal.',
      },
      { es: 'Empuja la cadera al frente para enderezarte.', en: 'Push your hips forward to straighten up.' },
    ],
    faults: [
      {
        fault: {
          es: 'Te doblas por la cintura en vez de la cadera.',
          en: 'You bend at the waist instead of the hips.',
        },
        correction: {
          es: 'Imagina que cierras una puerta con las pompas.',
          en: 'Imagine shutting a door with your backside.',
        },
      },
      {
        fault: { es: 'La barra rueda hacia la nuca.', en: 'The bar rolls toward your neck.' },
        correction: {
          es: 'Jálala contra la espalda con los codos hacia abajo.',
          en: 'Pull it into your back with your elbows down.',
        },
      },
    ],
    scaling: [
      {
        es: 'Cruza los brazos sobre el pecho y hazlo sin barra.',
        en: 'Cross your arms over your chest and do it with no bar.',
      },
      {
        movementId: 'glute-bridge',
        es: 'Activa los mismos músculos sin inclinarte.',
        en: 'Wakes the same muscles without bending over.',
      },
    ],
  },
  'bent-over-row': {
    steps: [
      {
        es: 'Inclina el torso casi paralelo al piso, con la barra colgando.',
        en: 'Lean your torso almost parallel to the floor with the bar hanging.',
      },
      {
        es: 'Jálala a las costillas bajas llevando los codos atrás.',
        en: 'Pull it to your lower ribs by driving your elbows back.',
      },
      {
        es: 'Bájala hasta estirar los brazos sin mover el tronco.',
        en: 'Lower it to straight arms without moving your trunk.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te enderezas en cada jalón.', en: 'You stand up a little with each pull.' },
        correction: {
          es: 'Usa un peso que puedas pausar contra el cuerpo.',
          en: 'Use a load that you can pause against your body.',
        },
      },
      {
        fault: {
          es: 'Subes los hombros a las orejas al remar.',
          en: 'You shrug toward your ears as you row.',
        },
        correction: {
          es: 'Alarga el cuello y junta las escápulas.',
          en: 'Lengthen your neck and draw your shoulder blades together.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-row',
        es: 'Una mano apoyada le quita trabajo a la espalda baja.',
        en: 'A supporting hand takes work off your lower back.',
      },
      {
        movementId: 'ring-row',
        es: 'El mismo jalón, regulado con la posición de tus pies.',
        en: 'The same pull, adjusted by where you put your feet.',
      },
    ],
  },
  'hip-thrust': {
    steps: [
      {
        es: 'Siéntate con las escápulas en la orilla del banco y la barra acolchada sobre la cadera.',
        en: 'Sit with your shoulder blades on the edge of the bench and the padded bar over your hips.',
      },
      {
        es: 'Planta los pies de modo que arriba las espinillas queden verticales.',
        en: 'Plant your feet so that your shins will be vertical at the top.',
      },
      {
        es: 'Sube hasta alinear hombros, cadera y rodillas, aprieta un segundo y baja.',
        en: 'Lift until your shoulders, hips and knees line up, squeeze for a second and lower.',
      },
    ],
    faults: [
      {
        fault: { es: 'Ganas altura arqueando la espalda.', en: 'You gain height by arching your back.' },
        correction: {
          es: 'Mete la barbilla y mira hacia tus rodillas.',
          en: 'Tuck your chin and look toward your knees.',
        },
      },
      {
        fault: { es: 'Empujas con las puntas de los pies.', en: 'You push through your toes.' },
        correction: {
          es: 'Aleja un poco los pies y clava los talones.',
          en: 'Move your feet out a little and dig your heels in.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'glute-bridge',
        es: 'Desde el piso, con menos recorrido y sin equipo.',
        en: 'From the floor, with less range and no equipment.',
      },
      {
        es: 'Cambia la barra por una mancuerna sobre la cadera.',
        en: 'Swap the bar for a dumbbell across your hips.',
      },
    ],
  },
};
