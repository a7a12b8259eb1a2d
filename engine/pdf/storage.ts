import { PDFRawStream } from 'pdf-lib';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import { assertPageCount } from '@/domain/limits';
import type { PdfSource, PdfSummary, RewriteRequest } from '@/domain/pdf';
import { getTotalLength } from '@/engine/runtime/bytes';
import type { EngineHost } from '@/engine/runtime/host';
import { getName } from './objects';
import { countWrittenPages, parsePdf, type ParsedPdf } from './parsePdf';
import type { PdfFile } from './PdfFile';
import { hasDigitalSignature, removeSignatures } from './signatures';
import { serializePdf } from './writer/serializePdf';

export async function loadPdf(host: EngineHost, source: PdfSource): Promise<ParsedPdf> {
  return parsePdf(await host.readFile(source.uri), source.password);
}

/** Loads a PDF that will be written anew. Its signatures are removed, or it is refused, as the request says. */
export async function loadPdfForRewrite(
  host: EngineHost,
  request: Pick<RewriteRequest, 'source' | 'removeSignatures'>,
): Promise<ParsedPdf> {
  const file = await loadPdf(host, request.source);
  if (!request.removeSignatures && hasDigitalSignature(file.document)) {
    throw new SlimleafError('signaturePresent', 'the PDF has a digital signature that this operation would remove');
  }
  removeSignatures(file.document);
  return file;
}

async function verifyOutput(bytes: Uint8Array, file: PdfFile): Promise<number> {
  const expectedPageCount = file.document.catalog.Pages().Count().asNumber();
  assertPageCount(expectedPageCount);
  try {
    const pageCount = await countWrittenPages(bytes, file.encryption);
    if (pageCount !== expectedPageCount) throw new Error(`pageCount is ${pageCount}, expected ${expectedPageCount}`);
    return pageCount;
  } catch (error) {
    const message = `the output failed verification: ${toSlimleafError(error).message}`;
    throw new SlimleafError('outputVerificationFailed', message);
  }
}

/** Joins `chunks`, leaving zeros for image data: reopening a file does not read it, and unwritten memory is not committed. */
function joinWithoutImageData(chunks: readonly Uint8Array[], { document }: PdfFile): Uint8Array {
  const imageData = new Set<Uint8Array>();
  for (const [, object] of document.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream && getName(object.dict, 'Subtype') === 'Image') imageData.add(object.contents);
  }
  const bytes = new Uint8Array(getTotalLength(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    if (!imageData.has(chunk)) bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Reopens `chunks`, the serialized form of `file`, and writes them only if that succeeds. */
export async function writePdf(
  host: EngineHost,
  outputUri: string,
  file: PdfFile,
  chunks: readonly Uint8Array[],
): Promise<PdfSummary> {
  const bytes = chunks.length === 1 ? chunks[0] : joinWithoutImageData(chunks, file);
  const pageCount = await verifyOutput(bytes, file);
  await host.writeFile(outputUri, chunks);
  return {
    sizeBytes: bytes.length,
    pageCount,
    isEncrypted: file.encryption !== null,
    hasDigitalSignature: hasDigitalSignature(file.document),
  };
}

export async function savePdf(host: EngineHost, outputUri: string, file: PdfFile): Promise<PdfSummary> {
  return writePdf(host, outputUri, file, (await serializePdf(file)).chunks);
}
