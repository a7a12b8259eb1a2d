import { concatBytes } from '@/engine/runtime/bytes';
import { BLOCK_LENGTH, MARKERS, type JpegFrame } from './frame';
import { SYMBOL_COUNT, createHuffmanCode } from './huffmanCode';

const MAX_EMPTY_RUN = 0x7fff;
const JFIF_HEADER = [0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0];

function createSegment(marker: number, body: number[]): Uint8Array {
  return Uint8Array.from([0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff, ...body]);
}

class ScanWriter {
  private tokens = new Int32Array(1 << 14);
  private count = 0;
  private readonly frequencies = new Uint32Array(SYMBOL_COUNT);

  addSymbol(symbol: number, bitCount: number, bits: number): void {
    if (this.count === this.tokens.length) {
      const tokens = new Int32Array(2 * this.count);
      tokens.set(this.tokens);
      this.tokens = tokens;
    }
    this.frequencies[symbol]++;
    this.tokens[this.count++] = ((bits & ((1 << bitCount) - 1)) << 12) | (bitCount << 8) | symbol;
  }

  addValue(run: number, value: number): void {
    const bitCount = 32 - Math.clz32(Math.abs(value));
    this.addSymbol((run << 4) | bitCount, bitCount, value + (value >> 31));
  }

  addEmptyRun(blockCount: number): void {
    const bitCount = 31 - Math.clz32(blockCount);
    if (blockCount > 0) this.addSymbol(bitCount << 4, bitCount, blockCount);
  }

  finishScan(componentId: number, start: number, end: number): Uint8Array[] {
    const { definition, codes, lengths } = createHuffmanCode(this.frequencies);
    const bytes = new Uint8Array(8 * this.count + 2);
    let [length, buffer, bufferBits] = [0, 0, 0];
    const writeBits = (bits: number, bitCount: number): void => {
      buffer = (buffer << bitCount) | bits;
      for (bufferBits += bitCount; bufferBits >= 8; bufferBits -= 8) {
        bytes[length] = buffer >> (bufferBits - 8);
        length += bytes[length] === 0xff ? 2 : 1;
      }
    };
    for (let index = 0; index < this.count; index++) {
      const token = this.tokens[index];
      writeBits(codes[token & 0xff], lengths[token & 0xff]);
      writeBits(token >> 12, (token >> 8) & 15);
    }
    writeBits(0x7f, 7);
    return [
      createSegment(MARKERS.huffmanTable, [start === 0 ? 0 : 0x10, ...definition]),
      createSegment(MARKERS.startOfScan, [1, componentId, 0, start, end, 0]),
      bytes.subarray(0, length),
    ];
  }
}

function writeDcScan(coefficients: Int16Array, componentId: number): Uint8Array[] {
  const writer = new ScanWriter();
  for (let offset = 0, previous = 0; offset < coefficients.length; offset += BLOCK_LENGTH) {
    writer.addValue(0, coefficients[offset] - previous);
    previous = coefficients[offset];
  }
  return writer.finishScan(componentId, 0, 0);
}

function writeAcScan(coefficients: Int16Array, componentId: number, start: number, end: number): Uint8Array[] {
  const writer = new ScanWriter();
  let emptyRun = 0;
  for (let offset = 0; offset < coefficients.length; offset += BLOCK_LENGTH) {
    let run = 0;
    for (let index = offset + start; index <= offset + end; index++, run++) {
      if (coefficients[index] === 0) continue;
      writer.addEmptyRun(emptyRun);
      emptyRun = 0;
      for (; run > 15; run -= 16) writer.addValue(15, 0);
      writer.addValue(run, coefficients[index]);
      run = -1;
    }
    if (run > 0 && ++emptyRun === MAX_EMPTY_RUN) {
      writer.addEmptyRun(emptyRun);
      emptyRun = 0;
    }
  }
  writer.addEmptyRun(emptyRun);
  return writer.finishScan(componentId, start, end);
}

/** Writes a progressive JPEG with an optimal Huffman code for each scan. */
export function writeJpeg({ width, height, components }: JpegFrame): Uint8Array {
  const frameHeader = [8, height >> 8, height & 0xff, width >> 8, width & 0xff, components.length];
  components.forEach(({ horizontalSampling, verticalSampling }, index) =>
    frameHeader.push(index + 1, (horizontalSampling << 4) | verticalSampling, index),
  );
  return concatBytes([
    Uint8Array.of(0xff, MARKERS.startOfImage),
    createSegment(MARKERS.jfif, JFIF_HEADER),
    createSegment(
      MARKERS.quantizationTable,
      components.flatMap(({ quantizationSteps }, index) => [index, ...quantizationSteps]),
    ),
    createSegment(MARKERS.progressiveFrame, frameHeader),
    ...components.flatMap(({ coefficients }, index) => writeDcScan(coefficients, index + 1)),
    ...components.flatMap(({ coefficients }, index) => writeAcScan(coefficients, index + 1, 1, 5)),
    ...components.flatMap(({ coefficients }, index) => writeAcScan(coefficients, index + 1, 6, 63)),
    Uint8Array.of(0xff, MARKERS.endOfImage),
  ]);
}
