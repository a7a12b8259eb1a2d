import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getTopSheet, overlayStore } from '@/components/overlay/overlayStore';
import type { CaptureStatus } from '@/domain/scan/autoCapture';
import { useAction, useErrorReporter } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { CameraStream } from '@/services/scanning/CameraSource';
import type { PageTracker } from '@/services/scanning/PageTracker';

const BLINK_OPACITY = 0.7;

interface LiveCaptureOptions {
  tracker: PageTracker;
  isAutomatic: boolean;
  isPaused: boolean;
  /** Receives a temporary file, which is deleted afterwards unless it was moved. */
  onPhoto: (photoUri: string) => Promise<void>;
}

interface LiveCapture {
  capturePage: () => void;
  status: CaptureStatus;
  /** When the countdown to an automatic capture began; null when there is none. */
  stableSinceMs: number | null;
  /** Of the white that covers the viewfinder for a moment after each capture. */
  blinkOpacity: SharedValue<number>;
}

/** Tracks the page in `stream`, and photographs it when it is ready or when `capturePage` is called. */
export function useLiveCapture(stream: CameraStream | null, options: LiveCaptureOptions): LiveCapture {
  const { tracker, isAutomatic, isPaused, onPhoto } = options;
  const { temporaryFiles } = useServices();
  const reportError = useErrorReporter();
  const hasOpenSheet = useStore(overlayStore, (state) => getTopSheet(state) !== undefined);
  const status = useStore(tracker.store, (state) => state.status);
  const stableSinceMs = useStore(tracker.store, ({ anchor }) =>
    isAutomatic && anchor?.corners ? anchor.timestampMs : null,
  );
  const blinkOpacity = useSharedValue(0);

  const [capturePage] = useAction(async () => {
    if (!stream) return;
    await temporaryFiles.withFileUri(async (photoUri) => {
      await tracker.capturePhoto(stream, photoUri);
      // The feedback tells the user that the page may be moved, so it comes after the exposure.
      void impactAsync(ImpactFeedbackStyle.Medium);
      blinkOpacity.set(BLINK_OPACITY);
      blinkOpacity.set(withTiming(0));
      await onPhoto(photoUri);
    }, 'jpg');
  });

  const handleReady = useEffectEvent(() => {
    if (isAutomatic) capturePage();
  });

  useEffect(() => {
    if (!stream || isPaused || hasOpenSheet) return undefined;
    return tracker.startTracking(stream, { onReady: () => handleReady(), onError: reportError });
  }, [tracker, stream, isPaused, hasOpenSheet, reportError]);

  return { capturePage, status, stableSinceMs, blinkOpacity };
}
