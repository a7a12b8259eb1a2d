import type { Matrix, Size } from '@/domain/geometry';
import type { PdfOutput } from './PdfOutput';
import type { Pdfium } from '@/engine/pdfium/pdfium';
import type { CanvasText } from './CanvasText';
import { DrawingContext } from './DrawingContext';
import { blurAlpha } from './pixelEffects';
import { Surface, embedBitmap, formatImage } from './Surface';

export interface CanvasEnvironment {
  output: PdfOutput;
  pdfium: Pdfium;
  canvasText: CanvasText;
}

/** What `drawImage` and `createPattern` accept. */
export interface ImageSource extends Size {
  /** Returns operators that fill the source's size, with y down. `blurRadius` is in its pixels. */
  formatContent(blurRadius: number): string;
}

/** An OffscreenCanvas that records PDF operators. */
export class PdfCanvas implements ImageSource {
  surface: Surface;
  private readonly context: DrawingContext;

  constructor({ output, pdfium, canvasText }: CanvasEnvironment, { width, height }: Size, baseMatrix?: Matrix) {
    this.surface = new Surface(output, pdfium, Math.trunc(width), Math.trunc(height), baseMatrix);
    this.context = new DrawingContext(this, canvasText);
  }

  get width(): number {
    return this.surface.width;
  }

  set width(width: number) {
    this.resizeSurface(width, this.height);
  }

  get height(): number {
    return this.surface.height;
  }

  set height(height: number) {
    this.resizeSurface(this.width, height);
  }

  getContext(): DrawingContext {
    return this.context;
  }

  formatContent(blurRadius: number): string {
    const { surface } = this;
    if (blurRadius < 1) return surface.createSnapshot();
    return formatImage(embedBitmap(surface.output, blurAlpha(surface.readPixels(), blurRadius)), surface);
  }

  private resizeSurface(width: number, height: number): void {
    const { output, pdfium, baseMatrix } = this.surface;
    this.surface = new Surface(output, pdfium, Math.trunc(width), Math.trunc(height), baseMatrix);
    this.context.reset();
  }
}
