import type { LocalizedText } from '@/lib/text/language';

/** How an exercise is performed in a session: assistance, tempo, range or intent. */
export const EXERCISE_NOTES = {
  warmup: { es: 'Suave, para calentar', en: 'Easy, to warm up' },
  attempts: { es: 'Cada serie es un intento', en: 'Each set is one attempt' },
  unbroken: { es: 'Sin cortar la serie', en: 'Unbroken' },
  withSpotter: { es: 'Con ayuda de tu coach', en: 'With your coach spotting' },
  twoInReserve: {
    es: 'Con un peso que te deje 2 reps de sobra',
    en: 'At a load that leaves 2 reps in reserve',
  },
  heavier: { es: 'Más pesado que en las primeras semanas', en: 'Heavier than in the first weeks' },
  perSide: { es: 'Por lado', en: 'Per side' },
  heavierPerSide: { es: 'Por lado, con más peso', en: 'Per side, with more weight' },

  thickBand: { es: 'Con liga gruesa', en: 'With a thick band' },
  mediumBand: { es: 'Con liga mediana', en: 'With a medium band' },
  thinBand: { es: 'Con liga delgada', en: 'With a thin band' },
  lowerInThree: { es: 'Baja en 3 segundos', en: 'Lower in 3 seconds' },
  lowerInFive: { es: 'Baja en 5 segundos', en: 'Lower in 5 seconds' },
  lowerInEight: { es: 'Baja en 8 segundos', en: 'Lower in 8 seconds' },
  pauseAtBottom: { es: 'Pausa de 2 segundos abajo', en: 'Pause for 2 seconds at the bottom' },

  horizontalBody: { es: 'Con el cuerpo casi horizontal', en: 'With your body almost horizontal' },
  noSwing: { es: 'Sin balanceo', en: 'With no swing' },
  withKip: { es: 'Con kipping', en: 'With a kip' },
  barAtShoulders: { es: 'Barra a la altura de los hombros', en: 'Bar at shoulder height' },
  barAboveHead: { es: 'Barra justo arriba de la cabeza', en: 'Bar just above your head' },

  onRings: { es: 'En anillas altas', en: 'On high rings' },
  falseGrip: { es: 'Con false grip', en: 'With a false grip' },
  ringsToChest: {
    es: 'En anillas, con false grip y hasta el pecho',
    en: 'On rings, false grip, to the chest',
  },
  minimalLegs: { es: 'Casi sin ayuda de las piernas', en: 'With almost no help from your legs' },
  jumpToSupport: { es: 'Con un saltito, y termina el fondo', en: 'With a small jump, then finish the dip' },
  reverseFromSupport: {
    es: 'Solo la bajada, desde el soporte, en 5 segundos',
    en: 'Descent only, from support, in 5 seconds',
  },

  feetOnBox: { es: 'Con los pies en un cajón', en: 'With your feet on a box' },
  twoPads: { es: 'Con dos cojines bajo la cabeza', en: 'With two pads under your head' },
  onePad: { es: 'Con un cojín bajo la cabeza', en: 'With one pad under your head' },
  chestToWall: { es: 'Con el pecho hacia la pared', en: 'With your chest to the wall' },
  heelsOffWall: { es: 'Despega los talones de la pared', en: 'Float your heels off the wall' },
  cartwheelExit: { es: 'Arriba, sal de lado en rueda de carro', en: 'At the top, cartwheel out to the side' },
  handLiftOnly: { es: 'Solo despega la mano', en: 'Only lift your hand' },
  towardWall: { es: 'Camina hacia la pared', en: 'Walk toward the wall' },

  highJump: { es: 'Con salto alto y cuerda lenta', en: 'With a high jump and a slow rope' },
  threeSinglesBetween: { es: 'Con 3 sencillos entre dobles', en: 'With 3 singles between doubles' },
  oneSingleBetween: { es: 'Con 1 sencillo entre dobles', en: 'With 1 single between doubles' },

  highBoxPerSide: { es: 'Por pierna, cajón arriba de la rodilla', en: 'Per leg, box above knee height' },
  lowBoxPerSide: { es: 'Por pierna, cajón abajo de la rodilla', en: 'Per leg, box below knee height' },
  descentOnlyPerSide: {
    es: 'Por pierna: baja en 4 segundos y sube con las dos',
    en: 'Per leg: lower in 4 seconds and stand on both',
  },
  counterweightPerSide: {
    es: 'Por pierna, con un disco ligero al frente',
    en: 'Per leg, holding a light plate out in front',
  },

  footLockFromBox: {
    es: 'Sentado en un cajón, haz el candado y párate',
    en: 'Seated on a box, lock your feet and stand',
  },
  lyingToStanding: {
    es: 'De acostado a de pie, sin despegar los talones',
    en: 'From lying to standing, heels on the floor',
  },
  oneFootLock: { es: 'Sube un solo candado y baja', en: 'Climb one foot lock and come down' },
  halfHeight: { es: 'Hasta media altura', en: 'To half height' },

  easyPace: { es: 'A paso cómodo', en: 'At an easy pace' },
  racePace: { es: 'A ritmo de competencia', en: 'At race pace' },
} satisfies Record<string, LocalizedText>;
