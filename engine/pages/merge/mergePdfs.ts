import { PDFDict, type PDFContext, type PDFObject } from 'pdf-lib';
import { SlimleafError, throwIfCancelled, toSlimleafError } from '@/domain/errors';
import { assertFileSize, assertPageCount } from '@/domain/limits';
import type { CountProgress } from '@/domain/operations';
import type { MergeRequest } from '@/domain/pages/operations';
import type { PdfSummary } from '@/domain/pdf';
import { copyContent } from '@/engine/pages/content/copyContent';
import { getRawEntry } from '@/engine/pages/content/dictionaries';
import { attachContent, detachContent, type DocumentContent } from '@/engine/pages/content/DocumentContent';
import { assertNoDynamicForm } from '@/engine/pages/dynamicForm';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import type { Encryption } from '@/engine/pdf/encryption/Encryption';
import { getName } from '@/engine/pdf/objects';
import type { ParsedPdf } from '@/engine/pdf/parsePdf';
import { createPdf } from '@/engine/pdf/PdfFile';
import { loadPdfForRewrite, savePdf } from '@/engine/pdf/storage';
import type { EngineHost } from '@/engine/runtime/host';
import type { OperationContext } from '@/engine/runtime/operation';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { CollisionResolver } from './CollisionResolver';
import { combineCatalogs } from './combineCatalogs';

/** The other entries of the information dictionary describe one file, or claim PDF/X conformance for it. */
const INFO_KEYS = ['Title', 'Author', 'Subject', 'Keywords'];

async function loadSource(host: EngineHost, request: MergeRequest, sourceIndex: number): Promise<ParsedPdf> {
  try {
    const file = await loadPdfForRewrite(host, { ...request, source: request.sources[sourceIndex] });
    assertNoDynamicForm(file.document);
    return file;
  } catch (error) {
    const { code, message, details } = toSlimleafError(error);
    throw new SlimleafError(code, message, { ...details, sourceIndex });
  }
}

/** A password that opens a source takes precedence over another source's owner-only restrictions. */
function chooseEncryption(encryptions: (Encryption | null)[], request: MergeRequest): Encryption | null {
  const chosenEncryption = request.protectionSourceIndex !== undefined && encryptions[request.protectionSourceIndex];
  if (chosenEncryption) return chosenEncryption;
  const lockedIndexes = [...encryptions.keys()].filter((index) => encryptions[index]?.acceptsPassword('') === false);
  if (new Set(lockedIndexes.map((index) => request.sources[index].password)).size > 1) {
    throw new SlimleafError('passwordsDiffer', 'the inputs have different passwords; remove all but one of them first');
  }
  return encryptions[lockedIndexes[0]] ?? encryptions.find((encryption) => encryption !== null) ?? null;
}

function combineInfo(context: PDFContext, firstInfo: PDFObject | undefined): PDFObject | undefined {
  const info = context.lookupMaybe(firstInfo, PDFDict);
  return (
    info && context.register(context.obj(Object.fromEntries(INFO_KEYS.map((key) => [key, getRawEntry(info, key)]))))
  );
}

function combineContents(context: PDFContext, contents: DocumentContent[]): DocumentContent {
  const treeKeys = new Set(contents.flatMap((content) => [...content.nameTrees.keys()]));
  return {
    catalog: combineCatalogs(contents.map((content) => content.catalog)),
    info: combineInfo(context, contents[0].info),
    pageRefs: contents.flatMap((content) => content.pageRefs),
    pageLabels: contents.flatMap((content) => content.pageLabels),
    outline: contents.flatMap((content) => content.outline),
    nameTrees: new Map(
      [...treeKeys].map((key) => [
        key,
        new Map(contents.flatMap((content) => [...(content.nameTrees.get(key) ?? [])])),
      ]),
    ),
    structureParents: new Map(contents.flatMap((content) => [...content.structureParents])),
    structureIds: new Map(contents.flatMap((content) => [...content.structureIds])),
  };
}

export async function mergePdfs(request: MergeRequest, context: OperationContext<CountProgress>): Promise<PdfSummary> {
  const totalCount = request.sources.length;
  if (totalCount < 2) throw new SlimleafError('invalidRequest', `merge needs at least 2 inputs, got ${totalCount}`);
  const output = await createPdf();
  const resolver = new CollisionResolver();
  const contents: DocumentContent[] = [];
  const encryptions: (Encryption | null)[] = [];
  let [totalBytes, pageCount] = [0, 0];
  for (const sourceIndex of request.sources.keys()) {
    await yieldToEventLoop();
    throwIfCancelled(context.signal);
    const { document, bytes, version, encryption } = await loadSource(context.host, request, sourceIndex);
    totalBytes += bytes.length;
    pageCount += document.getPageCount();
    assertFileSize(totalBytes, context.limits.maxFileBytes);
    assertPageCount(pageCount);
    const sourceVersion = getName(document.catalog, 'Version') ?? version;
    if (sourceVersion === '2.0') output.version = sourceVersion;
    const content = detachContent(document);
    resolver.resolveCollisions(content);
    contents.push(copyContent(content, output.document.context));
    encryptions.push(encryption);
    context.reportProgress({ completedCount: sourceIndex + 1, totalCount });
  }
  output.encryption = chooseEncryption(encryptions, request);
  attachContent(output.document, combineContents(output.document.context, contents));
  deduplicateObjects(output.document);
  return savePdf(context.host, request.outputUri, output);
}
