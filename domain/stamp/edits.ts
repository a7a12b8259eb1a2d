import type { EditOf } from '@/domain/pages/edits';
import type { Annotation } from './annotations';
import type { PageNumberStyle } from './pageNumbers';
import type { Watermark } from './watermark';

/**
 * Adds, replaces or deletes the annotation with that `id`. Annotations belong to the content: they are in source
 * space and follow a later rotation or crop.
 */
export type AnnotateEdit = EditOf<'annotate', { annotation: Annotation; isDeleted: boolean }>;

/** Laid out on the page as it is after all edits, so it stays upright and centred after a later rotation or crop. */
export type WatermarkEdit = EditOf<'watermark', Watermark>;

/**
 * Laid out like a watermark, and replaces any pending numbering. Numbers follow the final page order, so a later
 * reorder or deletion leaves no gap.
 */
export type NumberEdit = EditOf<'number', PageNumberStyle>;

export type StampEdit = AnnotateEdit | WatermarkEdit | NumberEdit;
