import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { detailsFormSchema, getDetailsFormInput } from '@/lib/workout/details-form';
import { applyEdit, editPart, moveItem } from '@/lib/workout/edit-draft';
import { isSameDraft } from '@/lib/workout/same-draft';

const DERIVED_DRAFT = { title: 'For Time: Thruster, Pull-up', parts: [buildPart()] };
const changeToAmrap = editPart(0, () => ({ format: 'amrap' }));

function submitTitle(draft, title) {
  const values = detailsFormSchema.parse({ ...getDetailsFormInput(draft), title });
  return applyEdit(draft, (current) => ({ ...current, ...values }), 'en');
}

test('a derived title follows edits, also after a change of language', () => {
  expect(applyEdit(DERIVED_DRAFT, changeToAmrap, 'es').title).toBe('AMRAP: Thruster, Pull-up');
  expect(getDetailsFormInput(DERIVED_DRAFT).title).toBe('');
});

test('a typed title stays until it is cleared', () => {
  const draft = applyEdit(submitTitle(DERIVED_DRAFT, ' Fran '), changeToAmrap, 'en');
  expect(draft.title).toBe('Fran');
  expect(submitTitle(draft, '  ').title).toBe('AMRAP: Thruster, Pull-up');
});

test('equality ignores ids and undefined fields', () => {
  expect(isSameDraft(buildWorkout(), buildWorkout({ coachWarmup: undefined }))).toBe(true);
  expect(isSameDraft(buildWorkout(), changeToAmrap(buildWorkout()))).toBe(false);
});

test.each([
  [0, 1, 'bac'],
  [2, -1, 'acb'],
  [0, -1, 'abc'],
  [2, 1, 'abc'],
])('moving index %d by %d gives %s', (index, offset, expected) => {
  expect(moveItem([...'abc'], index, offset).join('')).toBe(expected);
});
