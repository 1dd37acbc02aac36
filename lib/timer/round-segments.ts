import { isWorkLine } from '@/lib/workout/line-type';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';
import { DEFAULT_SET_REST_SEC } from '@/lib/workout/timing-defaults';

import { getRoundLines, getSchemeLength } from './round-lines';
import { MAX_TIMER_DURATION_MS } from './timer-state';
import type { Segment } from './types';

/** Without `durationSec`, the rest lasts until it is skipped. */
export function createRestSegment(durationSec: number | undefined): Segment {
  return { phase: 'rest', lines: [], durationMs: durationSec ? durationSec * 1000 : undefined };
}

function splitIntoRuns(lines: LineDraft[], isSameRun: (first: LineDraft, line: LineDraft) => boolean) {
  const runs: [LineDraft, ...LineDraft[]][] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run && isSameRun(run[0], line)) run.push(line);
    else runs.push([line]);
  }
  return runs;
}

function getRoundCount(part: PartDraft): number {
  const { format, settings } = part;
  if (format === 'amrap') return Infinity;
  const schemeLength = getSchemeLength(part);
  if (settings.rounds) {
    // "2 rounds of 21-15-9" performs the scheme twice.
    const repeatsScheme = format === 'forTime' && schemeLength && settings.rounds < schemeLength;
    return repeatsScheme ? settings.rounds * schemeLength : Math.max(settings.rounds, schemeLength ?? 0);
  }
  const isOpenEnded = settings.repIncrement || format === 'strength' || format === 'free';
  return schemeLength ?? (isOpenEnded ? Infinity : 1);
}

/** True when each movement runs on the clock for its own duration, as in a warm-up. */
export function hasTimedLines({ format, lines }: PartDraft): boolean {
  return format === 'intervals' && lines.some(isWorkLine) && lines.every((line) => line.durationSec);
}

function listRoundSegments(part: PartDraft, roundIndex: number, roundCount: number): Segment[] {
  const { format, settings } = part;
  const isTimed = hasTimedLines(part);
  const isChipper = format === 'forTime' && roundCount === 1;

  function listSegments(lines: LineDraft[], isGroup: boolean): Segment[] {
    const isPerLine = isTimed || format === 'hyrox' || format === 'strength' || (isChipper && !isGroup);
    const runs = splitIntoRuns(lines, (first, line) => !isPerLine && isWorkLine(first) && isWorkLine(line));
    return runs.map((run) => {
      const { durationSec, ...line } = run[0];
      if (!isWorkLine(line)) return createRestSegment(durationSec ?? settings.restSec);
      if (isTimed && durationSec) return { phase: 'work', lines: [line], durationMs: durationSec * 1000 };
      return { phase: 'work', lines: run, completionEvent: format === 'strength' ? 'completeSet' : 'split' };
    });
  }

  function expandGroup(lines: [LineDraft, ...LineDraft[]]): Segment[] {
    const count = lines[0].groupRoundCount ?? 1;
    if (count === 1 || lines[0].groupIndex === undefined) return listSegments(lines, false);
    const ungroupedLines = lines.map(({ groupIndex, groupRoundCount, ...line }) => line);
    const segments = listSegments(ungroupedLines, true);
    return Array.from({ length: count }, (_, index) =>
      segments.map((segment) => ({ ...segment, innerRound: { number: index + 1, count } })),
    ).flat();
  }

  const lines = getRoundLines(part, roundIndex);
  // An AMRAP round takes one tap, so its inner groups are listed and not stepped through.
  const segments =
    format === 'amrap'
      ? listSegments(lines, false)
      : splitIntoRuns(lines, (first, line) => first.groupIndex === line.groupIndex).flatMap(expandGroup);
  if (!lines.some(isWorkLine)) segments.unshift({ phase: 'work', lines: [] });

  const roundEndEvent =
    format === 'strength' ? 'completeSet' : format === 'hyrox' ? 'split' : 'completeRound';
  const roundStartIndex = segments.findIndex((segment) => segment.phase === 'work');
  const roundEndIndex = segments.findLastIndex((segment) => segment.phase === 'work');
  const round = { number: roundIndex + 1, count: roundCount };
  return segments.map((segment, index) => ({
    ...segment,
    round,
    isRoundStart: index === roundStartIndex,
    isRoundEnd: index === roundEndIndex,
    ...(index === roundEndIndex && !isTimed && { completionEvent: roundEndEvent }),
  }));
}

function getRoundRest({ format, settings: { restSec, workSec } }: PartDraft): Segment | undefined {
  if (format !== 'strength' || restSec !== undefined) return restSec ? createRestSegment(restSec) : undefined;
  return {
    ...createRestSegment(workSec ?? DEFAULT_SET_REST_SEC),
    isIntervalRemainder: workSec !== undefined,
  };
}

/** Generates the rounds of a part that follows its lines, with rests between rounds and none at the end. */
export function* generateRoundSegments(part: PartDraft): Generator<Segment> {
  // Lifts that each have their own scheme are performed one after another; other lines form a superset.
  const isSequential =
    part.format === 'strength' && part.lines.length > 1 && part.lines.every((line) => line.repScheme);
  const circuits = isSequential
    ? part.lines.map((line) => ({
        ...part,
        settings: { ...part.settings, rounds: undefined },
        lines: [line],
      }))
    : [part];
  const roundRest = getRoundRest(part);
  let pendingRests: Segment[] = [];

  for (const circuit of circuits) {
    const roundCount = getRoundCount(circuit);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      yield* pendingRests;
      const segments = listRoundSegments(circuit, roundIndex, roundCount);
      pendingRests = segments.splice(segments.findIndex((segment) => segment.isRoundEnd) + 1);
      if (roundRest && pendingRests.length === 0)
        pendingRests = [{ ...roundRest, round: segments[0]?.round }];
      yield* segments;
    }
  }
}

/** Returns the duration of a part for which `hasTimedLines` is true; Infinity when it outlasts the timer. */
export function getTimedRoundsDurationMs(part: PartDraft): number {
  let totalMs = 0;
  for (const { durationMs = Infinity } of generateRoundSegments(part)) {
    totalMs += durationMs;
    if (totalMs > MAX_TIMER_DURATION_MS) return Infinity;
  }
  return totalMs;
}
