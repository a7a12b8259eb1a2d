import type { CountProgress } from '@/domain/operations';
import type { PdfSource, RewriteRequest } from '@/domain/pdf';
import type { CompressionResult } from './result';
import type { CompressionSettings, NamedPreset } from './settings';

/** Raised by callers that cannot offer "Save anyway". Its `details.smallestBytes` is the smallest size reached. */
export type CompressErrorCode = 'targetNotMet';

export interface CompressRequest extends RewriteRequest {
  settings: CompressionSettings;
}

export const COMPRESS_STEPS = ['reading', 'images', 'writing'] as const;
export type CompressStep = (typeof COMPRESS_STEPS)[number];

/** The counts are of images. */
export interface CompressProgress extends CountProgress {
  step: CompressStep;
  /** Of the whole job, from 0 to 1. It never decreases. */
  fraction: number;
  /** The first page that shows the image most recently finished. */
  pageIndex: number;
  /** Starts at 1. Null without a target size. */
  passNumber: number | null;
}

export interface SizeEstimates {
  imageCount: number;
  presetBytes: Record<NamedPreset, number>;
}

export type CompressOperations = {
  'compress.compressPdf': { request: CompressRequest; result: CompressionResult; progress: CompressProgress };
  'compress.estimateSizes': { request: { source: PdfSource }; result: SizeEstimates };
};
