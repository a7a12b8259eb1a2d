import CircleX from 'lucide-react-native/icons/circle-x';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { LabeledSlider } from '@/components/LabeledSlider';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Row } from '@/components/Stack';
import {
  MAX_WATERMARK_TEXT_LENGTH,
  WATERMARK_LAYOUTS,
  WATERMARK_OPACITY_RANGE,
  WATERMARK_SCALE_RANGE,
} from '@/domain/stamp/watermark';
import { useFormatters } from '@/hooks/useFormatters';
import { ImageField } from './ImageField';
import type { WatermarkForm } from './useWatermarkForm';

interface FormProps {
  form: WatermarkForm;
}

const ROTATION_RANGE = { min: -180, max: 180 };
const SIZE_PERCENT_RANGE = { min: WATERMARK_SCALE_RANGE.min * 100, max: WATERMARK_SCALE_RANGE.max * 100 };
/** Coarse enough that a thumb can hit 0° and 100%. */
const SLIDER_STEP = 5;

function TextField({ form: { values, updateValues, hasMissingGlyphs } }: FormProps): ReactElement {
  const { t } = useTranslation();
  const setText = (text: string): void => updateValues({ text });
  return (
    <FormField
      label={t('watermark.textField')}
      isLabelHidden
      placeholder={t('watermark.textField')}
      value={values.text}
      maxLength={MAX_WATERMARK_TEXT_LENGTH}
      enterKeyHint="done"
      error={hasMissingGlyphs ? t('errors.unsupportedStampText') : undefined}
      onChangeText={setText}
      trailing={
        values.text !== '' && (
          <IconButton icon={CircleX} label={t('actions.clear')} color="contentSecondary" onPress={() => setText('')} />
        )
      }
    />
  );
}

function Sliders({ form: { values, updateValues } }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const sizePercent = Math.round(values.scale * 100);
  return (
    <View>
      <LabeledSlider
        label={t('watermark.opacity')}
        value={values.opacity}
        valueText={formatPercent(values.opacity)}
        range={WATERMARK_OPACITY_RANGE}
        onValueChange={(opacity) => updateValues({ opacity })}
      />
      <LabeledSlider
        label={t('watermark.rotation')}
        value={values.rotationDeg}
        valueText={`${formatNumber(values.rotationDeg)}°`}
        range={ROTATION_RANGE}
        step={SLIDER_STEP}
        onValueChange={(rotationDeg) => updateValues({ rotationDeg })}
      />
      <LabeledSlider
        label={t('markup.size')}
        value={sizePercent}
        valueText={formatPercent(sizePercent)}
        range={SIZE_PERCENT_RANGE}
        step={SLIDER_STEP}
        onValueChange={(percent) => updateValues({ scale: percent / 100 })}
      />
    </View>
  );
}

export function WatermarkControls({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { values, updateValues } = form;
  return (
    <>
      <Row gap="sm" style={styles.pickers}>
        <SegmentedPicker
          label={t('watermark.kind')}
          segments={[
            { value: 'text', label: t('watermark.text'), icon: Type },
            { value: 'image', label: t('watermark.image'), icon: ImageIcon },
          ]}
          value={values.kind}
          onValueChange={(kind) => updateValues({ kind })}
          style={styles.picker}
        />
        <SegmentedPicker
          label={t('watermark.layout')}
          segments={WATERMARK_LAYOUTS.map((value) => ({ value, label: t(`watermark.${value}`) }))}
          value={values.layout}
          onValueChange={(layout) => updateValues({ layout })}
          style={styles.picker}
        />
      </Row>
      {values.kind === 'text' ? (
        <TextField form={form} />
      ) : (
        <ImageField image={values.image} onImageChange={(image) => updateValues({ image })} />
      )}
      <Sliders form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexWrap: 'wrap' },
  picker: { flexGrow: 1 },
});
