import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const SELECTED_COLORS = { solid: 'contentOnSolid', subtle: 'categoryScan' } as const;

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  chips: { value: Value; label: string }[];
  value: Value;
  variant: keyof typeof SELECTED_COLORS;
  onValueChange: (value: Value) => void;
}

/** A choice of one, in the capsules of a camera's controls. */
export function ChipGroup<Value>({ label, chips, value, variant, onValueChange }: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, variant === 'solid' && styles.track]}>
      {chips.map((chip) => {
        const isSelected = chip.value === value;
        return (
          <TouchArea
            key={chip.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(chip.value)}
            style={styles.target}
          >
            <View style={[styles.chip, variant === 'solid' && styles.wideChip, isSelected && styles[variant]]}>
              <AppText
                variant="control"
                color={isSelected ? SELECTED_COLORS[variant] : 'contentSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {chip.label}
              </AppText>
            </View>
          </TouchArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignSelf: 'center', paddingHorizontal: SPACING.xs },
  track: { borderRadius: RADII.round, backgroundColor: colors.surfaceMuted },
  target: { height: MIN_TOUCH_SIZE, flexShrink: 1, paddingVertical: SPACING.xs, borderRadius: RADII.round },
  chip: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  wideChip: { paddingHorizontal: SPACING.lg + SPACING.xs },
  solid: { backgroundColor: colors.paper },
  subtle: { backgroundColor: colors.surfaceMuted },
}));
