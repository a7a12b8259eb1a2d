import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { RowCard } from '@/components/Card';
import { PresetList } from '@/components/compression/PresetList';
import { TargetSizeCard } from '@/components/compression/TargetSizeCard';
import { useSettingsName } from '@/components/compression/useSettingsName';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { PreferenceRow } from '@/components/PreferenceRow';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { getFormSettings, type CompressionForm } from '@/domain/compress/form';
import { useAction } from '@/hooks/useAction';
import type { BatchOptions } from '@/services/batch/BatchSession';

export interface BatchSetup extends BatchOptions {
  /** The last valid form, from which `settings` came. */
  form: CompressionForm;
}

interface SetupProps {
  setup: BatchSetup;
  onChange: (setup: BatchSetup) => void;
}

/** Each valid change applies at once, so dismissing the sheet loses nothing. */
function SettingsSheet({ setup, onChange, onClose }: SetupProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [form, setForm] = useState(setup.form);

  function updateForm(changes: Partial<CompressionForm>): void {
    const newForm = { ...form, ...changes };
    const settings = getFormSettings(newForm);
    setForm(newForm);
    if (settings) onChange({ ...setup, form: newForm, settings });
  }

  // The target field comes first, where the keyboard cannot cover it.
  return (
    <ModalSheet
      title={t('batch.settings')}
      onClose={onClose}
      footer={<AppButton label={t('actions.done')} disabled={!getFormSettings(form)} onPress={onClose} />}
    >
      <TargetSizeCard form={form} onChange={updateForm} />
      <PresetList form={form} onChange={updateForm} />
    </ModalSheet>
  );
}

export function BatchOptionsCard({ setup, onChange }: SetupProps): ReactElement {
  const { t } = useTranslation();
  const settingsName = useSettingsName(setup.settings);
  const [showSettings] = useAction(() =>
    showSheet((closeSheet) => <SettingsSheet setup={setup} onChange={onChange} onClose={closeSheet} />),
  );
  return (
    <RowCard>
      <PreferenceRow
        icon={SlidersHorizontal}
        color="categoryCompress"
        title={t('batch.settings')}
        value={settingsName}
        onPress={showSettings}
      />
      <PreferenceRow
        icon={BadgeCheck}
        color="categorySecurity"
        title={t('batch.includeSigned')}
        description={t('batch.includeSignedDescription')}
      >
        <ToggleSwitch
          label={t('batch.includeSigned')}
          value={setup.removeSignatures}
          onValueChange={(removeSignatures) => onChange({ ...setup, removeSignatures })}
        />
      </PreferenceRow>
    </RowCard>
  );
}
