import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';

/** The empty or ticked circle of a selectable row or page. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <AppIcon icon={Check} color="contentOnSolid" size={14} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.brandSolid, backgroundColor: colors.brandSolid },
}));
