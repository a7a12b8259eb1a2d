import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';
import { createFlateStream } from '@/engine/pdf/streams';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import { formatIndirectObject, formatObject } from './formatObject';

/** The three fields of a cross-reference stream entry (ISO 32000-2, table 18). */
export type EntryFields =
  | [type: 0, nextFreeNumber: number, generationNumber: number]
  | [type: 1, offset: number, generationNumber: number]
  | [type: 2, streamNumber: number, index: number];

/** Entries by object number. */
export type SectionEntries = Map<number, EntryFields>;

interface Subsection {
  firstNumber: number;
  rows: EntryFields[];
}

const PNG_UP_FILTER = 2;
const PNG_UP_PREDICTOR = 12;

function groupSubsections(entries: SectionEntries): Subsection[] {
  const subsections: Subsection[] = [];
  for (const [objectNumber, row] of [...entries].sort(([first], [second]) => first - second)) {
    const last = subsections.at(-1);
    if (last && last.firstNumber + last.rows.length === objectNumber) last.rows.push(row);
    else subsections.push({ firstNumber: objectNumber, rows: [row] });
  }
  return subsections;
}

function formatFileEnd(offset: number): Uint8Array {
  return encodeLatin1(`startxref\n${offset}\n%%EOF\n`);
}

/** Returns a cross-reference table that starts at `offset`, its trailer and the end of the file. */
export function formatTableSection(entries: SectionEntries, trailer: PDFDict, offset: number): Uint8Array[] {
  const formatRow = ([type, second, third]: EntryFields): string =>
    `${String(second).padStart(10, '0')} ${type === 0 ? '65535 f' : `${String(third).padStart(5, '0')} n`} \n`;
  const table = groupSubsections(entries)
    .map(({ firstNumber, rows }) => `${firstNumber} ${rows.length}\n${rows.map(formatRow).join('')}`)
    .join('');
  return [encodeLatin1(`xref\n${table}trailer\n${formatObject(trailer)}\n`), formatFileEnd(offset)];
}

function getFieldWidth(rows: EntryFields[], fieldIndex: number): number {
  const maxValue = rows.reduce((max, row) => Math.max(max, row[fieldIndex]), 0);
  return Math.ceil(maxValue.toString(16).length / 2);
}

function encodeRows(rows: EntryFields[], widths: number[], rowLength: number): Uint8Array {
  const data = new Uint8Array(rows.length * (rowLength + 1));
  const previousRow = new Uint8Array(rowLength);
  let position = 0;
  for (const row of rows) {
    data[position++] = PNG_UP_FILTER;
    let column = 0;
    widths.forEach((width, fieldIndex) => {
      for (let shift = 8 * (width - 1); shift >= 0; shift -= 8) {
        const byte = (row[fieldIndex] >>> shift) & 255;
        data[position++] = byte - previousRow[column];
        previousRow[column++] = byte;
      }
    });
  }
  return data;
}

/** Returns the cross-reference stream `ref`, which starts at `offset` and lists itself, and the end of the file. */
export function formatStreamSection(
  entries: SectionEntries,
  trailer: PDFDict,
  offset: number,
  ref: PDFRef,
): Uint8Array[] {
  const subsections = groupSubsections(new Map(entries).set(ref.objectNumber, [1, offset, 0]));
  const rows = subsections.flatMap((subsection) => subsection.rows);
  const widths = [1, getFieldWidth(rows, 1), getFieldWidth(rows, 2)];
  const rowLength = widths[0] + widths[1] + widths[2];
  const stream = createFlateStream(trailer, encodeRows(rows, widths, rowLength));
  const { context } = trailer;
  const ranges = subsections.flatMap((subsection) => [subsection.firstNumber, subsection.rows.length]);
  stream.dict.set(PDFName.Type, PDFName.of('XRef'));
  stream.dict.set(PDFName.of('W'), context.obj(widths));
  stream.dict.set(PDFName.of('Index'), context.obj(ranges));
  stream.dict.set(PDFName.of('DecodeParms'), context.obj({ Predictor: PNG_UP_PREDICTOR, Columns: rowLength }));
  return [...formatIndirectObject(ref, stream, null), formatFileEnd(offset)];
}
