import type { ProfileValues } from '@/lib/profile/schema';
import type { LineDraft, PartDraft, PartSettings } from '@/lib/workout/schema';

import { generateIntervalSegments, getIntervalsDurationMs } from './interval-segments';
import { selectQuantity } from './round-lines';
import {
  createRestSegment,
  generateRoundSegments,
  getTimedRoundsDurationMs,
  hasTimedLines,
} from './round-segments';
import type { Block, Segment, Timeline } from './types';

const LEAD_IN_MS = 10_000;

function* concatenateSegments(sources: Iterable<Segment>[]): Generator<Segment> {
  for (const source of sources) yield* source;
}

function createBlock(...sources: Iterable<Segment>[]): Block {
  const iterator = concatenateSegments(sources);
  const segments: Segment[] = [];
  return {
    getSegment(index) {
      while (segments.length <= index) {
        const result = iterator.next();
        if (result.done) break;
        segments.push(result.value);
      }
      return segments[index];
    },
  };
}

function listSectionSegments(lines: LineDraft[], section: 'buyIn' | 'cashOut'): Segment[] {
  return lines
    .filter((line) => line.lineType === section)
    .map((line) => ({ phase: 'work', lines: [line], completionEvent: 'split', section }));
}

/** An AMRAP has no fixed round count, so its `rounds` and `restSec` describe repetitions of the whole part. */
function normalizeSettings({ format, settings }: PartDraft): PartSettings {
  if (format !== 'amrap') return settings;
  const {
    workSec,
    timeCapSec = workSec,
    rounds = 1,
    repeatCount = rounds,
    restSec,
    repeatRestSec,
  } = settings;
  const restSettings = repeatCount > 1 && !repeatRestSec && { repeatRestSec: restSec, restSec: undefined };
  return { ...settings, timeCapSec, repeatCount, ...restSettings };
}

/** Returns the segments of a part without buy-in or cash-out lines, and their duration when it is fixed. */
function compileRounds(part: PartDraft): { segments: Iterable<Segment>; durationMs?: number } {
  const { format, settings, lines } = part;
  if (
    hasTimedLines(part) &&
    (!settings.workSec || (lines.length > 1 && lines[0]?.intervalIndex === undefined))
  )
    return { segments: generateRoundSegments(part), durationMs: getTimedRoundsDurationMs(part) };
  if (format === 'emom' || format === 'tabata' || (format === 'intervals' && settings.workSec))
    return { segments: generateIntervalSegments(part), durationMs: getIntervalsDurationMs(part) };
  return { segments: generateRoundSegments(part) };
}

function listWorkBlocks(part: PartDraft): Block[] {
  const buyIn = listSectionSegments(part.lines, 'buyIn');
  const cashOut = listSectionSegments(part.lines, 'cashOut');
  const lines = part.lines.filter(({ lineType }) => lineType !== 'buyIn' && lineType !== 'cashOut');
  const { segments, durationMs } = compileRounds({ ...part, lines });
  const capMs = part.settings.timeCapSec && part.settings.timeCapSec * 1000;
  const limitMs = Math.min(durationMs ?? Infinity, capMs ?? Infinity);
  const timing = { capMs, durationMs: limitMs < Infinity ? limitMs : undefined };

  // Fixed intervals start after the buy-in. The cash-out of an AMRAP follows its time cap.
  if (durationMs) return [createBlock(buyIn), { ...createBlock(segments), ...timing }, createBlock(cashOut)];
  if (part.format === 'amrap') return [{ ...createBlock(buyIn, segments), ...timing }, createBlock(cashOut)];
  return [{ ...createBlock(buyIn, segments, cashOut), ...timing }];
}

/** Compiles any valid part. `loadCategory` selects one value of each quantity pair. */
export function buildTimeline(part: PartDraft, loadCategory?: ProfileValues['loadCategory']): Timeline {
  const { format } = part;
  const settings = normalizeSettings(part);
  const { repeatCount: count = 1, repeatRestSec } = settings;
  const lines = part.lines.map((line) => selectQuantity(line, loadCategory));
  const workBlocks = listWorkBlocks({ ...part, settings, lines }).filter((block) => block.getSegment(0));
  const restBlocks = repeatRestSec ? [createBlock([createRestSegment(repeatRestSec)])] : [];
  const blocks = Array.from({ length: count }, (_, index) => [
    ...(index > 0 ? restBlocks : []),
    ...workBlocks.map((block) => (count > 1 ? { ...block, repeat: { number: index + 1, count } } : block)),
  ]);
  const leadIn: Timeline['leadIn'] = {
    phase: 'ready',
    lines: [],
    durationMs: format === 'free' ? 0 : LEAD_IN_MS,
  };
  return { format, leadIn, blocks: [createBlock([leadIn]), ...blocks.flat()] };
}
