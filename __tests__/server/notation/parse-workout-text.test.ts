import { GIRL_WORKOUTS } from '@/content/workouts/benchmarks/girls';
import { HERO_WORKOUTS } from '@/content/workouts/benchmarks/heroes';
import { MOVEMENTS } from '@/lib/movements/catalog';
import { getMovementSpellings } from '@/lib/movements/match-movement';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';
import { localizeWorkout } from '@/lib/workout/template';
import { inferLoadUnit } from '@/server/notation/lines/loads';
import { parseWorkoutText } from '@/server/notation/parse-workout-text';

import { EXAMPLES } from './examples';
import { parseDraft, summarizeParts } from './summarize';

describe.each(Object.entries(EXAMPLES))('%s', (_, examples) => {
  test.each(examples)('%j', (text, ...expectedParts) => {
    const draft = parseDraft(text);
    expect({ parts: summarizeParts(draft), unparsedLines: draft.unparsedLines }).toEqual({
      parts: expectedParts,
    });
    expect(parseWorkoutText(text, 'es').isComplete).toBe(true);
  });
});

test('every spelling of the catalog is read as a line', () => {
  const misreadSpellings = MOVEMENTS.flatMap((movement) =>
    getMovementSpellings(movement).filter(
      (spelling) =>
        parseDraft(`AMRAP 10\n120 ${spelling}\n10 burpees`).parts[0].lines[0].movementId !== movement.id,
    ),
  );
  expect(misreadSpellings).toEqual([]);
});

describe.each(['es', 'en'])('benchmarks in %s', (language) => {
  test.each([...GIRL_WORKOUTS, ...HERO_WORKOUTS])('$title is read from its name', (template) => {
    const { draft, isComplete } = parseWorkoutText(`Hoy toca ${template.title}`, language);
    expect(summarizeParts(draft)).toEqual(summarizeParts(localizeWorkout(template, language)));
    expect({ title: draft.title, isComplete }).toEqual({ title: template.title, isComplete: true });
  });
});

describe('text that no field holds', () => {
  test.each([
    ['8-12 pull ups', '8-12'],
    ['10/10 lunges', '10/10'],
    ['10 box jumps 30"', '30"'],
    ['2 rope climbs 4.5 m', '4.5 m'],
    ['10 strict toes to bar', 'strict toes to bar'],
    ['10 pistols (5 por pierna)', '5 por pierna'],
    ['10 pull ups *Con liga si hace falta', 'Con liga si hace falta'],
    ['5 deadlifts 1.5 x bodyweight', '1.5 x bodyweight'],
    ['800 m run @ Zona 2', 'Zona 2'],
    ['12 cal row/ski', 'row/ski'],
    ['9 dips,* RPE 6*', 'RPE 6'],
    ['max reps in remaining time dips', 'in remaining time'],
  ])('the note of %j is %j', (line, expectedNote) => {
    const draft = parseDraft(`AMRAP 10\n${line}`);
    expect(draft.parts[0].lines[0].note).toBe(expectedNote);
    expect(draft.unparsedLines).toBeUndefined();
  });

  test('targets, partner rules and the cool-down go to the note of the part', () => {
    const text =
      'Equipos de 3\nAMRAP 20\n30 cal remo\n30 fondos\nObjetivo: 6 rondas\nEnfriamiento: 3 min de bici';
    expect(parseDraft(text).parts[0].note).toBe(
      'Equipos de 3\nObjetivo: 6 rondas\nEnfriamiento: 3 min de bici',
    );
  });

  test.each([
    ['Back squat 5x5\nDescansa 2 min entre intentos pesados', 'Descansa 2 min entre intentos pesados'],
    ['Metcon (Tiempo)\n30 burpees\n30 dips', undefined],
    ['EMOM 6\nNivel 1: 4 lagartijas\nNivel 2: 7 dips', 'Nivel 1: 4 lagartijas'],
  ])('the part note of %j is %j', (text, expectedNote) => {
    expect(parseDraft(text).parts[0].note).toBe(expectedNote);
  });

  test('a greeting is no note', () => {
    expect(parseDraft('Muy buenas noches, equipo 🌙\nAMRAP 5: 10 fondos').parts[0].note).toBeUndefined();
  });

  test("a line keeps the coach's words", () => {
    expect(parseDraft('AMRAP 5: 10 Sentadillas Búlgaras').parts[0].lines[0].rawName).toBe(
      'Sentadillas Búlgaras',
    );
  });

  test.each([
    ['Calentamiento\nAMRAP 5\n10 sentadillas\n\n', 'Calentamiento\nAMRAP 5\n10 sentadillas'],
    ['Warm up\n2 rounds\n10 lunges\nWOD\n', 'Warm up\n2 rounds\n10 lunges'],
    ['Warm up\n2 rounds\n10 lunges\n', 'Warm up\n2 rounds\n10 lunges'],
    ['Warm-up: AMRAP 5 of 10 inchworms\n', 'Warm-up: AMRAP 5 of 10 inchworms'],
    ['Warm up\nPartner 1: 9 lunges\n\n', 'Warm up\nPartner 1: 9 lunges'],
    ['Calientan 10 min y luego ', 'Calientan 10 min'],
  ])('the warm-up %j is kept as text', (warmup, expectedWarmup) => {
    const draft = parseDraft(`${warmup}EMOM 8: 9 burpees`);
    expect(draft.coachWarmup).toBe(expectedWarmup);
    expect(summarizeParts(draft)).toEqual(['emom rounds=8 workSec=60: 9 burpee']);
  });

  test('a text that is only a warm-up is the workout', () => {
    expect(summarizeParts(parseDraft('Warm up\n2 rounds\n10 lunges'))).toEqual([
      'forTime rounds=2: 10 lunge',
    ]);
  });

  test.each([
    ['WOD "El Patrón"', 'El Patrón'],
    ['Metcon\nTormenta Eléctrica', 'Tormenta Eléctrica'],
    ['Metcon\n*Hoy no hay tregua*\n“Por tiempo”', 'Hoy no hay tregua'],
    ['WOD jueves 4 de marzo', 'AMRAP: Burpee'],
    ['Buenas tardes, familia', 'AMRAP: Burpee'],
  ])('the heading %j gives the title %j', (heading, expectedTitle) => {
    expect(parseDraft(`${heading}\nAMRAP 5\n10 burpees`).title).toBe(expectedTitle);
  });
});

