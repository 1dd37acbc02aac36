import type { LineDraft } from './schema';

/** True for every line but a rest, so also for a buy-in and a cash-out. */
export const isWorkLine = (line: LineDraft) => line.lineType !== 'rest';
