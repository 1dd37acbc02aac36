import { getTextKey } from '@/lib/text/normalize-text';
import { memoizeByIdentity } from '@/lib/utils/memoize-by-identity';
import { isWorkLine } from '@/lib/workout/line-type';
import type { PartDraft } from '@/lib/workout/schema';
import { TABATA_DEFAULTS } from '@/lib/workout/timing-defaults';
import { isTitleDerived } from '@/lib/workout/title';

import type { Result } from './schema';

/** A title derived from `part` has the same key in either language. */
function getTitleKey(title: string, part: PartDraft): string {
  return isTitleDerived({ title, parts: [part] }) ? '' : getTextKey(title);
}

const getResultTitleKey = memoizeByIdentity((result: Result) =>
  getTitleKey(result.workoutTitle, result.partSnapshot),
);

/** A cheap key that all matching results share, which narrows the input of `findMatchingResults`. */
export const getCandidateKey = memoizeByIdentity(({ format, lines }: PartDraft) =>
  [format, ...lines.filter(isWorkLine).map((line) => line.movementId)].join(),
);

/** Reduces `[5, 5, 5]` to `5`, so that "5-5-5" and "3 x 5" are the same prescription. */
function simplifyRepScheme(repScheme: number[] | undefined) {
  return new Set(repScheme).size === 1 ? repScheme?.[0] : repScheme;
}

/** Returns the round count, and the durations that bound a score. */
function getTimingKey({ format, settings }: Pick<PartDraft, 'format' | 'settings'>) {
  const { rounds, repScheme, timeCapSec, workSec } = settings;
  const roundCount = rounds ?? repScheme?.length ?? 1;
  switch (format) {
    case 'amrap':
      return [roundCount, timeCapSec ?? workSec];
    case 'tabata':
      return [rounds ?? TABATA_DEFAULTS.rounds, workSec ?? TABATA_DEFAULTS.workSec];
    case 'emom':
    case 'intervals':
      return [roundCount, workSec, rounds ? undefined : timeCapSec];
    default:
      return [roundCount];
  }
}

/**
 * Identifies the work of a part: format, movements and quantities, and the durations that bound a score.
 * Loads, labels, notes, rests and the cap of a timed part are excluded.
 */
const getPartSignature = memoizeByIdentity(({ format, settings, lines }: PartDraft) =>
  JSON.stringify([
    format,
    getTimingKey({ format, settings }),
    settings.repIncrement,
    settings.repeatCount ?? 1,
    lines
      .filter(isWorkLine)
      .map((line) => [
        line.movementId ?? getTextKey(line.rawName),
        line.lineType ?? 'work',
        simplifyRepScheme(line.repScheme) ?? line.reps ?? simplifyRepScheme(settings.repScheme),
        line.distanceM,
        line.calories,
        line.durationSec,
        line.groupRoundCount ?? 1,
      ]),
  ]),
);

/** False for a free timer of any format: nothing says what was trained. */
export function hasLines(part: PartDraft): boolean {
  return part.lines.length > 0;
}

/**
 * Returns the results, Rx and scaled, whose title and prescription match `workoutTitle` and `part`. A part
 * without movements matches nothing.
 */
export function findMatchingResults(results: Iterable<Result>, workoutTitle: string, part: PartDraft) {
  if (!hasLines(part)) return [];
  const titleKey = getTitleKey(workoutTitle, part);
  const signature = getPartSignature(part);
  const hasSameTitle = (result: Result) =>
    result.workoutTitle === workoutTitle || getResultTitleKey(result) === titleKey;
  return [...results].filter(
    (result) => getPartSignature(result.partSnapshot) === signature && hasSameTitle(result),
  );
}
