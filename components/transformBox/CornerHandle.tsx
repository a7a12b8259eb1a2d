import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppIcon } from '@/components/AppIcon';
import { LIGHT_THEME, MIN_TOUCH_SIZE, RADII, SHADOWS } from '@/constants/theme';
import type { Rect } from '@/domain/geometry';
import type { Corner } from './boxGeometry';

interface CornerHandleProps {
  corner: Corner;
  box: SharedValue<Rect>;
  scale: number;
  gesture: PanGesture;
}

/** Moves the touch target away from the box, so that a small box still has room to be dragged. */
const OUTWARD_OFFSET = 10;

export function CornerHandle({ corner, box, scale, gesture }: CornerHandleProps): ReactElement {
  const isPrimary = corner.x > 0 && corner.y > 0;
  const targetStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = box.get();
    return {
      left: (corner.x > 0 ? x + width : x) * scale - MIN_TOUCH_SIZE / 2 + corner.x * OUTWARD_OFFSET,
      top: (corner.y > 0 ? y + height : y) * scale - MIN_TOUCH_SIZE / 2 + corner.y * OUTWARD_OFFSET,
    };
  });
  const markOffset = { left: -corner.x * OUTWARD_OFFSET, top: -corner.y * OUTWARD_OFFSET };
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View aria-hidden style={[styles.target, targetStyle]}>
        <View style={[styles.mark, isPrimary && styles.primaryMark, markOffset]}>
          {isPrimary && <AppIcon icon={MoveDiagonal2} color="contentOnGradient" size={14} strokeWidth={2.5} />}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const { brandSolid, paper } = LIGHT_THEME.colors;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...CENTERED, position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, cursor: 'pointer' },
  mark: {
    ...CENTERED,
    width: 12,
    height: 12,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: brandSolid,
    backgroundColor: paper,
  },
  primaryMark: { width: 26, height: 26, borderColor: paper, backgroundColor: brandSolid, boxShadow: SHADOWS.raised },
});
