import { colord } from 'colord';
import type { PDFContext, PDFDict, PDFRef } from 'pdf-lib';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix, type Size } from '@/domain/geometry';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { toMatrix, type MatrixFields } from './StateContext';
import type { Surface } from './Surface';

/** A CSS colour, a gradient or a pattern. */
export type Paint = string | Gradient | Pattern;

interface Color {
  /** Red, green and blue, from 0 to 1. */
  components: number[];
  alpha: number;
}

interface ColorStop extends Color {
  offset: number;
}

const AXIAL_SHADING = 2;
const RADIAL_SHADING = 3;
const INTERPOLATION_FUNCTION = 2;
const STITCHING_FUNCTION = 3;
const TILING_PATTERN = 1;
const SHADING_PATTERN = 2;
/** PDF patterns always repeat, so a pattern that must not repeat gets a step of this many tiles. */
const NO_REPEAT_STEP = 8;

function parseColor(cssColor: string): Color {
  const { r, g, b, a } = colord(cssColor === 'transparent' ? '#0000' : cssColor).toRgb();
  return { components: [r / 255, g / 255, b / 255], alpha: a };
}

function selectPattern({ output }: Surface, ref: PDFRef): string {
  const name = output.addResource('Pattern', ref);
  return `/Pattern cs${name} scn/Pattern CS${name} SCN `;
}

export class Gradient {
  private readonly stops: ColorStop[] = [];

  /** Two points for a linear gradient, or two circles for a radial one. */
  constructor(private readonly coordinates: number[]) {}

  addColorStop(offset: number, cssColor: string): void {
    this.stops.push({ offset, ...parseColor(cssColor) });
    this.stops.sort((first, second) => first.offset - second.offset);
  }

  formatStyle(surface: Surface, matrix: Matrix, alpha: number): string {
    const { output } = surface;
    if (this.stops.length === 0) return output.formatAlpha(0);
    const pattern = output.context.obj({
      PatternType: SHADING_PATTERN,
      Matrix: [...multiplyMatrices(matrix, surface.baseMatrix)],
      Shading: this.createShading(output.context, 'DeviceRGB', (stop) => stop.components),
    });
    const alphaOperators = this.stops.every((stop) => stop.alpha === this.stops[0].alpha)
      ? output.formatAlpha(alpha * this.stops[0].alpha)
      : this.formatSoftMask(surface, matrix, alpha);
    return alphaOperators + selectPattern(surface, output.context.register(pattern));
  }

  /** A shading has no alpha, so a second shading in a soft mask supplies it. */
  private formatSoftMask({ output, width, height }: Surface, matrix: Matrix, alpha: number): string {
    const { context } = output;
    const shading = context.register(this.createShading(context, 'DeviceGray', (stop) => [stop.alpha * alpha]));
    const group = output.registerContent(
      context.obj({ Subtype: 'Form', BBox: [0, 0, width, height], Group: { S: 'Transparency', CS: 'DeviceGray' } }),
      `${formatNumbers(matrix, 6)} cm${output.addResource('Shading', shading)} sh`,
    );
    const state = context.register(context.obj({ SMask: { S: 'Luminosity', G: group } }));
    return `${output.addResource('ExtGState', state)} gs `;
  }

  private createShading(context: PDFContext, colorSpace: string, getValues: (stop: ColorStop) => number[]): PDFDict {
    const stops = [{ ...this.stops[0], offset: 0 }, ...this.stops, { ...this.stops[this.stops.length - 1], offset: 1 }];
    const segments = stops
      .slice(1)
      .map((end, index) => ({ start: stops[index], end }))
      .filter(({ start, end }) => end.offset > start.offset);
    return context.obj({
      ShadingType: this.coordinates.length === 4 ? AXIAL_SHADING : RADIAL_SHADING,
      ColorSpace: colorSpace,
      Coords: this.coordinates,
      Extend: [true, true],
      Function: {
        FunctionType: STITCHING_FUNCTION,
        Domain: [0, 1],
        Bounds: segments.slice(1).map(({ start }) => start.offset),
        Encode: segments.flatMap(() => [0, 1]),
        Functions: segments.map(({ start, end }) => ({
          FunctionType: INTERPOLATION_FUNCTION,
          Domain: [0, 1],
          N: 1,
          C0: getValues(start),
          C1: getValues(end),
        })),
      },
    });
  }
}

export class Pattern {
  private matrix = IDENTITY_MATRIX;

  constructor(
    private readonly tileOperators: string,
    private readonly tileSize: Size,
    private readonly isRepeated: boolean,
  ) {}

  setTransform(fields: MatrixFields): void {
    this.matrix = toMatrix(fields);
  }

  formatStyle(surface: Surface, matrix: Matrix, alpha: number): string {
    const { output } = surface;
    const { width, height } = this.tileSize;
    const step = this.isRepeated ? 1 : NO_REPEAT_STEP;
    const dictionary = output.context.obj({
      PatternType: TILING_PATTERN,
      PaintType: 1,
      TilingType: 1,
      BBox: [0, 0, width, height],
      XStep: width * step,
      YStep: height * step,
      Matrix: [...multiplyMatrices(multiplyMatrices(this.matrix, matrix), surface.baseMatrix)],
    });
    return output.formatAlpha(alpha) + selectPattern(surface, output.registerContent(dictionary, this.tileOperators));
  }
}

/** Returns operators that select `paint` for both filling and stroking. */
export function formatPaint(paint: Paint, surface: Surface, matrix: Matrix, alpha: number): string {
  if (typeof paint !== 'string') return paint.formatStyle(surface, matrix, alpha);
  const color = parseColor(paint);
  const components = formatNumbers(color.components);
  return `${surface.output.formatAlpha(alpha * color.alpha)}${components} rg ${components} RG `;
}
