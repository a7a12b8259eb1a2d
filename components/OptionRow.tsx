import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { RowLabel } from './RowLabel';
import { SelectionMark } from './SelectionMark';
import { TouchArea } from './TouchArea';

/** Lines a divider up with the title. */
export const OPTION_DIVIDER_INSET = 48;

interface OptionRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  disabled?: boolean;
  /** Shown at the far end. */
  children?: ReactNode;
}

/** One radio option of a RowCard. */
export function OptionRow({
  title,
  description,
  isSelected,
  onSelect,
  disabled,
  children,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <TouchArea
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.raised]}
    >
      {isSelected && <View style={styles.highlight} />}
      <SelectionMark isSelected={isSelected} />
      <RowLabel title={title} description={description} />
      {children}
    </TouchArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  raised: { zIndex: 1 },
  highlight: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.brandSolid,
    backgroundColor: colors.brandSubtle,
  },
}));
