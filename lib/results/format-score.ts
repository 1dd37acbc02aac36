import type { Language } from '@/lib/text/language';
import { formatDuration } from '@/lib/units/duration';
import { convertFromKg, formatLoad, type LoadUnit } from '@/lib/units/load';

import { hasLines } from './attempt-group';
import { compareScores, getScore, splitAmrapScore, type Score, type ScoredValues } from './score';

export type ScoreDisplayOptions = { language: Language; loadUnit: LoadUnit };

const NO_BREAK_SPACE = '\u00A0';
const TERMS = {
  es: {
    round: 'ronda',
    done: 'Hecho',
    tie: 'Igual',
    finished: 'Terminado',
    unfinished: 'Sin terminar',
    capped: 'Cap',
  },
  en: {
    round: 'round',
    done: 'Done',
    tie: 'Same',
    finished: 'Finished',
    unfinished: 'Not finished',
    capped: 'Capped',
  },
};

const formatCount = (count: number, term: string) => `${count} ${term}${count === 1 ? '' : 's'}`;

/** Formats a score, such as `7:55`, `5 rondas + 12`, `Cap · 80 reps` or `100 kg`. */
export function formatScore({ type, value }: Score, { language, loadUnit }: ScoreDisplayOptions): string {
  switch (type) {
    case 'time':
      return formatDuration(value);
    case 'load':
      return formatLoad(value, loadUnit);
    case 'reps':
      return formatCount(value, 'rep');
    case 'cappedReps':
      return `${TERMS[language].capped} · ${formatCount(value, 'rep')}`;
    case 'roundsAndReps': {
      const { rounds, reps } = splitAmrapScore(value);
      if (rounds === 0) return formatCount(reps, 'rep');
      return formatCount(rounds, TERMS[language].round) + (reps > 0 ? ` + ${reps}` : '');
    }
  }
}

/** Formats the score of an attempt. Without a score it is the duration of a free part, or "Done". */
export function formatResult(attempt: ScoredValues, options: ScoreDisplayOptions): string {
  const score = getScore(attempt);
  if (score) return formatScore(score, options);
  const { partSnapshot, timeSec } = attempt;
  const isFree = partSnapshot.format === 'free' || !hasLines(partSnapshot);
  return isFree && timeSec ? formatDuration(timeSec) : TERMS[options.language].done;
}

/** Formats a strength set, such as `5 reps · 100 kg`. */
export function formatSet({ reps, loadKg }: { reps?: number; loadKg?: number }, loadUnit: LoadUnit): string {
  return [reps !== undefined && formatCount(reps, 'rep'), loadKg && formatLoad(loadKg, loadUnit)]
    .filter(Boolean)
    .join(' · ');
}

function formatSigned(difference: number, formatMagnitude: (magnitude: number) => string): string {
  return (difference < 0 ? '−' : '+') + formatMagnitude(Math.abs(difference));
}

/** Formats the change from `previousScore`, on the same scale, such as `−0:35`, `+2.5 kg` or `+1 ronda`. */
export function formatScoreChange(
  score: Score,
  previousScore: Score,
  { language, loadUnit }: ScoreDisplayOptions,
  repsPerRound?: number,
): string {
  const terms = TERMS[language];
  const formatRepChange = (difference: number) =>
    formatSigned(difference, (count) => formatCount(count, 'rep'));
  if (compareScores(score, previousScore) === 0) return terms.tie;
  if (score.type !== previousScore.type) return score.type === 'time' ? terms.finished : terms.unfinished;
  switch (score.type) {
    case 'time':
      return formatSigned(score.value - previousScore.value, formatDuration);
    case 'load': {
      const difference = convertFromKg(score.value, loadUnit) - convertFromKg(previousScore.value, loadUnit);
      return formatSigned(difference, (load) => `${Number(load.toFixed(2))} ${loadUnit}`);
    }
    case 'roundsAndReps': {
      const current = splitAmrapScore(score.value);
      const previous = splitAmrapScore(previousScore.value);
      const roundChange = current.rounds - previous.rounds;
      const repChange = current.reps - previous.reps;
      if (roundChange === 0) return formatRepChange(repChange);
      const roundText = formatSigned(roundChange, (count) => formatCount(count, terms.round));
      if (repChange === 0) return roundText;
      return repsPerRound
        ? formatRepChange(roundChange * repsPerRound + repChange)
        : `${roundText}, ${formatRepChange(repChange).replace(' ', NO_BREAK_SPACE)}`;
    }
    default:
      return formatRepChange(score.value - previousScore.value);
  }
}
