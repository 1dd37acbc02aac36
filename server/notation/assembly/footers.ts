import { findMovement } from '@/lib/movements/catalog';
import type { LineDraft } from '@/lib/workout/schema';

import { getSourceLine, type Item } from '../statements/statement';
import { consumeTokens, flagTokens, getValue, hasTag, isMeasure, type Token } from '../tokenizer/token';
import type { Implement } from '../vocabulary/implements';
import type { Block, Entry } from './block';
import {
  findCustomaryUnit,
  findImplement,
  findNamedImplement,
  isBoxHeight,
  pairLoads,
  readLoads,
} from './loads';

/** A line with the statement that it was built from. */
export type SourcedLine = { line: LineDraft; entry: Entry };

function getImplement({ line, entry }: SourcedLine): Implement | undefined {
  return findNamedImplement(entry.tokens) ?? findImplement(findMovement(line.movementId));
}

/** Returns the lines that a load belongs to; empty when it could belong to two different implements. */
function findTargets(token: Token, footer: Item, candidates: readonly SourcedLine[]): SourcedLine[] {
  const movementId = footer.name?.movement?.id;
  const namedLines = candidates.filter(({ line }) => movementId && line.movementId === movementId);
  if (namedLines.length > 0 && token.tag !== 'percent') return namedLines;

  const implementsInUse = [...new Set(candidates.flatMap((candidate) => getImplement(candidate) ?? []))];
  const namedImplement = findNamedImplement(footer.tokens);
  const isCustomary = (implement: Implement) => {
    const unit = findCustomaryUnit(implement, token.values);
    return token.tag === 'percent'
      ? implement.equipment === 'barbell'
      : unit && unit === (token.unit?.loadUnit ?? unit);
  };
  const matches = namedImplement
    ? [namedImplement]
    : implementsInUse.filter((implement) => implementsInUse.length === 1 || isCustomary(implement));
  return matches.length === 1 ? candidates.filter((candidate) => getImplement(candidate) === matches[0]) : [];
}

/** Applies the loads that stand apart from their movements, such as "Rx: 95/65 lb" or "♀ 65 lb ♂ 95 lb". */
export function applyFooters(
  footers: readonly Item[],
  lines: readonly SourcedLine[],
  notes: Block['notes'],
): void {
  /** The targets of each single load, in order, which the other category's loads then complete. */
  const unpairedTargets: SourcedLine[][] = [];
  const hasBox = lines.some(({ line }) => findMovement(line.movementId)?.equipment.includes('box'));
  for (const footer of footers) {
    const { tokens } = footer;
    const isLoad = (token: Token) =>
      hasTag(token, 'load', 'percent') ||
      (token.tag === 'pair' && !(hasBox && isBoxHeight(token) && !findNamedImplement(tokens)));
    for (const token of tokens.filter(isLoad)) {
      const unloadedLines = lines.filter(
        ({ line }) => !line.loadKg && !line.loadPercent && !line.setPrescriptions,
      );
      const newTargets = findTargets(token, footer, unloadedLines);
      const completesPair =
        newTargets.length === 0 &&
        token.line.tokens.some(({ tag, key }) => tag === 'gender' || key === 'm' || key === 'w');
      const targets = completesPair ? (unpairedTargets.shift() ?? []) : newTargets;
      if (newTargets.length > 0) unpairedTargets.push(newTargets);
      const count = tokens.find((other) => hasTag(other, 'sets', 'count') && getValue(other) <= 2);
      for (const target of targets) {
        const loads = readLoads(token, getImplement(target));
        const [load = {}] = loads;
        const fields = completesPair
          ? pairLoads(target.line, load)
          : loads.length > 1
            ? {
                loadUnit: load.loadUnit,
                setPrescriptions: loads.map(({ loadKg, loadPercent }) =>
                  loadKg ? { loadKg } : { loadPercent },
                ),
              }
            : load;
        if (!fields) flagTokens(tokens);
        Object.assign(target.line, fields, count && { implementCount: getValue(count) });
        consumeTokens(count ? [token, count] : [token]);
      }
    }
    // Heights and ranges have no field.
    const otherMeasures = tokens.filter(
      (token) =>
        isMeasure(token) &&
        (!isLoad(token) ? !token.isConsumed : token.separator === '-' && token.isConsumed),
    );
    if (otherMeasures.length > 0) notes.push({ kind: 'text', tokens });
    consumeTokens(otherMeasures);
  }
}

/** Gives the load at the end of a barbell complex on one line to each of its movements. */
export function shareComplexLoads(lines: readonly SourcedLine[]): void {
  for (const sourceLine of new Set(lines.map(({ entry }) => getSourceLine(entry)))) {
    const complex = lines.filter(({ entry }) => entry.kind === 'item' && getSourceLine(entry) === sourceLine);
    const last = complex.pop();
    const isBarbell = (member: SourcedLine) => getImplement(member)?.equipment === 'barbell';
    if (
      !last ||
      complex.length === 0 ||
      ![...complex, last].every(isBarbell) ||
      complex.some(({ line }) => line.loadKg ?? line.loadPercent)
    )
      continue;
    const { loadKg, alternateLoadKg, loadUnit, loadPercent, setPrescriptions } = last.line;
    for (const { line } of complex)
      Object.assign(line, { loadKg, alternateLoadKg, loadUnit, loadPercent, setPrescriptions });
  }
}
