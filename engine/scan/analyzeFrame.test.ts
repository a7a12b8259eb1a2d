import type { Size } from '@/domain/geometry';
import { INITIAL_CAPTURE_STATE, MIN_SHARPNESS, markCaptured, observeFrame } from '@/domain/scan/autoCapture';
import { resampleBitmap } from '@/engine/codecs/resample';
import { BLANK_PRINT, createTextPrint, renderScene, type SceneOptions } from '@/testing/scanScenes';
import { analyzeFrame } from './analyzeFrame';
import { createPhoto } from './Photo';

/** A `resolvedSize` below the frame's own blurs it. */
function findPage(options: SceneOptions, resolvedSize?: Size) {
  const { bitmap } = renderScene(options);
  const frame = resampleBitmap(resampleBitmap(bitmap, resolvedSize ?? bitmap), bitmap);
  return analyzeFrame(createPhoto(frame)).page;
}

function getStatusAfterCapture(capturedScene: SceneOptions, nextScene: SceneOptions) {
  const state = markCaptured(observeFrame(INITIAL_CAPTURE_STATE, findPage(capturedScene), 0));
  return observeFrame(state, findPage(nextScene), 500).status;
}

describe('sharpness', () => {
  test('passes for a page in focus', () => {
    expect(findPage({})?.sharpness).toBeGreaterThan(MIN_SHARPNESS);
  });

  test('passes for a blank page in focus', () => {
    expect(findPage({ print: BLANK_PRINT })?.sharpness).toBeGreaterThan(MIN_SHARPNESS);
  });

  test('fails for a page out of focus', () => {
    expect(findPage({}, { width: 108, height: 144 })?.sharpness).toBeLessThan(MIN_SHARPNESS);
  });

  test('fails for a page blurred by motion along one axis', () => {
    expect(findPage({}, { width: 60, height: 720 })?.sharpness).toBeLessThan(MIN_SHARPNESS);
  });
});

describe('the fingerprint', () => {
  const otherView = { rotation: -0.15, tilt: 0.15, height: 0.62, shadowDepth: 0.3 };

  test('recognises a page from another viewpoint', () => {
    expect(getStatusAfterCapture({}, otherView)).toBe('captured');
  });

  test('recognises a blank page', () => {
    expect(getStatusAfterCapture({ print: BLANK_PRINT }, { ...otherView, print: BLANK_PRINT })).toBe('captured');
  });

  test('distinguishes two pages with the same layout', () => {
    expect(getStatusAfterCapture({}, { print: createTextPrint(2) })).toBe('steadying');
  });
});
