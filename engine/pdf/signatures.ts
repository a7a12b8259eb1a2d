import { PDFName, PDFNumber, type PDFArray, type PDFDict, type PDFDocument } from 'pdf-lib';
import { listFormFields } from './formFields';
import { getArray, getDictionaries, getDictionary, getNumber, getNumbers } from './objects';

const FIELD_KEYS = ['FT', 'T', 'TU', 'TM', 'Ff', 'V', 'DV', 'DA', 'AA', 'MK', 'H', 'Lock', 'SV', 'Parent'];
const APPEND_ONLY_FLAG = 2;

/** Returns the fields that hold a signature or a document timestamp. An empty signature field is not one. */
export function listSignedFields(document: PDFDocument): PDFDict[] {
  return listFormFields(document).filter((field) => getArray(getDictionary(field, 'V'), 'ByteRange'));
}

export function hasDigitalSignature(document: PDFDocument): boolean {
  return listSignedFields(document).length > 0;
}

function removeElement(array: PDFArray | undefined, element: PDFDict): void {
  if (!array) return;
  for (let index = array.size() - 1; index >= 0; index--) {
    if (array.lookup(index) === element) array.remove(index);
  }
}

function isVisibleWidget(widget: PDFDict): boolean {
  const [left, bottom, right, top] = getNumbers(widget, 'Rect') ?? [];
  return left !== right && bottom !== top && getDictionary(widget, 'AP') !== undefined;
}

/** Removes every signature, and turns each visible one into a stamp annotation with the same appearance. */
export function removeSignatures(document: PDFDocument): void {
  const { catalog } = document;
  const form = getDictionary(catalog, 'AcroForm');
  for (const field of listSignedFields(document)) {
    removeElement(getArray(getDictionary(field, 'Parent'), 'Kids'), field);
    removeElement(getArray(form, 'Fields'), field);
    for (const widget of [field, ...getDictionaries(field, 'Kids')]) {
      FIELD_KEYS.forEach((key) => widget.delete(PDFName.of(key)));
      if (isVisibleWidget(widget)) widget.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
      else document.getPages().forEach((page) => removeElement(getArray(page.node, 'Annots'), widget));
    }
  }
  const signatureFlags = getNumber(form, 'SigFlags');
  if (signatureFlags) form?.set(PDFName.of('SigFlags'), PDFNumber.of(signatureFlags & ~APPEND_ONLY_FLAG));
  // Certification, usage rights and validation data all refer to the signed bytes.
  catalog.delete(PDFName.of('Perms'));
  catalog.delete(PDFName.of('DSS'));
}
