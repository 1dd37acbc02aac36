import dayjs from 'dayjs';

import { getEpochDay } from '@/lib/dates/local-date';
import { formatDuration } from '@/lib/units/duration';
import { convertFromKg, convertToKg, type LoadUnit } from '@/lib/units/load';

import {
  listScoreModes,
  sumSplits,
  type ResultFormInput,
  type ResultFormOutput,
  type ScoreMode,
} from './form';
import { getTopLoadKg } from './loads';
import { listWorkLines } from './prescription';
import type { Result, ResultValues } from './schema';

function getScoreMode({ partSnapshot, isCapped, completedSets, loadKg, reps }: Result): ScoreMode {
  const isRecordedByMode: Partial<Record<ScoreMode, unknown>> = {
    capped: isCapped,
    sets: completedSets?.length,
    load: loadKg,
    reps: !loadKg && reps !== undefined,
  };
  const modes = listScoreModes(partSnapshot);
  return modes.findLast((mode) => isRecordedByMode[mode]) ?? modes[0];
}

export function getResultFormInput(result: Result, loadUnit: LoadUnit): ResultFormInput {
  const { partSnapshot, rx, localDate, notes } = result;
  const formatTime = (timeSec?: number) => (timeSec ? formatDuration(timeSec) : '');
  const formatLoadValue = (loadKg?: number) => (loadKg ? String(convertFromKg(loadKg, loadUnit)) : '');
  const splitCount = partSnapshot.format === 'hyrox' ? listWorkLines(partSnapshot).length : 0;
  const sets = result.completedSets?.length
    ? result.completedSets
    : listWorkLines(partSnapshot).map(({ reps }) => ({ reps, loadKg: result.loadKg }));
  return {
    mode: getScoreMode(result),
    time: formatTime(result.timeSec),
    splits: Array.from({ length: Math.max(splitCount, result.hyroxSplits?.length ?? 0) }, (_, index) => ({
      time: formatTime(result.hyroxSplits?.[index]),
    })),
    rounds: String(result.rounds ?? ''),
    reps: String(result.reps ?? ''),
    load: formatLoadValue(result.loadKg),
    sets: sets.map(({ reps, loadKg }) => ({ reps: String(reps ?? ''), load: formatLoadValue(loadKg) })),
    rx,
    localDate,
    notes,
  };
}

function getScoreValues(result: Result, output: ResultFormOutput, loadUnit: LoadUnit): ResultValues {
  const storedLoadsKg = [result, ...(result.completedSets ?? [])].flatMap(({ loadKg }) => loadKg ?? []);
  // An untouched load keeps its stored value, so that an edit in another unit does not round it.
  const resolveLoadKg = (load: number | undefined) =>
    load
      ? (storedLoadsKg.find((loadKg) => convertFromKg(loadKg, loadUnit) === load) ??
        convertToKg(load, loadUnit))
      : undefined;

  switch (output.mode) {
    case 'time': {
      const splitsSec = output.splits.map((split) => split.time ?? 0);
      const splitCount = splitsSec.findLastIndex(Boolean) + 1;
      return {
        timeSec: output.time ?? (sumSplits(splitsSec) || undefined),
        hyroxSplits: splitCount > 0 ? splitsSec.slice(0, splitCount) : undefined,
      };
    }
    case 'capped':
      return { isCapped: true, reps: output.reps };
    case 'rounds':
      return { rounds: output.rounds ?? 0, reps: output.reps ?? 0 };
    case 'load':
      return { loadKg: resolveLoadKg(output.load) };
    case 'reps':
      return { reps: output.reps };
    case 'sets': {
      const completedSets = output.sets
        .map(({ reps, load }) => ({ reps, loadKg: resolveLoadKg(load) }))
        .filter(({ reps, loadKg }) => reps !== undefined || loadKg !== undefined);
      return { completedSets, loadKg: getTopLoadKg(completedSets) };
    }
  }
}

/** Returns `result` with the form's values. A changed date keeps its time of day, but never passes `nowMs`. */
export function applyResultForm(
  result: Result,
  output: ResultFormOutput,
  loadUnit: LoadUnit,
  nowMs: number,
): Result {
  const { rx, localDate, notes } = output;
  const dayOffset = getEpochDay(localDate) - getEpochDay(result.localDate);
  const movedDateMs = Math.min(nowMs, dayjs(result.date).add(dayOffset, 'day').valueOf());
  return {
    ...result,
    isCapped: undefined,
    reps: undefined,
    loadKg: undefined,
    completedSets: undefined,
    ...getScoreValues(result, output, loadUnit),
    date: dayOffset === 0 ? result.date : new Date(movedDateMs).toISOString(),
    localDate,
    rx,
    notes,
  };
}
