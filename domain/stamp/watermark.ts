import { intersectRects, multiplyMatrices, transformRect, type Matrix, type Size } from '@/domain/geometry';
import type { NumberRange } from '@/domain/numbers';

export const WATERMARK_LAYOUTS = ['tiled', 'centered'] as const;

export interface WatermarkStyle {
  layout: (typeof WATERMARK_LAYOUTS)[number];
  /** Percent. */
  opacity: number;
  /** Clockwise. */
  rotationDeg: number;
  /** A multiple of the default size, which is proportional to the page. */
  scale: number;
}

export type WatermarkContent = { kind: 'text'; text: string } | { kind: 'image'; imageUri: string };

export type Watermark = WatermarkContent & WatermarkStyle;

export const DEFAULT_WATERMARK_STYLE: WatermarkStyle = { layout: 'tiled', opacity: 25, rotationDeg: -30, scale: 1 };
export const WATERMARK_OPACITY_RANGE: NumberRange = { min: 5, max: 100 };
export const WATERMARK_SCALE_RANGE: NumberRange = { min: 0.1, max: 3 };
export const MAX_WATERMARK_TEXT_LENGTH = 200;

/** At scale 1, in fractions of the page's short side. `meanLength` is the side of a square of the same area. */
const DEFAULT_LENGTHS = {
  tiled: { meanLength: 0.18, maxLength: 0.6 },
  centered: { meanLength: 0.45, maxLength: 0.85 },
};
/** A multiple of a tile's mean length. */
const TILE_GAP = 0.9;
/** Bounds the tile count on a very narrow page, or at a very small scale. */
const MAX_TILES_PER_SIDE = 40;

function getTileSize(contentSize: Size, { layout, scale }: WatermarkStyle, pageSize: Size): Size {
  const { width, height } = contentSize;
  const { meanLength, maxLength } = DEFAULT_LENGTHS[layout];
  const fraction = Math.min(meanLength / Math.sqrt(width * height), maxLength / Math.max(width, height));
  const factor = fraction * Math.min(pageSize.width, pageSize.height) * scale;
  return { width: width * factor, height: height * factor };
}

function listGridIndexes(radius: number, pitch: number): number[] {
  const maxIndex = Math.ceil(radius / pitch) + 1;
  return Array.from({ length: 2 * maxIndex + 1 }, (_, index) => index - maxIndex);
}

/** Staggered rows around the origin that cover the page at any rotation. */
function listTileCenters(tileSize: Size, { width, height }: Size): [x: number, y: number][] {
  const minGap = Math.max(width, height) / MAX_TILES_PER_SIDE;
  const gap = Math.max(minGap, TILE_GAP * Math.sqrt(tileSize.width * tileSize.height));
  const [columnPitch, rowPitch] = [tileSize.width + gap, tileSize.height + gap];
  const radius = Math.hypot(width, height) / 2;
  return listGridIndexes(radius, rowPitch).flatMap((row) =>
    listGridIndexes(radius, columnPitch).map((column): [number, number] => [
      (column + (row % 2) / 2) * columnPitch,
      row * rowPitch,
    ]),
  );
}

/** Returns, for each copy of the content, the transform from its box to the page. Both have y up. */
export function layOutWatermark(contentSize: Size, style: WatermarkStyle, pageSize: Size): Matrix[] {
  const tileSize = getTileSize(contentSize, style, pageSize);
  const factor = tileSize.width / contentSize.width;
  const angle = (-style.rotationDeg * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const gridToPage: Matrix = [cosine, sine, -sine, cosine, pageSize.width / 2, pageSize.height / 2];
  const centers = style.layout === 'tiled' ? listTileCenters(tileSize, pageSize) : [[0, 0]];
  const [contentBox, pageBox] = [contentSize, pageSize].map(({ width, height }) => ({ x: 0, y: 0, width, height }));
  return centers
    .map(([x, y]) =>
      multiplyMatrices([factor, 0, 0, factor, x - tileSize.width / 2, y - tileSize.height / 2], gridToPage),
    )
    .filter((matrix) => intersectRects(transformRect(contentBox, matrix), pageBox));
}
