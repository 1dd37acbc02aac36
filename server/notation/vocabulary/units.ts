import type { LoadUnit } from '@/lib/units/load';

export type Dimension =
  | 'time'
  | 'distance'
  | 'calories'
  | 'load'
  | 'percent'
  | 'height'
  | 'reps'
  | 'repMax'
  | 'roundCount'
  | 'calendar'
  | 'ordinal';

/** `factor` converts a written value to seconds, metres or `loadUnit`. */
export type Unit = { dimension: Dimension; spellings: string; factor?: number; loadUnit?: LoadUnit };

export const UNITS = {
  second: { dimension: 'time', spellings: 's, sec, seg, second, segundo, sg, som' },
  minute: { dimension: 'time', spellings: 'min, minute, minuto, minutito, mn, mom', factor: 60 },
  hour: { dimension: 'time', spellings: 'hour, hora', factor: 3600 },
  /** Minutes, or feet on a movement that travels. */
  prime: { dimension: 'time', spellings: "'", factor: 60 },
  /** Seconds, or inches on a box. */
  doublePrime: { dimension: 'time', spellings: '"' },
  /** Metres, or minutes beside a format keyword. */
  m: { dimension: 'distance', spellings: 'm' },
  /** Kilometres, or kilograms on a loaded movement. */
  k: { dimension: 'distance', spellings: 'k', factor: 1000 },
  meter: { dimension: 'distance', spellings: 'mt, mtr, meter, metre, metro' },
  kilometer: { dimension: 'distance', spellings: 'km, kilometer, kilometre, kilometro', factor: 1000 },
  mile: { dimension: 'distance', spellings: 'mile, milla, mi', factor: 1609.344 },
  yard: { dimension: 'distance', spellings: 'yd, yard, yarda', factor: 0.9144 },
  foot: { dimension: 'distance', spellings: 'ft, foot, feet, pies', factor: 0.3048 },
  height: { dimension: 'height', spellings: 'in, inch, inches, pulgada, pulg, plg, cm' },
  calorie: { dimension: 'calories', spellings: 'cal, kcal, calorie, caloria' },
  kilogram: { dimension: 'load', spellings: 'kg, kilo, kilogram, kilogramo', loadUnit: 'kg' },
  pound: { dimension: 'load', spellings: 'lb, #, pound, libra', loadUnit: 'lb' },
  pood: { dimension: 'load', spellings: 'pood, pd', factor: 16, loadUnit: 'kg' },
  percent: { dimension: 'percent', spellings: '%, percent, por ciento, porciento' },
  rep: {
    dimension: 'reps',
    spellings: 'rep, repe, repetition, repeticion, repeticiones, steps, pasos, ascent',
  },
  repMax: { dimension: 'repMax', spellings: 'rm, rep max, rep-max, repeticion maxima' },
  round: {
    dimension: 'roundCount',
    spellings: 'round, rd, rnd, r, ronda, vuelta, veces, times, ciclo, cycle',
  },
  set: {
    dimension: 'roundCount',
    spellings:
      'set, serie, superset, super set, superserie, working set, drop set, top set, back-off set, back off set',
  },
  interval: { dimension: 'roundCount', spellings: 'interval, intervalo, efforts' },
  timeOfDay: { dimension: 'calendar', spellings: 'am, pm, a.m, p.m, hrs' },
  ordinal: { dimension: 'ordinal', spellings: 'st, nd, th, er, ero, do, ro, to, o' },
} satisfies Record<string, Unit>;

export const NUMBER_WORDS: Record<number, string> = {
  1: 'one, un, una',
  2: 'two, dos',
  3: 'three, tres',
  4: 'four, cuatro',
  5: 'five, cinco',
  6: 'six, seis',
  7: 'seven, siete',
  8: 'eight, ocho',
  9: 'nine, nueve',
  10: 'ten, diez',
  11: 'eleven, once',
  12: 'twelve, doce',
  14: 'fourteen, catorce',
  15: 'fifteen, quince',
  16: 'sixteen, dieciseis',
  18: 'eighteen, dieciocho',
  20: 'twenty, veinte',
  21: 'twenty-one, twenty one, veintiun',
  25: 'twenty-five, twenty five, veinticinco',
  30: 'thirty, treinta',
  40: 'forty, cuarenta',
  45: 'forty-five, forty five, cuarenta y cinco',
  50: 'fifty, cincuenta',
  60: 'sixty, sesenta',
  90: 'ninety, noventa',
  100: 'hundred, one hundred, cien',
  200: 'two hundred, doscientos',
  400: 'four hundred, cuatrocientos',
  500: 'five hundred, quinientos',
};

/** Phrases for the heaviest set of a number of reps. */
export const REP_MAX_PHRASES: Record<number, string> = {
  1: 'heavy single, single pesado, max single',
  2: 'heavy double, doble pesado',
  3: 'heavy triple, triple pesado',
};
