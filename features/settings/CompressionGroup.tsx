import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/Card';
import { showMenu } from '@/components/overlay/MenuSheet';
import { promptText } from '@/components/overlay/TextPromptSheet';
import { PreferenceRow } from '@/components/PreferenceRow';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { NAMED_PRESETS } from '@/domain/compress/settings';
import { hasReservedCharacters } from '@/domain/fileNames';
import { useAction } from '@/hooks/useAction';
import { usePreferences, usePreferencesUpdater } from '@/hooks/usePreferences';

const MAX_SUFFIX_LENGTH = 40;

export function CompressionGroup(): ReactElement {
  const { t } = useTranslation();
  const { defaultPreset, suffix, keepOriginals } = usePreferences();
  const updatePreferences = usePreferencesUpdater();

  const [choosePreset] = useAction(async () => {
    const items = NAMED_PRESETS.map((preset) => ({
      value: preset,
      label: t(`presets.${preset}`),
      description: t(`compressionForm.descriptions.${preset}`),
      isSelected: preset === defaultPreset,
    }));
    const chosenPreset = await showMenu(t('settings.defaultPreset'), items);
    if (chosenPreset) updatePreferences({ defaultPreset: chosenPreset });
  });

  const [editSuffix] = useAction(() =>
    promptText({
      title: t('settings.suffix'),
      message: t('settings.suffixMessage'),
      label: t('settings.suffix'),
      submitLabel: t('actions.save'),
      initialText: suffix,
      keepsSpaces: true,
      maxLength: MAX_SUFFIX_LENGTH,
      getHint: (text) => t('settings.suffixExample', { suffix: text }),
      getError: (text) => (hasReservedCharacters(text) ? t('settings.suffixInvalid') : undefined),
      submitText: async (text) => updatePreferences({ suffix: text }),
    }),
  );

  return (
    <RowCard>
      <PreferenceRow
        icon={Gauge}
        color="categoryCompress"
        title={t('settings.defaultPreset')}
        value={t(`presets.${defaultPreset}`)}
        onPress={choosePreset}
      />
      <PreferenceRow
        icon={TextCursorInput}
        color="categoryCompress"
        title={t('settings.suffix')}
        value={suffix}
        onPress={editSuffix}
      />
      <PreferenceRow icon={Copy} color="categoryCompress" title={t('settings.keepOriginals')}>
        <ToggleSwitch
          label={t('settings.keepOriginals')}
          value={keepOriginals}
          onValueChange={(value) => updatePreferences({ keepOriginals: value })}
        />
      </PreferenceRow>
    </RowCard>
  );
}
