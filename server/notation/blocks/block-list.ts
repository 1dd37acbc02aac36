import { getSourceLine, type Statement } from '../statements/statement';
import type { SourceLine } from '../tokenizer/token';
import { createBlock, type Block, type Entry, type Section } from './block';

/** The blocks read so far; statements are added to the last one, `block`. */
export class BlockList {
  block = createBlock({ label: '', role: 'plain' }, 'heading');
  readonly blocks = [this.block];
  private lineType: Entry['lineType'];
  /** The only line to which `lineType` applies; undefined when it applies to the rest of the block. */
  private lineTypeScope: SourceLine | undefined;

  openBlock(boundary: Block['boundary'], section: Section = this.block.section): void {
    this.block = createBlock(section, boundary);
    this.blocks.push(this.block);
    this.lineType = undefined;
  }

  setLineType(lineType: Entry['lineType'], scope: SourceLine | undefined): void {
    this.lineType = lineType;
    this.lineTypeScope = scope;
    this.block.isClosed = false;
  }

  addEntry(entry: Entry): void {
    const { block } = this;
    const isInScope = this.lineTypeScope ? this.lineTypeScope === getSourceLine(entry) : !block.isClosed;
    if (!isInScope) this.lineType = undefined;
    entry.lineType = this.lineType;
    entry.slotIndex = block.slotCount > 0 ? block.slotCount - 1 : undefined;
    block.entries.push(entry);
    if (entry.kind === 'item') block.isClosed = false;
  }

  addText({ tokens }: Pick<Statement, 'tokens'>): void {
    this.block.notes.push({ kind: 'text', tokens });
  }

  /** Turns the last captioned line, preferably one with a known movement, into entries. */
  promoteCaptions(): void {
    const { captions } = this.block;
    const lastKnownCaption = captions.findLast(({ name }) => name?.movement);
    const promotedCaptions = lastKnownCaption
      ? captions.filter(
          (caption) => caption.name?.movement && getSourceLine(caption) === getSourceLine(lastKnownCaption),
        )
      : captions.slice(-1);
    this.block.captions = captions.filter(
      (caption) => !caption.name?.movement && caption !== promotedCaptions[0],
    );
    for (const caption of promotedCaptions) this.addEntry(caption);
  }
}
