import { strToU8, zipSync } from 'fflate';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { drawBitmap } from './drawBitmap';

type Entries = Record<string, string | Uint8Array>;
/** An object is a number with the index of its cell format. */
type CellValue = string | number | null | { value: number; formatIndex: number };

interface SheetFixture {
  rows: CellValue[][];
  attributes?: string;
  /** XML before and after the sheetData element. */
  before?: string;
  after?: string;
}

const RELATIONSHIP_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SPREADSHEET_NAMESPACES = `xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_URL}"`;

export function createZip(entries: Entries) {
  const encodeEntry = (contents: string | Uint8Array) => (typeof contents === 'string' ? strToU8(contents) : contents);
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, contents]) => [name, new Uint8Array(encodeEntry(contents))]),
    ),
  );
}

export function createSolidPng(color: number[], size = { width: 40, height: 30 }) {
  return encodePng(drawBitmap(size, () => color));
}

export function createSolidJpeg(color: number[], size = { width: 40, height: 30 }) {
  return encodeJpeg(
    drawBitmap(size, () => color),
    { quality: 90 },
  );
}

/** Takes pairs of a type name and a target. The identifiers are r0, r1 and so on. */
export function formatRelationships(relationships: string[][]) {
  const elements = relationships.map(
    ([type, target], index) => `<Relationship Id="r${index}" Type="${RELATIONSHIP_URL}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function formatCell(cell: CellValue) {
  if (cell === null) return '<c/>';
  if (typeof cell === 'string') return cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'number' ? `<c><v>${cell}</v></c>` : `<c s="${cell.formatIndex}"><v>${cell.value}</v></c>`;
}

/** Cell format N + 1 has `numberFormats[N]`. A text that starts with "<c" is the XML of its cell. */
export function createWorkbook(
  sheets: SheetFixture[],
  { numberFormats = [] as string[], workbookXml = '', entries = {} as Entries } = {},
) {
  const sheetEntries = sheets.map(({ rows, before = '', after = '' }, index) => {
    const data = rows.map((row) => `<row>${row.map(formatCell).join('')}</row>`).join('');
    return [
      `xl/sheet${index}.xml`,
      `<worksheet ${SPREADSHEET_NAMESPACES}>${before}<sheetData>${data}</sheetData>${after}</worksheet>`,
    ];
  });
  const sheetList = sheets.map(
    ({ attributes = '' }, index) =>
      `<sheet name="Sheet ${index + 1}" sheetId="${index + 1}" r:id="r${index}" ${attributes}/>`,
  );
  const formatList = numberFormats.map((code, index) => `<numFmt numFmtId="${200 + index}" formatCode='${code}'/>`);
  const cellFormatList = numberFormats.map((_, index) => `<xf numFmtId="${200 + index}"/>`);
  return createZip({
    '_rels/.rels': formatRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${SPREADSHEET_NAMESPACES}><sheets>${sheetList.join('')}</sheets>${workbookXml}</workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships([
      ...sheets.map((_, index) => ['worksheet', `sheet${index}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet><numFmts>${formatList.join('')}</numFmts><cellXfs><xf/>${cellFormatList.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(sheetEntries),
    ...entries,
  });
}

/** Takes the body of each chapter by its title. Chapter N is "book/N.xhtml". */
export function createEpub(chapters: Record<string, string>, entries: Entries = {}) {
  const formatEach = (formatChapter: (index: number, title: string) => string) =>
    Object.keys(chapters)
      .map((title, index) => formatChapter(index, title))
      .join('');
  return createZip({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': '<container><rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>',
    'book/package.opf': `<package><metadata><dc:title>A Book</dc:title></metadata>
      <manifest><item id="nav" href="nav.xhtml" properties="nav"/>${formatEach((index) => `<item id="c${index}" href="${index}.xhtml"/>`)}</manifest>
      <spine>${formatEach((index) => `<itemref idref="c${index}"/>`)}</spine></package>`,
    'book/nav.xhtml': `<html><body><nav epub:type="toc"><ol>${formatEach((index, title) => `<li><a href="${index}.xhtml">${title}</a></li>`)}</ol></nav></body></html>`,
    ...Object.fromEntries(
      Object.values(chapters).map((body, index) => [
        `book/${index}.xhtml`,
        `<html><head><title/></head><body>${body}</body></html>`,
      ]),
    ),
    ...entries,
  });
}

/** Returns a file of each text format, by name, in which every paragraph or row is one of `lines`. */
export function createTextDocuments(lines: string[]) {
  const html = lines.map((line) => `<p>${line}</p>`).join('');
  const rtf = lines.join('\\par ').replace(/[^\0-\x7f]/g, (character) => `\\u${character.charCodeAt(0)}?`);
  return {
    'sample.txt': strToU8(lines.join('\n')),
    'sample.md': strToU8(lines.join('\n\n')),
    'sample.html': strToU8(html),
    'sample.rtf': strToU8(`{\\rtf1 ${rtf}}`),
    'sample.epub': createEpub({ Chapter: html }),
    'sample.csv': strToU8(lines.map((line, index) => `${index};${line}`).join('\n')),
    'sample.xlsx': createWorkbook([{ rows: lines.map((line, index) => [index, line]) }]),
  };
}
