import { PDFDict, PDFNumber, type PDFContext, type PDFObject } from 'pdf-lib';
import { getArray, getDictionaries, getDictionary, getEntry, getName, isString } from '@/engine/pdf/objects';
import { getDestinationArray, listDestinationEntries } from './destinations';
import { getRawElements, getRawEntry, setEntry } from './dictionaries';
import type { SourceContent } from './DocumentContent';
import type { ObjectFilter } from './ObjectCopier';
import { toNameKey } from './trees';

/** The index of a page that is not in the page tree. No selection contains it. */
const MISSING_PAGE_INDEX = -1;
/** The entries of a structure element that repeat or describe its content. */
const STRUCTURE_TEXT_KEYS = ['ActualText', 'Alt', 'E', 'T'];

/** Records which objects exist only for certain pages, so that they are removed together with those pages. */
export class PageDependencies {
  /** The object is kept if any of these pages is. */
  private readonly ownerIndexes = new Map<PDFObject | undefined, number[]>();
  /** The object is kept only if all of these pages are. */
  private readonly requiredIndexes = new Map<PDFObject | undefined, number[]>();
  private readonly context: PDFContext;

  constructor(private readonly content: SourceContent) {
    const { catalog, pageRefs } = content;
    this.context = catalog.context;
    const pages = pageRefs.map((ref) => this.context.lookup(ref, PDFDict));
    pages.forEach((page, pageIndex) => this.indexPage(page, pageIndex));
    this.indexDestinations();
    getDictionaries(getDictionary(catalog, 'AcroForm'), 'Fields').forEach((field) => this.indexField(field, new Set()));
    const visitedElements = new Set<PDFDict>();
    for (const element of getDictionaries(getDictionary(catalog, 'StructTreeRoot'), 'K')) {
      this.indexStructureElement(element, undefined, visitedElements);
    }
    getDictionaries(catalog, 'Threads').forEach((thread) => this.indexThread(thread));
    // XFA data, search indexes and Illustrator's private data each hold a copy of every page's content.
    const allIndexes = [...pages.keys()];
    this.requirePages(getEntry(getDictionary(catalog, 'AcroForm'), 'XFA'), allIndexes);
    [catalog, ...pages].forEach((dictionary) => this.requirePages(getDictionary(dictionary, 'PieceInfo'), allIndexes));
  }

  createFilter(pageIndexes: number[]): ObjectFilter {
    const keptIndexes = new Set(pageIndexes);
    const isKept = (pageIndex: number): boolean => keptIndexes.has(pageIndex);
    return (object) =>
      (this.requiredIndexes.get(object)?.every(isKept) ?? true) &&
      (this.ownerIndexes.get(object)?.some(isKept) ?? true);
  }

  private getOwners(object: PDFObject | undefined): number[] {
    return this.ownerIndexes.get(this.context.lookup(object)) ?? [];
  }

  private addOwners(object: PDFObject, pageIndexes: number[]): number[] {
    const owners = [...new Set([...this.getOwners(object), ...pageIndexes])];
    if (owners.length > 0) this.ownerIndexes.set(object, owners);
    return owners;
  }

  private requirePages(object: PDFObject | undefined, pageIndexes: number[] | undefined): void {
    if (object && pageIndexes) this.requiredIndexes.set(object, pageIndexes);
  }

  private indexPage(page: PDFDict, pageIndex: number): void {
    [page, ...getDictionaries(page, 'Annots')].forEach((object) => this.addOwners(object, [pageIndex]));
  }

  private requireDestinationPage(object: PDFObject | undefined, destination: PDFObject | undefined): void {
    const array = getDestinationArray(this.context, destination);
    if (array) this.requirePages(object, [this.getOwners(array.get(0))[0] ?? MISSING_PAGE_INDEX]);
  }

  private indexDestinations(): void {
    const { catalog, dictionaries, nameTrees } = this.content;
    const namedDestinations = nameTrees.get('Dests');
    namedDestinations?.forEach((value) => this.requireDestinationPage(this.context.lookup(value), value));
    this.requireDestinationPage(getArray(catalog, 'OpenAction'), getArray(catalog, 'OpenAction'));
    for (const { dictionary, key } of listDestinationEntries(dictionaries)) {
      const value = getEntry(dictionary, key);
      const name = toNameKey(value);
      this.requireDestinationPage(dictionary, name === undefined ? value : namedDestinations?.get(name));
    }
    // A link or an outline item has no use without its action, whereas a button only loses the action.
    for (const dictionary of dictionaries) {
      const pageIndexes = this.requiredIndexes.get(getDictionary(dictionary, 'A'));
      if (pageIndexes && (getName(dictionary, 'Subtype') ?? 'Link') === 'Link')
        this.requirePages(dictionary, pageIndexes);
    }
  }

  private indexField(field: PDFDict, visited: Set<PDFDict>): number[] {
    const owners = this.getOwners(field);
    if (owners.length > 0 || visited.has(field)) return owners;
    const kidOwners = getDictionaries(field, 'Kids').flatMap((kid) => this.indexField(kid, visited.add(field)));
    return this.addOwners(field, kidOwners.length > 0 ? kidOwners : this.getOwners(getEntry(field, 'P')));
  }

  /** `element` can also be a marked-content reference or an object reference. */
  private indexStructureElement(element: PDFDict, parentPage: PDFObject | undefined, visited: Set<PDFDict>): number[] {
    if (visited.has(element)) return this.getOwners(element);
    visited.add(element);
    const annotation = getDictionary(element, 'Obj');
    if (annotation && this.ownerIndexes.has(annotation)) {
      this.requirePages(element, this.requiredIndexes.get(annotation));
      return this.addOwners(element, this.getOwners(annotation));
    }
    const page = getRawEntry(element, 'Pg') ?? parentPage;
    const kidOwners = getRawElements(element, 'K').flatMap((value) => {
      const kid = this.context.lookup(value);
      return kid instanceof PDFDict ? this.indexStructureElement(kid, page, visited) : this.getOwners(page);
    });
    // An element with neither content nor a page of its own, such as an empty table cell, follows its parent.
    const ownPage = getEntry(element, 'MCID') ? page : getRawEntry(element, 'Pg');
    const owners = this.addOwners(element, kidOwners.length > 0 ? kidOwners : this.getOwners(ownPage));
    if (owners.length > 1) this.indexSpanningElement(element, page, owners);
    return owners;
  }

  /** Replaces each bare marked-content identifier with a dictionary, which can be removed with its page. */
  private indexSpanningElement(element: PDFDict, page: PDFObject | undefined, pageIndexes: number[]): void {
    const texts = STRUCTURE_TEXT_KEYS.map((key) => getEntry(element, key)).filter(isString);
    texts.forEach((text) => this.requirePages(text, pageIndexes));
    const kids = getRawElements(element, 'K').map((kid) => {
      if (!(kid instanceof PDFNumber)) return kid;
      const reference = this.context.obj({ Type: 'MCR', Pg: page, MCID: kid });
      this.addOwners(reference, this.getOwners(page));
      return reference;
    });
    setEntry(element, 'K', this.context.obj(kids));
  }

  /** The beads of an article thread form a ring, which is kept whole or not at all. */
  private indexThread(thread: PDFDict): void {
    const beads = new Set(getDictionaries(thread, 'F'));
    for (const bead of beads) getDictionaries(bead, 'N').forEach((nextBead) => beads.add(nextBead));
    const pageIndexes = [...beads].flatMap((bead) => this.getOwners(getEntry(bead, 'P')));
    [thread, ...beads].forEach((object) => this.requirePages(object, pageIndexes));
  }
}
