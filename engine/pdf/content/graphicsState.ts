import { PDFName, type PDFDict } from 'pdf-lib';
import { IDENTITY_MATRIX, type Matrix, type Rect } from '@/domain/geometry';
import { getBoolean, getElements } from '@/engine/pdf/objects';
import { UNBOUNDED_BOX, type Placement, type ShownCodes } from './ContentNode';

export interface SelectedFont {
  dictionary: PDFDict;
  subtype: string | undefined;
  codes: ShownCodes;
}

/** The part of the graphics state that decides where, and with which resources, content is drawn. */
export interface GraphicsState {
  matrix: Matrix;
  clipBox: Rect | null;
  isOverprinting: boolean;
  isBlending: boolean;
  font: SelectedFont | 'inherited' | 'missing';
  fontSize: number;
  isTextVisible: boolean;
}

export const INITIAL_STATE: GraphicsState = {
  matrix: IDENTITY_MATRIX,
  clipBox: UNBOUNDED_BOX,
  isOverprinting: false,
  isBlending: false,
  font: 'inherited',
  fontSize: 0,
  isTextVisible: true,
};

const NORMAL_BLEND_MODES = [PDFName.of('Normal'), PDFName.of('Compatible')];

/** Applies the entries of an /ExtGState dictionary that decide how colours combine. */
export function applyCompositingParameters(state: GraphicsState, parameters: PDFDict): void {
  state.isOverprinting = getBoolean(parameters, 'op') ?? getBoolean(parameters, 'OP') ?? state.isOverprinting;
  const [blendMode] = getElements(parameters, 'BM');
  if (blendMode instanceof PDFName) state.isBlending = !NORMAL_BLEND_MODES.includes(blendMode);
}

export function getPlacement({ matrix, clipBox, isOverprinting, isBlending }: GraphicsState): Placement {
  return { matrix, clipBox, isColorSpaceFixed: isOverprinting || isBlending };
}
