import { processRanges } from '@/engine/codecs/kernels';
import { concatBytes, encodeLatin1, getTotalLength } from '@/engine/runtime/bytes';
import type { BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH, MARKERS, type JpegFrame } from './frame';
import { selectAcBands, writeAcBand } from './progressiveEncoder';
import { getScanOrder, type Band } from './scan';
import { ScanWriter, type EncodedScan } from './ScanWriter';
import { MARKER_PREFIX, createSegment, encodeUint16 } from './segments';

const JFIF_BODY = [...encodeLatin1('JFIF\0'), 1, 1, 0, 0, 1, 0, 1, 0, 0];
const ADOBE_PREFIX = [...encodeLatin1('Adobe'), 0, 100, 0, 0, 0, 0];
/** By component: chroma has a table of its own. */
const DC_TABLE_IDS = [0, 1, 1, 0];
const DC_BAND: Band = { start: 0, end: 0, shift: 0, isRefinement: false };
const FULL_AC_BAND: Band = { start: 1, end: BLOCK_LENGTH - 1, shift: 0, isRefinement: false };
const DC_SAMPLE_BLOCK_COUNT = 2000;

function formatQuantizationTable(steps: Uint16Array, tableId: number): number[] {
  const isWide = steps.some((step) => step > 0xff);
  return isWide ? [0x10 | tableId, ...[...steps].flatMap(encodeUint16)] : [tableId, ...steps];
}

function createHeaderSegments({ width, height, components, hasJfifMarker, adobeTransform }: JpegFrame): Uint8Array[] {
  const tables = [...new Set(components.map(({ quantizationSteps }) => quantizationSteps))];
  const componentFields = components.flatMap(({ id, horizontalSampling, verticalSampling, quantizationSteps }) => [
    id,
    (horizontalSampling << 4) | verticalSampling,
    tables.indexOf(quantizationSteps),
  ]);
  const frameFields = [8, ...encodeUint16(height), ...encodeUint16(width), components.length, ...componentFields];
  return [
    ...(hasJfifMarker ? [createSegment(MARKERS.jfif, JFIF_BODY)] : []),
    ...(adobeTransform === null ? [] : [createSegment(MARKERS.adobe, [...ADOBE_PREFIX, adobeTransform])]),
    createSegment(MARKERS.quantizationTable, tables.flatMap(formatQuantizationTable)),
    createSegment(MARKERS.progressiveFrame, frameFields),
  ];
}

/** `selectors` has the identifier and the table byte of each component. */
function createScanSegments({ huffmanCodes, data }: EncodedScan, selectors: number[][], band: Band): Uint8Array[] {
  const tableClass = band.start === 0 ? 0 : 0x10;
  const shifts = (band.isRefinement ? (band.shift + 1) << 4 : 0) | band.shift;
  const tableFields = huffmanCodes.flatMap(({ definition }, tableId) => [tableClass | tableId, ...definition]);
  return [
    createSegment(MARKERS.huffmanTable, tableFields),
    createSegment(MARKERS.startOfScan, [selectors.length, ...selectors.flat(), band.start, band.end, shifts]),
    data,
  ];
}

function writeDcValues(
  start: number,
  end: number,
  writer: ScanWriter,
  componentIndexes: Uint8Array,
  blockIndexes: Int32Array,
  valuesByComponent: Int16Array[],
  previousValues: Int32Array,
): void {
  for (let position = start; position < end; position++) {
    const componentIndex = componentIndexes[position % componentIndexes.length];
    const values = valuesByComponent[componentIndex];
    const previousValue = previousValues[componentIndex];
    const isPadding = blockIndexes[position] === values.length - 1;
    const value = isPadding ? previousValue : values[blockIndexes[position]];
    writer.writeValue(value - previousValue, 0, DC_TABLE_IDS[componentIndex]);
    previousValues[componentIndex] = value;
  }
}

/** The components share one DC scan, because some decoders reject separate ones. */
function createDcSegments(writer: ScanWriter, frame: JpegFrame): Uint8Array[] {
  const { components } = frame;
  const dcValues = components.map(({ blocks }) => blocks.dcValues);
  const { componentIndexes, blockIndexes } = getScanOrder(frame, components);
  const previousValues = new Int32Array(components.length);
  processRanges(blockIndexes.length, writeDcValues, writer, componentIndexes, blockIndexes, dcValues, previousValues);
  const selectors = components.map(({ id }, index) => [id, DC_TABLE_IDS[index] << 4]);
  return createScanSegments(writer.finishScan(Math.min(2, components.length)), selectors, DC_BAND);
}

/** Writes a progressive JPEG with an optimal Huffman code for each scan. The coefficients are not changed. */
export function writeJpeg(frame: JpegFrame, optimizesScans = true): Uint8Array {
  const writer = new ScanWriter();
  const acSegments = frame.components.flatMap(({ id, blocks }) =>
    (optimizesScans ? selectAcBands(writer, blocks).bands : [FULL_AC_BAND]).flatMap((band) => {
      writeAcBand(writer, blocks, band);
      return createScanSegments(writer.finishScan(1), [[id, 0]], band);
    }),
  );
  return concatBytes([
    Uint8Array.of(MARKER_PREFIX, MARKERS.startOfImage),
    ...createHeaderSegments(frame),
    ...createDcSegments(writer, frame),
    ...acSegments,
    Uint8Array.of(MARKER_PREFIX, MARKERS.endOfImage),
  ]);
}

function estimateDcLength(writer: ScanWriter, blocks: BlockGrid): number {
  const { dcValues, blockCount } = blocks.sampleBlocks(Math.min(DC_SAMPLE_BLOCK_COUNT, blocks.blockCount));
  for (let index = 1; index < blockCount; index++) writer.writeValue(dcValues[index] - dcValues[index - 1], 0, 0);
  return writer.measureScan(blocks.blockCount / blockCount);
}

/** Estimates the length of `writeJpeg(frame)` from a sample of the blocks. */
export function estimateJpegLength(frame: JpegFrame): number {
  const writer = new ScanWriter();
  return frame.components.reduce(
    (total, { blocks }) => total + estimateDcLength(writer, blocks) + selectAcBands(writer, blocks).estimatedBytes,
    getTotalLength(createHeaderSegments(frame)),
  );
}
