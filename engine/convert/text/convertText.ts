import { assertPageCount } from '@/domain/limits';
import type { Converter } from '@/engine/convert/converter';
import { decodeText } from '@/engine/convert/decodeText';
import {
  BLACK,
  DEFAULT_PAGE_SETUP,
  createTextSpan,
  type Paragraph,
  type SpanStyle,
} from '@/engine/convert/layout/model';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { createPdf } from '@/engine/pdf/PdfFile';

/** Monospaced, to keep columns that are aligned with spaces, at the size that fits 80 characters on a line. */
const SPAN_STYLE: SpanStyle = { family: 'Cousine', size: 10, color: BLACK };
const PARAGRAPH_STYLE = { lineHeight: 1.3 };
const LINE_LENGTH = 80;
const LINES_PER_PAGE = 56;
const FORM_FEED = '\f';

function createParagraph(line: string): Paragraph {
  return { kind: 'paragraph', inlines: [createTextSpan(line, SPAN_STYLE)], style: PARAGRAPH_STYLE };
}

/** A lower bound, with which an overlong file is refused before it is laid out. */
function estimatePageCount(lines: string[]): number {
  const wrappedLineCount = lines.reduce(
    (count, { length }) => count + Math.max(1, Math.floor(length / LINE_LENGTH)),
    0,
  );
  return Math.floor(wrappedLineCount / LINES_PER_PAGE);
}

export const convertText: Converter = async (bytes, context) => {
  const parts = decodeText(bytes)
    .split(FORM_FEED)
    .map((text) => text.split(/\r\r?\n|[\r\n]/));
  assertPageCount(estimatePageCount(parts.flat()));
  const sections = parts.map((lines) => ({ ...DEFAULT_PAGE_SETUP, blocks: lines.map(createParagraph) }));
  return renderDocument(await createPdf(), { sections }, context);
};
