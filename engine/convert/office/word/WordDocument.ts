import type { Element } from 'domhandler';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { Omission } from '@/domain/convert/operations';
import type { Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import type { AnchorBookmark, Block } from '@/engine/convert/layout/model';
import { Relationships } from '@/engine/convert/Relationships';
import { getChild, getChildren, readXmlEntry } from '@/engine/convert/xml';
import { Numbering } from './Numbering';
import { readProperties, type Properties } from './properties';
import { Styles } from './Styles';

/** A part that holds content. */
export interface WordPart {
  root: Element | undefined;
  relationships: Relationships;
}

export interface WordDocument {
  mainPart: WordPart;
  /** The headers, footers and notes, by path. */
  parts: Map<string, WordPart>;
  pictures: Map<string, PDFRef>;
  styles: Styles;
  numbering: Numbering;
  settings: Properties;
  /** Word 2013 changed where a table's left edge lies. */
  compatibilityMode: number;
  themeFontNames: { major?: string; minor?: string };
  pdfContext: PDFContext;
  omissions: Set<Omission>;
  // Reading the body fills these.
  bookmarks: AnchorBookmark[];
  noteCounts: { footnote: number; endnote: number };
  endnotes: Block[];
}

export const MAIN_PART_PATH = 'word/document.xml';
/** Word stores a bitmap of the same picture beside each of these. */
const ALTERNATE_PICTURE_PATH = /\.(pdf|svg)$/i;
const CONTENT_PART_TYPES = ['header', 'footer', 'footnotes', 'endnotes'];

/** Embeds only entries of the archive: a linked picture is never loaded. */
async function embedPictures(
  archive: Archive,
  parts: WordPart[],
  pdfContext: PDFContext,
  context: ConversionContext,
): Promise<Map<string, PDFRef>> {
  const pictures = new Map<string, PDFRef>();
  for (const path of new Set(parts.flatMap(({ relationships }) => relationships.listTargets('image')))) {
    const bytes = !ALTERNATE_PICTURE_PATH.test(path) && archive.readEntry(path);
    const frame = bytes && (await embedDocumentImage(pdfContext, bytes, context));
    if (frame) pictures.set(path, frame.ref);
  }
  return pictures;
}

function getCompatibilityMode(settings: Element | undefined): number {
  const entries = getChildren(getChild(settings, 'compat'), 'compatSetting').map(({ attribs }) => attribs);
  return Number(entries.find((attribs) => attribs['w:name'] === 'compatibilityMode')?.['w:val'] ?? 0);
}

export async function loadWordDocument(
  archive: Archive,
  pdfContext: PDFContext,
  context: ConversionContext,
): Promise<WordDocument> {
  const readPart = (path: string): WordPart => ({
    root: readXmlEntry(archive, path),
    relationships: new Relationships(archive, path),
  });
  const mainPart = readPart(MAIN_PART_PATH);
  const partPaths = CONTENT_PART_TYPES.flatMap((type) => mainPart.relationships.listTargets(type));
  const parts = new Map(partPaths.map((path) => [path, readPart(path)]));
  const readRelatedPart = (type: string): Element | undefined =>
    readXmlEntry(archive, mainPart.relationships.findTargetByType(type));
  const styles = new Styles(readRelatedPart('styles'));
  const settings = readRelatedPart('settings');
  const fontScheme = getChild(readRelatedPart('theme'), 'themeElements', 'fontScheme');
  return {
    mainPart,
    parts,
    pictures: await embedPictures(archive, [mainPart, ...parts.values()], pdfContext, context),
    styles,
    numbering: new Numbering(readRelatedPart('numbering'), styles),
    settings: readProperties(settings),
    compatibilityMode: getCompatibilityMode(settings),
    themeFontNames: {
      major: getChild(fontScheme, 'majorFont', 'latin')?.attribs.typeface,
      minor: getChild(fontScheme, 'minorFont', 'latin')?.attribs.typeface,
    },
    pdfContext,
    omissions: context.omissions,
    bookmarks: [],
    noteCounts: { footnote: 0, endnote: 0 },
    endnotes: [],
  };
}
