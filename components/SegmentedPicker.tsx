import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchArea } from './TouchArea';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface SegmentedPickerProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedPicker<Value extends string | number>(props: SegmentedPickerProps<Value>): ReactElement {
  const { label, segments, value, onValueChange, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'brandSolid' : 'contentSecondary';
        return (
          <TouchArea
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            disabled={segment.disabled}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onValueChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <AppIcon icon={segment.icon} color={color} size={16} />}
            <AppText variant="control" color={color} isCentered>
              {segment.label}
            </AppText>
          </TouchArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  segment: {
    minHeight: 36,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.field - 2,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: SHADOWS.raised },
}));
