import type { ProfileValues } from '@/lib/profile/schema';
import { isWorkLine } from '@/lib/workout/line-type';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

const hasOtherMeasure = (line: LineDraft) =>
  Boolean(line.calories ?? line.distanceM ?? line.durationSec ?? line.isMaxEffort);

const isCountedInReps = (line: LineDraft) => Boolean(line.reps ?? line.repScheme) || !hasOtherMeasure(line);

/** Reduces a quantity pair, such as 15/12 cal, to the value of `loadCategory`. */
export function selectQuantity(line: LineDraft, loadCategory: ProfileValues['loadCategory']): LineDraft {
  const { alternateQuantity, ...singleLine } = line;
  if (!alternateQuantity || !loadCategory) return line;
  const measure = (['reps', 'calories', 'distanceM'] as const).find((name) => line[name]);
  return loadCategory === 'women' && measure ? { ...singleLine, [measure]: alternateQuantity } : singleLine;
}

/** Returns the number of rounds that the schemes and set prescriptions imply; undefined for an open ladder. */
export function getSchemeLength({ settings, lines }: PartDraft): number | undefined {
  if (settings.repIncrement) return undefined;
  const schemes = [settings.repScheme, ...lines.flatMap((line) => [line.repScheme, line.setPrescriptions])];
  return Math.max(...schemes.map((scheme) => scheme?.length ?? 0)) || undefined;
}

function getRoundReps(line: LineDraft, { settings }: PartDraft, roundIndex: number): number | undefined {
  if (!isCountedInReps(line)) return undefined;
  const { repIncrement } = settings;
  const scheme = line.repScheme ?? (line.reps ? [line.reps] : settings.repScheme) ?? [];
  // A line with its own reps stays constant beside a ladder that the part's scheme defines.
  const isConstant = !line.repScheme && line.reps && settings.repScheme;
  if (!repIncrement || isConstant) return scheme[roundIndex % scheme.length];
  return scheme[roundIndex] ?? (scheme.at(-1) ?? 0) + repIncrement * (roundIndex + 1 - scheme.length);
}

function getRoundLoad({ setPrescriptions }: LineDraft, roundIndex: number): Partial<LineDraft> {
  const { loadKg, loadPercent } = setPrescriptions?.[roundIndex] ?? setPrescriptions?.at(-1) ?? {};
  return loadKg || loadPercent ? { loadKg, loadPercent, alternateLoadKg: undefined } : {};
}

/** Returns the lines of `part` with schemes, ladders and set prescriptions resolved for `roundIndex`. */
export function getRoundLines(part: PartDraft, roundIndex: number): LineDraft[] {
  const isCalorieLadder = !part.lines.filter(isWorkLine).some(isCountedInReps);
  const addedCalories = isCalorieLadder ? (part.settings.repIncrement ?? 0) * roundIndex : 0;
  return part.lines.map((line) =>
    isWorkLine(line)
      ? {
          ...line,
          ...getRoundLoad(line, roundIndex),
          reps: getRoundReps(line, part, roundIndex),
          calories: line.calories && line.calories + addedCalories,
          repScheme: undefined,
          setPrescriptions: undefined,
        }
      : line,
  );
}
