import path from 'node:path';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { RegisterCommands } from '@/cli/context';
import { createIntegerParser, createNumberParser, type RewriteOptions } from '@/cli/options';
import { SlimleafError } from '@/domain/errors';
import { TEXT_FONT_FAMILIES, type TextFontFamily } from '@/domain/fonts';
import type { RequestedEdit } from '@/domain/pages/pageSelection';
import { isHexColor } from '@/domain/stamp/colors';
import {
  DEFAULT_NUMBER_STYLE,
  NUMBER_FORMATS,
  NUMBER_POSITIONS,
  NUMBER_SIZE_RANGE,
  START_NUMBER_RANGE,
  type PageNumberStyle,
} from '@/domain/stamp/pageNumbers';
import {
  DEFAULT_WATERMARK_STYLE,
  MAX_WATERMARK_TEXT_LENGTH,
  WATERMARK_LAYOUTS,
  WATERMARK_OPACITY_RANGE,
  WATERMARK_SCALE_RANGE,
  type WatermarkContent,
  type WatermarkStyle,
} from '@/domain/stamp/watermark';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import { addPageCommand, createEditAction, createOptionalPagesOption } from './pages';

interface WatermarkOptions extends RewriteOptions, Omit<WatermarkStyle, 'rotationDeg'> {
  pages: string;
  text?: string;
  image?: string;
  rotation: number;
}

interface NumberOptions extends RewriteOptions, Pick<PageNumberStyle, 'position' | 'format' | 'start' | 'font'> {
  pages: string;
  size: number;
  background: string;
}

const ROTATION_RANGE = { min: -360, max: 360 };

function parseWatermarkText(text: string): string {
  if (text.trim() !== '' && text.length <= MAX_WATERMARK_TEXT_LENGTH) return text;
  throw new InvalidArgumentError(`Expected 1 to ${MAX_WATERMARK_TEXT_LENGTH} characters.`);
}

function parseFont(fontName: string): TextFontFamily {
  const family = findSubstituteFamily(fontName);
  if (family) return family;
  throw new InvalidArgumentError(`Expected sans, serif, mono or one of ${TEXT_FONT_FAMILIES.join(', ')}.`);
}

function parseBackground(text: string): string {
  if (text === 'none' || text === 'box' || isHexColor(text)) return text;
  throw new InvalidArgumentError('Expected none, box or a colour as #RRGGBB.');
}

function getWatermarkContent({ text, image }: WatermarkOptions): WatermarkContent {
  if (text !== undefined) return { kind: 'text', text };
  if (image !== undefined) return { kind: 'image', imageUri: path.resolve(image) };
  throw new SlimleafError('invalidRequest', 'watermark needs --text or --image');
}

function createWatermarkEdit(options: WatermarkOptions): RequestedEdit {
  const { pages, layout, opacity, rotation, scale } = options;
  const payload = { ...getWatermarkContent(options), layout, opacity, rotationDeg: rotation, scale };
  return { type: 'watermark', pageList: pages, payload };
}

function createNumberEdit({ pages, position, format, start, font, size, background }: NumberOptions): RequestedEdit {
  const payload: PageNumberStyle = { ...DEFAULT_NUMBER_STYLE, position, format, start, font, sizePt: size };
  if (background !== 'none') payload.background = 'box';
  if (isHexColor(background)) payload.bgColor = background;
  return { type: 'number', pageList: pages, payload };
}

function addWatermarkCommand(program: Command): Command {
  const { layout, opacity, rotationDeg, scale } = DEFAULT_WATERMARK_STYLE;
  return addPageCommand(program, 'watermark', 'draw text or an image over the pages')
    .addOption(new Option('--text <text>', 'text of the watermark').argParser(parseWatermarkText).conflicts('image'))
    .option('--image <file>', 'JPEG, PNG, WebP or TIFF file')
    .addOption(new Option('--layout <layout>', 'repeated, or once').choices(WATERMARK_LAYOUTS).default(layout))
    .option('--opacity <percent>', 'opacity', createIntegerParser(WATERMARK_OPACITY_RANGE), opacity)
    .option('--rotation <degrees>', 'clockwise angle', createNumberParser(ROTATION_RANGE), rotationDeg)
    .option('--scale <factor>', 'multiple of the default size', createNumberParser(WATERMARK_SCALE_RANGE), scale)
    .addOption(createOptionalPagesOption());
}

function addNumberCommand(program: Command): Command {
  const { position, format, start, font, sizePt, background } = DEFAULT_NUMBER_STYLE;
  const positionOption = new Option('--position <position>', 'top or bottom, then left, centre or right');
  return addPageCommand(program, 'number-pages', 'add page numbers')
    .addOption(positionOption.choices(NUMBER_POSITIONS).default(position))
    .addOption(new Option('--format <format>', '"1" or "1 of 9"').choices(NUMBER_FORMATS).default(format))
    .option('--start <number>', 'number of the first page', createIntegerParser(START_NUMBER_RANGE), start)
    .option('--font <name>', `sans, serif, mono, ${TEXT_FONT_FAMILIES.join(', ')}`, parseFont, font)
    .option('--size <points>', 'font size', createIntegerParser(NUMBER_SIZE_RANGE), sizePt)
    .option('--background <background>', 'none, box, or the colour of a box as #RRGGBB', parseBackground, background)
    .addOption(createOptionalPagesOption());
}

export const registerStampCommands: RegisterCommands = (program, context) => {
  addWatermarkCommand(program).action(createEditAction(context, '-watermarked', createWatermarkEdit));
  addNumberCommand(program).action(createEditAction(context, '-numbered', createNumberEdit));
};
