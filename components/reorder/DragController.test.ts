import { DragController } from './DragController';

const layout = { slotCount: 31, columnCount: 3, cellSize: { width: 100, height: 150 }, origin: { x: 10, y: 10 } };
const scrollToOffset = jest.fn();
const surface = { layout, visibleHeight: 600, scrollToOffset };
let controller: DragController;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: () => void) => setTimeout(callback, 16),
    cancelAnimationFrame: clearTimeout,
  });
  scrollToOffset.mockClear();
  controller = new DragController();
});

afterEach(() => jest.useRealTimers());

describe('DragController', () => {
  it('adds the scroll offset to the pointer position', () => {
    controller.recordScrollOffset(300);
    controller.startDrag({ x: 150, y: 100 }, surface);
    controller.movePointer({ x: 250, y: 250 });
    expect(controller.endDrag()).toEqual({ fromIndex: 7, targetIndex: 11 });
  });

  it('does not start in an empty cell of the last row', () => {
    controller.recordScrollOffset(1060);
    expect(controller.startDrag({ x: 150, y: 500 }, surface)).toBe(false);
  });

  it('scrolls until the last row is visible while the pointer is at the bottom', () => {
    controller.startDrag({ x: 50, y: 100 }, surface);
    controller.movePointer({ x: 50, y: 599 });
    jest.advanceTimersByTime(5000);
    expect(scrollToOffset).toHaveBeenLastCalledWith(1060);
    expect(controller.endDrag()?.targetIndex).toBe(30);
  });

  it('does not scroll while an item that was lifted near the edge is held still', () => {
    controller.startDrag({ x: 50, y: 590 }, surface);
    jest.advanceTimersByTime(1000);
    expect(scrollToOffset).not.toHaveBeenCalled();
  });

  it('stops scrolling when the drag ends', () => {
    controller.startDrag({ x: 50, y: 100 }, surface);
    controller.movePointer({ x: 50, y: 599 });
    controller.endDrag();
    jest.advanceTimersByTime(1000);
    expect(scrollToOffset).not.toHaveBeenCalled();
  });
});
