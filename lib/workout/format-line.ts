import { NOUN_NAMES, PLURAL_NAMES } from '@/content/movements/board-names';
import { findMovement, getMovementName } from '@/lib/movements/catalog';
import type { ProfileValues } from '@/lib/profile/schema';
import type { Language, LocalizedText } from '@/lib/text/language';
import { formatDuration } from '@/lib/units/duration';
import { formatLoad, type LoadUnit } from '@/lib/units/load';

import { isWorkLine } from './line-type';
import { getRxLoads, getScaledLoads } from './scaling';
import type { LineDraft, PartDraft } from './schema';

const REST_LABEL: LocalizedText = { es: 'Descanso', en: 'Rest' };
const MAX_EFFORT_LABEL: LocalizedText = { es: 'Máx.', en: 'Max' };

export function isUnknownMovement(line: LineDraft): boolean {
  return isWorkLine(line) && !findMovement(line.movementId);
}

/** Returns the dictionary name of the line's movement, or the coach's words for an unknown movement. */
export function formatLineName(line: LineDraft, language: Language): string {
  if (line.lineType === 'rest') return REST_LABEL[language];
  const movement = findMovement(line.movementId);
  return movement ? getMovementName(movement, language) : line.rawName;
}

/**
 * Returns the name as a board writes it after the line's quantity or under `partRepScheme`, such as `Thrusters`.
 * Titles and speech use `formatLineName`, which does not depend on the quantity.
 */
export function formatBoardName(line: LineDraft, language: Language, partRepScheme: number[] = []): string {
  const name = formatLineName(line, language);
  const repCounts = line.repScheme ?? (line.reps ? [line.reps] : partRepScheme);
  const hasQuantity = repCounts.length > 0 || formatLineQuantity(line, language) !== '';
  if (!hasQuantity || isUnknownMovement(line)) return name;
  const isSingle = repCounts.length === 1 && repCounts[0] === 1;
  return NOUN_NAMES[name] ?? (isSingle ? name : (PLURAL_NAMES[name] ?? name));
}

/** Formats the line's own quantity, such as `21`, `15/12 cal` or `400 m`; empty when it has none. */
export function formatLineQuantity(line: LineDraft, language: Language): string {
  const measures = [
    { value: line.repScheme?.join('-') ?? line.reps, suffix: '' },
    { value: line.calories, suffix: ' cal' },
    { value: line.distanceM, suffix: ' m' },
  ].filter(({ value }) => value !== undefined);
  const quantities = measures.map(({ value, suffix }, index) =>
    index === 0 && line.alternateQuantity
      ? `${value}/${line.alternateQuantity}${suffix}`
      : `${value}${suffix}`,
  );
  if (line.durationSec)
    quantities.push(line.durationSec < 60 ? `${line.durationSec} s` : formatDuration(line.durationSec));
  return [line.isMaxEffort && MAX_EFFORT_LABEL[language], quantities.join(' × ')].filter(Boolean).join(' ');
}

function listPrescriptions(line: LineDraft) {
  return line.setPrescriptions?.length ? line.setPrescriptions : [line];
}

function formatImplementLoad(line: LineDraft, loadsKg: number[], unit: LoadUnit): string {
  if (loadsKg.length === 0) return '';
  return `${line.implementCount === 2 ? '2 × ' : ''}${formatLoad(loadsKg, unit)}`;
}

/** Formats the Rx load as written, such as `95/65 lb`, `2 × 22.5 kg` or `75%`; empty when it has none. */
export function formatRxLoad(line: LineDraft): string {
  const unit = line.loadUnit ?? 'kg';
  return listPrescriptions(line)
    .map((prescription) =>
      [
        formatImplementLoad(line, getRxLoads(prescription), unit),
        prescription.loadPercent && `${prescription.loadPercent}%`,
      ]
        .filter(Boolean)
        .join(' · '),
    )
    .filter(Boolean)
    .join(', ');
}

/** Formats the scaled load in the athlete's unit; empty when the athlete lifts the Rx load. */
export function formatScaledLoad(line: LineDraft, part: PartDraft, profile: ProfileValues): string {
  return (line.scaledLoadKg === undefined ? listPrescriptions(line) : [line])
    .map((prescription) =>
      formatImplementLoad(line, getScaledLoads(prescription, part, profile), profile.loadUnit),
    )
    .filter(Boolean)
    .join(', ');
}

/** Formats the Rx load in the athlete's unit; empty when it is written in that unit or is only a percentage. */
export function formatConvertedLoad(line: LineDraft, { loadUnit, loadCategory }: ProfileValues): string {
  if ((line.loadUnit ?? 'kg') === loadUnit) return '';
  return listPrescriptions(line)
    .map((prescription) => formatImplementLoad(line, getRxLoads(prescription, loadCategory), loadUnit))
    .filter(Boolean)
    .join(', ');
}

/** Formats quantity and name, such as `21 Thrusters`. */
export function formatLine(line: LineDraft, language: Language, partRepScheme?: number[]): string {
  return `${formatLineQuantity(line, language)} ${formatBoardName(line, language, partRepScheme)}`.trim();
}
