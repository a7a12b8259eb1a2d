/** Zero-based and inclusive. */
export interface IndexRange {
  first: number;
  last: number;
}

export interface CellRange {
  rows: IndexRange;
  columns: IndexRange;
}

export const WHOLE_SHEET: CellRange = { rows: { first: 0, last: 1_048_575 }, columns: { first: 0, last: 16_383 } };

const REFERENCE = /^\$?([A-Z]{0,3})\$?(\d{0,7})$/;
const LETTER_COUNT = 26;

/** Parses "B3", "$B$3", "B" or "3". An index that the reference lacks is undefined. */
export function parseReference(reference: string): { rowIndex?: number; columnIndex?: number } {
  const [, letters = '', digits = ''] = REFERENCE.exec(reference) ?? [];
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * LETTER_COUNT + parseInt(letter, 36) - 9;
  return { rowIndex: digits ? Number(digits) - 1 : undefined, columnIndex: letters ? columnNumber - 1 : undefined };
}

/** Parses "A1:C9", "A1", "1:2" or "A:C", with or without a sheet name. */
export function parseRange(text: string): CellRange {
  const [start, end = start] = text
    .slice(text.lastIndexOf('!') + 1)
    .split(':')
    .map(parseReference);
  return {
    rows: { first: start.rowIndex ?? 0, last: end.rowIndex ?? WHOLE_SHEET.rows.last },
    columns: { first: start.columnIndex ?? 0, last: end.columnIndex ?? WHOLE_SHEET.columns.last },
  };
}

export function isWithin(index: number, { first, last }: IndexRange): boolean {
  return index >= first && index <= last;
}
