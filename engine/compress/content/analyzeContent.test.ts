import type { PDFRef } from 'pdf-lib';
import { ContentFixture, type Entries } from '@/testing/contentFixtures';
import { analyzeContent } from './analyzeContent';

let fixture: ContentFixture;
let image: PDFRef;
let imageResources: Entries;

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
  image = fixture.addImage();
  imageResources = { XObject: { I: image } };
});

const drawImage = (width: number, height: number) => `q ${width} 0 0 ${height} 0 0 cm /I Do Q`;
const getUsage = async () => (await analyzeContent(fixture.document)).images.get(image);

describe('the drawn size', () => {
  it('is the largest on any page', async () => {
    for (const content of [drawImage(10, 20), '', drawImage(30, 60)]) fixture.addPage(content, imageResources);
    expect(await getUsage()).toMatchObject({ drawnSize: { width: 30, height: 60 }, pageIndexes: [0, 2] });
  });

  it('is measured along the axes of a rotated image', async () => {
    fixture.addPage('0 30 -60 0 100 0 cm /I Do', imageResources);
    expect((await getUsage())?.drawnSize).toEqual({ width: 30, height: 60 });
  });

  it('includes nested forms and UserUnit', async () => {
    const inner = fixture.addForm(drawImage(1, 2), imageResources, { Matrix: [2, 0, 0, 2, 0, 0] });
    const outer = fixture.addForm('3 0 0 3 0 0 cm /X Do', { XObject: { X: inner } });
    fixture.addPage('/X Do', { XObject: { X: outer } }, { UserUnit: 5 });
    expect((await getUsage())?.drawnSize).toEqual({ width: 30, height: 60 });
  });

  it('follows the matrix of a pattern, not the current one', async () => {
    const pattern = fixture.addStream(drawImage(10, 20), {
      PatternType: 1,
      Matrix: [3, 0, 0, 3, 0, 0],
      Resources: imageResources,
    });
    fixture.addPage('9 0 0 9 0 0 cm /Pattern cs /P scn 0 0 9 9 re f', { Pattern: { P: pattern } });
    expect((await getUsage())?.drawnSize).toEqual({ width: 30, height: 60 });
  });

  it('scales an appearance to the rectangle of its annotation', async () => {
    const appearance = fixture.addForm(drawImage(200, 200), imageResources);
    fixture.addPage('', {}, { Annots: [{ Subtype: 'Stamp', Rect: [10, 10, 40, 70], AP: { N: appearance } }] });
    expect((await getUsage())?.drawnSize).toEqual({ width: 30, height: 60 });
  });

  it('starts each Type 3 glyph from the font matrix', async () => {
    const glyphs = {
      a: fixture.addStream('1 0 d0 .1 0 0 .1 0 0 cm'),
      b: fixture.addStream(`1 0 d0 ${drawImage(2, 4)}`),
    };
    const font = { Subtype: 'Type3', FontMatrix: [0.5, 0, 0, 0.5, 0, 0], CharProcs: glyphs, Resources: imageResources };
    fixture.addPage('BT /F 10 Tf 3 0 0 3 0 0 Tm (b) Tj ET', { Font: { F: font } });
    expect((await getUsage())?.drawnSize).toEqual({ width: 30, height: 60 });
  });
});

describe('the visible region', () => {
  it.each([
    ['ends at the page box', drawImage(400, 800), { x: 0, y: 0, width: 0.5, height: 0.25 }],
    ['ends at the clip', `32 0 32 64 re W n ${drawImage(128, 128)}`, { x: 0.25, y: 0, width: 0.25, height: 0.5 }],
    [
      'ignores a clip that was restored',
      `q 0 0 1 1 re W n Q ${drawImage(64, 64)}`,
      { x: 0, y: 0, width: 1, height: 1 },
    ],
    ['is null off the page', `1 0 0 1 300 0 cm ${drawImage(64, 64)}`, null],
  ])('%s', async (_, content, expectedRegion) => {
    fixture.addPage(content, imageResources);
    expect((await getUsage())?.visibleRegion).toEqual(expectedRegion);
  });
});

describe('solePageSize', () => {
  it('is set when the page shows nothing else', async () => {
    fixture.addPage(drawImage(9, 9), imageResources);
    expect((await getUsage())?.solePageSize).toEqual({ width: 200, height: 200 });
  });

  it('is null when the page also paints a path', async () => {
    fixture.addPage(`${drawImage(9, 9)} 0 0 5 5 re f`, imageResources);
    expect((await getUsage())?.solePageSize).toBeNull();
  });
});

describe('the colour space', () => {
  it('is fixed in a soft mask', async () => {
    const mask = { S: 'Luminosity', G: fixture.addForm(drawImage(9, 9), imageResources) };
    fixture.addPage('/S gs', { ExtGState: { S: { SMask: mask } } });
    expect((await getUsage())?.isColorSpaceFixed).toBe(true);
  });

  it.each([
    ['is fixed under a blend mode', '/S gs /I Do', true],
    ['is free after the blend mode is restored', 'q /S gs Q /I Do', false],
  ])('%s', async (_, content, isFixed) => {
    fixture.addPage(content, { ...imageResources, ExtGState: { S: { BM: 'Multiply' } } });
    expect((await getUsage())?.isColorSpaceFixed).toBe(isFixed);
  });
});

describe('an image that one page draws is still unknown', () => {
  beforeEach(() => {
    fixture.addPage(drawImage(9, 9), imageResources);
  });

  it('when a truncated page lists it', async () => {
    fixture.addPage('BT (unterminated', imageResources);
    expect(await getUsage()).toBeUndefined();
  });

  it('when a page template lists it', async () => {
    fixture.setCatalogEntry('Names', { Templates: { Names: [{ Resources: imageResources }] } });
    expect(await getUsage()).toBeUndefined();
  });

  it('when a form that draws it draws itself', async () => {
    fixture.addPage('/X Do', { XObject: { I: image, X: fixture.addForm('/I Do /X Do') } });
    expect(await getUsage()).toBeUndefined();
  });

  it('when nested forms draw it exponentially often', async () => {
    let form = fixture.addForm('/I Do', imageResources);
    for (let depth = 0; depth < 60; depth++) form = fixture.addForm('/X Do /X Do', { XObject: { X: form } });
    fixture.addPage('/X Do', { XObject: { X: form } });
    expect(await getUsage()).toBeUndefined();
  });
});
