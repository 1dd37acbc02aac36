/** Words for the training effect of a part. */
export const STIMULUS_WORDS = `aerobic, anaerobic, lactate, endurance, stamina, hypertrophy, capacity, muscular,
  absolute strength, relative strength, explosive power, strength endurance, skill capacity,
  aerobico, resistencia, hipertrofia`;

/** Words of conversation. They end a movement name, and mark their clause as prose. */
export const FILLER_WORDS = `hoy, manana, toca, tocan, hay, va, van, vamos, vayan, es, son, sera, seran, esta,
  estan, este, esto, ese, eso, esa, un, una, uno, unos, unas, su, tu, mi, se, le, les, lo, me, te, nos, que,
  como, cuando, donde, para, pero, porque, ya, no, ni, muy, asi, aqui, ahi, ahora, primero, tambien, solo, nada,
  nomas, puro, todo, toda, ambos, mismo, misma, otra, otro, hacer, hacen, haz, hagan, haces, hace, hacemos,
  meter, meten, mete, metan, metele, empieza, empiezan, empiecen, inicia, sigue, siguen, repite, repitan,
  repetir, usa, usen, sube, suban, subir, avientate, avientense, echate, echense, echale, echenle, dale, denle,
  ganas, animo, hola, buen, buenos, buenas, tardes, noches, banda, raza, chicos, chicas, amigo, familia, gente,
  atletas, onda, oye, oigan, porfa, favor, gracias, listo, saludos, clase, entreno, entrenamiento, rutina,
  circuito, complejo, escalera, practica, carga, posible, puedan, puedas, siguiente, dejo, queda, casa,
  ejercicio, movimiento, total, totales, aprox, coach, jaja, lleguen, traigan, recuerden, olviden, today,
  today's, tomorrow, tonight, morning, hey, hi, hello, crew, folks, everyone, all, both, we, we're, we'll, you,
  you're, you'll, your, i, i'm, my, our, it, it's, is, are, be, will, this, that, these, they, do, doing, does,
  just, first, next, now, also, finally, last, so, but, not, as, can, get, got, have, let's, please, thanks, ok,
  start, starting, begin, finish, repeat, use, using, stay, keep, hit, same, some, whole, possible, following,
  about, class, circuit, complex, ladder, practice, weight, load, clock, running clock, exercise, movement,
  good luck, have fun, go, benchmark, hero, testing, retesting, retest, test, hitting, tackling, timer,
  crossfit, cross fit, by, choose, triplet, couplet, comes, until, while, when, where, must, there, before,
  again, ${STIMULUS_WORDS}`;

/** Words that describe how a line is done. They end a movement name, and are kept in the line's note. */
export const MANNER_WORDS = `per, each side, per side, each arm, per arm, each leg, per leg, each hand,
  per hand, each way, / side, / arm, / leg, / lado, e/s, lado, por lado, por brazo, por pierna, por mano,
  cada lado, cada brazo, cada pierna, cada mano, cada uno, cada una, c/u, c/lado, c/pierna, c/brazo,
  a un brazo, a una mano, from, desde, hasta, sin, without, around, alrededor, below, above, across, build,
  building, bien, seguido, seguida, a tope, all out, remaining, restante, time, tiempo, whatever,
  left leg, right leg, to floor, to the floor, al piso, al suelo,
  empty bar, barra sola, barra vacia, pista, track, outside, afuera, calle, vo2, vo2max, vo2 max`;
