import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { RADII, SPACING } from '@/constants/theme';
import { fitSize } from '@/domain/geometry';
import { useElementSize } from '@/hooks/useElementSize';
import { useLayout } from '@/hooks/useLayout';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CameraPreviewProps, CameraStream } from '@/services/scanning/CameraSource';
import type { PageTracker } from '@/services/scanning/PageTracker';
import { EdgeOverlay } from './EdgeOverlay';

interface ViewfinderProps extends Omit<CameraPreviewProps, 'onReady'> {
  tracker: PageTracker;
  blinkOpacity: SharedValue<number>;
  hint: ReactNode;
  /** Called with null when the camera stops. */
  onStreamChange: (stream: CameraStream | null) => void;
}

export function Viewfinder({
  tracker,
  blinkOpacity,
  hint,
  onStreamChange,
  ...previewProps
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { Preview } = useServices().cameraSource;
  const { isWide } = useLayout();
  const [stageSize, handleLayout] = useElementSize();
  const frameAspectRatio = useStore(tracker.store, ({ frameSize }) => frameSize && frameSize.width / frameSize.height);
  useScreenAwake();

  useEffect(() => () => onStreamChange(null), [onStreamChange]);

  // A phone's stage is close to its camera's shape. Covering a wide window would hide much of the frame.
  const showsWholeFrame = isWide && stageSize && frameAspectRatio;
  const viewSize = showsWholeFrame ? fitSize({ width: frameAspectRatio, height: 1 }, stageSize) : stageSize;

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {viewSize && (
        <View style={[styles.view, isWide && styles.rounded, viewSize]}>
          <Preview {...previewProps} onReady={onStreamChange} />
          <EdgeOverlay tracker={tracker} viewSize={viewSize} />
          <Animated.View style={[styles.blink, { opacity: blinkOpacity }]} />
          <View style={styles.hint}>{hint}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  view: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  rounded: { borderRadius: RADII.card },
  blink: { position: 'absolute', inset: 0, backgroundColor: colors.paper, pointerEvents: 'none' },
  hint: { marginTop: SPACING.lg },
}));
