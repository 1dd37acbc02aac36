import type { ProfileValues } from '@/lib/profile/schema';
import type { Language } from '@/lib/text/language';
import { formatLine, formatRxLoad } from '@/lib/workout/format-line';
import { getAthleteLoads } from '@/lib/workout/scaling';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import type { Timeline, TimerState } from './types';
import { getNextSegment, haveSameLines, listUpcomingWork } from './upcoming-segments';

const MAX_UPCOMING_SEGMENT_COUNT = 12;

/** Returns the lines in progress and the ones that follow, unless they are the same. */
export function getVisibleLines(timeline: Timeline, state: TimerState) {
  const { segment } = state;
  const upcomingWork = listUpcomingWork(
    timeline,
    state,
    timeline.format === 'forTime' ? MAX_UPCOMING_SEGMENT_COUNT : 1,
  );
  // For Time lists the whole round, for the athlete who never taps.
  const roundEndIndex = upcomingWork.findIndex(({ isRoundEnd }) => isRoundEnd);
  const nextLines = upcomingWork
    .slice(0, roundEndIndex < 0 ? undefined : roundEndIndex + 1)
    .filter((other, index) => !haveSameLines(other, upcomingWork[index - 1] ?? segment))
    .flatMap(({ lines }) => lines);
  const isRestIntervalNext = timeline.format === 'emom' && getNextSegment(timeline, state)?.phase === 'rest';
  const restLine: LineDraft = { rawName: '', lineType: 'rest' };
  return { currentLines: segment.lines, nextLines: isRestIntervalNext ? [restLine] : nextLines };
}

/** Formats the athlete's own load in their unit, such as `2 × 15 kg` or `75%`; empty without a load. */
export function formatAthleteLoad(line: LineDraft, part: PartDraft, profile: ProfileValues): string {
  const [loadKg, alternateLoadKg] = getAthleteLoads(line, part, profile);
  return formatRxLoad({ ...line, loadKg, alternateLoadKg, loadUnit: profile.loadUnit });
}

/** Prefixes the line with its inner round count, as in `3 × 5 Pull-up`. */
export function formatGroupedLine(line: LineDraft, language: Language): string {
  const { groupRoundCount = 1 } = line;
  return (groupRoundCount > 1 ? `${groupRoundCount} × ` : '') + formatLine(line, language);
}
