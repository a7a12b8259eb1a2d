import { convertFiles, readWords, repeatLines } from '@/testing/conversion';
import { createSolidPng, createWorkbook, formatRelationships } from '@/testing/conversionFixtures';
import { readBookmarks } from '@/testing/navigationInspection';
import { setUpOfficeEnvironment } from '@/testing/officeEnvironment';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

function convertWorkbook(...workbook: Parameters<typeof createWorkbook>) {
  return convertFiles({ 'a.xlsx': createWorkbook(...workbook) });
}

function defineName(name: string, range: string) {
  return `<definedNames><definedName name="_xlnm.${name}" localSheetId="0">'Sheet 1'!${range}</definedName></definedNames>`;
}

const CHART_FRAME =
  '<graphicFrame><a:graphic><a:graphicData><c:chart r:id="r1"/></a:graphicData></a:graphic></graphicFrame>';
const RED_PIE_CHART = `<chartSpace xmlns="http://schemas.openxmlformats.org/drawingml/2006/chart"
  xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main"><chart><plotArea><pieChart><varyColors val="0"/>
  <ser><idx val="0"/><spPr><a:solidFill><a:srgbClr val="FF0000"/></a:solidFill></spPr>
  <val><numLit><ptCount val="1"/><pt idx="0"><v>5</v></pt></numLit></val></ser></pieChart></plotArea></chart></chartSpace>`;

function convertDrawing(content: string, chart = '') {
  const entries = {
    'xl/_rels/sheet0.xml.rels': formatRelationships([['drawing', 'drawing.xml']]),
    'xl/drawing.xml': `<wsDr><oneCellAnchor><from><row>1</row></from><ext cx="1270000" cy="952500"/>${content}</oneCellAnchor></wsDr>`,
    'xl/_rels/drawing.xml.rels': formatRelationships([
      ['image', 'red.png'],
      ['chart', 'chart.xml'],
    ]),
    'xl/chart.xml': chart,
    'xl/red.png': createSolidPng([255, 0, 0]),
  };
  return convertWorkbook([{ rows: [['Title']], after: '<drawing r:id="r0"/>' }], { entries });
}

describe('values', () => {
  it.each([
    ['#,##0.00', 1234.5, '1,234.50'],
    ['0.0%', 0.256, '25.6%'],
    ['d mmm yyyy', 45351, '29 Feb 2024'],
    ['0;(0)', -5, '(5)'],
  ])('shows the format %s', async (numberFormat, value, expectedText) => {
    const { text } = await convertWorkbook([{ rows: [[{ value, formatIndex: 1 }]] }], {
      numberFormats: [numberFormat],
    });
    expect(text).toBe(expectedText);
  });

  it('counts dates from 1904 if the workbook does', async () => {
    const options = { numberFormats: ['yyyy-mm-dd'], workbookXml: '<workbookPr date1904="1"/>' };
    expect((await convertWorkbook([{ rows: [[{ value: 1, formatIndex: 1 }]] }], options)).text).toBe('1904-01-02');
  });

  it('reports a formula that has no saved result', async () => {
    expect((await convertWorkbook([{ rows: [[1, '<c><f>A1+1</f></c>']] }])).omissions).toEqual(['formulaResults']);
  });

  it('reports that cell comments are left out', async () => {
    const entries = { 'xl/_rels/sheet0.xml.rels': formatRelationships([['comments', 'comments1.xml']]) };
    expect((await convertWorkbook([{ rows: [[1]] }], { entries })).omissions).toEqual(['embeddedObjects']);
  });

  it('widens a column whose number does not fit', async () => {
    const before = '<cols><col min="1" max="1" width="2"/></cols>';
    expect((await convertWorkbook([{ rows: [[123456789, 'next']], before }])).text).toBe('123456789 next');
  });
});

