import {
  invertMatrix,
  normalizeRotation,
  transformRect,
  type Matrix,
  type Point,
  type Rect,
  type Rotation,
} from '@/domain/geometry';
import { getSourceToDisplayMatrix, type EditedPage } from '@/domain/pages/editedPage';
import type { AnnotateEdit } from './edits';

interface AnnotationFields {
  /** Unique on its page. */
  id: string;
  /** The index in the saved page's /Annots, or null for an annotation that has not been saved. */
  savedIndex: number | null;
  /** #RRGGBB. */
  color: string;
  /** The direction of the text. */
  rotation: Rotation;
}

export interface Highlight extends AnnotationFields {
  kind: 'highlight';
  /** One for each run of words on a line. */
  rects: Rect[];
}

export interface TextBoxContent {
  text: string;
  fontSize: number;
  color: string;
}

export interface TextBox extends AnnotationFields, TextBoxContent {
  kind: 'textBox';
  rect: Rect;
}

export type Annotation = Highlight | TextBox;

export const HIGHLIGHT_OPACITY = 0.5;

export function listAnnotationRects(annotation: Annotation): Rect[] {
  return annotation.kind === 'highlight' ? annotation.rects : [annotation.rect];
}

function transformAnnotation(annotation: Annotation, matrix: Matrix, degrees: number): Annotation {
  const rotation = normalizeRotation(annotation.rotation + degrees);
  const rects = listAnnotationRects(annotation).map((rect) => transformRect(rect, matrix));
  return annotation.kind === 'highlight'
    ? { ...annotation, rotation, rects }
    : { ...annotation, rotation, rect: rects[0] };
}

export function toDisplaySpace(annotation: Annotation, page: EditedPage): Annotation {
  return transformAnnotation(annotation, getSourceToDisplayMatrix(page), page.rotation);
}

/** `change.annotation` is in the display space of `page`. */
export function createAnnotateEdit(page: EditedPage, pageIndex: number, change: AnnotateEdit['payload']): AnnotateEdit {
  const toSource = invertMatrix(getSourceToDisplayMatrix(page));
  const annotation = transformAnnotation(change.annotation, toSource, -page.rotation);
  return { type: 'annotate', pageIndexes: [pageIndex], payload: { ...change, annotation } };
}

interface AnnotationChanges {
  /** The new and the changed annotations, in source space. */
  annotations: Annotation[];
  deletedIds: string[];
  /** The `savedIndex` of each saved annotation that is changed or deleted, which a preview must hide. */
  replacedIndexes: number[];
}

export function getAnnotationChanges(page: EditedPage): AnnotationChanges {
  const payloads = page.stamps.flatMap((edit) => (edit.type === 'annotate' ? [edit.payload] : []));
  const latestPayloads = [...new Map(payloads.map((payload) => [payload.annotation.id, payload])).values()];
  return {
    annotations: latestPayloads.filter(({ isDeleted }) => !isDeleted).map(({ annotation }) => annotation),
    deletedIds: latestPayloads.filter(({ isDeleted }) => isDeleted).map(({ annotation }) => annotation.id),
    replacedIndexes: latestPayloads.flatMap(({ annotation }) => annotation.savedIndex ?? []),
  };
}

/** Returns the annotations that `page` has after its edits, in display space. */
export function listDisplayedAnnotations(page: EditedPage, savedAnnotations: Annotation[]): Annotation[] {
  const { annotations, replacedIndexes } = getAnnotationChanges(page);
  const unchanged = savedAnnotations.filter(({ savedIndex }) => !replacedIndexes.some((index) => index === savedIndex));
  return [...unchanged, ...annotations].map((annotation) => toDisplaySpace(annotation, page));
}

/** Zero for a point inside `rect`. */
export function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

/** Returns the topmost annotation within `tolerance` points of `point`. */
export function findAnnotationAt(annotations: Annotation[], point: Point, tolerance: number): Annotation | undefined {
  const isNear = (rect: Rect): boolean => getDistanceToRect(point, rect) <= tolerance;
  return annotations.filter((annotation) => listAnnotationRects(annotation).some(isNear)).at(-1);
}
