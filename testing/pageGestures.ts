import type { Locator } from '@playwright/test';
import type { Point } from '@/domain/geometry';
import type { AppDriver } from './AppDriver';

const PINCH_STEP_COUNT = 10;

/** Returns the point of the screen at fractions of an element's width and height. */
export async function getPointOn(locator: Locator, fractionX: number, fractionY: number): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width * fractionX, y: box.y + box.height * fractionY };
}

/** Moves two fingers apart, with real touch events, from `startRadius` to `endRadius` on each side of `center`. */
export async function pinchFingers({ page }: AppDriver, center: Point, startRadius: number, endRadius: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius = startRadius + ((endRadius - startRadius) * step) / PINCH_STEP_COUNT;
    const touchPoints = [-radius, radius].map((offset, id) => ({ id, x: center.x + offset, y: center.y }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
