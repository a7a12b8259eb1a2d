import type { Rect, Rotation } from '@/domain/geometry';
import type { StampEdit } from '@/domain/stamp/edits';

/** One undoable change, as a JSON value. */
export interface EditOf<Type extends string, Payload> {
  type: Type;
  /** Indexes into the pages as displayed after the preceding edits. */
  pageIndexes: number[];
  payload: Payload;
}

/** Moves the pages, in the order of `pageIndexes`, so that the first one ends at `targetIndex`. */
export type ReorderEdit = EditOf<'reorder', { targetIndex: number }>;

export type DeleteEdit = EditOf<'delete', null>;

export type RotateEdit = EditOf<'rotate', { degrees: Rotation }>;

/**
 * Replaces any pending crop, so `rect` is measured on the rotated page without that crop.
 * In the unit `fraction` the page is 1 by 1, which suits pages of different sizes.
 */
export type CropEdit = EditOf<'crop', { rect: Rect; unit: 'point' | 'fraction' }>;

export type Edit = ReorderEdit | DeleteEdit | RotateEdit | CropEdit | StampEdit;
