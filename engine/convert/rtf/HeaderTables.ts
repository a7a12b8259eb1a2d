import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { colord } from 'colord';
import { DEFAULT_FONT_FAMILY, type FontFamily } from '@/domain/fonts';
import type { Color } from '@/engine/convert/layout/model';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import { findControlValue, findGroups, flattenGroup, type RtfGroup } from './parseRtf';

const SYMBOL_CHARSET = 2;
/** By the value of \fcharset. */
const CODE_PAGES: Record<number, number | undefined> = {
  77: 10000,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};

const ENCODING_LABELS: Record<number, string | undefined> = {
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  10000: 'macintosh',
  65001: 'utf-8',
};

function getEncodingLabel(codePage = 0): string {
  return ENCODING_LABELS[codePage] ?? normalizeEncoding(`windows-${codePage}`) ?? 'windows-1252';
}

/** The font and colour tables, to which the body refers by index. */
export class HeaderTables {
  readonly defaultFontIndex: number;
  private readonly defaultCodePage: number | undefined;
  private readonly fonts = new Map<number | undefined, { name: string; charset: number }>();
  private readonly colors: (Color | undefined)[] = [];

  constructor(root: RtfGroup) {
    this.defaultFontIndex = findControlValue(root, 'deff') ?? 0;
    this.defaultCodePage = findControlValue(root, 'ansicpg');
    this.readFonts(findGroups(root, 'fonttbl')[0]);
    this.readColors(findGroups(root, 'colortbl')[0]);
  }

  getFamily(fontIndex: number): FontFamily {
    return findSubstituteFamily(this.fonts.get(fontIndex)?.name ?? '') ?? DEFAULT_FONT_FAMILY;
  }

  /** Returns undefined for the automatic colour. */
  getColor(colorIndex: number): Color | undefined {
    return this.colors[colorIndex];
  }

  decodeBytes(data: string, fontIndex: number): string {
    const { charset = 0 } = this.fonts.get(fontIndex) ?? {};
    // The bullets of the Symbol and Wingdings fonts.
    if (charset === SYMBOL_CHARSET) return data.replace(/[\xa7\xb7\xd8]/g, '•');
    return legacyHookDecode(encodeLatin1(data), getEncodingLabel(CODE_PAGES[charset] ?? this.defaultCodePage));
  }

  private readFonts(table: RtfGroup | undefined): void {
    let font = { name: '', charset: 0 };
    for (const node of flattenGroup(table)) {
      if (node.kind !== 'control') font.name += node.data;
      else if (node.name === 'fcharset') font.charset = node.value ?? 0;
      else if (node.name === 'f') {
        font = { name: '', charset: 0 };
        this.fonts.set(node.value, font);
      }
    }
  }

  private readColors(table: RtfGroup | undefined): void {
    let components: Record<string, number | undefined> = {};
    for (const node of flattenGroup(table)) {
      if (node.kind === 'control') components[node.name] = node.value;
      const entryCount = node.kind === 'text' ? node.data.split(';').length - 1 : 0;
      for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
        const { red, green = 0, blue = 0 } = components;
        this.colors.push(red === undefined ? undefined : colord({ r: red, g: green, b: blue }).toHex());
        components = {};
      }
    }
  }
}
