import { PDFDict, PDFStream, type PDFName, type PDFObject } from 'pdf-lib';
import { decodeContent, listPageStreams } from '@/engine/pdf/content/contentStreams';
import { getDictionaries, getDictionary, getEntry } from '@/engine/pdf/objects';
import { isRegular } from '@/engine/pdf/syntax/Lexer';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { deleteEntries, setEntry } from './dictionaries';
import type { SourceContent } from './DocumentContent';

/** Content and the resource dictionary in which it looks names up. */
interface ResourceUser {
  resources: PDFDict | undefined;
  streams: PDFStream[];
}

const ARTWORK_CATEGORIES = ['XObject', 'Pattern', 'Shading'];
const SLASH = 0x2f;
/** A longer list is that of the whole document, and checking it for each page would take quadratic time. */
const MAX_CHECKED_ENTRY_COUNT = 500;

function listResourceEntries(
  resources: PDFDict | undefined,
  categories = ['Font', ...ARTWORK_CATEGORIES],
): [PDFName, PDFObject][] {
  return resources ? categories.flatMap((category) => getDictionary(resources, category)?.entries() ?? []) : [];
}

/** Undecodable content names nothing. */
function readContentNames(streams: PDFStream[]): Set<string> {
  const names = new Set<string>();
  try {
    const bytes = decodeContent(streams);
    for (let start = bytes.indexOf(SLASH); start >= 0; start = bytes.indexOf(SLASH, start + 1)) {
      let end = start + 1;
      while (end < bytes.length && isRegular(bytes[end])) end++;
      names.add(decodeLatin1(bytes, start, end));
    }
    return names;
  } catch {
    return names;
  }
}

/** Returns the pages, and the forms, patterns, appearances and Type 3 fonts below them. */
function listResourceUsers(pages: PDFDict[]): ResourceUser[] {
  const users = pages.map((page) => ({ resources: getDictionary(page, 'Resources'), streams: listPageStreams(page) }));
  const appearances = pages.flatMap((page) =>
    getDictionaries(page, 'Annots').map((annotation) => getEntry(annotation, 'AP')),
  );
  const objects = new Set([...users.map((user) => user.resources), ...appearances]);
  for (const object of objects) {
    const dictionary = object instanceof PDFStream ? object.dict : object;
    if (!(dictionary instanceof PDFDict)) continue;
    dictionary.values().forEach((value) => objects.add(dictionary.context.lookup(value)));
    const resources = getDictionary(dictionary, 'Resources');
    if (resources) users.push({ resources, streams: object instanceof PDFStream ? [object] : [] });
  }
  return users;
}

/**
 * Tells cheaply whether a selection of pages needs `removeUnusedResources`, which parses all of its content.
 * It reads only as much content as it takes to find a use of each font or image that is listed more than once.
 */
export class SharedResources {
  private readonly sharedValues = new Set<PDFObject>();

  constructor(private readonly content: SourceContent) {
    const listedValues = new Set<PDFObject>();
    for (const dictionary of content.dictionaries) {
      for (const [, value] of listResourceEntries(getDictionary(dictionary, 'Resources'))) {
        (listedValues.has(value) ? this.sharedValues : listedValues).add(value);
      }
    }
  }

  hasUnusedResources(pageIndexes: number[]): boolean {
    const { catalog, pageRefs } = this.content;
    const formResources = getDictionary(getDictionary(catalog, 'AcroForm'), 'DR');
    if (listResourceEntries(formResources, ARTWORK_CATEGORIES).length > 0) return true;
    const pages = pageIndexes.map((pageIndex) => catalog.context.lookup(pageRefs[pageIndex], PDFDict));
    const isUsed = new Map<PDFObject, boolean>();
    for (const { resources, streams } of listResourceUsers(pages)) {
      const allEntries = listResourceEntries(resources);
      if (allEntries.length > MAX_CHECKED_ENTRY_COUNT) return true;
      const entries = allEntries.filter(([, value]) => this.sharedValues.has(value) && !isUsed.get(value));
      if (entries.length === 0) continue;
      const names = readContentNames(streams);
      entries.forEach(([name, value]) => isUsed.set(value, isUsed.get(value) || names.has(name.asString())));
    }
    return [...isUsed.values()].includes(false);
  }
}

/** LibreOffice makes the resources of all pages the form's default resources, where nothing counts as unused. */
export function unshareFormResources(catalog: PDFDict): void {
  const form = getDictionary(catalog, 'AcroForm');
  const resources = getDictionary(form, 'DR')?.clone();
  setEntry(resources, 'Font', getDictionary(resources, 'Font')?.clone());
  deleteEntries(resources, [...ARTWORK_CATEGORIES, 'ExtGState']);
  setEntry(form, 'DR', resources);
}
