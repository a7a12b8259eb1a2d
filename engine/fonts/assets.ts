import type { FontFamily, TextFontFamily } from '@/domain/fonts';

function getFontPath(family: FontFamily, styleName = '400Regular'): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  return `@expo-google-fonts/${packageName}/${styleName}/${family.replaceAll(' ', '')}_${styleName}.ttf`;
}

export const FONT_ASSETS = {
  'harfbuzz.wasm': 'harfbuzzjs/dist/harfbuzz.wasm',
  'Arimo-Regular.ttf': getFontPath('Arimo'),
  'Arimo-Italic.ttf': getFontPath('Arimo', '400Regular_Italic'),
  'Arimo-Bold.ttf': getFontPath('Arimo', '700Bold'),
  'Arimo-BoldItalic.ttf': getFontPath('Arimo', '700Bold_Italic'),
  'Tinos-Regular.ttf': getFontPath('Tinos'),
  'Tinos-Italic.ttf': getFontPath('Tinos', '400Regular_Italic'),
  'Tinos-Bold.ttf': getFontPath('Tinos', '700Bold'),
  'Tinos-BoldItalic.ttf': getFontPath('Tinos', '700Bold_Italic'),
  'Cousine-Regular.ttf': getFontPath('Cousine'),
  'Cousine-Italic.ttf': getFontPath('Cousine', '400Regular_Italic'),
  'Cousine-Bold.ttf': getFontPath('Cousine', '700Bold'),
  'Cousine-BoldItalic.ttf': getFontPath('Cousine', '700Bold_Italic'),
  'Carlito-Regular.ttf': getFontPath('Carlito'),
  'Carlito-Italic.ttf': getFontPath('Carlito', '400Regular_Italic'),
  'Carlito-Bold.ttf': getFontPath('Carlito', '700Bold'),
  'Carlito-BoldItalic.ttf': getFontPath('Carlito', '700Bold_Italic'),
  'Caladea-Regular.ttf': getFontPath('Caladea'),
  'Caladea-Italic.ttf': getFontPath('Caladea', '400Regular_Italic'),
  'Caladea-Bold.ttf': getFontPath('Caladea', '700Bold'),
  'Caladea-BoldItalic.ttf': getFontPath('Caladea', '700Bold_Italic'),
  'GreatVibes.ttf': getFontPath('Great Vibes'),
  'Caveat.ttf': getFontPath('Caveat'),
  'MarckScript.ttf': getFontPath('Marck Script'),
  'ScheherazadeNew.ttf': getFontPath('Scheherazade New'),
  'NotoSansSymbols2.ttf': getFontPath('Noto Sans Symbols 2'),
  'NotoSansMath.ttf': getFontPath('Noto Sans Math'),
  'NotoEmoji.ttf': getFontPath('Noto Emoji'),
  'NotoSansSC.ttf': getFontPath('Noto Sans SC'),
  'NotoSansJP.ttf': getFontPath('Noto Sans JP'),
  'NotoSansKR.ttf': getFontPath('Noto Sans KR'),
};

export type FontAssetName = Exclude<keyof typeof FONT_ASSETS, 'harfbuzz.wasm'>;

export interface FamilyAssets {
  regular: FontAssetName;
  italic?: FontAssetName;
  bold?: FontAssetName;
  boldItalic?: FontAssetName;
}

function listStyleAssets(family: TextFontFamily): FamilyAssets {
  return {
    regular: `${family}-Regular.ttf`,
    italic: `${family}-Italic.ttf`,
    bold: `${family}-Bold.ttf`,
    boldItalic: `${family}-BoldItalic.ttf`,
  };
}

export const FAMILY_ASSETS: Record<FontFamily, FamilyAssets> = {
  Arimo: listStyleAssets('Arimo'),
  Tinos: listStyleAssets('Tinos'),
  Cousine: listStyleAssets('Cousine'),
  Carlito: listStyleAssets('Carlito'),
  Caladea: listStyleAssets('Caladea'),
  'Great Vibes': { regular: 'GreatVibes.ttf' },
  Caveat: { regular: 'Caveat.ttf' },
  'Marck Script': { regular: 'MarckScript.ttf' },
  'Scheherazade New': { regular: 'ScheherazadeNew.ttf' },
  'Noto Sans Symbols 2': { regular: 'NotoSansSymbols2.ttf' },
  'Noto Sans Math': { regular: 'NotoSansMath.ttf' },
  'Noto Emoji': { regular: 'NotoEmoji.ttf' },
  'Noto Sans SC': { regular: 'NotoSansSC.ttf' },
  'Noto Sans JP': { regular: 'NotoSansJP.ttf' },
  'Noto Sans KR': { regular: 'NotoSansKR.ttf' },
};
