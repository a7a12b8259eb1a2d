import { hasErrorCode, throwIfCancelled } from '@/domain/errors';
import { createDocumentError, type ConversionContext, type Converter } from '@/engine/convert/converter';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { hasLayoutLoss } from './layoutLosses';
import { OfficePackage } from './OfficePackage';
import { CONTENT_PART_PATH, rewriteContentParts } from './word/contentParts';
import { replaceEquations } from './word/equations';
import { layOutDocx } from './word/layOutDocx';
import { UNPLACED_LINE, placeLines } from './word/vmlLines';
import { MAIN_PART_PATH } from './word/WordDocument';

/** What only the layout of @silurus/ooxml reproduces. */
const COMPLEX_LAYOUT_PATTERNS = [
  // Floating objects, shapes, text boxes, charts, diagrams and embedded objects.
  /<(wp:anchor|w:pict|w:object|wps:wsp|wpg:wgp|wpc:wpc|cx?:chart|dgm:relIds)\b/,
  // Picture effects and rotation.
  /<a:(duotone|grayscl|clrChange|outerShdw|softEdge|reflection)\b|<a:xfrm [^>]*(rot|flip[HV])="-?[1-9t]/,
  /<a:prstGeom prst="(?!rect")/,
  // Floating and mirrored tables, ruby text, page borders, line numbers and page colour.
  /<w:(tblpPr|ruby|pgBorders|lnNumType)\b|<w:bidiVisual(?! w:val="[0f])|<w:background w:color="(?!FFFFFF)/,
  // Columns and vertical text.
  /<w:cols [^>]*w:num="[2-9]|<w:textDirection w:val="(tb|bt)/,
];

const METAFILE_RELATIONSHIP = /\.[ew]m[fz]"/i;
const NON_LATIN_NUMBER_FORMAT = /<w:numFmt w:val="(?!bullet"|none"|decimal(Zero)?"|(lower|upper)(Letter|Roman)")/;
const TEXT_OR_PICTURE = /<\w+:(t|blip)[ >]/;
const EQUATION = /<m:oMath[ >]/;
const TEXT_OR_PARAGRAPH_END = />([^<]*)<\/w:t>|<\/w:p>/g;
const CHARACTERS_PER_PAGE = 3500;
/** A paragraph's last line is on average half empty. */
const CHARACTERS_PER_PARAGRAPH_END = 40;
/** @silurus/ooxml takes about half a second and 3 MB for each page. */
const MAX_COMPLEX_PAGE_COUNT = 60;

function hasComplexLayout(officePackage: OfficePackage, bodyXml: string): boolean {
  return (
    COMPLEX_LAYOUT_PATTERNS.some((pattern) => officePackage.hasMatch(pattern, CONTENT_PART_PATH)) ||
    // A frame in a header or footer nearly always holds only the page number.
    bodyXml.includes('<w:framePr') ||
    // The flow layout refuses a body without text or pictures, such as that of a letterhead.
    !TEXT_OR_PICTURE.test(bodyXml) ||
    officePackage.hasMatch(METAFILE_RELATIONSHIP, /^word\/_rels\//) ||
    officePackage.hasMatch(NON_LATIN_NUMBER_FORMAT, /^word\/numbering/)
  );
}

function estimatePageCount(bodyXml: string): number {
  let characterCount = 0;
  for (const [, text] of bodyXml.matchAll(TEXT_OR_PARAGRAPH_END)) {
    characterCount += text?.length ?? CHARACTERS_PER_PARAGRAPH_END;
  }
  return Math.ceil(characterCount / CHARACTERS_PER_PAGE);
}

/** Resolves to null if the library rejects the document, or its parser's Worker does not start. */
async function tryDrawDocx(
  officePackage: OfficePackage,
  estimatedPageCount: number,
  context: ConversionContext,
): Promise<PdfFile | null> {
  try {
    return await (await import('./drawDocx')).drawDocx(officePackage, estimatedPageCount, context);
  } catch (error) {
    throwIfCancelled(context.signal);
    if (hasErrorCode(error, 'damagedDocument', 'outOfMemory')) throw error;
    return null;
  }
}

export const convertDocx: Converter = async (bytes, context) => {
  let officePackage = new OfficePackage(bytes);
  if (officePackage.hasMatch(EQUATION, CONTENT_PART_PATH)) {
    officePackage = new OfficePackage(rewriteContentParts(bytes, replaceEquations));
    context.omissions.add('equations');
  }
  if (officePackage.hasMatch(UNPLACED_LINE, CONTENT_PART_PATH)) {
    officePackage = new OfficePackage(rewriteContentParts(officePackage.bytes, placeLines));
  }
  const bodyXml = officePackage.getPart(MAIN_PART_PATH) ?? '';
  // The XML parser accepts a truncated part, which would silently drop the rest of the text.
  if (!/<\/(\w+:)?document>/.test(bodyXml)) throw createDocumentError(`${MAIN_PART_PATH} is missing or truncated`);
  officePackage.reportOmissions(context.omissions);
  if (hasLayoutLoss(officePackage)) context.omissions.add('layout');

  if (hasComplexLayout(officePackage, bodyXml)) {
    const pageCount = estimatePageCount(bodyXml);
    const file = pageCount <= MAX_COMPLEX_PAGE_COUNT && (await tryDrawDocx(officePackage, pageCount, context));
    if (file) return file;
    context.omissions.add('layout');
  }
  return layOutDocx(officePackage.bytes, context);
};
