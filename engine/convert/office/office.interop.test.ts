import { createSolidJpeg } from '@/testing/conversionFixtures';
import { setUpOfficeEnvironment } from '@/testing/officeEnvironment';
import { PhoneEngine } from '@/testing/enginePage/PhoneEngine';
import {
  PICTURE_PARAGRAPH,
  TWO_COLUMN_SECTION,
  createDocx,
  createPptx,
  formatParagraph,
  formatShape,
  formatSlidePicture,
} from '@/testing/officeFixtures';
import { convertFiles } from '@/testing/conversion';
import { computeMeanDifference, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';

const TEXT = 'Größe 会議の資料';
const image = createSolidJpeg([255, 0, 0]);
const body = formatParagraph(TEXT) + PICTURE_PARAGRAPH;

const FILES = Object.entries({
  'flow.docx': createDocx(body, { image }),
  'columns.docx': createDocx(body + TWO_COLUMN_SECTION, { image }),
  'deck.pptx': createPptx([formatSlidePicture('<a:grayscl/>') + formatShape({ text: TEXT })], { image }),
});

beforeAll(setUpOfficeEnvironment);

describe.each(['webkit', 'chromium'] as const)('Office conversion through the phone transport in %s', (browserName) => {
  const engine = new PhoneEngine(browserName);
  afterAll(() => engine.close());

  it.each(FILES)('converts %s as the command line does', async (name, bytes) => {
    const outputUri = engine.createOutputUri();
    const result = await engine.run('convert.convertToPdf', {
      inputs: [{ name, uri: engine.addFile(bytes) }],
      outputUri,
    });
    const output = engine.readFile(outputUri);
    const expectedPage = await renderPdfPage((await convertFiles({ [name]: bytes })).bytes);
    expect(result.omissions).toEqual([]);
    expect(await readPageTexts(output)).toEqual([TEXT]);
    expect(computeMeanDifference(await renderPdfPage(output), expectedPage)).toBe(0);
  });
});

describe('Office conversion in a WebView where no Worker answers', () => {
  const engine = new PhoneEngine(
    'chromium',
    'window.Worker = class extends EventTarget { postMessage() {} terminate() {} };',
  );
  afterAll(() => engine.close());

  function convertFile(name: string, bytes: Uint8Array, outputUri = engine.createOutputUri()) {
    return engine.run('convert.convertToPdf', { inputs: [{ name, uri: engine.addFile(bytes) }], outputUri });
  }

  it('converts a complex Word document with the flow layout', async () => {
    const outputUri = engine.createOutputUri();
    const result = await convertFile('columns.docx', createDocx(body + TWO_COLUMN_SECTION, { image }), outputUri);
    expect(result.omissions).toEqual(['layout']);
    expect(await readPageTexts(engine.readFile(outputUri))).toEqual([TEXT]);
  });

  it('rejects a presentation with engineUnavailable', async () => {
    await expect(convertFile('deck.pptx', createPptx(['']))).rejects.toMatchObject({ code: 'engineUnavailable' });
  });
});
