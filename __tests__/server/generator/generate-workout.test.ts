import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { findMovement } from '@/lib/movements/catalog';
import { SELECTABLE_EQUIPMENT } from '@/lib/movements/types';
import { DEFAULT_PROFILE_VALUES, GOALS, LEVELS, SPORTS } from '@/lib/profile/schema';
import { buildWarmup } from '@/lib/warmup/build-warmup';
import { estimateLineSec, estimateTaskSec } from '@/lib/workout/estimate-duration';
import { listMovements } from '@/lib/workout/list-movements';
import { workoutDraftSchema } from '@/lib/workout/schema';
import { isBuildAcceptable } from '@/server/generator/check-build';
import { generateWorkout } from '@/server/generator/generate-workout';

const DURATIONS = Array.from({ length: 17 }, (_, index) => 10 + 5 * index);

function createRandom(seed) {
  const bytes = createHash('shake128', { outputLength: 16_384 }).update(String(seed)).digest();
  let index = 0;
  return () => bytes.readUInt16BE((2 * index++) % bytes.length) / 2 ** 16;
}

function buildRequest({ minutes = 45, equipment = [...SELECTABLE_EQUIPMENT], language = 'en', ...profile }) {
  return { kind: 'build', minutes, equipment, language, profile: { ...DEFAULT_PROFILE_VALUES, ...profile } };
}

const generateSamples = (fields) =>
  Array.from({ length: 40 }, (_, seed) => generateWorkout(buildRequest(fields), createRandom(seed)));
const listSampleMovements = (fields) => listMovements(generateSamples(fields).flatMap(({ parts }) => parts));

/** Returns the duration that the athlete reads in the part's settings, with no pace estimate. */
function getWrittenSec({
  settings: { timeCapSec, rounds, workSec, restSec = 0, repeatCount = 1, repeatRestSec = 0 },
}) {
  return repeatCount * (timeCapSec ?? rounds * (workSec + restSec)) + (repeatCount - 1) * repeatRestSec;
}

function listPartViolations(part) {
  const { format, settings, lines } = part;
  const movements = lines.flatMap((line) => findMovement(line.movementId) ?? []);
  const stations = movements.filter(({ id }) => format !== 'hyrox' || id !== 'run');
  const dumbbellLoads = lines
    .filter((line) => findMovement(line.movementId)?.category === 'dumbbell')
    .map((line) => line.loadKg);
  return Object.entries({
    empty: movements.length === 0,
    repeatedMovement: new Set(stations).size < stations.length,
    twoBarbells: movements.filter(({ equipment }) => equipment.includes('barbell')).length > 1,
    twoDumbbellLoads: new Set(dumbbellLoads).size > 1,
    tooLong: getWrittenSec(part) > 25 * 60,
    unreachableCap: format !== 'amrap' && estimateTaskSec(part) > settings.timeCapSec,
    partialCycle: (settings.rounds ?? 1) % new Set(lines.map((line) => line.intervalIndex)).size !== 0,
    fullMinute:
      format === 'emom' && lines.some((line) => line.lineType !== 'rest' && estimateLineSec(line) > 50),
    shortSetRest: format === 'strength' && settings.restSec < 30,
    unpairedLoad: lines.some((line) => line.loadKg && !(line.alternateLoadKg < line.loadKg)),
  }).flatMap(([fault, isPresent]) => (isPresent ? { fault, part } : []));
}

function expectValidSession(request, seed) {
  const draft = workoutDraftSchema.parse(generateWorkout(request, createRandom(seed)));
  const warmup = buildWarmup({ ...draft, source: 'generated' }, request.profile);
  const totalSec = [...warmup.map((drill) => drill.durationSec), ...draft.parts.map(getWrittenSec)].reduce(
    (total, durationSec) => total + durationSec,
  );
  expect(totalSec).toBeGreaterThan(request.minutes * 60 * 0.9);
  expect(totalSec).toBeLessThanOrEqual(request.minutes * 60);
  expect(request.equipment).toEqual(
    expect.arrayContaining(listMovements(draft.parts).flatMap(({ equipment }) => equipment)),
  );
  expect(draft.parts.flatMap(listPartViolations)).toEqual([]);
  expect(isBuildAcceptable(draft, request)).toBe(true);
}

