import { PDFName, PDFStream, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import {
  invertMatrix,
  multiplyMatrices,
  normalizeRotation,
  transformPoint,
  transformRect,
  uniteRects,
  type Matrix,
  type Rect,
} from '@/domain/geometry';
import { HIGHLIGHT_OPACITY, type Annotation, type Highlight, type TextBox } from '@/domain/stamp/annotations';
import { parseHexColor } from '@/domain/stamp/colors';
import type { PageGeometry } from '@/engine/pdf/pageGeometry';
import { createTextString } from '@/engine/pdf/syntax/strings';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { getUprightRect } from '@/engine/pdfium/textLines';
import {
  createForm,
  formatColor,
  getFormToRectMatrix,
  roundNumbers,
  type StampForm,
  type StampTarget,
} from '@/engine/stamp/stampForm';
import { createTextBoxForm } from '@/engine/stamp/textBoxForm';

/** Starts the /NM of the annotations that this app creates. */
export const ANNOTATION_NAME_PREFIX = 'slimleaf-';

/** "Upright space" is display space turned about its origin until the annotation's text runs from left to right. */
function getUprightToUserMatrix({ rotation }: Annotation, { displayToUserMatrix }: PageGeometry): Matrix {
  const angle = (rotation * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)].map(Math.round);
  return multiplyMatrices([cosine, sine, -sine, cosine, 0, 0], displayToUserMatrix);
}

/** Turns the form to the text's direction, and returns the entries that show it. */
function placeAppearance(
  context: PDFContext,
  { formRef, rect }: StampForm,
  uprightToUser: Matrix,
): { Rect: number[]; AP: { N: PDFRef } } {
  const [a, b, c, d] = multiplyMatrices(getFormToRectMatrix(rect), uprightToUser);
  context.lookup(formRef, PDFStream).dict.set(PDFName.of('Matrix'), context.obj([a, b, c, d, 0, 0]));
  const { x, y, width, height } = transformRect(rect, uprightToUser);
  return { Rect: roundNumbers([x, y, x + width, y + height]), AP: { N: formRef } };
}

/** In the order that viewers expect, which is not the specification's: the top corners, then the bottom corners. */
function listQuadPoints({ x, y, width, height }: Rect, uprightToUser: Matrix): number[] {
  const corners = [y, y + height].flatMap((cornerY) => [x, x + width].map((cornerX) => ({ x: cornerX, y: cornerY })));
  return corners.map((corner) => transformPoint(corner, uprightToUser)).flatMap((point) => [point.x, point.y]);
}

function createHighlightForm(context: PDFContext, rects: Rect[], color: string): StampForm {
  const bounds = rects.reduce(uniteRects);
  const toForm = invertMatrix(getFormToRectMatrix(bounds));
  const paths = rects
    .map((rect) => transformRect(rect, toForm))
    .map(({ x, y, width, height }) => `${formatNumbers([x, y, width, height])} re\n`);
  const Resources = { ExtGState: { Blend: { BM: 'Multiply', ca: HIGHLIGHT_OPACITY } } };
  const operators = `/Blend gs ${formatColor(color)} rg\n${paths.join('')}f`;
  return { formRef: createForm(context, bounds, operators, { Resources }), rect: bounds };
}

function createHighlightEntries({ context }: StampTarget, highlight: Highlight, geometry: PageGeometry): PDFDict {
  const uprightToUser = getUprightToUserMatrix(highlight, geometry);
  const rects = highlight.rects.map((rect) => getUprightRect(rect, highlight.rotation));
  return context.obj({
    Subtype: 'Highlight',
    C: roundNumbers(parseHexColor(highlight.color)),
    CA: HIGHLIGHT_OPACITY,
    QuadPoints: roundNumbers(rects.flatMap((rect) => listQuadPoints(rect, uprightToUser))),
    ...placeAppearance(context, createHighlightForm(context, rects, highlight.color), uprightToUser),
  });
}

async function createTextBoxEntries(target: StampTarget, box: TextBox, geometry: PageGeometry): Promise<PDFDict> {
  const form = await createTextBoxForm(target, box, getUprightRect(box.rect, box.rotation));
  return target.context.obj({
    Subtype: 'FreeText',
    Contents: createTextString(box.text),
    // A viewer that edits the text draws it anew from these three entries.
    DA: createTextString(`/Helv ${box.fontSize} Tf ${formatColor(box.color)} rg`),
    BS: { W: 0 },
    Rotate: normalizeRotation(geometry.rotation - box.rotation),
    ...placeAppearance(target.context, form, getUprightToUserMatrix(box, geometry)),
  });
}

/** Returns the dictionary entries that describe and draw `annotation`, which is in display space. */
export async function createAnnotationEntries(
  target: StampTarget,
  annotation: Annotation,
  geometry: PageGeometry,
): Promise<PDFDict> {
  return annotation.kind === 'highlight'
    ? createHighlightEntries(target, annotation, geometry)
    : createTextBoxEntries(target, annotation, geometry);
}
