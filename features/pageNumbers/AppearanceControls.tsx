import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ColorPicker } from '@/components/ColorPicker';
import { LabeledSlider } from '@/components/LabeledSlider';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Column, Row } from '@/components/Stack';
import { BOX_COLORS } from '@/domain/stamp/colors';
import { NUMBER_SIZE_RANGE, type PageNumberStyle } from '@/domain/stamp/pageNumbers';

interface AppearanceControlsProps {
  numberStyle: PageNumberStyle;
  onStyleChange: (changes: Partial<PageNumberStyle>) => void;
}

const FONT_FAMILIES = ['Arimo', 'Tinos', 'Cousine'] as const;
const BACKGROUNDS = ['none', 'box'] as const;

function LabeledPicker<Value extends string>(props: ComponentProps<typeof SegmentedPicker<Value>>): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <AppText aria-hidden variant="control" style={styles.label}>
        {props.label}
      </AppText>
      <SegmentedPicker {...props} style={styles.picker} />
    </Row>
  );
}

export function AppearanceControls({ numberStyle, onStyleChange }: AppearanceControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <LabeledPicker
        label={t('pageNumbers.font')}
        segments={FONT_FAMILIES.map((value) => ({ value, label: t(`pageNumbers.fonts.${value}`) }))}
        value={numberStyle.font}
        onValueChange={(font) => onStyleChange({ font })}
      />
      <LabeledSlider
        label={t('markup.size')}
        value={numberStyle.sizePt}
        valueText={t('markup.points', { points: numberStyle.sizePt })}
        range={NUMBER_SIZE_RANGE}
        onValueChange={(sizePt) => onStyleChange({ sizePt })}
      />
      <LabeledPicker
        label={t('pageNumbers.background')}
        segments={BACKGROUNDS.map((value) => ({ value, label: t(`pageNumbers.${value}`) }))}
        value={numberStyle.background}
        onValueChange={(background) => onStyleChange({ background })}
      />
      {numberStyle.background === 'box' && (
        <Row style={styles.colors}>
          <ColorPicker
            palette={BOX_COLORS}
            value={numberStyle.bgColor}
            onValueChange={(bgColor) => onStyleChange({ bgColor })}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  label: { minWidth: 88 },
  picker: { flexGrow: 1 },
  colors: { justifyContent: 'flex-end' },
});
