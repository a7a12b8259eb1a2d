import type { Size } from '@/domain/geometry';

export const BLOCK_SIZE = 8;
export const BLOCK_LENGTH = 64;

/** The row-major position of each coefficient, in zigzag order. */
export const ZIGZAG_POSITIONS = Uint8Array.from([
  0, 1, 8, 16, 9, 2, 3, 10, 17, 24, 32, 25, 18, 11, 4, 5, 12, 19, 26, 33, 40, 48, 41, 34, 27, 20, 13, 6, 7, 14, 21, 28,
  35, 42, 49, 56, 57, 50, 43, 36, 29, 22, 15, 23, 30, 37, 44, 51, 58, 59, 52, 45, 38, 31, 39, 46, 53, 60, 61, 54, 47,
  55, 62, 63,
]);

export const MARKERS = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTable: 0xc4,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTable: 0xdb,
  restartInterval: 0xdd,
  jfif: 0xe0,
  adobe: 0xee,
};

export interface JpegComponent {
  horizontalSampling: number;
  verticalSampling: number;
  blockColumnCount: number;
  blockRowCount: number;
  /** In zigzag order. */
  quantizationSteps: Uint16Array;
  /** Blocks in row-major order, each in zigzag order. */
  coefficients: Int16Array;
}

/** A JPEG image as quantized DCT coefficients. */
export interface JpegFrame extends Size {
  components: JpegComponent[];
}
