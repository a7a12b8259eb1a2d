import type { Element } from 'domhandler';
import { SlimleafError } from '@/domain/errors';
import { resolveEntryPath, type Archive } from '@/engine/convert/archive';
import { createDocumentError } from '@/engine/convert/converter';
import { resolveAnchorName } from '@/engine/convert/html/HtmlReader';
import type { AnchorBookmark } from '@/engine/convert/layout/model';
import {
  findDescendants,
  getChild,
  getChildren,
  getLabel,
  getPrefixedAttribute,
  readXmlEntry,
} from '@/engine/convert/xml';

export interface BookPackage {
  title: string;
  /** In reading order. */
  chapterPaths: string[];
  tableOfContents: AnchorBookmark[];
}

/** These scramble embedded fonts only, and books without DRM use them too. */
const FONT_OBFUSCATION_ALGORITHMS = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];

function assertNotEncrypted(archive: Archive): void {
  const methods = findDescendants(readXmlEntry(archive, 'META-INF/encryption.xml'), 'EncryptionMethod');
  if (methods.every(({ attribs }) => FONT_OBFUSCATION_ALGORITHMS.includes(attribs.Algorithm))) return;
  throw new SlimleafError('drmProtectedBook', 'the book is protected by DRM; convert a DRM-free copy');
}

/** Reads an EPUB 3 navigation list. */
function readListItems(parent: Element | undefined, path: string, level: number): AnchorBookmark[] {
  return getChildren(getChild(parent, 'ol'), 'li').flatMap((item) => {
    const href = findDescendants(item, 'a')[0]?.attribs.href ?? '';
    const bookmark = { title: getLabel(getChildren(item)[0]), level, anchorName: resolveAnchorName(path, href) ?? '' };
    return [bookmark, ...readListItems(item, path, level + 1)];
  });
}

/** Reads an EPUB 2 navigation map. */
function readNavigationPoints(parent: Element | undefined, path: string, level: number): AnchorBookmark[] {
  return getChildren(parent, 'navPoint').flatMap((point) => {
    const anchorName = resolveAnchorName(path, getChild(point, 'content')?.attribs.src ?? '') ?? '';
    return [
      { title: getLabel(getChild(point, 'navLabel')), level, anchorName },
      ...readNavigationPoints(point, path, level + 1),
    ];
  });
}

function readTableOfContents(archive: Archive, path: string): AnchorBookmark[] {
  const root = readXmlEntry(archive, path);
  if (root?.name === 'ncx') return readNavigationPoints(getChild(root, 'navMap'), path, 1);
  const list = findDescendants(root, 'nav').find((element) => getPrefixedAttribute(element, 'type')?.includes('toc'));
  return readListItems(list, path, 1);
}

export function readPackage(archive: Archive): BookPackage {
  assertNotEncrypted(archive);
  const [rootFile] = findDescendants(readXmlEntry(archive, 'META-INF/container.xml'), 'rootfile');
  const packagePath = rootFile?.attribs['full-path'] ?? '';
  const root = readXmlEntry(archive, packagePath);
  if (!root) throw createDocumentError('the EPUB package document is missing');

  const getItemPath = (item: Element | undefined): string =>
    (item && resolveEntryPath(packagePath, item.attribs.href)) ?? '';
  const items = getChildren(getChild(root, 'manifest'), 'item');
  const itemsById = new Map(items.map((item) => [item.attribs.id, item]));
  const spine = getChild(root, 'spine');
  const navigationItem =
    items.find(({ attribs }) => attribs.properties?.split(' ').includes('nav')) ??
    itemsById.get(spine?.attribs.toc ?? '');
  return {
    title: getLabel(findDescendants(getChild(root, 'metadata'), 'title')[0]),
    chapterPaths: getChildren(spine, 'itemref').map(({ attribs }) => getItemPath(itemsById.get(attribs.idref))),
    tableOfContents: readTableOfContents(archive, getItemPath(navigationItem)),
  };
}
