import type { Block } from '../blocks/block';
import type { Statement } from '../statements/statement';
import { getText, hasTag, type Token } from '../tokenizer/token';

/** A name in quotes, or an Open workout such as "Open 24.2". */
const isExplicitTitle = ({ tag, key }: Token) => tag === 'quoted' || (tag === 'calendar' && key === 'open');

function isOnOwnLine(name: Token | undefined): boolean {
  const [first, second] = name?.line.tokens ?? [];
  return name?.tag === 'name' && name === first && (!second || hasTag(second, 'colon', 'open', 'dash'));
}

/** Returns the workout's own name: an explicit one, or else a caption that names no movement. */
export function findWrittenTitle(
  statements: readonly Statement[],
  blocks: readonly Block[],
): string | undefined {
  const statement = statements.find(({ kind, tokens }) => kind !== 'note' && tokens.some(isExplicitTitle));
  const title =
    statement?.tokens.find(isExplicitTitle) ??
    blocks.map(({ captions }) => captions.find(({ name }) => isOnOwnLine(name))).find(Boolean)?.name;
  return title && getText([title]).replaceAll('"', '');
}
