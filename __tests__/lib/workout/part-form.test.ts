import * as fc from 'fast-check';

import { settingsArbitrary } from '@/__tests__/support/draft-arbitrary';
import { buildPart } from '@/__tests__/support/workouts';
import { isInputBlank } from '@/lib/workout/form-fields';
import {
  convertSettingsInput,
  getPartFormInput,
  partFormSchema,
  SETTING_NAMES,
} from '@/lib/workout/part-form';
import { convertSettings, findTimingProblem, getOptionalSettingNames } from '@/lib/workout/part-settings';
import { partDraftSchema, WORKOUT_FORMATS } from '@/lib/workout/schema';

test('an untouched form shows and returns every setting', () => {
  fc.assert(
    fc.property(settingsArbitrary, (settings) => {
      const fields = { label: 'A', format: 'amrap', settings, note: 'note', isLoadFixed: true };
      const input = getPartFormInput(fields);
      expect(partFormSchema.parse(input)).toEqual(fields);
      expect(SETTING_NAMES.filter((name) => !isInputBlank(input.settings[name])).sort()).toEqual(
        Object.keys(settings).sort(),
      );
    }),
  );
});

test.each([
  [{ rounds: 3, timeCapSec: 900 }, 'amrap', { timeCapSec: 900 }],
  [{}, 'amrap', { timeCapSec: 600 }],
  [{ timeCapSec: 720 }, 'emom', { rounds: 12, workSec: 60 }],
  [{ rounds: 12, workSec: 60 }, 'amrap', { timeCapSec: 720 }],
  [{ rounds: 12, workSec: 60 }, 'forTime', {}],
  [{ timeCapSec: 720 }, 'tabata', { rounds: 8, workSec: 20, restSec: 10 }],
  [{ rounds: 4 }, 'intervals', { rounds: 4, workSec: 40, restSec: 20 }],
  [{ repScheme: [5, 3, 1] }, 'strength', { rounds: 3, repScheme: [5, 3, 1], restSec: 120 }],
  [{ rounds: 3, timeCapSec: 900 }, 'free', {}],
])('%j converts to %s as %j', (settings, format, expected) => {
  const input = getPartFormInput(buildPart({ settings }));
  expect(
    partFormSchema.parse({ ...input, settings: convertSettingsInput(input.settings, format) }).settings,
  ).toEqual(expected);
});

test('a changed format is always valid and can be timed', () => {
  fc.assert(
    fc.property(settingsArbitrary, fc.constantFrom(...WORKOUT_FORMATS), (settings, format) => {
      const part = partDraftSchema.parse(buildPart({ format, settings: convertSettings(settings, format) }));
      expect(findTimingProblem(part)).toBeUndefined();
    }),
  );
});

test('every format except EMOM can add a rest', () => {
  expect(WORKOUT_FORMATS.filter((format) => !getOptionalSettingNames(format).includes('restSec'))).toEqual([
    'emom',
  ]);
});

test('invalid settings stay as typed when the format changes', () => {
  const input = { ...getPartFormInput(buildPart()).settings, rounds: 'x' };
  expect(convertSettingsInput(input, 'amrap')).toBe(input);
});

test.each([
  ['amrap', {}, 'missingDuration'],
  ['intervals', { workSec: 40, restSec: 20 }, 'missingRounds'],
  ['intervals', { rounds: 4 }, undefined],
  ['emom', { workSec: 60 }, undefined],
  ['forTime', {}, undefined],
])('%s with %j has the timing problem %s', (format, settings, expected) => {
  expect(findTimingProblem(buildPart({ format, settings }))).toBe(expected);
});
