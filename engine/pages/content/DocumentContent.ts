import { PDFDict, PDFNumber, type PDFDocument, type PDFObject, type PDFRef } from 'pdf-lib';
import { getArray, getDictionary, getEntry } from '@/engine/pdf/objects';
import { findInheritedOwner } from '@/engine/pdf/pageGeometry';
import { buildPageTree } from '@/engine/pdf/pageTree';
import { getDestinationArray, listDestinationEntries, readNamedDestinations, replacePageIndex } from './destinations';
import { deleteEntries, getRawEntry, listDictionaries, setEntry } from './dictionaries';
import { detachOutline, writeOutline, type OutlineItem } from './outline';
import { readPageLabels, writePageLabels, type PageLabel } from './pageLabels';
import {
  createKeyString,
  readNameTree,
  readNumberTree,
  toNameKey,
  writeNameTree,
  writeNumberTree,
  type NameTree,
  type NumberTree,
} from './trees';

/** A document whose trees and linked lists are arrays and maps, which can be filtered and concatenated. */
export interface DocumentContent {
  /** The catalog entries that no other field represents. */
  catalog: PDFDict;
  info: PDFObject | undefined;
  /** The pages inherit nothing from the page tree. */
  pageRefs: PDFRef[];
  pageLabels: (PageLabel | null)[];
  outline: OutlineItem[];
  /** By their key in /Names, such as Dests and EmbeddedFiles. */
  nameTrees: Map<string, NameTree>;
  /** The structure tree's /ParentTree. */
  structureParents: NumberTree;
  /** The structure tree's /IDTree. */
  structureIds: NameTree;
}

export interface SourceContent extends DocumentContent {
  /** Every dictionary of the document. */
  dictionaries: PDFDict[];
}

const INHERITABLE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

function copyInheritedEntries(page: PDFDict): void {
  for (const key of INHERITABLE_KEYS) {
    const owner = findInheritedOwner(page, key);
    if (!owner || owner === page) continue;
    const value = getRawEntry(owner, key);
    // As a direct object, inherited /Resources would be written once for each page.
    if (value instanceof PDFDict) setEntry(owner, key, page.context.register(value));
    setEntry(page, key, getRawEntry(owner, key));
  }
}

function readNameTrees(catalog: PDFDict): Map<string, NameTree> {
  const names = getDictionary(catalog, 'Names');
  const keys = names?.keys().map((key) => key.decodeText()) ?? [];
  const trees = keys
    .filter((key) => key !== 'Dests')
    .map((key) => [key, readNameTree(getDictionary(names, key))] as const);
  return new Map([...trees, ['Dests', readNamedDestinations(catalog)]]);
}

/** Afterwards a destination is either a string key of the Dests name tree or an array with a page reference. */
function normalizeDestinations({ catalog, dictionaries, nameTrees, pageRefs }: SourceContent): void {
  for (const { dictionary, key } of listDestinationEntries(dictionaries)) {
    const name = toNameKey(getEntry(dictionary, key));
    if (name === undefined) replacePageIndex(getArray(dictionary, key), pageRefs);
    else setEntry(dictionary, key, createKeyString(name));
  }
  nameTrees.get('Dests')?.forEach((value) => replacePageIndex(getDestinationArray(catalog.context, value), pageRefs));
  replacePageIndex(getArray(catalog, 'OpenAction'), pageRefs);
}

/** Takes `document` apart: it cannot be saved afterwards. */
export function detachContent(document: PDFDocument): SourceContent {
  const { catalog, context } = document;
  const pages = document.getPages();
  const structureRoot = getDictionary(catalog, 'StructTreeRoot');
  pages.forEach((page) => copyInheritedEntries(page.node));
  const content: SourceContent = {
    catalog,
    info: context.trailerInfo.Info,
    pageRefs: pages.map((page) => page.ref),
    pageLabels: readPageLabels(getDictionary(catalog, 'PageLabels'), pages.length),
    dictionaries: listDictionaries(context),
    outline: detachOutline(getDictionary(catalog, 'Outlines')),
    nameTrees: readNameTrees(catalog),
    structureParents: readNumberTree(getDictionary(structureRoot, 'ParentTree')),
    structureIds: readNameTree(getDictionary(structureRoot, 'IDTree')),
  };
  normalizeDestinations(content);
  deleteEntries(catalog, ['Type', 'Pages', 'PageLabels', 'Outlines', 'Names', 'Dests']);
  deleteEntries(structureRoot, ['ParentTree', 'IDTree']);
  return content;
}

export function getNextStructureKey({ structureParents }: DocumentContent): number {
  return [...structureParents.keys()].reduce((nextKey, key) => Math.max(nextKey, key + 1), 0);
}

/** Fills the new, empty `document`, in whose context the objects of `content` are. */
export function attachContent(document: PDFDocument, content: DocumentContent): void {
  const { catalog, context } = document;
  content.catalog.entries().forEach(([key, value]) => catalog.set(key, value));
  context.trailerInfo.Info = content.info;
  setEntry(catalog, 'Pages', context.register(context.obj({ Type: 'Pages', Kids: content.pageRefs })));
  buildPageTree(document);
  setEntry(catalog, 'PageLabels', writePageLabels(context, content.pageLabels));
  setEntry(catalog, 'Outlines', writeOutline(context, content.outline));

  const names = context.obj({});
  content.nameTrees.forEach((tree, key) => setEntry(names, key, writeNameTree(context, tree)));
  if (names.keys().length > 0) setEntry(catalog, 'Names', names);

  const structureRoot = getDictionary(catalog, 'StructTreeRoot');
  setEntry(structureRoot, 'ParentTree', writeNumberTree(context, content.structureParents));
  setEntry(structureRoot, 'ParentTreeNextKey', PDFNumber.of(getNextStructureKey(content)));
  setEntry(structureRoot, 'IDTree', writeNameTree(context, content.structureIds));
}
