import { randomUUID } from 'node:crypto';

import { buildLine, buildPart, buildWorkout } from '../__tests__/support/workouts';

import { getClock, runClock, startWorkout, takeCueTexts, tapButton } from './support/session';
import { expect, getButton, getField, readRecords, test } from './support/test';

const COUNTDOWN = ['3', '2', '1'];
const FINAL_COUNTDOWN = ['10', '9', '8', '7', '6', '5', '4', ...COUNTDOWN, 'tiempo'];

const startPart = (page, format, settings, lines, options) =>
  startWorkout(page, buildWorkout({ parts: [buildPart({ format, settings, lines })] }), options);

async function expectFinish(page, expectedValues, expectedCues) {
  await expect(getButton(page, 'Save result')).toBeVisible();
  expect(await takeCueTexts(page)).toEqual(expectedCues.flat());
  await expect.poll(() => readRecords(page, 'pendingResult')).toMatchObject([expectedValues]);
}

test('For Time steps through a rep scheme and its rests, and prefills the time', async ({ page }) => {
  const lines = [buildLine('thruster', { loadKg: 60 }), buildLine('pull-up')];
  await startPart(page, 'forTime', { repScheme: [21, 15], restSec: 30 }, lines, {
    profile: { level: 'beginner' },
  });
  await runClock(page, 30);
  await expect(page.getByTestId('current-lines')).toHaveText(/21 Thrusters30 kg21 Pull-up/);
  await expect(page.getByTestId('next-lines')).toContainText('15 Thruster');
  await tapButton(page, 'Round done');
  await expect(page.getByTestId('timer-phase')).toHaveText('Rest');
  await runClock(page, 45, 'Round done');
  await expect(getField(page, 'Time')).toHaveValue('1:05');
  await expectFinish(page, { timeSec: 65, roundSplits: [20, 15] }, [
    ['prepárate, primero: 21 thrusters y 21 pull ups', ...COUNTDOWN, 'ya'],
    ['descanso', 'sigue: 15 thrusters y 15 pull ups', ...COUNTDOWN, 'ronda 2', 'terminaste'],
  ]);
});

test('For Time stops at the cap with the completed reps', async ({ page }) => {
  await startPart(page, 'forTime', { timeCapSec: 180 }, [
    buildLine('burpee', { reps: 50 }),
    buildLine('run', { distanceM: 400 }),
  ]);
  await runClock(page, 40, 'Next');
  await runClock(page, 160);
  await expectFinish(page, { isCapped: true, timeSec: 180, reps: 50 }, [
    ['prepárate, primero: 50 burpees', ...COUNTDOWN, 'ya', 'correr 400 metros'],
    ['mitad del tiempo', 'último minuto', ...FINAL_COUNTDOWN],
  ]);
});

test('AMRAP counts down and takes round splits', async ({ page }) => {
  await startPart(page, 'amrap', { timeCapSec: 180 }, [buildLine('wall-ball', { reps: 10 })]);
  await runClock(page, 55, '+1 round');
  await runClock(page, 55, '+1 round');
  await expect(getClock(page)).toHaveText('01:20');
  await expect(page.getByTestId('split')).toHaveText([/Round 2.*0:55/, /Round 1.*0:45/]);
  await runClock(page, 81);
  await expectFinish(page, { rounds: 2, roundSplits: [45, 55] }, [
    ['prepárate, primero: 10 wall balls', ...COUNTDOWN, 'ya'],
    ['ronda 2', 'mitad del tiempo', 'ronda 3', 'último minuto', ...FINAL_COUNTDOWN],
  ]);
});

test('EMOM speaks the next movement before it starts, and merges halfway with the round change', async ({
  page,
}) => {
  await startPart(page, 'emom', { rounds: 6, workSec: 60 }, [
    buildLine('burpee', { reps: 10, intervalIndex: 0 }),
    buildLine('row', { calories: 12, intervalIndex: 1 }),
    { rawName: 'rest', lineType: 'rest', intervalIndex: 2 },
  ]);
  await runClock(page, 371);
  await expectFinish(page, { reps: 44 }, [
    ['prepárate, primero: 10 burpees', ...COUNTDOWN],
    ['ya', 'sigue: 12 calorías de remo', ...COUNTDOWN],
    ['ronda 2', ...COUNTDOWN],
    ['descanso', 'sigue: 10 burpees', ...COUNTDOWN],
    ['ronda 4, mitad del tiempo', 'sigue: 12 calorías de remo', ...COUNTDOWN],
    ['ronda 5', ...COUNTDOWN],
    ['descanso, último minuto', ...FINAL_COUNTDOWN],
  ]);
});

