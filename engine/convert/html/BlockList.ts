import { createTextSpan, type Block, type Inline, type ParagraphStyle } from '@/engine/convert/layout/model';
import type { ComputedStyle } from './computedStyle';

const COLLAPSIBLE_SPACE = /[ \t\r\n\f]+/g;
/** A line break in the source between Chinese or Japanese characters is not a word space. */
const BREAK_IN_UNSPACED_TEXT = /(?<=[\u3000-\u9fff\uff00-\uffef])\r?\n[ \t]*(?=[\u3000-\u9fff\uff00-\uffef])/g;

function transformCase(text: string, textTransform: string): string {
  if (textTransform === 'uppercase') return text.toUpperCase();
  return textTransform === 'lowercase' ? text.toLowerCase() : text;
}

/** The content of one block element. Runs of inline content become paragraphs, with their white space collapsed. */
export class BlockList {
  /** The number of the last list item. */
  itemNumber = 0;
  private readonly blocks: Block[] = [];
  private inlines: Inline[] = [];
  private isAfterSpace = true;

  constructor(private readonly paragraphStyle: ParagraphStyle) {}

  addText(sourceText: string, { span, whiteSpace, textTransform }: ComputedStyle): void {
    let text = transformCase(sourceText, textTransform);
    if (!whiteSpace.startsWith('pre')) {
      text = text.replace(BREAK_IN_UNSPACED_TEXT, '').replace(COLLAPSIBLE_SPACE, ' ');
      if (this.isAfterSpace && text.startsWith(' ')) text = text.slice(1);
    }
    if (!text) return;
    this.inlines.push(createTextSpan(text, span));
    this.isAfterSpace = text.endsWith(' ') || text.endsWith('\n');
  }

  addInline(inline: Inline): void {
    this.inlines.push(inline);
    if (inline.kind === 'image') this.isAfterSpace = false;
  }

  addBlock(block: Block): void {
    this.endParagraph();
    this.blocks.push(block);
  }

  finishBlocks(): Block[] {
    this.endParagraph();
    return this.blocks;
  }

  private endParagraph(): void {
    const { inlines } = this;
    if (inlines.every((inline) => inline.kind === 'anchor')) this.blocks.push(...inlines);
    else this.blocks.push({ kind: 'paragraph', inlines, style: this.paragraphStyle });
    this.inlines = [];
    this.isAfterSpace = true;
  }
}
