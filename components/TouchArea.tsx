import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DISABLED_OPACITY, MOTION } from '@/constants/theme';

export interface TouchAreaProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** A long press, or a right click where there is a mouse. */
  onMenuRequest?: () => void;
}

/** The base of everything that can be tapped: a button role, and pressed, hovered and disabled looks. */
export function TouchArea({ style, disabled, onPress, onMenuRequest, ...props }: TouchAreaProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isHovered, setIsHovered] = useState(false);
  const menuProps = onMenuRequest && {
    onLongPress: () => onMenuRequest(),
    onContextMenu: (event: SyntheticEvent) => {
      event.preventDefault();
      onMenuRequest();
    },
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...menuProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: MOTION.pressScale }] },
  disabled: { opacity: DISABLED_OPACITY },
});
