import { DEFAULT_FONT_FAMILY, type FontFamily } from '@/domain/fonts';
import { loadFontStack, type FontStack, type FontStyle } from '@/engine/fonts/fontStack';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import type { AssetLoader } from '@/engine/runtime/host';
import type { OfficePackage } from '@/engine/convert/office/OfficePackage';
import { isSymbolFont } from '@/engine/convert/office/symbolFonts';

export type GetFontStack = (style: FontStyle) => FontStack;

const FONT_NAME = /(?:w:(?:ascii|hAnsi|eastAsia|cs|font)|<a:(?:latin|ea|cs|sym|buFont) [^>]*?typeface)="([^"]+)"/g;
const NON_ASCII_TEXT = />([^<\x80-\uffff]*[\x80-\uffff][^<]*)/g;
const LIST_LABEL = /<(?:w:lvlText w:val|a:buChar char)="([^"]+)"/g;
const CHARACTER_REFERENCE = /&#(x[\da-f]{1,5}|\d{1,6});/gi;
const CJK_NUMBER_FORMAT = /<w:numFmt w:val="(chinese|japanese|ideograph|taiwanese|decimalEnclosed|decimalFull)/;
const CHECK_BOX = /<w:checkBox>/;
/** Stand for characters that layout generates, or that the XML gives as codes of a symbol font. */
const SAMPLE_SYMBOLS = '☐∀';
const SAMPLE_CJK_NUMERAL = '一';

function listCharacters(officePackage: OfficePackage, fontNames: string[]): string {
  const texts = [
    ...officePackage.findMatches(NON_ASCII_TEXT),
    ...officePackage.findMatches(LIST_LABEL),
    ...officePackage.findMatches(CHARACTER_REFERENCE).map((code) => String.fromCodePoint(Number(`0${code}`))),
    fontNames.some(isSymbolFont) || officePackage.hasMatch(CHECK_BOX) ? SAMPLE_SYMBOLS : '',
    officePackage.hasMatch(CJK_NUMBER_FORMAT) ? SAMPLE_CJK_NUMERAL : '',
  ];
  return [...new Set(texts.join(''))].join('');
}

function getStyleKey({ family, isBold, isItalic }: FontStyle): string {
  return family + (isBold ? ' bold' : '') + (isItalic ? ' italic' : '');
}

/** Layout is synchronous, so the fonts for the names and characters in the document's XML are loaded before it. */
export async function loadDocumentFonts(assets: AssetLoader, officePackage: OfficePackage): Promise<GetFontStack> {
  const fontNames = officePackage.findMatches(FONT_NAME);
  const characters = listCharacters(officePackage, fontNames);
  const namedFamilies = fontNames.flatMap((fontName) => findSubstituteFamily(fontName) ?? []);
  const styles = [...new Set<FontFamily>([DEFAULT_FONT_FAMILY, 'Tinos', ...namedFamilies])].flatMap((family) =>
    [false, true].flatMap((isBold) => [false, true].map((isItalic) => ({ family, isBold, isItalic }))),
  );
  const stacks = await Promise.all(styles.map((style) => loadFontStack(assets, style, characters)));
  const stacksByKey = Object.fromEntries(styles.map((style, index) => [getStyleKey(style), stacks[index]]));
  return (style) =>
    stacksByKey[getStyleKey(style)] ?? stacksByKey[getStyleKey({ ...style, family: DEFAULT_FONT_FAMILY })];
}
