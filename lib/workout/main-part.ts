import { getPrescribedDuration } from './part-settings';
import type { PartDraft } from './schema';

const UNCAPPED_PART_ESTIMATE_SEC = 600;

function getPartPriority({ format, settings }: PartDraft): number {
  if (format === 'strength' || format === 'free') return 0;
  return (settings.repeatCount ?? 1) * (getPrescribedDuration(settings) ?? UNCAPPED_PART_ESTIMATE_SEC);
}

/** Returns the longest conditioning part, or the first part when there is none. `parts` must not be empty. */
export function getMainPart<Part extends PartDraft>(parts: readonly Part[]): Part {
  return parts.reduce((mainPart, part) =>
    getPartPriority(part) > getPartPriority(mainPart) ? part : mainPart,
  );
}
