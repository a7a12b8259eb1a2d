// A wide table is first turned to landscape, then scaled down, then continued on further pages.
import { sumNumbers } from '@/engine/convert/layout/columnWidths';
import { getContentSize, type PageSetup } from '@/engine/convert/layout/model';

const MIN_PORTRAIT_SCALE = 0.75;
/** Keeps 11-point text above 5 points. */
export const MIN_SCALE = 0.5;
/** As a fraction of the band's width. */
const MAX_REPEATED_COLUMN_FRACTION = 0.2;

export function chooseOrientation(setup: PageSetup, tableWidth: number): PageSetup {
  const { width, height } = setup.size;
  const isTooWide = tableWidth * MIN_PORTRAIT_SCALE > getContentSize(setup).width;
  return isTooWide && height > width ? { ...setup, size: { width: height, height: width } } : setup;
}

/** Splits columns into bands that each fit the page at a legible scale. A narrow first column starts every band. */
export function splitIntoBands<Column extends { width: number }>(
  columns: Column[],
  setup: PageSetup,
  minScale = MIN_SCALE,
): Column[][] {
  const pageWidth = getContentSize(setup).width;
  if (sumNumbers(columns.map(({ width }) => width)) * minScale <= pageWidth) return [columns];
  const maxWidth = pageWidth / MIN_PORTRAIT_SCALE;
  const repeatedColumns = columns[0].width <= maxWidth * MAX_REPEATED_COLUMN_FRACTION ? [columns[0]] : [];
  const bands: Column[][] = [[]];
  let bandWidth = 0;
  for (const column of columns) {
    if (bandWidth > 0 && bandWidth + column.width > maxWidth) {
      bands.push([...repeatedColumns]);
      bandWidth = repeatedColumns[0]?.width ?? 0;
    }
    bands[bands.length - 1].push(column);
    bandWidth += column.width;
  }
  return bands;
}
