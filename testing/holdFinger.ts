import type { Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';

/** A touch that ends sooner after moving is a fling, and Chromium ignores the tap that follows one. */
const FLING_WINDOW_MS = 150;

/** Touches `start` until an item lifts, moves it to `end`, and returns the function that ends the touch. */
export async function holdFinger(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.getByTestId('reorder.lifted').waitFor();
  for (const point of [{ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, end]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return async () => {
    await page.waitForTimeout(FLING_WINDOW_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}
