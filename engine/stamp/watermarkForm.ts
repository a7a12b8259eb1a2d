import type { PDFRef } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import type { Size } from '@/domain/geometry';
import { layOutWatermark, type WatermarkContent, type WatermarkStyle } from '@/domain/stamp/watermark';
import { getInkBounds, layOutText, type TextStyle } from '@/engine/fonts/layOutText';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { createForm, drawText, markAsArtifact, type StampForm, type StampTarget } from './stampForm';

/** A form XObject with one opaque copy of the text or image. */
export interface WatermarkTile {
  formRef: PDFRef;
  size: Size;
}

const TEXT_STYLE: TextStyle = { family: DEFAULT_FONT_FAMILY, size: 48, isBold: true };
/** A dark grey shows on paper, on most photographs and, unlike black, on a black page. */
const TEXT_COLOR = '#444444';
/** Keeps synthetic bold and anti-aliased edges inside the form's box. */
const TEXT_PADDING = 2;
/** A group takes its opacity as a whole, so glyphs that overlap are no darker. */
const TRANSPARENCY_GROUP = { S: 'Transparency' };

async function createTextTile(target: StampTarget, text: string): Promise<WatermarkTile> {
  const layout = await layOutText(target.assets, text, TEXT_STYLE, { align: 'center' });
  if (layout.hasMissingGlyphs) {
    throw new SlimleafError('unsupportedStampText', 'the watermark text has a character that no bundled font has');
  }
  const ink = getInkBounds(layout);
  if (!ink) throw new SlimleafError('invalidRequest', 'the watermark text has no visible character');
  const size = { width: ink.width + 2 * TEXT_PADDING, height: ink.height + 2 * TEXT_PADDING };
  const inkBottom = layout.height - ink.y - ink.height;
  const { operators, fonts } = drawText(target, layout, TEXT_COLOR, TEXT_PADDING - ink.x, TEXT_PADDING - inkBottom);
  const entries = { Group: TRANSPARENCY_GROUP, Resources: { Font: fonts } };
  return { size, formRef: createForm(target.context, size, markAsArtifact('Watermark', operators), entries) };
}

async function createImageTile(target: StampTarget, imageUri: string): Promise<WatermarkTile> {
  const { ref, width, height } = await target.embedImage(imageUri);
  const size = { width, height };
  const operators = markAsArtifact('Watermark', `${width} 0 0 ${height} 0 0 cm/Image Do\n`);
  const entries = { Group: TRANSPARENCY_GROUP, Resources: { XObject: { Image: ref } } };
  return { size, formRef: createForm(target.context, size, operators, entries) };
}

export function createWatermarkTile(target: StampTarget, content: WatermarkContent): Promise<WatermarkTile> {
  return content.kind === 'text' ? createTextTile(target, content.text) : createImageTile(target, content.imageUri);
}

export function createWatermarkForm(
  { context }: StampTarget,
  tile: WatermarkTile,
  style: WatermarkStyle,
  pageSize: Size,
): StampForm {
  const drawings = layOutWatermark(tile.size, style, pageSize).map(
    (matrix) => `q ${formatNumbers(matrix, 5)} cm/Tile Do Q\n`,
  );
  const alpha = style.opacity / 100;
  const Resources = { ExtGState: { Opacity: { ca: alpha, CA: alpha } }, XObject: { Tile: tile.formRef } };
  const formRef = createForm(context, pageSize, `/Opacity gs\n${drawings.join('')}`, { Resources });
  return { formRef, rect: { x: 0, y: 0, ...pageSize } };
}
