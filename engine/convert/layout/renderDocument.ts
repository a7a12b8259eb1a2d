import type { PDFArray, PDFPage } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import type { ConversionContext } from '@/engine/convert/converter';
import { addLink, createDestination } from '@/engine/convert/links';
import { writeBookmarks } from '@/engine/convert/outline';
import { reportAndYield, splitProgress } from '@/engine/convert/progress';
import { FontEmbedder } from '@/engine/fonts/FontEmbedder';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { layOutBlocks } from './blockLayout';
import { Canvas, type Item } from './Canvas';
import { getContentSize, type Block, type FlowDocument, type Section, type TextSpan } from './model';
import { paginateSections, type PageLayout } from './paginateSections';
import { paintPage } from './paintPage';
import { TextShaper } from './TextShaper';

interface Navigation {
  destinations: Map<string, PDFArray>;
  links: { page: PDFPage; rect: Rect; target: string }[];
}

/** The typical share of the time that layout takes. Painting takes the rest. */
const LAYOUT_PERCENT = 30;

export function* listSpans(blocks: Block[]): Generator<TextSpan> {
  for (const block of blocks) {
    if (block.kind === 'paragraph') {
      const spans = block.inlines.filter((inline) => inline.kind === 'text');
      yield* spans;
      yield* listSpans(spans.flatMap(({ style }) => style.footnote ?? []));
    }
    if (block.kind === 'box' && block.marker) yield block.marker.span;
    if ('blocks' in block) yield* listSpans(block.blocks);
    if (block.kind !== 'table') continue;
    for (const { cells } of block.rows) yield* listSpans(cells.flatMap((cell) => cell.blocks));
  }
}

function listAllBlocks({ blocks, createHeader, createFooter }: Section): Block[] {
  return blocks.concat(createHeader?.(1, 1) ?? [], createFooter?.(1, 1) ?? []);
}

function layOutMargins(
  section: Section,
  pageNumber: number,
  pageCount: number,
  isSectionStart: boolean,
  shaper: TextShaper,
): Item[] {
  const { width, height } = getContentSize(section);
  const canvas = new Canvas(shaper, height);
  const addBand = (blocks: Block[], getTop: (contentHeight: number) => number): void => {
    const scratch = canvas.createScratch();
    const contentHeight = layOutBlocks(blocks, scratch, { x: 0, width }, 0);
    canvas.addItems(scratch.items, 0, getTop(contentHeight));
  };
  const { margin, headerDistance, footerDistance } = section;
  addBand(
    section.createHeader?.(pageNumber, pageCount, isSectionStart) ?? [],
    (contentHeight) => (headerDistance ?? Math.max(0, margin.top - contentHeight) / 2) - margin.top,
  );
  addBand(section.createFooter?.(pageNumber, pageCount, isSectionStart) ?? [], (contentHeight) => {
    const freeHeight = margin.bottom - contentHeight;
    return height + Math.max(0, freeHeight - (footerDistance ?? freeHeight / 2));
  });
  return canvas.items;
}

function collectNavigation(page: PDFPage, { section, items }: PageLayout, { destinations, links }: Navigation): void {
  const { left, top } = section.margin;
  for (const item of items) {
    if (item.kind === 'anchor' && !destinations.has(item.name)) {
      destinations.set(item.name, createDestination(page, top + item.y));
    }
    const target = item.kind === 'text' ? item.style.link : item.kind === 'image' && item.link;
    if (target) links.push({ page, target, rect: { ...item, x: left + item.x, y: top + item.y } });
  }
}

function writeNavigation({ document }: PdfFile, { bookmarks = [] }: FlowDocument, navigation: Navigation): void {
  for (const { page, rect, target } of navigation.links) {
    const resolvedTarget = target.startsWith('#') ? navigation.destinations.get(target.slice(1))?.clone() : target;
    if (resolvedTarget) addLink(page, rect, resolvedTarget);
  }
  const resolvedBookmarks = bookmarks.flatMap(({ title, level, anchorName }) => {
    const destination = navigation.destinations.get(anchorName)?.clone();
    return destination && title ? { title, level, destination } : [];
  });
  writeBookmarks(document, resolvedBookmarks);
}

/**
 * Adds the pages of a document to `file`, which holds its images, and returns `file`.
 * Pass `loadedShaper` if the fonts were already loaded to measure its text.
 */
export async function renderDocument(
  file: PdfFile,
  flowDocument: FlowDocument,
  context: ConversionContext,
  loadedShaper?: TextShaper,
): Promise<PdfFile> {
  const { sections, title } = flowDocument;
  const shaper = loadedShaper ?? (await TextShaper.loadFonts(context.host, listSpans(sections.flatMap(listAllBlocks))));
  const [layoutContext, paintContext] = splitProgress(context, LAYOUT_PERCENT);
  const pages = await paginateSections(sections, shaper, layoutContext);

  const embedder = new FontEmbedder(file.document.context);
  const navigation: Navigation = { destinations: new Map(), links: [] };
  for (const [pageIndex, { section, items: contentItems }] of pages.entries()) {
    const page = file.document.addPage([section.size.width, section.size.height]);
    const isSectionStart = pages[pageIndex - 1]?.section !== section;
    const items = contentItems
      .splice(0)
      .concat(layOutMargins(section, pageIndex + 1, pages.length, isSectionStart, shaper));
    const origin = { x: section.margin.left, y: section.margin.top };
    if (paintPage(page, items, origin, shaper, embedder).hasMissingGlyphs) context.omissions.add('missingGlyphs');
    collectNavigation(page, { section, items }, navigation);
    await reportAndYield(paintContext, { completedCount: pageIndex + 1, totalCount: pages.length });
  }
  writeNavigation(file, flowDocument, navigation);
  if (title) file.document.setTitle(title);
  embedder.writeFonts();
  return file;
}
