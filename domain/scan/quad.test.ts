import { FULL_FRAME, isConvexQuad, mapToCoveredView, orderCorners, rotateCornerOrder, type Quad } from './quad';

const [topLeft, topRight, bottomRight, bottomLeft] = FULL_FRAME;

test.each<[string, Quad]>([
  ['crossed', [topLeft, bottomRight, topRight, bottomLeft]],
  ['concave', [{ x: 0.8, y: 0.8 }, topRight, bottomRight, bottomLeft]],
  ['mirrored', [topRight, topLeft, bottomLeft, bottomRight]],
  ['coincident', [topLeft, topLeft, bottomRight, bottomLeft]],
])('%s corners are not a convex quadrilateral', (_name, quad) => {
  expect(isConvexQuad(quad)).toBe(false);
});

test('orders anticlockwise corners clockwise from the top left', () => {
  expect(orderCorners([bottomRight, topRight, topLeft, bottomLeft])).toEqual(FULL_FRAME);
});

test('a clockwise quarter turn brings the bottom left corner to the top left', () => {
  expect(rotateCornerOrder(FULL_FRAME, 90)[0]).toEqual(bottomLeft);
});

test.each([
  ['portrait', { width: 600, height: 800 }, { x: 0, y: -50 }],
  ['landscape', { width: 800, height: 600 }, { x: -50, y: 0 }],
])('a %s frame is centred and cropped by a square view', (_name, frameSize, expectedOrigin) => {
  expect(mapToCoveredView(FULL_FRAME, frameSize, { width: 300, height: 300 })[0]).toEqual(expectedOrigin);
});
