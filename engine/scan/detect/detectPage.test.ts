import fc from 'fast-check';
import { getQuadDistance, isConvexQuad, scaleQuad } from '@/domain/scan/quad';
import { createPhoto } from '@/engine/scan/Photo';
import { drawBitmap } from '@/testing/drawBitmap';
import {
  BLANK_PRINT,
  DESKS,
  createTextPrint,
  renderScene,
  type SceneOptions,
  type Texture,
} from '@/testing/scanScenes';
import { detectPage } from './detectPage';

const textPrint = createTextPrint();
const openBook: Texture = (x, y) =>
  textPrint((2 * x) % 1, y).map((value) => value * Math.min(1, 0.55 + 12 * Math.abs(x - 0.5)));
const illustratedPrint: Texture = (x, y) =>
  x > 0.2 && x < 0.8 && y > 0.3 && y < 0.6 ? [60, 90, 130] : textPrint(x, y);

/** Text in a filled box with a clear margin, and more text above and below it. */
function createBoxedPrint(boxColor: number[], paperColor: number[]): Texture {
  return (x, y) => {
    const boxDistance = Math.max(Math.abs(x - 0.5) - 0.35, Math.abs(y - 0.5) - 0.18);
    const fill = boxDistance < 0 ? boxColor : paperColor;
    return Math.abs(boxDistance) < 0.05 ? fill : textPrint(x, y).map((value, channel) => (value * fill[channel]) / 255);
  };
}

const detectInScene = (options: SceneOptions) => detectPage(createPhoto(renderScene(options).bitmap));

function measureErrorPixels(options: SceneOptions) {
  const { bitmap, corners } = renderScene(options);
  const detected = detectPage(createPhoto(bitmap));
  return detected ? getQuadDistance(scaleQuad(detected, bitmap), scaleQuad(corners, bitmap)) : Infinity;
}

test.each<[string, SceneOptions]>([
  ['a page on wood', {}],
  ['a page on a white desk', { desk: DESKS.white }],
  ['a page on a checked cloth', { desk: DESKS.checked }],
  ['a page in a shadow', { shadowDepth: 0.5 }],
  ['a page turned by 40 degrees', { rotation: 0.7, height: 0.5 }],
  ['a blank page', { print: BLANK_PRINT }],
  ['a page with a large picture', { print: illustratedPrint }],
  ['a receipt', { aspectRatio: 0.3 }],
  ['an open book', { print: openBook, aspectRatio: 1.4, size: { width: 720, height: 540 } }],
])('finds the corners of %s', (_name, options) => {
  expect(measureErrorPixels(options)).toBeLessThan(4);
});

test('refines the corners to within three pixels of a large photo', () => {
  expect(measureErrorPixels({ size: { width: 1800, height: 2400 } })).toBeLessThan(3);
});

test('extends a page that the frame cuts off to the border of the photo', () => {
  const corners = detectInScene({ offset: { x: 0, y: 0.2 }, rotation: 0, tilt: 0 });
  expect(corners?.map(({ y }) => Number(y.toFixed(2)))).toEqual([0.35, 0.35, 1, 1]);
});

test.each(Object.entries(DESKS))('finds no page on an empty %s desk', (_name, desk) => {
  expect(detectInScene({ desk, print: null })).toBeNull();
});

test.each<[string, Texture]>([
  ['a picture', illustratedPrint],
  ['a tinted text box', createBoxedPrint([225, 235, 255], [255, 255, 255])],
  ['a white text box on cream paper', createBoxedPrint([255, 255, 255], [245, 240, 220])],
])('does not crop to %s on a page that fills the photo', (_name, print) => {
  expect(detectInScene({ print, height: 1.1, rotation: 0, tilt: 0 })).toBeNull();
});

test('does not crop a flatbed scan to its picture when only a small logo lies outside it', () => {
  const scan = drawBitmap({ width: 420, height: 600 }, (x, y) => {
    if (Math.hypot(x - 60, y - 50) < 25) return [200, 30, 30];
    const isInPicture = x > 90 && x < 330 && y > 130 && y < 470;
    return isInPicture ? textPrint((x - 90) / 240, (y - 130) / 340).map((value) => 0.85 * value) : [255, 255, 255];
  });
  expect(detectPage(createPhoto(scan))).toBeNull();
});

test('returns a convex quadrilateral or null for a photo of any shape', () => {
  const length = fc.integer({ min: 1, max: 200 });
  const property = fc.property(length, length, (width, height) => {
    const corners = detectInScene({ size: { width, height }, desk: DESKS.checked });
    expect(corners === null || isConvexQuad(corners)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
