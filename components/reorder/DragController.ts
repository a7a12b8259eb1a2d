import { createStore } from 'zustand/vanilla';
import type { Point } from '@/domain/geometry';
import { clampNumber, isInRange } from '@/domain/numbers';
import { findNearestSlot, getSlotPosition, type Move, type SlotLayout } from './slots';

export interface Drag extends Move {
  /** From the top left of the lifted cell to the pointer. */
  grabOffset: Point;
}

export interface DragSurface {
  layout: SlotLayout;
  /** The height of the viewport above any floating bars. */
  visibleHeight: number;
  scrollToOffset: (offset: number) => void;
}

const SCROLL_ZONE_HEIGHT = 64;
const SCROLL_POINTS_PER_MS = 0.7;
/** Each such time in a scroll zone adds the initial speed again, so that a long document is crossed in seconds. */
const ACCELERATION_MS = 700;
const MAX_SPEED_FACTOR = 10;
/** A stalled frame must not skip several rows. */
const MAX_FRAME_MS = 50;

/** Follows a pointer, given in viewport coordinates, to the slot under it, and scrolls while it is near an edge. */
export class DragController {
  readonly store = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  private surface: DragSurface | null = null;
  private startPointer: Point = { x: 0, y: 0 };
  private pointer = this.startPointer;
  private scrollOffset = 0;
  private frameId = 0;
  private hasJustEnded = false;

  /** Also true during the click that a browser sends when a mouse drag ends. */
  isDragging(): boolean {
    return this.surface !== null || this.hasJustEnded;
  }

  /** During a drag the controller sets the offset itself, and the list's reports lag behind. */
  recordScrollOffset(offset: number): void {
    if (!this.surface) this.scrollOffset = offset;
  }

  /** Returns false if `pointer` is on no item. */
  startDrag(pointer: Point, surface: DragSurface): boolean {
    const { layout } = surface;
    const point = { x: pointer.x, y: pointer.y + this.scrollOffset };
    const fromIndex = findNearestSlot(layout, point);
    const position = getSlotPosition(layout, fromIndex);
    const grabOffset = { x: point.x - position.x, y: point.y - position.y };
    const isInColumn = isInRange(grabOffset.x, { min: 0, max: layout.cellSize.width });
    if (fromIndex < 0 || !isInColumn || grabOffset.y > layout.cellSize.height) return false;
    this.surface = surface;
    this.startPointer = this.pointer = pointer;
    this.store.setState({ drag: { fromIndex, targetIndex: fromIndex, grabOffset } });
    this.scheduleScroll(surface, Date.now(), 0);
    return true;
  }

  movePointer(pointer: Point): void {
    const { drag } = this.store.getState();
    if (!drag || !this.surface) return;
    this.pointer = pointer;
    const targetIndex = findNearestSlot(this.surface.layout, { x: pointer.x, y: pointer.y + this.scrollOffset });
    if (targetIndex !== drag.targetIndex) this.store.setState({ drag: { ...drag, targetIndex } });
  }

  endDrag(): Move | null {
    const { drag } = this.store.getState();
    if (!drag) return null;
    cancelAnimationFrame(this.frameId);
    this.surface = null;
    this.hasJustEnded = true;
    setTimeout(() => (this.hasJustEnded = false), 0);
    this.store.setState({ drag: null });
    return { fromIndex: drag.fromIndex, targetIndex: drag.targetIndex };
  }

  /** From -1 (up) to 1 (down). An item that is lifted inside a zone scrolls only once it moves toward the edge. */
  private getScrollIntensity({ visibleHeight }: DragSurface): number {
    const topLimit = Math.min(SCROLL_ZONE_HEIGHT, this.startPointer.y);
    const bottomLimit = Math.max(visibleHeight - SCROLL_ZONE_HEIGHT, this.startPointer.y);
    const depth = this.pointer.y - clampNumber(this.pointer.y, topLimit, bottomLimit);
    return clampNumber(depth / SCROLL_ZONE_HEIGHT, -1, 1);
  }

  private scheduleScroll(surface: DragSurface, previousTimeMs: number, scrollingMs: number): void {
    this.frameId = requestAnimationFrame(() => {
      const timeMs = Date.now();
      const frameMs = Math.min(timeMs - previousTimeMs, MAX_FRAME_MS);
      const intensity = this.getScrollIntensity(surface);
      const speedFactor = Math.min(1 + scrollingMs / ACCELERATION_MS, MAX_SPEED_FACTOR);
      this.scrollBy(surface, intensity * Math.abs(intensity) * speedFactor * SCROLL_POINTS_PER_MS * frameMs);
      this.scheduleScroll(surface, timeMs, intensity === 0 ? 0 : scrollingMs + frameMs);
    });
  }

  private scrollBy({ layout, visibleHeight, scrollToOffset }: DragSurface, distance: number): void {
    const contentHeight = getSlotPosition(layout, layout.slotCount - 1).y + layout.cellSize.height;
    const maxOffset = Math.max(contentHeight - visibleHeight, this.scrollOffset);
    const offset = clampNumber(this.scrollOffset + distance, 0, maxOffset);
    if (offset === this.scrollOffset) return;
    this.scrollOffset = offset;
    scrollToOffset(offset);
    this.movePointer(this.pointer);
  }
}
