import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const CLEANS_GUIDES: GuidesByMovementId = {
  clean: {
    steps: [
      {
        es: 'Toma la barra justo por fuera de las piernas, con el pecho arriba.',
        en: 'Grip the bar just outside your legs, with your chest up.',
      },
      {
        es: 'Súbela pegada al cuerpo y salta cuando llegue a medio muslo.',
        en: 'Lift it close to your body and jump when it reaches mid-thigh.',
      },
      {
        es: 'Gira los codos al frente y recíbela sobre los hombros, alta o en sentadilla.',
        en: 'Whip your elbows forward and catch it on your shoulders, high or in a squat.',
      },
      {
        es: 'Ponte de pie con los codos delante de la barra.',
        en: 'Stand up with your elbows in front of the bar.',
      },
    ],
    faults: [
      {
        fault: { es: 'Subes la barra como un curl de bíceps.', en: 'You curl the bar up.' },
        correction: {
          es: 'Lánzala con la cadera y usa los brazos solo para meterte debajo.',
          en: 'Launch it with your hips and use your arms only to get under.',
        },
      },
      {
        fault: {
          es: 'La recibes en las manos y te duelen las muñecas.',
          en: 'You catch it in your hands and your wrists hurt.',
        },
        correction: {
          es: 'Afloja los dedos y deja que la carguen los hombros.',
          en: 'Relax your fingers and let your shoulders carry it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-clean',
        es: 'El tramo más corto del clean, ideal para empezar.',
        en: 'The shortest piece of the clean, and the best place to start.',
      },
      {
        movementId: 'medicine-ball-clean',
        es: 'Aprende la secuencia completa con un balón ligero.',
        en: 'Learn the whole sequence with a light ball.',
      },
    ],
  },
  'power-clean': {
    steps: [
      {
        es: 'Pon la barra sobre las agujetas y tómala con la espalda recta.',
        en: 'Set the bar over your shoelaces and grip it with a flat back.',
      },
      {
        es: 'Empuja con las piernas y, pasando las rodillas, abre la cadera de golpe.',
        en: 'Push with your legs and, once past the knees, snap your hips open.',
      },
      {
        es: 'Recíbela en los hombros en media sentadilla, con los codos altos.',
        en: 'Catch it on your shoulders in a partial squat with high elbows.',
      },
      {
        es: 'Estira cadera y rodillas antes de soltarla.',
        en: 'Straighten your hips and knees before you drop it.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La cadera sube antes que el pecho al despegar.',
          en: 'Your hips rise before your chest off the floor.',
        },
        correction: {
          es: 'Sal más lento y sube hombros y cadera a la par.',
          en: 'Start slower and raise your shoulders and hips together.',
        },
      },
      {
        fault: {
          es: 'Recibes con las rodillas al frente y el torso atrás.',
          en: 'You catch with your knees forward and your torso back.',
        },
        correction: {
          es: 'Manda la cadera atrás, como al empezar un front squat.',
          en: 'Send your hips back, as at the start of a front squat.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-clean',
        es: 'Empieza en el muslo si pierdes la postura al salir del piso.',
        en: 'Start at the thigh if you lose position off the floor.',
      },
      {
        movementId: 'dumbbell-clean',
        es: 'Pide menos movilidad de muñecas y codos.',
        en: 'Asks for less wrist and elbow mobility.',
      },
    ],
  },
  'squat-clean': {
    steps: [
      {
        es: 'Despega la barra con los brazos largos y la mirada al frente.',
        en: 'Lift the bar off the floor with long arms and your eyes forward.',
      },
      {
        es: 'Termina la extensión de cadera y jálate de inmediato hacia abajo.',
        en: 'Finish your hip extension and pull yourself down at once.',
      },
      {
        es: 'Encuentra la barra con los hombros y baja con ella a sentadilla completa.',
        en: 'Meet the bar with your shoulders and ride it into a full squat.',
      },
      {
        es: 'Aprovecha el rebote y sube guiando con los codos.',
        en: 'Use the rebound and lead with your elbows on the way up.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La barra te cae de golpe en las clavículas.',
          en: 'The bar slams onto your collarbones.',
        },
        correction: {
          es: 'Recíbela a la altura a la que llegó en vez de esperarla abajo.',
          en: 'Meet it at the height that it reached instead of waiting below.',
        },
      },
      {
        fault: {
          es: 'Los codos tocan las rodillas en el fondo.',
          en: 'Your elbows touch your knees at the bottom.',
        },
        correction: {
          es: 'Gíralos antes y, si no suben, suelta la barra al frente.',
          en: 'Turn them over sooner and, if they stay low, drop the bar forward.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'power-clean',
        es: 'Haz una pausa al recibir y luego un front squat.',
        en: 'Pause in the catch and then do a front squat.',
      },
      {
        movementId: 'medicine-ball-clean',
        es: 'Practica caer al fondo sin miedo a la barra.',
        en: 'Practice dropping to the bottom with no bar to fear.',
      },
    ],
  },
  'hang-clean': {
    steps: [
      {
        es: 'Párate con la barra en los muslos y las manos por fuera de las piernas.',
        en: 'Stand with the bar at your thighs and your hands outside your legs.',
      },
      {
        es: 'Inclínate hasta que quede justo encima de las rodillas.',
        en: 'Hinge until it sits right above your knees.',
      },
      {
        es: 'Salta, recíbela en los hombros a la altura que necesites y párate.',
        en: 'Jump, catch it on your shoulders as low as you need and stand.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La barra se separa de los muslos al bajar.',
          en: 'The bar drifts off your thighs on the way down.',
        },
        correction: {
          es: 'Aprieta las axilas y empújala hacia ti.',
          en: 'Squeeze your armpits and sweep it toward you.',
        },
      },
      {
        fault: { es: 'Te pones de puntas demasiado pronto.', en: 'You rise onto your toes too early.' },
        correction: {
          es: 'Deja los talones abajo hasta que la cadera se abra.',
          en: 'Keep your heels down until your hips open.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-clean',
        es: 'Usa un peso que siempre puedas recibir alto.',
        en: 'Use a load that you can always catch high.',
      },
      {
        movementId: 'dumbbell-clean',
        es: 'Desde las rodillas, con las mancuernas a los costados.',
        en: 'From the knees, with the dumbbells at your sides.',
      },
    ],
  },
  'hang-power-clean': {
    steps: [
      {
        es: 'Haz un peso muerto para empezar de pie con la barra.',
        en: 'Deadlift the bar so that you start standing.',
      },
      {
        es: 'Flexiona un poco las rodillas y deslízala por los muslos.',
        en: 'Soften your knees and slide it down your thighs.',
      },
      {
        es: 'Salta, encoge los hombros y pasa rápido los codos por debajo.',
        en: 'Jump, shrug and shoot your elbows underneath.',
      },
      { es: 'Frena arriba de la paralela y vuelve a pararte.', en: 'Stop above parallel and stand back up.' },
    ],
    faults: [
      {
        fault: { es: 'Los codos quedan apuntando al piso.', en: 'Your elbows end up pointing at the floor.' },
        correction: {
          es: 'Abre la mano en el giro y apúntalos a la pared de enfrente.',
          en: 'Open your hands in the turnover and aim them at the wall ahead.',
        },
      },
      {
        fault: { es: 'Columpias la barra con la espalda.', en: 'You swing the bar up with your back.' },
        correction: {
          es: 'Carga las piernas y brinca derecho hacia arriba.',
          en: 'Load your legs and jump straight up.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'muscle-clean',
        es: 'Pule el giro de codos con la barra sola.',
        en: 'Polish the elbow turnover with the bar alone.',
      },
      {
        movementId: 'kettlebell-swing',
        es: 'Entrena el golpe de cadera sin tener que recibir nada.',
        en: 'Trains the hip snap with nothing to catch.',
      },
    ],
  },
  'hang-squat-clean': {
    steps: [
      {
        es: 'Empieza de pie y baja la barra a las rodillas con los hombros encima de ella.',
        en: 'From standing, lower the bar to your knees with your shoulders over it.',
      },
      {
        es: 'Extiéndete con fuerza y mueve los pies al ancho de sentadilla.',
        en: 'Extend hard and move your feet to squat width.',
      },
      {
        es: 'Recíbela en los hombros y baja hasta romper la paralela.',
        en: 'Catch it on your shoulders and sink below parallel.',
      },
      {
        es: 'Sube con el torso vertical hasta quedar derecho.',
        en: 'Rise with an upright torso until you are standing tall.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Cortas el salto por la prisa de bajar.',
          en: 'You cut the jump short in your hurry to get down.',
        },
        correction: {
          es: 'Siente los glúteos apretados antes de cambiar de dirección.',
          en: 'Feel your glutes squeeze before you change direction.',
        },
      },
      {
        fault: { es: 'La espalda alta se redondea al recibir.', en: 'Your upper back rounds in the catch.' },
        correction: {
          es: 'Toma aire antes de empezar y sostenlo hasta salir del fondo.',
          en: 'Breathe in before you start and hold it until you leave the bottom.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-clean',
        es: 'Recibe un poco más abajo en cada serie.',
        en: 'Catch a little lower on each set.',
      },
      {
        movementId: 'front-squat',
        es: 'Fortalece la subida sin la parte explosiva.',
        en: 'Strengthens the stand without the explosive part.',
      },
    ],
  },
  'muscle-clean': {
    steps: [
      {
        es: 'Con poco peso, levanta la barra hasta estirar piernas y cadera.',
        en: 'With a light load, lift the bar until your legs and hips are straight.',
      },
      {
        es: 'Sigue jalando con los codos hacia arriba y la barra junto al torso.',
        en: 'Keep pulling with your elbows up and the bar next to your torso.',
      },
      {
        es: 'Rota los codos y acomódala en los hombros con las piernas rectas.',
        en: 'Rotate your elbows and set it on your shoulders with straight legs.',
      },
    ],
    faults: [
      {
        fault: { es: 'La barra hace un arco lejos del pecho.', en: 'The bar arcs away from your chest.' },
        correction: {
          es: 'Jala como si te subieras el cierre de la chamarra.',
          en: 'Pull as if you were zipping up a jacket.',
        },
      },
      {
        fault: { es: 'Vuelves a doblar las rodillas al final.', en: 'You rebend your knees at the end.' },
        correction: {
          es: 'Quita discos hasta que llegue sin tener que agacharte.',
          en: 'Remove plates until it arrives without your ducking.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'clean-pull',
        es: 'Deja fuera el giro si te molestan las muñecas.',
        en: 'Leaves out the turnover if your wrists complain.',
      },
      {
        movementId: 'elbow-rotation',
        es: 'Suelta primero la posición de la barra en los hombros.',
        en: 'Loosen the rack position first.',
      },
    ],
  },
  'clean-pull': {
    steps: [
      {
        es: 'Toma tu posición de salida de clean y tensa todo el tronco.',
        en: 'Take your clean start position and brace your whole trunk.',
      },
      {
        es: 'Empuja el piso con la barra cerca de las espinillas.',
        en: 'Push the floor away with the bar close to your shins.',
      },
      {
        es: 'Explota desde medio muslo hasta quedar alto, con los hombros encogidos.',
        en: 'Explode from mid-thigh until you are tall, with your shoulders shrugged.',
      },
    ],
    faults: [
      {
        fault: { es: 'Remas la barra con los brazos.', en: 'You row the bar with your arms.' },
        correction: {
          es: 'Relaja los codos y deja que la altura salga de las piernas.',
          en: 'Relax your elbows and let the height come from your legs.',
        },
      },
      {
        fault: { es: 'La barra rodea las rodillas.', en: 'The bar travels around your knees.' },
        correction: {
          es: 'Lleva las rodillas atrás para que suba en línea recta.',
          en: 'Move your knees back so that it rises in a straight line.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'deadlift',
        es: 'Afianza la postura antes de agregar el salto.',
        en: 'Secure the position before adding the jump.',
      },
      {
        es: 'Empieza arriba de las rodillas y trabaja solo la extensión.',
        en: 'Start above the knees and work only the extension.',
      },
    ],
  },
};
