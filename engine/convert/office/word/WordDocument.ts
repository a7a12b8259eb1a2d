import type { Element } from 'domhandler';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { Omission } from '@/domain/convert/operations';
import { resolveEntryPath, type Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import type { AnchorBookmark, Block } from '@/engine/convert/layout/model';
import { getChild, getChildren, readXmlEntry } from '@/engine/convert/xml';
import { Numbering } from './Numbering';
import { readProperties, type Properties } from './properties';
import { Styles } from './Styles';

interface Relationship {
  id: string;
  /** The last segment of the relationship's type, such as "header". */
  type: string;
  target: string;
  /** Null for a target outside the file. */
  path: string | null;
}

/** A part that holds content. Its maps are by relationship ID. */
export interface WordPart {
  root: Element | undefined;
  linkTargets: Map<string, string>;
  pictures: Map<string, PDFRef>;
}

export interface WordDocument {
  mainPart: WordPart;
  /** Headers and footers by relationship ID; the notes under "footnotes" and "endnotes". */
  parts: Map<string, WordPart>;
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

const MAIN_PART_PATH = 'word/document.xml';
const CONTENT_PART_TYPES = ['header', 'footer', 'footnotes', 'endnotes'];

function readRelationships(archive: Archive, partPath: string): Relationship[] {
  const root = readXmlEntry(archive, partPath.replace(/[^/]+$/, '_rels/$&.rels'));
  return getChildren(root).map(({ attribs: { Id: id, Type: type = '', Target: target = '', TargetMode: mode } }) => ({
    id,
    type: type.slice(type.lastIndexOf('/') + 1),
    target,
    path: mode === 'External' ? null : resolveEntryPath(partPath, target),
  }));
}

/** Returns a function that reads a part and embeds its pictures, each of them once. */
function createPartLoader(
  archive: Archive,
  pdfContext: PDFContext,
  context: ConversionContext,
): (partPath: string) => Promise<WordPart> {
  const refsByPath = new Map<string, PDFRef | undefined>();
  return async (partPath) => {
    const part: WordPart = { root: readXmlEntry(archive, partPath), linkTargets: new Map(), pictures: new Map() };
    for (const { id, type, target, path } of readRelationships(archive, partPath)) {
      if (type === 'hyperlink') part.linkTargets.set(id, target);
      if (type !== 'image' || !path) continue;
      if (!refsByPath.has(path)) {
        const frame = await embedDocumentImage(pdfContext, archive.readEntry(path) ?? new Uint8Array(), context);
        refsByPath.set(path, frame?.ref);
      }
      const ref = refsByPath.get(path);
      if (ref) part.pictures.set(id, ref);
    }
    return part;
  };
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
  const relationships = readRelationships(archive, MAIN_PART_PATH);
  const loadPart = createPartLoader(archive, pdfContext, context);
  const parts = new Map<string, WordPart>();
  for (const { id, type, path } of relationships) {
    if (path && CONTENT_PART_TYPES.includes(type)) parts.set(type.endsWith('notes') ? type : id, await loadPart(path));
  }
  const readRelatedPart = (partType: string): Element | undefined =>
    readXmlEntry(archive, relationships.find(({ type }) => type === partType)?.path ?? '');
  const styles = new Styles(readRelatedPart('styles'));
  const settings = readRelatedPart('settings');
  const fontScheme = getChild(readRelatedPart('theme'), 'themeElements', 'fontScheme');
  return {
    mainPart: await loadPart(MAIN_PART_PATH),
    parts,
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
