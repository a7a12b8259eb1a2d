import type { ComponentType, Ref } from 'react';
import type { Stroke } from '@/domain/security/strokes';

export interface SignaturePadHandle {
  clearStrokes(): void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Called with every stroke so far when one ends, and with none after `clearStrokes`. */
  onStrokesChange(strokes: Stroke[]): void;
}

/** A transparent drawing surface that fills its parent. */
export type SignaturePad = ComponentType<SignaturePadProps>;
