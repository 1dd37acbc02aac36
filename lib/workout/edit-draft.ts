import type { Language } from '@/lib/text/language';

import { workoutDraftSchema, type LineDraft, type PartDraft, type WorkoutDraft } from './schema';
import { deriveTitle, isTitleDerived } from './title';

export type DraftEdit = (draft: WorkoutDraft) => WorkoutDraft;
export type MoveOffset = -1 | 1;

/** Applies `edit` and validates the outcome. A derived or blank title is derived again in `language`. */
export function applyEdit(draft: WorkoutDraft, edit: DraftEdit, language: Language): WorkoutDraft {
  const editedDraft = edit(draft);
  const isDerived = editedDraft.title === '' || (editedDraft.title === draft.title && isTitleDerived(draft));
  const title = isDerived ? deriveTitle(editedDraft.parts, language) : editedDraft.title;
  return workoutDraftSchema.parse({ ...editedDraft, title });
}

/** Returns a copy of `items` with the item at `index` moved by `offset`, within the bounds of the array. */
export function moveItem<Item>(items: readonly Item[], index: number, offset: MoveOffset): Item[] {
  return items
    .toSpliced(index, 1)
    .toSpliced(Math.max(0, index + offset), 0, ...items.slice(index, index + 1));
}

export function editParts(getNext: (parts: PartDraft[]) => PartDraft[]): DraftEdit {
  return (draft) => ({ ...draft, parts: getNext(draft.parts) });
}

export function editPart(partIndex: number, getChanges: (part: PartDraft) => Partial<PartDraft>): DraftEdit {
  return editParts((parts) =>
    parts.map((part, index) => (index === partIndex ? { ...part, ...getChanges(part) } : part)),
  );
}

export function editLines(partIndex: number, getNext: (lines: LineDraft[]) => LineDraft[]): DraftEdit {
  return editPart(partIndex, ({ lines }) => ({ lines: getNext(lines) }));
}
