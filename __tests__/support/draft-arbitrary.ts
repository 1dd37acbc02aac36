import * as fc from 'fast-check';

import { LINE_TYPES, WORKOUT_FORMATS } from '@/lib/workout/schema';

const count = fc.integer({ min: 1, max: 200 });
const durationSec = fc.integer({ min: 1, max: 21_600 });
const loadKg = fc.double({ min: 0.5, max: 600, noNaN: true });
const repScheme = fc.array(count, { minLength: 1, maxLength: 5 });
const text = fc.string({ unit: 'binary', maxLength: 12 });

export const settingsArbitrary = fc.record(
  {
    timeCapSec: durationSec,
    rounds: count,
    workSec: durationSec,
    restSec: fc.nat(600),
    repScheme,
    repIncrement: count,
    repeatCount: count,
    repeatRestSec: fc.nat(600),
  },
  { requiredKeys: [] },
);

const lineArbitrary = fc.record(
  {
    rawName: text,
    movementId: fc.constantFrom('thruster', 'run', 'pull-up'),
    lineType: fc.constantFrom(...LINE_TYPES),
    reps: count,
    distanceM: count,
    calories: count,
    durationSec,
    alternateQuantity: count,
    isMaxEffort: fc.boolean(),
    repScheme,
    loadKg,
    alternateLoadKg: loadKg,
    loadUnit: fc.constantFrom('kg', 'lb'),
    loadPercent: count,
    setPrescriptions: fc.array(fc.record({ loadKg, loadPercent: count }, { requiredKeys: [] }), {
      maxLength: 3,
    }),
    implementCount: fc.constantFrom(1, 2),
    intervalIndex: fc.nat(5),
    groupIndex: fc.nat(5),
    groupRoundCount: count,
    note: text,
  },
  { requiredKeys: ['rawName'] },
);

/** Any valid prescription: a draft without unparsed lines or own loads. */
export const prescriptionArbitrary = fc.record(
  {
    title: text.filter(Boolean),
    coachWarmup: text,
    parts: fc.array(
      fc.record(
        {
          label: text,
          format: fc.constantFrom(...WORKOUT_FORMATS),
          settings: settingsArbitrary,
          lines: fc.array(lineArbitrary, { maxLength: 2 }),
          note: text,
          isLoadFixed: fc.boolean(),
        },
        { requiredKeys: ['label', 'format', 'settings', 'lines'] },
      ),
      { minLength: 1, maxLength: 2 },
    ),
  },
  { requiredKeys: ['title', 'parts'] },
);
