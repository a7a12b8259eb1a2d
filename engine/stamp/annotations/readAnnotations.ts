import { PDFDict } from 'pdf-lib';
import {
  invertMatrix,
  normalizeRotation,
  transformPoint,
  transformRect,
  uniteRects,
  type Point,
} from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Annotation, Highlight, TextBox } from '@/domain/stamp/annotations';
import { HIGHLIGHT_COLORS, formatHexColor } from '@/domain/stamp/colors';
import { getElements, getEntry, getName, getNumber, getNumbers, getText } from '@/engine/pdf/objects';
import { getBox, getPageGeometry, type PageGeometry } from '@/engine/pdf/pageGeometry';
import { ANNOTATION_NAME_PREFIX } from './annotationEntries';

type Identity = Pick<Annotation, 'id' | 'savedIndex'>;

/** Hidden, NoView, ReadOnly and Locked. */
const UNEDITABLE_FLAGS = 2 | 32 | 64 | 128;
const NUMBERS_PER_QUAD = 8;
const DEFAULT_APPEARANCE_PATTERN = /^\/Helv ([\d.]+) Tf ([\d.]+) ([\d.]+) ([\d.]+) rg$/;

function readQuads(dictionary: PDFDict, { displayToUserMatrix }: PageGeometry): Point[][] {
  const numbers = getNumbers(dictionary, 'QuadPoints') ?? [];
  const toDisplay = invertMatrix(displayToUserMatrix);
  return Array.from({ length: Math.floor(numbers.length / NUMBERS_PER_QUAD) }, (_, quadIndex) =>
    [0, 2, 4, 6]
      .map((offset) => quadIndex * NUMBERS_PER_QUAD + offset)
      .map((index) => transformPoint({ x: numbers[index], y: numbers[index + 1] }, toDisplay)),
  );
}

function readHighlight(dictionary: PDFDict, geometry: PageGeometry, identity: Identity): Highlight | null {
  const quads = readQuads(dictionary, geometry);
  if (quads.length === 0) return null;
  const [[start, end]] = quads;
  const quarterTurns = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
  const components = getNumbers(dictionary, 'C')?.map((component) => clampNumber(component, 0, 1));
  return {
    ...identity,
    kind: 'highlight',
    color: components?.length === 3 ? formatHexColor(components) : HIGHLIGHT_COLORS.yellow,
    rotation: normalizeRotation(quarterTurns * 90),
    rects: quads.map((points) => points.map((point) => ({ ...point, width: 0, height: 0 })).reduce(uniteRects)),
  };
}

/** A text box that another app made or restyled is not editable: drawing it anew would lose its border and rich text. */
function readTextBox(dictionary: PDFDict, geometry: PageGeometry, identity: Identity): TextBox | null {
  const isOwn = getText(dictionary, 'NM')?.startsWith(ANNOTATION_NAME_PREFIX) && !getEntry(dictionary, 'RC');
  const appearance = DEFAULT_APPEARANCE_PATTERN.exec(getText(dictionary, 'DA') ?? '');
  const box = getBox(dictionary, 'Rect');
  if (!isOwn || !appearance || !box) return null;
  const [fontSize, ...components] = appearance.slice(1).map(Number);
  return {
    ...identity,
    kind: 'textBox',
    text: getText(dictionary, 'Contents') ?? '',
    fontSize,
    color: formatHexColor(components),
    rotation: normalizeRotation(geometry.rotation - (getNumber(dictionary, 'Rotate') ?? 0)),
    rect: transformRect(box, invertMatrix(geometry.displayToUserMatrix)),
  };
}

function readAnnotation(dictionary: PDFDict, geometry: PageGeometry, identity: Identity): Annotation | null {
  if ((getNumber(dictionary, 'F') ?? 0) & UNEDITABLE_FLAGS) return null;
  const subtype = getName(dictionary, 'Subtype');
  if (subtype === 'Highlight') return readHighlight(dictionary, geometry, identity);
  return subtype === 'FreeText' ? readTextBox(dictionary, geometry, identity) : null;
}

/**
 * Returns the highlights and text boxes of `page` that can be edited, in points on the page as displayed.
 * An `id` counts only these, because removing a digital signature shifts the indexes of /Annots.
 */
export function readAnnotations(page: PDFDict): Annotation[] {
  const geometry = getPageGeometry(page);
  const annotations: Annotation[] = [];
  getElements(page, 'Annots').forEach((element, savedIndex) => {
    const identity = { id: `saved-${annotations.length}`, savedIndex };
    const annotation = element instanceof PDFDict && readAnnotation(element, geometry, identity);
    if (annotation) annotations.push(annotation);
  });
  return annotations;
}
