import { fitSize, type Size } from '@/domain/geometry';
import { getTextDirection, type TextDirection } from '@/engine/fonts/shapeLine';
import type { Item } from './Canvas';
import { breakLines, type BrokenLine, type PlacedFragment } from './lineBreaking';
import { ALIGNMENT_FRACTIONS, type Inline, type Paragraph } from './model';
import type { TextShaper } from './TextShaper';
import { joinInlineTexts } from './words';

/** Its items are positioned from the line's top and the paragraph's left edge. */
export interface Line extends Size {
  baseline: number;
  items: Item[];
}

function shrinkImage(inline: Inline, bounds: Size): Inline {
  const isOversized = inline.kind === 'image' && (inline.width > bounds.width || inline.height > bounds.height);
  return isOversized ? { ...inline, ...fitSize(inline, bounds) } : inline;
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

/** Widens each fragment by its share of the free space. Painting distributes that over the fragment's spaces. */
function justifyLine(line: BrokenLine, width: number): void {
  const spaceCount = line.fragments.reduce((total, { text }) => total + countSpaces(text), 0);
  if (spaceCount === 0) return;
  let addedWidth = 0;
  for (const fragment of line.fragments) {
    const share = ((width - line.width) * countSpaces(fragment.text)) / spaceCount;
    fragment.offset += addedWidth;
    fragment.width += share;
    addedWidth += share;
  }
  line.width = width;
}

/** Returns how far `inline` extends above and below the line's baseline. */
function measureExtent(inline: Inline, lineHeight: number, shaper: TextShaper): { above: number; below: number } {
  if (inline.kind !== 'text') return { above: inline.kind === 'image' ? inline.height : 0, below: 0 };
  const { size } = inline.style;
  const { ascent, descent } = shaper.getMetrics(inline.style);
  const above = ((lineHeight + ascent - descent) * size) / 2;
  return { above, below: lineHeight * size - above };
}

function createItem({ inline, text, width }: PlacedFragment, x: number, line: Line, direction: TextDirection): Item {
  if (inline.kind === 'anchor') return { ...inline, x, y: 0, width: 0, height: 0 };
  if (inline.kind === 'image') return { ...inline, x, y: line.baseline - inline.height };
  const { style } = inline;
  const baseline = line.baseline - (style.rise ?? 0);
  return { kind: 'text', x, y: 0, width, height: line.height, baseline, text, style, direction, scale: 1, rotation: 0 };
}

/** Wraps a paragraph at the width of `bounds`, whose height limits only images. */
export function layOutLines({ inlines, style }: Paragraph, bounds: Size, shaper: TextShaper): Line[] {
  const direction = style.direction ?? getTextDirection(joinInlineTexts(inlines));
  const startAlignment = direction === 'rtl' ? 'right' : 'left';
  const alignment = !style.alignment || style.alignment === 'justify' ? startAlignment : style.alignment;
  const fittedInlines = inlines.map((inline) => shrinkImage(inline, bounds));

  return breakLines(fittedInlines, style, bounds.width, shaper).map((brokenLine) => {
    if (style.alignment === 'justify' && brokenLine.isWrapped) justifyLine(brokenLine, bounds.width);
    const { fragments, width } = brokenLine;
    const line: Line = { width, height: 0, baseline: 0, items: [] };
    // An empty line is as high as the paragraph's first text.
    const sizingInlines =
      fragments.length > 0 ? fragments.map(({ inline }) => inline) : [inlines.find(({ kind }) => kind === 'text')];
    let maxBelow = 0;
    for (const inline of sizingInlines) {
      if (!inline) continue;
      const { above, below } = measureExtent(inline, style.lineHeight, shaper);
      line.baseline = Math.max(line.baseline, above);
      maxBelow = Math.max(maxBelow, below);
    }
    line.height = line.baseline + maxBelow;

    const left = Math.max(0, bounds.width - width) * ALIGNMENT_FRACTIONS[alignment];
    line.items = fragments.map((fragment) => {
      const offset = direction === 'rtl' ? width - fragment.offset - fragment.width : fragment.offset;
      return createItem(fragment, left + offset, line, direction);
    });
    return line;
  });
}
