import { PDFDict, PDFName, type PDFDocument } from 'pdf-lib';
import { removeFromMetadata } from './conformance';
import { getText } from './objects';

const VERSION_KEY = 'GTS_PDFXVersion';
const CLAIM_KEYS = [VERSION_KEY, 'GTS_PDFXConformance'].map(PDFName.of);
const CLAIM_PATTERN = /<(\w+:GTS_PDFX\w+)[^>]*>[^<]*<\/\1\s*>|\s\w+:GTS_PDFX\w+\s*=\s*("[^"]*"|'[^']*')/g;

function getInformation({ context }: PDFDocument): PDFDict | undefined {
  const information = context.lookup(context.trailerInfo.Info);
  return information instanceof PDFDict ? information : undefined;
}

/** Tells whether the document claims PDF/X-1, PDF/X-2 or PDF/X-3. */
export function claimsLegacyPdfx(document: PDFDocument): boolean {
  return /^PDF\/X-[123]/.test(getText(getInformation(document), VERSION_KEY) ?? '');
}

/** Call this after a change that makes the document unfit for a printing press. */
export function removePdfxClaim(document: PDFDocument): void {
  CLAIM_KEYS.forEach((key) => getInformation(document)?.delete(key));
  removeFromMetadata(document, CLAIM_PATTERN);
}
