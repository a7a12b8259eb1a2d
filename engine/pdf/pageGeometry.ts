import { PDFName, type PDFDict } from 'pdf-lib';
import {
  intersectRects,
  normalizeRotation,
  rotateSize,
  type Matrix,
  type Rect,
  type Rotation,
  type Size,
} from '@/domain/geometry';
import { getDictionary, getNumber, getNumbers } from './objects';

export interface PageGeometry {
  /** /CropBox within /MediaBox, in user space: `x` and `y` are its lower left corner. */
  visibleBox: Rect;
  rotation: Rotation;
  /** The size as displayed, in user space units, as `view.inspectPdf` reports it. */
  displaySize: Size;
  /** From display space, whose origin is the top left of the page as displayed and whose y points down. */
  displayToUserMatrix: Matrix;
  /** Points per user space unit. */
  userUnit: number;
}

const LETTER_BOX: Rect = { x: 0, y: 0, width: 612, height: 792 };

/** Returns the page, or its nearest ancestor, that has the inheritable entry `key`. */
export function findInheritedOwner(page: PDFDict, key: string): PDFDict | undefined {
  let node: PDFDict | undefined = page;
  while (node && !node.has(PDFName.of(key))) node = getDictionary(node, 'Parent');
  return node;
}

/** Reads a rectangle array, whose corners may be in any order. */
export function getBox(dictionary: PDFDict | undefined, key: string): Rect | undefined {
  const numbers = getNumbers(dictionary, key);
  if (!numbers || numbers.length < 4) return undefined;
  const [x1, y1, x2, y2] = numbers;
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}

function getDisplayToUserMatrix({ x, y, width, height }: Rect, rotation: Rotation): Matrix {
  const matrices: Record<Rotation, Matrix> = {
    0: [1, 0, 0, -1, x, y + height],
    90: [0, 1, 1, 0, x, y],
    180: [-1, 0, 0, 1, x + width, y],
    270: [0, -1, -1, 0, x + width, y + height],
  };
  return matrices[rotation];
}

export function getPageGeometry(page: PDFDict): PageGeometry {
  const declaredMediaBox = getBox(findInheritedOwner(page, 'MediaBox'), 'MediaBox');
  const mediaBox = declaredMediaBox?.width && declaredMediaBox.height ? declaredMediaBox : LETTER_BOX;
  const cropBox = getBox(findInheritedOwner(page, 'CropBox'), 'CropBox');
  const visibleBox = (cropBox && intersectRects(cropBox, mediaBox)) ?? mediaBox;
  const rotation = normalizeRotation(getNumber(findInheritedOwner(page, 'Rotate'), 'Rotate') ?? 0);
  return {
    visibleBox,
    rotation,
    displaySize: rotateSize(visibleBox, rotation),
    displayToUserMatrix: getDisplayToUserMatrix(visibleBox, rotation),
    userUnit: getNumber(page, 'UserUnit') || 1,
  };
}
