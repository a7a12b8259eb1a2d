import { PDFDocument, StandardFonts, grayscale, rgb, type PDFFont, type PDFPage } from 'pdf-lib';
import { POINTS_PER_INCH } from '@/domain/geometry';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { drawLandscape } from './drawLandscape';

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 56;
const CHAPTER_PHOTO_HEIGHT = 440;
const CHAPTER_TITLES = [
  'The still lakes',
  'Old forest',
  'Red country',
  'First light',
  'Walking the pass',
  'West shore',
];
const CLAUSE_TITLES = ['Services', 'Payment', 'Ownership', 'Confidentiality'];
const GUIDE_TEXT =
  'The path leaves the last farm at first light and climbs through birch and pine to the open hill. Allow a full day, ' +
  'carry water, and turn back if cloud settles on the ridge. In autumn the lower slopes turn copper and gold. ';
const CLAUSE_TEXT =
  'Each party will carry out its part of this agreement with reasonable care. Invoices are payable within thirty days ' +
  'of their date, and any change to the work is agreed in writing before it begins.';

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

async function createDocument(): Promise<{ document: PDFDocument; fonts: Fonts }> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const regular = await document.embedFont(StandardFonts.TimesRoman);
  return { document, fonts: { regular, bold: await document.embedFont(StandardFonts.TimesRomanBold) } };
}

function drawSection(
  page: PDFPage,
  fonts: Fonts,
  section: { title: string; size: number; y: number; text: string },
): void {
  const { title, size, y, text } = section;
  page.drawText(title, { x: MARGIN, y, size, font: fonts.bold });
  const maxWidth = PAGE_WIDTH - 2 * MARGIN;
  page.drawText(text, {
    x: MARGIN,
    y: y - 28,
    size: 13,
    lineHeight: 19,
    maxWidth,
    font: fonts.regular,
    color: grayscale(0.2),
  });
}

/** A field guide with a different photograph on each page. */
export async function createGuidePdf({
  pageCount = 12,
  dpi = 220,
  noiseAmplitude = 6,
  seed = 0,
} = {}): Promise<Uint8Array> {
  const { document, fonts } = await createDocument();
  const toPixels = (points: number): number => Math.round((points * dpi) / POINTS_PER_INCH);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    const height = pageIndex === 0 ? PAGE_HEIGHT : CHAPTER_PHOTO_HEIGHT;
    const photo = drawLandscape(
      { width: toPixels(PAGE_WIDTH), height: toPixels(height) },
      seed + pageIndex,
      noiseAmplitude,
    );
    const image = await document.embedJpg(encodeJpeg(photo, { quality: 96 }).slice());
    page.drawImage(image, { y: PAGE_HEIGHT - height, width: PAGE_WIDTH, height });
    if (pageIndex === 0) {
      page.drawText('Highlands', { x: 110, y: 690, size: 86, font: fonts.bold, color: grayscale(1) });
    } else {
      const title = CHAPTER_TITLES[(pageIndex - 1) % CHAPTER_TITLES.length];
      page.drawText(`CHAPTER ${pageIndex}`, {
        x: MARGIN,
        y: 352,
        size: 13,
        font: fonts.bold,
        color: rgb(0.76, 0.3, 0.1),
      });
      drawSection(page, fonts, { title, size: 40, y: 308, text: GUIDE_TEXT.repeat(4) });
    }
  }
  return document.save();
}

/** A contract with only text. */
export async function createAgreementPdf(pageCount = 4): Promise<Uint8Array> {
  const { document, fonts } = await createDocument();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    drawSection(page, fonts, { title: 'Service Agreement', size: 32, y: 750, text: `Part ${pageIndex + 1}` });
    CLAUSE_TITLES.forEach((clauseTitle, index) => {
      const title = `${pageIndex * CLAUSE_TITLES.length + index + 1}. ${clauseTitle}`;
      drawSection(page, fonts, { title, size: 16, y: 670 - index * 115, text: CLAUSE_TEXT });
    });
    page.drawLine({ start: { x: MARGIN, y: 100 }, end: { x: 320, y: 100 }, color: grayscale(0.4) });
    page.drawText('Signed for the Client', { x: MARGIN, y: 82, size: 11, font: fonts.regular });
  }
  return document.save();
}
