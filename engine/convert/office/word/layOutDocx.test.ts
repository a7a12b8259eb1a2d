import { convertFiles, readWords, repeatLines } from '@/testing/conversion';
import { readPageSizes } from '@/testing/navigationInspection';
import { PAGE_BREAK, createDocx, formatParagraph, formatRun } from '@/testing/officeFixtures';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

const PAGE_FIELD = `<w:r><w:fldChar w:fldCharType="begin"/></w:r><w:r><w:instrText> PAGE </w:instrText></w:r>
  <w:r><w:fldChar w:fldCharType="separate"/></w:r>${formatRun('99')}<w:r><w:fldChar w:fldCharType="end"/></w:r>`;
const FOOTNOTE_PARAGRAPH = `<w:p>${formatRun('Claim')}<w:r><w:footnoteReference w:id="2"/></w:r></w:p>`;
const FOOTNOTES = `<w:footnote w:id="2"><w:p><w:r><w:footnoteRef/></w:r>${formatRun(' Source')}</w:p></w:footnote>`;
const TWO_PAGES = formatParagraph('One') + PAGE_BREAK + formatParagraph('Two');

function convertBody(body: string, parts?: Record<string, string>) {
  return convertFiles({ 'report.docx': createDocx(body, { parts }) });
}

async function convertToWords(body: string, parts?: Record<string, string>) {
  return readWords((await convertBody(body, parts)).bytes);
}

function formatCell(content: string, cellProperties = '') {
  return `<w:tc><w:tcPr>${cellProperties}</w:tcPr>${content.startsWith('<') ? content : formatParagraph(content)}</w:tc>`;
}

/** Two columns of 100 points. */
function formatTable(rows: string[], tableProperties = '') {
  const grid = `<w:tblGrid>${'<w:gridCol w:w="2000"/>'.repeat(2)}</w:tblGrid>`;
  return `<w:tbl><w:tblPr>${tableProperties}</w:tblPr>${grid}<w:tr>${rows.join('</w:tr><w:tr>')}</w:tr></w:tbl>`;
}

describe('styles', () => {
  const formatStyle = (id: string, basedOn: string, properties = '') =>
    `<w:style w:type="paragraph" w:styleId="${id}"><w:basedOn w:val="${basedOn}"/><w:pPr>${properties}</w:pPr></w:style>`;
  const body = formatParagraph('Text', '<w:pStyle w:val="Child"/>');

  it('inherits from the base style', async () => {
    const styles = formatStyle('Base', '', '<w:ind w:left="2000"/>') + formatStyle('Child', 'Base');
    expect((await convertToWords(body, { styles })).Text.rect.x).toBeCloseTo(172, 0);
  });

  it('accepts styles that are based on each other', async () => {
    const styles = formatStyle('Base', 'Child') + formatStyle('Child', 'Base');
    expect((await convertBody(body, { styles })).text).toBe('Text');
  });
});

describe('lists', () => {
  const formatLevel = (index: number, format: string, text: string, fontName = 'Arial') =>
    `<w:lvl w:ilvl="${index}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/>
      <w:rPr><w:rFonts w:ascii="${fontName}"/></w:rPr></w:lvl>`;
  const levels = [
    formatLevel(0, 'upperRoman', '%1.'),
    formatLevel(1, 'lowerLetter', '%1.%2)'),
    formatLevel(2, 'bullet', '\uf0fc', 'Wingdings'),
  ];
  const numbering = `<w:abstractNum w:abstractNumId="0">${levels.join('')}</w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    <w:num w:numId="2"><w:abstractNumId w:val="0"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`;
  const formatItem = (level: number, listId = 1) =>
    formatParagraph('x', `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`);

  it('restarts a sublevel under each item', async () => {
    const { text } = await convertBody([0, 1, 1, 0, 1].map((level) => formatItem(level)).join(''), { numbering });
    expect(text).toBe('I. x I.a) x I.b) x II. x II.a) x');
  });

  it('restarts a list that overrides its start', async () => {
    const { text } = await convertBody([1, 1, 2, 2].map((listId) => formatItem(0, listId)).join(''), { numbering });
    expect(text).toBe('I. x II. x I. x II. x');
  });

  it('does not count an item that tracked changes delete', async () => {
    const deletedItem = '<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr><w:rPr><w:del/></w:rPr></w:pPr></w:p>';
    expect((await convertBody(deletedItem + formatItem(0), { numbering })).text).toBe('I. x');
  });

  it('draws a Wingdings bullet as its Unicode character', async () => {
    expect(await convertBody(formatItem(2), { numbering })).toMatchObject({ text: '✓ x', omissions: [] });
  });
});

