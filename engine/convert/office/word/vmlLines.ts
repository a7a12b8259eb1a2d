// @silurus/ooxml takes only the size of a VML line from its end points, and its position from the margins in its style.
import { parseLength } from '@/engine/convert/office/units';

/** A floating line whose style has no margin. A line in a group has no z-index, and is left alone. */
export const UNPLACED_LINE = /<v:line (?![^>]*margin-left)(?=[^>]*z-index)[^>]*>/;
const PIXELS_PER_POINT = 4 / 3;

function addMargins(tag: string): string {
  const [from, to] = ['from', 'to'].map((name) => new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1].split(',') ?? []);
  const [left, top] = [0, 1].map((axis) =>
    Math.min(...[from, to].map((point) => parseLength(point[axis], PIXELS_PER_POINT) ?? 0)),
  );
  // The library also measures from the edge of the page where the style names the text column, which is the default.
  const origin = /horizontal-relative:(?!text)/.test(tag) ? '' : ';mso-position-horizontal-relative:margin';
  return tag
    .replace('mso-position-horizontal-relative:text', '')
    .replace(/ style="[^"]*/, (style) => `${style};margin-left:${left}pt;margin-top:${top}pt${origin}`);
}

/** Returns `xml` with the position of each line repeated as margins. */
export function placeLines(xml: string): string {
  return xml.replace(new RegExp(UNPLACED_LINE, 'g'), addMargins);
}
