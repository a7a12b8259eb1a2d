import { IDENTITY_MATRIX, type Matrix, type Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import type { PdfOutput } from './PdfOutput';
import { embedImage } from '@/engine/images/embedImage';
import { getEncodedLength } from '@/engine/images/encodedImage';
import { transcodeLossyPixels } from '@/engine/images/files/storedFrame';
import { encodeFlateImage } from '@/engine/images/flateImage';
import type { Pdfium } from '@/engine/pdfium/pdfium';
import { rasterizeOperators } from './rasterize';

/** Pixels that deflate to more than this are a photograph, and are stored as JPEG. */
const MAX_LOSSLESS_BYTES_PER_PIXEL = 0.75;

/** Returns operators that stretch an image, or a form in the unit square, over `size` with y down. */
export function formatImage(name: string, { width, height }: Size): string {
  return `q ${width} 0 0 ${-height} 0 ${height} cm${name} Do Q\n`;
}

export function embedBitmap(output: PdfOutput, bitmap: Bitmap): string {
  const lossless = encodeFlateImage(bitmap);
  const isPhotograph = getEncodedLength(lossless) > 1000 + bitmap.width * bitmap.height * MAX_LOSSLESS_BYTES_PER_PIXEL;
  const ref = embedImage(output.context, isPhotograph ? transcodeLossyPixels(bitmap) : lossless);
  return output.addResource('XObject', ref);
}

/** What a canvas shows: PDF operators, over RGBA pixels once an effect that PDF lacks has been applied. */
export class Surface implements Size {
  private pixels: Bitmap | null = null;
  private operators = '';
  /** The clip and style of the graphics state that `operators` leaves open. */
  private openState: string | null = null;
  private formOperators: string | null = null;

  /** `baseMatrix` maps pixels to the default space of the content stream, in which patterns are defined. */
  constructor(
    readonly output: PdfOutput,
    readonly pdfium: Pdfium,
    readonly width: number,
    readonly height: number,
    readonly baseMatrix: Matrix = IDENTITY_MATRIX,
  ) {}

  addOperators(state: string, operators: string): void {
    if (state !== this.openState) this.operators += `${this.openState === null ? '' : 'Q '}q ${state}\n`;
    this.operators += operators;
    this.openState = state;
    this.formOperators = null;
  }

  getOperators(): string {
    if (this.pixels) this.operators = formatImage(embedBitmap(this.output, this.pixels), this) + this.operators;
    this.pixels = null;
    return this.openState === null ? this.operators : `${this.operators}Q\n`;
  }

  /** Returns operators that draw the present content as a form XObject. */
  createSnapshot(): string {
    const { output, width, height } = this;
    if (this.formOperators === null) {
      const dictionary = output.context.obj({ Subtype: 'Form', BBox: [0, 0, width, height] });
      const name = output.addResource('XObject', output.registerContent(dictionary, this.getOperators()));
      this.formOperators = `${name} Do\n`;
    }
    return this.formOperators;
  }

  /** The caller must not change the result. */
  readPixels(): Bitmap {
    if (this.operators === '') return this.pixels ?? createBitmap(this, 4);
    return rasterizeOperators(this.pdfium, this.output, this.getOperators(), this);
  }

  /** Null leaves the surface transparent. */
  replaceContent(pixels: Bitmap | null): void {
    this.pixels = pixels;
    this.operators = '';
    this.openState = null;
    this.formOperators = null;
  }
}
