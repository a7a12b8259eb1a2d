import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { TouchArea } from '@/components/TouchArea';
import { MIN_TOUCH_SIZE, RADII, SPACING, applyOpacity } from '@/constants/theme';
import { NUMBER_POSITIONS, type NumberPosition } from '@/domain/stamp/pageNumbers';
import { createThemedStyles } from '@/hooks/useTheme';

interface PositionPickerProps {
  value: NumberPosition;
  onValueChange: (position: NumberPosition) => void;
}

const COLUMN_COUNT = 3;
const TEXT_LINE_WIDTHS = ['100%', '100%', '60%'] as const;

/** A miniature page with a target at each position. */
export function PositionPicker({ value, onValueChange }: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('pageNumbers.position')} style={styles.page}>
      <View style={styles.text}>
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.textLine, { width }]} />
        ))}
      </View>
      {NUMBER_POSITIONS.map((position) => (
        <TouchArea
          key={position}
          role="radio"
          aria-label={t(`pageNumbers.positions.${position}`)}
          aria-checked={position === value}
          onPress={() => onValueChange(position)}
          style={styles.target}
        >
          <View style={position === value ? styles.selectedMark : styles.mark}>
            {position === value && <AppIcon icon={Hash} color="contentOnSolid" size={14} strokeWidth={2.5} />}
          </View>
        </TouchArea>
      ))}
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    width: COLUMN_COUNT * MIN_TOUCH_SIZE,
    height: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  text: { position: 'absolute', inset: SPACING.lg, justifyContent: 'center', gap: 6 },
  textLine: { height: 4, borderRadius: RADII.round, backgroundColor: applyOpacity(colors.outlineStrong, 0.35) },
  target: { ...CENTERED, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADII.field },
  mark: { width: 16, height: 16, borderWidth: 1.5, borderRadius: RADII.round, borderColor: colors.outlineStrong },
  selectedMark: { ...CENTERED, width: 26, height: 26, borderRadius: RADII.round, backgroundColor: colors.brandSolid },
}));
