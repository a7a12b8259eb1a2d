import type { Point, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';

/** Equal cells in rows. Positions are in the list's content, not in its viewport. */
export interface SlotLayout {
  slotCount: number;
  columnCount: number;
  cellSize: Size;
  /** Of the first cell. */
  origin: Point;
}

export interface Move {
  fromIndex: number;
  targetIndex: number;
}

export function getSlotPosition({ columnCount, cellSize, origin }: SlotLayout, index: number): Point {
  return {
    x: origin.x + (index % columnCount) * cellSize.width,
    y: origin.y + Math.floor(index / columnCount) * cellSize.height,
  };
}

export function findNearestSlot({ slotCount, columnCount, cellSize, origin }: SlotLayout, point: Point): number {
  const column = clampNumber(Math.floor((point.x - origin.x) / cellSize.width), 0, columnCount - 1);
  const row = Math.max(0, Math.floor((point.y - origin.y) / cellSize.height));
  return Math.min(row * columnCount + column, slotCount - 1);
}

/** Returns the index that the item at `index` has after the move. */
export function getMovedIndex(index: number, { fromIndex, targetIndex }: Move): number {
  if (index === fromIndex) return targetIndex;
  if (index > fromIndex && index <= targetIndex) return index - 1;
  return index < fromIndex && index >= targetIndex ? index + 1 : index;
}

export function moveItem<Item>(items: Item[], { fromIndex, targetIndex }: Move): Item[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, targetIndex), items[fromIndex], ...otherItems.slice(targetIndex)];
}
