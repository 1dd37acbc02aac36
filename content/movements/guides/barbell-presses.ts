import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const BARBELL_PRESSES_GUIDES: GuidesByMovementId = {
  'bench-press': {
    steps: [
      {
        es: 'Acuéstate con los ojos bajo la barra, los pies firmes y las escápulas juntas.',
        en: 'Lie with your eyes under the bar, your feet planted and your shoulder blades pinched.',
      },
      {
        es: 'Sácala con los pulgares rodeándola y con alguien que te cuide.',
        en: 'Unrack it with your thumbs wrapped around it and someone spotting you.',
      },
      {
        es: 'Bájala con control hasta tocar la parte baja del pecho.',
        en: 'Lower it under control until it touches your lower chest.',
      },
      {
        es: 'Empuja hasta estirar los brazos sobre los hombros.',
        en: 'Press until your arms are straight over your shoulders.',
      },
    ],
    faults: [
      {
        fault: { es: 'Abres los codos en cruz.', en: 'Your elbows flare straight out.' },
        correction: {
          es: 'Llévalos a unos 45 grados del torso.',
          en: 'Bring them to about 45 degrees from your torso.',
        },
      },
      {
        fault: { es: 'Rebotas la barra en el pecho.', en: 'You bounce the bar off your chest.' },
        correction: {
          es: 'Toca apenas la playera antes de empujar.',
          en: 'Barely touch your shirt before pressing.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-bench-press',
        es: 'Mejor opción si entrenas sin quien te cuide.',
        en: 'A better choice when you have no spotter.',
      },
      {
        movementId: 'push-up',
        es: 'El mismo empuje sin banco ni barra.',
        en: 'The same push with no bench or bar.',
      },
    ],
  },
  'strict-press': {
    steps: [
      {
        es: 'Toma la barra apenas por fuera de los hombros, con los codos un poco adelante.',
        en: 'Grip the bar just outside your shoulders with your elbows a little in front.',
      },
      {
        es: 'Aprieta piernas, glúteos y abdomen: aquí no hay impulso.',
        en: 'Tighten your legs, glutes and abs: there is no leg drive here.',
      },
      {
        es: 'Echa la cara atrás y empuja en línea recta hasta bloquear sobre la cabeza.',
        en: 'Pull your face back and press in a straight line to lockout overhead.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te arqueas hacia atrás para sacar la repetición.',
          en: 'You lean back to grind out the rep.',
        },
        correction: {
          es: 'Baja las costillas y quita peso si no puedes mantenerlas ahí.',
          en: 'Pull your ribs down and go lighter if you cannot keep them there.',
        },
      },
      {
        fault: { es: 'La barra le da la vuelta a tu cara.', en: 'The bar curves around your face.' },
        correction: {
          es: 'Haz papada para quitarte de su camino.',
          en: 'Make a double chin to get out of its way.',
        },
      },
    ],
    scaling: [
      {
        es: 'Empuja dos mancuernas ligeras, sentado o de pie.',
        en: 'Press two light dumbbells, seated or standing.',
      },
      {
        movementId: 'push-press',
        es: 'Las piernas te ayudan en el tramo más difícil.',
        en: 'Your legs help through the hardest stretch.',
      },
    ],
  },
  'push-press': {
    steps: [
      {
        es: 'Sostén la barra sobre los hombros con los pies al ancho de la cadera.',
        en: 'Hold the bar on your shoulders with your feet hip-width apart.',
      },
      {
        es: 'Flexiona poco las rodillas, con el torso derecho y los talones abajo.',
        en: 'Dip a little at the knees with your torso upright and your heels down.',
      },
      {
        es: 'Estira las piernas de golpe y termina con los brazos, sin volver a flexionar.',
        en: 'Snap your legs straight and finish with your arms, without dipping again.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te detienes en el fondo de la flexión.', en: 'You stall at the bottom of the dip.' },
        correction: {
          es: 'Baja y sube seguido, como un resorte.',
          en: 'Go down and up in one beat, like a spring.',
        },
      },
      {
        fault: { es: 'Los brazos empiezan antes que las piernas.', en: 'Your arms start before your legs.' },
        correction: {
          es: 'Deja la barra pegada a los hombros hasta abrir la cadera.',
          en: 'Keep the bar glued to your shoulders until your hips open.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-push-press',
        es: 'Cada brazo encuentra su camino más cómodo.',
        en: 'Each arm finds its most comfortable path.',
      },
      {
        movementId: 'strict-press',
        es: 'Con poco peso, aprende primero la trayectoria.',
        en: 'With a light load, learn the path first.',
      },
    ],
  },
  'shoulder-to-overhead': {
    steps: [
      {
        es: 'Haz un clean para colocar la barra en los hombros.',
        en: 'Clean the bar to get it onto your shoulders.',
      },
      {
        es: 'Súbela como quieras: press estricto, push press o jerk.',
        en: 'Get it up any way you like: strict press, push press or jerk.',
      },
      {
        es: 'Muestra codos, cadera y rodillas estirados, con los pies en línea.',
        en: 'Show straight elbows, hips and knees with your feet in line.',
      },
      {
        es: 'Recíbela flexionando las rodillas y liga la siguiente.',
        en: 'Take it back with bent knees and link the next rep.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Gastas los hombros desde la primera ronda.',
          en: 'You burn out your shoulders in the first round.',
        },
        correction: {
          es: 'Usa las piernas desde el inicio y pasa al jerk antes de cansarte.',
          en: 'Use your legs from the start and move to the jerk before you tire.',
        },
      },
      {
        fault: {
          es: 'Bajas la barra con las rodillas aún dobladas.',
          en: 'You lower the bar while your knees are still bent.',
        },
        correction: {
          es: 'Termina de pararte, o la repetición no cuenta.',
          en: 'Finish standing, or the rep does not count.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-push-press',
        es: 'Útil cuando la barra vacía ya pesa demasiado.',
        en: 'Useful when the empty bar is already too heavy.',
      },
      {
        es: 'Escoge un peso con el que ligues diez repeticiones estando fresco.',
        en: 'Choose a load that you can cycle for ten reps when fresh.',
      },
    ],
  },
};
