import { findMovement } from '@/lib/movements/catalog';
import type { LineDraft } from '@/lib/workout/schema';

import type { Block, Entry } from '../blocks/block';
import type { Item } from '../statements/statement';
import { consumeTokens, flagTokens, getValue, hasTag, isMeasure, type Token } from '../tokenizer/token';
import { createWordTest } from '../tokenizer/token-classes';
import { GENDER_INITIALS } from '../vocabulary/cue-words';
import { findImplement, MAX_IMPLEMENT_COUNT, type Implement } from '../vocabulary/implements';
import {
  combineSetLoads,
  findCustomaryUnit,
  findNamedImplement,
  isBoxHeight,
  pairLoads,
  readLoads,
} from './loads';

/** A line with the statement that it was built from. */
export type SourcedLine = { line: LineDraft; entry: Entry };

/** Further loads stay unconsumed. */
const MAX_FOOTER_LOAD_COUNT = 16;

const isGenderInitial = createWordTest(GENDER_INITIALS);

export const hasLoad = ({ line }: SourcedLine) =>
  Boolean(line.loadKg ?? line.loadPercent ?? line.setPrescriptions);
/** A carry takes any implement. */
const isCarry = ({ line }: SourcedLine) => findMovement(line.movementId)?.patterns[0] === 'carry';
const isOnBox = ({ line }: SourcedLine) => findMovement(line.movementId)?.equipment.includes('box');

export function getImplement({ line, entry }: SourcedLine): Implement | undefined {
  return findNamedImplement(entry.tokens) ?? findImplement(findMovement(line.movementId));
}

function isCustomaryLoad(token: Token, implement: Implement): boolean {
  if (token.tag === 'percent') return implement.equipment === 'barbell';
  const unit = findCustomaryUnit(implement, token.values);
  return unit !== undefined && unit === (token.unit?.loadUnit ?? unit);
}

/** Returns the lines that a load belongs to; empty when it could belong to two different implements. */
function findTargets(token: Token, footer: Item, candidates: readonly SourcedLine[]): SourcedLine[] {
  const movementId = footer.name?.movement?.id;
  const namedLines = candidates.filter(({ line }) => movementId && line.movementId === movementId);
  if (namedLines.length > 0 && token.tag !== 'percent') return namedLines;

  const namedImplement = findNamedImplement(footer.tokens);
  const options = namedImplement
    ? [namedImplement]
    : [...new Set(candidates.flatMap((line) => getImplement(line) ?? []))];
  const matches = options.filter((implement) => options.length === 1 || isCustomaryLoad(token, implement));
  if (matches.length !== 1) return [];
  const targets = candidates.filter((line) => getImplement(line) === matches[0]);
  return targets.length > 0 ? targets : candidates.filter(isCarry);
}

function assignLoad(token: Token, { tokens }: Item, target: SourcedLine): void {
  const loads = readLoads(token, getImplement(target));
  const fields = hasLoad(target) ? pairLoads(target.line, loads[0]) : combineSetLoads(loads);
  const count = tokens.find(
    (other) => hasTag(other, 'sets', 'count') && getValue(other) <= MAX_IMPLEMENT_COUNT,
  );
  if (!fields) flagTokens(tokens);
  Object.assign(target.line, fields, count && { implementCount: getValue(count) });
  consumeTokens(count ? [token, count] : [token]);
}

function listLoads({ tokens }: Item, lines: readonly SourcedLine[]): Token[] {
  const mayBeHeight = lines.some(isOnBox) && !findNamedImplement(tokens);
  return tokens.filter(
    (token) =>
      hasTag(token, 'load', 'percent') || (token.tag === 'pair' && !(mayBeHeight && isBoxHeight(token))),
  );
}

/** Returns the men's or women's label of a load: the one before it, or after it where the line puts labels last. */
function findGenderLabel(load: Token): string | undefined {
  const tokens = load.line.tokens.filter(
    (token) => hasTag(token, 'load', 'gender') || isGenderInitial(token),
  );
  const index = tokens.indexOf(load);
  const neighbors = hasTag(tokens[0], 'load') ? tokens.slice(index) : tokens.slice(0, index + 1).reverse();
  return neighbors.find(({ tag }) => tag !== 'load')?.key;
}

/** Applies the loads that stand apart from their movements, such as "Rx: 95/65 lb" or "♀ 65 lb ♂ 95 lb". */
export function applyFooters({ footers, notes }: Block, lines: readonly SourcedLine[]): void {
  // The other category's loads complete these in the same order.
  const unpairedLoads: { label: string; targets: SourcedLine[] }[] = [];
  for (const footer of footers.slice(0, MAX_FOOTER_LOAD_COUNT)) {
    const loads = listLoads(footer, lines);
    for (const token of loads.slice(0, MAX_FOOTER_LOAD_COUNT)) {
      const label = findGenderLabel(token);
      const counterpart = label && label !== unpairedLoads[0]?.label ? unpairedLoads.shift() : undefined;
      const targets =
        counterpart?.targets ??
        findTargets(
          token,
          footer,
          lines.filter((line) => !hasLoad(line)),
        );
      if (label && !counterpart) unpairedLoads.push({ label, targets });
      for (const target of targets) assignLoad(token, footer, target);
    }
    // Heights and the upper end of a range have no field.
    const otherMeasures = footer.tokens.filter(
      (token) => isMeasure(token) && !token.isConsumed && !loads.includes(token),
    );
    if (
      otherMeasures.length > 0 ||
      loads.some(({ separator, values }) => separator === '-' || values.length > 2)
    ) {
      notes.push({ kind: 'text', tokens: footer.tokens });
      consumeTokens(otherMeasures);
    }
  }
}