describe('flags', () => {
  test.each([
    ['AMRAP 8\n10 vuelos de guajolote con 10 kg\n5 dips', '10 ?vuelos de guajolote 10 kg; 5 dip'],
    ['21-15-9\nDips\nFlamingo twists', 'dip; ?Flamingo twists'],
    ['4x12 dumbbell strict press', '12 ?dumbbell strict press'],
    ['AMRAP 5\n8 overhead squats @Dos mancuernas de 10 kg', '8 ?overhead squats 2 × 10 kg'],
    ['Sots press 3-3-3 reps', '?Sots press'],
    ['For time\n2 rounds of Lupe\n9 dips\n\n1 round of Lupe is 4 pistols and 6 burpees', '?Lupe; 9 dip'],
    ['Zercher squat\n4x6 @ 60 kg', '6 ?Zercher squat 60 kg'],
    ['4 vueltas: 20 m de trineo y 5 dips', '20 m ?trineo; 5 dip'],
    ['For time\n3 rounds of Cindy\n30 snatches', '?Cindy; 30 snatch'],
  ])('%j has an unknown movement', (text, expectedLines) => {
    const { draft, isComplete } = parseWorkoutText(text, 'es');
    expect(summarizeParts(draft)[0].split(': ')[1]).toBe(expectedLines);
    expect(isComplete).toBe(false);
  });

  test.each([
    ['a load that could be in either unit', '10 db snatch 30/20'],
    ['a number without a unit on a machine', '15 row'],
    ['a distance without a movement', '400 m'],
    ['a second quantity', '10 burpees 25'],
    ['a movement without a quantity', 'pistols'],
    ['unknown words between two movements', 'molinos invertidos'],
    ['a load on an air squat', '10 squats 40 kg'],
    ['a word of prose before a name', '10 clock lunges'],
    ['a list number that looks like a range', '1-10 burpees'],
    ['a remark that adds a movement', 'Nota: agreguen 400m run'],
    ['an open end', 'Etc.'],
    ['a parenthesis about an earlier line', '(30 dips at most)'],
    ['a penalty', 'Cada vez que sueltes: 3 burpees'],
    ['a start time', 'At 12:00'],
    ['a substitute after a slash', '2 rope climbs / 8 ring rows'],
    ['a load in the position of the sets', 'Thruster 95 x 10'],
    ['a choice', 'Elige uno:'],
    ['the work of one partner', 'Partner 2:'],
    ['a rest on a running clock', 'Rest until 6:00'],
  ])('%s is flagged', (_, line) => {
    expect(parseDraft(`AMRAP 10\n5 dips\n${line}\n5 lunges`).unparsedLines).toEqual([line]);
  });

  test.each([
    ['AMRAP\n10 burpees', 'AMRAP'],
    ['EMOM 8\n1. 10 dips\n2. 40 double unders / 80 single unders', '2. 40 double unders / 80 single unders'],
    ['Every 3 min for 10 min\n10 burpees', 'Every 3 min for 10 min'],
    ['AMRAP 6-4-2 min\n10 burpees', 'AMRAP 6-4-2 min'],
    ['AMRAP 12\n10 burpees\n5 rondas', '5 rondas'],
    ['For time, cap 10\n50 burpees\nCap 12', 'Cap 12'],
    ['2 sets\nAMRAP 4\n5 dips\nAMRAP 4\n5 burpees', '2 sets'],
    ['3 rondas 40"/20"\nburpees\nplancha\nremo', '3 rondas 40"/20"'],
    ['AMRAP 9\n5 cleans\n5 swings\nPeso: 20 kg', 'Peso: 20 kg'],
    ['Practice cartwheels for 10 minutes.\nDeadlift 5x3', 'Practice cartwheels for 10 minutes.'],
    ['AMRAP 2\n5 dips\n3:00 plank', 'AMRAP 2'],
    ['AMRAP 9\n2-4-6...\ndips\n5-10-15...\nlunges', '5-10-15...'],
    ['6 rounds\n200 m run\n2 rounds\n5 dips', '6 rounds'],
    ['Deadlift 5x5\n\nNivel 1\nAMRAP 6\n9 lunges\n\nNivel 2\nAMRAP 8\n9 pistols', 'Nivel 2'],
    ['Rope climbs\nAMRAP 9\n5 cleans', 'Rope climbs'],
    ['Nivel 1:\nEMOM 6\n5 dips', 'Nivel 1:'],
  ])('%j flags %j', (text, expectedLine) => {
    expect(parseDraft(text).unparsedLines).toEqual([expectedLine]);
  });

  test('a number outside the schema is flagged and left out, not clamped', () => {
    const lines = ['AMRAP 999', '99999 burpees', '10 deadlifts 900 kg', '0 dips', '2.5 pistols'];
    const draft = parseDraft(lines.join('\n'));
    expect(summarizeParts(draft)).toEqual(['amrap: burpee; 10 deadlift; dip; pistol']);
    expect(draft.unparsedLines).toEqual(lines);
  });

  test('lines, parts and notes past their limits are flagged', () => {
    const { lineCount, partCount } = WORKOUT_LIMITS;
    const longRemark = `Nota: ${'respira '.repeat(150)}`.trim();
    expect(parseDraft(`For time\n${'5 dips\n'.repeat(lineCount)}7 burpees`).unparsedLines).toEqual([
      '7 burpees',
    ]);
    expect(parseDraft(`${'Tabata dips\n'.repeat(partCount)}Tabata row`).unparsedLines).toEqual([
      'Tabata row',
    ]);
    expect(parseDraft(`Tabata dips\n${longRemark}`).unparsedLines).toEqual([longRemark]);
  });
});

