import { MAX_IMAGE_PIXEL_COUNT } from '@/domain/limits';
import { processRanges } from '@/engine/codecs/kernels';
import { BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH, MARKERS, getSizeInBlocks, type JpegFrame } from './frame';
import { MAX_CODE_LENGTH } from './huffmanCode';
import { ProgressiveDecoder, readProgressiveBlocks } from './ProgressiveDecoder';
import { readJpegHeader, type DeclaredComponent } from './readHeader';
import { getScanOrder, type Band } from './scan';
import { ScanReader, createHuffmanTable, type HuffmanTable } from './ScanReader';
import { readSegments, readUint16, type Segment } from './segments';
import { ScanState, readSequentialBlocks } from './sequentialDecoder';

interface PendingComponent extends DeclaredComponent {
  blocks: BlockGrid;
  progressiveDecoder: ProgressiveDecoder | null;
  /** The table in force at the component's first scan. */
  quantizationSteps: Uint16Array | undefined;
  /** Nonzero for each coefficient whose last bit has been read. */
  completedIndexes: Uint8Array;
}

/** Every scan visits every block, so a small file with thousands of scans would take minutes. */
const MAX_SCAN_COUNT = 100;
const MAX_MCU_BLOCK_COUNT = 10;
const AC_TABLE_CLASS = 0x10;
const SEQUENTIAL_BAND: Band = { start: 0, end: BLOCK_LENGTH - 1, shift: 0, isRefinement: false };
const EMPTY_TABLE = createHuffmanTable(new Uint8Array(MAX_CODE_LENGTH), new Uint8Array());

class JpegReader {
  private readonly quantizationTables = new Map<number, Uint16Array>();
  private readonly huffmanTables = new Map<number, HuffmanTable>();
  private readonly components: PendingComponent[];
  private restartInterval = 0;
  private scanCount = 0;

  constructor(private readonly header: ReturnType<typeof readJpegHeader>) {
    this.components = header.components.map((component) => {
      const blocks = new BlockGrid(getSizeInBlocks(header, component));
      const progressiveDecoder = header.isProgressive ? new ProgressiveDecoder(blocks) : null;
      const completedIndexes = new Uint8Array(BLOCK_LENGTH);
      return { blocks, progressiveDecoder, quantizationSteps: undefined, completedIndexes, ...component };
    });
  }

  readSegment({ marker, body, getScanData }: Segment): void {
    if (marker === MARKERS.quantizationTable) this.readQuantizationTables(body);
    if (marker === MARKERS.huffmanTable) this.readHuffmanTables(body);
    if (marker === MARKERS.restartInterval) this.restartInterval = readUint16(body, 0);
    if (marker === MARKERS.startOfScan) this.readScan(body, new ScanReader(getScanData()));
  }

  finishFrame(): JpegFrame {
    const { width, height, hasJfifMarker, adobeTransform } = this.header;
    // Some encoders repeat an identifier, which works only while all components share one scan.
    const hasDistinctIds = new Set(this.components.map(({ id }) => id)).size === this.components.length;
    const components = this.components.map((component, index) => {
      const id = hasDistinctIds ? component.id : index + 1;
      const { horizontalSampling, verticalSampling, quantizationSteps, blocks } = component;
      if (!quantizationSteps || component.completedIndexes.includes(0)) {
        throw new Error(`JPEG component ${id} lacks a scan or a quantization table`);
      }
      component.progressiveDecoder?.finishBlocks();
      return { id, horizontalSampling, verticalSampling, quantizationSteps, blocks };
    });
    return { width, height, components, hasJfifMarker, adobeTransform };
  }

  private readQuantizationTables(body: Uint8Array): void {
    for (let offset = 0; offset < body.length;) {
      const selector = body[offset++];
      const isWide = selector >> 4 !== 0;
      const steps = new Uint16Array(BLOCK_LENGTH);
      for (let index = 0; index < BLOCK_LENGTH; index++, offset += isWide ? 2 : 1) {
        steps[index] = isWide ? readUint16(body, offset) : body[offset];
      }
      this.quantizationTables.set(selector & 15, steps);
    }
  }

