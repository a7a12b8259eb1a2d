import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIGHT_THEME, applyOpacity, type CategoryColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';

interface CategoryIconProps {
  icon: LucideIcon;
  color: CategoryColor;
  size?: number;
  /** The colour on its own tint, in place of white on the colour. */
  isTinted?: boolean;
}

const TINT_OPACITY = 0.12;

export function CategoryIcon({ icon, color, size = 30, isTinted }: CategoryIconProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isTinted ? applyOpacity(colors[color], TINT_OPACITY) : LIGHT_THEME.colors[color];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor,
      }}
    >
      <AppIcon icon={icon} color={isTinted ? color : 'contentOnGradient'} size={Math.round(size * 0.54)} />
    </View>
  );
}
