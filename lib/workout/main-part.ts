import type { PartDraft } from './schema';

const UNCAPPED_PART_ESTIMATE_SEC = 600;

function getPartPriority({ format, settings }: PartDraft): number {
  if (format === 'strength' || format === 'free') return 0;
  const { timeCapSec, workSec, restSec = 0, rounds = 1, repeatCount = 1 } = settings;
  return repeatCount * (timeCapSec ?? (workSec ? rounds * (workSec + restSec) : UNCAPPED_PART_ESTIMATE_SEC));
}

/** Returns the longest conditioning part, or the first part when there is none. `parts` must not be empty. */
export function getMainPart<Part extends PartDraft>(parts: readonly Part[]): Part {
  return parts.reduce((mainPart, part) =>
    getPartPriority(part) > getPartPriority(mainPart) ? part : mainPart,
  );
}
