import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const JERKS_AND_COMPLEXES_GUIDES: GuidesByMovementId = {
  'clean-and-jerk': {
    steps: [
      {
        es: 'Lleva la barra del piso a los hombros con un clean y ponte de pie.',
        en: 'Clean the bar from the floor to your shoulders and stand.',
      },
      {
        es: 'Acomoda los pies bajo la cadera, cierra las manos y toma aire.',
        en: 'Reset your feet under your hips, close your hands and breathe in.',
      },
      {
        es: 'Flexiona corto, impulsa y métete bajo la barra con los brazos estirados.',
        en: 'Dip short, drive and get under the bar with straight arms.',
      },
      {
        es: 'Termina con los pies en línea y el cuerpo extendido.',
        en: 'Finish with your feet in line and your body extended.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Empiezas el jerk sin haberte acomodado.',
          en: 'You start the jerk before you are set.',
        },
        correction: {
          es: 'Date un segundo arriba del clean para recuperar el equilibrio.',
          en: 'Take a second at the top of the clean to find your balance.',
        },
      },
      {
        fault: {
          es: 'Sueltas la barra antes de pararte por completo.',
          en: 'You drop the bar before standing fully.',
        },
        correction: {
          es: 'Muestra rodillas, cadera y codos estirados y entonces bájala.',
          en: 'Show straight knees, hips and elbows, and only then lower it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-clean-and-jerk',
        es: 'Los mismos dos tiempos con una carga más manejable.',
        en: 'The same two phases with a more manageable load.',
      },
      {
        movementId: 'power-clean',
        es: 'Haz solo la primera mitad si no puedes cargar sobre la cabeza.',
        en: 'Do only the first half if you cannot go overhead.',
      },
    ],
  },
  jerk: {
    steps: [
      {
        es: 'Apoya la barra en los hombros con los codos apenas al frente.',
        en: 'Rest the bar on your shoulders with your elbows slightly forward.',
      },
      {
        es: 'Baja unos diez centímetros con el torso vertical y empuja fuerte.',
        en: 'Dip about four inches with an upright torso and drive hard.',
      },
      {
        es: 'Métete debajo con los pies paralelos o en tijera y bloquea los codos.',
        en: 'Get underneath with your feet parallel or split and lock your elbows.',
      },
      {
        es: 'Recupera los pies sin que la barra se mueva.',
        en: 'Bring your feet back without letting the bar move.',
      },
    ],
    faults: [
      {
        fault: { es: 'El pecho se va al frente en la flexión.', en: 'Your chest tips forward in the dip.' },
        correction: {
          es: 'Baja como si resbalaras la espalda por una pared.',
          en: 'Dip as if sliding your back down a wall.',
        },
      },
      {
        fault: { es: 'La barra queda delante de la cara.', en: 'The bar ends up in front of your face.' },
        correction: {
          es: 'Pasa la cabeza entre los brazos en cuanto la libre.',
          en: 'Put your head through your arms as soon as it clears.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'push-press',
        es: 'Conserva el impulso de piernas y quita la recepción.',
        en: 'Keeps the leg drive and removes the catch.',
      },
      {
        movementId: 'dumbbell-push-jerk',
        es: 'Sin barra que esquivar, el ritmo se aprende más fácil.',
        en: 'With no bar to dodge, the timing is easier to learn.',
      },
    ],
  },
  'push-jerk': {
    steps: [
      {
        es: 'Párate con los pies bajo la cadera y la barra sobre los hombros.',
        en: 'Stand with your feet under your hips and the bar on your shoulders.',
      },
      {
        es: 'Flexiona un poco las rodillas y salta para despegarla.',
        en: 'Bend your knees a little and jump to pop it off.',
      },
      {
        es: 'Vuelve a flexionarlas y cae debajo con los brazos ya estirados.',
        en: 'Bend them again and land underneath with your arms already straight.',
      },
      {
        es: 'Párate del todo antes de regresar la barra a los hombros.',
        en: 'Stand all the way before returning the bar to your shoulders.',
      },
    ],
    faults: [
      {
        fault: { es: 'No abres la cadera antes de caer.', en: 'Your hips never open before you drop.' },
        correction: {
          es: 'Ensaya sin barra: salta completo y aterriza en un cuarto de sentadilla.',
          en: 'Rehearse with no bar: jump fully and land in a quarter squat.',
        },
      },
      {
        fault: { es: 'Aterrizas con los codos doblados.', en: 'You land with bent elbows.' },
        correction: {
          es: 'Piensa en empujarte tú hacia abajo, no la barra hacia arriba.',
          en: 'Think of pushing yourself down, not the bar up.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'push-press',
        es: 'Úsalo mientras la segunda flexión no te salga natural.',
        en: 'Use it until the second dip comes naturally.',
      },
      {
        movementId: 'dumbbell-push-jerk',
        es: 'Te permite cargar menos que una barra vacía.',
        en: 'Lets you go lighter than an empty bar.',
      },
    ],
  },
  'split-jerk': {
    steps: [
      {
        es: 'Con la barra en los hombros, flexiona derecho e impulsa.',
        en: 'With the bar on your shoulders, dip straight and drive.',
      },
      {
        es: 'Abre las piernas en tijera mientras bloqueas los brazos.',
        en: 'Split your legs as you lock your arms.',
      },
      {
        es: 'Cae con la espinilla delantera vertical y la rodilla trasera flexionada.',
        en: 'Land with your front shin vertical and your back knee bent.',
      },
      {
        es: 'Regresa medio paso el pie de adelante y luego junta el de atrás.',
        en: 'Bring your front foot back half a step, then bring the rear foot up.',
      },
    ],
    faults: [
      {
        fault: { es: 'Los pies caen en una sola línea.', en: 'Your feet land on one line.' },
        correction: {
          es: 'Sepáralos al ancho de la cadera, como sobre dos rieles.',
          en: 'Keep them hip-width apart, as if on two rails.',
        },
      },
      {
        fault: {
          es: 'Todo el peso se va a la pierna delantera.',
          en: 'All your weight goes onto the front leg.',
        },
        correction: {
          es: 'Da un paso más largo y deja la cadera justo bajo la barra.',
          en: 'Step farther and leave your hips right under the bar.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'push-jerk',
        es: 'Recibe con los pies paralelos y olvídate de la tijera.',
        en: 'Catch with parallel feet and forget the split.',
      },
      {
        es: 'Marca la tijera con gis en el piso y repítela sin peso.',
        en: 'Chalk your split on the floor and repeat it with no load.',
      },
    ],
  },
  'ground-to-overhead': {
    steps: [
      {
        es: 'Empieza con los discos en el piso y la espalda bien puesta.',
        en: 'Start with the plates on the floor and your back well set.',
      },
      {
        es: 'Sube la barra como prefieras: en un tiempo con snatch o en dos con clean and jerk.',
        en: 'Lift the bar as you prefer: in one move with a snatch or in two with a clean and jerk.',
      },
      {
        es: 'Cuenta la repetición cuando estés derecho con la barra sobre la cabeza.',
        en: 'Count the rep when you are upright with the bar over your head.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Con el cansancio recoges la barra encorvado.',
          en: 'As you tire, you pick the bar up hunched.',
        },
        correction: {
          es: 'Haz repeticiones sueltas y baja la cadera antes de cada una.',
          en: 'Do singles and lower your hips before each one.',
        },
      },
      {
        fault: {
          es: 'Te aferras al snatch cuando ya estás fallando.',
          en: 'You stick with the snatch when you are already missing.',
        },
        correction: {
          es: 'Cambia a clean and jerk: tarda más, pero no pierdes repeticiones.',
          en: 'Switch to the clean and jerk: it is slower, but you lose no reps.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'dumbbell-snatch',
        es: 'Del piso hasta arriba con una sola mancuerna.',
        en: 'From the floor to overhead with a single dumbbell.',
      },
      {
        es: 'Toma un disco con las dos manos, toca el piso y llévalo arriba.',
        en: 'Hold a plate in both hands, touch the floor and take it overhead.',
      },
    ],
  },
  cluster: {
    steps: [
      {
        es: 'Saca la barra del piso y recíbela en sentadilla completa.',
        en: 'Pull the bar from the floor and catch it in a full squat.',
      },
      {
        es: 'Sube con fuerza, sin detenerte al quedar de pie.',
        en: 'Stand hard, without stopping at the top.',
      },
      {
        es: 'Usa ese impulso para bloquearla arriba y regrésala al piso.',
        en: 'Use that drive to lock it out overhead, then return it to the floor.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te paras y vuelves a flexionar para empujar.',
          en: 'You stand and dip again to press.',
        },
        correction: {
          es: 'Une la subida y el empuje en un solo tiempo.',
          en: 'Join the stand and the press into one motion.',
        },
      },
      {
        fault: { es: 'La barra se queda en la punta de los dedos.', en: 'The bar stays on your fingertips.' },
        correction: {
          es: 'Cierra la mano mientras sales de la sentadilla.',
          en: 'Close your hands as you come out of the squat.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'thruster',
        es: 'Haz un solo clean y sigue desde los hombros.',
        en: 'Clean it once and continue from the shoulders.',
      },
      {
        movementId: 'dumbbell-thruster',
        es: 'Toca el piso con las mancuernas entre repeticiones.',
        en: 'Touch the dumbbells to the floor between reps.',
      },
    ],
  },
  'bear-complex': {
    steps: [
      {
        es: 'Haz un power clean y enseguida un front squat.',
        en: 'Do a power clean followed by a front squat.',
      },
      {
        es: 'Empuja la barra sobre la cabeza y bájala a los trapecios.',
        en: 'Drive the bar overhead and lower it onto your traps.',
      },
      {
        es: 'Haz un back squat y empújala otra vez desde atrás.',
        en: 'Do a back squat and drive it up again from behind.',
      },
      {
        es: 'Pásala al frente y toca el piso: todo eso es una repetición.',
        en: 'Bring it to the front and touch the floor: all of that is one rep.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La barra te pega en el cuello al bajar.',
          en: 'The bar hits your neck on the way down.',
        },
        correction: {
          es: 'Guíala al músculo y amortigua doblando las rodillas.',
          en: 'Guide it onto the muscle and cushion it by bending your knees.',
        },
      },
      {
        fault: { es: 'Escoges el peso pensando en tu sentadilla.', en: 'You choose the load by your squat.' },
        correction: {
          es: 'Elígelo según tu push press, que es lo primero que falla.',
          en: 'Choose it by your push press, which fails first.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'cluster',
        es: 'Evita pasar la barra detrás de la cabeza.',
        en: 'Avoids taking the bar behind your head.',
      },
      {
        es: 'Usa la barra vacía y haz una pausa entre los cinco movimientos.',
        en: 'Use an empty bar and pause between the five movements.',
      },
    ],
  },
};
