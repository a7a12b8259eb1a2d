import { PDFString, type PDFDocument } from 'pdf-lib';
import { getPresetSettings } from '@/domain/compress/settings';
import { getDictionaries, getDictionary, getNumber, getStream, getText } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { decodeStream } from '@/engine/pdf/streams';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { ContentFixture } from '@/testing/contentFixtures';
import { MemoryHost } from '@/testing/memoryHost';
import { serializeToBytes } from '@/testing/pdfFixtures';
import { computeMeanDifference, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { createTestEngine } from '@/testing/testEngine';

const LINK_URI = 'https://example.com/';

async function createTaggedSidewaysPdf() {
  const fixture = await ContentFixture.createEmpty();
  const text = '/P <</MCID 0>> BDC BT /F 20 Tf 20 150 Td (Visible) Tj 3 Tr 0 -50 Td (Recognized) Tj ET EMC';
  const link = fixture.addObject({
    Subtype: 'Link',
    Rect: [0, 0, 50, 50],
    A: { S: 'URI', URI: PDFString.of(LINK_URI) },
  });
  const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
  fixture.addPage(
    `${'10.00 10.00 m 90.50 40.00 l S '.repeat(50)}${text}`,
    { Font: { F: font } },
    { Rotate: 90, Annots: [link] },
  );
  const paragraph = fixture.addObject({ Type: 'StructElem', S: 'P', K: 0, Pg: fixture.document.getPage(0).ref });
  fixture.setCatalogEntry('StructTreeRoot', { Type: 'StructTreeRoot', K: paragraph });
  return serializeToBytes(fixture.file);
}

describe('the Micro preset', () => {
  let inputBytes: Uint8Array;
  let outputBytes: Uint8Array;
  let output: PDFDocument;

  beforeAll(async () => {
    const host = new MemoryHost();
    inputBytes = await createTaggedSidewaysPdf();
    const request = { source: { uri: host.addFile(inputBytes) }, outputUri: 'output.pdf', removeSignatures: false };
    await createTestEngine(host).run('compress.compressPdf', { ...request, settings: getPresetSettings('micro') });
    outputBytes = await host.readFile('output.pdf');
    output = (await parsePdf(outputBytes)).document;
  });

  it('shrinks text and vector content without changing a pixel', async () => {
    expect(outputBytes.length).toBeLessThan(inputBytes.length);
    expect(computeMeanDifference(await renderPdfPage(outputBytes), await renderPdfPage(inputBytes))).toBe(0);
  });

  it('keeps visible text and the OCR layer extractable', async () => {
    expect((await readPageTexts(outputBytes))[0].split(/\s+/).sort()).toEqual(['Recognized', 'Visible']);
  });

  it('keeps a sideways page sideways', () => {
    expect(getNumber(output.getPage(0).node, 'Rotate')).toBe(90);
  });

  it('keeps links', () => {
    const [link] = getDictionaries(output.getPage(0).node, 'Annots');
    expect(getText(getDictionary(link, 'A'), 'URI')).toBe(LINK_URI);
  });

  it('keeps a tag attached to its marked content', () => {
    const taggedPage = getDictionary(getDictionary(getDictionary(output.catalog, 'StructTreeRoot'), 'K'), 'Pg');
    expect(decodeLatin1(decodeStream(getStream(taggedPage, 'Contents')!))).toContain('/P<</MCID 0>>BDC');
  });
});
