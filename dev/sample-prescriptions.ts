import type { ResultValues } from '@/lib/results/schema';
import type { LineDraft, PartDraft, PartSettings, WorkoutFormat } from '@/lib/workout/schema';
import { deriveTitle } from '@/lib/workout/title';

type SampleAttempt = { title: string; part: PartDraft; values: ResultValues };

const DAILY_MOVEMENT_IDS = [
  'burpee',
  'box-jump',
  'toes-to-bar',
  'wall-ball',
  'push-up',
  'kettlebell-swing',
  'double-under',
  'power-clean',
  'sit-up',
  'dumbbell-snatch',
  'walking-lunge',
];

const createLine = (movementId: string, fields?: Partial<LineDraft>): LineDraft => ({
  movementId,
  rawName: movementId.replaceAll('-', ' '),
  ...fields,
});

const createPart = (format: WorkoutFormat, settings: PartSettings, lines: LineDraft[]): PartDraft => ({
  label: '',
  format,
  settings,
  lines,
});

function createHyroxAttempt(fitness: number): SampleAttempt {
  const stations = [
    { line: createLine('ski-erg', { distanceM: 1000 }), durationSec: 290 },
    { line: createLine('sled-push', { distanceM: 50, loadKg: 152 }), durationSec: 215 },
    { line: createLine('sled-pull', { distanceM: 50, loadKg: 103 }), durationSec: 330 },
    { line: createLine('burpee-broad-jump', { distanceM: 80 }), durationSec: 400 },
  ];
  const lines = stations.flatMap(({ line }) => [createLine('run', { distanceM: 1000 }), line]);
  const hyroxSplits = stations
    .flatMap(({ durationSec }, index) => [320 + 14 * index, durationSec])
    .map((durationSec) => Math.round(durationSec * (1.05 - 0.12 * fitness)));
  return {
    title: 'Hyrox: primeras 4 estaciones',
    part: { ...createPart('hyrox', {}, lines), isLoadFixed: true },
    values: { hyroxSplits, timeSec: hyroxSplits.reduce((total, splitSec) => total + splitSec) },
  };
}

function createCindyAttempt(fitness: number): SampleAttempt {
  const repCount = Math.round(370 + 110 * fitness);
  const rounds = Math.floor(repCount / 30);
  const roundSec = (1200 * 30) / repCount;
  return {
    title: 'Cindy',
    part: createPart('amrap', { timeCapSec: 1200 }, [
      createLine('pull-up', { reps: 5 }),
      createLine('push-up', { reps: 10 }),
      createLine('air-squat', { reps: 15 }),
    ]),
    values: {
      rounds,
      reps: repCount % 30,
      roundSplits: Array.from({ length: rounds }, (_, index) =>
        Math.floor(roundSec * (0.8 + (0.4 * index) / rounds)),
      ),
    },
  };
}

function createFranAttempt(fitness: number): SampleAttempt {
  const timeSec = Math.round(630 - 230 * fitness);
  return {
    title: 'Fran',
    part: createPart('forTime', { repScheme: [21, 15, 9], timeCapSec: 600 }, [
      createLine('thruster', { loadKg: 43, alternateLoadKg: 30 }),
      createLine('pull-up'),
    ]),
    values: timeSec > 600 ? { timeSec: 600, isCapped: true, reps: 82 } : { timeSec },
  };
}

function createSquatAttempt(fitness: number): SampleAttempt {
  const loadKg = 85 + 2.5 * Math.round(9 * fitness);
  return {
    title: 'Back squat 5 × 5',
    part: createPart('strength', { rounds: 5, restSec: 150 }, [createLine('back-squat', { reps: 5 })]),
    values: {
      loadKg,
      completedSets: [20, 10, 5, 0, 0].map((offsetKg) => ({ reps: 5, loadKg: loadKg - offsetKg })),
    },
  };
}

function createFreeAttempt(fitness: number): SampleAttempt {
  const lapSec = Math.round(390 - 40 * fitness);
  return {
    title: 'Entrenamiento libre',
    part: createPart('free', {}, []),
    values: { timeSec: 3 * lapSec, roundSplits: [lapSec - 20, lapSec + 5, lapSec + 15] },
  };
}

function createDailyAttempt(fitness: number, index: number): SampleAttempt {
  const lines = DAILY_MOVEMENT_IDS.filter(
    (_, movementIndex) => ((1 + (index % 10)) * movementIndex + index) % 11 < 3,
  ).map((movementId, lineIndex) => createLine(movementId, { reps: 8 + 2 * lineIndex + (index % 7) }));
  const part =
    index % 2 === 0
      ? createPart('amrap', { timeCapSec: 720 }, lines)
      : createPart('forTime', { rounds: 4, timeCapSec: 1200 }, lines);
  const values =
    part.format === 'amrap'
      ? { rounds: 4 + Math.round(3 * fitness), reps: index % 19 }
      : { timeSec: 540 + ((index * 53) % 400) };
  return { title: deriveTitle([part], 'es'), part, values };
}

/** The workouts of one training cycle. Each remaining index is a daily workout. */
const ATTEMPT_FACTORIES: Record<number, (fitness: number) => SampleAttempt> = {
  0: createFranAttempt,
  1: createSquatAttempt,
  3: createCindyAttempt,
  5: createHyroxAttempt,
  7: createFreeAttempt,
};
const CYCLE_LENGTH = 9;

/** Returns the prescription at `index` of the training cycle, with the values of an athlete of `fitness` 0 to 1. */
export function createSampleAttempt(index: number, fitness: number): SampleAttempt {
  return ATTEMPT_FACTORIES[index % CYCLE_LENGTH]?.(fitness) ?? createDailyAttempt(fitness, index);
}
