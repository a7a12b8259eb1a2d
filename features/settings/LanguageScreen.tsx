import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/Card';
import { OPTION_DIVIDER_INSET, OptionRow } from '@/components/OptionRow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LANGUAGES, LANGUAGE_NAMES } from '@/domain/languages';
import type { ScreenProps } from '@/hooks/navigation';
import { usePreferences, usePreferencesUpdater } from '@/hooks/usePreferences';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = usePreferencesUpdater();
  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <RowCard role="radiogroup" aria-label={t('settings.language')} dividerInset={OPTION_DIVIDER_INSET}>
          {[null, ...LANGUAGES].map((language) => (
            <OptionRow
              key={language ?? 'device'}
              title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
              isSelected={language === preferences.language}
              onSelect={() => updatePreferences({ language })}
            />
          ))}
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