describe('paragraphs', () => {
  it('shades the hanging first line', async () => {
    const { bytes } = await convertBody(
      formatParagraph('a', '<w:ind w:left="2000" w:hanging="2000"/><w:shd w:fill="00FF00"/>'),
    );
    expect(getPixel(await renderPdfPage(bytes, { widthPixels: 612 }), 100, 78)).toEqual([0, 255, 0]);
  });
});

describe('tabs', () => {
  it('fills the space before a right tab stop with its leader', async () => {
    const tabs = '<w:tabs><w:tab w:val="right" w:leader="dot" w:pos="4000"/></w:tabs>';
    expect((await convertBody(formatParagraph('Scope\t12', tabs))).text).toMatch(/^Scope ?\.{50,70}12$/);
  });

  it('aligns a positional tab with the right margin', async () => {
    const { rect } = (await convertToWords(`<w:p><w:r><w:ptab w:alignment="right"/></w:r>${formatRun('End')}</w:p>`))
      .End;
    expect(rect.x + rect.width).toBeCloseTo(540, 0);
  });
});

describe('tables', () => {
  it('keeps a cell in its column beside a vertically merged cell', async () => {
    const rows = [
      formatCell('Tall', '<w:vMerge w:val="restart"/>') + formatCell('Top'),
      formatCell('', '<w:vMerge/>') + formatCell('Tip'),
    ];
    const words = await convertToWords(formatTable(rows));
    expect(words.Tip.rect.x - words.Tall.rect.x).toBeCloseTo(100, 0);
  });

  it('shades only the first row from the table style', async () => {
    const styles = `<w:style w:type="table" w:styleId="Grid"><w:tblStylePr w:type="firstRow">
      <w:tcPr><w:shd w:val="clear" w:fill="00FF00"/></w:tcPr></w:tblStylePr></w:style>`;
    const table = formatTable([formatCell('a'), formatCell('b')], '<w:tblStyle w:val="Grid"/>');
    const bitmap = await renderPdfPage((await convertBody(table, { styles })).bytes, { widthPixels: 612 });
    expect([getPixel(bitmap, 140, 78), getPixel(bitmap, 140, 90)]).toEqual([
      [0, 255, 0],
      [255, 255, 255],
    ]);
  });

  it('repeats a header row on each page', async () => {
    const rows = [`<w:trPr><w:tblHeader/></w:trPr>${formatCell('Name')}`, ...repeatLines(80, () => formatCell('row'))];
    expect((await convertBody(formatTable(rows))).pageTexts[1]).toMatch(/^Name row/);
  });
});

