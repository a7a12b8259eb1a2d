import type { Element } from 'domhandler';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { InlineImage } from '@/engine/convert/layout/model';
import { EMUS_PER_POINT, parseLength } from '@/engine/convert/office/units';
import { findDescendants, getChild, getNumberAttribute } from '@/engine/convert/xml';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { isEnabled } from './properties';
import type { Story } from './Story';

/** a:srcRect gives its insets in thousandths of a percent. */
const CROP_UNITS = 100_000;
const VML_BEHIND_TEXT = /z-index:\s*-/;

function cropPicture(context: PDFContext, ref: PDFRef, sourceRect: Element | undefined): PDFRef {
  const insets = ['l', 't', 'r', 'b'].map((side) => (getNumberAttribute(sourceRect, side) ?? 0) / CROP_UNITS);
  const [left, top, right, bottom] = insets;
  const [width, height] = [1 - left - right, 1 - top - bottom];
  if (!insets.some(Boolean) || width <= 0 || height <= 0) return ref;
  const matrix = formatNumbers([1 / width, 0, 0, 1 / height, -left / width, -bottom / height], 6);
  const form = { Subtype: 'Form', BBox: [0, 0, 1, 1], Resources: { XObject: { Picture: ref } } };
  return context.register(context.stream(`${matrix} cm/Picture Do`, form));
}

function getVmlLength(style: string, name: string): number | undefined {
  return parseLength(new RegExp(`(?:^|;)\\s*${name}:([^;]+)`).exec(style)?.[1], 1);
}

/** Reads the picture of a w:drawing, w:pict or w:object. A picture behind the text, such as a watermark, is dropped. */
export function readPicture(element: Element, { part, wordDocument }: Story): InlineImage | undefined {
  const findFirst = (name: string): Element | undefined => findDescendants(element, name)[0];
  const { relationships } = part;
  // Of alternate pictures, the last is the fallback that every application reads.
  const blip = findDescendants(element, 'blip').at(-1);
  const path = relationships.getTarget(blip, 'embed') || relationships.getTarget(findFirst('imagedata'));
  const ref = wordDocument.pictures.get(path);
  const vmlStyle = findFirst('shape')?.attribs.style ?? '';
  const extent = findFirst('extent')?.attribs;
  const width = parseLength(extent?.cx, EMUS_PER_POINT) ?? getVmlLength(vmlStyle, 'width');
  const height = parseLength(extent?.cy, EMUS_PER_POINT) ?? getVmlLength(vmlStyle, 'height');
  const isBehindText = isEnabled(getChild(element, 'anchor')?.attribs.behindDoc) && findFirst('wrapNone');
  if (!ref || !width || !height || isBehindText || VML_BEHIND_TEXT.test(vmlStyle)) return undefined;
  const link = relationships.getTarget(findFirst('hlinkClick'));
  return { kind: 'image', ref: cropPicture(wordDocument.pdfContext, ref, findFirst('srcRect')), width, height, link };
}
