import { INITIAL_CAPTURE_STATE, markCaptured, observeFrame } from './autoCapture';
import type { PageSighting } from './operations';
import { FULL_FRAME, mapQuad } from './quad';

const FIRST_PRINT = [20, -20, 20, -20];
const SIMILAR_PRINT = [20, -20, 20, 0];
const OTHER_PRINT = [20, 20, -20, -20];

function createSighting({ shift = 0, sharpness = 1, fingerprint = FIRST_PRINT } = {}): PageSighting {
  return { corners: mapQuad(FULL_FRAME, ({ x, y }) => ({ x: x / 2 + shift, y })), sharpness, fingerprint };
}

function observeFrames(pages: (PageSighting | null)[], { state = INITIAL_CAPTURE_STATE, intervalMs = 500 } = {}) {
  return pages.reduce((current, page, index) => observeFrame(current, page, index * intervalMs), state);
}

const page = createSighting();
const capturedState = markCaptured(observeFrames([page]));

test('a page is ready after one second at two frames a second', () => {
  expect(observeFrames([page, page, page]).status).toBe('ready');
});

test('many frames within less than a second are not enough', () => {
  expect(observeFrames(Array(10).fill(page), { intervalMs: 100 }).status).toBe('steadying');
});

test('a tremor does not restart the countdown', () => {
  expect(observeFrames([page, createSighting({ shift: 0.01 }), page]).status).toBe('ready');
});

test('a slow drift restarts the countdown', () => {
  const pages = [0, 0.03, 0.06].map((shift) => createSighting({ shift }));
  expect(observeFrames(pages).status).toBe('steadying');
});

test('a frame without a page restarts the countdown', () => {
  expect(observeFrames([page, null, page, page]).status).toBe('steadying');
});

test('a stable page waits for focus', () => {
  expect(observeFrames(Array(5).fill(createSighting({ sharpness: 0.1 }))).status).toBe('focusing');
});

test('a stable page is ready in the first frame that is in focus', () => {
  expect(observeFrames([...Array(3).fill(createSighting({ sharpness: 0.1 })), page]).status).toBe('ready');
});

describe('after a capture', () => {
  const observeNext = (pages: (PageSighting | null)[]) => observeFrames(pages, { state: capturedState }).status;

  test('the page is not captured again while it stays in view', () => {
    expect(observeNext(Array(20).fill(page))).toBe('captured');
  });

  test('the page is not captured again after it moves', () => {
    expect(observeNext(Array(4).fill(createSighting({ shift: 0.3 })))).toBe('captured');
  });

  test('the page is not captured again after it leaves and returns', () => {
    expect(observeNext([null, null, null, page, page, page])).toBe('captured');
  });

  test('another page in the same position is captured', () => {
    expect(observeNext(Array(3).fill(createSighting({ fingerprint: OTHER_PRINT })))).toBe('ready');
  });

  test('a similar page is captured once the first has left the view', () => {
    expect(observeNext([null, null, ...Array(3).fill(createSighting({ fingerprint: SIMILAR_PRINT }))])).toBe('ready');
  });
});
