import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, applyOpacity } from '@/constants/theme';
import type { NumberRange } from '@/domain/numbers';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface LabeledSliderProps {
  label: string;
  value: number;
  /** The value with its unit, such as "25%". */
  valueText: string;
  range: NumberRange;
  step?: number;
  onValueChange: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
}

export function LabeledSlider({ label, valueText, range, step = 1, ...props }: LabeledSliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <AppText aria-hidden variant="control" style={styles.label}>
        {label}
      </AppText>
      <Row gap="sm" style={styles.control}>
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.brandSolid}
          maximumTrackTintColor={applyOpacity(colors.outlineStrong, 0.35)}
          thumbTintColor={colors.brandSolid}
          style={styles.slider}
          {...props}
        />
        <AppText aria-hidden variant="footnote" color="contentSecondary" style={styles.value}>
          {valueText}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { minWidth: 88 },
  control: { flexGrow: 1, flexBasis: 160 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
