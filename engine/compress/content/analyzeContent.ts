import type { PDFDocument, PDFRef } from 'pdf-lib';
import { scanDocument, type DocumentContent } from '@/engine/pdf/content/scanDocument';
import { findImageUsages, type ImageUsage } from './imageUsage';

export type { ImageUsage };

export interface ContentAnalysis extends DocumentContent {
  /** Only the images whose every use is known. */
  images: Map<PDFRef, ImageUsage>;
}

export async function analyzeContent(document: PDFDocument, signal?: AbortSignal): Promise<ContentAnalysis> {
  const content = await scanDocument(document, signal);
  return { ...content, images: findImageUsages(content) };
}
