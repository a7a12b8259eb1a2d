import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { LabeledSlider } from '@/components/LabeledSlider';
import { OPTION_DIVIDER_INSET, OptionRow } from '@/components/OptionRow';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { SPACING } from '@/constants/theme';
import type { CompressionForm } from '@/domain/compress/form';
import { DPI_RANGE, JPEG_QUALITY_RANGE, NAMED_PRESETS, type NamedPreset } from '@/domain/compress/settings';

export interface CompressionFormProps {
  form: CompressionForm;
  onChange: (changes: Partial<CompressionForm>) => void;
}

function CustomControls({ form, onChange }: CompressionFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.customControls}>
      <LabeledSlider
        label={t('compressionForm.dpi')}
        value={form.dpi}
        valueText={String(form.dpi)}
        range={DPI_RANGE}
        onValueChange={(dpi) => onChange({ dpi })}
        step={6}
      />
      <LabeledSlider
        label={t('compressionForm.jpegQuality')}
        value={form.jpegQuality}
        valueText={String(form.jpegQuality)}
        range={JPEG_QUALITY_RANGE}
        onValueChange={(jpegQuality) => onChange({ jpegQuality })}
      />
      <Row gap="md">
        <RowLabel title={t('compressionForm.grayscale')} />
        <ToggleSwitch
          label={t('compressionForm.grayscale')}
          value={form.grayscale}
          onValueChange={(grayscale) => onChange({ grayscale })}
        />
      </Row>
    </View>
  );
}

interface PresetListProps extends CompressionFormProps {
  renderEstimate?: (preset: NamedPreset, isSelected: boolean) => ReactElement;
}

export function PresetList({ form, onChange, renderEstimate }: PresetListProps): ReactElement {
  const { t } = useTranslation();
  const selectedPreset = form.hasTarget ? null : form.preset;
  return (
    <RowCard role="radiogroup" aria-label={t('compressionForm.quality')} dividerInset={OPTION_DIVIDER_INSET}>
      {NAMED_PRESETS.map((preset) => (
        <OptionRow
          key={preset}
          title={t(`presets.${preset}`)}
          description={t(`compressionForm.descriptions.${preset}`)}
          isSelected={preset === selectedPreset}
          onSelect={() => onChange({ preset, hasTarget: false })}
        >
          {renderEstimate?.(preset, preset === selectedPreset)}
        </OptionRow>
      ))}
      <>
        <OptionRow
          title={t('presets.custom')}
          isSelected={selectedPreset === 'custom'}
          onSelect={() => onChange({ preset: 'custom', hasTarget: false })}
        >
          <Row gap="xs" style={styles.customNote}>
            <AppText variant="footnote" color="contentSecondary">
              {t('compressionForm.descriptions.custom')}
            </AppText>
            {selectedPreset !== 'custom' && <AppIcon icon={ChevronDown} color="contentSecondary" size={18} />}
          </Row>
        </OptionRow>
        {selectedPreset === 'custom' && <CustomControls form={form} onChange={onChange} />}
      </>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  customNote: { maxWidth: '50%' },
  customControls: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});
