import { formatPrescription } from '@/lib/library/format-prescription';

import { getBundledDraft } from '../../support/bundled-workouts';

test.each([
  ['Fran', '21-15-9\u00A0· Thruster, Pull-up'],
  ['Pípila', '3\u00A0Deadlifts · 15\u00A0Kettlebell swings, 10\u00A0Box jumps'],
])('summarizes %s', (title, expectedText) => {
  expect(formatPrescription(getBundledDraft(title), 'en')).toBe(expectedText);
});
