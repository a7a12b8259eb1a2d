import type { Element } from 'domhandler';
import { createDocumentError } from '@/engine/convert/converter';
import { getChild, getChildren, getTextContent, readXmlEntry } from '@/engine/convert/xml';
import { WHOLE_SHEET, parseRange, type CellRange, type IndexRange } from './cellRange';
import { readRichText, type RichText, type Workbook } from './cellValues';
import { drawCharts } from './drawCharts';
import type { DrawingEnvironment } from './readDrawings';
import { readWorksheet, type Worksheet } from './readWorksheet';
import { Relationships } from '@/engine/convert/Relationships';
import { StyleSheet, isTrue } from './StyleSheet';

export interface Sheet extends Worksheet {
  name: string;
  printAreas: CellRange[];
  /** The rows that the author chose to repeat on each page. */
  titleRows: IndexRange | undefined;
}

const SHEET_RANGE = /!\$?[A-Z\d][$A-Z\d:]*(?=,|$)/g;

function readDefinedRanges(root: Element, name: string, sheetIndex: number): CellRange[] {
  const definition = getChildren(getChild(root, 'definedNames')).find(
    ({ attribs }) => attribs.name === name && attribs.localSheetId === `${sheetIndex}`,
  );
  // A name that is defined by a formula, such as OFFSET, is not evaluated.
  const text = getTextContent(definition).trim();
  return text.endsWith(')') ? [] : (text.match(SHEET_RANGE) ?? []).map(parseRange);
}

/** Returns the sheets that are not hidden. */
export async function readWorkbook(environment: DrawingEnvironment): Promise<{ sheets: Sheet[]; styles: StyleSheet }> {
  const { archive, charts, pdfContext, context } = environment;
  const path = new Relationships(archive, '').findTargetByType('officeDocument');
  const root = readXmlEntry(archive, path);
  if (root?.name !== 'workbook') throw createDocumentError('the workbook part is missing');

  const relationships = new Relationships(archive, path);
  const [styleSheet, theme] = ['styles', 'theme'].map((type) =>
    readXmlEntry(archive, relationships.findTargetByType(type)),
  );
  const styles = new StyleSheet(styleSheet, theme);
  const sharedStrings: RichText[] = [];
  const addString = (item: Element): number => sharedStrings.push(readRichText(item, styles));
  readXmlEntry(archive, relationships.findTargetByType('sharedStrings'), new Map([['si', addString]]));
  const workbook: Workbook = {
    styles,
    sharedStrings,
    epoch1904: isTrue(getChild(root, 'workbookPr')?.attribs.date1904),
  };

  const sheets: Sheet[] = [];
  for (const [sheetIndex, element] of getChildren(getChild(root, 'sheets')).entries()) {
    if ((element.attribs.state ?? 'visible') !== 'visible') continue;
    const printAreas = readDefinedRanges(root, '_xlnm.Print_Area', sheetIndex);
    const titles = readDefinedRanges(root, '_xlnm.Print_Titles', sheetIndex);
    sheets.push({
      ...(await readWorksheet(relationships.getTarget(element), workbook, environment)),
      name: element.attribs.name ?? '',
      printAreas: printAreas.length > 0 ? printAreas : [WHOLE_SHEET],
      titleRows: titles.find(({ rows }) => rows.last < WHOLE_SHEET.rows.last)?.rows,
    });
  }
  await drawCharts(charts, archive.readEntry(relationships.findTargetByType('theme')), pdfContext, context);
  return { sheets, styles };
}
