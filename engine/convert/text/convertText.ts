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
const FORM_FEED = '\f';

function createParagraph(line: string): Paragraph {
  return { kind: 'paragraph', inlines: [createTextSpan(line, SPAN_STYLE)], style: PARAGRAPH_STYLE };
}

export const convertText: Converter = async (bytes, context) => {
  const sections = decodeText(bytes)
    .split(FORM_FEED)
    .map((text) => ({ ...DEFAULT_PAGE_SETUP, blocks: text.split(/\r*\n|\r/).map(createParagraph) }));
  return renderDocument(await createPdf(), { sections }, context);
};
