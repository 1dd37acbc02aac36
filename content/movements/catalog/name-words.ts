// The words that movement names are made of, as comma-separated lists in lower case and without accents.

/** Words that never distinguish two movements. */
export const LINK_WORDS = 'a, al, an, the, of, to, with, w, de, del, el, la, los, las, con, en';

/** Maps canonical words to the single words that mean the same in any name. */
export const WORD_SYNONYMS: Record<string, string> = {
  dumbbell: 'db, dbs, dumbell, mancuerna',
  kettlebell: 'kb, kettle',
  barbell: 'bb',
  sandbag: 'sb, costal, saco',
  'medicine ball': 'medball, mb',
  box: 'cajon, caja',
  ring: 'anilla, aro, aros, argolla',
  sled: 'trineo',
  overhead: 'oh',
  handstand: 'hs',
  strict: 'estricto, estricta',
  weighted: 'lastre, lastrado, lastrada',
  squat: 'sentadilla, sq',
  lunge: 'desplante, zancada, estocada',
  deadlift: 'dl',
  power: 'pwr',
  snatch: 'sn',
  clean: 'cl, cln',
  bike: 'bici, bicicleta',
  over: 'sobre',
  up: 'ups',
  'pull up': 'dominada',
  'push up': 'lagartija',
  'muscle up': 'mu',
};

/** Words that say how to perform a movement without making it another one. */
export const STYLE_WORDS = `alternating, alternate, alt, alternado, alternada, alterno, alterna, alternando,
  unbroken, ub, tng, touch, go, heavy, light, moderate, easy, hard, fast, slow, pesado, pesada, ligero,
  ligera, moderado, moderada, suave, fuerte, rapido, rapida, lento, lenta, explosive, explosivo, explosiva,
  tempo, pause, paused, kipping, butterfly, deficit, unilateral, russian, ruso, american, americano,
  forward, free, freestanding, elbow, forearm, abmat, bodyweight, erg, machine, maquina, completo, completa,
  regular, normal, full, sincronizado, sincronizada, synchronized, synchro, sincro, sync, controlado,
  controlada, controlled, profundo, profunda, deep, high, low, alto, continuo, continuous, steady, juntos,
  together, compartido, compartida, shared, tranqui, pausado, pausada, kip, mariposa, stationary, static,
  estatico, estatica, standing, standard, left, right, izquierdo, izquierda, derecho, derecha, honest,
  perfect, perfecto, perfecta, successful, quick, smooth, consecutive, consecutivo, consecutiva, conventional,
  convencional, classic, clasico, clasica, traditional, tradicional, pausing`;

/** Words that select a variant; a name falls back to the base movement when the catalog lacks the variant. */
export const VARIANT_WORDS = `single, double, dual, doble, one, two, 1, arm, hand, lateral, strict,
  weighted, peso, goblet, over, target, facing, plate, disco, medicine, ball, balon, seated, banded, liga,
  bearhug, hanging, vest, chaleco, grip, agarre, close, narrow, wide, cerrado, abierto, neutral, neutro, supinated,
  supino, supina, pronated, prono, prona, underhand, overhand, deadstop, halting, elevated, elevado, elevada, feet,
  parallette, d, dball`;

/** Words with which an alias says more than its movement's name, as in "dumbbell hang snatch". */
export const SPECIFIC_WORDS = `hang, squat, power, strict, russian, ruso, american, americano, kipping, butterfly,
  renegade, pendlay, walking, hanging, assault, echo`;

/** Words that select a variant of a lunge, and make any other movement a different one. */
export const LUNGE_WORDS = 'reverse, reversa';

/** Canonical words for the implement that carries the load. */
export const IMPLEMENT_WORDS = 'dumbbell, kettlebell, barbell, barra, sandbag';

/** Real words that are one edit away from a movement word, and are never read as its misspelling. */
export const NEAR_MISS_WORDS = `planche, plant, plan, squad, clear, beach, lunes, spring, sling, presa, swim,
  trust, bear, rock, pistola, corte, correo, cargado, cardio, cartera, robe, role, roll, lounge, snack, nada,
  headstand, prone, supine, slip`;
