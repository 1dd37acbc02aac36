import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { formatWorkoutText } from '@/lib/sharing/workout-text';

test('the text has every part, section, load and note', () => {
  expect(formatWorkoutText(CLASS_DRAFT, 'en')).toBe(`Jueves de pierna

Warm-up:
2 rondas: 200 m remo, 10 sentadillas

Fuerza
Strength · 5-3-1 · rest 2:00
Back squats @ 70%, 80%, 90% (Tempo 30X1)

EMOM · 9:00 · every 1:00
Minute 1:
15/12 cal Row
Minute 2:
Max Burpees
Minute 3:
Rest

Metcon
For Time · 2 rounds · cap 20:00
Buy-in:
800 m Run
3 rounds of:
5 Pull-ups
10 Push-ups
Then:
15 Thrusters @ 95/65 lb
1:30 Rest
Cash-out:
100 Double unders
En parejas`);
});

test("the text has neither the sender's own load nor unparsed lines", () => {
  const parts = [buildPart({ lines: [buildLine('thruster', { loadKg: 43, scaledLoadKg: 30 })] })];
  expect(formatWorkoutText({ title: 'Fran', parts, unparsedLines: ['private'] }, 'es')).toBe(
    'Fran\n\nPor tiempo · 21-15-9\nThrusters @ 43 kg',
  );
});
