// Photographs, tints and overlapping inks do not fit the two-colour model, so they stay whole in the background.
import type { Size } from '@/domain/geometry';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SIZE, MASK_BLOCK_SIZE } from './blocks';
import type { SeparatedPlane } from './separatePlane';

/** A picture is wherever `minMisfitCount` misfit blocks lie within `radius` blocks, and up to `margin` blocks around. */
interface PictureRule {
  radius: number;
  minMisfitCount: number;
  margin: number;
}

export const SMALL_PICTURES: PictureRule = { radius: 2, minMisfitCount: 7, margin: 4 };
export const LARGE_PICTURES: PictureRule = { radius: 7, minMisfitCount: 40, margin: 9 };

/** Returns 1 for each block that has at least `minCount` set blocks in the square of `radius` around it. */
function findDenseBlocks(flags: Uint8Array, { width, height }: Size, radius: number, minCount: number): Uint8Array {
  const counts = new Uint8Array(flags.length);
  const dense = new Uint8Array(flags.length);
  for (let block = flags.indexOf(1); block >= 0; block = flags.indexOf(1, block + 1)) {
    const [x, y] = [block % width, Math.floor(block / width)];
    for (let row = Math.max(0, y - radius); row <= y + radius && row < height; row++) {
      for (let column = Math.max(0, x - radius); column <= x + radius && column < width; column++) {
        if (++counts[row * width + column] >= minCount) dense[row * width + column] = 1;
      }
    }
  }
  return dense;
}

function mergeRowFlags(y: number, flags: Uint8Array, width: number, chromaFlags: Uint8Array, shift: number): void {
  const chromaOffset = (y >> shift) * ((width + shift) >> shift);
  for (let x = 0; x < width; x++) flags[y * width + x] |= chromaFlags[chromaOffset + (x >> shift)];
}

/** `planes` are luma, then any chroma planes, whose blocks are twice as large if they are subsampled. */
function mergeMisfits(planes: SeparatedPlane[]): Plane {
  const [luma, ...chroma] = planes.map(({ misfits }) => misfits);
  const flags = luma.data.slice();
  for (const { data } of chroma) {
    processIndexes(luma.height, mergeRowFlags, flags, luma.width | 0, data, data.length < flags.length ? 1 : 0);
  }
  return { ...luma, data: flags };
}

/** Returns a non-zero value for each block that has ink. */
function findInkedBlocks({ height, data }: BilevelBitmap, gridSize: Size): Uint8Array {
  const inked = new Uint8Array(gridSize.width * gridSize.height);
  for (let y = 0, offset = 0; y < height; y++) {
    const firstBlock = Math.floor(y / MASK_BLOCK_SIZE) * gridSize.width;
    for (let column = 0; column < gridSize.width; column++) inked[firstBlock + column] |= data[offset++];
  }
  return inked;
}

/** Returns the 3 x 3 blocks around `block`. Some may be outside the grid. */
function listNeighbourhood(block: number, { width }: Size): number[] {
  const [above, below] = [block - width, block + width];
  return [above - 1, above, above + 1, block - 1, block, block + 1, below - 1, below, below + 1];
}

/** A picture grows from its misfits through inked blocks only, so a caption beside it stays in the mask. */
function findPictureBlocks(misfits: Plane, centers: Uint8Array, inked: Uint8Array, rule: PictureRule): Set<number> {
  const bounds = findDenseBlocks(centers, misfits, rule.margin, 1);
  const blocks = new Set<number>();
  for (let block = centers.indexOf(1); block >= 0; block = centers.indexOf(1, block + 1)) {
    if (misfits.data[block]) blocks.add(block);
  }
  for (const block of blocks) {
    if (inked[block] === 0) continue;
    for (const neighbour of listNeighbourhood(block, misfits)) if (bounds[neighbour]) blocks.add(neighbour);
  }
  return blocks;
}

function restoreBackground({ source, background }: SeparatedPlane, column: number, row: number, length: number): void {
  const right = Math.min(source.width, (column + 1) * length);
  for (let y = row * length; y < (row + 1) * length && y < source.height; y++) {
    for (let offset = y * source.width + column * length; offset < y * source.width + right; offset++) {
      background.data[offset] = source.data[offset];
    }
  }
}

/** Changes `mask` and the backgrounds of `planes` in place. Returns the share of the inked blocks that it moved. */
export function movePicturesToBackground(mask: BilevelBitmap, planes: SeparatedPlane[], rule: PictureRule): number {
  const misfits = mergeMisfits(planes);
  const centers = findDenseBlocks(misfits.data, misfits, rule.radius, rule.minMisfitCount);
  if (!centers.includes(1)) return 0;
  const inked = findInkedBlocks(mask, misfits);
  const isRestored = new Uint8Array(inked.length);
  let movedCount = 0;
  for (const block of findPictureBlocks(misfits, centers, inked, rule)) {
    if (inked[block] === 0) continue;
    movedCount++;
    const top = Math.floor(block / misfits.width) * MASK_BLOCK_SIZE;
    for (let y = top; y < top + MASK_BLOCK_SIZE && y < mask.height; y++) {
      mask.data[y * misfits.width + (block % misfits.width)] = 0;
    }
    // Without this overlap, a viewer's interpolation shows the paper under the mask as a light seam.
    for (const neighbour of listNeighbourhood(block, misfits)) isRestored[neighbour] = 1;
  }
  const blockLengths = planes.map(({ source }) =>
    source.width < planes[0].source.width ? BLOCK_SIZE / 2 : BLOCK_SIZE,
  );
  for (let block = isRestored.indexOf(1); block >= 0; block = isRestored.indexOf(1, block + 1)) {
    const [column, row] = [block % misfits.width, Math.floor(block / misfits.width)];
    planes.forEach((plane, index) => restoreBackground(plane, column, row, blockLengths[index]));
  }
  return movedCount / inked.reduce((count, bits) => count + Math.sign(bits), 0);
}
