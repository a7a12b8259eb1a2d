import { PDFStream, type PDFDict, type PDFDocument } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import { collectNodes, type ContentNode } from '@/engine/pdf/content/ContentNode';
import { decodeContent, listStreamValues } from '@/engine/pdf/content/contentStreams';
import { OperatorReader } from '@/engine/pdf/content/OperatorReader';
import { scanDocument } from '@/engine/pdf/content/scanDocument';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { getDictionary, getName, getNumber, getStream } from '@/engine/pdf/objects';
import { decodeLatin1 } from '@/engine/runtime/bytes';

/** The size is in pixels. */
export type EmbeddedImage = Size &
  (
    | { kind: 'object'; stream: PDFStream }
    /** `operators` runs from BI to EI, one character per byte. */
    | { kind: 'inline'; operators: string; colorSpaces: PDFDict | undefined }
  );

/** A mask can be finer than its image. */
function toEmbeddedImage(stream: PDFStream): EmbeddedImage {
  const layers = [stream, getStream(stream.dict, 'SMask'), getStream(stream.dict, 'Mask')];
  const [width, height] = ['Width', 'Height'].map((key) =>
    Math.max(...layers.map((layer) => getNumber(layer?.dict, key) ?? 0)),
  );
  return { kind: 'object', stream, width, height };
}

function listImageStreams({ isScanned, images, resources }: ContentNode, document: PDFDocument): PDFStream[] {
  if (isScanned) return images.map(({ imageRef }) => document.context.lookup(imageRef, PDFStream));
  return listStreamValues(getDictionary(resources, 'XObject')).filter(
    ({ dict }) => getName(dict, 'Subtype') === 'Image',
  );
}

function* listInlineImages({ streams, resources }: ContentNode): Generator<EmbeddedImage & { kind: 'inline' }> {
  const reader = new OperatorReader(decodeContent(streams));
  let start = 0;
  for (let operator = reader.readOperator(); operator !== null; operator = reader.readOperator()) {
    // The glyphs of a bitmap font are not pictures.
    if (operator === 'd0' || operator === 'd1') return;
    if (operator === 'BI') start = reader.operatorStart;
    if (operator !== 'ID') continue;
    const operators = decodeLatin1(reader.bytes, start, reader.operatorEnd);
    const [width, height] = [/\/W(?:idth)?\s+(\d+)/, /\/H(?:eight)?\s+(\d+)/].map((entry) =>
      Number(entry.exec(operators)?.[1]),
    );
    yield { kind: 'inline', operators, colorSpaces: getDictionary(resources, 'ColorSpace'), width, height };
  }
}

/** Returns each distinct image that the pages draw, in page order. A single row or column of pixels is a rule or a fill. */
export async function listImages(
  document: PDFDocument,
  pageIndexes: number[],
  signal: AbortSignal,
): Promise<EmbeddedImage[]> {
  deduplicateObjects(document);
  const { pages } = await scanDocument(document, signal);
  const nodes = pageIndexes.flatMap((pageIndex) => {
    const { node, appearances } = pages[pageIndex];
    return [...collectNodes([node, ...appearances.map((appearance) => appearance.node)])];
  });
  const images = new Map<PDFStream | string, EmbeddedImage>();
  for (const node of new Set(nodes)) {
    for (const stream of listImageStreams(node, document)) images.set(stream, toEmbeddedImage(stream));
    if (node.isScanned) for (const image of listInlineImages(node)) images.set(image.operators, image);
  }
  return [...images.values()].filter(({ width, height }) => width > 1 && height > 1);
}
