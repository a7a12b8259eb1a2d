import {
  PDFDict,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  PDFPageTree,
  PDFRef,
  type PDFDocument,
  type PDFObject,
} from 'pdf-lib';
import { assertNestingDepth, assertPageCount } from '@/domain/limits';
import { createDamageError } from './errors';
import { getArray, getName } from './objects';

/** Turns the parsed dictionaries of the page tree into pdf-lib's node classes, and corrects /Type, /Parent and /Count. */
export function buildPageTree({ catalog, context }: PDFDocument): void {
  let pageCount = 0;

  const buildNode = (node: PDFObject | undefined, ancestors: PDFRef[]): PDFRef => {
    assertNestingDepth(ancestors.length);
    const dictionary = context.lookup(node);
    if (!(dictionary instanceof PDFDict)) throw createDamageError(`page ${pageCount + 1} is missing`);
    if (dictionary instanceof PDFPageTree || dictionary === catalog) throw createDamageError('the page tree is cyclic');
    // A page that is listed twice gets a second object, so that each page has its own reference.
    const ref = node instanceof PDFRef && !(dictionary instanceof PDFPageLeaf) ? node : context.nextRef();
    const entries = dictionary.asMap();
    const parent = ancestors.at(-1);
    if (parent) entries.set(PDFName.Parent, parent);
    else entries.delete(PDFName.Parent);

    const kids = getArray(dictionary, 'Kids');
    if (parent && !kids && getName(dictionary, 'Type') !== 'Pages') {
      assertPageCount(++pageCount);
      context.assign(ref, PDFPageLeaf.fromMapWithContext(entries.set(PDFName.Type, PDFName.Page), context));
      return ref;
    }
    const tree = PDFPageTree.fromMapWithContext(entries.set(PDFName.Type, PDFName.of('Pages')), context);
    context.assign(ref, tree);
    const previousPageCount = pageCount;
    const kidRefs = (kids?.asArray() ?? []).map((kid) => buildNode(kid, [...ancestors, ref]));
    tree.set(PDFName.of('Kids'), context.obj(kidRefs));
    tree.set(PDFName.of('Count'), PDFNumber.of(pageCount - previousPageCount));
    return ref;
  };

  catalog.set(PDFName.of('Pages'), buildNode(catalog.get(PDFName.of('Pages')), []));
  if (pageCount === 0) throw createDamageError('it has no pages');
}
