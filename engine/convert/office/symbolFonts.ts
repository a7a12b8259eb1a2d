import { codePoint as findDingbat } from 'dingbat-to-unicode';

const SYMBOL_FONT_NAME = /^(symbol|webdings|wingdings( [23])?)$/i;
/** Office stores a symbol font's character code as it is, or moved to the private use area at U+F000. */
const SYMBOL_CODE = /[!-\u00ff\uf020-\uf0ff]/g;
const PRIVATE_USE_SYMBOL_CODE = /[\uf020-\uf0ff]/g;
const BULLET = '•';

export function isSymbolFont(fontName: string): boolean {
  return SYMBOL_FONT_NAME.test(fontName);
}

function toUnicode(character: string, fontName: string): string {
  return findDingbat(fontName, character.charCodeAt(0) & 0xff)?.string ?? BULLET;
}

/**
 * Replaces the character codes of Symbol, Wingdings and Webdings with the Unicode characters that they show.
 * In any other font, a private use code is read as one of Symbol.
 */
export function replaceSymbols(text: string, fontName: string): string {
  if (isSymbolFont(fontName)) return text.replace(SYMBOL_CODE, (code) => toUnicode(code, fontName));
  return text.replace(PRIVATE_USE_SYMBOL_CODE, (code) => toUnicode(code, 'Symbol'));
}
