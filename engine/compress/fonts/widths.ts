import { PDFArray, PDFName, PDFNumber, type PDFDict } from 'pdf-lib';
import { getElements } from '@/engine/pdf/objects';

/** Text extraction finds word breaks by the width of the space, even where none is shown. */
const USUAL_SPACE_CIDS = [1, 3, 32];

/** Returns undefined for a malformed array, and for one that gives a CID two widths, on which viewers disagree. */
function readWidths(cidFont: PDFDict, cids: number[]): Map<number, number> | undefined {
  const elements = getElements(cidFont, 'W');
  const isShown = new Set(cids);
  const widths = new Map<number, number>();
  for (let index = 0; index < elements.length;) {
    const [first, second] = [elements[index++], elements[index++]];
    if (!(first instanceof PDFNumber) || !(second instanceof PDFNumber || second instanceof PDFArray)) return undefined;
    const firstCid = first.asNumber();
    const rangeWidth = second instanceof PDFNumber ? elements[index++] : undefined;
    const count = second instanceof PDFNumber ? second.asNumber() - firstCid + 1 : second.size();
    const candidates = count < cids.length ? Array.from({ length: count }, (_, offset) => firstCid + offset) : cids;
    for (const cid of candidates.filter(
      (value) => isShown.has(value) && value >= firstCid && value < firstCid + count,
    )) {
      const width = second instanceof PDFArray ? second.lookup(cid - firstCid) : rangeWidth;
      if (!(width instanceof PDFNumber) || widths.has(cid)) return undefined;
      widths.set(cid, width.asNumber());
    }
  }
  return widths;
}

/** Reduces the /W array of `cidFont` to the widths of `shownCids`, if that shortens it. */
export function subsetCidWidths(cidFont: PDFDict, shownCids: number[]): void {
  const widths = readWidths(cidFont, [...new Set([...shownCids, ...USUAL_SPACE_CIDS])]);
  if (!widths) return;
  const runs: [firstCid: number, widths: number[]][] = [];
  for (const [cid, width] of [...widths].sort(([first], [second]) => first - second)) {
    const run = runs.at(-1);
    if (run && run[0] + run[1].length === cid) run[1].push(width);
    else runs.push([cid, [width]]);
  }
  const key = PDFName.of('W');
  const array = cidFont.context.obj(runs.flat());
  if (array.sizeInBytes() < (cidFont.lookup(key)?.sizeInBytes() ?? 0)) cidFont.set(key, array);
}
