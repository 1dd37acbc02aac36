import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const DUMBBELL_STRENGTH_GUIDES: GuidesByMovementId = {
  'dumbbell-deadlift': {
    steps: [
      {
        es: 'Párate con una mancuerna a cada costado y los pies bajo la cadera.',
        en: 'Stand with a dumbbell at each side and your feet under your hips.',
      },
      {
        es: 'Flexiona cadera y rodillas hasta tocar el piso con una cabeza de cada una.',
        en: 'Bend your hips and knees until one head of each touches the floor.',
      },
      {
        es: 'Levántate con la espalda plana hasta quedar erguido.',
        en: 'Rise with a flat back until you are upright.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Dejas caer los hombros para alcanzar el piso.',
          en: 'You slump your shoulders to reach the floor.',
        },
        correction: {
          es: 'Dobla más las rodillas, porque quedan más abajo que una barra.',
          en: 'Bend your knees more, since they sit lower than a barbell.',
        },
      },
      {
        fault: {
          es: 'Las mancuernas se van delante de los pies.',
          en: 'The dumbbells wander in front of your feet.',
        },
        correction: {
          es: 'Bájalas junto a los tobillos, con los brazos verticales.',
          en: 'Lower them beside your ankles with vertical arms.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'kettlebell-deadlift',
        es: 'El asa queda más alta y no tienes que bajar tanto.',
        en: 'The handle is higher, so you need not go as low.',
      },
      { es: 'Llega solo a media espinilla.', en: 'Go only as far as mid-shin.' },
    ],
  },
  'dumbbell-bench-press': {
    steps: [
      {
        es: 'Siéntate con las mancuernas en los muslos y recuéstate llevándolas al pecho.',
        en: 'Sit with the dumbbells on your thighs and lie back, bringing them to your chest.',
      },
      {
        es: 'Empújalas hasta estirar los brazos, con los pies en el piso.',
        en: 'Press them to straight arms with your feet on the floor.',
      },
      {
        es: 'Bájalas despacio a los lados del pecho con los antebrazos verticales.',
        en: 'Lower them slowly to the sides of your chest with vertical forearms.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las muñecas se doblan hacia atrás.', en: 'Your wrists bend backward.' },
        correction: {
          es: 'Apunta los nudillos al techo y aprieta el mango.',
          en: 'Point your knuckles at the ceiling and squeeze the handle.',
        },
      },
      {
        fault: {
          es: 'Las avientas a los lados al terminar.',
          en: 'You fling them to the sides when you finish.',
        },
        correction: {
          es: 'Tráelas a los muslos y siéntate con ellas.',
          en: 'Bring them to your thighs and sit up with them.',
        },
      },
    ],
    scaling: [
      {
        es: 'Acuéstate en el piso para limitar el recorrido del hombro.',
        en: 'Lie on the floor to limit the range at the shoulder.',
      },
      {
        movementId: 'push-up',
        es: 'Sirve igual cuando no hay banco libre.',
        en: 'Works just as well when no bench is free.',
      },
    ],
  },
  'dumbbell-lunge': {
    steps: [
      {
        es: 'Deja colgar una mancuerna en cada mano, con los hombros atrás.',
        en: 'Let a dumbbell hang in each hand with your shoulders back.',
      },
      {
        es: 'Da un paso y baja la rodilla trasera hasta tocar suave.',
        en: 'Take a step and lower your rear knee to a soft touch.',
      },
      {
        es: 'Levántate con la pierna delantera y alterna, en tu lugar o avanzando.',
        en: 'Stand on your front leg and alternate, in place or walking.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Las mancuernas se columpian y te jalan.',
          en: 'The dumbbells swing and pull you around.',
        },
        correction: {
          es: 'Ve más despacio y mantenlas junto a la cadera.',
          en: 'Slow down and keep them next to your hips.',
        },
      },
      {
        fault: { es: 'El pecho se acuesta sobre el muslo.', en: 'Your chest lies down on your thigh.' },
        correction: {
          es: 'Fija la vista al frente y baja como elevador.',
          en: 'Fix your eyes ahead and go down like an elevator.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'walking-lunge',
        es: 'Suelta el peso y conserva la distancia.',
        en: 'Drop the weight and keep the distance.',
      },
      { es: 'Abraza una sola mancuerna contra el pecho.', en: 'Hug a single dumbbell against your chest.' },
    ],
  },
  'dumbbell-squat': {
    steps: [
      {
        es: 'Sube las mancuernas a los hombros sin soltar los mangos.',
        en: 'Bring the dumbbells to your shoulders and keep hold of the handles.',
      },
      {
        es: 'Baja con las rodillas hacia afuera hasta pasar la paralela.',
        en: 'Descend with your knees out until you pass parallel.',
      },
      {
        es: 'Vuelve arriba con el pecho alto y extiende bien la cadera.',
        en: 'Come back up with a tall chest and open your hips fully.',
      },
    ],
    faults: [
      {
        fault: { es: 'Las mancuernas resbalan hacia el frente.', en: 'The dumbbells slide forward.' },
        correction: {
          es: 'Levanta los codos y apoya la cabeza trasera en el hombro.',
          en: 'Raise your elbows and rest the rear head on your shoulder.',
        },
      },
      {
        fault: { es: 'Recortas la bajada al cansarte.', en: 'You cut the depth as you tire.' },
        correction: {
          es: 'Pon un balón detrás y tócalo en cada repetición.',
          en: 'Put a ball behind you and touch it on every rep.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'goblet-squat',
        es: 'La mitad de la carga, sostenida con las dos manos.',
        en: 'Half the load, held in both hands.',
      },
      {
        movementId: 'air-squat',
        es: 'Consigue primero la profundidad sin peso.',
        en: 'Get the depth first with no weight.',
      },
    ],
  },
  'dumbbell-row': {
    steps: [
      {
        es: 'Apoya una mano en un banco o en la rodilla; si dice renegade, ponte en plancha.',
        en: 'Brace one hand on a bench or your knee; if it says renegade, get into a plank.',
      },
      {
        es: 'Jala la mancuerna hacia la cadera con el codo cerca del cuerpo.',
        en: 'Pull the dumbbell toward your hip with your elbow near your body.',
      },
      {
        es: 'Déjala bajar hasta estirar el brazo, con la espalda plana.',
        en: 'Let it down to a straight arm, keeping your back flat.',
      },
    ],
    faults: [
      {
        fault: { es: 'Giras el torso para subirla.', en: 'You rotate your torso to lift it.' },
        correction: {
          es: 'Mantén los dos hombros viendo al piso.',
          en: 'Keep both shoulders facing the floor.',
        },
      },
      {
        fault: { es: 'Jalas hacia el cuello.', en: 'You pull toward your neck.' },
        correction: {
          es: 'Dirige la mano a la bolsa del short.',
          en: 'Aim your hand at the pocket of your shorts.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'ring-row',
        es: 'Jala con los dos brazos y sin inclinarte al frente.',
        en: 'Pull with both arms and without bending forward.',
      },
      {
        es: 'Recarga el pecho en un banco inclinado y usa menos peso.',
        en: 'Rest your chest on an incline bench and use less weight.',
      },
    ],
  },
  'overhead-carry': {
    steps: [
      {
        es: 'Sube el peso y bloquea el codo junto a la oreja.',
        en: 'Get the weight up and lock your elbow beside your ear.',
      },
      {
        es: 'Camina con pasos cortos, empujando siempre hacia el techo.',
        en: 'Walk with short steps, always pushing toward the ceiling.',
      },
      {
        es: 'Al llegar, bájalo primero al hombro y luego al piso.',
        en: 'At the end, lower it to your shoulder first and then to the floor.',
      },
    ],
    faults: [
      {
        fault: { es: 'El brazo se va cayendo al frente.', en: 'Your arm sags forward.' },
        correction: {
          es: 'Detente, descansa y vuelve a colocarlo sobre el hombro.',
          en: 'Stop, rest and set it over your shoulder again.',
        },
      },
      {
        fault: { es: 'Caminas mirando el peso.', en: 'You walk looking up at the weight.' },
        correction: {
          es: 'Ve hacia donde vas, con las costillas abajo.',
          en: 'Look where you are going, with your ribs down.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'front-rack-carry',
        es: 'Lleva la carga a la altura de los hombros.',
        en: 'Carry the load at shoulder height.',
      },
      {
        movementId: 'farmers-carry',
        es: 'No necesita nada de movilidad de hombro.',
        en: 'Needs no shoulder mobility at all.',
      },
    ],
  },
};
