import type { PDFDocument } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import { assertPageIndex } from '@/domain/pages/pageRanges';
import type { SignPdfRequest } from '@/domain/security/operations';
import { findPermissionError } from '@/domain/security/permission';
import { findFieldAt, getDefaultBounds, getDefaultPageIndex, type PageRegion } from '@/domain/security/placement';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';
import { parsePdf, type ParsedPdf } from '@/engine/pdf/parsePdf';
import { hasDigitalSignature, removeSignatures } from '@/engine/pdf/signatures';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { concatBytes } from '@/engine/runtime/bytes';
import { IncrementalUpdate } from './incrementalUpdate';
import { getChangePermission, listEmptyFields } from './signingOptions';

/** Page sizes are shown rounded, so a rectangle may pass the edge by this many points. */
const PAGE_EDGE_TOLERANCE = 1;

/** Applies the defaults for the request's page and rectangle, and checks both against the document. */
export function resolveRegion(document: PDFDocument, request: SignPdfRequest): PageRegion {
  const emptyFields = listEmptyFields(document);
  const pageIndex = request.pageIndex ?? getDefaultPageIndex(document.getPageCount(), emptyFields);
  assertPageIndex(pageIndex, document.getPageCount());
  const pageSize = getPageGeometry(document.getPage(pageIndex).node).displaySize;
  if (!request.rect) return { pageIndex, rect: getDefaultBounds(pageIndex, pageSize, emptyFields) };
  const { x, y, width, height } = request.rect;
  const overflow = Math.max(-x, -y, x + width - pageSize.width, y + height - pageSize.height);
  if (width > 0 && height > 0 && overflow <= PAGE_EDGE_TOLERANCE) return { pageIndex, rect: request.rect };
  const message = `rect ${x},${y},${width},${height} is not inside the page of ${pageSize.width} x ${pageSize.height} pt`;
  throw new SlimleafError('invalidRequest', message);
}

async function rewriteWithoutSignatures(file: ParsedPdf, password?: string): Promise<IncrementalUpdate> {
  removeSignatures(file.document);
  const rewrittenFile = await parsePdf(concatBytes((await serializePdf(file)).chunks), password);
  const update = IncrementalUpdate.beginUpdate(rewrittenFile);
  if (!update) throw new SlimleafError('outputVerificationFailed', 'the rewritten PDF still needs repair');
  return update;
}

/** Appends to `file` where its structure and its certification allow that, and otherwise to a rewritten copy. */
export async function beginSigningUpdate(
  file: ParsedPdf,
  region: PageRegion,
  request: SignPdfRequest,
): Promise<IncrementalUpdate> {
  const permissionError = findPermissionError(getChangePermission(file.document), {
    hasCertificate: request.certificate !== undefined,
    isInEmptyField: findFieldAt(listEmptyFields(file.document), region) !== undefined,
  });
  const update = permissionError ? null : IncrementalUpdate.beginUpdate(file);
  if (update) return update;
  if (hasDigitalSignature(file.document) && !request.removeSignatures) {
    const message = 'the PDF must be repaired before signing, which would remove its digital signature';
    throw permissionError ?? new SlimleafError('signaturePresent', message);
  }
  return rewriteWithoutSignatures(file, request.source.password);
}
