import Check from 'lucide-react-native/icons/check';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { LogoTile } from '@/components/art/Logo';
import { RowCard } from '@/components/Card';
import { InlineBanner } from '@/components/InlineBanner';
import { PreferenceRow } from '@/components/PreferenceRow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { StatusIcon, StatusView } from '@/components/StatusView';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { requestUnlock, type UnlockMethod, type UnlockOutcome } from './requestUnlock';

const BENEFITS = [
  { name: 'compress', icon: Minimize2, color: 'categoryCompress' },
  { name: 'edit', icon: PenLine, color: 'categoryEdit' },
  { name: 'privacy', icon: ShieldCheck, color: 'categorySecurity' },
] as const;

/** How long the tick shows before the interrupted action resumes. */
const CONFIRMATION_MS = 1200;

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>): ReactElement {
  const { t } = useTranslation();
  const { entitlements } = useServices();
  const [status, setStatus] = useState<UnlockMethod | UnlockOutcome | null>(null);
  const [startUnlocking] = useAction(async (method: UnlockMethod) => {
    setStatus(method);
    setStatus(await requestUnlock(entitlements, method));
  });

  useEffect(() => {
    if (status !== 'unlocked') return undefined;
    const timer = setTimeout(navigation.goBack, CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [status, navigation]);

  const hasFailed = status === 'refused' || status === 'notRestored' || status === 'timedOut';
  return (
    <Screen>
      <ScreenHeader title={t('app.name')} subtitle={t('settings.purchaseDescription')} onClose={navigation.goBack} />
      <ScreenScrollView>
        {status === 'unlocked' ? (
          <StatusView
            art={<StatusIcon icon={Check} tone="success" />}
            title={t('unlock.unlocked')}
            message={t('unlock.thanks')}
          />
        ) : (
          <StatusView art={<LogoTile size={96} />} title={t('unlock.title')} message={t('unlock.message')}>
            <RowCard>
              {BENEFITS.map(({ name, icon, color }) => (
                <PreferenceRow key={name} icon={icon} color={color} title={t(`unlock.benefits.${name}`)} />
              ))}
            </RowCard>
          </StatusView>
        )}
      </ScreenScrollView>
      {status !== 'unlocked' && (
        <ActionFooter>
          <Column gap="md">
            {hasFailed && (
              <InlineBanner tone={status === 'timedOut' ? 'warning' : 'danger'} message={t(`unlock.${status}`)} />
            )}
            <AppButton
              label={t('unlock.unlock')}
              isBusy={status === 'purchase'}
              onPress={() => startUnlocking('purchase')}
            />
          </Column>
          <AppButton
            label={t('unlock.restore')}
            variant="plain"
            isBusy={status === 'restore'}
            onPress={() => startUnlocking('restore')}
          />
        </ActionFooter>
      )}
    </Screen>
  );
}
