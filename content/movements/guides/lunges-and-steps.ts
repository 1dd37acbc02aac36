import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const LUNGES_AND_STEPS_GUIDES: GuidesByMovementId = {
  lunge: {
    steps: [
      {
        es: 'Da un paso largo al frente con el torso derecho.',
        en: 'Take a long step forward with your torso upright.',
      },
      {
        es: 'Dobla las dos piernas hasta que la rodilla de atrás toque el piso.',
        en: 'Bend both legs until your back knee touches the floor.',
      },
      {
        es: 'Empújate de regreso a tu lugar y cambia de pierna.',
        en: 'Push back to your starting spot and change legs.',
      },
    ],
    faults: [
      {
        fault: { es: 'La rodilla delantera se tuerce hacia adentro.', en: 'Your front knee twists inward.' },
        correction: {
          es: 'Mantenla apuntando en la misma dirección que el pie.',
          en: 'Keep it pointing the same way as your foot.',
        },
      },
      {
        fault: {
          es: 'Te empujas con las manos en el muslo.',
          en: 'You push off your thigh with your hands.',
        },
        correction: {
          es: 'Ponlas en la cintura y baja menos si hace falta.',
          en: 'Put them on your waist and go less deep if needed.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'reverse-lunge',
        es: 'El paso atrás es más fácil de frenar.',
        en: 'A backward step is easier to brake.',
      },
      {
        es: 'Pon un cojín bajo la rodilla para acortar la bajada.',
        en: 'Put a pad under your knee to shorten the descent.',
      },
    ],
  },
  'walking-lunge': {
    steps: [
      {
        es: 'Avanza un pie y baja hasta rozar el suelo con la otra rodilla.',
        en: 'Step one foot out and lower until the other knee grazes the ground.',
      },
      {
        es: 'Carga el peso adelante y levántate hasta estirar la cadera.',
        en: 'Shift your weight forward and rise until your hips are open.',
      },
      {
        es: 'Sigue con la pierna contraria hasta cubrir la distancia.',
        en: 'Continue with the opposite leg until you cover the distance.',
      },
    ],
    faults: [
      {
        fault: { es: 'Avanzas agachado entre un paso y otro.', en: 'You stay crouched between steps.' },
        correction: {
          es: 'Hazte alto cada vez que los pies se crucen.',
          en: 'Get tall each time that your feet pass each other.',
        },
      },
      {
        fault: { es: 'Caminas como en la cuerda floja.', en: 'You walk as if on a tightrope.' },
        correction: {
          es: 'Deja un puño o dos de separación lateral entre los pies.',
          en: 'Leave a fist or two of sideways space between your feet.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'reverse-lunge',
        es: 'Hazlos en tu lugar, junto a una pared para apoyarte.',
        en: 'Do them in place, next to a wall for support.',
      },
      {
        movementId: 'box-step-up',
        es: 'Un cajón bajo evita apoyar la rodilla.',
        en: 'A low box avoids putting your knee down.',
      },
    ],
  },
  'reverse-lunge': {
    steps: [
      {
        es: 'Con los pies juntos, lleva uno bien atrás y apóyalo de punta.',
        en: 'From feet together, reach one well back and land on its toes.',
      },
      {
        es: 'Baja esa rodilla al piso dejando el peso en la pierna de adelante.',
        en: 'Lower that knee to the floor, keeping your weight on the front leg.',
      },
      {
        es: 'Presiona con el talón delantero para volver a pararte.',
        en: 'Press through your front heel to stand again.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te impulsas con el pie de atrás.', en: 'You spring off your back foot.' },
        correction: {
          es: 'Inclínate apenas al frente y úsalo solo para equilibrarte.',
          en: 'Lean slightly forward and use it only for balance.',
        },
      },
      {
        fault: { es: 'Cruzas la pierna por detrás de la otra.', en: 'You cross one leg behind the other.' },
        correction: {
          es: 'Llévala recta hacia atrás, en línea con su cadera.',
          en: 'Take it straight back, in line with its own hip.',
        },
      },
    ],
    scaling: [
      {
        es: 'Toma unas anillas o un poste y baja hasta la mitad.',
        en: 'Hold rings or a post and go halfway down.',
      },
      {
        movementId: 'air-squat',
        es: 'Usa las dos piernas si el equilibrio te falla.',
        en: 'Use both legs if your balance lets you down.',
      },
    ],
  },
  'jumping-lunge': {
    steps: [
      {
        es: 'Empieza abajo en un desplante, con el pecho erguido.',
        en: 'Start at the bottom of a lunge with your chest tall.',
      },
      { es: 'Salta y cambia las piernas en el aire.', en: 'Jump and switch your legs in the air.' },
      {
        es: 'Cae amortiguando hasta que la rodilla trasera casi toque.',
        en: 'Cushion the landing until your rear knee almost touches.',
      },
    ],
    faults: [
      {
        fault: { es: 'La rodilla pega en el piso al caer.', en: 'Your knee hits the floor as you land.' },
        correction: {
          es: 'Aterriza más alto y frena con la pierna delantera.',
          en: 'Land higher and brake with your front leg.',
        },
      },
      {
        fault: { es: 'Los pies caen cada vez más juntos.', en: 'Your feet land closer together each time.' },
        correction: {
          es: 'Baja el ritmo y ayúdate con los brazos para ganar altura.',
          en: 'Slow down and use your arms to gain height.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'reverse-lunge',
        es: 'Alterna rápido, pero sin despegar del piso.',
        en: 'Alternate quickly, but without leaving the floor.',
      },
      {
        movementId: 'jump-squat',
        es: 'Conserva el salto con una caída más estable.',
        en: 'Keeps the jump with a steadier landing.',
      },
    ],
  },
  'bulgarian-split-squat': {
    steps: [
      {
        es: 'De espaldas a un cajón bajo, apoya en él el empeine.',
        en: 'With your back to a low box, rest the top of one foot on it.',
      },
      {
        es: 'Baja hasta que el muslo delantero quede horizontal.',
        en: 'Lower until your front thigh is horizontal.',
      },
      {
        es: 'Sube con esa pierna y acaba la serie antes de cambiar.',
        en: 'Rise on that leg and finish the set before switching.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Quedas tan cerca que no cabes al bajar.',
          en: 'You stand so close that there is no room to descend.',
        },
        correction: {
          es: 'Adelanta el pie hasta poder bajar con el talón apoyado.',
          en: 'Move your foot forward until you can descend with the heel down.',
        },
      },
      {
        fault: {
          es: 'El apoyo es tan alto que te arquea.',
          en: 'The support is so high that it arches your back.',
        },
        correction: { es: 'Usa uno que no pase de tu rodilla.', en: 'Use one no higher than your knee.' },
      },
    ],
    scaling: [
      {
        es: 'Deja los dos pies en el piso y sube y baja en tijera.',
        en: 'Keep both feet on the floor and go up and down in a split stance.',
      },
      {
        movementId: 'box-step-up',
        es: 'También carga una sola pierna, con menos equilibrio.',
        en: 'Also loads one leg, with less balance required.',
      },
    ],
  },
  'box-step-up': {
    steps: [
      { es: 'Pon el pie completo sobre el cajón.', en: 'Put your whole foot on the box.' },
      {
        es: 'Sube con esa pierna hasta quedar derecho con los dos pies arriba.',
        en: 'Rise on that leg until you stand tall with both feet on top.',
      },
      {
        es: 'Baja con cuidado y empieza la siguiente con la otra.',
        en: 'Step down carefully and start the next rep with the other one.',
      },
    ],
    faults: [
      {
        fault: { es: 'Rebotas con la pierna de abajo.', en: 'You bounce off your bottom leg.' },
        correction: {
          es: 'Lleva el pecho sobre el pie de arriba antes de empujar.',
          en: 'Bring your chest over the top foot before you push.',
        },
      },
      {
        fault: { es: 'El talón queda volando fuera del cajón.', en: 'Your heel hangs off the box.' },
        correction: { es: 'Acércate y pisa más al centro.', en: 'Move closer and step nearer the middle.' },
      },
    ],
    scaling: [
      {
        es: 'Apila unos discos para hacer un escalón más bajo.',
        en: 'Stack some plates to make a lower step.',
      },
      {
        movementId: 'reverse-lunge',
        es: 'Sustituye la subida cuando no hay un cajón a tu medida.',
        en: 'Replaces the step when no box is your size.',
      },
    ],
  },
  'box-step-over': {
    steps: [
      {
        es: 'Sube al cajón con un pie y luego con el otro.',
        en: 'Step onto the box with one foot and then the other.',
      },
      {
        es: 'Crúzalo agachado: no hace falta estirarte arriba.',
        en: 'Cross it staying low: there is no need to stand tall on top.',
      },
      {
        es: 'Baja del otro lado girando para quedar listo para regresar.',
        en: 'Step off the far side, turning so that you are ready to come back.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Giras siempre hacia el mismo lado y te mareas.',
          en: 'You always turn the same way and get dizzy.',
        },
        correction: { es: 'Mira la misma pared en cada cruce.', en: 'Face the same wall on every crossing.' },
      },
      {
        fault: { es: 'Te dejas caer al bajar del cajón.', en: 'You drop off the box on the way down.' },
        correction: {
          es: 'Dobla la pierna de arriba hasta que el otro pie toque.',
          en: 'Bend your top leg until the other foot touches.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-step-up',
        es: 'Sube y baja por el mismo lado, sin giro.',
        en: 'Go up and down on the same side, with no turn.',
      },
      { es: 'Voltea el cajón a su lado más bajo.', en: 'Flip the box to its lowest side.' },
    ],
  },
};
