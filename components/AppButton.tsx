import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, applyOpacity, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { TouchArea, type TouchAreaProps } from './TouchArea';

const CONTENT_COLORS = {
  primary: 'contentOnSolid',
  tonal: 'brandSolid',
  neutral: 'contentPrimary',
  danger: 'contentOnSolid',
  neutralDanger: 'dangerSolid',
  gradient: 'contentOnGradient',
  plain: 'brandSolid',
  plainDanger: 'dangerSolid',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface AppButtonProps extends Omit<TouchAreaProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** Shows a spinner in place of the icon, and ignores taps. */
  isBusy?: boolean;
}

export function AppButton({
  label,
  icon,
  variant = 'primary',
  isBusy,
  onPress,
  style,
  ...props
}: AppButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <TouchArea
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'gradient' && <BrandGradient />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <AppIcon icon={icon} color={color} size={20} />
      )}
      <AppText variant={variant.startsWith('plain') ? 'rowTitle' : 'button'} color={color} isCentered>
        {label}
      </AppText>
    </TouchArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: colors.brandSolid },
  tonal: { backgroundColor: colors.brandSubtle, borderWidth: 1, borderColor: applyOpacity(colors.brandSolid, 0.35) },
  neutral: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerSolid },
  neutralDanger: { backgroundColor: colors.surfaceMuted },
  gradient: {
    minHeight: 46,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  plainDanger: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
}));
