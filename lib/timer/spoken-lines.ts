import { findMovement } from '@/lib/movements/catalog';
import { formatLineName } from '@/lib/workout/format-line';
import type { LineDraft } from '@/lib/workout/schema';

/** A longer list does not fit before the countdown, so only its first movement is spoken. */
const MAX_SPOKEN_LINE_COUNT = 2;
const INFINITIVE_NAME_PATTERN = /^(correr|nadar)$/;
const PLURAL_FIRST_WORD_PATTERN = /^\S+[aeo]s(\s|$)/;
const INVARIANT_ENGLISH_NAME_PATTERN = /\bto\b|[sy]$/;

/** Returns the form of `name` that follows a number, or undefined when it has none, as in "peso muerto". */
function getPluralName(line: LineDraft, name: string): string | undefined {
  const movement = findMovement(line.movementId);
  if (!movement || PLURAL_FIRST_WORD_PATTERN.test(name)) return name;
  if (movement.nameEs !== movement.nameEn) return undefined;
  if (INVARIANT_ENGLISH_NAME_PATTERN.test(name)) return name;
  return /[cs]h$/.test(name) ? `${name}es` : `${name}s`;
}

function describeDuration(durationSec: number): string {
  if (durationSec % 60 !== 0 && durationSec < 120)
    return durationSec === 1 ? 'un segundo' : `${durationSec} segundos`;
  const minutes = durationSec === 60 ? 'un minuto' : `${Math.floor(durationSec / 60)} minutos`;
  return durationSec % 60 === 0 ? minutes : `${minutes} y ${describeDuration(durationSec % 60)}`;
}

function describeMeasure({ reps, calories, distanceM, durationSec, alternateQuantity }: LineDraft) {
  const alternative = alternateQuantity && !reps ? ` o ${alternateQuantity}` : '';
  if (calories) return calories === 1 ? 'una caloría' : `${calories}${alternative} calorías`;
  if (!distanceM) return durationSec ? describeDuration(durationSec) : undefined;
  if (alternative || distanceM % 1000 !== 0) return `${distanceM}${alternative} metros`;
  return distanceM === 1000 ? 'un kilómetro' : `${distanceM / 1000} kilómetros`;
}

function describeLine(line: LineDraft): string {
  const name = formatLineName(line, 'es').toLowerCase().replaceAll('-', ' ');
  const pluralName = getPluralName(line, name) ?? `repeticiones de ${name}`;
  const measure = describeMeasure(line);
  const { reps = 0, alternateQuantity } = line;
  if (measure) {
    const text = INFINITIVE_NAME_PATTERN.test(name) ? `${name} ${measure}` : `${measure} de ${name}`;
    return reps > 1 ? `${reps} veces ${text}` : text;
  }
  if (reps === 1) return `una repetición de ${name}`;
  if (reps > 1) return `${reps}${alternateQuantity ? ` o ${alternateQuantity}` : ''} ${pluralName}`;
  return line.isMaxEffort ? `${name} al máximo` : name;
}

/** Returns `lines` as spoken Spanish, such as "correr 400 metros y 21 thrusters"; empty without lines. */
export function describeLines(lines: readonly LineDraft[]): string {
  return (lines.length > MAX_SPOKEN_LINE_COUNT ? lines.slice(0, 1) : lines).map(describeLine).join(' y ');
}
