import { PDFDocument, StandardFonts, degrees, type PDFPage } from 'pdf-lib';
import { inspectWithPdfium } from '@/testing/pdfInspection';
import { readPageLines } from './pageText';
import { joinWords } from './textLines';

async function readDrawnLines(drawPage: (page: PDFPage) => void) {
  const document = await PDFDocument.create();
  drawPage(document.addPage([400, 600]));
  return inspectWithPdfium(await document.save(), undefined, (pdf) => readPageLines(pdf, 0));
}

describe('readPageLines', () => {
  it('groups characters into words and lines', async () => {
    const lines = await readDrawnLines((page) => page.drawText('one two\nthree', { x: 50, y: 500, size: 12 }));
    expect(lines.map(({ words }) => words.map(({ text }) => text))).toEqual([['one', 'two'], ['three']]);
  });

  it('keeps a hyphen at the end of a line', async () => {
    const lines = await readDrawnLines((page) => page.drawText('a hyphen-\nated word', { x: 50, y: 500, size: 18 }));
    expect(lines.map(({ words }) => joinWords(words))).toEqual(['a hyphen-', 'ated word']);
  });

  it('reports the font size and style', async () => {
    const [line] = await readDrawnLines((page) => {
      const font = page.doc.embedStandardFont(StandardFonts.TimesRomanBoldItalic);
      page.drawText('Title', { x: 50, y: 500, size: 20, font });
    });
    expect(line.words[0].style).toMatchObject({ fontSize: 20, isBold: true, isItalic: true, isMonospace: false });
  });

  it('measures from the top left of a cropped and rotated page', async () => {
    const [{ rect, words }] = await readDrawnLines((page) => {
      page.drawText('word', { x: 50, y: 500, size: 10 });
      page.setCropBox(20, 100, 300, 450);
      page.setRotation(degrees(90));
    });
    expect(words[0].style.rotation).toBe(90);
    expect(rect.y).toBeCloseTo(30, 0);
    expect(rect.x).toBeLessThan(400);
    expect(rect.x + rect.width).toBeGreaterThan(405);
  });

  it('returns no lines for a page without text', async () => {
    expect(await readDrawnLines((page) => page.drawRectangle())).toEqual([]);
  });
});
