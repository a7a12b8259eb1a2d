import type { CountProgress } from '@/domain/operations';
import type { PdfSource, PdfSummary, RewriteRequest } from '@/domain/pdf';
import type { PageRange } from './pageRanges';
import type { PageSelection, RequestedEdit } from './pageSelection';
import type { SplitRule } from './splitRule';

export type PagesErrorCode =
  | 'invalidPageRange'
  | 'invalidPageOrder'
  | 'pageOutOfRange'
  | 'noPagesLeft'
  | 'emptyCrop'
  | 'dynamicForm'
  | 'passwordsDiffer'
  | 'passwordTooShort'
  | 'notProtected';

export interface ApplyEditsRequest extends RewriteRequest {
  edits: RequestedEdit[];
}

/** The selection is of the pages after `edits`, in output order. */
export type ExtractPagesRequest = ApplyEditsRequest & PageSelection;

export interface SplitRequest extends Omit<ApplyEditsRequest, 'outputUri'> {
  /** Applies to the pages after `edits`. */
  rule: SplitRule;
  outputDirectoryUri: string;
}

export interface SplitPart extends PdfSummary {
  uri: string;
  range: PageRange;
}

/** An error that one source causes has that source's index in `details.sourceIndex`. */
export interface MergeRequest extends Omit<RewriteRequest, 'source'> {
  sources: PdfSource[];
  /** The source whose protection the output keeps. Without it, different passwords fail with `passwordsDiffer`. */
  protectionSourceIndex?: number;
}

export interface ProtectRequest extends ApplyEditsRequest {
  newPassword: string;
}

export type PagesOperations = {
  'pages.applyEdits': { request: ApplyEditsRequest; result: PdfSummary };
  'pages.extractPages': { request: ExtractPagesRequest; result: PdfSummary };
  'pages.splitPdf': { request: SplitRequest; result: { parts: SplitPart[] }; progress: CountProgress };
  'pages.mergePdfs': { request: MergeRequest; result: PdfSummary; progress: CountProgress };
  'pages.protectPdf': { request: ProtectRequest; result: PdfSummary };
  'pages.removePassword': { request: ApplyEditsRequest; result: PdfSummary };
};
