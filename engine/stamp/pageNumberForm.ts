import type { Size } from '@/domain/geometry';
import { TEXT_COLORS, getContrastColor } from '@/domain/stamp/colors';
import { placePageNumber, type PageNumberStyle } from '@/domain/stamp/pageNumbers';
import { layOutText } from '@/engine/fonts/layOutText';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { createForm, drawText, formatColor, markAsArtifact, type StampForm, type StampTarget } from './stampForm';

// In font sizes.
const LINE_HEIGHT = 1.6;
const SIDE_PADDING = 0.55;
const CORNER_RADIUS = 0.3;

/** A rectangle stroked with round joins has round corners. */
function drawBox({ width, height }: Size, radius: number, color: string): string {
  const rectangle = formatNumbers([radius, radius, width - 2 * radius, height - 2 * radius]);
  return `${formatColor(color)} rg ${formatColor(color)} RG 1 j ${formatNumbers([2 * radius])} w ${rectangle} re B\n`;
}

export async function createPageNumberForm(
  target: StampTarget,
  text: string,
  style: PageNumberStyle,
  pageSize: Size,
): Promise<StampForm> {
  const { font, sizePt, position, bgColor } = style;
  const layout = await layOutText(target.assets, text, { family: font, size: sizePt }, { lineHeight: LINE_HEIGHT });
  const size = { width: layout.width + 2 * SIDE_PADDING * sizePt, height: layout.height };
  const hasBox = style.background === 'box';
  const box = hasBox ? drawBox(size, CORNER_RADIUS * sizePt, bgColor) : '';
  const color = hasBox ? getContrastColor(bgColor) : TEXT_COLORS.black;
  const { operators, fonts } = drawText(target, layout, color, SIDE_PADDING * sizePt, 0);
  const artifact = markAsArtifact(position.startsWith('t') ? 'Header' : 'Footer', box + operators);
  return {
    formRef: createForm(target.context, size, artifact, { Resources: { Font: fonts } }),
    rect: placePageNumber(size, position, pageSize),
  };
}