describe('sections', () => {
  it('gives each section its page size', async () => {
    const body =
      formatParagraph('Wide', '<w:sectPr><w:pgSz w:w="16000" w:h="12000"/></w:sectPr>') + formatParagraph('Tall');
    expect(await readPageSizes((await convertBody(body)).bytes)).toEqual([
      { width: 800, height: 600 },
      { width: 612, height: 792 },
    ]);
  });

  it('computes page numbers in a footer', async () => {
    const footer = `<w:p>${PAGE_FIELD}${formatRun('/')}<w:fldSimple w:instr="NUMPAGES">${formatRun('99')}</w:fldSimple></w:p>`;
    const section =
      '<w:sectPr><w:footerReference w:type="default" r:id="footer"/><w:pgNumType w:fmt="lowerRoman" w:start="4"/></w:sectPr>';
    expect((await convertBody(TWO_PAGES + section, { footer })).pageTexts).toEqual(['One iv/2', 'Two v/2']);
  });

  it('leaves the default header off a title page', async () => {
    const section = '<w:sectPr><w:headerReference w:type="default" r:id="header"/><w:titlePg/></w:sectPr>';
    expect((await convertBody(TWO_PAGES + section, { header: formatParagraph('Head') })).pageTexts).toEqual([
      'One',
      'Two Head',
    ]);
  });

  it('moves the text below a header that is taller than the margin', async () => {
    const section = '<w:sectPr><w:headerReference w:type="default" r:id="header"/></w:sectPr>';
    const words = await convertToWords(TWO_PAGES + section, { header: '<w:p/>'.repeat(8) + formatParagraph('Head') });
    expect(words.One.rect.y - words.Head.rect.y).toBeGreaterThan(10);
  });
});

describe('footnotes', () => {
  const filler = repeatLines(80, (index) => formatParagraph(`line${index}`)).join('');

  it.each([
    ['a paragraph', FOOTNOTE_PARAGRAPH],
    ['a table', formatTable([formatCell(FOOTNOTE_PARAGRAPH)])],
  ])('puts the note of %s below the text of its page', async (_, content) => {
    const { Source: note, 1: _number, ...words } = await convertToWords(content + filler, { footnotes: FOOTNOTES });
    expect(note.rect.y).toBeGreaterThan(Math.max(...Object.values(words).map(({ rect }) => rect.y + rect.height)));
  });

  it('keeps every note when they fill more than a page', async () => {
    const { text } = await convertBody(formatTable(repeatLines(150, () => formatCell(FOOTNOTE_PARAGRAPH))), {
      footnotes: FOOTNOTES,
    });
    expect(text.match(/Source/g)).toHaveLength(150);
  });
});

describe('blank pages', () => {
  const SECTION_BREAK = '<w:p><w:pPr><w:sectPr/></w:pPr></w:p>';
  const convertSeparator = async (separator: string, lastProperties = '') =>
    (await convertBody(formatParagraph('One') + separator + formatParagraph('Two', lastProperties))).pageTexts;

  it.each([
    ['two page breaks', PAGE_BREAK + PAGE_BREAK],
    ['two section breaks', SECTION_BREAK + SECTION_BREAK],
  ])('keeps the page between %s', async (_, separator) => {
    expect(await convertSeparator(separator)).toEqual(['One', '', 'Two']);
  });

  it('adds no page between a page break and a paragraph that starts a page', async () => {
    expect(await convertSeparator(PAGE_BREAK, '<w:pageBreakBefore/>')).toEqual(['One', 'Two']);
  });

  it('drops a page onto which only empty paragraphs overflow', async () => {
    expect(await convertSeparator('<w:p/>'.repeat(70) + PAGE_BREAK)).toEqual(['One', 'Two']);
  });

  it('keeps a page that has only empty table rows', async () => {
    const table = formatTable(repeatLines(70, () => formatCell('<w:p/>')));
    expect((await convertBody(formatParagraph('Attendees') + table)).pageTexts).toEqual(['Attendees', '']);
  });
});

it('reports increasing progress in small steps through reading, layout and painting', async () => {
  const fractions = [0];
  await convertFiles(
    { 'report.docx': createDocx(formatParagraph('Text').repeat(1000)) },
    { onProgress: ({ completedCount, totalCount }) => fractions.push(completedCount / totalCount) },
  );
  const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
  expect(Math.min(...steps)).toBeGreaterThan(0);
  expect(Math.max(...steps)).toBeLessThan(0.05);
  expect(fractions.at(-1)).toBe(1);
});
