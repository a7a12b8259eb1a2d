import { PDFDict, type PDFDocument, type PDFRef } from 'pdf-lib';
import { getName, getStream } from '@/engine/pdf/objects';
import { decodeStream } from '@/engine/pdf/streams';
import { ContentFixture, type Entries } from '@/testing/contentFixtures';
import { installedAssets } from '@/testing/memoryHost';
import { computeMeanDifference, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { TYPE1_GLYPHS, assembleCharstring, createType1Program } from '@/testing/type1Fixtures';
import { DictionaryKey } from './cff/CffFont';
import { readCff } from './cff/readCff';
import { writeCff } from './cff/writeCff';
import { PROGRAM_KEYS } from './embeddedPrograms';
import { readCharacterMaps } from './truetype/cmap';
import { readGlyphs, writeGlyphs } from '@/engine/fonts/truetype/glyphs';
import { getTable, readTables, writeTables } from '@/engine/fonts/truetype/sfnt';

let arimo: Uint8Array;
let fixture: ContentFixture;

beforeAll(async () => {
  arimo = await installedAssets.loadAsset('Arimo-Regular.ttf');
});

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
});

function addDescriptor(key: string, program: Uint8Array, subtype?: string) {
  const stream = fixture.addStream(program, { Subtype: subtype });
  return fixture.addObject({ Type: 'FontDescriptor', FontName: 'Sample', Flags: 32, [key]: stream });
}

function addSimpleFont(subtype: string, descriptor: PDFRef, encoding: Entries[string] = 'WinAnsiEncoding') {
  const widths = { FirstChar: 0, LastChar: 255, Widths: new Array(256).fill(600) };
  const entries = { Type: 'Font', Subtype: subtype, BaseFont: 'Sample', FontDescriptor: descriptor };
  return fixture.addObject({ ...entries, ...widths, Encoding: encoding });
}

function addCompositeFont(subtype: string, descriptor: PDFRef) {
  const names = { Type: 'Font', BaseFont: 'Sample' };
  const widths = [1, [500, 600, 700, 800], 5, 3000, 650];
  const descendant = fixture.addObject({ ...names, Subtype: subtype, FontDescriptor: descriptor, W: widths });
  return fixture.addObject({ ...names, Subtype: 'Type0', Encoding: 'Identity-H', DescendantFonts: [descendant] });
}

const addTrueTypeFont = (program: Uint8Array, encoding?: Entries) =>
  addSimpleFont('TrueType', addDescriptor('FontFile2', program), encoding);
const addCidTrueTypeFont = (program: Uint8Array) =>
  addCompositeFont('CIDFontType2', addDescriptor('FontFile2', program));
const addType1Font = (program: Uint8Array) => addSimpleFont('Type1', addDescriptor('FontFile', program));

/** Adds a page that shows each string operand, in its font, on a line of its own. */
function addTextPage(...lines: [font: PDFRef, operand: string][]) {
  const content = lines.map(([, operand], index) => `/F${index} 40 Tf 0 50 Td ${operand} Tj`).join(' ');
  fixture.addPage(`BT ${content} ET`, { Font: Object.fromEntries(lines.map(([font], index) => [`F${index}`, font])) });
}

/** Returns a subset of Arimo in which the glyphs of `text` have the IDs from 1 on. */
function createRenumberedSubset(text: string) {
  const tables = readTables(arimo, ['head', 'hhea', 'maxp', 'loca', 'glyf', 'hmtx', 'cvt ', 'fpgm', 'prep']);
  const [{ glyphIds }] = readCharacterMaps(getTable(readTables(arimo, ['cmap']), 'cmap'));
  const sourceIds = [...text].map((character) => glyphIds.get(character.charCodeAt(0))!);
  writeGlyphs(tables, new Map([...readGlyphs(tables, sourceIds).values()].map((glyph, index) => [index + 1, glyph])));
  return writeTables(tables);
}

function listDescriptors({ context }: PDFDocument) {
  const dictionaries = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFDict ? object : []));
  return dictionaries.filter((dictionary) => getName(dictionary, 'Type') === 'FontDescriptor');
}

function listPrograms(document: PDFDocument) {
  const streams = listDescriptors(document).flatMap((descriptor) =>
    PROGRAM_KEYS.flatMap((key) => getStream(descriptor, key) ?? []),
  );
  return [...new Set(streams)].map((stream) => decodeStream(stream));
}

/** Asserts that the page has ink and that its pixels and text are unchanged. Returns the output's font programs. */
async function optimizeAndCompare() {
  const { inputBytes, outputBytes, output } = await fixture.optimizeStructure();
  const expectedPage = await renderPdfPage(inputBytes);
  expect(expectedPage.data.includes(0)).toBe(true);
  expect(computeMeanDifference(await renderPdfPage(outputBytes), expectedPage)).toBe(0);
  expect(await readPageTexts(outputBytes)).toEqual(await readPageTexts(inputBytes));
  return listPrograms(output);
}

