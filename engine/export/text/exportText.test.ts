import { strFromU8, unzipSync } from 'fflate';
import { PDFDocument, PDFOperator, PDFOperatorNames, degrees, endMarkedContent } from 'pdf-lib';
import { convertFiles, repeatLines } from '@/testing/conversion';
import { exportPdf } from '@/testing/exporting';
import { createTextDocument, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';

type PlacedText = [text: string, x: number, top: number];

const SENTENCE =
  'This sentence is long enough to show the size of the body text, and it also wraps around to a second line of the page.';

async function drawPages(...pages: PlacedText[][]) {
  const document = await PDFDocument.create();
  for (const texts of pages) {
    const page = document.addPage([600, 800]);
    for (const [text, x, top] of texts) page.drawText(text, { x, y: 800 - top, size: 10 });
  }
  return document.save();
}

async function exportString(pdf: Uint8Array, format: 'txt' | 'md' = 'txt') {
  return strFromU8((await exportPdf(pdf, { format })).files[0].bytes);
}

async function createPdfFromHtml(html: string) {
  return (await convertFiles({ 'a.html': html })).bytes;
}

describe('reading order', () => {
  const [left, right] = ['left', 'right'].map((side) =>
    repeatLines(5, (index) => `the ${side} column goes on in line ${index}`),
  );
  const rowByRow = left.flatMap((text, index): PlacedText[] => [
    [text, 130, 100 + 12 * index],
    [right[index], 320, 100 + 12 * index],
  ]);

  it('reads one column after the other although they are drawn row by row', async () => {
    expect(await exportString(await drawPages(rowByRow))).toBe(`${[...left, ...right].join(' ')}\n`);
  });

  it('reads a title across the columns first, and a page number between them last', async () => {
    const pdf = await drawPages([...rowByRow, ['7', 297, 700], ['A title that spans both of the columns.', 210, 60]]);
    expect((await exportString(pdf)).trim().split('\n\n')).toEqual([
      'A title that spans both of the columns.',
      [...left, ...right].join(' '),
      '7',
    ]);
  });

  it('rejoins a word that is hyphenated at the end of a line', async () => {
    expect(
      await exportString(
        await drawPages([
          ['It is a compli-', 50, 100],
          ['cated matter.', 50, 112],
        ]),
      ),
    ).toBe('It is a complicated matter.\n');
  });

  it('drops running headers and page numbers', async () => {
    const pages = ['Alpha.', 'Beta.', 'Gamma.'].map((text, index): PlacedText[] => [
      ['Annual report', 50, 30],
      [text, 50, 100],
      [`Page ${index + 4}`, 50, 770],
    ]);
    expect(await exportString(await drawPages(...pages))).toBe('Alpha.\n\nBeta.\n\nGamma.\n');
  });

  it('keeps a total that ends each page', async () => {
    const pages = [250, 75, 910].map((total): PlacedText[] => [
      [`Order of ${total} items.`, 50, 100],
      [`Total ${total}`, 50, 770],
    ]);
    expect((await exportString(await drawPages(...pages))).match(/Total \d+/g)).toEqual([
      'Total 250',
      'Total 75',
      'Total 910',
    ]);
  });
});

describe('Markdown', () => {
  it.each([
    ['headings', `<h1>Title</h1><h2>Part</h2><p>${SENTENCE}`, `# Title\n\n## Part\n\n${SENTENCE}\n`],
    [
      'bold and italic',
      '<p>Some <b>bold words</b> and <i>italic</i> ones.',
      'Some **bold words** and *italic* ones.\n',
    ],
    ['nested lists', '<ol><li>First<ul><li>Inner</ul><li>Second</ol>', '1. First\n    - Inner\n2. Second\n'],
    [
      'tables',
      '<table cellpadding=12><tr><td>Item<td>Price<tr><td>Tea<td>2</table>',
      '| Item | Price |\n| --- | --- |\n| Tea | 2 |\n',
    ],
  ])('keeps %s', async (_, html, expectedMarkdown) => {
    expect(await exportString(await createPdfFromHtml(html), 'md')).toBe(expectedMarkdown);
  });

  it('escapes text that looks like markup', async () => {
    expect(await exportString(await drawPages([['# <b> *a* [b](c)', 50, 100]]), 'md')).toBe(
      '\\# \\<b\\> \\*a\\* \\[b\\](c)\n',
    );
  });
});

describe('Word', () => {
  it.each([
    ['a heading style', '<h1>Title</h1>', /"Heading1".*?Title/],
    ['list numbering', '<ol><li>First</ol>', /<w:numPr>.*?First/],
    ['bold runs', '<p>Some <b>bold</b> text.', /<w:b\/>.*?bold/],
    ['escaped text', '<p>a &lt;b&gt; &amp; c.', /a &lt;b&gt; &amp; c/],
  ])('writes %s', async (_, html, expectedXml) => {
    const { files } = await exportPdf(await createPdfFromHtml(`${html}<p>${SENTENCE}`), { format: 'docx' });
    expect(strFromU8(unzipSync(files[0].bytes)['word/document.xml'])).toMatch(expectedXml);
  });
});

describe('sources', () => {
  it('refuses a PDF without a text layer', async () => {
    await expect(exportString(await drawPages([]))).rejects.toMatchObject({
      code: 'noTextFound',
      message: 'No text found; scan-only pages',
    });
  });

  it('counts the pages that have no text', async () => {
    expect((await exportPdf(await drawPages([['Text', 50, 100]], [], []), { format: 'txt' })).skippedCount).toBe(2);
  });

  it('leaves out text that a crop hides', async () => {
    const document = await createTextDocument(2);
    document.getPage(0).setCropBox(0, 0, 595, 400);
    expect(await exportString(await document.save())).toBe('Page 2\n');
  });

  it('leaves out a watermark', async () => {
    const document = await createTextDocument();
    const page = document.getPage(0);
    const properties = '/Artifact <</Type/Pagination/Subtype/Watermark>>';
    page.pushOperators(PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [properties]));
    page.drawText('DRAFT', { x: 200, y: 300, size: 60, rotate: degrees(30) });
    page.pushOperators(endMarkedContent());
    expect(await exportString(await document.save())).toBe('Page 1\n');
  });

  it('reads a protected PDF with its password', async () => {
    const { files } = await exportPdf(await encryptPdf(await createTextPdf(), 'abcd'), { format: 'txt' }, 'abcd');
    expect(strFromU8(files[0].bytes)).toBe('Page 1\n');
  });
});
