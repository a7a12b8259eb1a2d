import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import type { NumberRange } from '@/domain/numbers';

export const TEXT_FORMATS = ['docx', 'md', 'txt'] as const;
export const PAGE_IMAGE_FORMATS = ['jpg', 'png'] as const;
export const EXPORT_FORMATS = [...TEXT_FORMATS, ...PAGE_IMAGE_FORMATS, 'images'] as const;

export type TextFormat = (typeof TEXT_FORMATS)[number];
export type PageImageFormat = (typeof PAGE_IMAGE_FORMATS)[number];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_DPI_RANGE: NumberRange = { min: 36, max: 600 };
export const DEFAULT_EXPORT_DPI = 150;

/** A3 at 600 DPI fits. A larger page is rendered at a lower resolution, which bounds memory. */
const MAX_PAGE_PIXEL_COUNT = 70_000_000;
const MAX_PAGE_EDGE_PIXELS = 30_000;

export function isTextFormat(format: ExportFormat): format is TextFormat {
  return TEXT_FORMATS.some((textFormat) => textFormat === format);
}

/** Returns the size in pixels of the image of a page, whose size is in points. */
export function getPageImageSize({ width, height }: Size, dpi: number): Size {
  const scale = Math.min(
    dpi / POINTS_PER_INCH,
    Math.sqrt(MAX_PAGE_PIXEL_COUNT / (width * height)),
    MAX_PAGE_EDGE_PIXELS / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
