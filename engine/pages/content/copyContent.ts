import { PDFArray, PDFDict, PDFName, type PDFContext, type PDFObject } from 'pdf-lib';
import { getNumber } from '@/engine/pdf/objects';
import { isInterned } from '@/engine/pdf/syntax/interning';
import { listDictionaries } from './dictionaries';
import type { DocumentContent } from './DocumentContent';
import { ObjectCopier, type ObjectFilter } from './ObjectCopier';
import { copyOutline } from './outline';
import type { NameTree, NumberTree } from './trees';

const PAGES_TYPE = PDFName.of('Pages');

/** Also rejects a page that another tool removed from the page tree and left in the file. */
function createPageFilter(pages: Set<PDFObject | undefined>): ObjectFilter {
  return (object) => {
    const type = object instanceof PDFDict ? object.get(PDFName.Type) : undefined;
    return type === PDFName.Page ? pages.has(object) : type !== PAGES_TYPE;
  };
}

function copyNameTree(tree: NameTree, copier: ObjectCopier): NameTree {
  const copy: NameTree = new Map();
  tree.forEach((value, key) => {
    const valueCopy = copier.copyObject(value);
    if (valueCopy) copy.set(key, valueCopy);
  });
  return copy;
}

function listUsedStructureKeys(context: PDFContext): number[] {
  return listDictionaries(context).flatMap(
    (dictionary) => getNumber(dictionary, 'StructParents') ?? getNumber(dictionary, 'StructParent') ?? [],
  );
}

function copyStructureParents(source: DocumentContent, keys: Iterable<number>, copier: ObjectCopier): NumberTree {
  const copy: NumberTree = new Map();
  for (const key of keys) {
    const value = source.structureParents.get(key);
    const elements = source.catalog.context.lookup(value);
    // A marked-content identifier is an index into this array, so a rejected element leaves a null.
    const valueCopy =
      elements instanceof PDFArray
        ? copier.target.register(copier.target.obj(elements.asArray().map((ref) => copier.copyObject(ref) ?? null)))
        : copier.copyObject(value);
    if (valueCopy) copy.set(key, valueCopy);
  }
  return copy;
}

/** Copies the pages at `pageIndexes` and the document-level objects into `target`, except what `isKept` rejects. */
export function copyContent(
  source: DocumentContent,
  target: PDFContext,
  pageIndexes = [...source.pageRefs.keys()],
  isKept: ObjectFilter = () => true,
): DocumentContent {
  const { context } = source.catalog;
  const pageRefs = pageIndexes.map((pageIndex) => source.pageRefs[pageIndex]);
  const isKeptPage = createPageFilter(new Set(pageRefs.map((ref) => context.lookup(ref))));
  const copier = new ObjectCopier(
    context,
    target,
    (object) => isInterned(object) || (isKeptPage(object) && isKept(object)),
  );
  const content = {
    pageRefs: pageRefs.flatMap((ref) => copier.copyObject(ref) ?? []),
    pageLabels: pageIndexes.map((pageIndex) => source.pageLabels[pageIndex]),
    catalog: copier.copyObject(source.catalog) ?? target.obj({}),
    info: copier.copyObject(source.info),
    outline: copyOutline(source.outline, copier),
    nameTrees: new Map([...source.nameTrees].map(([key, tree]) => [key, copyNameTree(tree, copier)])),
    structureIds: copyNameTree(source.structureIds, copier),
  };
  const keepsEveryKey = pageRefs.length === source.pageRefs.length || source.structureParents.size === 0;
  const structureKeys = keepsEveryKey ? source.structureParents.keys() : listUsedStructureKeys(target);
  return { ...content, structureParents: copyStructureParents(source, structureKeys, copier) };
}
