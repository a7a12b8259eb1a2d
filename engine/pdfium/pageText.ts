import {
  transformPoint,
  transformRect,
  uniteRects,
  type Matrix,
  type Rect,
  type Rotation,
  type Size,
} from '@/domain/geometry';
import { getCharacterFunctions, getHeap, withMemory, type CharacterFunctions, type Pdfium } from './pdfium';
import type { PdfiumDocument } from './PdfiumDocument';
import { groupLines, type TextLine, type TextStyle, type TextWord } from './textLines';

const SCRATCH_BYTES = 256;
const MAX_UTF16_CHARACTER_BYTES = 4;
const SPACE = 0x20;
/** PDFium's substitute for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 0x02;
const FONT_FLAG_ITALIC = 1 << 6;
const FONT_FLAG_FORCE_BOLD = 1 << 18;
const FILL_AND_STROKE_RENDER_MODE = 2;
/** FPDF_PageToDevice returns integers, so it is asked for fractions of a point. */
const DEVICE_UNITS_PER_POINT = 1000;
const MATRIX_PROBE_LENGTH = 1000;
/** In font sizes. PDFium reports no space between table cells that one operator draws. */
const MAX_GAP_IN_WORD = 0.6;
const MAX_OFFSET_IN_WORD = 0.1;

const FPDF_OBJECT_NAME = 4;
const MIN_LEVEL_WATERMARK_SIZE = 18;
const MIN_PLAUSIBLE_FONT_SIZE = 2;
const FONT_SIZE_SAMPLE_LENGTH = 12;

const BOLD_FONT_NAME = /bold|black|heavy|demi|-medi(?!um)|cmbx|sfbx|-bd/i;
const ITALIC_FONT_NAME = /ital|obli|cmti|sfti|[a-z-]It$/i;
const MONOSPACE_FONT_NAME = /mono(?!type)|courier|consol|cousine|menlo|cmtt|sftt|nimbusmon/i;
/** Scripts that put no spaces between words. */
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u3001-\u303f\uff01-\uff60]/u;

/** Returns the transform from a page's user space to points from its top left as displayed. */
function getUserToDisplayMatrix(document: PdfiumDocument, page: number, scratch: number): Matrix {
  const { pdfium } = document;
  const size = document.getPageSize(page);
  const [width, height] = [size.width, size.height].map((length) => Math.round(length * DEVICE_UNITS_PER_POINT));
  const mapPoint = (x: number, y: number): number[] => {
    pdfium.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, scratch, scratch + 4);
    return Array.from(new Int32Array(getHeap(pdfium).buffer, scratch, 2), (units) => units / DEVICE_UNITS_PER_POINT);
  };
  const origin = mapPoint(0, 0);
  const [a, b, c, d] = [...mapPoint(MATRIX_PROBE_LENGTH, 0), ...mapPoint(0, MATRIX_PROBE_LENGTH)].map(
    (coordinate, index) => (coordinate - origin[index % 2]) / MATRIX_PROBE_LENGTH,
  );
  return [a, b, c, d, origin[0], origin[1]];
}

class WordReader {
  private readonly stylesByObject = new Map<number, TextStyle>();
  private readonly characterFunctions: CharacterFunctions;
  private floats = new Float32Array();

  constructor(
    private readonly pdfium: Pdfium,
    private readonly textPage: number,
    private readonly toDisplay: Matrix,
    private readonly scratch: number,
  ) {
    this.characterFunctions = getCharacterFunctions(pdfium);
  }

  readWords(): TextWord[] {
    const words: TextWord[] = [];
    let isAfterSpace = true;
    let isAfterBoundary = true;
    const characterCount = this.pdfium.FPDFText_CountChars(this.textPage);
    for (let index = 0; index < characterCount; index++) {
      const code = this.characterFunctions.FPDFText_GetUnicode(this.textPage, index);
      const text = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(Math.min(code, 0x10ffff));
      const isSpace = text.trim() === '';
      if (isSpace) isAfterSpace = true;
      if (isSpace || text.charCodeAt(0) < SPACE) continue;

      const rect = this.readRect(index);
      const isUnspaced = code > 0x2e7f && UNSPACED_CHARACTER.test(text);
      const word = words.at(-1);
      const hasSpaceBefore = isAfterSpace || !word || !isAdjacent(word, rect);
      if (word && !hasSpaceBefore && !isAfterBoundary && !isUnspaced) {
        // Leading punctuation is often set in another style than the word.
        if (word.text.length === 1 && !/[\p{L}\p{N}]/u.test(word.text)) word.style = this.readStyle(index);
        word.text += text;
        word.rect = uniteRects(word.rect, rect);
        word.characterRects.push(rect);
      } else {
        words.push({ text, rect, characterRects: [rect], hasSpaceBefore, style: this.readStyle(index) });
      }
      const isSurrogatePair = text.length > 1;
      if (isSurrogatePair) words[words.length - 1].characterRects.push(rect);
      isAfterSpace = code === LINE_END_HYPHEN;
      isAfterBoundary = isUnspaced;
    }
    return words;
  }

  /** Returns the first four floats at `scratch`. The view becomes empty when the heap grows. */
  private readFloats(): Float32Array {
    if (this.floats.length === 0) this.floats = new Float32Array(getHeap(this.pdfium).buffer, this.scratch, 4);
    return this.floats;
  }

  private readRect(index: number): Rect {
    this.characterFunctions.FPDFText_GetLooseCharBox(this.textPage, index, this.scratch);
    const box = this.readFloats();
    return transformRect({ x: box[0], y: box[3], width: box[2] - box[0], height: box[1] - box[3] }, this.toDisplay);
  }

