import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { PreviewImage } from '@/components/page/PageImage';
import { RADII } from '@/constants/theme';
import type { Point, Rect, Size } from '@/domain/geometry';
import { createThemedStyles } from '@/hooks/useTheme';

const RADIUS = 46;
const ZOOM = 3;
/** From the corner to the centre of the lens, on each axis: clear of the finger. */
const FINGER_CLEARANCE = 72;
const CROSSHAIR_LENGTH = 22;

interface MagnifierProps {
  imageUri: string;
  /** Where the photo lies on the stage. */
  imageRect: Rect;
  stageSize: Size;
  /** In points of the photo as laid out. */
  corners: DerivedValue<Point[]>;
  /** Null hides the lens, which stays mounted so that its image is ready. */
  cornerIndex: number | null;
}

export function Magnifier({ imageUri, imageRect, stageSize, corners, cornerIndex }: MagnifierProps): ReactElement {
  const styles = useStyles();
  const lensStyle = useAnimatedStyle(() => {
    const corner = corners.get()[cornerIndex ?? 0];
    const x = imageRect.x + corner.x;
    const y = imageRect.y + corner.y - FINGER_CLEARANCE;
    // Without room above the finger, the lens moves beside it, towards the middle.
    const sideways = clamp(2 * (RADIUS - y), 0, FINGER_CLEARANCE) * (x < stageSize.width / 2 ? 1 : -1);
    const centerX = clamp(x + sideways, RADIUS, stageSize.width - RADIUS);
    return { transform: [{ translateX: centerX - RADIUS }, { translateY: Math.max(0, y - RADIUS) }] };
  });
  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = corners.get()[cornerIndex ?? 0];
    return { transform: [{ translateX: RADIUS - x * ZOOM }, { translateY: RADIUS - y * ZOOM }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.lens, { opacity: cornerIndex === null ? 0 : 1 }, lensStyle]}>
      <Animated.View
        style={[styles.image, { width: imageRect.width * ZOOM, height: imageRect.height * ZOOM }, imageStyle]}
      >
        <PreviewImage uri={imageUri} />
      </Animated.View>
      <View style={styles.rim}>
        <View style={[styles.crosshair, { width: CROSSHAIR_LENGTH }]} />
        <View style={[styles.crosshair, { height: CROSSHAIR_LENGTH }]} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lens: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADII.round,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  image: { position: 'absolute' },
  rim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.paper,
    borderRadius: RADII.round,
  },
  crosshair: { position: 'absolute', width: 2, height: 2, backgroundColor: colors.categoryScan },
}));
