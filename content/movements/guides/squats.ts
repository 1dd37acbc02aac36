import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const SQUATS_GUIDES: GuidesByMovementId = {
  'air-squat': {
    steps: [
      {
        es: 'Párate con los pies al ancho de los hombros y las puntas un poco abiertas.',
        en: 'Stand with your feet shoulder-width apart and your toes slightly out.',
      },
      {
        es: 'Lleva la cadera atrás y abajo, con el pecho levantado.',
        en: 'Send your hips back and down with your chest lifted.',
      },
      {
        es: 'Llega más abajo que las rodillas y sube hasta estirarte por completo.',
        en: 'Get lower than your knees and rise until you are fully straight.',
      },
    ],
    faults: [
      {
        fault: { es: 'Los talones se despegan del piso.', en: 'Your heels come off the floor.' },
        correction: {
          es: 'Abre un poco más los pies y siéntate hacia atrás.',
          en: 'Widen your feet a little and sit back.',
        },
      },
      {
        fault: {
          es: 'No terminas de pararte por ir rápido.',
          en: 'You do not stand all the way because you are rushing.',
        },
        correction: {
          es: 'Aprieta los glúteos arriba en cada repetición.',
          en: 'Squeeze your glutes at the top of every rep.',
        },
      },
    ],
    scaling: [
      {
        es: 'Siéntate en un cajón y levántate sin usar las manos.',
        en: 'Sit on a box and stand without using your hands.',
      },
      {
        es: 'Sujétate de un poste para bajar con confianza.',
        en: 'Hold on to a post to descend with confidence.',
      },
    ],
  },
  'jump-squat': {
    steps: [
      {
        es: 'Baja a sentadilla con el peso repartido en todo el pie.',
        en: 'Squat with your weight spread over your whole foot.',
      },
      {
        es: 'Sube tan fuerte que despegues del piso con el cuerpo estirado.',
        en: 'Rise so hard that you leave the floor with your body straight.',
      },
      {
        es: 'Aterriza suave y sigue directo a la próxima.',
        en: 'Land softly and flow straight into the next one.',
      },
    ],
    faults: [
      {
        fault: { es: 'Caes con las piernas rígidas.', en: 'You land on rigid legs.' },
        correction: {
          es: 'Dobla las rodillas al tocar, procurando no hacer ruido.',
          en: 'Bend your knees on contact and try to make no sound.',
        },
      },
      {
        fault: { es: 'Las rodillas chocan al despegar.', en: 'Your knees knock together on takeoff.' },
        correction: {
          es: 'Salta menos alto y mantenlas sobre los pies.',
          en: 'Jump lower and keep them over your feet.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'air-squat',
        es: 'Sube rápido y termina de puntas, sin impacto.',
        en: 'Rise fast and finish on your toes, with no impact.',
      },
      {
        es: 'Salta desde media sentadilla y acomódate entre repeticiones.',
        en: 'Jump from a half squat and reset between reps.',
      },
    ],
  },
  pistol: {
    steps: [
      {
        es: 'Párate en un pie y estira la otra pierna al frente.',
        en: 'Stand on one foot and extend the other leg in front.',
      },
      {
        es: 'Baja con los brazos adelante hasta que la cadera pase la rodilla.',
        en: 'Lower with your arms forward until your hip passes your knee.',
      },
      {
        es: 'Sube por completo sin que el pie libre toque el piso.',
        en: 'Stand all the way without letting your free foot touch the floor.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te vas de espaldas en el fondo.', en: 'You topple backward at the bottom.' },
        correction: {
          es: 'Adelanta más el pecho o sostén un disco ligero como contrapeso.',
          en: 'Reach your chest farther forward or hold a light plate as a counterweight.',
        },
      },
      {
        fault: { es: 'La rodilla de apoyo se va hacia adentro.', en: 'Your standing knee dives inward.' },
        correction: {
          es: 'Alinéala con el segundo dedo del pie y reduce la profundidad.',
          en: 'Line it up with your second toe and reduce the depth.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-pistol',
        es: 'El cajón marca una profundidad que sí controlas.',
        en: 'The box sets a depth that you can control.',
      },
      {
        movementId: 'assisted-pistol',
        es: 'Llega hasta el fondo con ayuda de los brazos.',
        en: 'Reach the bottom with help from your arms.',
      },
    ],
  },
  'cossack-squat': {
    steps: [
      {
        es: 'Abre las piernas al doble del ancho de los hombros.',
        en: 'Set your legs twice as wide as your shoulders.',
      },
      {
        es: 'Siéntate sobre un lado y deja la otra pierna recta, con la punta hacia arriba.',
        en: 'Sit onto one side and leave the other leg straight with its toes up.',
      },
      {
        es: 'Empuja para volver al centro y baja hacia el lado contrario.',
        en: 'Push back to the middle and sink to the opposite side.',
      },
    ],
    faults: [
      {
        fault: { es: 'Se levanta el talón de la pierna doblada.', en: 'The heel of your bent leg lifts.' },
        correction: {
          es: 'Quédate más arriba, donde todavía pises completo.',
          en: 'Stay higher, where your whole foot is still down.',
        },
      },
      {
        fault: { es: 'Te desplomas sobre la rodilla.', en: 'You collapse over your knee.' },
        correction: {
          es: 'Estira los brazos al frente y alarga la espalda.',
          en: 'Reach your arms forward and lengthen your back.',
        },
      },
    ],
    scaling: [
      {
        es: 'Agárrate del rack y deja que los brazos te equilibren.',
        en: 'Hold the rig and let your arms balance you.',
      },
      {
        movementId: 'lunge',
        es: 'Trabaja una pierna a la vez sin estirar tanto la ingle.',
        en: 'Works one leg at a time with less stretch on the groin.',
      },
    ],
  },
  'squat-hold': {
    steps: [
      {
        es: 'Baja a tu sentadilla más profunda con los pies planos.',
        en: 'Sink into your deepest squat with flat feet.',
      },
      { es: 'Abre las rodillas y levanta el pecho.', en: 'Spread your knees and lift your chest.' },
      {
        es: 'Quédate ahí el tiempo indicado, respirando lento.',
        en: 'Stay there for the set time, breathing slowly.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te relajas hasta quedar hecho bolita.',
          en: 'You relax until you are curled into a ball.',
        },
        correction: {
          es: 'Sube un par de centímetros y vuelve a tensar la espalda.',
          en: 'Come up an inch and tighten your back again.',
        },
      },
      {
        fault: { es: 'Los arcos de los pies se vencen.', en: 'The arches of your feet collapse.' },
        correction: {
          es: 'Presiona el piso con el talón, el dedo gordo y el chiquito.',
          en: 'Press the floor with your heel, big toe and little toe.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'wall-sit',
        es: 'La pared sostiene tu espalda y tú eliges la altura.',
        en: 'The wall supports your back and you choose the height.',
      },
      {
        es: 'Eleva los talones en un disco y sujétate de algo firme.',
        en: 'Raise your heels on a plate and hold something solid.',
      },
    ],
  },
  'wall-sit': {
    steps: [
      {
        es: 'Recarga la espalda en la pared y adelanta los pies dos pasos cortos.',
        en: 'Lean your back on the wall and walk your feet out two short steps.',
      },
      {
        es: 'Resbala hasta que los muslos queden paralelos al piso.',
        en: 'Slide down until your thighs are parallel to the floor.',
      },
      { es: 'Aguanta con las rodillas sobre los tobillos.', en: 'Hold with your knees over your ankles.' },
    ],
    faults: [
      {
        fault: { es: 'Te apoyas con las manos en las piernas.', en: 'You prop your hands on your legs.' },
        correction: {
          es: 'Crúzalas sobre el pecho o déjalas colgar.',
          en: 'Cross them over your chest or let them hang.',
        },
      },
      {
        fault: { es: 'Vas subiendo conforme arde.', en: 'You inch upward as it burns.' },
        correction: {
          es: 'Ponte un balón en los muslos y no dejes que ruede.',
          en: 'Put a ball on your thighs and do not let it roll.',
        },
      },
    ],
    scaling: [
      {
        es: 'Quédate a media altura, con menos flexión de rodilla.',
        en: 'Stay halfway down, with less knee bend.',
      },
      {
        es: 'Divide el tiempo en bloques de quince segundos.',
        en: 'Split the time into blocks of fifteen seconds.',
      },
    ],
  },
};
