import { describeLines } from './spoken-lines';
import { getBoundaryMs } from './timer-state';
import type { Segment, Timeline, TimerState } from './types';
import { getNextSegment, haveSameLines } from './upcoming-segments';

export type CueTone = 'count' | 'work' | 'rest' | 'notice' | 'finish';

export type Cue = {
  positionMs: number;
  tone: CueTone;
  /** Spanish speech; empty for a cue that only beeps. */
  text: string;
  /** An urgent cue interrupts speech in progress; any other cue waits for it. */
  isUrgent?: boolean;
};

const PREVIEW_LEAD_MS = 10_000;
/** A shorter segment has no separate preview of the next movement. */
const MIN_PREVIEW_SEGMENT_MS = 20_000;
/** Countdown digits are not spoken this soon after a phrase, which they would interrupt. */
const PHRASE_DURATION_MS = 2000;
const MINUTE_MS = 60_000;

const joinPhrases = (phrases: (string | false | undefined)[]) => phrases.filter(Boolean).join(', ');

const hasLatePreview = (segment: Segment) =>
  !segment.isIntervalRemainder && (segment.durationMs ?? 0) >= MIN_PREVIEW_SEGMENT_MS;

/** Names the next movements, unless they repeat the latest work segment. */
function getPreviewText(timeline: Timeline, state: TimerState): string {
  const { segment, completedSegments } = state;
  const nextSegment = getNextSegment(timeline, state);
  const latestWork = segment.phase === 'work' ? segment : completedSegments.at(-1)?.segment;
  if (!nextSegment?.lines.length || haveSameLines(latestWork, nextSegment)) return '';
  return `${segment.phase === 'ready' ? 'primero' : 'sigue'}: ${describeLines(nextSegment.lines)}`;
}

function getWorkStartText({ format, blocks }: Timeline, state: TimerState): string {
  const { block, blockIndex, segment, segmentIndex } = state;
  const previousSegment = block.getSegment(segmentIndex - 1);
  const isBlockStart = previousSegment === undefined;
  const isNewRepeat = isBlockStart && block.repeat?.number !== blocks[blockIndex - 1]?.repeat?.number;
  const roundNumber = segment.round?.number ?? 1;
  const roundTerm = format === 'strength' ? 'serie' : format === 'free' ? 'vuelta' : 'ronda';
  // A rest, the lead-in or a long timed segment has already named these movements.
  const previousWork = state.completedSegments.at(-1);
  const isUnannounced =
    previousWork?.endMs === state.segmentStartMs
      ? !hasLatePreview(previousWork.segment) && !haveSameLines(previousWork.segment, segment)
      : previousSegment?.phase === 'work';
  return joinPhrases([
    isBlockStart && 'ya',
    isNewRepeat && `bloque ${block.repeat?.number}`,
    roundNumber > (previousSegment?.round?.number ?? 1) && `${roundTerm} ${roundNumber}`,
    (isUnannounced || (isBlockStart && segment.section === 'cashOut')) && describeLines(segment.lines),
  ]);
}

function getStartCue(timeline: Timeline, state: TimerState): Cue {
  const { segment, segmentStartMs: positionMs } = state;
  if (segment.phase === 'work')
    return {
      positionMs,
      tone: 'work',
      text: getWorkStartText(timeline, state),
      isUrgent: state.segmentIndex === 0,
    };
  const preview = !hasLatePreview(segment) && getPreviewText(timeline, state);
  return segment.phase === 'ready'
    ? { positionMs, tone: 'notice', text: joinPhrases(['prepárate', preview]) }
    : { positionMs, tone: 'rest', text: joinPhrases(['descanso', preview]) };
}

function listCountdownCues(endMs: number, length: number): Cue[] {
  return Array.from({ length }, (_, index) => ({
    positionMs: endMs - (index + 1) * 1000,
    tone: 'count',
    text: String(index + 1),
    isUrgent: true,
  }));
}

function listBlockCues({ block: { durationMs }, blockStartMs }: TimerState): Cue[] {
  if (!durationMs) return [];
  const endMs = blockStartMs + durationMs;
  const cues = listCountdownCues(endMs, 10);
  if (durationMs >= MINUTE_MS)
    cues.push({ positionMs: endMs - durationMs / 2, tone: 'notice', text: 'mitad del tiempo' });
  if (durationMs >= 1.5 * MINUTE_MS)
    cues.push({ positionMs: endMs - MINUTE_MS, tone: 'notice', text: 'último minuto' });
  return cues;
}

function listSegmentEndCues(timeline: Timeline, state: TimerState): Cue[] {
  const { segment, segmentEndMs, block, blockStartMs } = state;
  const cues = listCountdownCues(segmentEndMs, 3);
  const preview = hasLatePreview(segment) && getPreviewText(timeline, state);
  if (preview) cues.push({ positionMs: segmentEndMs - PREVIEW_LEAD_MS, tone: 'notice', text: preview });
  const finalCountdownStartMs = blockStartMs + (block.durationMs ?? Infinity) - 10_000;
  return cues.filter((cue) => cue.positionMs < finalCountdownStartMs);
}

/** Joins the phrases that share a position, and silences the digits that would interrupt a phrase. */
function mergeCues(cues: Cue[]): Cue[] {
  const phraseCues = cues.filter((cue) => cue.tone !== 'count');
  const cuesByPosition = new Map<number, Cue>();
  for (const cue of phraseCues) {
    const firstCue = cuesByPosition.get(cue.positionMs);
    cuesByPosition.set(cue.positionMs, {
      ...(firstCue ?? cue),
      text: joinPhrases([firstCue?.text, cue.text]),
    });
  }
  for (const cue of cues.filter(({ positionMs }) => !cuesByPosition.has(positionMs))) {
    const interruptsPhrase = phraseCues.some(
      ({ positionMs }) => positionMs < cue.positionMs && cue.positionMs < positionMs + PHRASE_DURATION_MS,
    );
    cuesByPosition.set(cue.positionMs, interruptsPhrase ? { ...cue, text: '' } : cue);
  }
  return [...cuesByPosition.values()].sort((first, second) => first.positionMs - second.positionMs);
}

/** Returns the cues of the current segment in order, or the finish cue. */
export function listCues(timeline: Timeline, state: TimerState): Cue[] {
  if (state.status === 'finished') {
    const text = state.finishReason === 'tap' ? 'terminaste' : 'tiempo';
    return [{ positionMs: state.positionMs, tone: 'finish', text, isUrgent: true }];
  }
  const cues = [
    getStartCue(timeline, state),
    ...listBlockCues(state),
    ...listSegmentEndCues(timeline, state),
  ];
  const boundaryMs = getBoundaryMs(state);
  return mergeCues(
    cues.filter(({ positionMs }) => positionMs >= state.segmentStartMs && positionMs < boundaryMs),
  );
}
