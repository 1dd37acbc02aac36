import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const LOWER_BODY_MOBILITY_GUIDES: GuidesByMovementId = {
  'leg-swing': {
    steps: [
      {
        es: 'Apóyate en una pared y párate en un pie.',
        en: 'Steady yourself on a wall and stand on one foot.',
      },
      {
        es: 'Columpia la otra pierna adelante y atrás, cada vez más alto.',
        en: 'Swing the other leg forward and back, a little higher each time.',
      },
      {
        es: 'Hazlo también de lado a lado y cambia de pierna.',
        en: 'Do it from side to side as well, then change legs.',
      },
    ],
    faults: [
      {
        fault: { es: 'El torso se dobla con cada patada.', en: 'Your torso folds with each kick.' },
        correction: {
          es: 'Baja la altura hasta que solo se mueva la cadera.',
          en: 'Reduce the height until only your hip moves.',
        },
      },
      {
        fault: {
          es: 'Fuerzas el tope desde la primera.',
          en: 'You force the end range from the first swing.',
        },
        correction: {
          es: 'Deja la pierna suelta, como péndulo.',
          en: 'Leave the leg loose, like a pendulum.',
        },
      },
    ],
    scaling: [
      {
        es: 'Balancea con la rodilla doblada y poco recorrido.',
        en: 'Swing with a bent knee and a small range.',
      },
      {
        es: 'Abraza una rodilla al pecho en cada paso al caminar.',
        en: 'Hug one knee to your chest on each step as you walk.',
      },
    ],
  },
  'ankle-rock': {
    steps: [
      {
        es: 'Híncate en una rodilla con el otro pie plano al frente.',
        en: 'Kneel on one knee with the other foot flat in front.',
      },
      {
        es: 'Empuja la rodilla delantera más allá de los dedos.',
        en: 'Push your front knee out past your toes.',
      },
      {
        es: 'Aguanta dos segundos, regresa y repite antes de cambiar de lado.',
        en: 'Hold for two seconds, come back and repeat before changing sides.',
      },
    ],
    faults: [
      {
        fault: { es: 'El talón se levanta al avanzar.', en: 'Your heel rises as you move forward.' },
        correction: {
          es: 'Sujétalo con la mano y llega solo hasta ahí.',
          en: 'Hold it down with your hand and go only that far.',
        },
      },
      {
        fault: { es: 'Ganas rango metiendo la rodilla.', en: 'You gain range by letting your knee fall in.' },
        correction: {
          es: 'Dirígela hacia los dedos más chicos del pie.',
          en: 'Steer it toward your smaller toes.',
        },
      },
    ],
    scaling: [
      {
        es: 'Sube el pie a un cajón si te molesta hincarte.',
        en: 'Put your foot on a box if kneeling bothers you.',
      },
      {
        movementId: 'calf-raise',
        es: 'Calienta el tobillo sin llevarlo al tope.',
        en: 'Warms the ankle without taking it to its limit.',
      },
    ],
  },
  'lunge-with-rotation': {
    steps: [
      {
        es: 'Da un paso muy largo y apoya las manos por dentro del pie delantero.',
        en: 'Take a very long step and put your hands inside your front foot.',
      },
      {
        es: 'Abre hacia el techo el brazo más cercano a ese pie y síguelo con la mirada.',
        en: 'Open the arm nearest that foot to the ceiling and follow it with your eyes.',
      },
      {
        es: 'Baja la mano, regresa y repite con la otra pierna.',
        en: 'Bring your hand down, step back and repeat with the other leg.',
      },
    ],
    faults: [
      {
        fault: { es: 'Mueves el brazo, pero no el pecho.', en: 'You move your arm but not your chest.' },
        correction: {
          es: 'Gira desde las costillas hasta encimar los hombros.',
          en: 'Turn from your ribs until your shoulders are stacked.',
        },
      },
      {
        fault: { es: 'La pierna de atrás se afloja.', en: 'Your back leg goes slack.' },
        correction: {
          es: 'Empuja ese talón lejos y aprieta el glúteo.',
          en: 'Push that heel away and squeeze the glute.',
        },
      },
    ],
    scaling: [
      { es: 'Descansa la rodilla trasera en un tapete.', en: 'Rest your rear knee on a mat.' },
      {
        movementId: 'samson-stretch',
        es: 'Abre la cadera con el torso arriba y sin giro.',
        en: 'Opens the hip with your torso up and no twist.',
      },
    ],
  },
  'samson-stretch': {
    steps: [
      {
        es: 'Baja a un desplante y apoya la rodilla de atrás.',
        en: 'Sink into a lunge and rest your back knee.',
      },
      {
        es: 'Entrelaza los dedos y empuja las palmas al techo.',
        en: 'Interlace your fingers and push your palms to the ceiling.',
      },
      {
        es: 'Lleva la cadera al frente, respira tres veces y cambia de lado.',
        en: 'Ease your hips forward, take three breaths and switch sides.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Arqueas la espalda en lugar de abrir la cadera.',
          en: 'You arch your back instead of opening your hip.',
        },
        correction: {
          es: 'Mete la pelvis hasta sentir el frente del muslo trasero.',
          en: 'Tuck your pelvis until you feel the front of your rear thigh.',
        },
      },
      {
        fault: {
          es: 'Los brazos se quedan doblados frente a la cara.',
          en: 'Your arms stay bent in front of your face.',
        },
        correction: {
          es: 'Suelta los dedos y estíralos por separado.',
          en: 'Unlace your fingers and reach with each arm separately.',
        },
      },
    ],
    scaling: [
      { es: 'Deja las manos sobre el muslo delantero.', en: 'Leave your hands on your front thigh.' },
      {
        movementId: 'leg-swing',
        es: 'Suelta la cadera de pie, sin apoyar la rodilla.',
        en: 'Loosens the hip standing, with no kneeling.',
      },
    ],
  },
  'butt-kick': {
    steps: [
      { es: 'Trota suave, en tu lugar o avanzando.', en: 'Jog gently, in place or moving forward.' },
      {
        es: 'Recoge cada talón directo hacia el glúteo.',
        en: 'Pull each heel straight up toward your glute.',
      },
      {
        es: 'Mantén los apoyos rápidos y los brazos en movimiento.',
        en: 'Keep your contacts quick and your arms moving.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te inclinas al frente para alcanzar.', en: 'You lean forward to reach.' },
        correction: {
          es: 'Corre alto aunque el talón no llegue a tocar.',
          en: 'Run tall even if your heel does not quite touch.',
        },
      },
      {
        fault: { es: 'Los pies salen hacia los lados.', en: 'Your feet flick out to the sides.' },
        correction: {
          es: 'Súbelos en línea, con las rodillas viendo al frente.',
          en: 'Lift them in line, with your knees facing forward.',
        },
      },
    ],
    scaling: [
      { es: 'Hazlo caminando, un talón a la vez.', en: 'Do it walking, one heel at a time.' },
      {
        movementId: 'leg-swing',
        es: 'Prepara los muslos sin rebotar.',
        en: 'Prepares your thighs with no bouncing.',
      },
    ],
  },
  'a-skip': {
    steps: [
      {
        es: 'Sube una rodilla a la cadera mientras das un saltito con el otro pie.',
        en: 'Lift one knee to hip height as you make a small hop on the other foot.',
      },
      {
        es: 'Baja el pie con energía justo debajo del cuerpo.',
        en: 'Drive the foot down right under your body.',
      },
      {
        es: 'Alterna avanzando poco, con el brazo contrario al frente.',
        en: 'Alternate while moving forward slowly, with the opposite arm in front.',
      },
    ],
    faults: [
      {
        fault: { es: 'La punta del pie cuelga.', en: 'Your toes dangle.' },
        correction: {
          es: 'Jálala hacia la espinilla antes de pisar.',
          en: 'Pull them toward your shin before you land.',
        },
      },
      {
        fault: { es: 'Buscas distancia y pierdes el compás.', en: 'You go for distance and lose the beat.' },
        correction: {
          es: 'Hazlo primero sin avanzar hasta que suene parejo.',
          en: 'Do it on the spot first until it sounds even.',
        },
      },
    ],
    scaling: [
      { es: 'Marcha con la misma postura y sin el saltito.', en: 'March with the same posture and no hop.' },
      {
        movementId: 'high-knee',
        es: 'Un solo apoyo por pierna es más fácil de coordinar.',
        en: 'One contact per leg is easier to coordinate.',
      },
    ],
  },
  'calf-raise': {
    steps: [
      {
        es: 'Párate con los pies paralelos y las rodillas estiradas.',
        en: 'Stand with parallel feet and straight knees.',
      },
      { es: 'Sube los talones lo más alto que puedas.', en: 'Lift your heels as high as you can.' },
      { es: 'Haz una pausa y bájalos en dos segundos.', en: 'Pause, then take two seconds to lower them.' },
    ],
    faults: [
      {
        fault: { es: 'Los tobillos se van hacia afuera.', en: 'Your ankles roll outward.' },
        correction: { es: 'Carga el peso sobre el dedo gordo.', en: 'Put your weight over your big toe.' },
      },
      {
        fault: { es: 'Rebotas sin llegar arriba.', en: 'You bounce without reaching the top.' },
        correction: { es: 'Cuenta uno en el punto más alto.', en: 'Count one at the highest point.' },
      },
    ],
    scaling: [
      { es: 'Recárgate en la pared para quitarte peso.', en: 'Lean on the wall to take some weight off.' },
      { es: 'Levanta los talones sentado en un cajón.', en: 'Raise your heels while seated on a box.' },
    ],
  },
  'pogo-jump': {
    steps: [
      {
        es: 'Junta los pies y deja las rodillas casi rectas.',
        en: 'Bring your feet together and keep your knees nearly straight.',
      },
      {
        es: 'Rebota con los tobillos, sin apoyar los talones.',
        en: 'Bounce from your ankles without putting your heels down.',
      },
      { es: 'Pasa el menor tiempo posible en el piso.', en: 'Spend as little time on the floor as you can.' },
    ],
    faults: [
      {
        fault: {
          es: 'Flexionas mucho las rodillas en cada caída.',
          en: 'You bend your knees a lot on each landing.',
        },
        correction: { es: 'Salta más bajo y más seguido.', en: 'Jump lower and more often.' },
      },
      {
        fault: { es: 'Te vas moviendo de lugar.', en: 'You drift around.' },
        correction: {
          es: 'Escoge una marca en el suelo y cae siempre en ella.',
          en: 'Pick a mark on the ground and always land on it.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'calf-raise',
        es: 'Fortalece lo mismo sin despegar.',
        en: 'Strengthens the same muscles without leaving the ground.',
      },
      {
        es: 'Rebota con las manos apoyadas en un cajón alto.',
        en: 'Bounce with your hands resting on a tall box.',
      },
    ],
  },
  'bird-dog': {
    steps: [
      { es: 'Ponte a gatas con la espalda plana.', en: 'Get on your hands and knees with a flat back.' },
      {
        es: 'Estira un brazo y la pierna contraria hasta la horizontal.',
        en: 'Extend one arm and the opposite leg to horizontal.',
      },
      {
        es: 'Sostén dos segundos y cambia sin mover el tronco.',
        en: 'Hold for two seconds and switch without moving your trunk.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Subes tanto la pierna que te arqueas.',
          en: 'You lift your leg so high that you arch.',
        },
        correction: {
          es: 'Empuja el talón hacia atrás, no hacia arriba.',
          en: 'Push your heel back, not up.',
        },
      },
      {
        fault: { es: 'La cadera se abre hacia un lado.', en: 'Your hip opens to one side.' },
        correction: { es: 'Apunta los dedos del pie al piso.', en: 'Point your toes at the floor.' },
      },
    ],
    scaling: [
      {
        es: 'Desliza solo la pierna y deja las dos manos apoyadas.',
        en: 'Slide only your leg and keep both hands down.',
      },
      {
        movementId: 'dead-bug',
        es: 'Boca arriba no cargas rodillas ni muñecas.',
        en: 'On your back there is no load on your knees or wrists.',
      },
    ],
  },
};
