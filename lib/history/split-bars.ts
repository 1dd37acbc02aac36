import { listWorkLines } from '@/lib/results/prescription';
import type { Result } from '@/lib/results/schema';
import type { LineDraft } from '@/lib/workout/schema';

type SplitBar = {
  index: number;
  /** The Hyrox run or station; undefined for a round or a lap. */
  line?: LineDraft;
  durationSec: number;
  /** The duration relative to the longest split, from 0 to 1. */
  fraction: number;
};

/** Returns one bar per recorded Hyrox split, round or lap. */
export function listSplitBars({ partSnapshot, hyroxSplits, roundSplits = [] }: Result): SplitBar[] {
  const splitsSec = hyroxSplits?.length ? hyroxSplits : roundSplits;
  const lines = splitsSec === hyroxSplits ? listWorkLines(partSnapshot) : [];
  const longestSec = Math.max(...splitsSec);
  return splitsSec
    .map((durationSec, index) => ({
      index,
      line: lines[index],
      durationSec,
      fraction: durationSec / longestSec,
    }))
    .filter(({ durationSec }) => durationSec > 0);
}
