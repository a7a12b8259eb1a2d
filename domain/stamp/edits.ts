import type { EditOf } from '@/domain/pages/edits';

export interface Watermark {
  kind: 'text' | 'image';
  text: string | null;
  imageUri: string | null;
  layout: 'tiled' | 'centered';
  /** Percent. */
  opacity: number;
  rotationDeg: number;
  scale: number;
}

export interface PageNumberStyle {
  position: 'tl' | 'tc' | 'tr' | 'bl' | 'bc' | 'br';
  font: string;
  sizePt: number;
  format: 'n' | 'nOfTotal';
  background: 'none' | 'box';
  bgColor: string;
  start: number;
}

/** Annotations belong to the content: they are in source space and follow a later rotation or crop. */
export type AnnotateEdit = EditOf<'annotate', Record<string, never>>;

/** Laid out on the page as it is after all edits, so it stays upright and centred after a later rotation or crop. */
export type WatermarkEdit = EditOf<'watermark', Watermark>;

/** Laid out like a watermark. Numbers follow the final page order, so a later reorder or deletion leaves no gap. */
export type NumberEdit = EditOf<'number', PageNumberStyle>;

export type StampEdit = AnnotateEdit | WatermarkEdit | NumberEdit;
