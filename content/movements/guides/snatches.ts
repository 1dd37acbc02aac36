import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const SNATCHES_GUIDES: GuidesByMovementId = {
  snatch: {
    steps: [
      {
        es: 'Toma la barra con agarre ancho, pies al ancho de la cadera y espalda firme.',
        en: 'Take a wide grip with your feet hip-width apart and your back set.',
      },
      {
        es: 'Empuja el piso y sube la barra pegada a las piernas hasta la cadera.',
        en: 'Push the floor away and keep the bar against your legs up to the hips.',
      },
      {
        es: 'Extiende piernas y cadera de golpe y métete debajo de la barra.',
        en: 'Snap your legs and hips straight, then pull yourself under the bar.',
      },
      {
        es: 'Recíbela con los codos bloqueados y párate; si el pizarrón no dice más, vale power o squat.',
        en: 'Catch it on locked elbows and stand; unless the board says which, power or squat counts.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Doblas los brazos antes de abrir la cadera.',
          en: 'Your arms bend before your hips open.',
        },
        correction: {
          es: 'Déjalos largos hasta que termines de saltar.',
          en: 'Leave them long until you have finished the jump.',
        },
      },
      {
        fault: { es: 'La barra se te va al frente en curva.', en: 'The bar loops out in front of you.' },
        correction: {
          es: 'Sube los codos para que pase rozando tu playera.',
          en: 'Lift your elbows so that it brushes your shirt.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-snatch',
        es: 'Te ahorra el jalón del piso y la sentadilla mientras aprendes.',
        en: 'Skips the pull from the floor and the squat while you learn.',
      },
      {
        movementId: 'dumbbell-snatch',
        es: 'La misma explosión con un brazo y mucha menos técnica.',
        en: 'The same explosion with one arm and far less technique.',
      },
    ],
  },
  'power-snatch': {
    steps: [
      {
        es: 'Acomódate con agarre ancho y los hombros apenas delante de la barra.',
        en: 'Set up with a wide grip and your shoulders just ahead of the bar.',
      },
      {
        es: 'Despega con calma y acelera al pasar las rodillas.',
        en: 'Leave the floor smoothly and speed up past the knees.',
      },
      {
        es: 'Salta, jálate hacia abajo y recibe arriba con la cadera más alta que las rodillas.',
        en: 'Jump, pull under and catch overhead with your hips higher than your knees.',
      },
      {
        es: 'Termina de pie con la barra quieta antes de bajarla.',
        en: 'Finish standing with the bar still before you lower it.',
      },
    ],
    faults: [
      {
        fault: { es: 'Caes con los pies demasiado abiertos.', en: 'You land with your feet far too wide.' },
        correction: {
          es: 'Aterriza al ancho de tu sentadilla y dobla más las rodillas.',
          en: 'Land at your squat width and bend your knees more.',
        },
      },
      {
        fault: { es: 'Terminas de subir la barra a puro brazo.', en: 'You press the bar out to finish.' },
        correction: {
          es: 'Baja el peso y bloquea los codos justo cuando suenen tus pies.',
          en: 'Go lighter and lock your elbows just as your feet land.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-snatch',
        es: 'Desde el muslo es más fácil encontrar el momento de saltar.',
        en: 'From the thigh it is easier to find the moment to jump.',
      },
      {
        movementId: 'muscle-snatch',
        es: 'Con barra vacía, graba el camino de la barra sin tener que recibirla.',
        en: 'With an empty bar, it teaches the bar path without a catch.',
      },
    ],
  },
  'squat-snatch': {
    steps: [
      {
        es: 'Con agarre ancho y el pulgar bajo los dedos, tensa la espalda.',
        en: 'With a wide grip and your thumbs under your fingers, tighten your back.',
      },
      {
        es: 'Lleva la barra a la cadera y extiéndete por completo.',
        en: 'Bring the bar to your hips and extend all the way.',
      },
      {
        es: 'Cae rápido a sentadilla profunda empujando la barra hacia arriba.',
        en: 'Drop fast into a deep squat while punching up on the bar.',
      },
      {
        es: 'Estabilízate abajo y sube sin doblar los codos.',
        en: 'Steady yourself at the bottom and rise without bending your elbows.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te metes abajo sin acabar el jalón.', en: 'You dive under before finishing the pull.' },
        correction: { es: 'Primero hazte alto y después baja.', en: 'Get tall first and go down second.' },
      },
      {
        fault: {
          es: 'Pierdes la barra hacia adelante en el fondo.',
          en: 'You lose the bar forward at the bottom.',
        },
        correction: {
          es: 'Levanta el pecho y recíbela sobre la nuca, con todo el pie apoyado.',
          en: 'Lift your chest and catch it above the back of your neck, on flat feet.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'power-snatch',
        es: 'Recibe alto y luego baja despacio a la sentadilla.',
        en: 'Catch high, then ride it slowly down into the squat.',
      },
      {
        movementId: 'overhead-squat',
        es: 'Gana confianza en el fondo antes de meterle velocidad.',
        en: 'Builds confidence at the bottom before you add speed.',
      },
    ],
  },
  'hang-snatch': {
    steps: [
      {
        es: 'Párate con la barra en el pliegue de la cadera, con agarre ancho.',
        en: 'Stand with the bar in your hip crease, using a wide grip.',
      },
      {
        es: 'Manda la cadera atrás hasta que la barra quede arriba de las rodillas.',
        en: 'Send your hips back until the bar is just above your knees.',
      },
      {
        es: 'Salta y recíbela sobre la cabeza, alta o en sentadilla, y ponte de pie.',
        en: 'Jump and catch it overhead, high or in a squat, then stand up.',
      },
    ],
    faults: [
      {
        fault: { es: 'Bajas doblando solo las rodillas.', en: 'You lower by bending only your knees.' },
        correction: {
          es: 'Inclina el torso hasta cubrir la barra con los hombros.',
          en: 'Lean over until your shoulders cover the bar.',
        },
      },
      {
        fault: {
          es: 'Golpeas la barra y sale disparada al frente.',
          en: 'You bang the bar and it flies forward.',
        },
        correction: {
          es: 'Empuja hacia el techo y deja que apenas te roce.',
          en: 'Drive toward the ceiling and let it only brush you.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-snatch',
        es: 'Quédate con la recepción alta y poco peso.',
        en: 'Stay with the high catch and a light load.',
      },
      {
        movementId: 'dumbbell-snatch',
        es: 'Hazlo desde la rodilla si el agarre ancho te molesta.',
        en: 'Do it from the knee if the wide grip bothers you.',
      },
    ],
  },
  'hang-power-snatch': {
    steps: [
      {
        es: 'Levanta la barra con agarre de snatch y párate derecho.',
        en: 'Pick the bar up with a snatch grip and stand tall.',
      },
      {
        es: 'Deslízala por los muslos sin que toque el piso.',
        en: 'Slide it down your thighs without letting it touch the floor.',
      },
      {
        es: 'Abre la cadera con fuerza y sube los codos por fuera.',
        en: 'Open your hips hard and lift your elbows out to the sides.',
      },
      {
        es: 'Recíbela arriba en un cuarto de sentadilla y estira las piernas.',
        en: 'Catch it overhead in a quarter squat and straighten your legs.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Brincas hacia adelante para alcanzar la barra.',
          en: 'You hop forward to chase the bar.',
        },
        correction: {
          es: 'Deja el peso en medio del pie hasta el último instante.',
          en: 'Keep your weight over the midfoot until the last instant.',
        },
      },
      {
        fault: {
          es: 'Recibes con las piernas tiesas y la espalda arqueada.',
          en: 'You catch on stiff legs with an arched back.',
        },
        correction: {
          es: 'Siéntate un poco hacia atrás y aprieta el abdomen.',
          en: 'Sit back a little and brace your abs.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'muscle-snatch',
        es: 'Más lento y ligero, para aprender el giro de las manos.',
        en: 'Slower and lighter, to learn how the hands turn over.',
      },
      {
        es: 'Usa un tubo de PVC hasta que diez repeticiones te salgan iguales.',
        en: 'Use a PVC pipe until ten reps look the same.',
      },
    ],
  },
  'hang-squat-snatch': {
    steps: [
      {
        es: 'De pie y con agarre ancho, baja la barra hasta las rodillas.',
        en: 'From standing with a wide grip, lower the bar to your knees.',
      },
      { es: 'Regrésala a la cadera acelerando y salta.', en: 'Accelerate it back to your hips and jump.' },
      {
        es: 'Jálate bajo la barra y recíbela con la cadera más baja que las rodillas.',
        en: 'Pull under the bar and catch it with your hips below your knees.',
      },
      { es: 'Levántate con la barra fija sobre la cabeza.', en: 'Stand up with the bar fixed overhead.' },
    ],
    faults: [
      {
        fault: {
          es: 'Te dejas caer y la barra te aplasta.',
          en: 'You free-fall and the bar crashes on you.',
        },
        correction: {
          es: 'Sigue jalando mientras bajas para nunca perder la tensión.',
          en: 'Keep pulling as you go down so that you never lose tension.',
        },
      },
      {
        fault: { es: 'Se te levantan los talones al recibir.', en: 'Your heels lift as you catch.' },
        correction: {
          es: 'Abre los pies al ancho de los hombros y cae con la planta completa.',
          en: 'Move your feet to shoulder width and land on the whole sole.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hang-power-snatch',
        es: 'Agrega una sentadilla overhead después de cada repetición.',
        en: 'Add an overhead squat after each rep.',
      },
      {
        movementId: 'snatch-balance',
        es: 'Con PVC, practica solo la caída bajo la barra.',
        en: 'With a PVC pipe, practice only the drop under the bar.',
      },
    ],
  },
  'muscle-snatch': {
    steps: [
      {
        es: 'Sal del piso como en un snatch, con poco peso.',
        en: 'Leave the floor as in a snatch, with a light load.',
      },
      {
        es: 'Extiende la cadera y lleva los codos altos y hacia afuera.',
        en: 'Extend your hips and bring your elbows high and outside.',
      },
      {
        es: 'Gira las manos y empuja hasta arriba sin volver a doblar las rodillas.',
        en: 'Turn your hands over and press to lockout without rebending your knees.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Flexionas las piernas para meterte bajo la barra.',
          en: 'You dip to sneak under the bar.',
        },
        correction: {
          es: 'Aprieta glúteos y muslos en cuanto te estires.',
          en: 'Squeeze your glutes and thighs as soon as you are tall.',
        },
      },
      {
        fault: { es: 'Bajas los codos antes de girar.', en: 'Your elbows drop before the turnover.' },
        correction: {
          es: 'Mantenlos arriba y rota los antebrazos alrededor de ellos.',
          en: 'Keep them up and rotate your forearms around them.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'snatch-pull',
        es: 'Trabaja el jalón sin llevar la barra sobre la cabeza.',
        en: 'Works the pull without taking the bar overhead.',
      },
      {
        es: 'Empieza desde la cadera con una barra técnica.',
        en: 'Start from the hips with a technique bar.',
      },
    ],
  },
  'snatch-balance': {
    steps: [
      {
        es: 'Apoya la barra en los trapecios con agarre de snatch.',
        en: 'Rest the bar on your traps with a snatch grip.',
      },
      {
        es: 'Haz una flexión corta de rodillas e impúlsala apenas.',
        en: 'Make a short dip and give it a small drive.',
      },
      {
        es: 'Empújate hacia abajo hasta el fondo de la sentadilla, con los brazos bloqueados.',
        en: 'Push yourself down to the bottom of the squat with your arms locked.',
      },
      {
        es: 'Aguanta un segundo y sube con la barra arriba.',
        en: 'Hold for a second and stand with the bar overhead.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Avientas la barra muy alto y bajas después.',
          en: 'You throw the bar high and squat afterward.',
        },
        correction: {
          es: 'Usa menos impulso: la barra casi no sube, tú bajas.',
          en: 'Use less drive: the bar barely rises while you go down.',
        },
      },
      {
        fault: { es: 'Llegas al fondo con los codos flojos.', en: 'You reach the bottom with soft elbows.' },
        correction: {
          es: 'Quita peso y empuja la barra durante toda la caída.',
          en: 'Take weight off and push on the bar throughout the drop.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'overhead-squat',
        es: 'La misma posición final, bajando a tu ritmo.',
        en: 'The same end position, reached at your own pace.',
      },
      {
        es: 'Con los pies ya abiertos, empújate despacio bajo un PVC.',
        en: 'With your feet already apart, press yourself slowly under a PVC pipe.',
      },
    ],
  },
  'snatch-pull': {
    steps: [
      {
        es: 'Colócate igual que para tu snatch, con las manos bien abiertas.',
        en: 'Set up exactly as for your snatch, with your hands wide.',
      },
      {
        es: 'Sube hasta las rodillas sin cambiar el ángulo de la espalda.',
        en: 'Lift to the knees without changing your back angle.',
      },
      {
        es: 'Acelera hasta quedar de puntas y encoge los hombros con los brazos largos.',
        en: 'Accelerate up onto your toes and shrug with long arms.',
      },
    ],
    faults: [
      {
        fault: { es: 'Lo haces lento, como un peso muerto.', en: 'You do it slowly, like a deadlift.' },
        correction: {
          es: 'Escoge un peso que puedas mover a velocidad de snatch.',
          en: 'Pick a load that you can move at snatch speed.',
        },
      },
      {
        fault: { es: 'Acabas echado hacia atrás.', en: 'You finish leaning far back.' },
        correction: {
          es: 'Crece hacia arriba y quédate en equilibrio en tu lugar.',
          en: 'Grow upward and stay balanced on the spot.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'deadlift',
        es: 'Con agarre ancho, fortalece la salida sin prisa.',
        en: 'With a wide grip, it strengthens the start without rushing.',
      },
      {
        es: 'Jala desde bloques si no logras la espalda recta en el piso.',
        en: 'Pull from blocks if you cannot keep a flat back at the floor.',
      },
    ],
  },
};
