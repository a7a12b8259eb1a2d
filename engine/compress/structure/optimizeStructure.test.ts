import { PDFString, type PDFDict, type PDFDocument } from 'pdf-lib';
import { encodeUint32s } from '@/engine/fonts/binary';
import { getPdfaPart } from '@/engine/pdf/conformance';
import { getDictionaries, getElements, getEntry, getStream } from '@/engine/pdf/objects';
import { claimsLegacyPdfx } from '@/engine/pdf/pdfx';
import { decodeStream } from '@/engine/pdf/streams';
import { concatBytes, decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { ContentFixture } from '@/testing/contentFixtures';

const LOSSLESS = { isLossless: true };
const PRINT = { isLossless: false };
const SCREEN = { isLossless: false, isForScreen: true };

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
});

const getFirstPage = (document: PDFDocument) => document.getPage(0).node;
const readStreamText = (dictionary: PDFDict, key: string) => decodeLatin1(decodeStream(getStream(dictionary, key)!));

function setMetadata(xml: string) {
  const packet = `<x>\n  ${xml}\n</x>${' '.repeat(2000)}<?xpacket end="w"?>`;
  fixture.setCatalogEntry('Metadata', fixture.addStream(packet, { Type: 'Metadata', Subtype: 'XML' }));
}

describe('content streams', () => {
  it('are joined when one page owns them, also in the middle of an operation', async () => {
    fixture.addPage('', {}, { Contents: [fixture.addStream('0.50 0 5'), fixture.addStream('5 re f')] });
    const { output } = await fixture.optimizeStructure();
    expect(readStreamText(getFirstPage(output), 'Contents')).toBe('.5 0 5 5 re\nf\n');
  });

  it('stay separate when another page shares one', async () => {
    const letterhead = fixture.addStream('0 0 9 9 re f');
    for (const content of ['1 g', '0 g'])
      fixture.addPage('', {}, { Contents: [letterhead, fixture.addStream(content)] });
    const { output } = await fixture.optimizeStructure();
    expect(getElements(getFirstPage(output), 'Contents')).toHaveLength(2);
  });
});

it('removes page thumbnails', async () => {
  fixture.addPage('', {}, { Thumb: fixture.addImage() });
  expect(getEntry(getFirstPage((await fixture.optimizeStructure()).output), 'Thumb')).toBeUndefined();
});

it.each([
  ['keeps private data in Lossless', LOSSLESS, true],
  ['removes private data outside Lossless', PRINT, false],
])('%s', async (_, options, isKept) => {
  fixture.addPage('', {}, { PieceInfo: { Illustrator: { Private: fixture.addStream('artwork') } } });
  const { output } = await fixture.optimizeStructure(options);
  expect(getEntry(getFirstPage(output), 'PieceInfo') !== undefined).toBe(isKept);
});

describe('metadata', () => {
  const TITLE = '<dc:title> A  title </dc:title>';
  const HISTORY = '<xmpMM:Pantry><xmpMM:History>saved</xmpMM:History></xmpMM:Pantry>';

  beforeEach(() => {
    fixture.addPage('');
  });

  it.each([
    ['loses only its padding in Lossless', LOSSLESS, HISTORY + TITLE],
    ['loses its editing history outside Lossless', PRINT, TITLE],
  ])('%s', async (_, options, expectedXml) => {
    setMetadata(HISTORY + TITLE);
    const { output } = await fixture.optimizeStructure(options);
    expect(readStreamText(output.catalog, 'Metadata')).toBe(`<x>${expectedXml}</x><?xpacket end="w"?>`);
  });

  it('stays unfiltered in PDF/A-1', async () => {
    setMetadata('<pdfaid:part>1</pdfaid:part>');
    const { output } = await fixture.optimizeStructure(SCREEN);
    expect([getPdfaPart(output), getEntry(getStream(output.catalog, 'Metadata')?.dict, 'Filter')]).toEqual([
      1,
      undefined,
    ]);
  });
});

describe('a PDF/X document', () => {
  const SOURCE_TABLE = 'AToB'.repeat(100);
  const outputTable = concatBytes([
    encodeLatin1('mft1\0\0\0\0\x03\x04\x21'),
    new Uint8Array(37 + 7 * 256 + 4 * 33 ** 3),
  ]);
  const profile = concatBytes([
    new Uint8Array(128),
    encodeUint32s([2]),
    encodeLatin1('A2B0'),
    encodeUint32s([156, SOURCE_TABLE.length]),
    encodeLatin1('B2A0'),
    encodeUint32s([156 + SOURCE_TABLE.length, outputTable.length]),
    encodeLatin1(SOURCE_TABLE),
    outputTable,
  ]);
  const readProfile = ({ catalog }: PDFDocument) =>
    readStreamText(getDictionaries(catalog, 'OutputIntents')[0], 'DestOutputProfile');

  beforeEach(() => {
    fixture.addPage('');
    fixture.setCatalogEntry('OutputIntents', [
      { S: 'GTS_PDFX', DestOutputProfile: fixture.addStream(profile, { N: 4 }) },
    ]);
    fixture.document.context.trailerInfo.Info = fixture.addObject({ GTS_PDFXVersion: PDFString.of('PDF/X-1:2001') });
    setMetadata('<pdfxid:GTS_PDFXVersion>PDF/X-1:2001</pdfxid:GTS_PDFXVersion>');
  });

  it('keeps its whole output profile for print', async () => {
    expect(readProfile((await fixture.optimizeStructure(PRINT)).output)).toHaveLength(profile.length);
  });

  it('is written without object streams while it claims PDF/X-1', async () => {
    expect(decodeLatin1((await fixture.optimizeStructure(PRINT)).outputBytes)).not.toContain('ObjStm');
  });

  it('keeps only the source table of its profile at full resolution for the screen', async () => {
    const reducedProfile = readProfile((await fixture.optimizeStructure(SCREEN)).output);
    expect(reducedProfile).toContain(SOURCE_TABLE);
    expect(reducedProfile).toHaveLength(profile.length - 4 * (33 ** 3 - 9 ** 3));
  });

  it('loses its claim for the screen', async () => {
    const { output } = await fixture.optimizeStructure(SCREEN);
    expect(claimsLegacyPdfx(output)).toBe(false);
    expect(readStreamText(output.catalog, 'Metadata')).not.toContain('PDF/X');
  });
});
