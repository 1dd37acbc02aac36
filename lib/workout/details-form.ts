import { z } from 'zod';

import { createTextFieldSchema } from './form-fields';
import { WORKOUT_LIMITS, type WorkoutDraft } from './schema';
import { isTitleDerived } from './title';

/** A blank title stands for the derived one. */
export const detailsFormSchema = z.object({
  title: createTextFieldSchema(WORKOUT_LIMITS.titleLength).transform((title = '') => title),
  coachWarmup: createTextFieldSchema(WORKOUT_LIMITS.textLength),
});

export function getDetailsFormInput(draft: WorkoutDraft): z.input<typeof detailsFormSchema> {
  return { title: isTitleDerived(draft) ? '' : draft.title, coachWarmup: draft.coachWarmup ?? '' };
}
