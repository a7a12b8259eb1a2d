import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'contentPrimary',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
