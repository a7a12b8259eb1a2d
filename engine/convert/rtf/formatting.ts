import { clampNumber } from '@/domain/numbers';
import {
  BLACK,
  getScriptStyle,
  type Alignment,
  type Box,
  type Inline,
  type ParagraphStyle,
  type SpanStyle,
  type TabStop,
} from '@/engine/convert/layout/model';
import { TWIPS_PER_POINT } from '@/engine/convert/office/units';
import type { HeaderTables } from './HeaderTables';
import { type RtfControl } from './parseRtf';

/** The values of the formatting controls in effect, by control word. */
type Properties = Readonly<Record<string, number | undefined>>;

/** The state that a group inherits, and that its end restores. */
export interface Formatting {
  character: Properties;
  paragraph: Properties;
  alignment: ParagraphStyle['alignment'];
  tabStops: TabStop[];
  nextTabAlignment: Alignment;
  /** How many characters after a \u control are its substitute for older readers. */
  substituteLength: number;
  link?: string;
}

const CHARACTER_CONTROL = /^(b|i|ul|strike|caps|v|deleted|f|fs|cf|cb|chcbpat|highlight|super|sub)$/;
const UNDERLINE_CONTROL = /^ul(d|dash|db|th|w|wave)$/;
const PARAGRAPH_CONTROL = /^(li|ri|fi|sb|sa|sl|slmult|intbl|rtlpar|keepn)$/;
const ALIGNMENTS = new Map(Object.entries({ ql: undefined, qc: 'center', qr: 'right', qj: 'justify' } as const));
const TAB_ALIGNMENTS = new Map(Object.entries({ tqc: 'center', tqr: 'right', tqdec: 'right' } as const));
const DEFAULT_HALF_POINTS = 24;
const SINGLE_LINE_HEIGHT = 1.15;
/** The value of \sl for single spacing, when \slmult makes it a multiple. */
const SINGLE_LINE_SPACING = 240;

const PLAIN_PARAGRAPH = {
  paragraph: {},
  alignment: undefined,
  tabStops: [],
  nextTabAlignment: 'left',
} satisfies Partial<Formatting>;
export const DEFAULT_FORMATTING: Formatting = { ...PLAIN_PARAGRAPH, character: {}, substituteLength: 1 };

/** Returns the fields of `formatting` that `control` changes. */
export function getFormattingChange(formatting: Formatting, { name, value = 1 }: RtfControl): Partial<Formatting> {
  const setCharacter = (change: Properties): Partial<Formatting> => ({
    character: { ...formatting.character, ...change },
  });
  if (CHARACTER_CONTROL.test(name)) return setCharacter({ [name]: value });
  if (PARAGRAPH_CONTROL.test(name)) return { paragraph: { ...formatting.paragraph, [name]: value } };
  if (UNDERLINE_CONTROL.test(name)) return setCharacter({ ul: value });
  if (ALIGNMENTS.has(name)) return { alignment: ALIGNMENTS.get(name) };
  if (TAB_ALIGNMENTS.has(name)) return { nextTabAlignment: TAB_ALIGNMENTS.get(name) };
  switch (name) {
    case 'plain':
      return { character: {} };
    case 'pard':
      return PLAIN_PARAGRAPH;
    case 'ulnone':
      return setCharacter({ ul: 0 });
    case 'nosupersub':
      return setCharacter({ super: 0, sub: 0 });
    case 'uc':
      return { substituteLength: value };
    case 'tx': {
      const stop = { position: value / TWIPS_PER_POINT, alignment: formatting.nextTabAlignment };
      return { tabStops: [...formatting.tabStops, stop], nextTabAlignment: 'left' };
    }
    default:
      return {};
  }
}

export function getSpanStyle({ character, link }: Formatting, tables: HeaderTables): SpanStyle {
  const size = clampNumber((character.fs || DEFAULT_HALF_POINTS) / 2, 1, 400);
  const backgroundIndex = character.highlight || character.chcbpat || character.cb;
  return {
    family: tables.getFamily(character.f ?? tables.defaultFontIndex),
    ...getScriptStyle(size, character.super ? 'superscript' : character.sub ? 'subscript' : undefined),
    isBold: Boolean(character.b),
    isItalic: Boolean(character.i),
    isUnderlined: Boolean(character.ul),
    isStruck: Boolean(character.strike),
    color: (character.cf && tables.getColor(character.cf)) || BLACK,
    backgroundColor: backgroundIndex ? tables.getColor(backgroundIndex) : undefined,
    link,
  };
}

function getLineHeight({ paragraph: { sl, slmult }, character }: Formatting): number {
  if (!sl) return SINGLE_LINE_HEIGHT;
  if (slmult) return clampNumber((SINGLE_LINE_HEIGHT * sl) / SINGLE_LINE_SPACING, 1, 4);
  return clampNumber(
    Math.abs(sl) / TWIPS_PER_POINT / ((character.fs || DEFAULT_HALF_POINTS) / 2),
    SINGLE_LINE_HEIGHT,
    4,
  );
}

export function createParagraphBox(inlines: Inline[], formatting: Formatting): Box {
  const { paragraph, alignment, tabStops } = formatting;
  const [top, right, bottom, left] = ['sb', 'ri', 'sa', 'li'].map(
    (name) => Math.max(0, paragraph[name] ?? 0) / TWIPS_PER_POINT,
  );
  const style: ParagraphStyle = {
    alignment,
    direction: paragraph.rtlpar ? 'rtl' : undefined,
    lineHeight: getLineHeight(formatting),
    firstLineIndent: Math.max(-left, (paragraph.fi ?? 0) / TWIPS_PER_POINT),
    tabStops: tabStops.map((stop) => ({ ...stop, position: stop.position - left })),
  };
  return {
    kind: 'box',
    blocks: [{ kind: 'paragraph', inlines, style }],
    margin: { top, right, bottom, left },
    isKeptWithNext: Boolean(paragraph.keepn),
  };
}