describe('printed cells', () => {
  it('leaves out hidden columns and sheets', async () => {
    const before = '<cols><col min="2" max="2" hidden="1"/></cols>';
    const sheets = [
      { rows: [['shown', 'secret']], before },
      { rows: [['secret']], attributes: 'state="hidden"' },
    ];
    expect((await convertWorkbook(sheets)).text).toBe('shown');
  });

  it('keeps to the print area', async () => {
    const rows = [['in', 'out'], ['out']];
    expect((await convertWorkbook([{ rows }], { workbookXml: defineName('Print_Area', '$A$1:$A$1') })).text).toBe('in');
  });

  it('fits every column of a wide sheet on the page', async () => {
    const names = repeatLines(20, (index) => `col${index}`);
    expect(Object.keys(await readWords((await convertWorkbook([{ rows: [names] }])).bytes))).toEqual(names);
  });

  it('gives a merged cell the width of all its columns', async () => {
    const after = '<mergeCells><mergeCell ref="A1:C1"/></mergeCells>';
    const words = await readWords(
      (await convertWorkbook([{ rows: [['매출 summary table'], [1, 2, 3]], after }])).bytes,
    );
    expect(Object.keys(words)).toContain('매출');
    expect(words.table.rect.y).toBeCloseTo(words.summary.rect.y);
  });

  it('draws fills and borders', async () => {
    const styles = `<styleSheet><fills><fill><patternFill patternType="solid"><fgColor rgb="FFFFFF00"/></patternFill></fill></fills>
      <borders><border><left style="thick"><color indexed="12"/></left></border></borders><cellXfs><xf/></cellXfs></styleSheet>`;
    const page = await renderPdfPage(
      (await convertWorkbook([{ rows: [[1]] }], { entries: { 'xl/styles.xml': styles } })).bytes,
    );
    expect([getPixel(page, 50, 57), getPixel(page, 60, 57)]).toEqual([
      [0, 0, 255],
      [255, 255, 0],
    ]);
  });
});

describe('pages', () => {
  const listRows = repeatLines(60, (index) => `item${index}`).map((name) => [name, 1]);

  it('repeats the print titles', async () => {
    const rows = [['Report'], ['Name', 'Count'], ...listRows];
    const { pageTexts } = await convertWorkbook([{ rows }], { workbookXml: defineName('Print_Titles', '$1:$2') });
    expect(pageTexts[1]).toMatch(/^Report Name Count item/);
  });

  it('repeats the header of a list below title rows', async () => {
    const { pageTexts } = await convertWorkbook([{ rows: [['Report'], [], ['Name', 'Count'], ...listRows] }]);
    expect(pageTexts[1]).toMatch(/^Name Count item/);
  });

  it('prints the footer with its fields', async () => {
    const after = '<headerFooter><oddFooter>&amp;C&amp;"Arial,Bold"&amp;A: &amp;P of &amp;N</oddFooter></headerFooter>';
    expect((await convertWorkbook([{ rows: [['a']], after }])).text).toBe('a Sheet 1: 1 of 1');
  });

  it('bookmarks each sheet that has content', async () => {
    const { bytes } = await convertWorkbook([{ rows: [[1]] }, { rows: [] }, { rows: [[3]] }]);
    expect(await readBookmarks(bytes)).toEqual([
      ['Sheet 1', 0],
      ['Sheet 3', 1],
    ]);
  });
});

describe('drawings', () => {
  beforeAll(setUpOfficeEnvironment);

  it('draws a picture at its cell', async () => {
    const { bytes } = await convertDrawing('<pic><blipFill><a:blip r:embed="r0"/></blipFill></pic>');
    expect(getPixel(await renderPdfPage(bytes), 140, 130)).toEqual([255, 0, 0]);
  });

  it('draws a chart at its cell', async () => {
    const { bytes } = await convertDrawing(CHART_FRAME, RED_PIE_CHART);
    expect(getPixel(await renderPdfPage(bytes), 105, 110)).toEqual([255, 0, 0]);
  });

  it('reports a chart that has no saved values', async () => {
    expect((await convertDrawing(CHART_FRAME, '<chartSpace/>')).omissions).toEqual(['charts']);
  });
});
