import type { LineDraft, WorkoutFormat } from '@/lib/workout/schema';

/** A one-based position in a sequence. `count` is Infinity when the sequence is open-ended. */
type Ordinal = { number: number; count: number };

/** A span of the timer that ends after `durationMs`, or on a tap when `durationMs` is undefined. */
export type Segment = {
  phase: 'ready' | 'work' | 'rest';
  /** The movements, with the reps and the load of this round. */
  lines: readonly LineDraft[];
  durationMs?: number;
  /** Measures `durationMs` from the start of the previous segment, as in "one set every 2:00". */
  isIntervalRemainder?: boolean;
  /** The event that completes the segment. A segment without one accepts `skip`. */
  completionEvent?: 'completeRound' | 'completeSet' | 'split';
  round?: Ordinal;
  innerRound?: Ordinal;
  isRoundStart?: boolean;
  /** Marks the last work segment of a round. */
  isRoundEnd?: boolean;
  section?: 'buyIn' | 'cashOut';
};

/** A run of segments under one time cap. */
export type Block = {
  /** Segments are generated on demand: an AMRAP is unbounded, and nested rounds can reach millions. */
  getSegment(index: number): Segment | undefined;
  capMs?: number;
  /** The longest possible duration of a work block, when it is known. */
  durationMs?: number;
  repeat?: Ordinal;
};

export type Timeline = {
  format: WorkoutFormat;
  leadIn: Segment & { durationMs: number };
  /** The first block holds only `leadIn`. */
  blocks: readonly [Block, ...Block[]];
};

export type SegmentAddress = { blockIndex: number; segmentIndex: number };

export type SetValues = { reps?: number; loadKg?: number };

export type CompletedSegment = SetValues & { segment: Segment; startMs: number; endMs: number };

/** `atMs` is epoch time. Every other time is a position: milliseconds since `start`, excluding pauses. */
export type TimerState = SegmentAddress & {
  status: 'idle' | 'running' | 'paused' | 'finished';
  /** The instant that the state describes; the finish instant once the timer is finished. */
  atMs: number;
  positionMs: number;
  block: Block;
  segment: Segment;
  blockStartMs: number;
  segmentStartMs: number;
  /** Infinity for a segment that ends on a tap. */
  segmentEndMs: number;
  /** Infinity during the lead-in. */
  workStartMs: number;
  /** Work segments only, in order. */
  completedSegments: CompletedSegment[];
  hasReachedCap: boolean;
  finishReason?: 'time' | 'tap' | 'durationLimit';
};
