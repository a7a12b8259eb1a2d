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

export function LabeledSlider(props: LabeledSliderProps): ReactElement {
  const { label, value, valueText, range, step = 1, onValueChange, onSlidingComplete } = props;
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
          // The slider takes a value of 0 as unset, so its own range always starts at 0.
          value={value - range.min}
          maximumValue={range.max - range.min}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.brandSolid}
          maximumTrackTintColor={applyOpacity(colors.outlineStrong, 0.35)}
          thumbTintColor={colors.brandSolid}
          style={styles.slider}
          onValueChange={(offset) => onValueChange(range.min + offset)}
          onSlidingComplete={(offset) => onSlidingComplete?.(range.min + offset)}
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
