import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const BURPEES_GUIDES: GuidesByMovementId = {
  burpee: {
    steps: [
      {
        es: 'Pon las manos en el piso y avienta los pies hacia atrás.',
        en: 'Put your hands on the floor and kick your feet back.',
      },
      { es: 'Toca el suelo con el pecho y los muslos.', en: 'Touch your chest and thighs to the ground.' },
      {
        es: 'Empuja y regresa los pies junto a las manos.',
        en: 'Push up and bring your feet back beside your hands.',
      },
      {
        es: 'Salta con el cuerpo estirado y las manos sobre la cabeza.',
        en: 'Jump with your body straight and your hands over your head.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Regresas de puntas y en cuclillas.',
          en: 'You come up on your toes in a tight crouch.',
        },
        correction: {
          es: 'Cae con los pies planos y más abiertos que las manos.',
          en: 'Land with flat feet, wider than your hands.',
        },
      },
      {
        fault: { es: 'Sales a tope y luego te quedas tirado.', en: 'You start flat out and then lie there.' },
        correction: {
          es: 'Busca un ritmo parejo que te deje respirar en cada una.',
          en: 'Find an even pace that lets you breathe on each one.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'up-down',
        es: 'Llega solo a la plancha, sin bajar el pecho.',
        en: 'Go only to the plank, without lowering your chest.',
      },
      {
        es: 'Apoya las manos en un cajón y camina los pies.',
        en: 'Put your hands on a box and walk your feet.',
      },
    ],
  },
  'up-down': {
    steps: [
      {
        es: 'Agáchate y apoya las manos frente a los pies.',
        en: 'Crouch and plant your hands in front of your feet.',
      },
      { es: 'Brinca a plancha con los brazos estirados.', en: 'Hop back to a plank on straight arms.' },
      {
        es: 'Recoge los pies de un salto y párate derecho.',
        en: 'Hop your feet back in and stand up straight.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'La cintura rebota al caer en plancha.',
          en: 'Your lower back bounces as you land in the plank.',
        },
        correction: {
          es: 'Llega con el abdomen duro y la cadera un poco alta.',
          en: 'Arrive with hard abs and your hips a little high.',
        },
      },
      {
        fault: { es: 'Te quedas encorvado entre repeticiones.', en: 'You stay hunched between reps.' },
        correction: {
          es: 'Sube hasta tener los hombros sobre la cadera.',
          en: 'Rise until your shoulders are over your hips.',
        },
      },
    ],
    scaling: [
      {
        es: 'Lleva un pie atrás y luego el otro, sin brincar.',
        en: 'Step one foot back and then the other, with no hop.',
      },
      {
        movementId: 'mountain-climber',
        es: 'Sube el pulso sin agacharte y pararte a cada rato.',
        en: 'Raises your pulse without all the getting down and up.',
      },
    ],
  },
  'burpee-over-bar': {
    steps: [
      {
        es: 'Colócate de lado, paralelo a la barra cargada.',
        en: 'Stand sideways, parallel to the loaded bar.',
      },
      {
        es: 'Baja hasta tocar con el pecho y levántate junto a ella.',
        en: 'Drop until your chest touches and get up next to it.',
      },
      {
        es: 'Sáltala de costado con los dos pies y repite del otro lado.',
        en: 'Jump it sideways with both feet and repeat on the other side.',
      },
    ],
    faults: [
      {
        fault: { es: 'El segundo pie se atora en la barra.', en: 'Your trailing foot catches the bar.' },
        correction: { es: 'Levanta las dos rodillas a la vez.', en: 'Lift both knees at the same time.' },
      },
      {
        fault: { es: 'Saltas mucho más alto de lo necesario.', en: 'You jump much higher than you need to.' },
        correction: { es: 'Pasa agachado, apenas librándola.', en: 'Stay low and only just clear it.' },
      },
    ],
    scaling: [
      { es: 'Cruza la barra con un paso lateral.', en: 'Cross the bar with a side step.' },
      {
        movementId: 'burpee',
        es: 'Brinca una línea del piso en lugar de un obstáculo.',
        en: 'Hop over a line on the floor instead of an obstacle.',
      },
    ],
  },
  'bar-facing-burpee': {
    steps: [
      {
        es: 'Tírate de frente a la barra, con la cabeza detrás de ella.',
        en: 'Drop down facing the bar with your head behind it.',
      },
      {
        es: 'Recoge los pies y salta hacia adelante por encima.',
        en: 'Bring your feet in and jump forward over it.',
      },
      { es: 'Da media vuelta para quedar otra vez de frente.', en: 'Turn around to face it again.' },
    ],
    faults: [
      {
        fault: {
          es: 'Bajas con la cara encima de la barra.',
          en: 'You go down with your face over the bar.',
        },
        correction: {
          es: 'Pon las manos a dos palmos de ella.',
          en: 'Place your hands two hand-lengths away from it.',
        },
      },
      {
        fault: { es: 'Das varios pasitos para voltearte.', en: 'You take several little steps to turn.' },
        correction: {
          es: 'Empieza el giro en el aire y termínalo al bajar.',
          en: 'Begin the turn in the air and finish it as you drop.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'burpee-over-bar',
        es: 'De lado te ahorras la media vuelta.',
        en: 'Going sideways saves you the turn.',
      },
      {
        es: 'Levántate por pasos y pasa la barra caminando.',
        en: 'Step up from the floor and walk over the bar.',
      },
    ],
  },
  'burpee-over-rower': {
    steps: [
      {
        es: 'Acomódate a un costado del riel, lejos del asiento.',
        en: 'Set up beside the rail, away from the seat.',
      },
      { es: 'Haz el burpee paralelo a la remadora.', en: 'Do the burpee parallel to the rower.' },
      {
        es: 'Brinca el riel de lado y cae con los dos pies.',
        en: 'Jump the rail sideways and land on both feet.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Olvidas que el riel es más alto que una barra.',
          en: 'You forget that the rail is higher than a barbell.',
        },
        correction: {
          es: 'Míralo antes de despegar y recoge los talones.',
          en: 'Look at it before takeoff and pick up your heels.',
        },
      },
      {
        fault: {
          es: 'Saltas con las piernas dormidas de remar.',
          en: 'You jump on legs that are numb from rowing.',
        },
        correction: { es: 'Haz las dos primeras más despacio.', en: 'Take the first two more slowly.' },
      },
    ],
    scaling: [
      {
        es: 'Pasa una pierna y luego la otra sobre el riel.',
        en: 'Step one leg and then the other over the rail.',
      },
      {
        movementId: 'burpee',
        es: 'Hazlos junto a la máquina, sin cruzarla.',
        en: 'Do them next to the machine without crossing it.',
      },
    ],
  },
  'burpee-box-jump': {
    steps: [
      {
        es: 'Haz un burpee con la cabeza a medio metro del cajón.',
        en: 'Do a burpee with your head half a meter from the box.',
      },
      {
        es: 'Levántate con los pies ya a distancia de salto.',
        en: 'Get up with your feet already at jumping distance.',
      },
      {
        es: 'Brinca, estira la cadera arriba y baja con un paso.',
        en: 'Jump up, open your hips on top and step down.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Saltas todavía doblado por el burpee.',
          en: 'You jump while still folded from the burpee.',
        },
        correction: {
          es: 'Levanta el pecho y ubica el cajón primero.',
          en: 'Lift your chest and find the box first.',
        },
      },
      {
        fault: {
          es: 'Terminas el burpee pegado al cajón.',
          en: 'You finish the burpee jammed against the box.',
        },
        correction: {
          es: 'Pon las manos donde luego quieras tener los pies.',
          en: 'Put your hands where you will want your feet.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-step-up',
        es: 'Después de cada burpee, sube caminando.',
        en: 'After each burpee, step up instead.',
      },
      { movementId: 'burpee', es: 'Remata con un brinco a un disco.', en: 'Finish with a hop onto a plate.' },
    ],
  },
  'burpee-box-jump-over': {
    steps: [
      {
        es: 'Lleva el pecho al piso frente al cajón o a su costado.',
        en: 'Take your chest to the floor facing the box or alongside it.',
      },
      {
        es: 'Ponte de pie y salta encima con los dos pies.',
        en: 'Get to your feet and jump on top with both of them.',
      },
      {
        es: 'Cruza sin enderezarte y baja directo al siguiente burpee.',
        en: 'Cross without standing up and step down straight into the next burpee.',
      },
    ],
    faults: [
      {
        fault: { es: 'Descansas acostado en el piso.', en: 'You rest lying on the floor.' },
        correction: {
          es: 'Toma el respiro de pie, justo antes del salto.',
          en: 'Take your breather standing, right before the jump.',
        },
      },
      {
        fault: {
          es: 'Te avientas del cajón sin ver dónde caes.',
          en: 'You leap off the box without looking.',
        },
        correction: {
          es: 'Baja un pie a la vez mientras giras.',
          en: 'Step down one foot at a time as you turn.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'box-step-over',
        es: 'Conserva el burpee y cambia el salto por dos pasos.',
        en: 'Keep the burpee and trade the jump for two steps.',
      },
      {
        movementId: 'burpee-over-bar',
        es: 'Un obstáculo mucho más bajo que librar.',
        en: 'A much lower obstacle to clear.',
      },
    ],
  },
  'burpee-broad-jump': {
    steps: [
      {
        es: 'Pon las manos cerca de los pies y baja el pecho al piso.',
        en: 'Place your hands close to your feet and lower your chest to the floor.',
      },
      {
        es: 'Levántate brincando o con un paso, sin rebasar donde estaban las manos.',
        en: 'Jump or step up without passing where your hands were.',
      },
      { es: 'Salta al frente con los dos pies parejos.', en: 'Jump forward with both feet level.' },
      {
        es: 'Empieza el siguiente donde caíste, sin pasos de más.',
        en: 'Start the next one where you landed, with no extra steps.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Buscas el salto más largo y te fundes.',
          en: 'You go for the longest jump and blow up.',
        },
        correction: {
          es: 'Haz saltos medianos que puedas repetir sin detenerte.',
          en: 'Make medium jumps that you can repeat without stopping.',
        },
      },
      {
        fault: { es: 'Arrastras los pies hacia adelante al caer.', en: 'You shuffle forward after landing.' },
        correction: {
          es: 'Clávalos y baja las manos de inmediato, porque en carrera se penaliza.',
          en: 'Stick them and put your hands down at once, since a race penalizes it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'broad-jump',
        es: 'Avanza solo con saltos y agrega un burpee cada tres.',
        en: 'Travel with jumps alone and add a burpee every third one.',
      },
      { es: 'Cambia el salto por dos pasos largos.', en: 'Replace the jump with two long steps.' },
    ],
  },
  'inverted-burpee': {
    steps: [
      {
        es: 'Siéntate y rueda sobre la espalda con las rodillas al pecho.',
        en: 'Sit and roll onto your back with your knees to your chest.',
      },
      { es: 'Rueda al frente con vuelo y ponte de pie.', en: 'Roll forward with momentum and stand up.' },
      {
        es: 'Apoya las manos y patea a parado de manos antes de volver a empezar.',
        en: 'Plant your hands and kick to a handstand before starting again.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Te quedas sentado al querer levantarte.',
          en: 'You get stuck sitting when you try to rise.',
        },
        correction: {
          es: 'Pega los talones a los glúteos y lanza los brazos adelante.',
          en: 'Tuck your heels to your glutes and throw your arms forward.',
        },
      },
      {
        fault: {
          es: 'Pateas con los codos flojos por la prisa.',
          en: 'You kick up on soft elbows in your hurry.',
        },
        correction: {
          es: 'Haz una pausa de pie y entra con los brazos firmes.',
          en: 'Pause while standing and go in with firm arms.',
        },
      },
    ],
    scaling: [
      {
        es: 'Rueda, levántate y termina con un salto en vez del parado de manos.',
        en: 'Roll, stand and finish with a jump instead of the handstand.',
      },
      {
        movementId: 'burpee',
        es: 'Del piso a de pie sin rodar ni invertirte.',
        en: 'From the floor to standing with no roll or inversion.',
      },
    ],
  },
};
