import type { PartSettings } from '@/lib/workout/schema';

import { hasTag, type Token } from '../tokenizer/token';
import { isQuantity, isRemainderWord } from '../tokenizer/token-classes';

/** Ordered by precedence, for a heading that names two of them. */
export const TIMER_FORMATS = ['emom', 'tabata', 'amrap', 'forTime'] as const;

export type Hint =
  'hyrox' | 'intervals' | 'quality' | 'sets' | 'ownSets' | 'superset' | 'alternate' | 'deathBy';

/** Settings as written; their meaning depends on the format, which may be stated later. */
export type DirectiveValues = Omit<PartSettings, 'repeatCount' | 'repeatRestSec'> & {
  format?: (typeof TIMER_FORMATS)[number];
  totalSec?: number;
  /** The N of "every N". */
  intervalSec?: number;
};

export type SectionRole = 'warmup' | 'cooldown' | 'strength' | 'conditioning' | 'notes' | 'plain';

type Variant<Kind extends string, Fields = unknown> = { kind: Kind; tokens: Token[] } & Fields;

export type Directive = Variant<'directive', { values: DirectiveValues; hint?: Hint }>;
/** A movement with its measures, or measures whose movement is named elsewhere. */
export type Item = Variant<'item', { name: Token | undefined; comments?: Token[][] }>;
/** `scope` is what the rest separates, when the text says so. */
export type Rest = Variant<'rest', { durationSec?: number; scope?: 'rounds' | 'other' }>;
export type Heading = Variant<'heading', { role: SectionRole; durationSec?: number }>;
/** `minute` and `station` name an interval; a `number` or `letter` may also number a list or the parts. */
export type Marker = Variant<'marker', { style: 'minute' | 'station' | 'number' | 'letter' }>;

export type Statement =
  | Directive
  | Item
  | Rest
  | Heading
  | Marker
  | Variant<'lineType', { lineType: 'buyIn' | 'cashOut' }>
  | Variant<'transition'>
  /** A recognized remark, whose numbers are no prescription. */
  | Variant<'note', { isOtherLevel?: boolean }>
  /** Anything else; a number in it flags its line. */
  | Variant<'text'>
  | Variant<'blank'>;

/** A pair is a quantity before the name ("10/8 pull-ups") and a load or a height after it. */
export function hasQuantity({ tokens, name }: Item): boolean {
  return tokens.some(
    (token) =>
      isQuantity(token) ||
      (isRemainderWord(token) && name?.movement !== undefined) ||
      (hasTag(token, 'pair', 'timePair', 'sets') && token.start < (name?.start ?? 0)),
  );
}

/** Returns whether `values` say how the lines repeat, which a time cap or a rest alone does not. */
export function hasStructure({ format, rounds, repScheme, workSec, totalSec }: DirectiveValues): boolean {
  return (format ?? rounds ?? repScheme ?? workSec ?? totalSec) !== undefined;
}

export const getSourceLine = (statement: Statement | undefined) => statement?.tokens[0]?.line;
