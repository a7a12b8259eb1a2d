import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DEFAULT_TIMESTAMP_URL, isValidTimestampUrl } from '@/domain/security/timestamp';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

export function TimeServerScreen({ navigation }: ScreenProps<'TimeServer'>): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const [text, setText] = useState(usePreferences().timeServerUrl ?? DEFAULT_TIMESTAMP_URL);
  const url = text.trim();
  const isValid = isValidTimestampUrl(url);
  const isDefault = url === DEFAULT_TIMESTAMP_URL;

  const [startSaving, isSaving] = useAction(async () => {
    if (!isValid) return;
    await preferences.updateValue((current) => ({ ...current, timeServerUrl: isDefault ? null : url }));
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title={t('settings.timeServer')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Card>
          <FormField
            label={t('timeServer.address')}
            hint={t('timeServer.hint')}
            error={isValid ? undefined : t('timeServer.invalid')}
            value={text}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setText}
            onSubmitEditing={() => startSaving()}
          />
          <AppButton
            label={t('timeServer.useDefault')}
            variant="tonal"
            disabled={isDefault}
            onPress={() => setText(DEFAULT_TIMESTAMP_URL)}
          />
        </Card>
        <InlineBanner icon={ShieldCheck} message={t('timeServer.explanation')} />
      </ScreenScrollView>
      <ActionFooter>
        <AppButton label={t('actions.save')} disabled={!isValid} isBusy={isSaving} onPress={startSaving} />
      </ActionFooter>
    </Screen>
  );
}