test('Tabata defaults to 8 x (20 s + 10 s)', async ({ page }) => {
  await startPart(page, 'tabata', {}, [buildLine('air-squat')]);
  await runClock(page, 251);
  const roundCues = [
    'ya',
    'ronda 2',
    'ronda 3',
    'ronda 4',
    'ronda 5, mitad del tiempo',
    'ronda 6',
    'ronda 7, último minuto',
  ];
  await expectFinish(page, { timeSec: 240, rounds: 8 }, [
    ['prepárate, primero: sentadillas', ...COUNTDOWN],
    roundCues.flatMap((cue) => [cue, ...COUNTDOWN, 'descanso', ...COUNTDOWN]),
    ['ronda 8', ...COUNTDOWN, 'descanso', '', ...FINAL_COUNTDOWN.slice(2)],
  ]);
});

test('timed intervals last rounds x (work + rest)', async ({ page }) => {
  await startPart(page, 'intervals', { rounds: 2, workSec: 25, restSec: 15 }, [buildLine('row')]);
  await runClock(page, 91);
  await expectFinish(page, { timeSec: 80, rounds: 2 }, [
    ['prepárate, primero: remo', ...COUNTDOWN, 'ya', ...COUNTDOWN, 'descanso', ...COUNTDOWN],
    ['ronda 2, mitad del tiempo', ...COUNTDOWN, 'descanso', ...FINAL_COUNTDOWN],
  ]);
});

test('distance intervals end on a tap, and the lead-in and a rest can be skipped', async ({ page }) => {
  await startPart(page, 'intervals', { rounds: 2, restSec: 90 }, [buildLine('row', { distanceM: 500 })]);
  await runClock(page, 2, 'Start now');
  await runClock(page, 30, 'Round done');
  await runClock(page, 5, 'Skip rest');
  await runClock(page, 35, 'Round done');
  await expectFinish(page, { roundSplits: [30, 35] }, [
    ['prepárate, primero: 500 metros de remo', 'ya', 'descanso', 'ronda 2', 'terminaste'],
  ]);
});

test('strength checks off sets with their loads and counts down the rest', async ({ page }) => {
  await startPart(page, 'strength', { rounds: 3, restSec: 30 }, [
    buildLine('back-squat', { reps: 5, loadKg: 60 }),
  ]);
  await getField(page, 'Load (kg)').fill('6000');
  await runClock(page, 20, 'Set done');
  await expect(page.getByText('Enter a load from 0 to 600 kg.')).toBeVisible();
  await getField(page, 'Load (kg)').fill('65,5');
  await tapButton(page, 'Set done');
  await expect(getClock(page)).toHaveText('00:30');
  await expect(getField(page, 'Load (kg)')).toHaveValue('65.5');
  await getField(page, 'Reps').fill('4');
  await runClock(page, 40, 'Set done');
  await expect(getField(page, 'Reps')).toHaveValue('5');
  await getField(page, 'Load (kg)').fill('70');
  await runClock(page, 5, 'Check off set 3');
  const completedSets = [
    { reps: 5, loadKg: 65.5 },
    { reps: 4, loadKg: 65.5 },
    { reps: 5, loadKg: 70 },
  ];
  await expectFinish(page, { loadKg: 70, completedSets }, [
    ['prepárate, primero: 5 back squats', ...COUNTDOWN, 'ya'],
    ['descanso', ...COUNTDOWN, 'serie 2', 'descanso', 'terminaste'],
  ]);
});

test('Hyrox takes named splits, compares them with the best attempt and shows hours', async ({ page }) => {
  const lines = [buildLine('run', { distanceM: 1000 }), buildLine('sled-push', { distanceM: 50 })];
  const best = {
    id: randomUUID(),
    workoutId: randomUUID(),
    workoutTitle: 'Fran',
    partSnapshot: buildPart({ format: 'hyrox', settings: {}, lines }),
    date: '2027-01-01T18:00:00.000Z',
    localDate: '2027-01-01',
    rx: true,
    notes: '',
    timeSec: 152,
    hyroxSplits: [52, 100],
  };
  await startPart(page, 'hyrox', {}, lines, { records: { [`result:${best.id}`]: best } });
  await runClock(page, 50, 'Split');
  await expect(page.getByTestId('split')).toHaveText(/1000 m Run.*0:40.*−0:12/);
  await page.clock.fastForward(3_600_000);
  await expect(getClock(page)).toHaveText('1:00:40');
  await tapButton(page, 'Split');
  await expectFinish(page, { timeSec: 3640, hyroxSplits: [40, 3600] }, [
    ['prepárate, primero: correr un kilómetro', ...COUNTDOWN, 'ya', '50 metros de sled push', 'terminaste'],
  ]);
});
