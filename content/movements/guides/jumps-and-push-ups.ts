import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const JUMPS_AND_PUSH_UPS_GUIDES: GuidesByMovementId = {
  'box-jump': {
    steps: [
      {
        es: 'Párate a medio paso del cajón, con los pies bajo la cadera.',
        en: 'Stand half a step from the box with your feet under your hips.',
      },
      { es: 'Lanza los brazos y salta con los dos pies.', en: 'Swing your arms and jump off both feet.' },
      {
        es: 'Cae suave con toda la planta y estírate arriba.',
        en: 'Land softly on your whole feet and stand tall on top.',
      },
      {
        es: 'Baja caminando para cuidar los tendones de Aquiles.',
        en: 'Step down to spare your Achilles tendons.',
      },
    ],
    faults: [
      {
        fault: { es: 'Rozas la orilla cuando te cansas.', en: 'You clip the edge when you tire.' },
        correction: {
          es: 'Acomódate antes de cada salto y sube bien las rodillas.',
          en: 'Reset before each jump and pull your knees well up.',
        },
      },
      {
        fault: { es: 'Te bajas sin abrir la cadera.', en: 'You get down without opening your hips.' },
        correction: {
          es: 'Mira al frente desde arriba antes de dar el paso.',
          en: 'Look straight ahead from the top before stepping off.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-step-up',
        es: 'La misma altura sin salto ni riesgo para las espinillas.',
        en: 'The same height with no jump and no risk to your shins.',
      },
      {
        es: 'Salta a uno o dos discos y agrega altura poco a poco.',
        en: 'Jump onto one or two plates and add height gradually.',
      },
    ],
  },
  'box-jump-over': {
    steps: [
      {
        es: 'Salta al cajón con los dos pies, de frente o de lado.',
        en: 'Jump onto the box with both feet, facing it or sideways.',
      },
      {
        es: 'Quédate abajo y cruza la tapa con un paso o un giro.',
        en: 'Stay low and cross the top with a step or a pivot.',
      },
      {
        es: 'Baja por el lado opuesto para completar la repetición.',
        en: 'Come down on the opposite side to complete the rep.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te paras por completo encima y pierdes tiempo.',
          en: 'You stand fully on top and lose time.',
        },
        correction: {
          es: 'Pasa como si hubiera un techo bajo.',
          en: 'Cross as if there were a low ceiling.',
        },
      },
      {
        fault: {
          es: 'Caes lejos y tienes que acercarte otra vez.',
          en: 'You land far away and have to walk back in.',
        },
        correction: {
          es: 'Baja pegado al cajón, ya volteando hacia él.',
          en: 'Step down close to the box, already turning toward it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-step-over',
        es: 'Cruza caminando y mantén un ritmo constante.',
        en: 'Walk across and keep a steady pace.',
      },
      { es: 'Brinca sobre una pila baja de discos.', en: 'Hop across a low stack of plates.' },
    ],
  },
  'broad-jump': {
    steps: [
      {
        es: 'Con los pies parejos, echa brazos y cadera hacia atrás.',
        en: 'With your feet level, swing your arms and hips back.',
      },
      { es: 'Lánzate al frente estirando todo el cuerpo.', en: 'Launch forward, extending your whole body.' },
      {
        es: 'Adelanta los pies y cae con los dos en media sentadilla.',
        en: 'Bring your feet through and land on both in a half squat.',
      },
    ],
    faults: [
      {
        fault: { es: 'Saltas hacia arriba y avanzas poco.', en: 'You jump up and gain little ground.' },
        correction: {
          es: 'Déjate ir un poco al frente antes de empujar.',
          en: 'Let yourself tip forward a little before you push.',
        },
      },
      {
        fault: {
          es: 'Aterrizas de puntas y te vas de boca.',
          en: 'You land on your toes and pitch forward.',
        },
        correction: {
          es: 'Recibe con el pie completo y la cadera atrás.',
          en: 'Take the landing on your whole foot with your hips back.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'jump-squat',
        es: 'Salta en tu lugar para no tener que frenar el avance.',
        en: 'Jump in place so that there is no forward speed to stop.',
      },
      {
        movementId: 'walking-lunge',
        es: 'Cubre los metros sin impacto.',
        en: 'Covers the meters with no impact.',
      },
    ],
  },
  'push-up': {
    steps: [
      {
        es: 'Ponte en plancha con las manos bajo los hombros.',
        en: 'Get into a plank with your hands under your shoulders.',
      },
      {
        es: 'Baja con los codos hacia atrás hasta tocar el piso con el pecho.',
        en: 'Lower with your elbows pointing back until your chest touches the floor.',
      },
      {
        es: 'Empuja hasta estirar los brazos, con el cuerpo como tabla.',
        en: 'Press to straight arms with your body stiff as a board.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La cadera llega al piso antes que el pecho.',
          en: 'Your hips reach the floor before your chest.',
        },
        correction: {
          es: 'Aprieta abdomen y glúteos antes de empezar a bajar.',
          en: 'Tighten your abs and glutes before you start down.',
        },
      },
      {
        fault: { es: 'Los codos forman una T con el cuerpo.', en: 'Your elbows make a T with your body.' },
        correction: { es: 'Ciérralos hasta dibujar una flecha.', en: 'Tuck them until they draw an arrow.' },
      },
    ],
    scaling: [
      {
        es: 'Pon las manos en un cajón: entre más alto, más fácil.',
        en: 'Put your hands on a box: the higher, the easier.',
      },
      {
        es: 'Apoya las rodillas y mantén la línea de ahí a la cabeza.',
        en: 'Rest on your knees and keep a line from there to your head.',
      },
    ],
  },
  'hand-release-push-up': {
    steps: [
      {
        es: 'Desde la plancha, baja hasta quedar acostado.',
        en: 'From a plank, lower until you are lying down.',
      },
      {
        es: 'Despega las dos manos del piso un instante.',
        en: 'Lift both hands off the floor for an instant.',
      },
      {
        es: 'Plántalas junto al pecho y sube todo el cuerpo a la vez.',
        en: 'Plant them beside your chest and raise your whole body at once.',
      },
    ],
    faults: [
      {
        fault: { es: 'Subes como gusano, primero el pecho.', en: 'You worm up, chest first.' },
        correction: {
          es: 'Tensa las piernas y despega los muslos junto con los hombros.',
          en: 'Tense your legs and lift your thighs together with your shoulders.',
        },
      },
      {
        fault: { es: 'Levantas los pies al soltar las manos.', en: 'Your feet lift when your hands do.' },
        correction: {
          es: 'Deja las puntas clavadas y junta solo las escápulas.',
          en: 'Keep your toes dug in and only squeeze your shoulder blades.',
        },
      },
    ],
    scaling: [
      {
        es: 'Baja en plancha completa y sube con las rodillas apoyadas.',
        en: 'Lower in a full plank and press up from your knees.',
      },
      {
        movementId: 'push-up',
        es: 'Inclinadas sobre un banco, sin la pausa en el piso.',
        en: 'On an incline against a bench, without the pause on the floor.',
      },
    ],
  },
  'bear-crawl': {
    steps: [
      {
        es: 'Ponte en cuatro puntos y despega las rodillas unos centímetros.',
        en: 'Get on all fours and lift your knees a couple of inches.',
      },
      {
        es: 'Avanza una mano y el pie contrario al mismo tiempo.',
        en: 'Move one hand and the opposite foot at the same time.',
      },
      {
        es: 'Sigue con pasos cortos y la espalda como mesa.',
        en: 'Continue in short steps with your back like a table.',
      },
    ],
    faults: [
      {
        fault: { es: 'La cadera se menea a los lados.', en: 'Your hips wag from side to side.' },
        correction: {
          es: 'Imagina un vaso de agua sobre la espalda baja.',
          en: 'Imagine a glass of water on your lower back.',
        },
      },
      {
        fault: {
          es: 'Mueves la mano y el pie del mismo lado.',
          en: 'You move the hand and foot on the same side.',
        },
        correction: {
          es: 'Detente y reinicia lento hasta recuperar el cruce.',
          en: 'Stop and restart slowly until the cross pattern returns.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'bird-dog',
        es: 'Practica la coordinación cruzada sin desplazarte.',
        en: 'Practice the cross pattern without traveling.',
      },
      { es: 'Gatea con las rodillas sobre un tapete.', en: 'Crawl with your knees on a mat.' },
    ],
  },
};
