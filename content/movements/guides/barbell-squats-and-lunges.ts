import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const BARBELL_SQUATS_AND_LUNGES_GUIDES: GuidesByMovementId = {
  'back-squat': {
    steps: [
      {
        es: 'Apoya la barra en los trapecios, sácala del rack y da dos pasos atrás.',
        en: 'Set the bar on your traps, lift it off the rack and take two steps back.',
      },
      {
        es: 'Abre los pies al ancho de los hombros, toma aire y aprieta el abdomen.',
        en: 'Set your feet shoulder-width apart, breathe in and brace.',
      },
      {
        es: 'Baja hasta que la cadera pase la altura de las rodillas.',
        en: 'Descend until your hips pass the height of your knees.',
      },
      {
        es: 'Sube empujando con todo el pie y suelta el aire arriba.',
        en: 'Drive up through your whole foot and breathe out at the top.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las rodillas se juntan al subir.', en: 'Your knees cave in on the way up.' },
        correction: {
          es: 'Empújalas hacia donde apuntan tus pies.',
          en: 'Push them toward where your toes point.',
        },
      },
      {
        fault: {
          es: 'Sacas primero la cadera y el pecho se cae.',
          en: 'Your hips shoot up and your chest falls.',
        },
        correction: {
          es: 'Empuja la barra con la espalda desde el fondo.',
          en: 'Drive your back into the bar from the bottom.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'goblet-squat',
        es: 'El peso al frente te ayuda a bajar derecho.',
        en: 'The weight in front helps you descend upright.',
      },
      {
        es: 'Siéntate en un cajón a la altura que controles, con los seguros puestos.',
        en: 'Squat to a box at a height that you control, with the safeties in place.',
      },
    ],
  },
  'front-squat': {
    steps: [
      {
        es: 'Descansa la barra al frente de los hombros, con los codos altos y los dedos sueltos.',
        en: 'Rest the bar on the front of your shoulders with high elbows and loose fingers.',
      },
      {
        es: 'Siéntate entre los talones con el torso vertical hasta romper la paralela.',
        en: 'Sit between your heels with an upright torso until you break parallel.',
      },
      {
        es: 'Levántate llevando los codos hacia el techo.',
        en: 'Stand up driving your elbows toward the ceiling.',
      },
    ],
    faults: [
      {
        fault: { es: 'Se te caen los codos y la barra rueda.', en: 'Your elbows drop and the bar rolls.' },
        correction: {
          es: 'Abre un poco el agarre y mantén los brazos paralelos al piso.',
          en: 'Widen your grip a little and keep your upper arms parallel to the floor.',
        },
      },
      {
        fault: { es: 'Cargas el peso con las muñecas.', en: 'You hold the weight with your wrists.' },
        correction: {
          es: 'Saca los hombros al frente y deja solo dos o tres dedos bajo la barra.',
          en: 'Push your shoulders forward and leave only two or three fingers under the bar.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-squat',
        es: 'Carga en los hombros sin doblar las muñecas.',
        en: 'Loads the shoulders without bending your wrists.',
      },
      {
        movementId: 'goblet-squat',
        es: 'Enseña la misma postura con una sola pesa.',
        en: 'Teaches the same posture with a single weight.',
      },
    ],
  },
  'overhead-squat': {
    steps: [
      {
        es: 'Sostén la barra arriba con agarre ancho y los codos bloqueados.',
        en: 'Hold the bar overhead with a wide grip and locked elbows.',
      },
      {
        es: 'Empújala hacia el techo mientras bajas a sentadilla profunda.',
        en: 'Push it toward the ceiling as you descend into a deep squat.',
      },
      {
        es: 'Mantenla sobre la mitad del pie y sube hasta extender la cadera.',
        en: 'Keep it over your midfoot and rise until your hips are open.',
      },
    ],
    faults: [
      {
        fault: { es: 'La barra se adelanta conforme bajas.', en: 'The bar drifts forward as you descend.' },
        correction: {
          es: 'Abre más las manos y baja solo hasta donde siga alineada.',
          en: 'Widen your hands and go only as low as it stays in line.',
        },
      },
      {
        fault: { es: 'Los hombros se hunden bajo el peso.', en: 'Your shoulders sink under the load.' },
        correction: {
          es: 'Muestra las axilas al frente y no dejes de empujar.',
          en: 'Show your armpits to the front and never stop pushing.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'front-squat',
        es: 'Conserva la profundidad si los hombros aún no te dan.',
        en: 'Keeps the depth if your shoulders are not ready yet.',
      },
      {
        es: 'Hazla con PVC y unos discos delgados bajo los talones.',
        en: 'Do it with a PVC pipe and thin plates under your heels.',
      },
    ],
  },
  thruster: {
    steps: [
      {
        es: 'Pon la barra sobre los hombros, con la mano cerrada y los codos al frente.',
        en: 'Put the bar on your shoulders with a full grip and your elbows forward.',
      },
      {
        es: 'Baja a sentadilla hasta que la cadera quede bajo las rodillas.',
        en: 'Squat until your hips are below your knees.',
      },
      {
        es: 'Sube rápido y deja que la cadera lance la barra.',
        en: 'Stand fast and let your hips launch the bar.',
      },
      {
        es: 'Termina con los brazos estirados junto a las orejas y respira arriba.',
        en: 'Finish with straight arms by your ears and breathe at the top.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Empujas con los brazos a media subida.',
          en: 'You press while you are still halfway up.',
        },
        correction: {
          es: 'Espera a que la barra se despegue sola de los hombros.',
          en: 'Wait until the bar leaves your shoulders by itself.',
        },
      },
      {
        fault: {
          es: 'Bajas a la sentadilla con la barra en el aire.',
          en: 'You start squatting with the bar still in the air.',
        },
        correction: {
          es: 'Recíbela primero en los hombros y luego siéntate.',
          en: 'Bring it to your shoulders first and then sit.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-thruster',
        es: 'Más ligero y más amable con las muñecas.',
        en: 'Lighter, and kinder to your wrists.',
      },
      {
        movementId: 'front-squat',
        es: 'Quita el empuje si te molesta el hombro.',
        en: 'Drops the press if your shoulder bothers you.',
      },
    ],
  },
  'overhead-lunge': {
    steps: [
      {
        es: 'Lleva la barra sobre la cabeza y bloquea los codos.',
        en: 'Take the bar overhead and lock your elbows.',
      },
      {
        es: 'Da un paso largo y baja hasta rozar el piso con la rodilla de atrás.',
        en: 'Take a long step and lower until your back knee brushes the floor.',
      },
      {
        es: 'Sube con la pierna de adelante y cambia de lado sin bajar la barra.',
        en: 'Rise on your front leg and switch sides without lowering the bar.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Sacas las costillas y arqueas la cintura.',
          en: 'Your ribs flare and your lower back arches.',
        },
        correction: {
          es: 'Aprieta el glúteo de la pierna trasera y cierra el abdomen.',
          en: 'Squeeze the glute of your rear leg and tighten your abs.',
        },
      },
      {
        fault: { es: 'Los codos se doblan con cada paso.', en: 'Your elbows bend with every step.' },
        correction: {
          es: 'Corta la serie y descansa antes de perder el bloqueo.',
          en: 'End the set and rest before you lose the lockout.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'front-rack-lunge',
        es: 'Baja la barra a los hombros para ganar estabilidad.',
        en: 'Bring the bar down to your shoulders for more stability.',
      },
      {
        es: 'Sostén arriba un disco ligero en lugar de la barra.',
        en: 'Hold a light plate overhead instead of the bar.',
      },
    ],
  },
  'front-rack-lunge': {
    steps: [
      {
        es: 'Sube la barra a los hombros con un clean y levanta los codos.',
        en: 'Clean the bar to your shoulders and lift your elbows.',
      },
      {
        es: 'Avanza un pie y baja en vertical hasta tocar con la rodilla trasera.',
        en: 'Step one foot forward and sink straight down until the rear knee touches.',
      },
      {
        es: 'Empuja con el talón delantero hasta juntar los pies.',
        en: 'Push through your front heel until your feet are together.',
      },
    ],
    faults: [
      {
        fault: { es: 'El peso te dobla hacia adelante.', en: 'The load folds you forward.' },
        correction: {
          es: 'Toma aire antes de cada paso y mira al frente.',
          en: 'Breathe in before each step and look ahead.',
        },
      },
      {
        fault: { es: 'Azotas la rodilla contra el piso.', en: 'You slam your knee into the floor.' },
        correction: {
          es: 'Planta primero el pie y después baja frenando.',
          en: 'Plant your foot first and then lower with the brakes on.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-lunge',
        es: 'Con el peso a los costados respiras mejor.',
        en: 'With the load at your sides you breathe more easily.',
      },
      {
        movementId: 'reverse-lunge',
        es: 'Sin carga y hacia atrás, para cuidar las rodillas.',
        en: 'Unloaded and backward, to spare your knees.',
      },
    ],
  },
  'back-rack-lunge': {
    steps: [
      {
        es: 'Coloca la barra en los trapecios y junta las escápulas.',
        en: 'Place the bar on your traps and squeeze your shoulder blades.',
      },
      {
        es: 'Da el paso y baja hasta formar dos ángulos rectos con las piernas.',
        en: 'Step out and lower until your legs form two right angles.',
      },
      {
        es: 'Vuelve a quedar de pie por completo antes de cambiar de pierna.',
        en: 'Come back to a full stand before changing legs.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te tambaleas de lado a lado.', en: 'You wobble from side to side.' },
        correction: {
          es: 'Pisa un poco hacia afuera en vez de cruzar el pie.',
          en: 'Step slightly outward instead of crossing your foot over.',
        },
      },
      {
        fault: {
          es: 'El paso es tan corto que se levanta el talón.',
          en: 'Your step is so short that your heel lifts.',
        },
        correction: {
          es: 'Alárgalo hasta que el pie delantero quede plano.',
          en: 'Lengthen it until your front foot stays flat.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-lunge',
        es: 'Si pierdes el equilibrio, es fácil soltar el peso.',
        en: 'If you lose your balance, the load is easy to drop.',
      },
      {
        movementId: 'lunge',
        es: 'Domina el paso con tu propio peso.',
        en: 'Master the step with your own weight.',
      },
    ],
  },
};
