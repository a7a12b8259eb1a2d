import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { TouchArea, type TouchAreaProps } from './TouchArea';

export interface IconButtonProps extends Omit<TouchAreaProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'muted' | 'onGradient';
  color?: ColorName;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TouchArea aria-label={label} style={[styles.target, style]} {...props}>
      <View
        style={[
          styles.plain,
          styles[variant],
          variant === 'onGradient' && { backgroundColor: colors.buttonOnGradient },
        ]}
      >
        <AppIcon icon={icon} color={variant === 'onGradient' ? 'contentOnGradient' : color} />
      </View>
    </TouchArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2, borderRadius: RADII.field },
  plain: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  muted: { borderRadius: RADII.round, backgroundColor: colors.surfaceMuted },
  onGradient: { borderRadius: RADII.field },
}));