test.each([
  '',
  'AMRAP 12',
  'Hola Karen, tu clase de mañana es a las 7, trae 2 toallas',
  'Nancy y Diane ya pagaron, faltan 3',
  'La coach de hoy es Helen',
  'Se venden 3 remos y 8 wall balls de 9 kg, poco uso',
  'Receta: 2 tazas de avena, 3 huevos. Hornear 20 min y dejar reposar 5 min',
  'Ayer hice 5 rondas de burpees y hoy no me puedo mover',
  'La pelea es a 12 rounds de 3 minutos, empieza a las 9',
  'Tabla de hoy AMRAP 12\nCaro 7+3\nMemo 6+20',
  'Traffic is bad, running 15 minutes behind',
  'El remo 3 no sirve y a la bici 2 le falta un pedal',
])('%j holds no workout', (text) => {
  expect(parseWorkoutText(text, 'es')).toBeUndefined();
});

test.each([
  ['thruster', [95, 65], 'lb'],
  ['thruster', [42.5, 30], 'kg'],
  ['wall-ball', [9, 6], 'kg'],
  ['dumbbell-snatch', [30, 20], undefined],
  ['burpee', [20], undefined],
])('the unit of %s at %j is %s', (movementId, values, expectedUnit) => {
  expect(inferLoadUnit(movementId, values)).toBe(expectedUnit);
});

test.each(['DB hang snatch', 'dumbbell squat cleans', 'swings rusos', 'renegade rows'])(
  'the alias "%s" keeps its variant in the note',
  (name) => {
    const [line] = parseDraft(`AMRAP 10\n12 ${name}`).parts[0].lines;
    expect(line).toMatchObject({
      movementId: expect.any(String),
      reps: 12,
      note: expect.stringContaining(name),
    });
  },
);

test("the day's heading is not the label of its first part", () => {
  const { parts } = parseDraft('WOD lunes\nA) Fuerza\nBack squat 5x3\nB) Metcon\nAMRAP 8\n10 burpees');
  expect(parts.map(({ label }) => label)).toEqual(['A · Fuerza', 'B · Metcon']);
});

test('an unparsed line is not also a note', () => {
  const { parts, unparsedLines } = parseDraft('AMRAP 8\n10 burpees\n\nTraigan 2 toallas y 15 pesos');
  expect(unparsedLines).toEqual(['Traigan 2 toallas y 15 pesos']);
  expect(parts[0].note).toBeUndefined();
});
