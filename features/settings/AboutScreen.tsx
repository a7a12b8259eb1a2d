import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { LogoTile } from '@/components/art/Logo';
import { RowCard } from '@/components/Card';
import { PreferenceRow } from '@/components/PreferenceRow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { GroupLabel } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { APPLICATION_VERSION } from '@/constants/application';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/hooks/navigation';

const PRIVACY_STATEMENTS = [
  { name: 'onDevice', icon: ShieldCheck },
  { name: 'noTracking', icon: EyeOff },
  { name: 'timestamp', icon: Clock },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Column gap="xs" style={{ alignItems: 'center', paddingVertical: SPACING.lg }}>
          <LogoTile size={84} />
          <AppText variant="title" style={{ marginTop: SPACING.sm }}>
            {t('app.name')}
          </AppText>
          <AppText color="contentSecondary">{t('about.version', { version: APPLICATION_VERSION })}</AppText>
        </Column>
        <GroupLabel title={t('about.privacy')} />
        <RowCard>
          {PRIVACY_STATEMENTS.map(({ name, icon }) => (
            <PreferenceRow
              key={name}
              icon={icon}
              color="categoryCompress"
              title={t(`about.${name}Title`)}
              description={t(`about.${name}Message`)}
            />
          ))}
        </RowCard>
        <RowCard>
          <PreferenceRow
            icon={Scale}
            color="brandSolid"
            title={t('about.licenses')}
            description={t('about.licensesSubtitle')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
