import { PDFName, type PDFPage, type PDFRef } from 'pdf-lib';
import type { Point, Rect } from '@/domain/geometry';
import type { FontEmbedder } from '@/engine/fonts/FontEmbedder';
import { hasMissingGlyphs, type ShapedLine } from '@/engine/fonts/shapeLine';
import { createLineOperators } from '@/engine/fonts/textOperators';
import { createFlateStream } from '@/engine/pdf/streams';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import type { ImageItem, Item, TextItem } from './Canvas';
import { BLACK, type Color } from './model';
import type { TextShaper } from './TextShaper';

/** In ems from the baseline, downwards. */
const UNDERLINE_OFFSET = 0.11;
const STRIKE_OFFSET = -0.3;
const HIGHLIGHT_OFFSET = -0.9;
const RULE_THICKNESS = 0.055;
const HIGHLIGHT_HEIGHT = 1.2;

/** Widens or narrows the spaces of `line` until it is `advance` ems wide. */
function stretchSpaces(line: ShapedLine, advance: number): void {
  const spaces = line.runs.flatMap(({ text, glyphs }) => glyphs.filter(({ cluster }) => text[cluster] === ' '));
  for (const glyph of spaces) glyph.advance += (advance - line.advance) / spaces.length;
}

/** Writes operators for a user space whose origin is the top left of the content area, so every y is negated. */
class PagePainter {
  readonly operators: string[] = [];
  readonly fonts: Record<string, PDFRef> = {};
  readonly images: Record<string, PDFRef> = {};
  hasMissingGlyphs = false;
  private color = BLACK;

  constructor(
    private readonly shaper: TextShaper,
    private readonly embedder: FontEmbedder,
  ) {}

  fillRect({ x, y, width, height }: Rect, color: Color): void {
    this.setColor(color);
    this.operators.push(`${formatNumbers([x, -y - height, width, height])} re f\n`);
  }

  drawImage({ ref, x, y, width, height }: ImageItem): void {
    const name = `I${ref.objectNumber}`;
    this.images[name] = ref;
    this.operators.push(`q ${formatNumbers([width, 0, 0, height, x, -y - height])} cm/${name} Do Q\n`);
  }

  drawText(item: TextItem): void {
    const { x, y, width, baseline, style, rotation } = item;
    const fontSize = style.size * item.scale;
    const fillBand = (offset: number, height: number, color: Color): void => {
      if (rotation === 0)
        this.fillRect({ x, y: y + baseline + offset * fontSize, width, height: height * fontSize }, color);
    };
    if (style.backgroundColor) fillBand(HIGHLIGHT_OFFSET, HIGHLIGHT_HEIGHT, style.backgroundColor);
    if (style.isUnderlined) fillBand(UNDERLINE_OFFSET, RULE_THICKNESS, style.color);
    if (style.isStruck) fillBand(STRIKE_OFFSET, RULE_THICKNESS, style.color);

    const line = this.shaper.shapeText(item.text, style, item.direction);
    if (item.text.includes(' ')) stretchSpaces(line, width / fontSize);
    this.hasMissingGlyphs ||= hasMissingGlyphs(line);
    const [cosine, sine] = rotation === 0 ? [1, 0] : [0, rotation === 90 ? -1 : 1];
    const matrix = [cosine, sine, -sine, cosine, x + sine * baseline, -y - cosine * baseline] as const;
    const { operators, fonts } = createLineOperators(line, fontSize, matrix, this.embedder);
    this.setColor(style.color);
    this.operators.push(operators);
    Object.assign(this.fonts, fonts);
  }

  private setColor(color: Color): void {
    if (color === this.color) return;
    this.color = color;
    const components = formatNumbers([1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16) / 255));
    this.operators.push(`${components} rg ${components} RG\n`);
  }
}

/** Sets the content of `page` to `items`, which are positioned from `origin`. */
export function paintPage(
  page: PDFPage,
  items: Item[],
  origin: Point,
  shaper: TextShaper,
  embedder: FontEmbedder,
): { hasMissingGlyphs: boolean } {
  const painter = new PagePainter(shaper, embedder);
  painter.operators.push(`1 0 0 1 ${formatNumbers([origin.x, page.getHeight() - origin.y])} cm\n`);
  // In layers, because a spreadsheet cell's text and borders extend over the backgrounds of its neighbours.
  for (const item of items) if (item.kind === 'background') painter.fillRect(item, item.color);
  for (const item of items) if (item.kind === 'border') painter.fillRect(item, item.color);
  for (const item of items) if (item.kind === 'image') painter.drawImage(item);
  for (const item of items) if (item.kind === 'text') painter.drawText(item);

  const { context } = page.doc;
  const content = createFlateStream(context.obj({}), new TextEncoder().encode(painter.operators.join('')));
  page.node.set(PDFName.Contents, context.register(content));
  page.node.set(PDFName.Resources, context.obj({ Font: painter.fonts, XObject: painter.images }));
  return { hasMissingGlyphs: painter.hasMissingGlyphs };
}
