import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const UPPER_BODY_MOBILITY_GUIDES: GuidesByMovementId = {
  inchworm: {
    steps: [
      {
        es: 'De pie, dóblate y apoya las manos cerca de los pies.',
        en: 'From standing, fold over and put your hands near your feet.',
      },
      { es: 'Camina con ellas hasta llegar a plancha.', en: 'Walk them out until you reach a plank.' },
      {
        es: 'Regrésalas subiendo la cadera y enderézate.',
        en: 'Walk them back as your hips rise, and straighten up.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te pasas de la plancha y se vence la cintura.',
          en: 'You go past the plank and your lower back gives.',
        },
        correction: {
          es: 'Para cuando las manos queden bajo los hombros.',
          en: 'Stop when your hands are under your shoulders.',
        },
      },
      {
        fault: { es: 'Das manotazos largos y te ladeas.', en: 'You take long slaps and sway.' },
        correction: { es: 'Avanza de palmo en palmo.', en: 'Advance one hand-length at a time.' },
      },
    ],
    scaling: [
      {
        es: 'Dobla las rodillas lo necesario para alcanzar el piso.',
        en: 'Bend your knees as much as you need to reach the floor.',
      },
      {
        movementId: 'down-dog',
        es: 'Estira lo mismo sin desplazar las manos.',
        en: 'Stretches the same areas without moving your hands.',
      },
    ],
  },
  'scapular-push-up': {
    steps: [
      {
        es: 'Ponte en plancha alta con los codos bloqueados.',
        en: 'Get into a high plank with locked elbows.',
      },
      {
        es: 'Deja que el pecho baje un poco mientras se juntan las escápulas.',
        en: 'Let your chest sink a little as your shoulder blades come together.',
      },
      {
        es: 'Empuja el piso hasta separarlas todo lo posible.',
        en: 'Push the floor until they are as far apart as possible.',
      },
    ],
    faults: [
      {
        fault: { es: 'Lo conviertes en media lagartija.', en: 'You turn it into half a push-up.' },
        correction: {
          es: 'Acepta un recorrido de pocos centímetros con los brazos rectos.',
          en: 'Accept a range of a couple of inches with straight arms.',
        },
      },
      {
        fault: {
          es: 'Cabeceas en vez de mover los hombros.',
          en: 'You nod instead of moving your shoulders.',
        },
        correction: {
          es: 'Fija la vista entre las manos y mueve el esternón.',
          en: 'Fix your eyes between your hands and move your breastbone.',
        },
      },
    ],
    scaling: [
      { es: 'Hazla de pie, con las manos en la pared.', en: 'Do it standing, with your hands on the wall.' },
      {
        movementId: 'cat-cow',
        es: 'Siente las escápulas con las rodillas apoyadas.',
        en: 'Feel your shoulder blades with your knees down.',
      },
    ],
  },
  'pvc-pass-through': {
    steps: [
      {
        es: 'Toma el PVC frente a los muslos con las manos muy abiertas.',
        en: 'Hold the PVC pipe in front of your thighs with very wide hands.',
      },
      {
        es: 'Pásalo sobre la cabeza hasta la espalda baja con los codos rectos.',
        en: 'Pass it over your head to your lower back with straight elbows.',
      },
      {
        es: 'Tráelo de vuelta y cierra un dedo el agarre si fue fácil.',
        en: 'Bring it back and narrow your grip by a finger if it was easy.',
      },
    ],
    faults: [
      {
        fault: { es: 'Doblas un codo para que pase.', en: 'You bend one elbow to get it around.' },
        correction: {
          es: 'Separa más las manos hasta que gire parejo.',
          en: 'Spread your hands until it goes around evenly.',
        },
      },
      {
        fault: {
          es: 'Sacas la panza cuando el tubo va atrás.',
          en: 'Your belly pushes out as the pipe goes back.',
        },
        correction: {
          es: 'Aprieta los glúteos para que solo se muevan los hombros.',
          en: 'Squeeze your glutes so that only your shoulders move.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa una liga, que cede en el punto más apretado.',
        en: 'Use a band, which gives at the tightest point.',
      },
      {
        movementId: 'arm-circle',
        es: 'Cada hombro se mueve dentro de su propio rango.',
        en: 'Each shoulder moves within its own range.',
      },
    ],
  },
  'band-pull-apart': {
    steps: [
      {
        es: 'Sostén una liga delgada al frente, a la altura del pecho.',
        en: 'Hold a thin band in front of you at chest height.',
      },
      {
        es: 'Abre los brazos rectos hasta que te toque el esternón.',
        en: 'Open your straight arms until it touches your breastbone.',
      },
      {
        es: 'Ciérralos despacio sin que pierda tensión.',
        en: 'Close them slowly without letting it go slack.',
      },
    ],
    faults: [
      {
        fault: { es: 'Encoges el cuello al abrir.', en: 'You hunch your neck as you open.' },
        correction: {
          es: 'Baja los hombros y piensa en alargar los brazos.',
          en: 'Drop your shoulders and think of lengthening your arms.',
        },
      },
      {
        fault: { es: 'La liga te regresa de golpe.', en: 'The band snaps you back.' },
        correction: {
          es: 'Resiste la vuelta contando hasta dos.',
          en: 'Resist the return for a count of two.',
        },
      },
    ],
    scaling: [
      {
        es: 'Toma la liga más abierta para que jale menos.',
        en: 'Hold the band wider so that it pulls less.',
      },
      {
        movementId: 'scapular-push-up',
        es: 'Despierta la espalda alta cuando no hay liga.',
        en: 'Wakes your upper back when there is no band.',
      },
    ],
  },
  'arm-circle': {
    steps: [
      {
        es: 'Párate derecho y abre los brazos en cruz.',
        en: 'Stand tall and hold your arms out to the sides.',
      },
      {
        es: 'Dibuja círculos pequeños y hazlos cada vez más grandes.',
        en: 'Draw small circles and make them bigger and bigger.',
      },
      { es: 'Cambia de sentido a la mitad del tiempo.', en: 'Reverse direction halfway through the time.' },
    ],
    faults: [
      {
        fault: { es: 'Giras a toda velocidad estando frío.', en: 'You spin at full speed while cold.' },
        correction: {
          es: 'Empieza lento y deja que el rango crezca solo.',
          en: 'Start slowly and let the range grow by itself.',
        },
      },
      {
        fault: { es: 'El torso se mece con los brazos.', en: 'Your torso sways with your arms.' },
        correction: {
          es: 'Planta los pies y deja quietas las costillas.',
          en: 'Plant your feet and keep your ribs still.',
        },
      },
    ],
    scaling: [
      {
        es: 'Pon los dedos en los hombros y gira los codos.',
        en: 'Put your fingers on your shoulders and circle your elbows.',
      },
      {
        es: 'Mueve un solo brazo, por debajo de donde moleste.',
        en: 'Move just one arm, below the point where it bothers you.',
      },
    ],
  },
  'wrist-rock': {
    steps: [
      {
        es: 'En cuatro puntos, apoya las palmas con los dedos bien abiertos.',
        en: 'On all fours, plant your palms with your fingers spread wide.',
      },
      {
        es: 'Lleva los hombros delante de las manos y regresa.',
        en: 'Take your shoulders past your hands and come back.',
      },
      {
        es: 'Repite con los dedos hacia los lados y luego hacia las rodillas.',
        en: 'Repeat with your fingers pointing sideways and then toward your knees.',
      },
    ],
    faults: [
      {
        fault: { es: 'Se despega la base de la palma.', en: 'The heel of your hand lifts.' },
        correction: { es: 'Avanza solo mientras siga pegada.', en: 'Go forward only while it stays down.' },
      },
      {
        fault: { es: 'Cargas tanto peso que duele.', en: 'You load so much weight that it hurts.' },
        correction: {
          es: 'Siéntate más hacia los talones hasta sentir solo un estirón.',
          en: 'Sit farther toward your heels until you feel only a stretch.',
        },
      },
    ],
    scaling: [
      { es: 'Hazlo de pie con las manos sobre un cajón.', en: 'Do it standing with your hands on a box.' },
      {
        es: 'Entrelaza los dedos y dibuja ochos con las muñecas.',
        en: 'Interlace your fingers and draw figure eights with your wrists.',
      },
    ],
  },
  'cat-cow': {
    steps: [
      {
        es: 'Colócate con las manos bajo los hombros y las rodillas bajo la cadera.',
        en: 'Set your hands under your shoulders and your knees under your hips.',
      },
      {
        es: 'Exhala y redondea la espalda mirando tu ombligo.',
        en: 'Exhale and round your back, looking at your navel.',
      },
      {
        es: 'Inhala, baja el abdomen y abre el pecho al frente.',
        en: 'Inhale, lower your belly and open your chest forward.',
      },
    ],
    faults: [
      {
        fault: { es: 'Solo mueves el cuello.', en: 'You move only your neck.' },
        correction: {
          es: 'Empieza desde la pelvis y deja la cabeza para el final.',
          en: 'Start from your pelvis and leave your head for last.',
        },
      },
      {
        fault: { es: 'Cambias de postura a las carreras.', en: 'You race between the shapes.' },
        correction: {
          es: 'Dale a cada una la duración de una respiración.',
          en: 'Give each one the length of a breath.',
        },
      },
    ],
    scaling: [
      {
        es: 'Hazlo sentado, con las manos en las rodillas.',
        en: 'Do it seated, with your hands on your knees.',
      },
      {
        es: 'Apóyate en los antebrazos si te duelen las muñecas.',
        en: 'Rest on your forearms if your wrists hurt.',
      },
    ],
  },
  'down-dog': {
    steps: [
      {
        es: 'Desde la plancha, sube la cadera hasta formar una V invertida.',
        en: 'From a plank, lift your hips into an upside-down V.',
      },
      {
        es: 'Empuja con las manos y lleva el pecho hacia los muslos.',
        en: 'Push with your hands and bring your chest toward your thighs.',
      },
      {
        es: 'Baja un talón y luego el otro, como pedaleando.',
        en: 'Lower one heel and then the other, as if pedaling.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Redondeas la espalda por bajar los talones.',
          en: 'You round your back to get your heels down.',
        },
        correction: {
          es: 'Dobla las rodillas y dale prioridad a la columna larga.',
          en: 'Bend your knees and put a long spine first.',
        },
      },
      {
        fault: {
          es: 'Los hombros se quedan encima de las muñecas.',
          en: 'Your shoulders stay over your wrists.',
        },
        correction: {
          es: 'Manda el peso atrás hasta alinear brazos y torso.',
          en: 'Send your weight back until your arms and torso line up.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'lat-stretch',
        es: 'Abre los hombros hincado y con menos peso en las manos.',
        en: 'Opens your shoulders kneeling, with less weight on your hands.',
      },
      {
        es: 'Apoya las manos en un banco en vez del piso.',
        en: 'Put your hands on a bench instead of the floor.',
      },
    ],
  },
  'lat-stretch': {
    steps: [
      {
        es: 'Híncate y estira los brazos al frente, en el piso o sobre un cajón.',
        en: 'Kneel and reach your arms forward, on the floor or on a box.',
      },
      {
        es: 'Lleva la cadera a los talones y hunde el pecho.',
        en: 'Take your hips toward your heels and sink your chest.',
      },
      {
        es: 'Respira hacia las costillas y camina las manos a cada lado.',
        en: 'Breathe into your ribs and walk your hands to each side.',
      },
    ],
    faults: [
      {
        fault: { es: 'El estirón se va a la cintura.', en: 'The stretch goes to your lower back.' },
        correction: {
          es: 'Redondéala un poco hasta sentirlo bajo las axilas.',
          en: 'Round it slightly until you feel it below your armpits.',
        },
      },
      {
        fault: {
          es: 'Sientes un pellizco arriba del hombro.',
          en: 'You feel a pinch on top of your shoulder.',
        },
        correction: {
          es: 'Separa las manos y gira los pulgares al techo.',
          en: 'Spread your hands and turn your thumbs to the ceiling.',
        },
      },
    ],
    scaling: [
      {
        es: 'De pie, agarra un poste y echa la cadera atrás.',
        en: 'Standing, hold a post and sit your hips back.',
      },
      {
        es: 'Estira un lado a la vez, con el otro antebrazo apoyado.',
        en: 'Stretch one side at a time with the other forearm down.',
      },
    ],
  },
  'elbow-rotation': {
    steps: [
      {
        es: 'Coloca una barra vacía al frente de los hombros.',
        en: 'Set an empty bar on the front of your shoulders.',
      },
      {
        es: 'Sube un codo lo más que puedas mientras el otro baja.',
        en: 'Lift one elbow as high as you can while the other drops.',
      },
      {
        es: 'Alterna con ritmo y termina subiendo los dos juntos.',
        en: 'Alternate in rhythm and finish by lifting both together.',
      },
    ],
    faults: [
      {
        fault: { es: 'Aprietas la barra con el puño.', en: 'You clench the bar in your fist.' },
        correction: {
          es: 'Abre la mano y déjala rodar a los dedos.',
          en: 'Open your hand and let it roll to your fingers.',
        },
      },
      {
        fault: { es: 'Subes el codo inclinándote hacia atrás.', en: 'You raise your elbow by leaning back.' },
        correction: {
          es: 'Quédate vertical aunque llegue más abajo.',
          en: 'Stay vertical even if it ends up lower.',
        },
      },
    ],
    scaling: [
      {
        es: 'Deja la barra en el rack y trabaja un brazo a la vez.',
        en: 'Leave the bar in the rack and work one arm at a time.',
      },
      {
        movementId: 'wrist-rock',
        es: 'Empieza por aquí si lo que te limita son las muñecas.',
        en: 'Start here if your wrists are the limit.',
      },
    ],
  },
};
