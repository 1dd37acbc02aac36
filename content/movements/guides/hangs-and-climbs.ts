import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const HANGS_AND_CLIMBS_GUIDES: GuidesByMovementId = {
  'toes-to-bar': {
    steps: [
      {
        es: 'Cuélgate y abre el cuerpo en arco, con los talones detrás de la barra.',
        en: 'Hang and open into an arch with your heels behind the bar.',
      },
      {
        es: 'Empuja la barra hacia abajo con los brazos rectos para irte atrás.',
        en: 'Press down on the bar with straight arms to move back.',
      },
      {
        es: 'Cierra la cadera y toca la barra con los dos pies entre las manos.',
        en: 'Close your hips and touch the bar with both feet between your hands.',
      },
      {
        es: 'Baja las piernas con fuerza para regresar al arco.',
        en: 'Pull your legs down actively to return to the arch.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te columpias como péndulo después de la primera.',
          en: 'You swing like a pendulum after the first one.',
        },
        correction: {
          es: 'Mete el pecho entre los brazos mientras bajan los pies.',
          en: 'Push your chest through your arms as your feet come down.',
        },
      },
      {
        fault: { es: 'Los pies se quedan a unos centímetros.', en: 'Your feet fall a few inches short.' },
        correction: {
          es: 'Sube primero las rodillas y remata con una patada corta.',
          en: 'Raise your knees first and finish with a short flick.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hanging-knee-raise',
        es: 'Conserva el ritmo del kip con la mitad del recorrido.',
        en: 'Keeps the rhythm of the kip with half the range.',
      },
      {
        movementId: 'v-up',
        es: 'El mismo cierre en el piso, sin gastar las manos.',
        en: 'The same fold on the floor, without wearing out your hands.',
      },
    ],
  },
  'knees-to-elbow': {
    steps: [
      {
        es: 'Cuélgate con las manos al ancho de los hombros e inicia un kip corto.',
        en: 'Hang with your hands shoulder-width apart and start a short kip.',
      },
      {
        es: 'Echa el torso atrás y enrolla la cadera hacia arriba.',
        en: 'Lean your torso back and curl your hips upward.',
      },
      {
        es: 'Toca los codos con las rodillas y estírate de nuevo.',
        en: 'Touch your knees to your elbows and lengthen out again.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las rodillas solo llegan a las axilas.', en: 'Your knees only reach your armpits.' },
        correction: {
          es: 'Empuja más la barra para que la cadera suba.',
          en: 'Press harder on the bar so that your hips rise.',
        },
      },
      {
        fault: {
          es: 'Doblas mucho los brazos para acercar los codos.',
          en: 'You bend your arms a lot to bring your elbows closer.',
        },
        correction: {
          es: 'Mantenlos largos y haz el trabajo con el abdomen.',
          en: 'Keep them long and do the work with your abs.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hanging-knee-raise',
        es: 'Solo necesitas pasar la altura de la cadera.',
        en: 'You only need to pass hip height.',
      },
      {
        movementId: 'sit-up',
        es: 'Cámbialo por abdominales si el agarre ya no aguanta.',
        en: 'Swap to the floor when your grip is gone.',
      },
    ],
  },
  'hanging-knee-raise': {
    steps: [
      {
        es: 'Cuélgate con los hombros activos y los pies juntos.',
        en: 'Hang with active shoulders and your feet together.',
      },
      { es: 'Sube las dos rodillas más arriba de la cadera.', en: 'Lift both knees higher than your hips.' },
      {
        es: 'Estira las piernas hasta que los talones queden detrás de la barra.',
        en: 'Extend your legs until your heels are behind the bar.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Sueltas las piernas y empiezas a mecerte.',
          en: 'You let your legs drop and begin to sway.',
        },
        correction: {
          es: 'Bájalas a la misma velocidad con que las subes.',
          en: 'Lower them at the same speed that you raise them.',
        },
      },
      {
        fault: {
          es: 'Mueves solo los muslos, con la espalda arqueada.',
          en: 'You move only your thighs, with an arched back.',
        },
        correction: {
          es: 'Exhala y enrolla la pelvis hacia el ombligo.',
          en: 'Exhale and curl your pelvis toward your navel.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'leg-raise',
        es: 'Acostado no dependes de la fuerza de las manos.',
        en: 'Lying down, you do not depend on grip strength.',
      },
      {
        es: 'Alterna una rodilla a la vez, con un cajón bajo los pies.',
        en: 'Alternate one knee at a time, with a box under your feet.',
      },
    ],
  },
  'kip-swing': {
    steps: [
      {
        es: 'Cuélgate con los pulgares rodeando la barra y las piernas juntas.',
        en: 'Hang with your thumbs around the bar and your legs together.',
      },
      {
        es: 'Mete el pecho al frente y deja los pies atrás: ese es el arco.',
        en: 'Push your chest forward and leave your feet behind: that is the arch.',
      },
      {
        es: 'Empuja la barra y cierra las costillas con los pies adelante: ese es el hollow.',
        en: 'Press on the bar and close your ribs with your feet in front: that is the hollow.',
      },
      {
        es: 'Alterna las dos formas con la cadera casi quieta bajo la barra.',
        en: 'Alternate the two shapes with your hips almost still under the bar.',
      },
    ],
    faults: [
      {
        fault: { es: 'El balanceo nace de las piernas.', en: 'The swing comes from your legs.' },
        correction: {
          es: 'Inícialo abriendo y cerrando los hombros.',
          en: 'Start it by opening and closing your shoulders.',
        },
      },
      {
        fault: { es: 'Doblas las rodillas en el arco.', en: 'Your knees bend in the arch.' },
        correction: {
          es: 'Apunta los pies y reduce el vaivén hasta poder frenarlo en seco.',
          en: 'Point your toes and shrink the swing until you can stop it dead.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'hollow-rock',
        es: 'Aprende en el piso la forma que luego harás colgado.',
        en: 'Learn on the floor the shape that you will later make hanging.',
      },
      {
        es: 'Deja un pie en un cajón y mueve solo los hombros.',
        en: 'Leave one foot on a box and move only your shoulders.',
      },
    ],
  },
  'dead-hang': {
    steps: [
      {
        es: 'Alcanza la barra desde un cajón y ciérrale bien la mano.',
        en: 'Reach the bar from a box and close your hands firmly around it.',
      },
      {
        es: 'Despega los pies y queda colgado con los codos rectos.',
        en: 'Lift your feet and hang with straight elbows.',
      },
      {
        es: 'Respira tranquilo y vuelve al cajón antes de resbalarte.',
        en: 'Breathe calmly and step back to the box before you slip.',
      },
    ],
    faults: [
      {
        fault: { es: 'La barra te pellizca la palma.', en: 'The bar pinches your palm.' },
        correction: {
          es: 'Colócala en la base de los dedos antes de cargar el peso.',
          en: 'Set it at the base of your fingers before taking your weight.',
        },
      },
      {
        fault: { es: 'Cuelgas con la panza hacia afuera.', en: 'You hang with your belly pushed out.' },
        correction: {
          es: 'Adelanta un poco los pies y baja las costillas.',
          en: 'Bring your feet slightly forward and lower your ribs.',
        },
      },
    ],
    scaling: [
      {
        es: 'Deja las puntas de los pies apoyadas para cargar menos.',
        en: 'Keep your toes supported to take some weight off.',
      },
      {
        movementId: 'farmers-carry',
        es: 'Fortalece el agarre sin subir los brazos.',
        en: 'Builds your grip without raising your arms.',
      },
    ],
  },
  'rope-climb': {
    steps: [
      {
        es: 'Salta y toma la cuerda lo más alto que puedas.',
        en: 'Jump and grab the rope as high as you can.',
      },
      {
        es: 'Sube las rodillas, pasa la cuerda bajo un pie y prénsala con el otro.',
        en: 'Lift your knees, loop the rope under one foot and clamp it with the other.',
      },
      {
        es: 'Párate sobre ese candado, sube las manos y repite hasta la marca.',
        en: 'Stand on that lock, walk your hands up and repeat to the mark.',
      },
      {
        es: 'Baja mano bajo mano, frenando con los pies.',
        en: 'Descend hand under hand, braking with your feet.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Los pies resbalan y subes a puro brazo.',
          en: 'Your feet slip and your arms do it all.',
        },
        correction: {
          es: 'Practica el candado sentado en un cajón hasta poder pararte en él.',
          en: 'Practice the lock seated on a box until you can stand on it.',
        },
      },
      {
        fault: { es: 'Te deslizas y te quemas las manos.', en: 'You slide down and burn your hands.' },
        correction: {
          es: 'Deja que la cuerda corra entre los tenis, nunca entre las palmas.',
          en: 'Let the rope run between your shoes, never through your palms.',
        },
      },
    ],
    scaling: [
      {
        es: 'Desde acostado, jálate por la cuerda hasta quedar de pie y regresa.',
        en: 'From lying down, pull yourself up the rope to standing and go back.',
      },
      {
        movementId: 'ring-row',
        es: 'Haz cinco por cada subida que pida el pizarrón.',
        en: 'Do five for each climb on the board.',
      },
    ],
  },
  'legless-rope-climb': {
    steps: [
      {
        es: 'Agarra la cuerda con las manos juntas y los codos doblados.',
        en: 'Grab the rope with your hands close and your elbows bent.',
      },
      {
        es: 'Sube con brazadas cortas, pedaleando al aire sin pisarla.',
        en: 'Climb with short reaches, pedaling in the air without clamping it.',
      },
      {
        es: 'Toca la marca y haz el candado con los pies para bajar.',
        en: 'Touch the mark and lock your feet on for the descent.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Das brazadas tan largas que te quedas colgado.',
          en: 'You reach so far that you end up hanging.',
        },
        correction: {
          es: 'Avanza una mano de distancia, con la cuerda junto al pecho.',
          en: 'Move one hand-width at a time with the rope by your chest.',
        },
      },
      {
        fault: {
          es: 'Empiezas otra subida con los brazos fundidos.',
          en: 'You start another climb with spent arms.',
        },
        correction: {
          es: 'Descansa hasta estar seguro de que también podrás bajar.',
          en: 'Rest until you are sure that you can also get down.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'rope-climb',
        es: 'Mete los pies a partir de la mitad.',
        en: 'Bring your feet in from the halfway point.',
      },
      {
        movementId: 'strict-pull-up',
        es: 'Hazlo agarrando una toalla colgada de la barra.',
        en: 'Do it gripping a towel draped over the bar.',
      },
    ],
  },
  'l-sit': {
    steps: [
      {
        es: 'Apóyate en las paralelas con los codos bloqueados.',
        en: 'Support yourself on the parallel bars with locked elbows.',
      },
      {
        es: 'Empuja hacia abajo para alejar los hombros de las orejas.',
        en: 'Push down to move your shoulders away from your ears.',
      },
      {
        es: 'Levanta las piernas rectas a la altura de la cadera y aguanta.',
        en: 'Lift your straight legs to hip height and hold.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te hundes entre los hombros.', en: 'You sink between your shoulders.' },
        correction: {
          es: 'Hazte alto, como si enterraras las barras en el piso.',
          en: 'Get tall, as if burying the bars in the floor.',
        },
      },
      {
        fault: { es: 'Los talones van cayendo poco a poco.', en: 'Your heels creep downward.' },
        correction: {
          es: 'Junta el tiempo en tramos de cinco a diez segundos.',
          en: 'Collect the time in holds of five to ten seconds.',
        },
      },
    ],
    scaling: [
      {
        es: 'Sostén la posición con las rodillas dobladas al pecho.',
        en: 'Hold the position with your knees tucked to your chest.',
      },
      {
        movementId: 'hollow-hold',
        es: 'Exige al abdomen sin cargar muñecas ni hombros.',
        en: 'Challenges your abs without loading your wrists or shoulders.',
      },
    ],
  },
};
