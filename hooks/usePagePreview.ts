import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import type { PdfSource } from '@/domain/pdf';
import type { PdfInfo } from '@/domain/view/operations';
import type { PageImageRequest } from '@/services/PagePreviews';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Rounding up lets views of similar size share one cached image. */
const WIDTH_STEP_PIXELS = 128;
const MAX_WIDTH_PIXELS = 2560;

export function getRenderWidthPixels(layoutWidth: number): number {
  const stepCount = Math.max(1, Math.ceil((layoutWidth * PixelRatio.get()) / WIDTH_STEP_PIXELS));
  return Math.min(MAX_WIDTH_PIXELS, stepCount * WIDTH_STEP_PIXELS);
}

/** `request` is compared by value. */
export function usePageImage(request: PageImageRequest): AsyncValue<string> {
  const { pagePreviews } = useServices();
  const requestJson = JSON.stringify(request);
  const stableRequest = useMemo<PageImageRequest>(() => JSON.parse(requestJson), [requestJson]);
  const image = useAsyncValue(
    useCallback((signal) => pagePreviews.loadImageUri(stableRequest, signal), [pagePreviews, stableRequest]),
  );
  return { ...image, value: image.value ?? pagePreviews.getCachedImageUri(stableRequest) };
}

export function usePdfInfo({ uri, password }: PdfSource): AsyncValue<PdfInfo> {
  const { pagePreviews } = useServices();
  return useAsyncValue(
    useCallback((signal) => pagePreviews.loadPdfInfo({ uri, password }, signal), [pagePreviews, uri, password]),
  );
}
