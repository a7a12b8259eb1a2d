import type { Size } from '@/domain/geometry';
import type { BlockGrid } from './BlockGrid';

export const BLOCK_SIZE = 8;
export const BLOCK_LENGTH = 64;
/** A JPEG is at most 65,535 samples wide. */
export const MAX_ROW_BLOCK_COUNT = 8192;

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

export interface ComponentHeader {
  id: number;
  horizontalSampling: number;
  verticalSampling: number;
}

export interface JpegHeader<Component extends ComponentHeader = ComponentHeader> extends Size {
  components: Component[];
  hasJfifMarker: boolean;
  /** From Adobe's marker: 0 for no colour transform, 1 for YCbCr, 2 for YCCK. Null without the marker. */
  adobeTransform: number | null;
}

export interface JpegComponent extends ComponentHeader {
  /** In zigzag order. */
  quantizationSteps: Uint16Array;
  blocks: BlockGrid;
}

/** A JPEG image as quantized DCT coefficients. */
export type JpegFrame = JpegHeader<JpegComponent>;

/** Returns the component's samples per image pixel along each axis. */
export function getComponentScale({ components }: JpegHeader, component: ComponentHeader): Size {
  return {
    width: component.horizontalSampling / Math.max(...components.map((other) => other.horizontalSampling)),
    height: component.verticalSampling / Math.max(...components.map((other) => other.verticalSampling)),
  };
}

/** Counts the blocks that hold samples, without those that only pad a minimum coded unit (MCU). */
export function getSizeInBlocks(header: JpegHeader, component: ComponentHeader): Size {
  const scale = getComponentScale(header, component);
  return {
    width: Math.ceil((header.width * scale.width) / BLOCK_SIZE),
    height: Math.ceil((header.height * scale.height) / BLOCK_SIZE),
  };
}

/** Decides, as libjpeg does, whether the first three components are luma and chroma. */
export function hasYccTransform({ components, hasJfifMarker, adobeTransform }: JpegHeader): boolean {
  if (components.length !== 3) return components.length === 4 && Boolean(adobeTransform);
  if (hasJfifMarker) return true;
  if (adobeTransform !== null) return adobeTransform !== 0;
  return String.fromCharCode(...components.map(({ id }) => id)) !== 'RGB';
}
