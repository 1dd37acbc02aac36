import { createTimer } from '@/__tests__/support/timer';
import { buildLine } from '@/__tests__/support/workouts';
import { createCueDispatcher } from '@/lib/timer/cue-dispatcher';
import { selectSpanishVoice } from '@/lib/timer/select-voice';
import { describeLines } from '@/lib/timer/spoken-lines';

const EMOM = { format: 'emom', settings: { rounds: 10 }, lines: [buildLine('burpee', { reps: 10 })] };

test('halfway and a round change merge into one utterance', () => {
  expect(createTimer(EMOM).listCuesAt([299, 300, 300.5, 540])).toEqual([
    '299 1',
    '300 ronda 6, mitad del tiempo',
    '540 ronda 10, último minuto',
  ]);
});

test('stale cues are dropped, and of two due cues only the later one plays', () => {
  expect(createTimer(EMOM).listCuesAt([0, 125, 178.2, 9000])).toEqual(['0 ya', '178.2 2']);
});

test('a pause and an undo repeat no cue', () => {
  const taps = [
    [0.5, 'pause'],
    [5, 'resume'],
    [20, 'completeRound'],
    [25, 'undo'],
  ];
  expect(
    createTimer({ ...EMOM, format: 'forTime' }, taps)
      .listPhrasesUntil(30)
      .slice(1),
  ).toEqual(['0 ya', '20 ronda 2']);
});

test('a countdown digit does not interrupt a phrase', () => {
  const timer = createTimer({ ...EMOM, format: 'amrap', settings: { timeCapSec: 30 } }, [
    [22.5, 'completeRound'],
  ]);
  expect(timer.listCuesUntil(25).slice(-5)).toEqual(['22 8', '22.5 ronda 2', '23 ', '24 ', '25 5']);
});

test('each set of a repeated AMRAP is announced, and so is the cash-out', () => {
  const lines = [...EMOM.lines, buildLine('run', { lineType: 'cashOut', distanceM: 200 })];
  const timer = createTimer(
    { format: 'amrap', settings: { timeCapSec: 30, repeatCount: 2, repeatRestSec: 30 }, lines },
    [[40, 'split']],
  );
  expect(timer.listPhrasesUntil(71).slice(1)).toEqual([
    '0 ya, bloque 1',
    '30 ya, correr 200 metros',
    '40 descanso',
    '60 sigue: 10 burpees',
    '70 ya, bloque 2',
  ]);
});

test('the movement after a skipped interval is named at its start', () => {
  const lines = [buildLine('burpee', { intervalIndex: 0 }), buildLine('row', { intervalIndex: 1 })];
  expect(createTimer({ ...EMOM, lines }, [[5, 'skip']]).listCuesAt([5])).toEqual(['5 ronda 2, remo']);
});

test('the dispatcher returns the delay until the next cue', () => {
  const { timeline, getState } = createTimer(EMOM);
  const getDelayMs = (second) => createCueDispatcher()(timeline, getState(second), second * 1000, () => {});
  expect([10, 59.25, 600].map(getDelayMs)).toEqual([47_000, 750, Infinity]);
});

test.each([
  ['run', { distanceM: 400 }, 'correr 400 metros'],
  ['run', { distanceM: 5000 }, 'correr 5 kilómetros'],
  ['row', { distanceM: 1000 }, 'un kilómetro de remo'],
  ['row', { calories: 15, alternateQuantity: 12 }, '15 o 12 calorías de remo'],
  ['row', { calories: 1 }, 'una caloría de remo'],
  ['shuttle-run', { reps: 4, distanceM: 10 }, '4 veces 10 metros de shuttle run'],
  ['plank', { durationSec: 90 }, '90 segundos de plancha'],
  ['plank', { durationSec: 60 }, 'un minuto de plancha'],
  ['plank', { durationSec: 121 }, '2 minutos y un segundo de plancha'],
  ['pull-up', { reps: 12, alternateQuantity: 9 }, '12 o 9 pull ups'],
  ['snatch', { reps: 3 }, '3 snatches'],
  ['toes-to-bar', { reps: 10 }, '10 toes to bar'],
  ['push-up', { reps: 10 }, '10 lagartijas'],
  ['deadlift', { reps: 5 }, '5 repeticiones de peso muerto'],
  ['burpee', { reps: 1 }, 'una repetición de burpee'],
  ['push-up', { isMaxEffort: true }, 'lagartijas al máximo'],
  ['Zancadas raras', { reps: 8 }, '8 zancadas raras'],
])('%s with %o is spoken as "%s"', (movementId, fields, expected) => {
  expect(describeLines([buildLine(movementId, fields)])).toBe(expected);
});

test.each([
  [{ spain: 'es-ES', us: 'es-US', mexico: 'ES_mx' }, 'mexico'],
  [{ spain: 'es', latin: 'es-419' }, 'latin'],
  [{ 'us-default': 'es-US', 'us-local': 'es-US' }, 'us-local'],
  [{ 'mx-network': 'es-MX', spain: 'es-ES' }, 'spain'],
  [{ 'mx-network': 'es-MX' }, 'mx-network'],
  [{ english: 'en-US', estonian: 'est' }, undefined],
])('of the voices %o, %s is selected', (languageById, expected) => {
  const voices = Object.entries(languageById).map(([identifier, language]) => ({ identifier, language }));
  expect(selectSpanishVoice(voices)?.identifier).toBe(expected);
});
