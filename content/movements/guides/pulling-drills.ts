import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const PULLING_DRILLS_GUIDES: GuidesByMovementId = {
  'scapular-pull-up': {
    steps: [
      {
        es: 'Cuélgate y deja que los hombros suban a las orejas.',
        en: 'Hang and let your shoulders rise to your ears.',
      },
      {
        es: 'Sin doblar los codos, bájalos para que el cuerpo suba un poco.',
        en: 'Without bending your elbows, pull them down so that your body lifts a little.',
      },
      { es: 'Aguanta un segundo y suelta despacio.', en: 'Hold for a second and release slowly.' },
    ],
    faults: [
      {
        fault: { es: 'Los codos se doblan para subir más.', en: 'Your elbows bend to get higher.' },
        correction: {
          es: 'Piensa en alargar el cuello, no en jalar.',
          en: 'Think of lengthening your neck, not of pulling.',
        },
      },
      {
        fault: { es: 'Haces las repeticiones a rebotes.', en: 'You bounce through the reps.' },
        correction: {
          es: 'Detente por completo arriba y abajo.',
          en: 'Come to a full stop at the top and the bottom.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa una barra baja y deja parte del peso en los pies.',
        en: 'Use a low bar and leave some weight on your feet.',
      },
      {
        movementId: 'dead-hang',
        es: 'Acostumbra primero las manos a sostenerte.',
        en: 'First get your hands used to holding you.',
      },
    ],
  },
  'negative-pull-up': {
    steps: [
      {
        es: 'Desde un cajón, salta hasta tener la barbilla sobre la barra.',
        en: 'From a box, jump until your chin is over the bar.',
      },
      {
        es: 'Baja a velocidad pareja durante tres a cinco segundos.',
        en: 'Lower at an even speed for three to five seconds.',
      },
      {
        es: 'Estira los brazos del todo antes de volver a pisar.',
        en: 'Straighten your arms fully before you put your feet down.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te sueltas en el último tramo.', en: 'You let go in the last stretch.' },
        correction: {
          es: 'Reparte la cuenta para llegar a la mitad con los codos en escuadra.',
          en: 'Spread the count so that halfway through your elbows are at right angles.',
        },
      },
      {
        fault: {
          es: 'Sigues cuando ya no puedes frenar.',
          en: 'You keep going when you can no longer brake.',
        },
        correction: {
          es: 'Termina la serie si bajas en menos de dos segundos.',
          en: 'End the set if you come down in under two seconds.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'banded-pull-up',
        es: 'La liga te ayuda a frenar la bajada.',
        en: 'The band helps you slow the descent.',
      },
      {
        movementId: 'ring-row',
        es: 'Regresa en cuatro segundos en cada repetición.',
        en: 'Take four seconds to return on each rep.',
      },
    ],
  },
  'banded-pull-up': {
    steps: [
      {
        es: 'Amarra la liga a la barra y mete un pie desde un cajón.',
        en: 'Loop the band on the bar and step one foot in from a box.',
      },
      {
        es: 'Cruza el otro pie encima y cuélgate con las piernas rectas.',
        en: 'Cross the other foot over it and hang with straight legs.',
      },
      {
        es: 'Jala hasta pasar la barbilla y baja sin rebotar.',
        en: 'Pull until your chin clears and lower without bouncing.',
      },
      {
        es: 'Vuelve al cajón antes de sacar el pie.',
        en: 'Get back on the box before taking your foot out.',
      },
    ],
    faults: [
      {
        fault: { es: 'La liga te lleva los pies al frente.', en: 'The band carries your feet forward.' },
        correction: {
          es: 'Aprieta los glúteos y písala justo debajo de ti.',
          en: 'Squeeze your glutes and stand on it right beneath you.',
        },
      },
      {
        fault: { es: 'Llevas meses con la misma liga.', en: 'You have used the same band for months.' },
        correction: {
          es: 'Cambia a una más delgada cuando logres ocho seguidas.',
          en: 'Move to a thinner one when you get eight in a row.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'ring-row',
        es: 'Úsalo si ni con la liga gruesa llegas arriba.',
        en: 'Use it if even the thick band does not get you up.',
      },
      {
        movementId: 'scapular-pull-up',
        es: 'Entrena solo el inicio del jalón.',
        en: 'Trains only the start of the pull.',
      },
    ],
  },
  'chin-over-bar-hold': {
    steps: [
      {
        es: 'Súbete con un salto hasta librar la barra con la barbilla.',
        en: 'Jump up until your chin is clear of the bar.',
      },
      {
        es: 'Pega los codos a las costillas y acerca el pecho.',
        en: 'Pin your elbows to your ribs and bring your chest close.',
      },
      {
        es: 'Aguanta el tiempo marcado y desciende lento.',
        en: 'Hold for the set time and come down slowly.',
      },
    ],
    faults: [
      {
        fault: { es: 'Recargas la barbilla en la barra.', en: 'You rest your chin on the bar.' },
        correction: {
          es: 'Deja un dedo de aire y bájate cuando lo pierdas.',
          en: 'Leave a finger of space and come down when you lose it.',
        },
      },
      {
        fault: { es: 'Dejas de respirar por el esfuerzo.', en: 'You stop breathing from the effort.' },
        correction: { es: 'Cuenta los segundos en voz alta.', en: 'Count the seconds out loud.' },
      },
    ],
    scaling: [
      {
        es: 'Voltea las palmas hacia ti o pisa una liga.',
        en: 'Turn your palms toward you or stand in a band.',
      },
      {
        movementId: 'ring-row',
        es: 'Sostén la posición con las anillas en el pecho.',
        en: 'Hold the position with the rings at your chest.',
      },
    ],
  },
  'ring-support-hold': {
    steps: [
      {
        es: 'Pon las anillas a la altura de la cadera y salta al apoyo.',
        en: 'Set the rings at hip height and jump to support.',
      },
      {
        es: 'Bloquea los codos y pega las manos a los costados.',
        en: 'Lock your elbows and keep your hands against your sides.',
      },
      {
        es: 'Gira los pulgares un poco hacia afuera y quédate inmóvil.',
        en: 'Turn your thumbs slightly outward and stay motionless.',
      },
    ],
    faults: [
      {
        fault: { es: 'Recargas los brazos en las correas.', en: 'You lean your arms on the straps.' },
        correction: {
          es: 'Rota las anillas hasta que dejen de rozarte.',
          en: 'Rotate the rings until the straps stop rubbing you.',
        },
      },
      {
        fault: {
          es: 'El cuello desaparece entre los hombros.',
          en: 'Your neck disappears between your shoulders.',
        },
        correction: { es: 'Empuja las anillas hacia el piso.', en: 'Push the rings toward the floor.' },
      },
    ],
    scaling: [
      {
        es: 'Baja las anillas y deja las puntas de los pies en el suelo.',
        en: 'Lower the rings and keep your toes on the ground.',
      },
      {
        es: 'Sostente entre dos cajones, que no se mueven.',
        en: 'Support yourself between two boxes, which do not move.',
      },
    ],
  },
  'false-grip-hang': {
    steps: [
      {
        es: 'Apoya en la anilla el borde de la muñeca, del lado del meñique.',
        en: 'Rest the little-finger edge of your wrist on the ring.',
      },
      {
        es: 'Cierra la mano con la muñeca doblada por encima.',
        en: 'Close your hand with your wrist flexed over the top.',
      },
      {
        es: 'Carga el peso poco a poco y estira los codos sin perder el agarre.',
        en: 'Take your weight gradually and straighten your elbows without losing the grip.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La muñeca resbala al estirar los brazos.',
          en: 'Your wrist slips as your arms straighten.',
        },
        correction: {
          es: 'Ponle magnesia y enrolla los nudillos hacia el antebrazo.',
          en: 'Chalk it and curl your knuckles toward your forearm.',
        },
      },
      {
        fault: { es: 'Aguantas hasta rasparte la piel.', en: 'You hold until your skin is raw.' },
        correction: {
          es: 'Véndate las muñecas y haz series de pocos segundos.',
          en: 'Tape your wrists and do sets of a few seconds.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'ring-row',
        es: 'Rema con este agarre para cargar solo parte de tu peso.',
        en: 'Row with this grip to carry only part of your weight.',
      },
      {
        es: 'Cuélgate de anillas bajas con los talones apoyados.',
        en: 'Hang from low rings with your heels on the floor.',
      },
    ],
  },
  'low-ring-transition': {
    steps: [
      {
        es: 'Híncate bajo unas anillas bajas y cuélgate hacia atrás con false grip.',
        en: 'Kneel under low rings and hang back with a false grip.',
      },
      {
        es: 'Jálalas al esternón con los nudillos casi juntos.',
        en: 'Pull them to your breastbone with your knuckles almost touching.',
      },
      {
        es: 'Pasa los hombros al frente hasta quedar en el fondo de un dip.',
        en: 'Roll your shoulders forward until you are at the bottom of a dip.',
      },
      { es: 'Deshaz el camino despacio.', en: 'Retrace the path slowly.' },
    ],
    faults: [
      {
        fault: { es: 'Las piernas hacen todo el trabajo.', en: 'Your legs do all the work.' },
        correction: {
          es: 'Apoya solo los empeines y ayúdate lo mínimo.',
          en: 'Rest on just the tops of your feet and help as little as you can.',
        },
      },
      {
        fault: { es: 'Los codos se abren como alas.', en: 'Your elbows open like wings.' },
        correction: { es: 'Hazlos pasar rozando las costillas.', en: 'Make them brush past your ribs.' },
      },
    ],
    scaling: [
      {
        es: 'Sube las anillas al pecho y hazla de pie.',
        en: 'Raise the rings to your chest and do it standing.',
      },
      {
        movementId: 'false-grip-hang',
        es: 'Asegura el agarre antes de intentar el giro.',
        en: 'Secure the grip before trying the turnover.',
      },
    ],
  },
  'jumping-bar-muscle-up': {
    steps: [
      {
        es: 'Súbete a un cajón que deje la barra entre los hombros y la frente.',
        en: 'Stand on a box that puts the bar between your shoulders and forehead.',
      },
      {
        es: 'Agárrala, dobla las rodillas y mete el pecho al frente.',
        en: 'Grab it, bend your knees and push your chest through.',
      },
      {
        es: 'Salta hacia atrás y arriba, jalando la barra a la cintura.',
        en: 'Jump back and up, pulling the bar to your waist.',
      },
      {
        es: 'Échate sobre ella y estira los brazos.',
        en: 'Throw yourself over it and straighten your arms.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Las manos no giran y los codos se atoran.',
          en: 'Your hands do not turn and your elbows get stuck.',
        },
        correction: {
          es: 'Afloja el agarre un instante al pasar.',
          en: 'Loosen your grip for an instant as you go over.',
        },
      },
      {
        fault: { es: 'Caes de panza sobre la barra.', en: 'You belly-flop onto the bar.' },
        correction: {
          es: 'Sigue empujándola hacia abajo durante todo el giro.',
          en: 'Keep pressing it down throughout the turnover.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa un cajón más alto para tener la barra en el pecho.',
        en: 'Use a taller box so that the bar is at your chest.',
      },
      {
        movementId: 'jumping-pull-up',
        es: 'Coordina salto y jalón sin pasar por encima.',
        en: 'Coordinates the jump and the pull without going over.',
      },
    ],
  },
  'hip-to-bar': {
    steps: [
      { es: 'Toma vuelo con un arco largo y tenso.', en: 'Build momentum with a long, tight arch.' },
      {
        es: 'Al volver, sube los pies a la altura de la cadera y recuéstate.',
        en: 'On the way back, lift your feet to hip height and lean back.',
      },
      {
        es: 'Abre la cadera hacia la barra mientras la empujas con los brazos casi rectos.',
        en: 'Pop your hips toward the bar while pressing on it with nearly straight arms.',
      },
      { es: 'Aléjate y baja con los hombros firmes.', en: 'Push away and come down with firm shoulders.' },
    ],
    faults: [
      {
        fault: { es: 'Los pies suben más que la barra.', en: 'Your feet rise higher than the bar.' },
        correction: {
          es: 'Frénalos al frente para que el impulso pase a la cadera.',
          en: 'Stop them out in front so that the momentum passes to your hips.',
        },
      },
      {
        fault: { es: 'Lo conviertes en un pull-up.', en: 'You turn it into a pull-up.' },
        correction: {
          es: 'Lleva la barra a las bolsas del short, no al pecho.',
          en: 'Bring the bar to your pockets, not to your chest.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'kip-swing',
        es: 'Hazlo cada vez más grande hasta sentir que flotas.',
        en: 'Make it bigger and bigger until you feel yourself float.',
      },
      {
        movementId: 'chest-to-bar-pull-up',
        es: 'Intenta tocar un poco más abajo en cada serie.',
        en: 'Try to make contact a little lower on each set.',
      },
    ],
  },
};