  private readHuffmanTables(body: Uint8Array): void {
    for (let offset = 0; offset < body.length;) {
      const symbolOffset = offset + 1 + MAX_CODE_LENGTH;
      const codeCounts = body.subarray(offset + 1, symbolOffset);
      this.huffmanTables.set(body[offset], createHuffmanTable(codeCounts, body.subarray(symbolOffset)));
      offset = codeCounts.reduce((end, count) => end + count, symbolOffset);
    }
  }

  private readScan(body: Uint8Array, reader: ScanReader): void {
    if (++this.scanCount > MAX_SCAN_COUNT) throw new Error(`the JPEG has more than ${MAX_SCAN_COUNT} scans`);
    const [start, end, shifts] = body.subarray(1 + 2 * body[0]);
    const band = this.header.isProgressive
      ? { start, end, shift: shifts & 15, isRefinement: shifts > 15 }
      : SEQUENTIAL_BAND;
    if (!(band.end < BLOCK_LENGTH)) throw new Error(`JPEG band end ${band.end} is outside the block`);
    const components: PendingComponent[] = [];
    const states: ScanState[] = [];
    for (let index = 0; index < body[0]; index++) {
      const [id, tableIds] = body.subarray(1 + 2 * index);
      const component = this.components.find((other) => other.id === id && !components.includes(other));
      if (!component) throw new Error(`the JPEG scan names unknown component ${id}`);
      component.quantizationSteps ??= this.quantizationTables.get(component.quantizationTableId);
      if (band.shift === 0) component.completedIndexes.fill(1, band.start, band.end + 1);
      components.push(component);
      const dcTable = this.huffmanTables.get(tableIds >> 4) ?? EMPTY_TABLE;
      const acTable = this.huffmanTables.get(AC_TABLE_CLASS | (tableIds & 15)) ?? EMPTY_TABLE;
      states.push(new ScanState(dcTable, acTable));
    }
    this.readBlocks(reader, components, states, band);
  }

  private readBlocks(reader: ScanReader, components: PendingComponent[], states: ScanState[], band: Band): void {
    const { componentIndexes, blockIndexes } = getScanOrder(this.header, components);
    const intervalLength = this.restartInterval * componentIndexes.length || blockIndexes.length;
    const grids = components.map(({ blocks }) => blocks);
    const decoders = components.flatMap(({ progressiveDecoder }) => progressiveDecoder ?? []);
    for (let start = 0; start < blockIndexes.length; start += intervalLength) {
      for (const state of states) state.dcValue = state.emptyBlockCount = 0;
      const interval = blockIndexes.subarray(start, start + intervalLength);
      if (this.header.isProgressive) {
        processRanges(
          interval.length,
          readProgressiveBlocks,
          reader,
          componentIndexes,
          interval,
          states,
          decoders,
          band,
        );
      } else {
        processRanges(interval.length, readSequentialBlocks, reader, componentIndexes, interval, states, grids);
      }
      reader.finishInterval();
    }
  }
}

/** Decodes the entropy coding only. Throws on corrupt or truncated data, where a viewer would show part of it. */
export function readJpeg(bytes: Uint8Array): JpegFrame {
  const header = readJpegHeader(bytes);
  if (header.width * header.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new Error(`JPEG size ${header.width} x ${header.height} exceeds ${MAX_IMAGE_PIXEL_COUNT} pixels`);
  }
  const mcuBlockCount = header.components.reduce(
    (count, component) => count + component.horizontalSampling * component.verticalSampling,
    0,
  );
  if (header.components.length > 1 && mcuBlockCount > MAX_MCU_BLOCK_COUNT) {
    throw new Error(`JPEG sampling factors give ${mcuBlockCount} blocks per MCU, more than ${MAX_MCU_BLOCK_COUNT}`);
  }
  const reader = new JpegReader(header);
  for (const segment of readSegments(bytes)) reader.readSegment(segment);
  return reader.finishFrame();
}
