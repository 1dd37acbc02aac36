import { formatPrescription } from '@/lib/library/format-prescription';

import { getBundledDraft } from '../../support/bundled-workouts';

test.each([
  ['Fran', '21-15-9\u00A0· Thruster, Pull-up'],
  ['Pípila', '3\u00A0Deadlift · 15\u00A0Kettlebell swing, 10\u00A0Box jump'],
])('summarizes %s', (title, expectedText) => {
  expect(formatPrescription(getBundledDraft(title), 'en')).toBe(expectedText);
});
