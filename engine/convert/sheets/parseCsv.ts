import Papa from 'papaparse';

/** In order of preference: commas also appear inside the numbers of files with the other delimiters. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 100;
/** Excel's way for a file to name its delimiter. */
const DELIMITER_LINE = /^"?sep=(.)"?[\r\n]+/i;

/** Counts the rows with the most frequent number of fields. Papa Parse's own guess fails below a title row. */
function countConsistentRows(sample: string, delimiter: string): number {
  const rowCounts = new Map<number, number>();
  for (const { length } of Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data) {
    if (length > 1) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCounts.values());
}

function findDelimiter(text: string): string {
  const rowCounts = DELIMITERS.map((delimiter) => countConsistentRows(text.slice(0, SAMPLE_LENGTH), delimiter));
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** Returns the rows that are not blank. Values stay text, exactly as written. */
export function parseCsv(source: string): string[][] {
  const text = source.replace(DELIMITER_LINE, '').replace(/\r\n?/g, '\n');
  const delimiter = DELIMITER_LINE.exec(source)?.[1] ?? findDelimiter(text);
  return Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' }).data;
}
