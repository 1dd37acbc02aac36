import type { Segment, SegmentAddress, Timeline } from './types';

function* generateFollowingSegments(
  { blocks }: Timeline,
  address: SegmentAddress,
): Generator<Segment, undefined> {
  let index = address.segmentIndex + 1;
  for (const block of blocks.slice(address.blockIndex)) {
    for (let segment = block.getSegment(index); segment; segment = block.getSegment(++index)) yield segment;
    index = 0;
  }
}

export function getNextSegment(timeline: Timeline, address: SegmentAddress): Segment | undefined {
  return generateFollowingSegments(timeline, address).next().value;
}

/** Returns up to `maxCount` work segments after `address`. */
export function listUpcomingWork(timeline: Timeline, address: SegmentAddress, maxCount: number): Segment[] {
  const segments: Segment[] = [];
  for (const segment of generateFollowingSegments(timeline, address)) {
    if (segment.phase === 'work' && segments.push(segment) === maxCount) break;
  }
  return segments;
}

export function haveSameLines(first: Segment | undefined, second: Segment | undefined): boolean {
  return JSON.stringify(first?.lines) === JSON.stringify(second?.lines);
}
