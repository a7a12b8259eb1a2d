import { useState } from 'react';
import type { Rect } from '@/domain/geometry';
import {
  constrainRect,
  fitRect,
  getDefaultBounds,
  getDefaultPageIndex,
  reshapeRect,
} from '@/domain/security/placement';
import type { SavedSignature } from '@/services/signing/SignatureLibrary';
import type { SigningTarget } from './useSigningTarget';

interface PlacedSignature {
  signature: SavedSignature;
  rect: Rect;
}

export interface Placement {
  pageIndex: number;
  /** Null after Remove, and while there is no signature. */
  placed: PlacedSignature | null;
  setPageIndex(pageIndex: number): void;
  setRect(rect: Rect): void;
  selectSignature(signatureId: string | null): void;
}

interface Selection {
  signatureId: string | null;
  /** The signatures at the time of selecting. One that is created later takes over the selection. */
  knownIds: string[];
}

/** The signature keeps its position and size when the user changes the page or chooses another signature. */
export function usePlacement(target: SigningTarget | undefined, signatures: SavedSignature[]): Placement {
  const [selection, setSelection] = useState<Selection>({ signatureId: null, knownIds: [] });
  const [chosenPageIndex, setPageIndex] = useState<number>();
  const [chosenRect, setRect] = useState<Rect>();
  const selectSignature = (signatureId: string | null): void =>
    setSelection({ signatureId, knownIds: signatures.map(({ id }) => id) });
  const setters = { setPageIndex, setRect, selectSignature };
  if (!target) return { ...setters, pageIndex: 0, placed: null };

  const { pageSizes, emptyFields } = target;
  const pageIndex = chosenPageIndex ?? getDefaultPageIndex(pageSizes.length, emptyFields);
  const signature =
    signatures.findLast(({ id }) => !selection.knownIds.includes(id)) ??
    signatures.find(({ id }) => id === selection.signatureId);
  if (!signature) return { ...setters, pageIndex, placed: null };

  const pageSize = pageSizes[pageIndex];
  const rect = chosenRect
    ? constrainRect(reshapeRect(chosenRect, signature.size), { x: 0, y: 0, ...pageSize })
    : fitRect(signature.size, getDefaultBounds(pageIndex, pageSize, emptyFields));
  return { ...setters, pageIndex, placed: { signature, rect } };
}
