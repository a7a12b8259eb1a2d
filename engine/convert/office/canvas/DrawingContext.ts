import { multiplyMatrices, transformRect, type Matrix, type Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { cropBitmap } from '@/engine/codecs/resample';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import type { CanvasText } from './CanvasText';
import { Gradient, Pattern, formatPaint, type Paint } from './paint';
import { PathContext } from './PathContext';
import type { ImageSource, PdfCanvas } from './PdfCanvas';
import { applyMaskOperation, isMaskOperation } from './pixelEffects';
import { getMeanScale } from './StateContext';
import { Surface, embedBitmap, formatImage } from './Surface';

interface PixelData extends Size {
  data: Uint8ClampedArray;
}

const LINE_CAPS = { butt: 0, round: 1, square: 2 };
const LINE_JOINS = { miter: 0, round: 1, bevel: 2 };
const BLUR_FILTER = /blur\((.+)px\)/;
const MATRIX_DECIMAL_COUNT = 6;

/** The part of CanvasRenderingContext2D that @silurus/ooxml uses, drawing PDF operators. */
export class DrawingContext extends PathContext {
  constructor(
    readonly canvas: PdfCanvas,
    private readonly canvasText: CanvasText,
  ) {
    super();
  }

  createLinearGradient(...coordinates: number[]): Gradient {
    return new Gradient(coordinates);
  }

  createRadialGradient(...coordinates: number[]): Gradient {
    return new Gradient(coordinates);
  }

  createPattern(source: ImageSource, repetition: string): Pattern {
    const tileSize = { width: source.width, height: source.height };
    return new Pattern(source.formatContent(0), tileSize, repetition !== 'no-repeat');
  }

  clip(fillRule?: CanvasFillRule): void {
    this.clipOperators += `${this.path || '0 0 0 0 re '}${fillRule === 'evenodd' ? 'W*' : 'W'} n `;
  }

  fill(fillRule?: CanvasFillRule): void {
    if (this.path) this.paintOperators(this.fillStyle, '', `${this.path}${fillRule === 'evenodd' ? 'f*' : 'f'}\n`);
  }

  stroke(): void {
    if (this.path) this.paintOperators(this.strokeStyle, this.formatLineStyle(), `${this.path}S\n`);
  }

  fillRect(x: number, y: number, width: number, height: number): void {
    const path = this.formatRect(x, y, width, height);
    if (path && width * height !== 0) this.paintOperators(this.fillStyle, '', `${path}f\n`);
  }

  strokeRect(x: number, y: number, width: number, height: number): void {
    const path = this.formatRect(x, y, width, height);
    if (path) this.paintOperators(this.strokeStyle, this.formatLineStyle(), `${path}S\n`);
  }

  /** PDF cannot erase, so only a rectangle that covers the canvas has an effect. */
  clearRect(x: number, y: number, width: number, height: number): void {
    const { surface } = this.canvas;
    const rect = transformRect({ x, y, width, height }, this.matrix);
    if (rect.width >= surface.width && rect.height >= surface.height) surface.replaceContent(null);
  }

  measureText(text: string): Partial<TextMetrics> {
    return this.canvasText.measureText(text, this);
  }

  fillText(text: string, x: number, y: number, maxWidth?: number): void {
    this.paintOperators(this.fillStyle, '', this.formatText(text, x, y, maxWidth));
  }

  strokeText(text: string, x: number, y: number, maxWidth?: number): void {
    this.paintOperators(this.strokeStyle, `${this.formatLineStyle()} 1 Tr`, this.formatText(text, x, y, maxWidth));
  }

  /** `values` is a destination point, a destination rectangle, or a source and a destination rectangle. */
  drawImage(source: ImageSource, ...values: number[]): void {
    const [sourceX, sourceY, sourceWidth, sourceHeight, x, y, width = source.width, height = source.height] =
      values.length === 8 ? values : [0, 0, source.width, source.height, ...values];
    const [scaleX, scaleY] = [width / sourceWidth, height / sourceHeight];
    const placement: Matrix = [scaleX, 0, 0, scaleY, x - sourceX * scaleX, y - sourceY * scaleY];
    const matrix = multiplyMatrices(placement, this.matrix);
    if (!matrix.every(Number.isFinite) || getMeanScale(matrix) === 0) return;
    const content = source.formatContent(Number(BLUR_FILTER.exec(this.filter)?.[1] ?? 0) / getMeanScale(matrix));
    const crop = values.length === 8 ? `${this.formatRect(x, y, width, height)}W n ` : '';
    this.paintOperators('#000', '', `q ${crop}${formatNumbers(matrix, MATRIX_DECIMAL_COUNT)} cm ${content}Q\n`);
  }

  createImageData(width: number, height: number): PixelData {
    return { width, height, data: new Uint8ClampedArray(width * height * 4) };
  }

  getImageData(x: number, y: number, width: number, height: number): PixelData {
    const { data } = cropBitmap(this.canvas.surface.readPixels(), { x, y, width, height });
    return { width, height, data: new Uint8ClampedArray(data) };
  }

  /** Pixels that cover only part of the canvas are drawn over it. */
  putImageData({ width, height, data }: PixelData, x: number, y: number): void {
    const { surface } = this.canvas;
    const bitmap: Bitmap = { width, height, channelCount: 4, data: new Uint8Array(data) };
    if (width === surface.width && height === surface.height) surface.replaceContent(bitmap);
    else surface.addOperators(`1 0 0 1 ${x} ${y} cm`, formatImage(embedBitmap(surface.output, bitmap), bitmap));
  }

  private formatLineStyle(): string {
    const scale = getMeanScale(this.matrix);
    const formatLengths = (...lengths: number[]): string => formatNumbers(lengths.map((length) => length * scale || 0));
    const shape = `${LINE_CAPS[this.lineCap] ?? 0} J ${LINE_JOINS[this.lineJoin] ?? 0} j ${Math.max(1, this.miterLimit)} M`;
    return `${formatLengths(this.lineWidth)} w ${shape}[${formatLengths(...this.lineDash)}]${formatLengths(this.lineDashOffset)} d`;
  }

  private formatText(text: string, x: number, y: number, maxWidth = Infinity): string {
    const { line, size, offset } = this.canvasText.positionText(text, this);
    const compression = Math.min(1, maxWidth / (line.advance * size));
    // The font size takes the scale, so that the text matrix keeps its precision.
    const scale = getMeanScale(this.matrix);
    const placement: Matrix = [compression / scale, 0, 0, -1 / scale, x + offset.x * compression, y + offset.y];
    if (!placement.every(Number.isFinite)) return '';
    return this.canvas.surface.output.formatText(line, size * scale, multiplyMatrices(placement, this.matrix));
  }

  /** The remaining composite operations only add shading to chart markers, and draw nothing. */
  private paintOperators(paint: Paint, style: string, operators: string): void {
    const { surface } = this.canvas;
    const operation = this.globalCompositeOperation;
    const state = this.clipOperators + formatPaint(paint, surface, this.matrix, this.globalAlpha) + style;
    if (isMaskOperation(operation)) {
      const source = new Surface(surface.output, surface.pdfium, surface.width, surface.height);
      source.addOperators(state, operators);
      surface.replaceContent(applyMaskOperation(surface.readPixels(), source.readPixels(), operation));
    } else if (['source-over', 'copy', 'lighter'].includes(operation)) {
      surface.addOperators(state, operators);
    }
  }
}
