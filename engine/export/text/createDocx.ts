import {
  Document,
  HeadingLevel,
  LevelFormat,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
  type ILevelsOptions,
} from 'docx';
import type { Run } from './runs';
import type { TextBlock } from './structure';

interface NumberedList {
  reference: string;
  levels: ILevelsOptions[];
  depth: number;
  nextNumber: number;
}

const HEADING_LEVELS = [
  HeadingLevel.HEADING_1,
  HeadingLevel.HEADING_2,
  HeadingLevel.HEADING_3,
  HeadingLevel.HEADING_4,
  HeadingLevel.HEADING_5,
  HeadingLevel.HEADING_6,
];
const LIST_INDENT_TWIPS = 720;
/** The width between the default margins of an A4 page. */
const TABLE_WIDTH_TWIPS = 9026;
const DEFAULT_STYLE = { run: { font: 'Calibri', size: '11pt' }, paragraph: { spacing: { after: 140 } } } as const;

function createRuns(runs: Run[]): TextRun[] {
  return runs.map(
    ({ text, isBold, isItalic }) => new TextRun({ text, bold: isBold || undefined, italics: isItalic || undefined }),
  );
}

function createTable(rows: Run[][][]): Table {
  const createCell = (runs: Run[]): TableCell =>
    new TableCell({ children: [new Paragraph({ children: createRuns(runs), spacing: { after: 0 } })] });
  return new Table({
    rows: rows.map((row) => new TableRow({ children: row.map(createCell) })),
    width: { size: TABLE_WIDTH_TWIPS, type: WidthType.DXA },
    columnWidths: rows[0].map(() => Math.floor(TABLE_WIDTH_TWIPS / rows[0].length)),
  });
}

/** Word counts the items itself, so an item that continues no list starts a new one at its own number. */
function findList(lists: NumberedList[], number: number, depth: number): NumberedList {
  const latestList = lists.findLast((list) => list.depth === depth);
  if (latestList?.nextNumber === number) return latestList;
  const style = { paragraph: { indent: { left: LIST_INDENT_TWIPS * (depth + 1), hanging: LIST_INDENT_TWIPS / 2 } } };
  const levels = [{ level: 0, format: LevelFormat.DECIMAL, text: '%1.', start: number, style }];
  const list = { reference: `list${lists.length}`, levels, depth, nextNumber: number };
  lists.push(list);
  return list;
}

function createElements(block: TextBlock, lists: NumberedList[]): (Paragraph | Table)[] {
  // Without a paragraph after it, Word would join a table to the next one.
  if (block.kind === 'table') return [createTable(block.rows), new Paragraph({})];
  const children = createRuns(block.runs);
  if (block.kind === 'paragraph') return [new Paragraph({ children })];
  if (block.kind === 'heading') return [new Paragraph({ children, heading: HEADING_LEVELS[block.level - 1] })];
  if (block.number === undefined) return [new Paragraph({ children, bullet: { level: block.depth } })];
  const list = findList(lists, block.number, block.depth);
  list.nextNumber++;
  return [new Paragraph({ children, numbering: { reference: list.reference, level: 0 } })];
}

export async function createDocx(blocks: TextBlock[]): Promise<Uint8Array> {
  const lists: NumberedList[] = [];
  const children = blocks.flatMap((block) => createElements(block, lists));
  const wordDocument = new Document({
    creator: '',
    lastModifiedBy: '',
    styles: { default: { document: DEFAULT_STYLE } },
    numbering: { config: lists },
    sections: [{ children }],
  });
  return new Uint8Array(await Packer.toArrayBuffer(wordDocument));
}
