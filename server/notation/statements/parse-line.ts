import { flagTokens, getValue, hasTag, includesTag, type SourceLine, type Token } from '../tokenizer/token';
import { createTagTest, createWordTest, isStimulusWord } from '../tokenizer/token-classes';
import { DEFINITION_WORDS } from '../vocabulary/cue-words';
import { splitClauses } from './clauses';
import { splitItems } from './items';
import { linkItem, type LineState } from './link-items';
import { isMaxInRemainingTime } from './sentences';
import type { Statement } from './statement';

const MIN_SCORE_SEC = 120;
const FOOTNOTE_OPENING_LENGTH = 4;

const isScoreContext = createTagTest('name unit calendar rx level colon dash comma slash open close');
const isProseOpener = createTagTest('name filler link then manner tempo pause remark condition');
const isStimulusContext = createTagTest(
  'filler name manner and comma slash open close during weekday identifier',
);
const isDefinitionWord = createWordTest(DEFINITION_WORDS);
const isPrescriptionCue = createTagTest('amrap emom tabata roundCount load pair during section');

/** A line such as "16:42", "5 + 27" or "Ana 7+12 Rx" is a score; a round time such as "12:00" needs a name. */
function isScoreLine(tokens: readonly Token[]): boolean {
  if (!tokens.every((token) => token.tag === 'sum' || token.tag === 'time' || isScoreContext(token)))
    return false;
  const scores = tokens.filter((token) => !isScoreContext(token));
  const hasPersonName = hasTag(tokens[0], 'name') && !tokens[0]?.key.includes(' ');
  const clockPattern = hasPersonName ? /:/ : /:(?!00|30)/;
  return (
    scores.length > 0 &&
    scores.every(
      (score) => score.tag === 'sum' || (getValue(score) > MIN_SCORE_SEC && clockPattern.test(score.key)),
    )
  );
}

/** A footnote is a remark, unless it opens with a setting, a load or a line, or introduces a list. */
function isRemarkFootnote({ style, tokens }: SourceLine): boolean {
  if (style !== 'footnote' || tokens.length < FOOTNOTE_OPENING_LENGTH || !isProseOpener(tokens[0]))
    return false;
  if (hasTag(tokens.at(-1), 'colon') || includesTag(tokens, 'sets') || isMaxInRemainingTime(tokens))
    return false;
  return !tokens.slice(0, FOOTNOTE_OPENING_LENGTH).some(isPrescriptionCue);
}

/** "1 round of Cindy is 5 pull-ups, ..." */
function isDefinition([count, link, name, verb]: readonly Token[]): boolean {
  return (
    hasTag(count, 'roundCount') &&
    getValue(count) === 1 &&
    hasTag(link, 'link') &&
    hasTag(name, 'name', 'quoted') &&
    isDefinitionWord(verb)
  );
}

/** "Aerobic power & muscular endurance" */
const isStimulusLine = (tokens: readonly Token[]) =>
  tokens.every(isStimulusContext) && tokens.some(isStimulusWord);

function isLogistics(tokens: readonly Token[]): boolean {
  return includesTag(tokens, 'logistics') && !includesTag(tokens, 'sets', 'distance', 'load');
}

export function parseLine(line: SourceLine): Statement[] {
  const { tokens, style } = line;
  if (tokens.length === 0) return [{ kind: 'blank', tokens }];
  if (isScoreLine(tokens) || isRemarkFootnote(line) || isDefinition(tokens) || isStimulusLine(tokens))
    return [{ kind: 'note', tokens }];
  // A draft cannot express the unwritten end of a ladder, conditional work, or simultaneous work.
  if (
    hasTag(tokens[0], 'etcetera', 'ellipsis', 'branch', 'partnerLabel') ||
    tokens.every(({ tag }) => tag === 'or')
  )
    flagTokens(tokens);

  const state: LineState = { statements: [], lastItem: undefined, hasTimer: false };
  if (style === 'heading') state.statements.push({ kind: 'heading', tokens: [], role: 'plain' });
  for (const clause of splitClauses(tokens)) {
    if (clause.kind !== 'clause') {
      const format = clause.kind === 'directive' ? clause.values.format : undefined;
      if (format || (clause.kind !== 'directive' && clause.kind !== 'note')) state.lastItem = undefined;
      state.hasTimer ||= format === 'amrap' || format === 'emom';
      state.statements.push(clause);
    } else if (isLogistics(clause.tokens)) {
      state.statements.push({ kind: 'note', tokens: clause.tokens });
    } else {
      for (const item of splitItems(clause.tokens)) linkItem(item, clause.separator, state);
    }
  }
  return state.statements;
}