describe('a TrueType program', () => {
  it('is reduced to the glyphs shown, with the components of accented letters', async () => {
    addTextPage([addTrueTypeFont(arimo), '(Caf\\351\\222s)']);
    const [program] = await optimizeAndCompare();
    expect(program.length).toBeLessThan(arimo.length / 10);
  });

  it('keeps a glyph that /Differences selects by a name outside the Latin set', async () => {
    addTextPage([addTrueTypeFont(arimo, { BaseEncoding: 'WinAnsiEncoding', Differences: [65, 'afii10024'] }), '(A)']);
    expect(await optimizeAndCompare()).toHaveLength(1);
  });

  it('keeps every glyph when its cmap lacks a shown code', async () => {
    addTextPage([addTrueTypeFont(arimo), '(a\\005)']);
    const [program] = await optimizeAndCompare();
    expect(readTables(program, ['loca'])).toEqual(readTables(new Uint8Array(arimo), ['loca']));
  });

  it('keeps the glyphs of both a simple and a composite font that share it', async () => {
    addTextPage([addTrueTypeFont(arimo), '(abc)'], [addCidTrueTypeFont(arimo), '<00300031>']);
    expect(await optimizeAndCompare()).toHaveLength(1);
  });

  it('is merged with a subset of the same name that has other glyphs at the same IDs', async () => {
    const fonts = ['68a', '86b'].map((text) => addCidTrueTypeFont(createRenumberedSubset(text)));
    addTextPage([fonts[0], '<000100020003>'], [fonts[1], '<000100020003>']);
    expect(await optimizeAndCompare()).toHaveLength(1);
  });

  it('is not merged with another typeface of the same name', async () => {
    const tinos = await installedAssets.loadAsset('Tinos-Regular.ttf');
    addTextPage([addTrueTypeFont(arimo), '(abc)'], [addTrueTypeFont(tinos), '(cde)']);
    expect(await optimizeAndCompare()).toHaveLength(2);
  });

  it('gets a subset tag', async () => {
    addTextPage([addTrueTypeFont(arimo), '(abc)']);
    const [descriptor] = listDescriptors((await fixture.optimizeStructure()).output);
    expect(getName(descriptor, 'FontName')).toMatch(/^[A-Z]{6}\+Sample$/);
  });
});

describe('a program stays whole', () => {
  const expectWholeProgram = async () => expect((await optimizeAndCompare())[0]).toHaveLength(arimo.length);

  it('when form fields can type with it', async () => {
    const font = addTrueTypeFont(arimo);
    addTextPage([font, '(abc)']);
    fixture.setCatalogEntry('AcroForm', { Fields: [], DR: { Font: { Typed: font } } });
    await expectWholeProgram();
  });

  it('when a malformed page may use it', async () => {
    fixture.addPage('BT /F 40 Tf (a) Tj bogus (b) Tj ET', { Font: { F: addTrueTypeFont(arimo) } });
    await expectWholeProgram();
  });

  it('when a form shows text in the font that the page selected', async () => {
    const form = fixture.addForm('BT (b) Tj ET', {});
    fixture.addPage('BT /F 40 Tf 0 50 Td (a) Tj ET /X Do', {
      Font: { F: addTrueTypeFont(arimo) },
      XObject: { X: form },
    });
    await expectWholeProgram();
  });

  it('in a PDF/A-1 document', async () => {
    addTextPage([addTrueTypeFont(arimo), '(abc)']);
    fixture.setCatalogEntry('Metadata', fixture.addStream('<pdfaid:part>1</pdfaid:part>', { Type: 'Metadata' }));
    await expectWholeProgram();
  });
});

describe('a Type 1 program', () => {
  it.each([
    ['lines', 'A'],
    ['curves', 'B'],
    ['flex', 'C'],
    ['hint replacement', 'D'],
    ['fractional numbers', 'E'],
  ])('becomes a CFF subset that draws %s identically', async (_, name) => {
    addTextPage([addType1Font(createType1Program()), `(${name})`]);
    const [program] = await optimizeAndCompare();
    expect(readCff(program).glyphKeys).toEqual(['.notdef', name]);
  });

  it('keeps the base and the accent of an accented glyph', async () => {
    addTextPage([addType1Font(createType1Program()), '(\\301)']);
    const [program] = await optimizeAndCompare();
    expect(readCff(program).glyphKeys).toEqual(['.notdef', 'A', 'acute', 'Aacute']);
  });

  it('is merged with another subset of its typeface', async () => {
    const { A, B, ...sharedGlyphs } = TYPE1_GLYPHS;
    const fonts = [{ A }, { B }].map((glyphs) =>
      addType1Font(createType1Program(Object.assign({}, sharedGlyphs, glyphs))),
    );
    addTextPage([fonts[0], '(AC)'], [fonts[1], '(BC)']);
    expect(await optimizeAndCompare()).toHaveLength(1);
  });

  it('is not merged with a program that draws the same glyph name differently', async () => {
    const otherProgram = createType1Program({ ...TYPE1_GLYPHS, A: TYPE1_GLYPHS.B });
    addTextPage([addType1Font(createType1Program()), '(A)'], [addType1Font(otherProgram), '(A)']);
    expect(await optimizeAndCompare()).toHaveLength(2);
  });

  it('is left as it is when truncated', async () => {
    const truncatedProgram = createType1Program().subarray(0, 700);
    addTextPage([addType1Font(truncatedProgram), '(A)']);
    expect(listPrograms((await fixture.optimizeStructure()).output)).toEqual([truncatedProgram]);
  });
});

it('reduces a CID-keyed CFF program to the CIDs shown', async () => {
  const createGlyph = (cid: number) => ({
    charstring: assembleCharstring(`0 HMoveTo ${100 + 9 * cid} ${700 - 7 * cid} HLineTo EndChar`),
    subfontIndex: 0,
  });
  const source = writeCff({
    name: 'Sample',
    topDictionary: new Map([[DictionaryKey.Ros, ['Adobe', 'Identity', 0]]]),
    subfonts: [{ fontDictionary: new Map(), privateDictionary: new Map([[DictionaryKey.StdVW, [80]]]) }],
    glyphs: new Map(Array.from({ length: 60 }, (_, cid) => [cid, createGlyph(cid)])),
    encoding: null,
  });
  addTextPage([addCompositeFont('CIDFontType0', addDescriptor('FontFile3', source, 'CIDFontType0C')), '<00030028>']);
  const [program] = await optimizeAndCompare();
  expect(readCff(program).glyphKeys).toEqual([0, 3, 40]);
});
