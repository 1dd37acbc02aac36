import { LINK_WORDS } from '@/content/movements/catalog/name-words';
import { MONTH_WORDS, WEEKDAY_WORDS } from '@/lib/text/calendar-words';

import { RECURRENCE_WORDS } from './cue-words';
import { FILLER_WORDS, MANNER_WORDS } from './prose-words';

/**
 * Maps each keyword tag to its comma-separated phrases, in lower case and without accents. The longest phrase
 * wins, and each word also matches with a final "s".
 */
export const KEYWORDS = {
  link: LINK_WORDS,
  filler: FILLER_WORDS,
  manner: MANNER_WORDS,
  instruction: `complete, perform, accumulate, completa, completen, completar, realiza, realicen, realizar,
    acumula, acumulen, acumular`,
  /** Phrases that belong to a movement name although they hold a keyword, a number or a period. */
  word: `touch and go, touch & go, touch n go, 1 arm, 1-arm, one arm, one-arm, two hand, two-hand, scap., med.,
    steps up, good morning, to target, al target, to a target, the seven, one legged, touch-and-go, get up,
    z press, z-press, v-up, feet elevated, feet assisted, foot assisted, pies elevados`,

  forTime: `for time, por tiempo, x tiempo, a tiempo de, contra reloj, contrarreloj, contra el reloj, afap,
    fortime, as fast as possible, as fast as you can, as quickly as possible, lo mas rapido posible,
    chipper, lo mas rapido que puedan, lo mas rapido que puedas, en el menor tiempo,
    en el menor tiempo posible`,
  roundsForTime: 'rft, rpt, rxt, round time, rd time',
  amrap: `amrap, a.m.r.a.p, as many round, as many rep, as many rounds and rep, max round, max ronda, max de ronda,
    maxima ronda, maximo de ronda, maxima vuelta, maximo de vuelta, maximas rondas y repeticiones, tantas ronda,
    tantas vuelta, todas las rondas que, todas las vueltas que, todas las rondas posibles, las rondas que,
    las vueltas que, mayor numero de ronda, mayor cantidad de ronda, mayor numero de vuelta, mas rondas posibles,
    mayor cantidad de vuelta, mas rondas que, mas vueltas que, cuantas ronda, cuantas vuelta, how many round`,
  emom: `emom, e.m.o.m, emotm, otm, every minute, every min, each minute, on the minute, cada minuto, cada min,
    al minuto`,
  every: 'every, cada, each, e, ot, on the, c/, on every',
  tabata: 'tabata',
  deathBy: 'death by, muerte por',
  intervals: 'interval, intervalo, each for time, repeats, hiit',
  hyrox: 'hyrox',
  quality: `for quality, por calidad, de calidad, not for time, sin tiempo, for load, for weight, por peso,
    for max load, for max weight`,
  superset: 'superset, super set, superserie, super serie, biserie, triserie',
  alternate: `alternating, alternate, alt, alt., alternando, alternado, alternada, alterna, alternan, alternen,
    rotando, rotan, rotate, rotating, switching`,
  find: `find, establish, build to, build up to, work up to, work to, encuentra, encuentren, encontrar, buscar, busca,
    buscamos, busquen, sacar, saca, saquen`,

  cap: `cap, time cap, timecap, tc, t.c, t.c., t/c, cap time, capped at, time limit, limite, tiempo limite,
    tope, limite de tiempo, tiempo maximo, tiempo max, tiempo tope, cut off, cutoff, hard stop, hard cap,
    corte`,
  work: 'on, work, trabajo, trabajando, trabajan, trabaja, trabajas, actividad, activo',
  rest: `rest, resting, off, recovery, recover, break, descanso, descansa, descansan, descansen, descansar,
    descansando, descansamos, desc, desc., recuperacion, recupera, active rest, descanso activo`,
  /** A rest that ends at a time on the running clock. */
  restUntil: 'rest until, rest till, descansa hasta, descanso hasta',
  between: `between, b/t, btw, btwn, b/w, in between, entre, ${RECURRENCE_WORDS}`,
  during: 'in, for, within, during, por, durante, dentro de, tienen, tienes, you have, on a',
  then: `then, into, followed by, after that, finish with, luego, despues, seguido de, al final,
    al terminar, para cerrar, para terminar, cerramos, terminamos, terminan, cierran, rematamos,
    directly into, straight into, right into, immediately into, de ahi, enseguida, por ultimo, finalmente,
    para acabar, acabando, terminando, afterwards, to finish`,
  and: 'and, y, &, +, plus, mas',
  x: 'x',
  buyIn: 'buy in, buy-in, buyin, entrada',
  cashOut: 'cash out, cash-out, cashout, buy out, buy-out, buyout, salida',
  max: `max, max., maximo, maxima, maximum, max effort, al fallo, to failure, as many, max distance,
    max distancia, maxima distancia`,
  increase: `add, adding, increase by, increasing by, suma, suman, sumen, sumando, aumenta, aumentan,
    aumentando, agrega, agregando, subiendo`,
  etcetera: 'etc, and so on, asi sucesivamente, y asi',
  /** Introduces work that depends on a choice or on an event. */
  branch: `choose one, pick one, options, opciones, elige uno, elige una opcion, elijan uno, escoge uno,
    escojan uno, every time, each time, every break, cada vez que`,
  multiple: 'singles, doubles, triples',

  warmup: `warm up, warm-up, warmup, wu, calentamiento, calentar, calentamos, entrada en calor, mobility,
    movilidad, activacion, activation, skill/prep, movement prep, general warm up, calentamiento general,
    calentamiento especifico, calientan, calienten, calienta`,
  cooldown: `cool down, cool-down, cooldown, enfriamiento, vuelta a la calma, estiramiento, estirar, estiramos,
    stretching`,
  strengthSection: `strength, fuerza, weightlifting, lifting, haltero, halterofilia, levantamiento, oly,
    accessory, accessories, accesorio, skill, tecnica, technique, fortalecimiento, technique work,
    skill work, accessory work, strength work, trabajo de fuerza, core, midline`,
  section: `wod, metcon, workout, conditioning, acondicionamiento, finisher, remate, gymnastics, gimnasia,
    gimnastico, custom metcon`,
  part: 'part, parte, bloque, block',
  odd: 'odd, impar, impares, non, nones',
  even: 'even, par, pares',
  station: 'station, estacion, estaciones',
  zone: 'zone, zona, z',

  gender: `men, men's, male, guys, hombre, varonil, chavos, ellos, caballeros, ♂, women, women's, female, ladies, girls,
    mujer, mujeres, femenil, chavas, ellas, damas, ♀, h, f`,
  rx: "rx, rx'd, rxd, prescribed, avanzado, advanced",
  effort: 'rpe, rir, damper',
  pace: 'pace, pacing, ritmo, paso de, cadence, cadencia, effort, esfuerzo, rpm, spm, watt',
  tempo: 'tempo',
  pause: 'pause, pausa',
  bodyweight: 'body weight, body-weight, bodyweight, bw, peso corporal',
  team: 'team, equipo, grupo, group, partner, pareja, pairs, dupla, tercia',

  /** Starts a target, a score rule or another remark, which runs to the end of the sentence. */
  remark: `note, nota, ojo, tip, meta, objetivo, target, goal, score, scoring, scored, puntaje, stimulus,
    estimulo, should, aim, deberia, deberian, menos de, in under, al menos, at least, minimo,
    tiempo estimado, tiempo objetivo, marcas de, metes, metros total, optional, opcional, ayer, yesterday, *`,
  level: `scaled, scale, scaling, sc, escalado, escalada, escala, intermedio, intermediate, inter,
    principiante, beginner, novato, novice, basico, masters, rx+, elite, level, nivel, l1, l2, l3, n1, n2, n3, int,
    beg, princ, adaptado, foundations`,
  /** Starts an alternative, which ends at the next line of the list. */
  or: 'or, o',
  /** Starts a condition or an advice, which ends early where a new format starts. */
  condition: `if, si, quien, los que, el que, debe, deben, intenten, intenta, traten, trata de, try to, sub,
    progresion, progression, instead, en vez de, en lugar de, sustituye, substitute`,
  /** Starts a sentence that says nothing about the training. */
  boilerplate: `post, submit, log your, anota tu, anoten, registra tu, registren, nos vemos, see you,
    los espero, los esperamos, forwarded, reenviado`,
  /** Makes the numbers of its clause logistics rather than prescription. */
  logistics: `late, early, tarde, temprano, antes, retraso, tolerancia, cupo, lugares, spots, behind,
    clase de, sesion de, duracion de la clase`,
  /** Counts against a text that has no format being a workout. */
  offTopic: `$, mxn, precio, price, venta, vendo, vendemos, sale, selling, order, pedido, inventario,
    inventory, llegaron, arrived, arriving, compramos, comprar, bought, perdido, perdio, lost, resultado,
    result, leaderboard, lugar, felicidades, congrats, congratulations, cumple, cumpleanos, birthday, pago,
    mensualidad, promo, descuento, discount, hice, hizo, did, multa, pr, prs, record, reglas, rules,
    reglamento, finished, terminaron, ganador, ganadora, winner, vende, venden, regalo, rifa, donated,
    delivery, shipped`,

  weekday: WEEKDAY_WORDS,
  month: MONTH_WORDS,
  /** Precedes a number that identifies a day, a class or a workout. */
  identifier: `week, semana, day, dia, open, event, sesion, session, a las, de las, desde las, hasta las,
    compare to`,
  comma: '•',
  colon: ':, =',
  dash: '-, >',
  slash: '/',
  stop: '., !, ?, ;, |, ¡, ¿',
  open: '(, [, {',
  close: '), ], }',
  at: '@, at',
};

export type KeywordTag = keyof typeof KEYWORDS;

/** Keywords that are also recognized with one typo. */
export const CORRECTABLE_KEYWORDS = `amrap, emom, tabata, hyrox, rounds, rondas, vueltas, minutos, minutes, segundos,
  seconds, descanso, calentamiento, strength, conditioning, intervalos, intervals, tiempo, calorias, calories,
  repeticiones`;
