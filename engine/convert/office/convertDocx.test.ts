import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PDFDocument } from 'pdf-lib';
import { convertFiles, readLinks, readWords, repeatLines } from '@/testing/conversion';
import { createSolidJpeg, createZip } from '@/testing/conversionFixtures';
import { setUpOfficeEnvironment } from '@/testing/officeEnvironment';
import { readBookmarks } from '@/testing/navigationInspection';
import {
  LINK_URL,
  PAGE_BREAK,
  PICTURE_PARAGRAPH,
  TWO_COLUMN_SECTION,
  createDocx,
  formatParagraph,
  formatRun,
} from '@/testing/officeFixtures';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

beforeAll(setUpOfficeEnvironment);

describe.each([
  ['the flow layout', ''],
  ['the canvas', TWO_COLUMN_SECTION],
])('convertDocx through %s', (_, section) => {
  const convertBody = async (body: string, options?: Parameters<typeof createDocx>[1]) => {
    const result = await convertFiles({ 'report.docx': createDocx(body + section, options) });
    if (result.omissions.includes('layout')) throw new Error('the conversion fell back to the flow layout');
    return result;
  };

  it.each(['Árvíztűrő Привет', '季度报告', 'السلام'])('keeps "%s" as selectable text', async (text) => {
    expect(await convertBody(formatParagraph(text))).toMatchObject({ text, omissions: [] });
  });

  it('leaves out tracked deletions and hidden text', async () => {
    const deletion = '<w:del><w:r><w:delText>old</w:delText></w:r></w:del>';
    const body = `<w:p>${deletion}${formatRun('secret', '<w:vanish/>')}<w:ins>${formatRun('new')}</w:ins></w:p>`;
    expect((await convertBody(body)).text).toBe('new');
  });

  it('links text to its URL', async () => {
    const { bytes } = await convertBody(`<w:p><w:hyperlink r:id="hyperlink">${formatRun('Site')}</w:hyperlink></w:p>`);
    expect(await readLinks(bytes)).toEqual([LINK_URL]);
  });

  it('links text to the page of a bookmark', async () => {
    const link = `<w:p><w:hyperlink w:anchor="terms">${formatRun('Jump')}</w:hyperlink></w:p>`;
    const target = `<w:p><w:bookmarkStart w:id="1" w:name="terms"/>${formatRun('Terms')}</w:p>`;
    expect(await readLinks((await convertBody(link + PAGE_BREAK + target)).bytes)).toEqual([1]);
  });

  it('makes headings bookmarks', async () => {
    const { bytes } = await convertBody(
      formatParagraph('Cover') + PAGE_BREAK + formatParagraph('Scope', '<w:outlineLvl w:val="0"/>'),
    );
    expect(await readBookmarks(bytes)).toEqual([['Scope', 1]]);
  });

  it('stores a JPEG without re-encoding', async () => {
    const image = createSolidJpeg([0, 0, 255]);
    expect(Buffer.from((await convertBody(PICTURE_PARAGRAPH, { image })).bytes).includes(Buffer.from(image))).toBe(
      true,
    );
  });

  it('reports a linked picture and does not request it', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const server = createServer(handleRequest);
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    const image = `http://127.0.0.1:${(server.address() as AddressInfo).port}/logo.jpg`;
    const body = formatParagraph('Logo') + PICTURE_PARAGRAPH.replace('r:embed', 'r:link');
    const { omissions } = await convertBody(body, { image }).finally(() => server.close());
    expect(omissions).toEqual(['externalResources']);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('shows an equation as linear text', async () => {
    const fraction = '<m:f><m:num><m:r><m:t>a&lt;b</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f>';
    expect(await convertBody(`<w:p><m:oMath>${fraction}</m:oMath></w:p>`)).toMatchObject({
      text: '(a<b)/2',
      omissions: ['equations'],
    });
  });

  it('stops when cancelled after reporting progress', async () => {
    const controller = new AbortController();
    const bytes = createDocx(repeatLines(6, () => formatParagraph('Page') + PAGE_BREAK).join('') + section);
    const conversion = convertFiles(
      { 'report.docx': bytes },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );
    await expect(conversion).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('convertDocx', () => {
  it('keeps the columns of a short document', async () => {
    const body = `<w:p>${formatRun('Left')}<w:r><w:br w:type="column"/></w:r>${formatRun('Right')}</w:p>`;
    const words = await readWords((await convertFiles({ 'report.docx': createDocx(body + TWO_COLUMN_SECTION) })).bytes);
    expect(words.Right.rect.x - words.Left.rect.x).toBeGreaterThan(200);
  });

  it('reports the simplified layout of a long document with columns', async () => {
    const body = formatParagraph('word '.repeat(500)).repeat(100) + TWO_COLUMN_SECTION;
    expect((await convertFiles({ 'report.docx': createDocx(body) })).omissions).toEqual(['layout']);
  });

  it('reports that an embedded font is replaced', async () => {
    const fontTable = '<w:font w:name="Lobster"><w:embedRegular r:id="font"/></w:font>';
    const bytes = createDocx(formatParagraph('Menu'), { parts: { fontTable } });
    expect((await convertFiles({ 'menu.docx': bytes })).omissions).toEqual(['layout']);
  });

  it('converts a letterhead that has no body text', async () => {
    const body = '<w:p/><w:sectPr><w:headerReference w:type="default" r:id="header"/></w:sectPr>';
    const bytes = createDocx(body, { parts: { header: formatParagraph('Acme') } });
    expect((await convertFiles({ 'letterhead.docx': bytes })).text).toBe('Acme');
  });

  it('draws a VML line between its end points', async () => {
    const style =
      'position:absolute;z-index:1;mso-position-horizontal-relative:page;mso-position-vertical-relative:page';
    const line = `<v:line xmlns:v="urn:schemas-microsoft-com:vml" style="${style}" from="300pt,400pt" to="400pt,400pt" strokeweight="6pt"/>`;
    const { bytes } = await convertFiles({
      'form.docx': createDocx(`<w:p><w:r><w:pict>${line}</w:pict></w:r>${formatRun('Form')}</w:p>`),
    });
    const [{ width }] = (await PDFDocument.load(bytes)).getPages().map((page) => page.getSize());
    expect(getPixel(await renderPdfPage(bytes, { widthPixels: Math.round(width) }), 350, 400)[0]).toBe(0);
  });

  it('refuses a truncated document part', async () => {
    const bytes = createZip({ 'word/document.xml': `<w:document><w:body>${formatParagraph('Start')}<w:p>` });
    await expect(convertFiles({ 'report.docx': bytes })).rejects.toMatchObject({ code: 'damagedDocument' });
  });
});
