import type { FontMetrics } from '@/engine/fonts/Font';
import { loadFontStack, type FontStack, type FontStyle } from '@/engine/fonts/fontStack';
import type { TextStyle } from '@/engine/fonts/layOutText';
import { shapeLine, type ShapedLine, type TextDirection } from '@/engine/fonts/shapeLine';
import type { AssetLoader } from '@/engine/runtime/host';
import type { TextSpan } from './model';

interface Typeface {
  stack: FontStack;
  /** In ems, by word. */
  advances: Map<string, number>;
}

const MAX_CACHED_WORD_COUNT = 100_000;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/gu;
const KANA_OR_HANGUL = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

function getTypefaceKey({ family, isBold, isItalic }: FontStyle): string {
  return family + (isBold ? ' bold' : '') + (isItalic ? ' italic' : '');
}

/** Measures and shapes text synchronously, with the fonts that one document needs. */
export class TextShaper {
  /** Consecutive words nearly always have one style. */
  private latest: { style: FontStyle; typeface: Typeface } | undefined;

  private constructor(private readonly typefaces: Map<string, Typeface>) {}

  static async loadFonts(assets: AssetLoader, spans: Iterable<TextSpan>): Promise<TextShaper> {
    const usages = new Map<string, { style: FontStyle; characters: Set<string> }>();
    // Gives a heading of only Han characters the same regional font as the rest of the document.
    let scriptSample = '';
    for (const { text, style } of spans) {
      const key = getTypefaceKey(style);
      const usage = usages.get(key) ?? { style, characters: new Set() };
      usages.set(key, usage);
      const characters = text.match(NON_ASCII_CHARACTER);
      characters?.forEach((character) => usage.characters.add(character));
      if (characters) scriptSample ||= KANA_OR_HANGUL.exec(text)?.[0] ?? '';
    }
    const entries = Array.from(usages, async ([key, { style, characters }]): Promise<[string, Typeface]> => {
      const stack = await loadFontStack(assets, style, [...characters, scriptSample].join(''));
      return [key, { stack, advances: new Map() }];
    });
    return new TextShaper(new Map(await Promise.all(entries)));
  }

  measureText(text: string, style: TextStyle): number {
    const { stack, advances } = this.getTypeface(style);
    let advance = advances.get(text);
    if (advance === undefined) {
      advance = shapeLine(text, stack).advance;
      if (advances.size < MAX_CACHED_WORD_COUNT) advances.set(text, advance);
    }
    return advance * style.size;
  }

  shapeText(text: string, style: FontStyle, direction: TextDirection): ShapedLine {
    return shapeLine(text, this.getTypeface(style).stack, { direction });
  }

  getMetrics(style: FontStyle): FontMetrics {
    return this.getTypeface(style).stack[0].font.metrics;
  }

  private getTypeface(style: FontStyle): Typeface {
    if (this.latest?.style === style) return this.latest.typeface;
    const typeface = this.typefaces.get(getTypefaceKey(style));
    if (!typeface) throw new Error(`typeface "${getTypefaceKey(style)}" is not loaded`);
    this.latest = { style, typeface };
    return typeface;
  }
}
