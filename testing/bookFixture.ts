import { PDFName, PDFString, type PDFDocument } from 'pdf-lib';
import { createTextDocument } from './pdfFixtures';

const toName = PDFName.of;

/** Page N has the named destination "page.N", a bookmark, and a link to the next page (the last, to the first). */
function addNavigation(document: PDFDocument, label: string) {
  const { catalog, context } = document;
  const pages = document.getPages();
  const createName = (pageIndex: number) => PDFString.of(`page.${(pageIndex % pages.length) + 1}`);
  const destinations = pages.flatMap((page, pageIndex) => [createName(pageIndex), [page.ref, 'Fit']]);
  catalog.set(toName('Names'), context.obj({ Dests: { Names: destinations } }));
  const rootRef = context.nextRef();
  const itemRefs = pages.map(() => context.nextRef());
  pages.forEach((page, pageIndex) => {
    const action = { S: 'GoTo', D: createName(pageIndex + 1) };
    page.node.addAnnot(context.register(context.obj({ Subtype: 'Link', Rect: [0, 0, 50, 50], A: action })));
    const links = { Parent: rootRef, Prev: itemRefs[pageIndex - 1], Next: itemRefs[pageIndex + 1] };
    const title = PDFString.of(`${label} ${pageIndex + 1} bookmark`);
    context.assign(itemRefs[pageIndex], context.obj({ ...links, Title: title, Dest: [page.ref, 'Fit'] }));
  });
  context.assign(rootRef, context.obj({ First: itemRefs[0], Last: itemRefs.at(-1), Count: itemRefs.length }));
  catalog.set(toName('Outlines'), rootRef);
}

/** Page N has a note, the text field "answerN" and a widget of the document-wide field "owner". */
function addAnnotations(document: PDFDocument, label: string) {
  const { catalog, context } = document;
  const ownerRef = context.nextRef();
  const addAnnotation = (pageIndex: number, entries: object) => {
    const page = document.getPage(pageIndex);
    const ref = context.register(context.obj({ Subtype: 'Widget', Rect: [60, 60, 90, 90], P: page.ref, ...entries }));
    page.node.addAnnot(ref);
    return ref;
  };
  const answerRefs = document.getPageIndices().map((pageIndex) => {
    const text = `${label} ${pageIndex + 1}`;
    addAnnotation(pageIndex, { Subtype: 'Text', Contents: PDFString.of(`${text} note`) });
    const name = PDFString.of(`answer${pageIndex + 1}`);
    return addAnnotation(pageIndex, { FT: 'Tx', T: name, V: PDFString.of(`${text} answer`) });
  });
  const widgetRefs = document.getPageIndices().map((pageIndex) => addAnnotation(pageIndex, { Parent: ownerRef }));
  context.assign(
    ownerRef,
    context.obj({ FT: 'Tx', T: PDFString.of('owner'), V: PDFString.of(label), Kids: widgetRefs }),
  );
  catalog.set(toName('AcroForm'), context.obj({ Fields: [...answerRefs, ownerRef] }));
}

/** One section, whose /ActualText repeats every page, holds a figure for each page. */
function addTags(document: PDFDocument, label: string) {
  const { catalog, context } = document;
  const [rootRef, sectionRef] = [context.nextRef(), context.nextRef()];
  const descriptions = document.getPageIndices().map((pageIndex) => `${label} ${pageIndex + 1} figure`);
  const figureRefs = document.getPages().map((page, pageIndex) => {
    page.node.set(toName('StructParents'), context.obj(pageIndex));
    const description = PDFString.of(descriptions[pageIndex]);
    return context.register(context.obj({ S: 'Figure', P: sectionRef, Pg: page.ref, K: 0, Alt: description }));
  });
  const actualText = PDFString.of(descriptions.join(' '));
  context.assign(sectionRef, context.obj({ S: 'Sect', P: rootRef, K: figureRefs, ActualText: actualText }));
  const parentTree = { Nums: figureRefs.flatMap((ref, pageIndex) => [pageIndex, [ref]]) };
  context.assign(rootRef, context.obj({ Type: 'StructTreeRoot', K: sectionRef, ParentTree: parentTree }));
  catalog.set(toName('StructTreeRoot'), rootRef);
  catalog.set(toName('MarkInfo'), context.obj({ Marked: true }));
}

/**
 * A document with bookmarks, links, notes, form fields and tags. Every text that belongs to page N starts with
 * "LABEL N". The page labels are i, ii, 1, 2 and so on.
 */
export async function createBookDocument(pageCount: number, label = 'Page') {
  const document = await createTextDocument(pageCount, label);
  addNavigation(document, label);
  addAnnotations(document, label);
  addTags(document, label);
  document.catalog.set(toName('PageLabels'), document.context.obj({ Nums: [0, { S: 'r' }, 2, { S: 'D' }] }));
  return document;
}

export function saveFixture(document: PDFDocument) {
  return document.save({ useObjectStreams: false, updateFieldAppearances: false });
}

export async function createBookPdf(pageCount: number, label = 'Page') {
  return saveFixture(await createBookDocument(pageCount, label));
}

export function setMetadata(document: PDFDocument, xml: string) {
  const stream = document.context.stream(xml, { Type: 'Metadata', Subtype: 'XML' });
  document.catalog.set(toName('Metadata'), document.context.register(stream));
}
