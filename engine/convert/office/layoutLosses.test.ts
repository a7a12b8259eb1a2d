import { createZip } from '@/testing/conversionFixtures';
import { hasLayoutLoss } from './layoutLosses';
import { OfficePackage } from './OfficePackage';

function formatEmbeddedFont(name: string) {
  return `<w:font w:name="${name}"><w:embedRegular r:id="r1"/></w:font>`;
}

function createPackage(path: string, xml: string) {
  return new OfficePackage(new Uint8Array(createZip({ [path]: xml })));
}

describe('hasLayoutLoss', () => {
  it.each([
    ['a font embedded in a Word document', 'word/fontTable.xml', formatEmbeddedFont('Lobster')],
    ['a font embedded in a presentation', 'ppt/presentation.xml', '<p:embeddedFont><p:font typeface="Lobster"/>'],
    ['a three-dimensional chart', 'ppt/charts/chart1.xml', '<c:pie3DChart></c:pie3DChart>'],
  ])('is true for %s', (_, path, xml) => {
    expect(hasLayoutLoss(createPackage(path, xml))).toBe(true);
  });

  it.each([
    ['an embedded font with a metric-compatible substitute', formatEmbeddedFont('Calibri')],
    ['an embedded bullet font', formatEmbeddedFont('Noto Sans Symbols')],
    ['a font that is named but not embedded', `<w:font w:name="Lobster"/>${formatEmbeddedFont('Arial')}`],
  ])('is false for %s', (_, xml) => {
    expect(hasLayoutLoss(createPackage('word/fontTable.xml', xml))).toBe(false);
  });
});
