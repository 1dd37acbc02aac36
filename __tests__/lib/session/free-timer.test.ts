import { createTimer } from '@/__tests__/support/timer';
import {
  DEFAULT_FREE_TIMER_SETTINGS,
  FREE_TIMER_FIELDS,
  FREE_TIMER_FORMATS,
  getFreeTimerDurationSec,
  isLongEnoughToSave,
  stepSetting,
} from '@/lib/session/free-timer';
import { freeTimerSettingsDefinition } from '@/storage/definitions/free-timer-settings';

test('a free timer can be saved from exactly 60 s', () => {
  const { getState } = createTimer({ format: 'free', settings: {}, lines: [] });
  expect([59.999, 60].map((second) => isLongEnoughToSave(getState(second)))).toEqual([false, true]);
});

test('the default timers have their usual durations', () => {
  expect(
    FREE_TIMER_FORMATS.map((format) => getFreeTimerDurationSec(format, DEFAULT_FREE_TIMER_SETTINGS[format])),
  ).toEqual([0, 720, 1200, 600, 240, 900]);
});

test.each(Object.entries(FREE_TIMER_FIELDS))(
  '%s steps through valid values to its maximum, reversibly',
  (field, { setting, min, max }) => {
    let settings = stepSetting(stepSetting({ [setting]: min }, field, 1), field, -1);
    while ((settings[setting] ?? 0) < max) {
      expect(freeTimerSettingsDefinition.schema.safeParse({ intervals: settings }).success).toBe(true);
      const nextSettings = stepSetting(settings, field, 1);
      expect(stepSetting(nextSettings, field, -1)).toEqual(settings);
      settings = nextSettings;
    }
    expect(settings[setting]).toBe(max);
  },
);
