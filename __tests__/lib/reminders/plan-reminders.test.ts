import dayjs from 'dayjs';

import { getRemindedCount, planReminders } from '@/lib/reminders/plan-reminders';

const buildPending = (localTime, fields) => ({
  workoutId: 'a',
  finishedAt: dayjs(localTime).toISOString(),
  remindedCount: 0,
  ...fields,
});

const listTimes = (pendingResults, localTime) =>
  planReminders(pendingResults, dayjs(localTime).valueOf()).map(({ atMs }) => dayjs(atMs).format('D HH:mm'));

test.each([
  ['2027-01-05 18:30', ['5 20:30', '6 08:00']],
  ['2027-01-05 05:45', ['5 07:45', '6 08:00']],
  ['2027-01-06 00:55', ['6 02:55', '6 08:00']],
])('a finish at %s is reminded at %j', (finishTime, expected) => {
  expect(listTimes([buildPending(finishTime)], finishTime)).toEqual(expected);
});

test('a past reminder is not planned again, even after the clock is set backwards', () => {
  const pendingResult = buildPending('2027-01-05 18:00');
  expect(listTimes([pendingResult], '2027-01-06 08:00')).toEqual([]);
  const remindedCount = getRemindedCount(pendingResult, dayjs('2027-01-05 21:00').valueOf());
  expect(listTimes([{ ...pendingResult, remindedCount }], '2027-01-05 19:00')).toEqual(['6 08:00']);
});

test('the parts of one workout share two reminders', () => {
  expect(
    listTimes([buildPending('2027-01-05 18:50'), buildPending('2027-01-05 18:20')], '2027-01-05 19:00'),
  ).toEqual(['5 20:50', '6 08:00']);
});
