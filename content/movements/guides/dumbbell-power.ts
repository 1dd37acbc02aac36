import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const DUMBBELL_POWER_GUIDES: GuidesByMovementId = {
  'dumbbell-snatch': {
    steps: [
      {
        es: 'Toma la mancuerna con una mano entre los pies; si dice hang, empieza a la altura de las rodillas.',
        en: 'Grab the dumbbell with one hand between your feet; if it says hang, start at knee height.',
      },
      {
        es: 'Con el pecho arriba, estira piernas y cadera de golpe.',
        en: 'With your chest up, straighten your legs and hips explosively.',
      },
      {
        es: 'Súbela junto al cuerpo y bloquea el brazo arriba en un solo tiempo.',
        en: 'Guide it up close to your body and lock your arm overhead in one motion.',
      },
      {
        es: 'Bájala con control y cambia de mano por debajo de la cara.',
        en: 'Lower it under control and switch hands below your face.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Vas por la mancuerna con las piernas rectas.',
          en: 'You reach for the dumbbell with straight legs.',
        },
        correction: {
          es: 'Dobla las rodillas y deja la cadera más baja que los hombros.',
          en: 'Bend your knees and keep your hips lower than your shoulders.',
        },
      },
      {
        fault: { es: 'Apoyas la mano libre en el muslo.', en: 'You push on your thigh with your free hand.' },
        correction: {
          es: 'Llévala abierta hacia un lado, lejos del cuerpo.',
          en: 'Hold it out to the side, away from your body.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-clean-and-jerk',
        es: 'Haz escala en el hombro antes de ir arriba.',
        en: 'Stop at the shoulder before going overhead.',
      },
      {
        es: 'Sal desde la rodilla con una mancuerna más ligera.',
        en: 'Start from the knee with a lighter dumbbell.',
      },
    ],
  },
  'dumbbell-thruster': {
    steps: [
      {
        es: 'Apoya una cabeza de cada mancuerna en los hombros.',
        en: 'Rest one head of each dumbbell on your shoulders.',
      },
      {
        es: 'Haz una sentadilla profunda con los codos apuntando al frente.',
        en: 'Squat deep with your elbows pointing forward.',
      },
      {
        es: 'Levántate con fuerza y sigue hasta estirar los dos brazos arriba.',
        en: 'Stand up hard and continue until both arms are straight overhead.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Las mancuernas se abren hacia los lados.',
          en: 'The dumbbells drift out to the sides.',
        },
        correction: {
          es: 'Termina con los bíceps junto a las orejas y las palmas enfrentadas.',
          en: 'Finish with your biceps by your ears and your palms facing.',
        },
      },
      {
        fault: {
          es: 'Las sostienes en el aire durante la sentadilla.',
          en: 'You hold them in the air during the squat.',
        },
        correction: {
          es: 'Déjalas descansar en los hombros para que las empujen las piernas.',
          en: 'Let them sit on your shoulders so that your legs drive them.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa una sola mancuerna, tomada por las dos cabezas.',
        en: 'Use a single dumbbell, held by both heads.',
      },
      {
        movementId: 'dumbbell-squat',
        es: 'Quédate con la parte de piernas cuando los hombros no den más.',
        en: 'Keep the leg portion when your shoulders give out.',
      },
    ],
  },
  'dumbbell-clean': {
    steps: [
      {
        es: 'Empieza con las mancuernas junto a los pies, o en las rodillas si dice hang.',
        en: 'Start with the dumbbells beside your feet, or at your knees if it says hang.',
      },
      {
        es: 'Salta con los brazos largos y encoge los hombros.',
        en: 'Jump with long arms and shrug your shoulders.',
      },
      {
        es: 'Mete los codos y recíbelas en los hombros; baja hasta el fondo si dice squat.',
        en: 'Shoot your elbows through and catch them on your shoulders; go to full depth if it says squat.',
      },
      {
        es: 'Acaba de pie con las mancuernas todavía arriba.',
        en: 'End standing with the dumbbells still racked.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las subes a fuerza de bíceps.', en: 'You muscle them up with your biceps.' },
        correction: {
          es: 'Haz que floten con el salto antes de doblar los codos.',
          en: 'Make them float with the jump before you bend your elbows.',
        },
      },
      {
        fault: { es: 'Te golpean los hombros al llegar.', en: 'They bang your shoulders as they arrive.' },
        correction: {
          es: 'Súbelas pegadas a los costados y cede con las rodillas.',
          en: 'Keep them close to your sides and give with your knees.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-deadlift',
        es: 'Solo el tramo del piso a la cadera.',
        en: 'Only the stretch from the floor to the hips.',
      },
      {
        movementId: 'medicine-ball-clean',
        es: 'Un solo objeto, blando y fácil de recibir.',
        en: 'One object, soft and easy to catch.',
      },
    ],
  },
  'dumbbell-clean-and-jerk': {
    steps: [
      {
        es: 'Toma una o dos mancuernas, del piso o desde hang, según el pizarrón.',
        en: 'Take one or two dumbbells, from the floor or the hang, as the board says.',
      },
      {
        es: 'Abre la cadera y llévalas hasta tocar el hombro.',
        en: 'Open your hips and bring them up to touch the shoulder.',
      },
      {
        es: 'Flexiona, impulsa y cae debajo con el codo estirado.',
        en: 'Dip, drive and drop underneath with a straight elbow.',
      },
      {
        es: 'Enderézate por completo antes de bajar el peso.',
        en: 'Straighten up completely before lowering the weight.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te saltas el hombro y lo vuelves snatch.',
          en: 'You skip the shoulder and turn it into a snatch.',
        },
        correction: {
          es: 'Marca dos tiempos claros: hombro y arriba.',
          en: 'Mark two clear beats: shoulder, then overhead.',
        },
      },
      {
        fault: {
          es: 'Te ladeas al empujar con un brazo.',
          en: 'You lean sideways when pressing with one arm.',
        },
        correction: {
          es: 'Aprieta el costado contrario y reparte el peso en los dos pies.',
          en: 'Brace the opposite side and spread your weight over both feet.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-clean',
        es: 'Termina en el hombro si no puedes subir el brazo.',
        en: 'Finish at the shoulder if you cannot raise your arm.',
      },
      {
        movementId: 'dumbbell-push-press',
        es: 'Practica por separado la segunda mitad.',
        en: 'Practice the second half on its own.',
      },
    ],
  },
  'dumbbell-push-press': {
    steps: [
      {
        es: 'Párate con las mancuernas en los hombros y las palmas enfrentadas.',
        en: 'Stand with the dumbbells on your shoulders and your palms facing.',
      },
      {
        es: 'Haz una flexión corta de rodillas sin inclinarte.',
        en: 'Make a short knee dip without leaning.',
      },
      {
        es: 'Empuja con las piernas y acaba de estirar los brazos sobre los hombros.',
        en: 'Drive with your legs and finish straightening your arms over your shoulders.',
      },
    ],
    faults: [
      {
        fault: { es: 'Bajas tanto que parece sentadilla.', en: 'You dip so low that it looks like a squat.' },
        correction: {
          es: 'Con una cuarta de flexión basta, siempre que sea rápida.',
          en: 'A few inches of dip is enough, as long as it is quick.',
        },
      },
      {
        fault: {
          es: 'Las mancuernas acaban delante de la cabeza.',
          en: 'The dumbbells finish in front of your head.',
        },
        correction: {
          es: 'Alinea muñecas, hombros y cadera en cada repetición.',
          en: 'Stack your wrists, shoulders and hips on every rep.',
        },
      },
    ],
    scaling: [
      {
        es: 'Trabaja un brazo a la vez para controlar mejor el peso.',
        en: 'Work one arm at a time to control the weight better.',
      },
      {
        movementId: 'push-up',
        es: 'Con las manos en un cajón, empuja sin ir sobre la cabeza.',
        en: 'With your hands on a box, push without going overhead.',
      },
    ],
  },
  'dumbbell-push-jerk': {
    steps: [
      {
        es: 'Con las mancuernas apoyadas en los hombros, flexiona un poco.',
        en: 'With the dumbbells resting on your shoulders, dip slightly.',
      },
      { es: 'Salta y empújate debajo de ellas.', en: 'Jump and push yourself down beneath them.' },
      {
        es: 'Aterriza con las rodillas dobladas y los codos bloqueados, y luego párate.',
        en: 'Land with bent knees and locked elbows, and then stand.',
      },
    ],
    faults: [
      {
        fault: { es: 'Un brazo bloquea después que el otro.', en: 'One arm locks out later than the other.' },
        correction: {
          es: 'Escoge el peso según tu lado más débil.',
          en: 'Choose the load for your weaker side.',
        },
      },
      {
        fault: {
          es: 'Las bajas mientras sigues agachado.',
          en: 'You lower them while you are still crouched.',
        },
        correction: {
          es: 'Déjalas arriba hasta que las piernas estén rectas.',
          en: 'Leave them overhead until your legs are straight.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-push-press',
        es: 'Una sola flexión de rodillas, más fácil de coordinar.',
        en: 'A single knee dip, which is easier to coordinate.',
      },
      {
        es: 'Ensaya el salto y la caída con las manos vacías.',
        en: 'Rehearse the jump and the landing with empty hands.',
      },
    ],
  },
  'devil-press': {
    steps: [
      {
        es: 'Con las manos en las mancuernas, haz un burpee hasta tocar el piso con el pecho.',
        en: 'With your hands on the dumbbells, do a burpee until your chest touches the floor.',
      },
      {
        es: 'Brinca los pies por fuera de las mancuernas.',
        en: 'Jump your feet to the outside of the dumbbells.',
      },
      {
        es: 'Colúmpialas entre las piernas y abre la cadera con fuerza.',
        en: 'Swing them between your legs and open your hips hard.',
      },
      {
        es: 'Llévalas sobre la cabeza sin parar en los hombros.',
        en: 'Take them overhead without stopping at your shoulders.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las levantas con la espalda hecha curva.', en: 'You lift them with a curved back.' },
        correction: {
          es: 'Tras el burpee, planta los talones y saca el pecho antes de jalar.',
          en: 'After the burpee, plant your heels and lift your chest before pulling.',
        },
      },
      {
        fault: { es: 'Las subes lejos, con los brazos tiesos.', en: 'You swing them far out on stiff arms.' },
        correction: {
          es: 'Dobla los codos después del golpe de cadera para traerlas cerca.',
          en: 'Bend your elbows after the hip snap to keep them close.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-snatch',
        es: 'Alterna un burpee sin peso con una repetición a un brazo.',
        en: 'Alternate an unloaded burpee with a one-arm rep.',
      },
      {
        es: 'Camina los pies y sube las mancuernas en dos tiempos.',
        en: 'Step your feet and lift the dumbbells in two phases.',
      },
    ],
  },
  'man-maker': {
    steps: [
      {
        es: 'En plancha sobre las mancuernas, haz una lagartija.',
        en: 'In a plank on the dumbbells, do a push-up.',
      },
      { es: 'Rema con un brazo y luego con el otro.', en: 'Row with one arm and then the other.' },
      {
        es: 'Brinca los pies al frente y lleva las mancuernas a los hombros en sentadilla.',
        en: 'Jump your feet in and clean the dumbbells into a squat.',
      },
      {
        es: 'Sube y empújalas arriba como en un thruster.',
        en: 'Stand and drive them overhead as in a thruster.',
      },
    ],
    faults: [
      {
        fault: { es: 'La cadera gira cuando remas.', en: 'Your hips twist when you row.' },
        correction: {
          es: 'Abre más los pies y empuja fuerte la mancuerna de apoyo.',
          en: 'Widen your feet and push hard into the supporting dumbbell.',
        },
      },
      {
        fault: { es: 'Las mancuernas se ruedan bajo tus manos.', en: 'The dumbbells roll under your hands.' },
        correction: {
          es: 'Usa unas hexagonales y ponlas justo bajo los hombros.',
          en: 'Use hexagonal ones and set them right under your shoulders.',
        },
      },
    ],
    scaling: [
      {
        es: 'Apoya las rodillas durante la lagartija y los remos.',
        en: 'Put your knees down for the push-up and the rows.',
      },
      {
        movementId: 'dumbbell-thruster',
        es: 'Elimina todo el trabajo en el piso.',
        en: 'Removes all of the floor work.',
      },
    ],
  },
};
