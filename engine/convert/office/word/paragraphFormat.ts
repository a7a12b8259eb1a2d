import type { FontFamily } from '@/domain/fonts';
import {
  SIDES,
  createEdges,
  type Alignment,
  type Borders,
  type Box,
  type Edges,
  type Inline,
  type ParagraphStyle,
  type TabStop,
  type TextSpan,
} from '@/engine/convert/layout/model';
import { getBorder, getShading, isEnabled, parseTwips, type Properties } from './properties';
import type { Story } from './Story';

export interface ParagraphBox extends Box {
  margin: Edges;
  padding: Edges;
}

/** Word's single line spacing, in ems, for the font that each family stands in for. */
const LINE_HEIGHTS: Partial<Record<FontFamily, number>> = { Carlito: 1.221, Caladea: 1.172, Cousine: 1.133 };
const DEFAULT_LINE_HEIGHT = 1.15;
const TALL_SCRIPT_LINE_HEIGHT = 1.3;
/** Arabic, Chinese, Japanese and Korean. */
const TALL_SCRIPT_CHARACTER = /[\u0600-\u06ff\u3000-\u9fff\uac00-\ud7af]/;
/** w:line gives single spacing as 240 twips. */
const SINGLE_LINE_POINTS = 12;
const AUTOMATIC_SPACING = 14;
const DEFAULT_TAB_INTERVAL = 36;
const DEFAULT_TAB_COUNT = 40;
const TAB_KEY = /^tabs\.(-?\d+)$/;
const TAB_ALIGNMENTS: Partial<Record<string, Alignment>> = {
  center: 'center',
  right: 'right',
  end: 'right',
  decimal: 'right',
};
const TAB_LEADERS: Properties = { dot: '.', middleDot: '·', hyphen: '-', underscore: '_', heavy: '_' };

function getAlignment(properties: Properties): ParagraphStyle['alignment'] {
  const justification = properties['framePr.xAlign']?.replace('outside', 'right') ?? properties.jc;
  if (justification === 'center') return 'center';
  if (justification === 'both' || justification === 'distribute') return 'justify';
  // In a right-to-left paragraph, "right" means the side on which the line ends.
  if (justification === 'right' || justification === 'end') return isEnabled(properties.bidi) ? 'left' : 'right';
  return undefined;
}

/** Returns a multiple of the font size. The longest span stands for the paragraph's font. */
function getLineHeight(properties: Properties, spans: TextSpan[], { gridPitch }: Story): number {
  const { style } = spans.reduce((longest, span) => (span.text.length > longest.text.length ? span : longest));
  const fontSize = spans.reduce((largest, span) => Math.max(largest, span.style.size), 0);
  const spacing = parseTwips(properties['spacing.line']) || SINGLE_LINE_POINTS;
  const rule = properties['spacing.lineRule'];
  if (rule === 'exact') return Math.abs(spacing) / fontSize;
  const hasTallScript = spans.some(({ text }) => TALL_SCRIPT_CHARACTER.test(text));
  const natural = hasTallScript ? TALL_SCRIPT_LINE_HEIGHT : (LINE_HEIGHTS[style.family] ?? DEFAULT_LINE_HEIGHT);
  const pitch = gridPitch && isEnabled(properties.snapToGrid ?? 'true') ? gridPitch / fontSize : 0;
  const single = pitch ? Math.ceil(natural / pitch) * pitch : natural;
  if (rule === 'atLeast') return Math.max(single, (parseTwips(properties['spacing.line']) ?? 0) / fontSize);
  const lineCount = Math.abs(spacing) / SINGLE_LINE_POINTS;
  return pitch ? Math.max(single, pitch * lineCount) : single * lineCount;
}