test.each(DURATIONS)('a session of %i minutes is valid for every profile', (minutes) => {
  const profiles = SPORTS.flatMap((sport) =>
    LEVELS.flatMap((level) => GOALS.map((goal) => ({ sport, level, goal }))),
  );
  fc.assert(
    fc.property(fc.subarray([...SELECTABLE_EQUIPMENT]), fc.nat(), (equipment, seed) => {
      profiles.forEach((profile, index) =>
        expectValidSession(buildRequest({ minutes, equipment, ...profile }), seed + index),
      );
    }),
    { numRuns: 3, examples: [[['none'], 0]] },
  );
});

test('the random source alone decides the session, and sessions vary', () => {
  const samples = generateSamples({ minutes: 20 });
  expect(generateSamples({ minutes: 20 })).toEqual(samples);
  expect(new Set(samples.map(({ title }) => title)).size).toBeGreaterThan(35);
});

test('a circuit trains at least two patterns, and an hour at least four', () => {
  const countPatterns = ({ parts }) =>
    new Set(
      listMovements(parts)
        .flatMap(({ patterns }) => patterns)
        .filter((pattern) => pattern !== 'mobility'),
    ).size;
  expect(
    Math.min(...generateSamples({ minutes: 20, equipment: [] }).map(countPatterns)),
  ).toBeGreaterThanOrEqual(2);
  expect(Math.min(...generateSamples({ minutes: 60 }).map(countPatterns))).toBeGreaterThanOrEqual(4);
});

test.each(SELECTABLE_EQUIPMENT)('most sessions use the %s when it is the only equipment', (item) => {
  const samples = generateSamples({ minutes: 30, equipment: [item] });
  const usesItem = ({ parts }) => listMovements(parts).some(({ equipment }) => equipment.includes(item));
  expect(samples.filter(usesItem).length / samples.length).toBeGreaterThanOrEqual(0.9);
});

test('only an advanced athlete gets muscle-ups and handstand walks', () => {
  const listSkills = (level) =>
    listSampleMovements({ minutes: 90, goal: 'competition', level }).filter(({ id }) =>
      /muscle-up|handstand-walk/.test(id),
    );
  expect(listSkills('beginner')).toEqual([]);
  expect(listSkills('intermediate')).toEqual([]);
  expect(listSkills('advanced')).not.toEqual([]);
});

test('loads are Rx loads at every level', () => {
  for (const level of LEVELS) {
    const lines = generateSamples({ equipment: ['wallBall'], level }).flatMap(({ parts }) =>
      parts.flatMap((part) => part.lines),
    );
    expect(new Set(lines.flatMap(({ loadKg }) => loadKg ?? []))).toEqual(new Set([9]));
  }
});

test('a Hyrox athlete gets race stations and no Olympic lifts; a CrossFit athlete gets no race', () => {
  const movements = listSampleMovements({ sport: 'hyrox', goal: 'competition' });
  expect(movements.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['run', 'sled-push', 'ski-erg', 'wall-ball']),
  );
  expect(movements.filter(({ category }) => category === 'olympic')).toEqual([]);
  const crossfitParts = generateSamples({ sport: 'crossfit', goal: 'competition' }).flatMap(
    ({ parts }) => parts,
  );
  expect(crossfitParts.filter(({ format }) => format === 'hyrox')).toEqual([]);
});

test('the goal decides whether strength takes most of an hour', () => {
  const listStrengthMinutes = (goal) =>
    generateSamples({ minutes: 60, goal }).map(({ parts }) =>
      parts
        .filter(({ format }) => format === 'strength')
        .reduce((total, part) => total + getWrittenSec(part) / 60, 0),
    );
  expect(Math.min(...listStrengthMinutes('strength'))).toBeGreaterThan(30);
  expect(Math.max(...listStrengthMinutes('conditioning'))).toBeLessThan(15);
});

test('text is in the language of the request', () => {
  const { parts } = generateWorkout(buildRequest({ minutes: 60, language: 'es' }), createRandom(1));
  expect(parts.map(({ label }) => label)).toEqual(['Fuerza del día', 'WOD', 'Core', 'Vuelta a la calma']);
});
