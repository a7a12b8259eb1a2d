import { DEFAULT_FONT_FAMILY, type FontFamily } from '@/domain/fonts';
import type { AssetLoader } from '@/engine/runtime/host';
import { FAMILY_ASSETS, type FamilyAssets } from './assets';
import { loadFont, type Font } from './Font';

export interface FontStyle {
  family: FontFamily;
  isBold?: boolean;
  isItalic?: boolean;
}

/** A font, and the styles to synthesize because its family lacks them. */
export interface StyledFont {
  font: Font;
  hasSyntheticBold: boolean;
  hasSyntheticItalic: boolean;
}

/** The chosen font, then its fallbacks in order of preference. */
export type FontStack = readonly StyledFont[];

/** Characters that need no glyph: controls, joiners, direction marks and variation selectors. */
export const INVISIBLE_CHARACTER = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HANGUL = /\p{sc=Hangul}/u;
const HAN_KANA_OR_SYMBOL = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Bopomofo}\u2100-\u33ff\ufe10-\uffef]/u;

/** A fallback is loaded only for characters that it may have: the CJK fonts are 6 to 11 MB each. */
const FALLBACK_CHARACTERS: Partial<Record<FontFamily, RegExp>> = {
  'Scheherazade New': /\p{scx=Arabic}/u,
  'Noto Sans Symbols 2': /[\u2000-\u2bff\u{1f000}-\u{1fbff}]/u,
  'Noto Sans Math': /[\p{Math}\u20d0-\u23ff]/u,
  'Noto Emoji': /\p{Emoji}/u,
  'Noto Sans SC': HAN_KANA_OR_SYMBOL,
  'Noto Sans JP': HAN_KANA_OR_SYMBOL,
  'Noto Sans KR': /[\p{scx=Hangul}\p{scx=Han}\uff00-\uffef]/u,
};

/** Han characters have regional forms, so kana or Hangul in `text` decides which font is tried first. */
function listCjkFamilies(text: string): FontFamily[] {
  if (KANA.test(text)) return ['Noto Sans JP', 'Noto Sans SC', 'Noto Sans KR'];
  if (HANGUL.test(text)) return ['Noto Sans KR', 'Noto Sans SC', 'Noto Sans JP'];
  return ['Noto Sans SC', 'Noto Sans JP', 'Noto Sans KR'];
}

function listFallbackFamilies(family: FontFamily, text: string): FontFamily[] {
  const alphabeticFamily = family === 'Caladea' ? 'Tinos' : DEFAULT_FONT_FAMILY;
  const families: FontFamily[] = [
    alphabeticFamily,
    'Scheherazade New',
    'Noto Sans Symbols 2',
    'Noto Sans Math',
    'Noto Emoji',
  ];
  return [...families, ...listCjkFamilies(text)].filter((fallbackFamily) => fallbackFamily !== family);
}

function getStyleName({ isBold, isItalic }: FontStyle): keyof FamilyAssets {
  if (isBold) return isItalic ? 'boldItalic' : 'bold';
  return isItalic ? 'italic' : 'regular';
}

async function loadStyledFont(assets: AssetLoader, style: FontStyle): Promise<StyledFont> {
  const familyAssets = FAMILY_ASSETS[style.family];
  const assetName = familyAssets[getStyleName(style)];
  return {
    font: await loadFont(assets, assetName ?? familyAssets.regular),
    hasSyntheticBold: !assetName && style.isBold === true,
    hasSyntheticItalic: !assetName && style.isItalic === true,
  };
}

export function hasCharacter({ font }: StyledFont, character: string): boolean {
  return font.hasCharacter(character.codePointAt(0) ?? 0);
}

/** Loads the font for `style`, and the fallbacks for the characters of `text` that it lacks. */
export async function loadFontStack(assets: AssetLoader, style: FontStyle, text: string): Promise<FontStack> {
  const stack = [await loadStyledFont(assets, style)];
  let missingCharacters = [...new Set(text)].filter((character) => !INVISIBLE_CHARACTER.test(character));
  for (const family of listFallbackFamilies(style.family, text)) {
    missingCharacters = missingCharacters.filter((character) => !hasCharacter(stack[stack.length - 1], character));
    if (missingCharacters.some((character) => FALLBACK_CHARACTERS[family]?.test(character) ?? true)) {
      stack.push(await loadStyledFont(assets, { ...style, family }));
    }
  }
  return stack;
}
