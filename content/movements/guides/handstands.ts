import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const HANDSTANDS_GUIDES: GuidesByMovementId = {
  'handstand-push-up': {
    steps: [
      {
        es: 'Párate de manos contra la pared, con un cojín bajo la cabeza.',
        en: 'Kick up against the wall with a pad under your head.',
      },
      {
        es: 'Baja despacio hasta que cabeza y manos formen un triángulo.',
        en: 'Lower slowly until your head and hands form a triangle.',
      },
      {
        es: 'Acerca las rodillas al pecho y patea hacia el techo.',
        en: 'Bring your knees toward your chest and kick at the ceiling.',
      },
      {
        es: 'Termina de empujar hasta bloquear, con los talones en la pared.',
        en: 'Finish the press to lockout with your heels on the wall.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te dejas caer sobre la cabeza.', en: 'You drop onto your head.' },
        correction: {
          es: 'Frena con los brazos y no uses kipping hasta controlar la bajada.',
          en: 'Brake with your arms, and do not kip until you control the descent.',
        },
      },
      {
        fault: { es: 'La patada te despega de la pared.', en: 'The kick throws you off the wall.' },
        correction: {
          es: 'Dirige los talones hacia arriba y un poco atrás.',
          en: 'Send your heels up and slightly back.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'pike-push-up',
        es: 'Empuja de cabeza con parte del peso en los pies.',
        en: 'Press upside down with part of your weight on your feet.',
      },
      {
        movementId: 'dumbbell-push-press',
        es: 'El mismo esfuerzo de hombros sin cargar el cuello.',
        en: 'The same shoulder effort with no load on your neck.',
      },
    ],
  },
  'strict-handstand-push-up': {
    steps: [
      {
        es: 'Sube a la pared con las manos un poco más abiertas que los hombros.',
        en: 'Go up on the wall with your hands slightly wider than your shoulders.',
      },
      {
        es: 'Flexiona los codos hasta rozar el cojín con la cabeza, delante de las manos.',
        en: 'Bend your elbows until your head brushes the pad, ahead of your hands.',
      },
      {
        es: 'Empuja con las piernas quietas y mete la cabeza entre los brazos.',
        en: 'Press with your legs still and bring your head between your arms.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te arqueas y recargas la cadera en la pared.',
          en: 'You arch and lean your hips on the wall.',
        },
        correction: {
          es: 'Aprieta las piernas y deja que solo toquen los talones.',
          en: 'Squeeze your legs and let only your heels touch.',
        },
      },
      {
        fault: {
          es: 'La cabeza baja en línea con las manos.',
          en: 'Your head comes down in line with your hands.',
        },
        correction: {
          es: 'Llévala más cerca de la pared para que los antebrazos queden verticales.',
          en: 'Take it closer to the wall so that your forearms stay vertical.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'negative-handstand-push-up',
        es: 'Haz solo la bajada, que es donde se gana la fuerza.',
        en: 'Do only the descent, which is where strength is built.',
      },
      {
        movementId: 'pike-push-up',
        es: 'Con los pies en un cajón se parece mucho al movimiento completo.',
        en: 'With your feet on a box it comes close to the full movement.',
      },
    ],
  },
  'handstand-hold': {
    steps: [
      {
        es: 'Pon las manos a un palmo de la pared, con los dedos abiertos.',
        en: 'Place your hands a hand-length from the wall with your fingers spread.',
      },
      {
        es: 'Con los codos ya bloqueados, patea hasta apoyar los talones.',
        en: 'With your elbows already locked, kick up until your heels rest on it.',
      },
      {
        es: 'Empuja el piso, junta las piernas y sigue respirando.',
        en: 'Push the floor, squeeze your legs together and keep breathing.',
      },
      {
        es: 'Baja una pierna a la vez antes de agotarte.',
        en: 'Come down one leg at a time before you are exhausted.',
      },
    ],
    faults: [
      {
        fault: { es: 'El cuerpo queda curvo como plátano.', en: 'Your body curves like a banana.' },
        correction: {
          es: 'Acerca las manos a la pared y mete las costillas.',
          en: 'Move your hands closer to the wall and tuck your ribs.',
        },
      },
      {
        fault: {
          es: 'Los hombros se aflojan y los codos ceden.',
          en: 'Your shoulders go slack and your elbows give.',
        },
        correction: {
          es: 'Intenta tocar el techo con las puntas de los pies.',
          en: 'Try to touch the ceiling with your toes.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'wall-walk',
        es: 'Sube solo hasta donde te sientas seguro y aguanta ahí.',
        en: 'Climb only as high as feels safe and hold there.',
      },
      {
        movementId: 'down-dog',
        es: 'Acostumbra los hombros al peso sin despegar los pies.',
        en: 'Gets your shoulders used to the load with your feet down.',
      },
    ],
  },
  'handstand-walk': {
    steps: [
      {
        es: 'Busca un espacio libre y patea a parado de manos.',
        en: 'Find a clear space and kick up to a handstand.',
      },
      {
        es: 'Deja que los pies pasen apenas la línea de la cabeza.',
        en: 'Let your feet tip just past the line of your head.',
      },
      {
        es: 'Cambia el peso de una mano a otra con pasos cortos, mirando entre ellas.',
        en: 'Shift from hand to hand in short steps, looking between them.',
      },
      {
        es: 'Si te pasas, gira la cadera y sal de lado como en una rueda de carro.',
        en: 'If you overbalance, turn your hips and cartwheel out to the side.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Las piernas te ganan y corres tras ellas.',
          en: 'Your legs get ahead and you chase them.',
        },
        correction: {
          es: 'Aprieta los glúteos y frena con las yemas de los dedos.',
          en: 'Squeeze your glutes and brake with your fingertips.',
        },
      },
      {
        fault: {
          es: 'Mueves las manos antes de llegar a la vertical.',
          en: 'You move your hands before reaching vertical.',
        },
        correction: {
          es: 'Espera a sentir la cadera encima de los hombros.',
          en: 'Wait until you feel your hips over your shoulders.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'handstand-shoulder-tap',
        es: 'Ensaya el cambio de peso con el apoyo de la pared.',
        en: 'Rehearse the weight shift with the wall for support.',
      },
      {
        movementId: 'bear-crawl',
        es: 'Recorre la misma distancia con la cadera alta.',
        en: 'Cover the same distance with your hips high.',
      },
    ],
  },
  'wall-walk': {
    steps: [
      {
        es: 'Acuéstate boca abajo con los pies tocando la pared.',
        en: 'Lie face down with your feet touching the wall.',
      },
      { es: 'Haz una lagartija y sube los pies por ella.', en: 'Push up and walk your feet up it.' },
      {
        es: 'Camina con las manos hacia atrás hasta casi tocarla con el pecho.',
        en: 'Walk your hands back until your chest almost touches it.',
      },
      {
        es: 'Regresa paso a paso hasta quedar acostado.',
        en: 'Walk back out step by step until you are lying down.',
      },
    ],
    faults: [
      {
        fault: { es: 'La panza se cuelga hacia la pared.', en: 'Your belly sags toward the wall.' },
        correction: {
          es: 'Mantén el hollow y las piernas estiradas.',
          en: 'Hold a hollow with your legs straight.',
        },
      },
      {
        fault: { es: 'Te resbalas de golpe al bajar.', en: 'You slide down all at once.' },
        correction: {
          es: 'Adelanta primero las manos y baja los pies a pasitos.',
          en: 'Move your hands out first and bring your feet down in small steps.',
        },
      },
    ],
    scaling: [
      {
        es: 'Sube los pies y da solo uno o dos pasos con las manos.',
        en: 'Get your feet up and take only one or two steps with your hands.',
      },
      {
        movementId: 'inchworm',
        es: 'Camina con las manos sin ponerte de cabeza.',
        en: 'Walk on your hands without going upside down.',
      },
    ],
  },
};
