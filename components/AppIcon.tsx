import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control around it carries the label. */
export const AppIcon = memo(function AppIcon({
  icon: Icon,
  color = 'contentPrimary',
  size = ICON_SIZE,
  strokeWidth = 2,
}: AppIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Icon color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
