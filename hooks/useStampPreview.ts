import { useCallback, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { RenderStampRequest, StampImage } from '@/domain/stamp/operations';
import { getStampPreviews } from '@/services/stamp/StampPreviews';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Rounding up lets views of similar size share one cached image. */
function getPixelsPerPoint(scale: number): number {
  const stepCount = Math.ceil(Math.log(scale * PixelRatio.get()) / Math.log(Math.SQRT2));
  return Math.SQRT2 ** stepCount;
}

/**
 * Returns the stamp's image or, until that is ready, the previous one. A new request waits for the running one and
 * does not cancel it, so that a preview keeps changing while a slider moves. `scale` is layout units per point.
 */
export function useStampImage(
  { stamp, size }: Omit<RenderStampRequest, 'pixelsPerPoint'>,
  scale: number,
): StampImage | undefined {
  const previews = getStampPreviews(useServices());
  const request = { stamp, size, pixelsPerPoint: getPixelsPerPoint(scale) };
  const requestJson = JSON.stringify(request);
  const [runningJson, setRunningJson] = useState(requestJson);
  const image = useAsyncValue(
    useCallback((signal) => previews.loadImage(JSON.parse(runningJson), signal), [previews, runningJson]),
  );
  if (runningJson !== requestJson && (image.value || image.hasFailed)) setRunningJson(requestJson);
  return previews.getCachedImage(request) ?? (image.hasFailed ? undefined : image.lastValue);
}

/** True if `text` has a character that no bundled font can draw. */
export function useHasMissingGlyphs(text: string): boolean {
  const { engine } = useServices();
  const check = useAsyncValue(
    useCallback((signal) => engine.run('stamp.checkText', { text }, { signal }), [engine, text]),
  );
  return check.lastValue?.hasMissingGlyphs ?? false;
}
