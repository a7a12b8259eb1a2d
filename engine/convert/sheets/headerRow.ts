/** Title rows above a header are this few. */
export const HEADER_SEARCH_ROW_COUNT = 12;
const MIN_FILLED_FRACTION = 0.6;
const NUMBER_TEXT = /^[-+−(]?\p{Sc}?\s?[-+−]?\d[\d.,'’\s]*(e[-+]?\d+)?[%\p{Sc})]?$/iu;

export function isNumberText(text: string): boolean {
  return NUMBER_TEXT.test(text);
}

/**
 * Takes the cell texts of the first rows. Returns the index of the first row that is nearly as full as the fullest,
 * or -1 if that row holds data: numbers other than years.
 */
export function findHeaderRowIndex(rows: string[][]): number {
  const filledRows = rows.map((texts) => texts.map((text) => text.trim()).filter(Boolean));
  const maxCount = Math.max(1, ...filledRows.map(({ length }) => length));
  const index = filledRows.findIndex(({ length }) => length >= maxCount * MIN_FILLED_FRACTION);
  return filledRows[index]?.some((text) => isNumberText(text) && !/^(19|20)\d\d$/.test(text)) ? -1 : index;
}