  private readStyle(index: number): TextStyle {
    const { pdfium, textPage, scratch } = this;
    const textObject = this.characterFunctions.FPDFText_GetTextObject(textPage, index);
    const cachedStyle = this.stylesByObject.get(textObject);
    if (cachedStyle) return cachedStyle;

    const { name, flags } = this.readFont(index);
    pdfium.FPDFText_GetMatrix(textPage, index, scratch);
    const [a, b, c, d] = this.readFloats();
    const nominalSize = pdfium.FPDFText_GetFontSize(textPage, index);
    const end = transformPoint({ x: a * nominalSize, y: b * nominalSize }, this.toDisplay);
    const quarterTurns = Math.round(Math.atan2(end.y - this.toDisplay[5], end.x - this.toDisplay[4]) / (Math.PI / 2));
    const drawnSize = Math.abs((nominalSize * (a * d - b * c)) / (Math.hypot(a, b) || 1));
    const isStroked = pdfium.FPDFTextObj_GetTextRenderMode(textObject) === FILL_AND_STROKE_RENDER_MODE;
    const style: TextStyle = {
      fontSize: drawnSize < MIN_PLAUSIBLE_FONT_SIZE ? this.estimateFontSize(index) : drawnSize,
      isBold: isStroked || BOLD_FONT_NAME.test(name) || (flags & FONT_FLAG_FORCE_BOLD) !== 0,
      isItalic: ITALIC_FONT_NAME.test(name) || (flags & FONT_FLAG_ITALIC) !== 0,
      isMonospace: MONOSPACE_FONT_NAME.test(name),
      isWatermark: (a * b !== 0 || drawnSize >= MIN_LEVEL_WATERMARK_SIZE) && this.isPaginationArtifact(textObject),
      rotation: (((quarterTurns + 4) % 4) * 90) as Rotation,
    };
    this.stylesByObject.set(textObject, style);
    return style;
  }

  /** Only these marks have a /Subtype. PDFium cannot read its value, which tells a watermark from a header. */
  private isPaginationArtifact(textObject: number): boolean {
    const { pdfium } = this;
    const marks = Array.from({ length: pdfium.FPDFPageObj_CountMarks(textObject) }, (_, index) =>
      pdfium.FPDFPageObj_GetMark(textObject, index),
    );
    return marks.some((mark) => pdfium.FPDFPageObjMark_GetParamValueType(mark, 'Subtype') === FPDF_OBJECT_NAME);
  }

  /** A Type 3 font scales its glyphs itself, so its size is judged from the tallest of the next characters. */
  private estimateFontSize(index: number): number {
    const sampleLength = Math.min(FONT_SIZE_SAMPLE_LENGTH, this.pdfium.FPDFText_CountChars(this.textPage) - index);
    return Math.max(...Array.from({ length: sampleLength }, (_, offset) => this.readRect(index + offset).height));
  }

  private readFont(index: number): { name: string; flags: number } {
    const { pdfium, textPage, scratch } = this;
    const namePointer = scratch + Int32Array.BYTES_PER_ELEMENT;
    const capacity = SCRATCH_BYTES - Int32Array.BYTES_PER_ELEMENT;
    const byteLength = pdfium.FPDFText_GetFontInfo(textPage, index, namePointer, capacity, scratch);
    if (byteLength === 0 || byteLength > capacity) return { name: '', flags: 0 };
    return { name: pdfium.pdfium.UTF8ToString(namePointer), flags: pdfium.pdfium.getValue(scratch, 'i32') };
  }
}

function isAdjacent({ rect, style }: TextWord, next: Rect): boolean {
  const gapX = Math.max(next.x - rect.x - rect.width, rect.x - next.x - next.width);
  const gapY = Math.max(next.y - rect.y - rect.height, rect.y - next.y - next.height);
  const [gapAlongLine, gapAcrossLine] = style.rotation % 180 === 0 ? [gapX, gapY] : [gapY, gapX];
  return gapAlongLine < MAX_GAP_IN_WORD * style.fontSize && gapAcrossLine < MAX_OFFSET_IN_WORD * style.fontSize;
}

function isOnPage({ x, y, width, height }: Rect, pageSize: Size): boolean {
  return x + width >= 0 && y + height >= 0 && x <= pageSize.width && y <= pageSize.height;
}

/** Returns a page's lines in the order in which its content draws them, without the words that a crop hides. */
export function readPageLines(document: PdfiumDocument, pageIndex: number): TextLine[] {
  const { pdfium } = document;
  return document.withPage(pageIndex, (page) =>
    withMemory(pdfium, SCRATCH_BYTES, (scratch) => {
      const toDisplay = getUserToDisplayMatrix(document, page, scratch);
      const textPage = pdfium.FPDFText_LoadPage(page);
      try {
        const words = new WordReader(pdfium, textPage, toDisplay, scratch).readWords();
        const pageSize = document.getPageSize(page);
        return groupLines(words.filter(({ rect }) => isOnPage(rect, pageSize)));
      } finally {
        pdfium.FPDFText_ClosePage(textPage);
      }
    }),
  );
}

/** Returns a page's characters without their positions, in about a quarter of the time of `readPageLines`. */
export function readPageCharacters(document: PdfiumDocument, pageIndex: number): string {
  const { pdfium } = document;
  return document.withPage(pageIndex, (page) => {
    const textPage = pdfium.FPDFText_LoadPage(page);
    try {
      const characterCount = pdfium.FPDFText_CountChars(textPage);
      return withMemory(pdfium, (characterCount + 1) * MAX_UTF16_CHARACTER_BYTES, (pointer) =>
        pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer) > 0 ? pdfium.pdfium.UTF16ToString(pointer) : '',
      );
    } finally {
      pdfium.FPDFText_ClosePage(textPage);
    }
  });
}
