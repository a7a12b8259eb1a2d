/** Regular, bold, italic and bold italic, in place of Arial, Times New Roman, Courier New, Calibri and Cambria. */
export const TEXT_FONT_FAMILIES = ['Arimo', 'Tinos', 'Cousine', 'Carlito', 'Caladea'] as const;

/** For typed signatures. Each has one style and covers Latin and Cyrillic. */
export const HANDWRITING_FONT_FAMILIES = ['Great Vibes', 'Caveat', 'Marck Script'] as const;

/** For characters that the chosen family lacks. Each has one style. */
type FallbackFontFamily =
  | 'Scheherazade New'
  | 'Noto Sans Symbols 2'
  | 'Noto Sans Math'
  | 'Noto Emoji'
  | 'Noto Sans SC'
  | 'Noto Sans JP'
  | 'Noto Sans KR';

export type TextFontFamily = (typeof TEXT_FONT_FAMILIES)[number];
export type HandwritingFontFamily = (typeof HANDWRITING_FONT_FAMILIES)[number];
export type FontFamily = TextFontFamily | HandwritingFontFamily | FallbackFontFamily;

export const DEFAULT_FONT_FAMILY: TextFontFamily = 'Arimo';
