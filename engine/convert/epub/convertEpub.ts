import { throwIfCancelled } from '@/domain/errors';
import { Archive } from '@/engine/convert/archive';
import { createDocumentError, type Converter } from '@/engine/convert/converter';
import { decodeMarkup } from '@/engine/convert/decodeText';
import { HtmlResources } from '@/engine/convert/html/HtmlResources';
import { readHtml } from '@/engine/convert/html/readHtml';
import { createEdges, type PageSetup } from '@/engine/convert/layout/model';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { parseXhtml } from '@/engine/convert/xml';
import { createPdf } from '@/engine/pdf/PdfFile';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { readPackage } from './readPackage';

/** A5, which gives lines of a readable length and suits a phone's screen. */
const BOOK_PAGE_SETUP: PageSetup = { size: { width: 419.53, height: 595.28 }, margin: createEdges(48, 42) };

export const convertEpub: Converter = async (bytes, context) => {
  const archive = new Archive(bytes);
  const { title, chapterPaths, tableOfContents } = readPackage(archive);
  const file = await createPdf();
  const resources = new HtmlResources(file.document.context, context, archive);
  const chapters = [];
  for (const path of chapterPaths) {
    await yieldToEventLoop();
    throwIfCancelled(context.signal);
    const chapterBytes = archive.readEntry(path);
    if (!chapterBytes) throw createDocumentError(`chapter "${path}" is missing`);
    const root = parseXhtml(decodeMarkup(chapterBytes));
    chapters.push(await readHtml({ root, path, resources, defaultFamily: 'Tinos' }, context));
  }
  const sections = chapters.map(({ blocks }) => ({ ...BOOK_PAGE_SETUP, blocks }));
  const bookmarks = tableOfContents.length > 0 ? tableOfContents : chapters.flatMap(({ headings }) => headings);
  return renderDocument(file, { sections, bookmarks, title }, context);
};
