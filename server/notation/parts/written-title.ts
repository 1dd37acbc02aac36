import type { Block } from '../blocks/block';
import type { Statement } from '../statements/statement';
import { getText, hasTag } from '../tokenizer/token';

/** Returns the workout's own name: a quoted one, or else a caption that names no movement. */
export function findWrittenTitle(
  statements: readonly Statement[],
  blocks: readonly Block[],
): string | undefined {
  const quotedName = statements
    .flatMap(({ kind, tokens }) => (kind === 'note' ? [] : tokens))
    .find((token) => token.tag === 'quoted');
  if (quotedName) return getText([quotedName]).slice(1, -1);
  const name = blocks
    .flatMap(({ captions, entries }) => (entries.length > 0 ? captions : []))
    .map((caption) => caption.name)
    .find((token) => {
      const [first, second] = token?.line.tokens ?? [];
      return token?.tag === 'name' && token === first && (!second || hasTag(second, 'colon', 'open', 'dash'));
    });
  return name && getText([name]);
}
