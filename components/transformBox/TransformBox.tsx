import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { LIGHT_THEME, RADII, SHADOWS, SPACING, applyOpacity } from '@/constants/theme';
import type { Point, Rect, Size } from '@/domain/geometry';
import { useElementSize } from '@/hooks/useElementSize';
import { moveBox, resizeBox, scaleBox, type Corner } from './boxGeometry';
import { CornerHandle } from './CornerHandle';
import { useBoxActions } from './useBoxActions';

interface TransformBoxProps {
  /** Read by screen readers. */
  label: string;
  /** In points from the top left of the page. */
  rect: Rect;
  pageSize: Size;
  /** Layout units per point. */
  scale: number;
  keepsAspectRatio?: boolean;
  /** Called when a gesture ends. */
  onRectChange: (rect: Rect) => void;
  /** Called with the point, on the page, of a tap beside the box. */
  onOutsidePress?: (point: Point) => void;
  /** Shows a Remove button beside the box. */
  onRemove?: () => void;
  /** Fills the box. */
  children?: ReactNode;
}

const CORNERS: Corner[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];
const MIN_LENGTH_POINTS = 24;
/** Small enough for fine placement, and large enough to let a tap reach the children. */
const MIN_DRAG_DISTANCE = 3;

interface RemoveButtonProps extends Pick<TransformBoxProps, 'pageSize' | 'scale'> {
  box: SharedValue<Rect>;
  onPress: () => void;
}

/** Above the box, or under it when it is at the top of the page. */
function RemoveButton({ box, pageSize, scale, onPress }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useElementSize();
  const positionStyle = useAnimatedStyle(() => {
    if (!size) return { opacity: 0 };
    const { x, y, width, height } = box.get();
    const topAbove = y * scale - size.height - SPACING.md;
    return {
      opacity: 1,
      left: clamp((x + width / 2) * scale - size.width / 2, 0, pageSize.width * scale - size.width - 1),
      top: topAbove >= 0 ? topAbove : (y + height) * scale + SPACING.xl,
    };
  });
  return (
    <Animated.View onLayout={handleLayout} style={[styles.floating, positionStyle]}>
      <TouchArea hitSlop={SPACING.xs} onPress={onPress} style={styles.removeButton}>
        <AppIcon icon={Trash} color="contentOnGradient" size={16} />
        <AppText variant="control" color="contentOnGradient" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('actions.remove')}
        </AppText>
      </TouchArea>
    </Animated.View>
  );
}

/**
 * A box that is dragged, and resized by its corners or by a pinch. It covers its parent, the page, because two
 * fingers do not fit on a small box. Put it beside a PageFrame, which would clip the handles.
 */
export function TransformBox(props: TransformBoxProps): ReactElement {
  const { label, rect, pageSize, scale, keepsAspectRatio = false, onRectChange, onOutsidePress, onRemove } = props;
  const constraints = { bounds: pageSize, minLength: MIN_LENGTH_POINTS, keepsAspectRatio };
  const actionProps = useBoxActions(rect, constraints, onRectChange);
  const { x, y, width, height } = rect;
  const box = useSharedValue<Rect>({ x, y, width, height });
  useLayoutEffect(() => box.set({ x, y, width, height }), [box, x, y, width, height]);

  const commitBox = (): void => {
    'worklet';
    scheduleOnRN(onRectChange, box.get());
  };
  const pinch = Gesture.Pinch()
    .withTestId('transformBox.pinch')
    .onChange(({ scaleChange }) => box.set(scaleBox(box.get(), scaleChange, constraints)))
    .onEnd(commitBox);
  // Each gesture applies only its latest change, so that a drag and a pinch can run together.
  const createDrag = (corner?: Corner): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        const offset = { x: changeX / scale, y: changeY / scale };
        box.set(corner ? resizeBox(box.get(), corner, offset, constraints) : moveBox(box.get(), offset, constraints));
      })
      .onEnd(commitBox);
  const move = createDrag().withTestId('transformBox.move').simultaneousWithExternalGesture(pinch);
  const outsideTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart((event) => onOutsidePress?.({ x: event.x / scale, y: event.y / scale }));

  const boxStyle = useAnimatedStyle(() => ({
    left: box.get().x * scale,
    top: box.get().y * scale,
    width: box.get().width * scale,
    height: box.get().height * scale,
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={outsideTap}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <GestureDetector gesture={move}>
          <Animated.View style={[styles.floating, boxStyle]}>
            <View role="img" aria-label={label} style={styles.outline} {...actionProps} />
            {props.children}
          </Animated.View>
        </GestureDetector>
        {CORNERS.map((corner) => (
          <CornerHandle
            key={`${corner.x},${corner.y}`}
            corner={corner}
            box={box}
            scale={scale}
            gesture={createDrag(corner)}
          />
        ))}
        {onRemove && <RemoveButton box={box} pageSize={pageSize} scale={scale} onPress={onRemove} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: LIGHT_THEME.colors.brandSolid,
    backgroundColor: applyOpacity(LIGHT_THEME.colors.brandSolid, 0.06),
    cursor: 'pointer',
  },
  removeButton: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: LIGHT_THEME.colors.contentPrimary,
    boxShadow: SHADOWS.raised,
  },
});
