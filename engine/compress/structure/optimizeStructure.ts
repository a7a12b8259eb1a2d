import { PDFName, type PDFDocument } from 'pdf-lib';
import { throwIfCancelled } from '@/domain/errors';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';
import { pruneResources } from '@/engine/pdf/unusedResources';
import type { OperationContext } from '@/engine/runtime/operation';

export interface StructureOptions {
  /** Keeps applications' private data. */
  isLossless: boolean;
  /** Trades about 3% of the size of streams for speed. */
  isEstimate?: boolean;
}

/** Shrinks everything but image streams, in place. */
export async function optimizeStructure(
  document: PDFDocument,
  content: DocumentContent,
  options: StructureOptions,
  { signal }: Pick<OperationContext, 'pool' | 'signal'>,
): Promise<void> {
  throwIfCancelled(signal);
  pruneResources(content);
  content.pages.forEach((page) => page.dictionary.delete(PDFName.of('Thumb')));
  if (options.isLossless) return;
  for (const owner of [document.catalog, ...content.graph.resourceOwners]) owner.delete(PDFName.of('PieceInfo'));
}
