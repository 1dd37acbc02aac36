import type { Token } from './token';

/**
 * `pattern` is a space-separated sequence of token tags. `a|b` matches either tag, `a?` is optional, `=a` and `!a`
 * are a positive and a negative lookahead, and the tag `end` is the end of the line. The first element is required.
 */
export type PatternRule = { pattern: string; isMatch?: (tokens: Token[]) => boolean };

type Element = { tags: Set<string>; isOptional: boolean; lookahead: string | undefined };
type CompiledRule<Rule> = { rule: Rule; elements: Element[] };
type RuleMatch<Rule> = { rule: Rule; tokens: Token[] };

/** The index key for every tag that no pattern names. */
const ANY_TAG = '*';

function compileElement(source: string): Element {
  return {
    tags: new Set(source.replace(/[=!?]/g, '').split('|')),
    isOptional: source.endsWith('?'),
    lookahead: /^[=!]/.exec(source)?.[0],
  };
}

/** Returns the index after the match of `elements` from `elementIndex` at `index`, or -1. */
function matchElements(
  elements: Element[],
  elementIndex: number,
  tokens: readonly Token[],
  index: number,
): number {
  const element = elements[elementIndex];
  if (!element) return index;
  const isMatch = element.tags.has(tokens[index]?.tag ?? 'end');
  if (element.lookahead) {
    return isMatch === (element.lookahead === '=')
      ? matchElements(elements, elementIndex + 1, tokens, index)
      : -1;
  }
  const endIndex = isMatch ? matchElements(elements, elementIndex + 1, tokens, index + 1) : -1;
  return endIndex < 0 && element.isOptional
    ? matchElements(elements, elementIndex + 1, tokens, index)
    : endIndex;
}

function listTags<Rule>(rules: readonly CompiledRule<Rule>[], elementIndex: number): string[] {
  return [...new Set(rules.flatMap(({ elements }) => [...(elements[elementIndex]?.tags ?? [])]))];
}

/** Maps a tag to those of `rules` that can match when their second token has it. */
function indexBySecondTag<Rule>(rules: readonly CompiledRule<Rule>[]): Map<string, CompiledRule<Rule>[]> {
  const listRules = (tag: string) =>
    rules.filter(
      ({ elements: [, second] }) =>
        !second || second.isOptional || second.lookahead === '!' || second.tags.has(tag),
    );
  return new Map([ANY_TAG, ...listTags(rules, 1)].map((tag) => [tag, listRules(tag)]));
}

/** Returns a function that finds the first of `rules` that matches at an index of a token list. */
export function createRuleMatcher<Rule extends PatternRule>(rules: readonly Rule[]) {
  const compiledRules = rules.map((rule) => ({
    rule,
    elements: rule.pattern.split(' ').map(compileElement),
  }));
  const rulesByFirstTag = new Map(
    listTags(compiledRules, 0).map((tag) => [
      tag,
      indexBySecondTag(compiledRules.filter(({ elements }) => elements[0]?.tags.has(tag))),
    ]),
  );
  return (
    tokens: readonly Token[],
    index: number,
    isAllowed?: (rule: Rule) => boolean,
  ): RuleMatch<Rule> | undefined => {
    const candidates = rulesByFirstTag.get(tokens[index]?.tag ?? 'end');
    if (!candidates) return undefined;
    const secondTag = tokens[index + 1]?.tag ?? 'end';
    for (const { rule, elements } of candidates.get(secondTag) ?? candidates.get(ANY_TAG) ?? []) {
      const endIndex = matchElements(elements, 1, tokens, index + 1);
      if (endIndex < 0 || isAllowed?.(rule) === false) continue;
      const matchedTokens = tokens.slice(index, endIndex);
      if (rule.isMatch?.(matchedTokens) ?? true) return { rule, tokens: matchedTokens };
    }
    return undefined;
  };
}
