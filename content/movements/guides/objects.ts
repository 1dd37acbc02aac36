import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const OBJECTS_GUIDES: GuidesByMovementId = {
  'wall-ball': {
    steps: [
      {
        es: 'Párate a un brazo de la pared con el balón bajo la barbilla.',
        en: 'Stand an arm’s length from the wall with the ball under your chin.',
      },
      {
        es: 'Haz una sentadilla hasta que la cadera baje más que las rodillas.',
        en: 'Squat until your hips drop lower than your knees.',
      },
      { es: 'Sube con fuerza y lanza el balón al blanco.', en: 'Drive up and throw the ball at the target.' },
      {
        es: 'Cáchalo frente a la cara y baja con él a la siguiente.',
        en: 'Catch it in front of your face and ride it into the next rep.',
      },
    ],
    faults: [
      {
        fault: { es: 'El balón te jala el pecho hacia abajo.', en: 'The ball drags your chest down.' },
        correction: {
          es: 'Pon las manos debajo de él y los codos hacia adentro.',
          en: 'Put your hands under it with your elbows in.',
        },
      },
      {
        fault: {
          es: 'Lanzas con puro brazo y no llegas.',
          en: 'You throw with only your arms and fall short.',
        },
        correction: {
          es: 'Suéltalo justo cuando la cadera termina de abrirse.',
          en: 'Release it just as your hips finish opening.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa un balón más ligero o apunta a una marca más baja.',
        en: 'Use a lighter ball or aim at a lower mark.',
      },
      {
        movementId: 'dumbbell-thruster',
        es: 'El mismo esfuerzo sin lanzar ni cachar.',
        en: 'The same effort with no throw or catch.',
      },
    ],
  },
  'medicine-ball-clean': {
    steps: [
      {
        es: 'Con el balón entre los pies, tómalo por los lados con los brazos rectos.',
        en: 'With the ball between your feet, hold its sides with straight arms.',
      },
      {
        es: 'Levántate rápido hasta abrir la cadera y encoge los hombros.',
        en: 'Stand quickly until your hips open, and shrug.',
      },
      {
        es: 'Cae en sentadilla girando las manos alrededor del balón.',
        en: 'Drop into a squat, sliding your hands around the ball.',
      },
      { es: 'Ponte de pie con él a la altura del pecho.', en: 'Stand with it at chest height.' },
    ],
    faults: [
      {
        fault: {
          es: 'Enrollas el balón hacia ti con los brazos.',
          en: 'You curl the ball toward you with your arms.',
        },
        correction: {
          es: 'Deja que flote sin girar mientras tú pasas por debajo.',
          en: 'Let it float without spinning while you move under it.',
        },
      },
      {
        fault: { es: 'Recibes encorvado sobre el balón.', en: 'You catch hunched over the ball.' },
        correction: {
          es: 'Mete los codos debajo y mira por encima de él.',
          en: 'Get your elbows beneath it and look over the top.',
        },
      },
    ],
    scaling: [
      {
        es: 'Divide el movimiento: peso muerto, encogimiento y sentadilla.',
        en: 'Break it up: deadlift, shrug and squat.',
      },
      {
        movementId: 'goblet-squat',
        es: 'Afianza la posición en la que vas a recibir.',
        en: 'Secures the position in which you will catch.',
      },
    ],
  },
  'ball-slam': {
    steps: [
      {
        es: 'Recoge un balón que no rebote y llévalo sobre la cabeza.',
        en: 'Pick up a ball that does not bounce and take it overhead.',
      },
      {
        es: 'Azótalo entre los pies cerrando abdomen y cadera.',
        en: 'Slam it between your feet by closing your abs and hips.',
      },
      {
        es: 'Baja en sentadilla detrás de él para levantarlo otra vez.',
        en: 'Follow it down into a squat to lift it again.',
      },
    ],
    faults: [
      {
        fault: { es: 'Solo lo dejas caer.', en: 'You just let it fall.' },
        correction: {
          es: 'Estírate de puntas y lánzalo con todo el cuerpo.',
          en: 'Reach up onto your toes and throw with your whole body.',
        },
      },
      {
        fault: { es: 'Lo recoges sin doblar las piernas.', en: 'You pick it up without bending your legs.' },
        correction: {
          es: 'Baja la cadera hasta meter las manos por debajo.',
          en: 'Lower your hips until you can scoop your hands under it.',
        },
      },
    ],
    scaling: [
      {
        es: 'Lánzalo desde el pecho si te molesta subir los brazos.',
        en: 'Throw it from your chest if raising your arms bothers you.',
      },
      {
        movementId: 'kettlebell-swing',
        es: 'Otra opción explosiva cuando no puedes hacer ruido.',
        en: 'Another explosive option when you cannot make noise.',
      },
    ],
  },
  'sled-push': {
    steps: [
      {
        es: 'Toma los postes con los brazos estirados o con los antebrazos apoyados.',
        en: 'Take the posts with straight arms or with your forearms against them.',
      },
      {
        es: 'Inclínate hasta formar una línea de la cabeza al talón de atrás.',
        en: 'Lean until you form a line from your head to your back heel.',
      },
      {
        es: 'Empuja con pasos cortos y continuos hasta que todo el trineo cruce la línea.',
        en: 'Drive with short, continuous steps until the whole sled crosses the line.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Vas tan derecho que los tenis patinan.',
          en: 'You are so upright that your shoes skid.',
        },
        correction: {
          es: 'Baja las manos y lleva los pies más atrás.',
          en: 'Lower your hands and move your feet farther back.',
        },
      },
      {
        fault: { es: 'Corres un tramo y te quedas parado.', en: 'You sprint one stretch and then stall.' },
        correction: {
          es: 'Camina parejo, porque lo más caro es volver a arrancar.',
          en: 'Walk steadily, because restarting costs the most.',
        },
      },
    ],
    scaling: [
      {
        es: 'Quita discos hasta recorrer cada tramo sin detenerte.',
        en: 'Remove plates until you can cover each length without stopping.',
      },
      {
        movementId: 'dumbbell-lunge',
        es: 'Sin trineo, avanza la misma distancia con carga.',
        en: 'With no sled, cover the same distance under load.',
      },
    ],
  },
  'sled-pull': {
    steps: [
      {
        es: 'De frente al trineo, recoge la cuerda hasta tensarla.',
        en: 'Facing the sled, take in the rope until it is taut.',
      },
      {
        es: 'Agárrala lejos, baja la cadera y echa tu peso hacia atrás.',
        en: 'Grab it far out, lower your hips and lean your weight back.',
      },
      {
        es: 'Retrocede unos pasos empujando con las piernas, sin salir de tu zona.',
        en: 'Walk back a few steps with your legs, staying inside your zone.',
      },
      { es: 'Regresa al frente recogiendo cuerda y repite.', en: 'Walk forward gathering rope and repeat.' },
    ],
    faults: [
      {
        fault: { es: 'Jalas a puro bíceps.', en: 'You haul with your biceps alone.' },
        correction: {
          es: 'Deja los brazos largos y abre la cadera como en un peso muerto.',
          en: 'Keep your arms long and open your hips as in a deadlift.',
        },
      },
      {
        fault: { es: 'Te tropiezas con la cuerda suelta.', en: 'You trip on the loose rope.' },
        correction: {
          es: 'Ve dejándola a un lado, fuera de tu camino.',
          en: 'Drop it to one side as you go, out of your path.',
        },
      },
    ],
    scaling: [
      {
        es: 'Aligera el trineo hasta que se deslice con cada paso.',
        en: 'Lighten the sled until it slides with every step.',
      },
      {
        movementId: 'dumbbell-row',
        es: 'Haz diez por brazo en lugar de cada tramo.',
        en: 'Do ten per arm in place of each length.',
      },
    ],
  },
  'sandbag-carry': {
    steps: [
      {
        es: 'Ponte en cuclillas sobre el costal y mete las manos por debajo.',
        en: 'Squat over the bag and work your hands underneath.',
      },
      { es: 'Súbelo a los muslos, abrázalo y levántate.', en: 'Lift it to your lap, hug it and stand.' },
      {
        es: 'Camina con él alto en el pecho o sobre un hombro.',
        en: 'Walk with it high on your chest or over one shoulder.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'El costal se escurre y te estorba las piernas.',
          en: 'The bag slips and blocks your legs.',
        },
        correction: {
          es: 'Apóyalo en los muslos y vuelve a abrazarlo más abajo.',
          en: 'Rest it on your lap and hug it again lower down.',
        },
      },
      {
        fault: { es: 'Caminas sin respirar.', en: 'You walk without breathing.' },
        correction: {
          es: 'Toma sorbos cortos de aire con el abdomen firme.',
          en: 'Take short sips of air while you stay braced.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'farmers-carry',
        es: 'Las asas facilitan levantar y soltar la carga.',
        en: 'Handles make the load easier to lift and put down.',
      },
      { es: 'Abraza un balón medicinal en lugar del costal.', en: 'Hug a medicine ball instead of the bag.' },
    ],
  },
  'sandbag-clean': {
    steps: [
      {
        es: 'Con el costal entre los pies, rodéalo con los brazos largos.',
        en: 'With the bag between your feet, wrap it with long arms.',
      },
      {
        es: 'Llévalo al regazo y quédate un momento en sentadilla.',
        en: 'Bring it to your lap and stay in the squat for a moment.',
      },
      {
        es: 'Abre la cadera de golpe y ruédalo hasta el hombro, o por encima si así lo piden.',
        en: 'Snap your hips open and roll it to your shoulder, or over it if asked.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Intentas subirlo de un solo tirón con la espalda.',
          en: 'You try to heave it up in one go with your back.',
        },
        correction: {
          es: 'Haz siempre la escala en los muslos y reacomoda los brazos.',
          en: 'Always stop at your lap and reset your arms.',
        },
      },
      {
        fault: {
          es: 'Se te separa del cuerpo a medio camino.',
          en: 'It gets away from your body halfway up.',
        },
        correction: {
          es: 'Apriétalo contra el pecho para que suba rodando.',
          en: 'Squeeze it to your chest so that it rolls up.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'medicine-ball-clean',
        es: 'Pesa menos y no cambia de forma.',
        en: 'It weighs less and does not change shape.',
      },
      {
        es: 'Levántalo solo hasta el regazo y vuelve a bajarlo.',
        en: 'Lift it only to your lap and put it back down.',
      },
    ],
  },
  'sandbag-lunge': {
    steps: [
      {
        es: 'Acomoda el sandbag sobre los dos hombros, detrás del cuello.',
        en: 'Settle the sandbag across both shoulders, behind your neck.',
      },
      {
        es: 'Da un paso y toca claramente el piso con la rodilla de atrás.',
        en: 'Step out and clearly touch the floor with your back knee.',
      },
      {
        es: 'Estira rodillas y cadera al subir y alterna la pierna.',
        en: 'Straighten your knees and hips as you rise, and alternate legs.',
      },
      {
        es: 'Si necesitas descansar, hazlo de pie: en carrera no puede tocar el suelo.',
        en: 'If you need a rest, take it standing: in a race the bag may not touch the ground.',
      },
    ],
    faults: [
      {
        fault: { es: 'El costal te empuja la cabeza hacia abajo.', en: 'The bag pushes your head down.' },
        correction: {
          es: 'Recórrelo a los trapecios y levanta los codos.',
          en: 'Shift it onto your traps and lift your elbows.',
        },
      },
      {
        fault: {
          es: 'La rodilla se queda sin tocar cuando te cansas.',
          en: 'Your knee stops short when you tire.',
        },
        correction: {
          es: 'Acorta un poco el paso y junta los pies entre repeticiones.',
          en: 'Shorten your step a little and bring your feet together between reps.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'walking-lunge',
        es: 'Completa primero todos los metros sin carga.',
        en: 'Complete all the meters unloaded first.',
      },
      {
        movementId: 'dumbbell-lunge',
        es: 'Te deja subir el peso de poco en poco.',
        en: 'Lets you raise the load in small steps.',
      },
    ],
  },
  'tire-flip': {
    steps: [
      {
        es: 'Agáchate con el pecho contra la llanta y los dedos por debajo.',
        en: 'Crouch with your chest against the tire and your fingers underneath.',
      },
      { es: 'Empuja hacia arriba y al frente con las piernas.', en: 'Drive up and forward with your legs.' },
      {
        es: 'Cuando pase la cadera, mete una rodilla y voltea las manos.',
        en: 'Once it passes your hips, get a knee in and turn your hands over.',
      },
      {
        es: 'Empújala hasta que caiga, con el espacio despejado.',
        en: 'Push until it falls, with the space clear.',
      },
    ],
    faults: [
      {
        fault: { es: 'La levantas con los codos doblados.', en: 'You lift it with bent elbows.' },
        correction: {
          es: 'Mantén los brazos rectos para no lastimarte los bíceps.',
          en: 'Keep your arms straight so that you do not injure your biceps.',
        },
      },
      {
        fault: { es: 'Pones los pies pegados a la llanta.', en: 'You set your feet right against the tire.' },
        correction: {
          es: 'Aléjalos para empujar en diagonal con la espalda plana.',
          en: 'Move them back to drive diagonally with a flat back.',
        },
      },
    ],
    scaling: [
      {
        es: 'Voltéala en pareja, contando juntos la salida.',
        en: 'Flip it with a partner, counting the start together.',
      },
      {
        movementId: 'sumo-deadlift',
        es: 'Una salida parecida con un peso que tú decides.',
        en: 'A similar start with a load that you choose.',
      },
    ],
  },
};
