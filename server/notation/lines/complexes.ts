import { getSourceLine } from '../statements/statement';
import { getImplement, hasLoad, type SourcedLine } from './footers';
import { hasLineQuantity } from './quantities';

const usesBarbell = (line: SourcedLine) => getImplement(line)?.equipment === 'barbell';

/** Gives the load at the end of `complex` to each of its barbell lifts. */
function shareLoad(complex: readonly SourcedLine[]): void {
  const last = complex.at(-1);
  if (!last || !usesBarbell(last) || complex.find(hasLoad) !== last) return;
  const { loadKg, alternateLoadKg, loadUnit, loadPercent, setPrescriptions } = last.line;
  for (const { line } of complex.filter(usesBarbell))
    Object.assign(line, { loadKg, alternateLoadKg, loadUnit, loadPercent, setPrescriptions });
}

/** Distributes the only rep count of `complex`: "clean + jerk 5x2" is two of each, and "2+1" has a term for each. */
function shareReps(complex: readonly SourcedLine[]): void {
  const [source, ...otherSources] = complex.filter(({ line }) => hasLineQuantity(line));
  if (!source?.line.reps || otherSources.length > 0 || !complex.every(usesBarbell)) return;
  const terms = source.entry.tokens.find(({ tag }) => tag === 'sum')?.values;
  if (terms && terms.length !== complex.length) return;
  const { reps } = source.line;
  for (const [index, { line }] of complex.entries()) line.reps = terms?.[index] ?? reps;
}

/** Completes the loads and reps of each barbell complex that is written on one line. */
export function completeComplexes(lines: readonly SourcedLine[], hasSharedQuantity: boolean): void {
  if (lines.length < 2) return;
  const workLines = lines.filter(({ entry }) => entry.kind === 'item');
  for (const sourceLine of new Set(workLines.map(({ entry }) => getSourceLine(entry)))) {
    const complex = workLines.filter(({ entry }) => getSourceLine(entry) === sourceLine);
    if (complex.length < 2 || !complex.every((member) => usesBarbell(member) || !member.line.movementId))
      continue;
    shareLoad(complex);
    if (!hasSharedQuantity) shareReps(complex);
  }
}
