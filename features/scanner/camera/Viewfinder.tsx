import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/theme';
import { fitSize, rotateSize, type Size } from '@/domain/geometry';
import { useElementSize } from '@/hooks/useElementSize';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CameraPreviewProps, CameraStream } from '@/services/scanning/CameraSource';
import type { PageTracker } from '@/services/scanning/PageTracker';
import { EdgeOverlay } from './EdgeOverlay';

const SENSOR_SHAPE = { width: 4, height: 3 };

interface ViewfinderProps extends Omit<CameraPreviewProps, 'onReady'> {
  tracker: PageTracker;
  imageSize: Size | undefined;
  blinkOpacity: SharedValue<number>;
  hint: ReactNode;
  /** Called with null when the camera stops. */
  onStreamChange: (stream: CameraStream | null) => void;
}

export function Viewfinder({
  tracker,
  imageSize,
  blinkOpacity,
  hint,
  onStreamChange,
  ...previewProps
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { Preview } = useServices().cameraSource;
  const window = useWindowDimensions();
  const [stageSize, handleLayout] = useElementSize();
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));
  useScreenAwake();

  useEffect(() => () => onStreamChange(null), [onStreamChange]);

  // The view has the camera's own shape, because iOS crops each photo to it.
  const shape = imageSize ?? rotateSize(SENSOR_SHAPE, window.height > window.width ? 90 : 0);
  const viewSize = stageSize && fitSize(shape, stageSize);

  return (
    <View testID="viewfinder" onLayout={handleLayout} style={styles.stage}>
      {stageSize && viewSize && (
        <View style={[styles.view, viewSize.width < stageSize.width - 1 && styles.rounded, viewSize]}>
          <Preview {...previewProps} onReady={onStreamChange} />
          <EdgeOverlay tracker={tracker} viewSize={viewSize} />
          <Animated.View style={[styles.blink, blinkStyle]} />
        </View>
      )}
      <View style={[styles.hint, { height: viewSize?.height }]}>{hint}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  view: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  rounded: { borderRadius: RADII.card },
  blink: { position: 'absolute', inset: 0, backgroundColor: colors.paper, pointerEvents: 'none' },
  hint: { position: 'absolute', width: '100%', paddingTop: SPACING.md },
}));
