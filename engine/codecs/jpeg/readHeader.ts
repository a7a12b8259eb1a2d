import { hasAsciiAt } from '@/engine/runtime/bytes';
import { MARKERS, type ComponentHeader, type JpegHeader } from './frame';
import { readSegments, readUint16 } from './segments';

export interface DeclaredComponent extends ComponentHeader {
  quantizationTableId: number;
}

const FRAME_MARKERS = [MARKERS.baselineFrame, MARKERS.extendedFrame, MARKERS.progressiveFrame];
const MAX_COMPONENT_COUNT = 4;
const MAX_SAMPLING = 4;
const ADOBE_TRANSFORM_OFFSET = 11;

function readComponents(body: Uint8Array): DeclaredComponent[] {
  const componentCount = body[5];
  if (!(componentCount >= 1 && componentCount <= MAX_COMPONENT_COUNT)) {
    throw new Error(`JPEG componentCount ${componentCount} is not between 1 and ${MAX_COMPONENT_COUNT}`);
  }
  return Array.from({ length: componentCount }, (_, index) => {
    const [id, sampling, quantizationTableId] = body.subarray(6 + 3 * index);
    const factors = [sampling >> 4, sampling & 15];
    if (factors.some((factor) => factor < 1 || factor > MAX_SAMPLING)) {
      throw new Error(`JPEG sampling factors ${factors.join(' x ')} are not between 1 and ${MAX_SAMPLING}`);
    }
    return { id, horizontalSampling: factors[0], verticalSampling: factors[1], quantizationTableId };
  });
}

/** Throws unless `bytes` starts an 8-bit, Huffman-coded DCT image: the kinds that PDF viewers support. */
export function readJpegHeader(bytes: Uint8Array): JpegHeader<DeclaredComponent> & { isProgressive: boolean } {
  let frame: { marker: number; body: Uint8Array } | undefined;
  let hasJfifMarker = false;
  let adobeTransform: number | null = null;
  for (const { marker, body } of readSegments(bytes)) {
    if (marker === MARKERS.startOfScan) break;
    if (FRAME_MARKERS.includes(marker)) frame = { marker, body };
    if (marker === MARKERS.jfif && hasAsciiAt(body, 'JFIF\0', 0)) hasJfifMarker = true;
    if (marker === MARKERS.adobe && hasAsciiAt(body, 'Adobe', 0)) adobeTransform = body[ADOBE_TRANSFORM_OFFSET] ?? null;
  }
  if (frame?.body[0] !== 8) throw new Error('the JPEG has no 8-bit, Huffman-coded DCT frame');
  const [height, width] = [readUint16(frame.body, 1), readUint16(frame.body, 3)];
  if (width * height === 0) throw new Error(`JPEG size ${width} x ${height} is empty`);
  const isProgressive = frame.marker === MARKERS.progressiveFrame;
  return { width, height, components: readComponents(frame.body), hasJfifMarker, adobeTransform, isProgressive };
}
