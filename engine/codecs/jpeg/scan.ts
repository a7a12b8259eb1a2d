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
  componentIndexes: number[];
  /** For all MCUs in turn. A padding block has its component's block count as its index. */
  blockIndexes: Int32Array;
}

export function getScanOrder(header: JpegHeader, components: ComponentHeader[]): ScanOrder {
  const isInterleaved = components.length > 1;
  const mcuBlocks = components.flatMap((component, componentIndex) => {
    const [columnStep, rowStep] = isInterleaved ? [component.horizontalSampling, component.verticalSampling] : [1, 1];
    return Array.from({ length: columnStep * rowStep }, (_, index) => ({
      ...getSizeInBlocks(header, component),
      ...{ componentIndex, columnStep, rowStep, left: index % columnStep, top: Math.floor(index / columnStep) },
    }));
  });
  const mcuColumnCount = Math.ceil(mcuBlocks[0].width / mcuBlocks[0].columnStep);
  const mcuRowCount = Math.ceil(mcuBlocks[0].height / mcuBlocks[0].rowStep);
  const blockIndexes = new Int32Array(mcuColumnCount * mcuRowCount * mcuBlocks.length);
  mcuBlocks.forEach(({ width, height, columnStep, rowStep, left, top }, position) => {
    for (let row = top, offset = position; row < mcuRowCount * rowStep; row += rowStep) {
      for (let column = left; column < mcuColumnCount * columnStep; column += columnStep, offset += mcuBlocks.length) {
        blockIndexes[offset] = row < height && column < width ? row * width + column : width * height;
      }
    }
  });
  return { componentIndexes: mcuBlocks.map(({ componentIndex }) => componentIndex), blockIndexes };
}
