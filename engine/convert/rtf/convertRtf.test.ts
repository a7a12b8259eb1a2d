import { convertFiles, readLinks, readWords } from '@/testing/conversion';
import { createSolidPng } from '@/testing/conversionFixtures';
import { readPageSizes } from '@/testing/navigationInspection';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

function convertRtf(body: string) {
  return convertFiles({ 'a.rtf': `{\\rtf1\\ansi ${body}}` });
}

describe('RTF', () => {
  it('ends a style with its group', async () => {
    const { bold, plain } = await readWords((await convertRtf('{\\b bold} plain')).bytes);
    expect([bold.style.isBold, plain.style.isBold]).toEqual([true, false]);
  });

  it('decodes bytes in the code page of their font', async () => {
    const fonts = '{\\fonttbl{\\f0 Arial;}{\\f1\\fcharset204 Arial;}{\\f2\\fcharset128 Gothic;}}';
    expect((await convertRtf(`${fonts}\\f0\\'80 \\f1\\'c4\\'e0 \\f2\\'93\\'fa`)).text).toBe('€ Да 日');
  });

  it('skips the substitute of a Unicode character', async () => {
    expect((await convertRtf("\\u1071?\\u1076\\'3f!")).text).toBe('Яд!');
  });

  it('leaves out hidden text, deleted text and metadata', async () => {
    expect((await convertRtf('{\\info{\\author Ann}}{\\*\\unknown x}{\\v hidden}{\\deleted old}shown')).text).toBe(
      'shown',
    );
  });

  it('puts cells at their edges', async () => {
    const row = (first: string, second: string) =>
      `\\trowd\\cellx2000\\cellx4000\\intbl ${first}\\cell ${second}\\cell\\row`;
    const { A, B, D } = await readWords((await convertRtf(row('A', 'B') + row('C', 'D'))).bytes);
    expect(D.rect.x - A.rect.x).toBeCloseTo(100, 0);
    expect(D.rect.y).toBeGreaterThan(B.rect.y);
  });

  it('uses the paper size of the document', async () => {
    expect(await readPageSizes((await convertRtf('\\paperw8000\\paperh6000 text')).bytes)).toEqual([
      { width: 400, height: 300 },
    ]);
  });

  it('numbers the pages in a footer', async () => {
    const footer = '{\\footer Page {\\field{\\*\\fldinst PAGE}{\\fldrslt 9}}\\par}';
    expect((await convertRtf(`${footer}one\\page two`)).pageTexts).toEqual(['one Page 1', 'two Page 2']);
  });

  it('keeps a hyperlink', async () => {
    const { bytes } = await convertRtf('{\\field{\\*\\fldinst{HYPERLINK "https://example.com/"}}{\\fldrslt site}}');
    expect(await readLinks(bytes)).toEqual(['https://example.com/']);
  });

  it('draws a picture', async () => {
    const { bytes } = await convertRtf(
      `{\\*\\shppict{\\pict\\pngblip ${Buffer.from(createSolidPng([255, 0, 0])).toString('hex')}}}`,
    );
    expect(getPixel(await renderPdfPage(bytes), 100, 80)).toEqual([255, 0, 0]);
  });

  it('refuses a truncated file', async () => {
    await expect(convertRtf('{\\b cut')).rejects.toMatchObject({ code: 'damagedDocument' });
  });
});
