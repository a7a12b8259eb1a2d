import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { LIGHT_THEME, RADII, SHADOWS } from '@/constants/theme';

interface DividerHandleProps {
  /** From 0 at the left edge to 1 at the right. */
  position: SharedValue<number>;
  viewportWidth: number;
}

const HANDLE_SIZE = 48;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function DividerHandle({ position, viewportWidth }: DividerHandleProps): ReactElement {
  const { t } = useTranslation();
  const moveBy = (distance: number): void => {
    'worklet';
    position.set(clamp(position.get() + distance, 0, 1));
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX }) => moveBy(changeX / viewportWidth));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * viewportWidth }] }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="slider"
        aria-label={t('compare.divider')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
        style={[styles.track, positionStyle]}
      >
        <View style={styles.line} />
        <View style={styles.knob}>
          <ChevronsLeftRight color={LIGHT_THEME.colors.brandSolid} size={26} strokeWidth={2.5} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    width: 3,
    height: '100%',
    backgroundColor: LIGHT_THEME.colors.paper,
    boxShadow: '0 0 2px rgba(15, 23, 42, 0.7)',
  },
  knob: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: LIGHT_THEME.colors.paper,
    boxShadow: `${SHADOWS.raised}, ${SHADOWS.floating}`,
  },
});
