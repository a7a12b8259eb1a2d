import type { Edit } from '@/domain/pages/edits';
import type { PdfSource, PdfSummary } from '@/domain/pdf';
import { createServiceGetter, type AppServices } from '@/services/AppServices';

/** A document as the Editor shows it: the saved file, or a temporary file with the pending edits. */
export interface WorkingCopy {
  source: PdfSource;
  summary: PdfSummary;
  /** If true, `source` is temporary and has no digital signature. */
  hasEdits: boolean;
}

interface SharedCopy {
  outputUri: string;
  controller: AbortController;
  result: Promise<WorkingCopy>;
  referenceCount: number;
}

/** Writes one temporary file for a list of edits, however many screens use it, and deletes it after the last. */
class WorkingCopies {
  private readonly copies = new Map<Edit[], SharedCopy>();

  constructor(private readonly services: AppServices) {}

  /** The copy exists until `signal` is aborted. */
  acquireCopy(source: PdfSource, edits: Edit[], signal: AbortSignal): Promise<WorkingCopy> {
    const copy = this.copies.get(edits) ?? this.startCopy(source, edits);
    this.copies.set(edits, copy);
    copy.referenceCount++;
    signal.addEventListener('abort', () => this.releaseCopy(edits, copy));
    return copy.result;
  }

  private startCopy(source: PdfSource, edits: Edit[]): SharedCopy {
    const { engine, temporaryFiles } = this.services;
    const outputUri = temporaryFiles.createFileUri();
    const controller = new AbortController();
    const result = engine
      .run('pages.applyEdits', { source, edits, outputUri, removeSignatures: true }, { signal: controller.signal })
      .then((summary) => ({ source: { ...source, uri: outputUri }, summary, hasEdits: true }));
    return { outputUri, controller, result, referenceCount: 0 };
  }

  private releaseCopy(edits: Edit[], copy: SharedCopy): void {
    if (--copy.referenceCount > 0) return;
    this.copies.delete(edits);
    copy.controller.abort();
    void Promise.allSettled([copy.result]).then(() => this.services.temporaryFiles.discardEntry(copy.outputUri));
  }
}

export const getWorkingCopies = createServiceGetter((services) => new WorkingCopies(services));
