import type { ReactElement } from 'react';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';

interface SizeTextProps {
  bytes: number;
  variant: 'display' | 'title';
  color?: ColorName;
}

/** A file size as a large number with a smaller unit. */
export function SizeText({ bytes, variant, color }: SizeTextProps): ReactElement {
  const { value, unit } = useFormatters().formatSizeParts(bytes);
  const textProps = { color, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <AppText variant={variant} style={{ flexShrink: 0 }} {...textProps}>
      {value}
      <AppText variant={variant === 'display' ? 'title' : 'control'} {...textProps}>
        {`\u00a0${unit}`}
      </AppText>
    </AppText>
  );
}
