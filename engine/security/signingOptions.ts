import type { PDFDict, PDFDocument } from 'pdf-lib';
import { invertMatrix, transformRect } from '@/domain/geometry';
import type { ChangePermission } from '@/domain/security/permission';
import type { PageRegion } from '@/domain/security/placement';
import { listFormFields } from '@/engine/pdf/formFields';
import { getDictionaries, getDictionary, getEntry, getName, getNumber } from '@/engine/pdf/objects';
import { getBox, getPageGeometry } from '@/engine/pdf/pageGeometry';
import { listSignedFields } from '@/engine/pdf/signatures';

interface EmptyField extends PageRegion {
  field: PDFDict;
  /** The same dictionary as `field`, unless the widget is its child. */
  widget: PDFDict;
}

/** By the value of /P, less 1 (ISO 32000-2, table 257). */
const PERMISSIONS: ChangePermission[] = ['none', 'fillFields', 'annotate'];
const DEFAULT_PERMISSION_LEVEL = 2;
const READ_ONLY_FIELD_FLAG = 1;
/** Hidden and NoView. */
const INVISIBLE_ANNOTATION_FLAGS = 2 | 32;

function getPermissionLevels(field: PDFDict): number[] {
  const certificationLevels = getDictionaries(getDictionary(field, 'V'), 'Reference')
    .filter((reference) => getName(reference, 'TransformMethod') === 'DocMDP')
    .map((reference) => getNumber(getDictionary(reference, 'TransformParams'), 'P') ?? DEFAULT_PERMISSION_LEVEL);
  // Acrobat's "Lock document after signing" restricts an approval signature in the same way.
  const lockLevel = getNumber(getDictionary(field, 'Lock'), 'P');
  return lockLevel ? [...certificationLevels, lockLevel] : certificationLevels;
}

export function getChangePermission(document: PDFDocument): ChangePermission {
  const strictestLevel = Math.min(...listSignedFields(document).flatMap(getPermissionLevels));
  return PERMISSIONS[strictestLevel - 1] ?? 'unrestricted';
}

function isEmptySignatureField(field: PDFDict): boolean {
  const fieldType = getName(field, 'FT') ?? getName(getDictionary(field, 'Parent'), 'FT');
  const isReadOnly = ((getNumber(field, 'Ff') ?? 0) & READ_ONLY_FIELD_FLAG) !== 0;
  return fieldType === 'Sig' && !isReadOnly && !getDictionary(field, 'V');
}

/** Returns the visible signature fields that can still be signed, in page order. */
export function listEmptyFields(document: PDFDocument): EmptyField[] {
  const formNodes = new Set(listFormFields(document));
  return document.getPages().flatMap(({ node }, pageIndex) =>
    getDictionaries(node, 'Annots').flatMap((widget) => {
      const field = getEntry(widget, 'T') ? widget : getDictionary(widget, 'Parent');
      if (!formNodes.has(widget) || !field || !isEmptySignatureField(field)) return [];
      const box = getBox(widget, 'Rect');
      if (!box?.width || !box.height || (getNumber(widget, 'F') ?? 0) & INVISIBLE_ANNOTATION_FLAGS) return [];
      const rect = transformRect(box, invertMatrix(getPageGeometry(node).displayToUserMatrix));
      return [{ field, widget, pageIndex, rect }];
    }),
  );
}
