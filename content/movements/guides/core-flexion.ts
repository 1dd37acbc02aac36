import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const CORE_FLEXION_GUIDES: GuidesByMovementId = {
  'sit-up': {
    steps: [
      {
        es: 'Siéntate con las plantas de los pies juntas y el abmat bajo la espalda baja.',
        en: 'Sit with the soles of your feet together and the ab mat under your lower back.',
      },
      {
        es: 'Acuéstate y toca el piso detrás de la cabeza.',
        en: 'Lie back and touch the floor behind your head.',
      },
      {
        es: 'Sube hasta que los hombros pasen la cadera y tócate los pies.',
        en: 'Sit up until your shoulders pass your hips and touch your feet.',
      },
    ],
    faults: [
      {
        fault: { es: 'Levantas la cadera para agarrar vuelo.', en: 'You lift your hips to get momentum.' },
        correction: {
          es: 'Déjala pegada al piso y lanza solo los brazos.',
          en: 'Keep them on the floor and throw only your arms.',
        },
      },
      {
        fault: { es: 'Te jalas del cuello.', en: 'You pull on your neck.' },
        correction: {
          es: 'Lleva las manos al frente y exhala al subir.',
          en: 'Reach your hands forward and exhale on the way up.',
        },
      },
    ],
    scaling: [
      { es: 'Atora los pies bajo unas mancuernas.', en: 'Anchor your feet under a pair of dumbbells.' },
      {
        movementId: 'dead-bug',
        es: 'Trabaja el abdomen sin flexionar la columna.',
        en: 'Works your abs without bending your spine.',
      },
    ],
  },
  'ghd-sit-up': {
    steps: [
      {
        es: 'Ajusta el GHD para que la cadera quede libre, justo detrás del cojín.',
        en: 'Set the GHD so that your hips are free, just past the pad.',
      },
      {
        es: 'Con las rodillas algo dobladas, baja hacia atrás hasta tocar el piso.',
        en: 'With slightly bent knees, lean back until you touch the floor.',
      },
      {
        es: 'Estira las rodillas de golpe y sube a tocar los rodillos.',
        en: 'Snap your knees straight and come up to touch the foot pads.',
      },
    ],
    faults: [
      {
        fault: { es: 'Subes con las rodillas dobladas.', en: 'You come up with bent knees.' },
        correction: {
          es: 'Patea contra los rodillos para que las piernas inicien la subida.',
          en: 'Kick into the foot pads so that your legs start the rise.',
        },
      },
      {
        fault: { es: 'Haces muchas la primera vez.', en: 'You do a lot on your first try.' },
        correction: {
          es: 'Empieza con diez o quince en total: el exceso puede dañar el músculo en serio.',
          en: 'Start with ten or fifteen in total: too many can cause serious muscle damage.',
        },
      },
    ],
    scaling: [
      {
        es: 'Baja solo hasta quedar paralelo al piso.',
        en: 'Lower only until you are parallel to the floor.',
      },
      {
        movementId: 'sit-up',
        es: 'La opción segura si no usas el GHD con frecuencia.',
        en: 'The safe option if you do not use the GHD often.',
      },
    ],
  },
  'v-up': {
    steps: [
      {
        es: 'Acuéstate boca arriba con brazos y piernas estirados.',
        en: 'Lie on your back with your arms and legs extended.',
      },
      {
        es: 'Sube torso y piernas a la vez y toca los pies en el aire.',
        en: 'Lift your torso and legs together and touch your feet in the air.',
      },
      { es: 'Ábrete despacio hasta volver al piso.', en: 'Open slowly until you are back on the floor.' },
    ],
    faults: [
      {
        fault: { es: 'Solo suben las piernas.', en: 'Only your legs come up.' },
        correction: {
          es: 'Despega las escápulas y queda en equilibrio sobre los glúteos.',
          en: 'Lift your shoulder blades and balance on your seat.',
        },
      },
      {
        fault: { es: 'Azotas los talones al bajar.', en: 'Your heels slam down.' },
        correction: {
          es: 'Frénalos con el abdomen en el último palmo.',
          en: 'Brake them with your abs over the last few inches.',
        },
      },
    ],
    scaling: [
      {
        es: 'Dobla las rodillas y abrázalas en cada subida.',
        en: 'Bend your knees and hug them on each rep.',
      },
      {
        movementId: 'sit-up',
        es: 'Mueve solo el torso y deja las piernas apoyadas.',
        en: 'Move only your torso and leave your legs down.',
      },
    ],
  },
  'leg-raise': {
    steps: [
      {
        es: 'Acuéstate con las manos a los lados, o cuélgate de la barra si dice hanging.',
        en: 'Lie with your hands at your sides, or hang from the bar if it says hanging.',
      },
      {
        es: 'Sube las piernas juntas y rectas hasta hacer escuadra con el torso.',
        en: 'Raise your legs, straight and together, to a right angle with your torso.',
      },
      {
        es: 'Bájalas en dos segundos sin descansar los talones.',
        en: 'Lower them over two seconds without resting your heels.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La cintura se arquea al final de la bajada.',
          en: 'Your lower back arches at the end of the descent.',
        },
        correction: {
          es: 'Regresa antes, desde donde aún la controles.',
          en: 'Turn around sooner, from where you still control it.',
        },
      },
      {
        fault: { es: 'Las avientas con impulso.', en: 'You throw them up with momentum.' },
        correction: {
          es: 'Haz una pausa abajo antes de cada repetición.',
          en: 'Pause at the bottom before each rep.',
        },
      },
    ],
    scaling: [
      {
        es: 'Sube una pierna mientras la otra queda doblada en el piso.',
        en: 'Raise one leg while the other stays bent on the floor.',
      },
      {
        movementId: 'dead-bug',
        es: 'Con las rodillas dobladas, la palanca es mucho menor.',
        en: 'With bent knees the lever is much shorter.',
      },
    ],
  },
  'hollow-hold': {
    steps: [
      {
        es: 'Boca arriba, aplasta la espalda baja contra el piso.',
        en: 'On your back, press your lower back into the floor.',
      },
      {
        es: 'Despega los hombros y las piernas unos centímetros.',
        en: 'Lift your shoulders and legs a few inches.',
      },
      {
        es: 'Estira los brazos junto a las orejas y sostén la forma.',
        en: 'Reach your arms by your ears and hold the shape.',
      },
    ],
    faults: [
      {
        fault: { es: 'Cabe una mano bajo tu cintura.', en: 'A hand fits under your lower back.' },
        correction: {
          es: 'Sube más las piernas hasta cerrar ese hueco.',
          en: 'Raise your legs higher until that gap closes.',
        },
      },
      {
        fault: {
          es: 'Solo levantas la cabeza y se cansa el cuello.',
          en: 'You lift only your head and your neck tires.',
        },
        correction: {
          es: 'Acerca las costillas a la cadera para subir los hombros.',
          en: 'Draw your ribs toward your hips to raise your shoulders.',
        },
      },
    ],
    scaling: [
      {
        es: 'Encoge las rodillas y apunta las manos a los pies.',
        en: 'Tuck your knees and point your hands at your feet.',
      },
      {
        movementId: 'dead-bug',
        es: 'Aprende a fijar la espalda con la cabeza apoyada.',
        en: 'Learn to pin your back with your head resting.',
      },
    ],
  },
  'hollow-rock': {
    steps: [
      {
        es: 'Toma la posición de hollow, con la espalda redonda y las piernas juntas.',
        en: 'Take the hollow position with a rounded back and your legs together.',
      },
      {
        es: 'Mécete de los hombros a la cadera como una mecedora.',
        en: 'Rock from your shoulders to your hips like a rocking chair.',
      },
      {
        es: 'Conserva la misma distancia entre manos y pies todo el tiempo.',
        en: 'Keep the same distance between your hands and feet throughout.',
      },
    ],
    faults: [
      {
        fault: { es: 'El vaivén golpea en vez de rodar.', en: 'The rock thumps instead of rolling.' },
        correction: {
          es: 'Mete más la pelvis para borrar la parte plana de la espalda.',
          en: 'Tuck your pelvis more to remove the flat spot in your back.',
        },
      },
      {
        fault: { es: 'Te impulsas aventando los brazos.', en: 'You drive it by throwing your arms.' },
        correction: {
          es: 'Déjalos fijos y haz el movimiento más pequeño.',
          en: 'Keep them fixed and make the motion smaller.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hollow-hold',
        es: 'Aguanta veinte segundos quieto antes de mecerte.',
        en: 'Hold still for twenty seconds before you rock.',
      },
      {
        es: 'Mécete hecho bolita, con las rodillas sobre la cadera.',
        en: 'Rock in a tuck with your knees over your hips.',
      },
    ],
  },
  'dead-bug': {
    steps: [
      {
        es: 'Boca arriba, apunta los brazos al techo y dobla las rodillas sobre la cadera.',
        en: 'On your back, point your arms at the ceiling and bend your knees over your hips.',
      },
      {
        es: 'Exhala y aleja un brazo y la pierna contraria hasta casi tocar el piso.',
        en: 'Exhale and reach one arm and the opposite leg almost to the floor.',
      },
      {
        es: 'Vuelve al centro y haz la otra diagonal.',
        en: 'Return to the middle and do the other diagonal.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las costillas se botan al estirarte.', en: 'Your ribs pop up as you reach.' },
        correction: {
          es: 'Saca todo el aire y estira menos la pierna.',
          en: 'Blow all your air out and extend the leg less.',
        },
      },
      {
        fault: { es: 'Se mueven las cuatro extremidades.', en: 'All four limbs move.' },
        correction: {
          es: 'Aprieta un balón entre la mano y la rodilla que esperan.',
          en: 'Squeeze a ball between the waiting hand and knee.',
        },
      },
    ],
    scaling: [
      {
        es: 'Deja los brazos en el piso y baja solo un talón.',
        en: 'Leave your arms on the floor and lower just one heel.',
      },
      { es: 'Apoya los pies y mueve únicamente los brazos.', en: 'Rest your feet and move only your arms.' },
    ],
  },
  'russian-twist': {
    steps: [
      { es: 'Siéntate, inclínate atrás y despega los pies.', en: 'Sit, lean back and lift your feet.' },
      {
        es: 'Gira el torso y toca el piso junto a la cadera con las manos o el peso.',
        en: 'Rotate your torso and touch the floor by your hip with your hands or the weight.',
      },
      {
        es: 'Pasa al otro lado con las rodillas quietas.',
        en: 'Go to the other side with your knees still.',
      },
    ],
    faults: [
      {
        fault: { es: 'Solo cruzas los brazos de un lado a otro.', en: 'You only swing your arms across.' },
        correction: {
          es: 'Sigue las manos con el pecho y la mirada.',
          en: 'Follow your hands with your chest and eyes.',
        },
      },
      {
        fault: { es: 'Te hundes sobre la espalda baja.', en: 'You slump onto your lower back.' },
        correction: { es: 'Siéntate más alto y reclínate menos.', en: 'Sit taller and lean back less.' },
      },
    ],
    scaling: [
      {
        es: 'Deja los talones en el suelo y gira sin peso.',
        en: 'Keep your heels on the ground and twist with no weight.',
      },
      {
        movementId: 'side-plank',
        es: 'Trabaja los oblicuos sin torcer la columna.',
        en: 'Works your obliques without twisting your spine.',
      },
    ],
  },
};