/** Word measures tab stops from the margin, and the layout from the indent. */
function listTabStops(properties: Properties, indent: number, story: Story): TabStop[] {
  const stops: TabStop[] = [{ position: indent, alignment: 'left' }];
  for (const key in properties) {
    const type = properties[key] ?? '';
    const position = parseTwips(TAB_KEY.exec(key)?.[1]);
    if (position === undefined || type === 'clear' || type === 'bar') continue;
    const leader = TAB_LEADERS[properties[`${key}.leader`] ?? ''];
    stops.push({ position, alignment: TAB_ALIGNMENTS[type] ?? 'left', leader });
  }
  stops.sort((first, second) => first.position - second.position);
  const interval = parseTwips(story.wordDocument.settings.defaultTabStop) || DEFAULT_TAB_INTERVAL;
  const firstDefaultIndex = Math.floor(stops[stops.length - 1].position / interval) + 1;
  for (let index = firstDefaultIndex; index < firstDefaultIndex + DEFAULT_TAB_COUNT; index++) {
    stops.push({ position: index * interval, alignment: 'left' });
  }
  for (const stop of stops) stop.position -= indent;
  return stops;
}

function getSpacing(properties: Properties, side: 'before' | 'after', story: Story): number {
  if (!isEnabled(properties[`spacing.${side}Autospacing`])) return parseTwips(properties[`spacing.${side}`]) ?? 0;
  return story.tableFormatting || isEnabled(properties['numPr.numId']) ? 0 : AUTOMATIC_SPACING;
}

/** Side borders lie outside the indents, so the text stays where it is. */
function addBorders(box: ParagraphBox, properties: Properties): void {
  const borders: Borders = {};
  for (const side of SIDES) {
    const border = getBorder(properties, `pBdr.${side}`);
    if (!border) continue;
    borders[side] = border;
    box.borders = borders;
    box.padding[side] = Number(properties[`pBdr.${side}.space`]) || 0;
    if (side === 'left' || side === 'right') box.margin[side] -= box.padding[side] + border.width;
  }
}

/** `inlines` has at least one span, which may be empty. */
export function createParagraphBox(inlines: Inline[], properties: Properties, story: Story): ParagraphBox {
  const spans = inlines.filter((inline) => inline.kind === 'text');
  const isRightToLeft = isEnabled(properties.bidi);
  const [startIndent, endIndent] = [parseTwips(properties['ind.left']) ?? 0, parseTwips(properties['ind.right']) ?? 0];
  const style: ParagraphStyle = {
    alignment: getAlignment(properties),
    direction: isRightToLeft ? 'rtl' : undefined,
    lineHeight: getLineHeight(properties, spans, story),
    firstLineIndent: parseTwips(properties['ind.firstLine']),
    tabStops: spans.some(({ text }) => text.includes('\t')) ? listTabStops(properties, startIndent, story) : undefined,
  };
  const box: ParagraphBox = {
    kind: 'box',
    blocks: [{ kind: 'paragraph', inlines, style }],
    margin: {
      top: getSpacing(properties, 'before', story),
      bottom: getSpacing(properties, 'after', story),
      left: isRightToLeft ? endIndent : startIndent,
      right: isRightToLeft ? startIndent : endIndent,
    },
    padding: createEdges(0),
    backgroundColor: getShading(properties),
    isKeptWithNext: isEnabled(properties.keepNext),
  };
  addBorders(box, properties);
  // Borders and shading enclose a hanging first line.
  const hangingIndent = Math.max(0, -(style.firstLineIndent ?? 0));
  const startSide = isRightToLeft ? 'right' : 'left';
  box.margin[startSide] -= hangingIndent;
  box.padding[startSide] += hangingIndent;
  return box;
}

/** Neighbours with equal borders, shading and indents form one frame, which includes the space between them. */
export function joinFrames(upper: ParagraphBox, lower: ParagraphBox): void {
  upper.padding.bottom = Math.max(upper.margin.bottom, lower.margin.top);
  upper.margin.bottom = lower.margin.top = lower.padding.top = 0;
  delete upper.borders?.bottom;
  delete lower.borders?.top;
}
