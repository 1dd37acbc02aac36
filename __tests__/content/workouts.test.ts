import { GIRL_WORKOUTS } from '@/content/workouts/benchmarks/girls';
import { HERO_WORKOUTS } from '@/content/workouts/benchmarks/heroes';
import { findMovement } from '@/lib/movements/catalog';
import { createShareLink } from '@/lib/sharing/link';
import { LANGUAGES } from '@/lib/text/language';
import { buildTimeline } from '@/lib/timer/build-timeline';
import { estimateDurationSec, estimateLineSec, estimateTaskSec } from '@/lib/workout/estimate-duration';
import { formatLine, formatRxLoad } from '@/lib/workout/format-line';
import { workoutDraftSchema } from '@/lib/workout/schema';
import { localizeWorkout } from '@/lib/workout/template';

import { BUNDLED_WORKOUTS, getBundledDraft, listDailyWorkouts } from '../support/bundled-workouts';

const dailyParts = listDailyWorkouts('both').flatMap(({ title, parts }) =>
  parts.map((part) => ({ ...part, title })),
);
const listTitles = (items) => items.map(({ title }) => title);

test('the library has enough workouts, each under its own title', () => {
  expect(listDailyWorkouts('both').length).toBeGreaterThanOrEqual(90);
  expect(listDailyWorkouts('hyrox').length).toBeGreaterThanOrEqual(30);
  expect(GIRL_WORKOUTS.length + HERO_WORKOUTS.length).toBeGreaterThanOrEqual(30);
  expect(new Set(listTitles(BUNDLED_WORKOUTS)).size).toBe(BUNDLED_WORKOUTS.length);
});

describe.each(LANGUAGES)('every bundled workout in %s', (language) => {
  const drafts = BUNDLED_WORKOUTS.map((template) => localizeWorkout(template, language));

  test('validates without losing a field', () => {
    for (const draft of drafts) expect(workoutDraftSchema.parse(draft)).toEqual(draft);
  });

  test('uses only dictionary movements', () => {
    const lines = drafts.flatMap(({ parts }) => parts.flatMap((part) => part.lines));
    expect(lines.filter((line) => line.lineType !== 'rest' && !findMovement(line.movementId))).toEqual([]);
  });

  test('compiles to a timeline, whose fixed duration is the estimate', () => {
    for (const part of drafts.flatMap(({ parts }) => parts)) {
      const [, ...blocks] = buildTimeline(part).blocks;
      expect(blocks[0].getSegment(0).lines[0].movementId).toBe(part.lines[0].movementId);
      if (part.format !== 'amrap' && !part.settings.workSec) continue;
      expect(
        blocks.reduce((totalMs, block) => totalMs + (block.durationMs ?? block.getSegment(0).durationMs), 0),
      ).toBe(estimateDurationSec([part]) * 1000);
    }
  });

  test('fits in a share link', () => {
    expect(listTitles(drafts.filter((draft) => !createShareLink(draft, 'https://pizarron.example')))).toEqual(
      [],
    );
  });
});

describe('daily workouts', () => {
  test('cover every timed format', () => {
    expect(new Set(dailyParts.map(({ format }) => format))).toEqual(
      new Set(['forTime', 'amrap', 'emom', 'tabata', 'intervals', 'strength', 'hyrox']),
    );
  });

  test('have caps that an intermediate athlete can meet', () => {
    const taskParts = dailyParts.filter(({ format }) => format === 'forTime' || format === 'hyrox');
    const hasFairCap = (part) => Math.abs(estimateTaskSec(part) / part.settings.timeCapSec - 0.72) < 0.15;
    expect(listTitles(taskParts.filter((part) => !hasFairCap(part)))).toEqual([]);
  });

  test('run whole cycles of their interval slots', () => {
    const countSlots = ({ lines }) => new Set(lines.map((line) => line.intervalIndex)).size;
    expect(
      listTitles(dailyParts.filter((part) => (part.settings.rounds ?? 1) % countSlots(part) !== 0)),
    ).toEqual([]);
  });

  test('leave at least 10 s of rest in each EMOM interval', () => {
    for (const { lines, settings } of dailyParts.filter(({ format }) => format === 'emom')) {
      for (const { intervalIndex } of lines) {
        const slotLines = lines.filter(
          (line) => line.intervalIndex === intervalIndex && line.lineType !== 'rest',
        );
        expect(
          slotLines.reduce((totalSec, line) => totalSec + estimateLineSec(line), 10),
        ).toBeLessThanOrEqual(settings.workSec);
      }
    }
  });
});

test.each([
  ['Fran', { repScheme: [21, 15, 9] }, ['Thruster 95/65 lb', 'Pull-up']],
  ['Cindy', { timeCapSec: 1200 }, ['5 Pull-ups', '10 Push-ups', '15 Air squats']],
  [
    'DT',
    { rounds: 5 },
    ['12 Deadlifts 155/105 lb', '9 Hang power cleans 155/105 lb', '6 Push jerks 155/105 lb'],
  ],
])('%s reads as published', (title, expectedSettings, expectedLines) => {
  const [{ settings, lines }] = getBundledDraft(title).parts;
  expect(settings).toEqual(expectedSettings);
  expect(lines.map((line) => `${formatLine(line, 'en')} ${formatRxLoad(line)}`.trim())).toEqual(
    expectedLines,
  );
});

test('labels, notes and names follow the language', () => {
  expect(getBundledDraft('Huarache', 'es').parts[0]).toMatchObject({
    label: 'Fuerza del día',
    lines: [{ rawName: 'Desplantes en back rack', note: 'Alternando lados' }],
  });
  expect(getBundledDraft('Huarache', 'en').parts[0]).toMatchObject({
    label: "Today's strength",
    lines: [{ rawName: 'Back rack lunge', note: 'Alternate sides' }],
  });
});
