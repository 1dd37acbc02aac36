import type { Language } from '@/lib/text/language';

import type { PartDraft, WorkoutDraft } from './schema';
import { deriveTitle } from './title';

export function createEmptyPart(): PartDraft {
  return { label: '', format: 'forTime', settings: {}, lines: [] };
}

/** True when `part` prescribes nothing, as that of a free timer. */
export function isPartEmpty(part: PartDraft): boolean {
  return part.lines.length === 0 && !part.note;
}

/** Returns the starting point of manual entry: one part without lines, under a derived title. */
export function createEmptyDraft(language: Language): WorkoutDraft {
  const parts = [createEmptyPart()];
  return { title: deriveTitle(parts, language), parts };
}
