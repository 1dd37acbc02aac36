import {
  getSourceLine,
  TIMER_FORMATS,
  type Directive,
  type DirectiveValues,
  type Hint,
  type Item,
  type Rest,
  type SectionRole,
  type Statement,
} from '../statements/statement';
import type { SourceLine } from '../tokenizer/token';
import { isQuantity } from '../tokenizer/token-classes';
import { findImplement } from '../vocabulary/implements';

/** `durationSec` is the time that the heading, which is on `line`, gives the section. */
export type Section = { label: string; role: SectionRole; durationSec?: number; line?: SourceLine };

export type Entry = (Item | Rest) & { slotIndex?: number; lineType?: 'buyIn' | 'cashOut' };

/** Consecutive lines under one set of directives. A part is one block, or several that are timed together. */
export type Block = {
  section: Section;
  /** What separates the block from the previous one. */
  boundary: 'heading' | 'paragraph' | 'transition' | 'none';
  directives: Directive[];
  values: DirectiveValues;
  hints: Set<Hint>;
  /** Names without a quantity above the block's lines: a title, or the movement that the lines leave unnamed. */
  captions: Item[];
  entries: Entry[];
  /** Loads that are stated apart from their movements. */
  footers: Item[];
  notes: Statement[];
  slotCount: number;
  /** True after a blank line or a footer, where a name without a quantity no longer adds a line. */
  isClosed: boolean;
};

export function createBlock(section: Section, boundary: Block['boundary']): Block {
  return {
    section,
    boundary,
    directives: [],
    values: {},
    hints: new Set(),
    captions: [],
    entries: [],
    footers: [],
    notes: [],
    slotCount: 0,
    isClosed: false,
  };
}

export function listValueNames(values: DirectiveValues): (keyof DirectiveValues)[] {
  return (Object.keys(values) as (keyof DirectiveValues)[]).filter((name) => values[name] !== undefined);
}

/** Returns whether the two give different numbers for one setting. */
export function hasConflict(first: DirectiveValues, second: DirectiveValues): boolean {
  return listValueNames(second).some(
    (name) => name !== 'format' && first[name] !== undefined && String(first[name]) !== String(second[name]),
  );
}

/** Adds `directive` to `block`. A conflicting directive is left out, and so its numbers stay unconsumed. */
export function applyDirective(block: Block, directive: Directive): void {
  if (hasConflict(block.values, directive.values)) return;
  const format = TIMER_FORMATS.find(
    (name) => name === block.values.format || name === directive.values.format,
  );
  for (const name of listValueNames(directive.values))
    Object.assign(block.values, { [name]: directive.values[name] });
  block.values.format = format;
  block.directives.push(directive);
  if (directive.hint) block.hints.add(directive.hint);
}

/** Returns whether `entry` is a whole prescription, such as "Back squat 5x5" or "Deadlift 3-3-3". */
export function hasOwnSets(entry: Entry | undefined): boolean {
  // "10 x 15 m shuttle runs" counts lengths.
  if (entry?.kind !== 'item' || entry.name?.movement?.id === 'shuttle-run') return false;
  const { tokens, name } = entry;
  return tokens.some((token, index) => {
    if (token.tag === 'scheme')
      return (
        index > tokens.indexOf(name ?? token) &&
        (name?.movement ? findImplement(name.movement) : token.unit) !== undefined
      );
    if (token.tag !== 'sets') return token.tag === 'repMax';
    return tokens.slice(index + 1, index + 3).some(isQuantity);
  });
}

export const findLastItem = ({ entries }: Block) => entries.findLast((entry) => entry.kind === 'item');

/** Returns whether a marker has opened a slot that has no line yet. */
export const isSlotEmpty = ({ entries, slotCount }: Block) =>
  slotCount > 0 && entries.at(-1)?.slotIndex !== slotCount - 1;

export function includesMovement({ entries }: Block, { name }: Item): boolean {
  return entries.some(
    (entry) => entry.kind === 'item' && name?.movement && entry.name?.movement === name.movement,
  );
}

/** Returns whether `item` shares its line with a directive or with another entry of the block. */
export function isOnPrescriptionLine({ directives, entries }: Block, item: Item): boolean {
  return [directives.at(-1), entries.at(-1)].some(
    (statement) => getSourceLine(statement) === getSourceLine(item),
  );
}
