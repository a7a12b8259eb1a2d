import { SlimleafError } from './errors';

/** Decimal, so that a result under N MB also fits a limit stated in MiB. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PHONE_FILE_BYTES = 300 * BYTES_PER_MEGABYTE;
export const MAX_DESKTOP_FILE_BYTES = 1000 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 10_000;
/** Applies to the whole of a ZIP-based document and to one decoded PDF stream. */
export const MAX_EXPANDED_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_NESTING_DEPTH = 100;
export const MAX_IMAGE_PIXEL_COUNT = 200_000_000;

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  const limit = maxBytes / BYTES_PER_MEGABYTE;
  throw new SlimleafError('fileTooLarge', `file size ${sizeBytes} bytes exceeds the limit of ${limit} MB`, { limit });
}

export function assertPageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  const message = `page count ${pageCount} exceeds the limit of ${MAX_PAGE_COUNT}`;
  throw new SlimleafError('tooManyPages', message, { limit: MAX_PAGE_COUNT });
}

export function assertNestingDepth(depth: number): void {
  if (depth <= MAX_NESTING_DEPTH) return;
  const message = `nesting depth exceeds the limit of ${MAX_NESTING_DEPTH}`;
  throw new SlimleafError('nestingTooDeep', message, { limit: MAX_NESTING_DEPTH });
}
