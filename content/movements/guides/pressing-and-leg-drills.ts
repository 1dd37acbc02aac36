import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const PRESSING_AND_LEG_DRILLS_GUIDES: GuidesByMovementId = {
  'pike-push-up': {
    steps: [
      {
        es: 'Con los pies en el piso o en un cajón, sube la cadera sobre los hombros.',
        en: 'With your feet on the floor or a box, lift your hips over your shoulders.',
      },
      {
        es: 'Baja la coronilla hasta tocar un punto delante de las manos.',
        en: 'Lower the crown of your head to a spot in front of your hands.',
      },
      {
        es: 'Empuja hacia arriba y atrás hasta tener las orejas entre los brazos.',
        en: 'Press up and back until your ears are between your arms.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La cadera baja y acaba en lagartija normal.',
          en: 'Your hips drop and it becomes a regular push-up.',
        },
        correction: {
          es: 'Acerca las manos a los pies y mira hacia atrás.',
          en: 'Move your hands closer to your feet and look behind you.',
        },
      },
      {
        fault: { es: 'Los codos salen hacia los costados.', en: 'Your elbows shoot out to the sides.' },
        correction: {
          es: 'Apúntalos en diagonal hacia las rodillas.',
          en: 'Aim them diagonally toward your knees.',
        },
      },
    ],
    scaling: [
      {
        es: 'Pon uno o dos cojines bajo la cabeza para bajar menos.',
        en: 'Put one or two pads under your head to shorten the descent.',
      },
      {
        movementId: 'dumbbell-push-press',
        es: 'Gana fuerza de hombros sin estar de cabeza.',
        en: 'Builds shoulder strength without being upside down.',
      },
    ],
  },
  'negative-handstand-push-up': {
    steps: [
      {
        es: 'Patea a la pared con un cojín entre las manos.',
        en: 'Kick up to the wall with a pad between your hands.',
      },
      {
        es: 'Dobla los codos durante tres a cinco segundos hasta tocarlo apenas.',
        en: 'Bend your elbows over three to five seconds until you barely touch it.',
      },
      {
        es: 'Baja los pies al piso y vuelve a patear para la siguiente.',
        en: 'Bring your feet to the floor and kick up again for the next one.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te desplomas en los últimos centímetros.',
          en: 'You collapse over the last few inches.',
        },
        correction: {
          es: 'Agrega otro cojín y trabaja solo el rango que frenas.',
          en: 'Add another pad and work only the range that you can brake.',
        },
      },
      {
        fault: { es: 'Te quedas descansando sobre el cuello.', en: 'You stay resting on your neck.' },
        correction: {
          es: 'Mantén el peso en las manos y bájate en cuanto toques.',
          en: 'Keep the weight in your hands and come down as soon as you touch.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'pike-push-up',
        es: 'Haz la bajada lenta con los pies apoyados.',
        en: 'Do the slow descent with your feet supported.',
      },
      {
        movementId: 'handstand-hold',
        es: 'Junta treinta segundos firme antes de doblar los codos.',
        en: 'Build a solid thirty seconds before bending your elbows.',
      },
    ],
  },
  'handstand-shoulder-tap': {
    steps: [
      {
        es: 'Sube por la pared hasta quedar de manos, con el pecho hacia ella.',
        en: 'Walk up the wall into a handstand with your chest facing it.',
      },
      {
        es: 'Pasa todo el peso a un brazo y empuja fuerte el piso.',
        en: 'Shift all your weight to one arm and push the floor hard.',
      },
      {
        es: 'Toca el hombro con la mano libre, apóyala y cambia.',
        en: 'Tap your shoulder with the free hand, put it down and switch.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Levantas la mano antes de pasar el peso.',
          en: 'You lift your hand before shifting your weight.',
        },
        correction: {
          es: 'Mueve la cadera de lado hasta que se sienta ligera.',
          en: 'Move your hips sideways until that hand feels light.',
        },
      },
      {
        fault: { es: 'El codo de apoyo se dobla.', en: 'Your supporting elbow bends.' },
        correction: {
          es: 'Lleva ese hombro a la oreja y baja si vuelve a ceder.',
          en: 'Drive that shoulder to your ear, and come down if it gives again.',
        },
      },
    ],
    scaling: [
      {
        es: 'Despega apenas la mano, sin llegar al hombro.',
        en: 'Barely lift your hand, without reaching your shoulder.',
      },
      {
        movementId: 'shoulder-tap',
        es: 'Aprende a cargar en un brazo desde la plancha.',
        en: 'Learn to load one arm from a plank.',
      },
    ],
  },
  'penguin-jump': {
    steps: [
      {
        es: 'Párate sin cuerda, con las manos junto a los muslos.',
        en: 'Stand with no rope and your hands beside your thighs.',
      },
      {
        es: 'Salta alto y recto desde las puntas.',
        en: 'Jump high and straight off the balls of your feet.',
      },
      {
        es: 'Date dos palmadas rápidas en los muslos antes de caer.',
        en: 'Tap your thighs twice, quickly, before you land.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La segunda palmada suena cuando ya caíste.',
          en: 'The second tap comes after you land.',
        },
        correction: {
          es: 'Empieza a palmear mientras vas de subida.',
          en: 'Start tapping while you are on the way up.',
        },
      },
      {
        fault: { es: 'Los saltos se aceleran con las manos.', en: 'Your jumps speed up with your hands.' },
        correction: {
          es: 'Repítete: salto lento, manos rápidas.',
          en: 'Tell yourself: slow jump, fast hands.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'pogo-jump',
        es: 'Quita las palmadas y quédate con el rebote.',
        en: 'Drop the taps and keep the bounce.',
      },
      {
        es: 'Haz un salto, detente y acomódate antes del siguiente.',
        en: 'Do one jump, stop and reset before the next.',
      },
    ],
  },
  'box-pistol': {
    steps: [
      {
        es: 'Párate de espaldas al cajón y levanta un pie al frente.',
        en: 'Stand with your back to the box and lift one foot in front.',
      },
      {
        es: 'Baja en tres segundos hasta sentarte apenas.',
        en: 'Take three seconds to lower until you barely sit.',
      },
      {
        es: 'Inclina el pecho y levántate con la misma pierna.',
        en: 'Lean your chest forward and stand on the same leg.',
      },
    ],
    faults: [
      {
        fault: { es: 'Caes de sentón.', en: 'You plop down.' },
        correction: {
          es: 'Usa un cajón más alto, donde puedas llegar sin ruido.',
          en: 'Use a higher box that you can reach silently.',
        },
      },
      {
        fault: { es: 'Te meces hacia atrás para pararte.', en: 'You rock back to stand up.' },
        correction: {
          es: 'Conserva la presión en el pie mientras tocas el cajón.',
          en: 'Keep pressure in your foot while you touch the box.',
        },
      },
    ],
    scaling: [
      { es: 'Baja con una pierna y sube con las dos.', en: 'Lower on one leg and stand on both.' },
      {
        movementId: 'box-step-up',
        es: 'Desarrolla fuerza en una pierna empezando por la subida.',
        en: 'Builds single-leg strength starting with the way up.',
      },
    ],
  },
  'assisted-pistol': {
    steps: [
      {
        es: 'Toma las anillas a la altura del pecho y estira una pierna.',
        en: 'Hold the rings at chest height and extend one leg.',
      },
      {
        es: 'Baja hasta el fondo con el talón de apoyo bien plantado.',
        en: 'Descend to the bottom with your standing heel well planted.',
      },
      {
        es: 'Sube empujando con la pierna y jala solo lo indispensable.',
        en: 'Rise by pushing with your leg and pull only as much as you must.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te cuelgas hacia atrás de las anillas.', en: 'You hang back from the rings.' },
        correction: {
          es: 'Deja que la rodilla avance y lleva el pecho sobre el pie.',
          en: 'Let your knee travel forward and bring your chest over your foot.',
        },
      },
      {
        fault: { es: 'La pierna libre se arrastra.', en: 'Your free leg drags.' },
        correction: {
          es: 'Aprieta ese muslo o párate en un disco para darle espacio.',
          en: 'Tighten that thigh, or stand on a plate to give it room.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-pistol',
        es: 'Recorta la profundidad si la rodilla protesta.',
        en: 'Cuts the depth if your knee complains.',
      },
      {
        movementId: 'bulgarian-split-squat',
        es: 'El pie de atrás te da equilibrio mientras ganas fuerza.',
        en: 'Your rear foot gives you balance while you gain strength.',
      },
    ],
  },
};
