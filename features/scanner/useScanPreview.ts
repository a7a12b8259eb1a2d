import { useCallback, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { ScanPreview } from '@/domain/scan/operations';
import type { SessionPage } from '@/domain/scan/sessionPage';
import type { SerialQueue } from '@/domain/SerialQueue';
import { useAsyncValue, type AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { useScanSession } from './useScanSession';

/** Keeps a preview fast enough to follow a slider. */
const MAX_PREVIEW_PIXELS = 1100;

interface PreviewOptions {
  /** Keeps the current image, whatever changes. */
  isPaused?: boolean;
  /** Previews that share a queue reach the engine one at a time, so that other work can pass between them. */
  queue?: SerialQueue;
}

/**
 * Renders the cleaned page for a view whose long edge is `longEdge` points. A change waits for the render in
 * progress instead of cancelling it, so that images keep arriving while a slider moves.
 */
export function useScanPreview(
  { id, corners, rotation, mode, contrast, brightness }: SessionPage,
  longEdge: number,
  { isPaused, queue }: PreviewOptions = {},
): AsyncValue<ScanPreview> {
  const { engine } = useServices();
  const latestRequest = {
    page: { imageUri: useScanSession().getDisplayUri(id), corners, rotation, mode, contrast, brightness },
    longEdgePixels: Math.min(MAX_PREVIEW_PIXELS, PixelRatio.getPixelSizeForLayoutSize(longEdge)),
  };
  const [request, setRequest] = useState(latestRequest);
  const preview = useAsyncValue(
    useCallback(
      (signal) => {
        const renderPreview = (): Promise<ScanPreview> => engine.run('scan.renderPreview', request, { signal });
        return queue ? queue.runTask(renderPreview) : renderPreview();
      },
      [engine, queue, request],
    ),
  );
  const hasSettled = preview.value !== undefined || preview.hasFailed;
  if (hasSettled && !isPaused && JSON.stringify(request) !== JSON.stringify(latestRequest)) setRequest(latestRequest);
  return preview;
}
