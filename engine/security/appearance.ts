import { PDFName, PDFNumber, type PDFDict, type PDFDocument, type PDFObject, type PDFPage, type PDFRef } from 'pdf-lib';
import { multiplyMatrices, transformRect, type Point, type Rect } from '@/domain/geometry';
import { listFormFields } from '@/engine/pdf/formFields';
import { getArray, getDictionary, getNumber, getText } from '@/engine/pdf/objects';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';
import { drawFormOverPage } from '@/engine/pdf/pageOverlay';
import { createFlateStream } from '@/engine/pdf/streams';
import { createTextString } from '@/engine/pdf/syntax/strings';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import type { Artwork } from './artwork';

/** A form XObject that shows the artwork upright on its page. All coordinates are in user space. */
export interface Appearance {
  formRef: PDFRef;
  /** Where page content must put the form's origin. */
  origin: Point;
  box: Rect;
}

const PRINT_FLAG = 4;
const READ_ONLY_FLAG = 64;
const LOCKED_FLAG = 128;
/** SignaturesExist and AppendOnly. */
const SIGNED_FORM_FLAGS = 3;

/** `rect` is the artwork's. `frame` is the form's, which for an existing field must be that field's rectangle. */
export function createAppearance(page: PDFPage, artwork: Artwork, rect: Rect, frame = rect): Appearance {
  const { context } = page.doc;
  const { displayToUserMatrix } = getPageGeometry(page.node);
  const [a, b, c, d, x, y] = multiplyMatrices([1, 0, 0, -1, frame.x, frame.y + frame.height], displayToUserMatrix);
  const scale = rect.width / artwork.size.width;
  const offset = [rect.x - frame.x, frame.y + frame.height - (rect.y + rect.height)];
  const operators = `${formatNumbers([scale, 0, 0, scale, ...offset], 6)} cm\n${artwork.operators}`;
  const dictionary = context.obj({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, frame.width, frame.height],
    Matrix: [a, b, c, d, 0, 0],
    Resources: artwork.resources,
  });
  return {
    formRef: context.register(createFlateStream(dictionary, new TextEncoder().encode(operators))),
    origin: { x, y },
    box: transformRect(frame, displayToUserMatrix),
  };
}

/** Makes the signature part of the page, where no viewer hides it or offers to move it. */
export function drawAppearance(page: PDFPage, { formRef, origin }: Appearance): void {
  drawFormOverPage(page.node, formRef, [1, 0, 0, 1, origin.x, origin.y]);
}

/** Replaces the array, which another dictionary may share. pdf-lib's `addAnnot` would also rewrite /Contents. */
function appendElement(dictionary: PDFDict, key: string, element: PDFObject): void {
  const elements = getArray(dictionary, key)?.asArray() ?? [];
  dictionary.set(PDFName.of(key), dictionary.context.obj([...elements, element]));
}

function addAnnotation(
  page: PDFPage,
  { formRef, box }: Appearance,
  entries: Record<string, PDFObject | string | number>,
): PDFRef {
  const { context } = page.doc;
  const corners = [box.x, box.y, box.x + box.width, box.y + box.height];
  const annotation = context.obj({ Type: 'Annot', Rect: corners, P: page.ref, AP: { N: formRef }, ...entries });
  const annotationRef = context.register(annotation);
  appendElement(page.node, 'Annots', annotationRef);
  return annotationRef;
}

/** Viewers accept an annotation after a digital signature, but not a change to the page's content. */
export function addSignatureStamp(page: PDFPage, appearance: Appearance): void {
  addAnnotation(page, appearance, {
    Subtype: 'Stamp',
    Name: 'Signature',
    F: PRINT_FLAG | READ_ONLY_FLAG | LOCKED_FLAG,
  });
}

/** Returns the document's form, created if necessary, and flags it as signed. */
function prepareForm({ catalog, context }: PDFDocument): PDFDict {
  let form = getDictionary(catalog, 'AcroForm');
  if (!form) {
    form = context.obj({});
    catalog.set(PDFName.of('AcroForm'), context.register(form));
  }
  form.set(PDFName.of('SigFlags'), PDFNumber.of((getNumber(form, 'SigFlags') ?? 0) | SIGNED_FORM_FLAGS));
  return form;
}

function findUnusedFieldName(document: PDFDocument): string {
  const usedNames = new Set(listFormFields(document).map((field) => getText(field, 'T')));
  let fieldNumber = 1;
  while (usedNames.has(`Signature${fieldNumber}`)) fieldNumber++;
  return `Signature${fieldNumber}`;
}

/** Returns a new signature field that shows `appearance`. */
export function addSignatureField(page: PDFPage, appearance: Appearance): PDFDict {
  const T = createTextString(findUnusedFieldName(page.doc));
  const fieldRef = addAnnotation(page, appearance, { Subtype: 'Widget', FT: 'Sig', T, F: PRINT_FLAG | LOCKED_FLAG });
  appendElement(prepareForm(page.doc), 'Fields', fieldRef);
  return page.doc.context.lookup(fieldRef) as PDFDict;
}

export function setWidgetAppearance(page: PDFPage, widget: PDFDict, { formRef }: Appearance): void {
  prepareForm(page.doc);
  widget.set(PDFName.of('AP'), page.doc.context.obj({ N: formRef }));
}
