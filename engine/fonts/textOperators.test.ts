import { PDFDict, PDFName } from 'pdf-lib';
import { HANDWRITING_FONT_FAMILIES, TEXT_FONT_FAMILIES } from '@/domain/fonts';
import { getName } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { createPdf } from '@/engine/pdf/PdfFile';
import { installedAssets } from '@/testing/memoryHost';
import { serializeToBytes } from '@/testing/pdfFixtures';
import { getPixel, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { FontEmbedder } from './FontEmbedder';
import { getInkBounds, layOutText, type TextLayout, type TextStyle } from './layOutText';
import { createTextOperators } from './textOperators';

const PAGE_WIDTH = 600;
const STYLE: TextStyle = { family: 'Arimo', size: 40 };

const SAMPLE_TEXTS = [
  ['Hungarian', 'Árvíztűrő tükör'],
  ['Turkish', 'İğneyi şişle'],
  ['Russian', 'Черновик №5'],
  ['Japanese', '社外秘のファイル'],
  ['Korean', '대외비 문서'],
  ['Chinese', '机密文件'],
  ['Arabic', 'السلام'],
  ['mathematical', '∀x ∈ ℝ ⇒ y'],
  ['symbols', '☐ ✓ 😀'],
];

/** One page per layout, with the layout at its top left. */
async function createTextPdf(...layouts: TextLayout[]) {
  const file = await createPdf();
  const { context } = file.document;
  const embedder = new FontEmbedder(context);
  for (const layout of layouts) {
    const { operators, fonts } = createTextOperators(layout, embedder);
    const page = file.document.addPage([PAGE_WIDTH, layout.height]).node;
    page.set(PDFName.Resources, context.obj({ Font: fonts }));
    page.set(PDFName.Contents, context.register(context.stream(operators)));
  }
  embedder.writeFonts();
  return serializeToBytes(file);
}

async function renderDarkPixels(layout: TextLayout) {
  const bitmap = await renderPdfPage(await createTextPdf(layout), { widthPixels: PAGE_WIDTH });
  return Array.from({ length: bitmap.width * bitmap.height }, (_, index) => ({
    x: index % bitmap.width,
    y: Math.floor(index / bitmap.width),
  })).filter(({ x, y }) => getPixel(bitmap, x, y)[0] < 200);
}

/** The largest distance, in pixels, between an edge of the rendered text and that of the full font's outlines. */
async function measureInkError(layout: TextLayout) {
  const pixels = await renderDarkPixels(layout);
  const [columns, rows] = [pixels.map(({ x }) => x), pixels.map(({ y }) => y)];
  const expected = getInkBounds(layout)!;
  return Math.max(
    Math.abs(Math.min(...columns) - Math.max(0, expected.x)),
    Math.abs(Math.max(...columns) - (expected.x + expected.width)),
    Math.abs(Math.min(...rows) - expected.y),
    Math.abs(Math.max(...rows) - (expected.y + expected.height)),
  );
}

describe('createTextOperators', () => {
  it.each(SAMPLE_TEXTS)('renders %s text where it was measured', async (_, text) => {
    const layout = await layOutText(installedAssets, text, STYLE, { lineHeight: 2 });
    expect(layout.hasMissingGlyphs).toBe(false);
    expect(await measureInkError(layout)).toBeLessThan(2);
  });

  it.each([...TEXT_FONT_FAMILIES, ...HANDWRITING_FONT_FAMILIES])('renders the subset of %s', async (family) => {
    const layout = await layOutText(installedAssets, 'Office jÿ', { ...STYLE, family }, { lineHeight: 2 });
    expect(await measureInkError(layout)).toBeLessThan(2);
  });

  it.each(SAMPLE_TEXTS)('extracts %s text in logical order', async (_, text) => {
    const layout = await layOutText(installedAssets, text, STYLE);
    expect(await readPageTexts(await createTextPdf(layout))).toEqual([text]);
  });

  it('extracts a ligature as its letters', async () => {
    const layout = await layOutText(installedAssets, 'fitting', { ...STYLE, family: 'Carlito' });
    expect(layout.lines[0].runs[0].glyphs.length).toBeLessThan('fitting'.length);
    expect(await readPageTexts(await createTextPdf(layout))).toEqual(['fitting']);
  });

  it('synthesizes bold for a family that has none', async () => {
    const regular = await renderDarkPixels(await layOutText(installedAssets, '机密', STYLE));
    const bold = await renderDarkPixels(await layOutText(installedAssets, '机密', { ...STYLE, isBold: true }));
    expect(bold.length).toBeGreaterThan(regular.length * 1.15);
  });

  it('embeds one small subset for a font used on several pages', async () => {
    const layouts = await Promise.all(['机密', '文件'].map((text) => layOutText(installedAssets, text, STYLE)));
    const bytes = await createTextPdf(...layouts);
    const objects = (await parsePdf(bytes)).document.context.enumerateIndirectObjects();
    const fonts = objects.filter(([, object]) => object instanceof PDFDict && getName(object, 'Subtype') === 'Type0');
    expect(fonts).toHaveLength(1);
    expect(bytes.length).toBeLessThan(6000);
  });
});
