import { createRuleMatcher } from '../tokenizer/patterns';
import {
  flagTokens,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
  type SourceLine,
  type Token,
} from '../tokenizer/token';
import { createTagTest } from '../tokenizer/token-classes';

/** One level's version of a part. `lines` starts with the line that `label` opens. */
type Version = { label: Token[]; rank: number; lines: SourceLine[] };
/** `followsPrescription` is true when the part is written out above its versions. */
type VersionGroup = { versions: Version[]; followsPrescription: boolean };

const RX_RANK = 100;

const isHeadingWord = createTagTest('section strengthSection warmup cooldown part');
const isFormatWord = createTagTest('amrap emom tabata forTime roundsForTime roundCount');
const isLabelToken = createTagTest('level rx count colon');
const findLabel = createRuleMatcher([
  { pattern: 'level count =end|colon|dash|time|amrap|emom' },
  { pattern: 'name open rx|level close' },
  { pattern: 'rx colon? =end' },
]);

const isPrescriptionLine = ({ tokens }: SourceLine) =>
  includesTag(tokens, 'movement') && tokens.some(isMeasure) && !includesTag(tokens, 'part');

function groupVersions(lines: readonly SourceLine[]): VersionGroup[] {
  const groups: VersionGroup[] = [];
  let group: VersionGroup | undefined;
  let version: Version | undefined;
  let followsPrescription = false;
  for (const line of lines) {
    const label = findLabel(line.tokens, 0)?.tokens;
    if (label) {
      if (!group) groups.push((group = { versions: [], followsPrescription }));
      const rank = includesTag(label, 'rx') ? RX_RANK : getValue(label[1]) || 0;
      version = { label, rank, lines: [] };
      group.versions.push(version);
    } else if (
      line.style === 'heading' ||
      isHeadingWord(line.tokens[Number(hasTag(line.tokens[0], 'open'))])
    ) {
      group = version = undefined;
      followsPrescription = false;
    } else if (line.tokens.length === 0 && !version?.lines.at(-1)?.tokens.every(isLabelToken)) {
      version = undefined;
    }
    version?.lines.push(line);
    followsPrescription ||= isPrescriptionLine(line);
  }
  return groups;
}

/** Replaces the tokens of `label`, which open their line, with one `selectedLevel` token. */
function mergeLabel(label: readonly Token[]): void {
  const [first] = label;
  first?.line.tokens.splice(0, label.length, {
    ...first,
    tag: 'selectedLevel',
    end: label.at(-1)?.end ?? first.end,
  });
}

/** Selects the Rx or highest level of each part that has several, and returns the lines of the other levels. */
export function selectLevels(lines: readonly SourceLine[]): Set<SourceLine> {
  if (!lines.some(({ tokens }) => tokens[0]?.tag === 'level' || tokens[2]?.tag === 'level')) return new Set();
  const otherVersions = groupVersions(lines).flatMap(({ versions, followsPrescription }) => {
    const [highest, ...others] = versions.toSorted((first, second) => second.rank - first.rank);
    if (!highest || others.length === 0) return [];
    if (hasTag(highest.label[0], 'rx')) return others.filter(({ rank }) => rank < RX_RANK);
    const hasOwnFormat = highest.lines.some(({ tokens }) => tokens.some(isFormatWord));
    if (followsPrescription && !hasOwnFormat) return versions;
    // The prescription above is either another part or the Rx version of this one.
    if (followsPrescription) flagTokens(highest.label);
    mergeLabel(highest.label);
    return others.filter(({ rank }) => rank < highest.rank || rank === 0);
  });
  return new Set(otherVersions.flatMap((version) => version.lines));
}
