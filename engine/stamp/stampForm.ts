import type { PDFContext, PDFDict, PDFRef } from 'pdf-lib';
import type { Matrix, Rect, Size } from '@/domain/geometry';
import { parseHexColor } from '@/domain/stamp/colors';
import { FontEmbedder } from '@/engine/fonts/FontEmbedder';
import type { TextLayout } from '@/engine/fonts/layOutText';
import { createTextOperators, type TextContent } from '@/engine/fonts/textOperators';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { createFlateStream } from '@/engine/pdf/streams';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import type { AssetLoader, EngineHost } from '@/engine/runtime/host';

/** What the stamps of one document share. Call `embedder.writeFonts` after the last one. */
export interface StampTarget {
  context: PDFContext;
  assets: AssetLoader;
  embedder: FontEmbedder;
  embedImage(imageUri: string): Promise<ImageFrame>;
}

/** A form XObject whose box starts at the origin, and the rectangle of the displayed page that it fills. */
export interface StampForm {
  formRef: PDFRef;
  rect: Rect;
}

type FormEntries = Parameters<PDFContext['stream']>[1];

export function createStampTarget(context: PDFContext, host: EngineHost): StampTarget {
  return {
    context,
    assets: host,
    embedder: new FontEmbedder(context),
    async embedImage(imageUri) {
      const { embedImageFile } = await import('@/engine/images/files/embedImageFile');
      const [frame] = await embedImageFile(context, await host.readFile(imageUri), host);
      return frame;
    },
  };
}

export function createForm(context: PDFContext, size: Size, operators: string, entries: FormEntries): PDFRef {
  const BBox = roundNumbers([0, 0, size.width, size.height]);
  const dictionary: PDFDict = context.obj({ Type: 'XObject', Subtype: 'Form', BBox, ...entries });
  return context.register(createFlateStream(dictionary, encodeLatin1(operators)));
}

export function roundNumbers(values: number[]): number[] {
  return values.map((value) => Number(value.toFixed(3)));
}

/** Returns the transform from a form's space, which has y up, to `rect` in a space that has y down. */
export function getFormToRectMatrix({ x, y, height }: Rect): Matrix {
  return [1, 0, 0, -1, x, y + height];
}

export function formatColor(color: string): string {
  return formatNumbers(parseHexColor(color), 3);
}

/** Draws `layout` with its lower left corner at `x`, `y`. */
export function drawText(target: StampTarget, layout: TextLayout, color: string, x: number, y: number): TextContent {
  const { operators, fonts } = createTextOperators(layout, target.embedder);
  const state = `${formatColor(color)} rg ${formatColor(color)} RG 1 0 0 1 ${formatNumbers([x, y])} cm`;
  return { operators: `${state}\n${operators}`, fonts };
}

/** Keeps `operators` out of a tagged document's reading order (ISO 32000-1, 14.8.2.2). */
export function markAsArtifact(subtype: 'Header' | 'Footer' | 'Watermark', operators: string): string {
  return `/Artifact<</Type/Pagination/Subtype/${subtype}>>BDC\n${operators}EMC`;
}
