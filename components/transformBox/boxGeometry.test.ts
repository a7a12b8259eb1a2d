import { moveBox, resizeBox, scaleBox } from './boxGeometry';

const RECT = { x: 100, y: 100, width: 200, height: 100 };
const LOCKED = { bounds: { width: 500, height: 800 }, minLength: 20, keepsAspectRatio: true };
const FREE = { ...LOCKED, keepsAspectRatio: false };

describe('moveBox', () => {
  it('stops at the bounds', () => {
    expect(moveBox(RECT, { x: 900, y: -900 }, LOCKED)).toEqual({ ...RECT, x: 300, y: 0 });
  });
});

describe('scaleBox', () => {
  it('keeps the centre', () => {
    expect(scaleBox(RECT, 0.5, LOCKED)).toEqual({ x: 150, y: 125, width: 100, height: 50 });
  });

  it('grows no larger than the bounds', () => {
    expect(scaleBox(RECT, 10, LOCKED)).toEqual({ x: 0, y: 25, width: 500, height: 250 });
  });
});

describe('resizeBox', () => {
  it('keeps the opposite corner', () => {
    expect(resizeBox(RECT, { x: -1, y: -1 }, { x: 50, y: -20 }, FREE)).toEqual({
      x: 150,
      y: 80,
      width: 150,
      height: 120,
    });
  });

  it('keeps the aspect ratio at the bounds', () => {
    expect(resizeBox(RECT, { x: 1, y: 1 }, { x: 900, y: 0 }, LOCKED)).toEqual({ ...RECT, width: 400, height: 200 });
  });

  it('stops at the minimum length when the corner crosses the opposite one', () => {
    expect(resizeBox(RECT, { x: 1, y: 1 }, { x: -900, y: -900 }, LOCKED)).toEqual({ ...RECT, width: 20, height: 10 });
  });
});
