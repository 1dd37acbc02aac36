import { formatPrescription } from '@/lib/library/format-prescription';

import { getBundledDraft } from '../../support/bundled-workouts';

test.each([
  ['Fran', '21-15-9\u00A0· Thrusters, Pull-ups'],
  ['Pípila', '5\u00A0× 3\u00A0Deadlifts · 15\u00A0Kettlebell swings, 10\u00A0Box jumps'],
  ['Cindy', '5\u00A0Pull-ups, 10\u00A0Push-ups, 15\u00A0Air squats'],
  ['Chelsea', 'Every 1:00\u00A0· 5\u00A0Pull-ups, 10\u00A0Push-ups, 15\u00A0Air squats'],
])('summarizes %s', (title, expectedText) => {
  expect(formatPrescription(getBundledDraft(title), 'en')).toBe(expectedText);
});
