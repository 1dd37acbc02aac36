import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const CORE_STABILITY_GUIDES: GuidesByMovementId = {
  plank: {
    steps: [
      {
        es: 'Apoya los antebrazos con los codos bajo los hombros.',
        en: 'Set your forearms down with your elbows under your shoulders.',
      },
      {
        es: 'Estira las piernas y forma una línea de la cabeza a los talones.',
        en: 'Extend your legs and form a line from head to heels.',
      },
      {
        es: 'Aprieta glúteos y abdomen sin dejar de respirar.',
        en: 'Squeeze your glutes and abs while you keep breathing.',
      },
    ],
    faults: [
      {
        fault: { es: 'La cadera se va hundiendo.', en: 'Your hips slowly sag.' },
        correction: {
          es: 'Lleva la hebilla del cinturón hacia la barbilla o descansa.',
          en: 'Pull your belt buckle toward your chin, or take a rest.',
        },
      },
      {
        fault: { es: 'Levantas las pompas para aguantar más.', en: 'You pike your hips up to last longer.' },
        correction: {
          es: 'Bájalas a la altura de los hombros aunque dures menos.',
          en: 'Bring them down to shoulder height even if you last less.',
        },
      },
    ],
    scaling: [
      { es: 'Sostén la misma línea desde las rodillas.', en: 'Hold the same line from your knees.' },
      { es: 'Recarga los antebrazos en un banco.', en: 'Rest your forearms on a bench.' },
    ],
  },
  'side-plank': {
    steps: [
      {
        es: 'Acuéstate de lado con el codo justo bajo el hombro.',
        en: 'Lie on your side with your elbow right under your shoulder.',
      },
      {
        es: 'Encima un pie sobre el otro y levanta la cadera.',
        en: 'Stack one foot on the other and lift your hips.',
      },
      {
        es: 'Mantén el cuerpo recto y repite el tiempo del otro lado.',
        en: 'Keep your body straight and repeat the time on the other side.',
      },
    ],
    faults: [
      {
        fault: { es: 'El pecho se voltea hacia el piso.', en: 'Your chest rolls toward the floor.' },
        correction: { es: 'Apunta la mano libre al techo.', en: 'Point your free hand at the ceiling.' },
      },
      {
        fault: { es: 'Te cuelgas del hombro de apoyo.', en: 'You hang on your supporting shoulder.' },
        correction: {
          es: 'Empuja el suelo con todo el antebrazo.',
          en: 'Push the ground away with your whole forearm.',
        },
      },
    ],
    scaling: [
      {
        es: 'Dobla la pierna de abajo y apoya esa rodilla.',
        en: 'Bend your bottom leg and rest on that knee.',
      },
      {
        movementId: 'plank',
        es: 'Reparte el peso entre los dos brazos.',
        en: 'Shares the weight between both arms.',
      },
    ],
  },
  'shoulder-tap': {
    steps: [
      {
        es: 'Colócate en plancha alta con los pies separados.',
        en: 'Set up in a high plank with your feet apart.',
      },
      { es: 'Toca un hombro con la mano contraria.', en: 'Tap one shoulder with the opposite hand.' },
      {
        es: 'Apóyala sin ruido y cambia, con la cadera nivelada.',
        en: 'Put it down quietly and switch, keeping your hips level.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Todo el cuerpo se balancea con cada toque.',
          en: 'Your whole body rocks with each tap.',
        },
        correction: {
          es: 'Ve más lento y junta un poco las manos.',
          en: 'Go slower and bring your hands a little closer.',
        },
      },
      {
        fault: { es: 'Las manos quedan muy adelante.', en: 'Your hands are too far forward.' },
        correction: {
          es: 'Recorre el cuerpo hasta tener los hombros sobre las muñecas.',
          en: 'Shift until your shoulders are over your wrists.',
        },
      },
    ],
    scaling: [
      { es: 'Haz los toques inclinado sobre un cajón.', en: 'Do the taps on an incline against a box.' },
      {
        movementId: 'plank',
        es: 'Quédate quieto hasta aguantar treinta segundos firme.',
        en: 'Stay still until you can hold a solid thirty seconds.',
      },
    ],
  },
  'mountain-climber': {
    steps: [
      {
        es: 'Apoya las manos bajo los hombros y estira las piernas atrás.',
        en: 'Plant your hands under your shoulders and stretch your legs behind you.',
      },
      { es: 'Trae una rodilla hacia el pecho.', en: 'Bring one knee toward your chest.' },
      {
        es: 'Cambia de pierna en el aire, como si corrieras contra el piso.',
        en: 'Switch legs in the air, as if running against the floor.',
      },
    ],
    faults: [
      {
        fault: { es: 'La cadera brinca con cada cambio.', en: 'Your hips bounce with each switch.' },
        correction: {
          es: 'Mantenla a la altura de los hombros y pasa los pies a ras del suelo.',
          en: 'Keep them at shoulder height and skim your feet along the ground.',
        },
      },
      {
        fault: {
          es: 'Das pataditas sin acercar la rodilla.',
          en: 'You make little kicks without bringing the knee in.',
        },
        correction: {
          es: 'Ve menos rápido y llévala hasta entre los codos.',
          en: 'Go less fast and take it all the way between your elbows.',
        },
      },
    ],
    scaling: [
      {
        es: 'Sube las manos a un cajón y cambia de pierna caminando.',
        en: 'Put your hands on a box and switch legs at a walk.',
      },
      {
        movementId: 'high-knee',
        es: 'El mismo trabajo de piernas sin apoyar las muñecas.',
        en: 'The same leg work with no weight on your wrists.',
      },
    ],
  },
  'glute-bridge': {
    steps: [
      {
        es: 'Acuéstate con las rodillas dobladas y los talones cerca de los glúteos.',
        en: 'Lie with your knees bent and your heels near your glutes.',
      },
      {
        es: 'Empuja con los talones y sube la cadera hasta alinearla con el torso.',
        en: 'Push through your heels and lift your hips in line with your torso.',
      },
      {
        es: 'Aprieta arriba un segundo y baja sin dejarte caer.',
        en: 'Squeeze for a second at the top and lower without dropping.',
      },
    ],
    faults: [
      {
        fault: { es: 'Lo sientes en la espalda baja.', en: 'You feel it in your lower back.' },
        correction: {
          es: 'Mete la pelvis antes de subir y no busques tanta altura.',
          en: 'Tuck your pelvis before lifting and do not chase height.',
        },
      },
      {
        fault: { es: 'Se te acalambra la parte de atrás del muslo.', en: 'Your hamstrings cramp.' },
        correction: { es: 'Acerca más los pies al cuerpo.', en: 'Bring your feet closer to your body.' },
      },
    ],
    scaling: [
      {
        es: 'Sube a media altura, ayudándote con los brazos en el piso.',
        en: 'Lift halfway, helping with your arms on the floor.',
      },
      {
        movementId: 'bird-dog',
        es: 'Activa un glúteo a la vez en cuatro puntos.',
        en: 'Works one glute at a time on all fours.',
      },
    ],
  },
  superman: {
    steps: [
      {
        es: 'Acuéstate boca abajo con los brazos estirados al frente.',
        en: 'Lie face down with your arms stretched ahead.',
      },
      {
        es: 'Despega pecho, brazos y piernas apretando los glúteos.',
        en: 'Lift your chest, arms and legs by squeezing your glutes.',
      },
      { es: 'Sostén, mécete o baja, según pida el pizarrón.', en: 'Hold, rock or lower, as the board asks.' },
    ],
    faults: [
      {
        fault: { es: 'Echas la cabeza hacia atrás.', en: 'You throw your head back.' },
        correction: {
          es: 'Mira el piso y deja las orejas entre los brazos.',
          en: 'Look at the floor and keep your ears between your arms.',
        },
      },
      {
        fault: {
          es: 'Doblas las rodillas para subir los pies.',
          en: 'You bend your knees to raise your feet.',
        },
        correction: {
          es: 'Piensa en hacerte largo y levanta desde los muslos.',
          en: 'Think of getting long and lift from your thighs.',
        },
      },
    ],
    scaling: [
      {
        es: 'Lleva los brazos a los costados y levanta solo el pecho.',
        en: 'Put your arms by your sides and lift only your chest.',
      },
      {
        movementId: 'bird-dog',
        es: 'Fortalece la espalda sin arquearla.',
        en: 'Strengthens your back without arching it.',
      },
    ],
  },
  'hip-extension': {
    steps: [
      {
        es: 'Colócate boca abajo en el GHD con los muslos en el cojín y la cadera libre.',
        en: 'Lie face down on the GHD with your thighs on the pad and your hips free.',
      },
      {
        es: 'Baja el torso con la espalda recta, doblando solo la cadera.',
        en: 'Lower your torso with a flat back, bending only at the hips.',
      },
      {
        es: 'Sube con los glúteos hasta quedar horizontal.',
        en: 'Lift with your glutes until you are horizontal.',
      },
    ],
    faults: [
      {
        fault: { es: 'El cojín te estorba y te encorvas.', en: 'The pad blocks you and you round over.' },
        correction: {
          es: 'Acerca los rodillos hasta que la pelvis quede por delante de él.',
          en: 'Move the foot pads closer until your pelvis is in front of it.',
        },
      },
      {
        fault: { es: 'Subes de latigazo y te pasas de la línea.', en: 'You whip up and overshoot the line.' },
        correction: {
          es: 'Detente un segundo cuando hombros y talones estén a nivel.',
          en: 'Stop for a second when your shoulders and heels are level.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'good-morning',
        es: 'La misma flexión de cadera, de pie y con PVC.',
        en: 'The same hinge, standing and with a PVC pipe.',
      },
      {
        movementId: 'glute-bridge',
        es: 'No necesitas máquina ni quedar de cabeza.',
        en: 'Needs no machine and no hanging head down.',
      },
    ],
  },
  'back-extension': {
    steps: [
      {
        es: 'Ajusta el GHD para que la pelvis quede apoyada sobre el cojín.',
        en: 'Set the GHD so that your pelvis rests on the pad.',
      },
      {
        es: 'Mete la barbilla y enrolla la espalda hacia abajo, vértebra por vértebra.',
        en: 'Tuck your chin and curl your spine down, one vertebra at a time.',
      },
      {
        es: 'Desenróllala desde la cintura hasta la cabeza.',
        en: 'Uncurl it from your lower back to your head.',
      },
    ],
    faults: [
      {
        fault: { es: 'Lo haces rápido y con rebote.', en: 'You do it fast and with a bounce.' },
        correction: {
          es: 'Cuenta tres segundos de ida y tres de vuelta.',
          en: 'Count three seconds down and three back.',
        },
      },
      {
        fault: {
          es: 'Se mueve la cadera en lugar de la columna.',
          en: 'Your hips move instead of your spine.',
        },
        correction: {
          es: 'Aleja los rodillos hasta que la pelvis quede fija.',
          en: 'Move the foot pads away until your pelvis is pinned.',
        },
      },
    ],
    scaling: [
      { movementId: 'superman', es: 'Un recorrido corto y en el piso.', en: 'A short range, on the floor.' },
      {
        movementId: 'cat-cow',
        es: 'Aprende a mover la columna por partes y sin carga.',
        en: 'Learn to move your spine in segments with no load.',
      },
    ],
  },
};
