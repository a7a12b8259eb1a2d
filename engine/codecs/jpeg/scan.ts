import { getSizeInBlocks, type ComponentHeader, type JpegHeader } from './frame';

/** The part of each block that a scan codes. */
export interface Band {
  /** Zigzag indexes, both inclusive. */
  start: number;
  end: number;
  /** The number of low bits that are left for later scans. */
  shift: number;
  /** True if the scan adds one bit to values that an earlier scan coded. */
  isRefinement: boolean;
}

export const MAX_ZERO_RUN = 15;

/** The order of the blocks in a scan. Each MCU has one block for each element of `componentIndexes`. */
export interface ScanOrder {
  /** Indexes into the scan's components. */
  componentIndexes: Uint8Array;
  /** For all MCUs in turn. A padding block has its component's block count as its index. */
  blockIndexes: Int32Array;
}

/** Writes `count` values from `first`, `step` apart, to every `stride`th element of `output`. */
function writeSequence(output: Int32Array, stride: number, first: number, step: number, count: number): void {
  for (let index = 0; index < count; index++) output[index * stride] = first + index * step;
}

export function getScanOrder(header: JpegHeader, components: ComponentHeader[]): ScanOrder {
  const isInterleaved = components.length > 1;
  const mcuBlocks = components.flatMap((component, componentIndex) => {
    const size = getSizeInBlocks(header, component);
    const [columnStep, rowStep] = isInterleaved ? [component.horizontalSampling, component.verticalSampling] : [1, 1];
    return Array.from({ length: columnStep * rowStep }, (_, index) => {
      return {
        componentIndex,
        size,
        columnStep,
        rowStep,
        left: index % columnStep,
        top: Math.floor(index / columnStep),
      };
    });
  });
  const stride = mcuBlocks.length;
  const mcuColumnCount = Math.ceil(mcuBlocks[0].size.width / mcuBlocks[0].columnStep);
  const mcuRowCount = Math.ceil(mcuBlocks[0].size.height / mcuBlocks[0].rowStep);
  const blockIndexes = new Int32Array(mcuColumnCount * mcuRowCount * stride);
  mcuBlocks.forEach(({ size: { width, height }, columnStep, rowStep, left, top }, position) => {
    for (let mcuRow = 0, row = top; mcuRow < mcuRowCount; mcuRow++, row += rowStep) {
      const output = blockIndexes.subarray(mcuRow * mcuColumnCount * stride + position);
      const storedCount = row < height ? Math.ceil((width - left) / columnStep) : 0;
      writeSequence(output, stride, row * width + left, columnStep, storedCount);
      writeSequence(output.subarray(storedCount * stride), stride, width * height, 0, mcuColumnCount - storedCount);
    }
  });
  return { componentIndexes: Uint8Array.from(mcuBlocks, ({ componentIndex }) => componentIndex), blockIndexes };
}
