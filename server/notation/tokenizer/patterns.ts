import type { Token } from './token';

/**
 * `pattern` is a space-separated sequence of token tags. `a|b` matches either tag, `a?` is optional, `=a` and `!a`
 * are a positive and a negative lookahead, and the tag `end` is the end of the line. The first element is required.
 */
export type PatternRule = { pattern: string; isMatch?: (tokens: Token[]) => boolean };

type Element = { tags: Set<string>; isOptional: boolean; lookahead: string | undefined };
type RuleMatch<Rule> = { rule: Rule; tokens: Token[] };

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

/** Returns a function that lists, in table order, the `rules` that match at an index of a token list. */
export function createRuleMatcher<Rule extends PatternRule>(rules: readonly Rule[]) {
  const rulesByFirstTag = new Map<string | undefined, { rule: Rule; elements: Element[] }[]>();
  for (const rule of rules) {
    const elements = rule.pattern.split(' ').map(compileElement);
    for (const tag of elements[0]?.tags ?? []) {
      rulesByFirstTag.set(tag, [...(rulesByFirstTag.get(tag) ?? []), { rule, elements }]);
    }
  }
  return (tokens: readonly Token[], index: number): RuleMatch<Rule>[] => {
    const matches: RuleMatch<Rule>[] = [];
    for (const { rule, elements } of rulesByFirstTag.get(tokens[index]?.tag) ?? []) {
      const endIndex = matchElements(elements, 0, tokens, index);
      if (endIndex < 0) continue;
      const matchedTokens = tokens.slice(index, endIndex);
      if (rule.isMatch?.(matchedTokens) ?? true) matches.push({ rule, tokens: matchedTokens });
    }
    return matches;
  };
}
