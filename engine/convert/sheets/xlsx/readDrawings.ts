import type { Element } from 'domhandler';
import type { PDFContext } from 'pdf-lib';
import type { Point, Size } from '@/domain/geometry';
import type { Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import { findDescendants, getChild, getNumberAttribute, getTextContent, readXmlEntry } from '@/engine/convert/xml';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { Relationships } from '@/engine/convert/Relationships';

/** `x` and `y` are in points from the top left of the cell. */
export interface CellPosition extends Point {
  rowIndex: number;
  columnIndex: number;
}

/** A picture, or the text of a shape, that floats over the cells. */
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
}

const EMUS_PER_POINT = 12_700;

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
  if (findDescendants(anchor, 'chart').length > 0) environment.context.omissions.add('charts');
  else if (!text || !getChild(anchor, 'sp')) environment.context.omissions.add('embeddedObjects');
  return text || null;
}

export async function readDrawings(path: string, environment: DrawingEnvironment): Promise<Drawing[]> {
  const relationships = new Relationships(environment.archive, path);
  const drawings: Drawing[] = [];
  for (const anchor of findDescendants(
    readXmlEntry(environment.archive, path),
    'twoCellAnchor',
    'oneCellAnchor',
    'absoluteAnchor',
  )) {
    if (getChild(anchor, 'clientData')?.attribs.fPrintsWithSheet === '0') continue;
    const content = await readContent(anchor, relationships, environment);
    const start = readPosition(getChild(anchor, 'from'));
    const { width, height } = readExtent(anchor);
    const endMarker = getChild(anchor, 'to');
    const end = endMarker ? readPosition(endMarker) : { ...start, x: start.x + width, y: start.y + height };
    if (content) drawings.push({ start, end, content });
  }
  return drawings;
}
