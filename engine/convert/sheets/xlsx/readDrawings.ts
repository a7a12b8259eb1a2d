import type { Element } from 'domhandler';
import type { PDFContext } from 'pdf-lib';
import type { Point, Size } from '@/domain/geometry';
import type { Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import { EMUS_PER_POINT } from '@/engine/convert/office/units';
import { findDescendants, getChild, getNumberAttribute, getTextContent, readXmlEntry } from '@/engine/convert/xml';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { Relationships } from '@/engine/convert/Relationships';
import { findAscii } from '@/engine/runtime/bytes';
import type { Chart } from './drawCharts';

/** `x` and `y` are in points from the top left of the cell. */
export interface CellPosition extends Point {
  rowIndex: number;
  columnIndex: number;
}

/** A picture, a chart or the text of a shape, that floats over the cells. */
export interface Drawing {
  start: CellPosition;
  end: CellPosition;
  content: ImageFrame | string;
}

export interface DrawingEnvironment {
  archive: Archive;
  pdfContext: PDFContext;
  context: ConversionContext;
  /** By path, so that a logo on every sheet is embedded once. */
  frames: Map<string, ImageFrame | null>;
  /** Collects the charts of all sheets, to be drawn together. */
  charts: Chart[];
}

/** Libraries that write workbooks often save a chart without the values that it shows. */
const CACHED_VALUE_TAG = 'pt idx=';

function readPosition(marker: Element | undefined): CellPosition {
  const [rowIndex, columnIndex, x, y] = ['row', 'col', 'colOff', 'rowOff'].map(
    (name) => Number(getTextContent(getChild(marker, name))) || 0,
  );
  return { rowIndex, columnIndex, x: x / EMUS_PER_POINT, y: y / EMUS_PER_POINT };
}

function readExtent(anchor: Element): Size {
  const [width, height] = ['cx', 'cy'].map(
    (name) => (getNumberAttribute(getChild(anchor, 'ext'), name) ?? 0) / EMUS_PER_POINT,
  );
  return { width, height };
}

async function embedPicture(
  path: string,
  { archive, pdfContext, context, frames }: DrawingEnvironment,
): Promise<ImageFrame | null> {
  if (!frames.has(path)) {
    const bytes = archive.readEntry(path);
    if (!bytes) context.omissions.add('externalResources');
    frames.set(path, bytes && (await embedDocumentImage(pdfContext, bytes, context)));
  }
  return frames.get(path) ?? null;
}

function reserveChart(
  path: string,
  size: Size,
  { archive, pdfContext, context, charts }: DrawingEnvironment,
): ImageFrame | null {
  const xml = archive.readEntry(path);
  if (!xml || findAscii(xml, CACHED_VALUE_TAG) < 0 || size.width <= 0 || size.height <= 0) {
    context.omissions.add('charts');
    return null;
  }
  const frame = { ...size, ref: pdfContext.nextRef(), dpi: null };
  charts.push({ ...frame, xml });
  return frame;
}

async function readContent(
  anchor: Element,
  relationships: Relationships,
  environment: DrawingEnvironment,
): Promise<Drawing['content'] | null> {
  const picture = getChild(anchor, 'pic', 'blipFill', 'blip');
  if (picture) return embedPicture(relationships.getTarget(picture, 'embed'), environment);
  const text = findDescendants(anchor, 'p')
    .map((paragraph) => findDescendants(paragraph, 't').map(getTextContent).join(''))
    .join('\n')
    .trim();
  if (!text || !getChild(anchor, 'sp')) environment.context.omissions.add('embeddedObjects');
  return text || null;
}

export async function readDrawings(
  path: string,
  environment: DrawingEnvironment,
  measureRange: (start: CellPosition, end: CellPosition) => Size,
): Promise<Drawing[]> {
  const relationships = new Relationships(environment.archive, path);
  const drawings: Drawing[] = [];
  for (const anchor of findDescendants(
    readXmlEntry(environment.archive, path),
    'twoCellAnchor',
    'oneCellAnchor',
    'absoluteAnchor',
  )) {
    if (getChild(anchor, 'clientData')?.attribs.fPrintsWithSheet === '0') continue;
    const start = readPosition(getChild(anchor, 'from'));
    const { width, height } = readExtent(anchor);
    const endMarker = getChild(anchor, 'to');
    const end = endMarker ? readPosition(endMarker) : { ...start, x: start.x + width, y: start.y + height };
    const chart = getChild(anchor, 'graphicFrame', 'graphic', 'graphicData', 'chart');
    const content = chart
      ? reserveChart(relationships.getTarget(chart), measureRange(start, end), environment)
      : await readContent(anchor, relationships, environment);
    if (content) drawings.push({ start, end, content });
  }
  return drawings;
}
