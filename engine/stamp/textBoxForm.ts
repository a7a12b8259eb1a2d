import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import type { Rect } from '@/domain/geometry';
import type { TextBoxContent } from '@/domain/stamp/annotations';
import { TEXT_BOX_LINE_HEIGHT, TEXT_BOX_PADDING } from '@/domain/stamp/textBox';
import { layOutText } from '@/engine/fonts/layOutText';
import { createForm, drawText, type StampForm, type StampTarget } from './stampForm';

/** The form is taller than `rect` if the text needs it, so that no line is cut off. */
export async function createTextBoxForm(target: StampTarget, content: TextBoxContent, rect: Rect): Promise<StampForm> {
  const { text, fontSize, color } = content;
  const padding = TEXT_BOX_PADDING * fontSize;
  const options = { maxWidth: Math.max(fontSize, rect.width - 2 * padding), lineHeight: TEXT_BOX_LINE_HEIGHT };
  const layout = await layOutText(target.assets, text, { family: DEFAULT_FONT_FAMILY, size: fontSize }, options);
  const size = { width: layout.width + 2 * padding, height: Math.max(rect.height, layout.height + 2 * padding) };
  const { operators, fonts } = drawText(target, layout, color, padding, size.height - padding - layout.height);
  return {
    formRef: createForm(target.context, size, operators, { Resources: { Font: fonts } }),
    rect: { ...rect, ...size },
  };
}
