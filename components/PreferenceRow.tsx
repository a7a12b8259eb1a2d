import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type CategoryColor } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { CategoryIcon } from './CategoryIcon';
import { RowLabel } from './RowLabel';
import { TouchArea } from './TouchArea';

interface PreferenceRowProps {
  icon: LucideIcon;
  color: CategoryColor;
  title: string;
  description?: string;
  /** The current choice, shown before the chevron where there is room. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
  /** A control at the far end of a row without `onPress`. */
  children?: ReactNode;
}

export function PreferenceRow(props: PreferenceRowProps): ReactElement {
  const { icon, color, title, description, value, onPress, disabled, children } = props;
  const isValueBelowTitle = useLayout().isCompact && description === undefined;
  const label = (
    <View style={styles.label}>
      <CategoryIcon icon={icon} color={color} />
      <RowLabel title={title} description={isValueBelowTitle ? value : description} />
    </View>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, styles.wrappingRow]}>
        {label}
        {children}
      </View>
    );
  }
  return (
    <TouchArea onPress={onPress} disabled={disabled} style={styles.row}>
      {label}
      {value !== undefined && !isValueBelowTitle && (
        <AppText color="contentSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      <AppIcon icon={ChevronRight} color="contentSecondary" size={20} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs, paddingLeft: 14, paddingRight: SPACING.md },
  /** A control that leaves too little room for the label moves under it. */
  wrappingRow: { flexWrap: 'wrap' },
  label: {
    minHeight: 50,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '42%', flexShrink: 0, textAlign: 'right' },
});
