import { Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { layOutBlocks } from '@/engine/convert/layout/blockLayout';
import { Canvas } from '@/engine/convert/layout/Canvas';
import { NO_EDGES, getContentSize, type Block, type PageSetup, type Section } from '@/engine/convert/layout/model';
import { listSpans, renderDocument } from '@/engine/convert/layout/renderDocument';
import { TextShaper } from '@/engine/convert/layout/TextShaper';
import { splitProgress } from '@/engine/convert/progress';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import { listContentElements } from './contentElements';
import { formatNumber } from './Numbering';
import { isEnabled, parseTwips, type Properties } from './properties';
import { createStory, readBlocks } from './readBlocks';
import { readSections, type WordSection } from './readSections';
import { loadWordDocument, type WordDocument, type WordPart } from './WordDocument';

type MarginKind = 'header' | 'footer';

/** The printed page number minus the position in the PDF. It changes where a section restarts its numbers. */
interface PageNumbering {
  offset: number;
}

const DEFAULT_MARGIN_DISTANCE = 36;
/** A taller header or footer overlaps the text instead of moving it further. */
const MAX_MARGIN_CONTENT_FRACTION = 0.4;
/** The typical share of the time that reading the body takes. */
const READING_PERCENT = 35;
const SAMPLE_PAGE_FIELDS = { PAGE: '1', NUMPAGES: '1' };

function readMarginPart(
  wordDocument: WordDocument,
  part: WordPart | undefined,
  fieldResults: Properties,
  pageSetup?: PageSetup,
): Block[] {
  if (!part) return [];
  return readBlocks(listContentElements(part.root), { ...createStory(wordDocument, part), fieldResults, pageSetup });
}

/** Gives a Word section its headers and footers. */
class SectionBuilder {
  constructor(
    private readonly section: WordSection,
    private readonly wordDocument: WordDocument,
    private readonly shaper: TextShaper,
    private readonly numbering: PageNumbering,
  ) {}

  createSection(): Section {
    const { size, margin, blocks, properties } = this.section;
    const top = Math.max(margin.top, this.measureExtent('header', 'default'));
    const bottom = Math.max(margin.bottom, this.measureExtent('footer', 'default'));
    const hasTitlePage = isEnabled(properties.titlePg);
    const titlePageInset = hasTitlePage ? Math.max(0, this.measureExtent('header', 'first') - top) : 0;
    return {
      size,
      margin: { ...margin, top, bottom: Math.max(bottom, hasTitlePage ? this.measureExtent('footer', 'first') : 0) },
      blocks: [{ kind: 'box', blocks: [], padding: { ...NO_EDGES, top: titlePageInset } }, ...blocks],
      headerDistance: this.getDistance('header'),
      footerDistance: this.getDistance('footer'),
      createHeader: (...position) => this.readMarginContent('header', ...position),
      createFooter: (...position) => this.readMarginContent('footer', ...position),
    };
  }

  private getDistance(kind: MarginKind): number {
    return parseTwips(this.section.properties[`pgMar.${kind}`]) ?? DEFAULT_MARGIN_DISTANCE;
  }

  /** Returns how far the header or footer reaches from the edge of the page. */
  private measureExtent(kind: MarginKind, type: string): number {
    const part = this.section.marginParts.get(`${kind} ${type}`);
    if (!part) return 0;
    const blocks = readMarginPart(this.wordDocument, part, SAMPLE_PAGE_FIELDS, this.section);
    const { width, height } = getContentSize(this.section);
    const contentHeight = layOutBlocks(blocks, new Canvas(this.shaper, height, false), { x: 0, width }, 0);
    return Math.min(this.getDistance(kind) + contentHeight, this.section.size.height * MAX_MARGIN_CONTENT_FRACTION);
  }

  private readMarginContent(kind: MarginKind, pageNumber: number, pageCount: number, isSectionStart = false): Block[] {
    const { properties, marginParts } = this.section;
    const startNumber = parseInt(properties['pgNumType.start'] ?? '');
    if (isSectionStart && startNumber >= 0) this.numbering.offset = startNumber - pageNumber;
    const printedNumber = pageNumber + this.numbering.offset;
    const isEvenPage = printedNumber % 2 === 0 && isEnabled(this.wordDocument.settings.evenAndOddHeaders);
    const runningType = isEvenPage ? 'even' : 'default';
    const part = marginParts.get(`${kind} ${isSectionStart && isEnabled(properties.titlePg) ? 'first' : runningType}`);
    const fieldResults = { PAGE: formatNumber(printedNumber, properties['pgNumType.fmt']), NUMPAGES: `${pageCount}` };
    return readMarginPart(this.wordDocument, part, fieldResults, this.section);
  }
}

/** Converts with the flow layout that HTML and RTF use. It is fast, but it has no floating objects or columns. */
export async function layOutDocx(bytes: Uint8Array, context: ConversionContext): Promise<PdfFile> {
  const file = await createPdf();
  const wordDocument = await loadWordDocument(new Archive(bytes), file.document.context, context);
  const [readingContext, renderingContext] = splitProgress(context, READING_PERCENT);
  const wordSections = await readSections(wordDocument, readingContext);
  const marginParts = new Set(wordSections.flatMap((section) => [...section.marginParts.values()]));
  const allBlocks = [
    ...wordSections.flatMap(({ blocks }) => blocks),
    ...[...marginParts].flatMap((part) => readMarginPart(wordDocument, part, SAMPLE_PAGE_FIELDS)),
  ];
  const shaper = await TextShaper.loadFonts(context.host, listSpans(allBlocks));
  const numbering = { offset: 0 };
  const sections = wordSections.map((section) =>
    new SectionBuilder(section, wordDocument, shaper, numbering).createSection(),
  );
  return renderDocument(file, { sections, bookmarks: wordDocument.bookmarks }, renderingContext, shaper);
}
