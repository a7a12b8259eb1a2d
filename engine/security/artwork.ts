import type { PDFContext, PDFDict } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import type { Point, Size } from '@/domain/geometry';
import {
  SIGNATURE_INK_COLOR,
  type DrawnGraphic,
  type ImageGraphic,
  type SignatureGraphic,
  type TypedGraphic,
} from '@/domain/security/signature';
import { STROKE_WIDTH, getStrokeBounds, getStrokeCurves, type Stroke } from '@/domain/security/strokes';
import { FontEmbedder } from '@/engine/fonts/FontEmbedder';
import { getInkBounds, layOutText } from '@/engine/fonts/layOutText';
import { createTextOperators } from '@/engine/fonts/textOperators';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import type { EngineHost } from '@/engine/runtime/host';

/** Operators that draw a signature upright, with no background, in the box from (0, 0) to (width, height). */
export interface Artwork {
  size: Size;
  operators: string;
  resources: PDFDict;
}

const FONT_SIZE = 48;
/** Keeps anti-aliased edges inside the clipping box. */
const TEXT_PADDING = 3;
const INK_COMPONENTS = formatNumbers(
  [1, 3, 5].map((index) => parseInt(SIGNATURE_INK_COLOR.slice(index, index + 2), 16) / 255),
);
const INK_OPERATORS = `${INK_COMPONENTS} rg ${INK_COMPONENTS} RG`;

function createEmptyGraphicError(): SlimleafError {
  return new SlimleafError('invalidRequest', 'the signature graphic is empty');
}

function formatStroke(stroke: Stroke): string {
  const formatPoints = (points: Point[]): string =>
    formatNumbers(
      points.flatMap(({ x, y }) => [x, y]),
      2,
    );
  const curves = getStrokeCurves(stroke).map((curve) => `${formatPoints(curve)} c\n`);
  return `${formatPoints([stroke[0]])} m\n${curves.join('')}S\n`;
}

function createDrawnArtwork(context: PDFContext, graphic: DrawnGraphic): Artwork {
  const strokes = graphic.strokes.filter((stroke) => stroke.length > 0);
  if (strokes.length === 0) throw createEmptyGraphicError();
  const { x, y, width, height } = getStrokeBounds(strokes);
  const state = `${INK_OPERATORS} ${STROKE_WIDTH} w 1 J 1 j ${formatNumbers([1, 0, 0, -1, -x, y + height])} cm\n`;
  return { size: { width, height }, operators: state + strokes.map(formatStroke).join(''), resources: context.obj({}) };
}

async function createTypedArtwork(context: PDFContext, graphic: TypedGraphic, host: EngineHost): Promise<Artwork> {
  const layout = await layOutText(host, graphic.text, { family: graphic.font, size: FONT_SIZE });
  if (layout.hasMissingGlyphs) {
    throw new SlimleafError('unsupportedSignatureText', 'no bundled font has every character of the signature text');
  }
  const inkBounds = getInkBounds(layout);
  if (!inkBounds) throw createEmptyGraphicError();
  const embedder = new FontEmbedder(context);
  const { operators, fonts } = createTextOperators(layout, embedder);
  embedder.writeFonts();
  const inkBottom = layout.height - inkBounds.y - inkBounds.height;
  const translation = formatNumbers([1, 0, 0, 1, TEXT_PADDING - inkBounds.x, TEXT_PADDING - inkBottom]);
  return {
    size: { width: inkBounds.width + 2 * TEXT_PADDING, height: inkBounds.height + 2 * TEXT_PADDING },
    operators: `${INK_OPERATORS} ${translation} cm\n${operators}`,
    resources: context.obj({ Font: fonts }),
  };
}

async function createImageArtwork(context: PDFContext, graphic: ImageGraphic, host: EngineHost): Promise<Artwork> {
  const { embedImageFile } = await import('@/engine/images/files/embedImageFile');
  const [{ ref, width, height }] = await embedImageFile(context, await host.readFile(graphic.imageUri), host);
  return {
    size: { width, height },
    operators: `${width} 0 0 ${height} 0 0 cm/Image Do\n`,
    resources: context.obj({ XObject: { Image: ref } }),
  };
}

export async function createArtwork(
  context: PDFContext,
  graphic: SignatureGraphic,
  host: EngineHost,
): Promise<Artwork> {
  switch (graphic.kind) {
    case 'drawn':
      return createDrawnArtwork(context, graphic);
    case 'typed':
      return createTypedArtwork(context, graphic, host);
    case 'image':
      return createImageArtwork(context, graphic, host);
  }
}
