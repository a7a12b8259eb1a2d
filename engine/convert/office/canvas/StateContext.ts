import { IDENTITY_MATRIX, invertMatrix, multiplyMatrices, type Matrix } from '@/domain/geometry';
import type { Paint } from './paint';

export type MatrixFields = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

interface InvertibleMatrix extends MatrixFields {
  inverse(): InvertibleMatrix;
}

const SAVED_PROPERTIES = [
  'clipOperators',
  'direction',
  'fillStyle',
  'filter',
  'font',
  'fontKerning',
  'globalAlpha',
  'globalCompositeOperation',
  'letterSpacing',
  'lineCap',
  'lineDash',
  'lineDashOffset',
  'lineJoin',
  'lineWidth',
  'matrix',
  'miterLimit',
  'strokeStyle',
  'textAlign',
  'textBaseline',
] as const;

export function toMatrix({ a, b, c, d, e, f }: MatrixFields): Matrix {
  return [a, b, c, d, e, f];
}

function toInvertibleMatrix(matrix: Matrix): InvertibleMatrix {
  const [a, b, c, d, e, f] = matrix;
  return { a, b, c, d, e, f, inverse: () => toInvertibleMatrix(invertMatrix(matrix)) };
}

/** Returns the geometric mean of the horizontal and vertical scale factors. */
export function getMeanScale([a, b, c, d]: Matrix): number {
  return Math.sqrt(Math.abs(a * d - b * c));
}

/** The drawing state and transforms of a 2D context. Names follow the HTML standard's CanvasRenderingContext2D. */
export class StateContext {
  clipOperators = '';
  direction: CanvasDirection = 'ltr';
  fillStyle: Paint = '#000000';
  filter = 'none';
  font = '10px sans-serif';
  fontKerning: CanvasFontKerning = 'auto';
  globalAlpha = 1;
  globalCompositeOperation: GlobalCompositeOperation = 'source-over';
  letterSpacing = '0px';
  lineCap: CanvasLineCap = 'butt';
  lineDash: number[] = [];
  lineDashOffset = 0;
  lineJoin: CanvasLineJoin = 'miter';
  lineWidth = 1;
  matrix = IDENTITY_MATRIX;
  miterLimit = 10;
  strokeStyle: Paint = '#000000';
  textAlign: CanvasTextAlign = 'start';
  textBaseline: CanvasTextBaseline = 'alphabetic';
  private savedStates: object[] = [];

  save(): void {
    this.savedStates.push(Object.fromEntries(SAVED_PROPERTIES.map((name) => [name, this[name]])));
  }

  restore(): void {
    Object.assign(this, this.savedStates.pop());
  }

  reset(): void {
    Object.assign(this, new StateContext());
  }

  getLineDash(): number[] {
    return [...this.lineDash];
  }

  setLineDash(segments: number[]): void {
    this.lineDash = segments.some((length) => length > 0) ? [...segments] : [];
  }

  getTransform(): InvertibleMatrix {
    return toInvertibleMatrix(this.matrix);
  }

  setTransform(...values: Matrix | [MatrixFields]): void {
    this.matrix = IDENTITY_MATRIX;
    this.transform(...(values.length === 1 ? toMatrix(values[0]) : values));
  }

  transform(...matrix: Matrix): void {
    if (matrix.every(Number.isFinite)) this.matrix = multiplyMatrices(matrix, this.matrix);
  }

  translate(x: number, y: number): void {
    this.transform(1, 0, 0, 1, x, y);
  }

  scale(x: number, y: number): void {
    this.transform(x, 0, 0, y, 0, 0);
  }

  rotate(angle: number): void {
    this.transform(Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0);
  }
}
