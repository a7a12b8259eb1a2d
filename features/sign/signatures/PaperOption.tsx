import type { ReactElement } from 'react';
import { TouchArea, type TouchAreaProps } from '@/components/TouchArea';
import { LIGHT_THEME, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** A radio option that shows ink, and so is light in both themes. */
export function PaperOption({ isSelected, style, ...props }: TouchAreaProps & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <TouchArea
      role="radio"
      aria-checked={isSelected}
      style={[styles.paper, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  // Light paper on a dark panel needs a wider ring to look selected.
  const ringWidth = isDark ? 4 : 2;
  return {
    paper: {
      padding: SPACING.sm,
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.outlineSubtle,
      backgroundColor: colors.paper,
    },
    selected: {
      padding: SPACING.sm + 1 - ringWidth,
      borderWidth: ringWidth,
      borderColor: colors.brandSolid,
      backgroundColor: LIGHT_THEME.colors.brandSubtle,
    },
  };
});
