import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { LogoTile } from '@/components/art/Logo';
import { Card } from '@/components/Card';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { useAppNavigation } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';

export function PurchaseCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entitlements } = useServices();
  const { isCompact } = useLayout();
  const [isUnlocked, setIsUnlocked] = useState<boolean>();
  useFocusEffect(useCallback(() => void entitlements.isUnlocked().then(setIsUnlocked), [entitlements]));
  return (
    <Card>
      <Row gap="md">
        <LogoTile size={38} />
        <RowLabel title={t('app.name')} description={isCompact ? undefined : t('settings.purchaseDescription')} />
        {isUnlocked === true && <StatusTag label={t('unlock.unlocked')} tone="success" icon={Check} />}
        {isUnlocked === false && (
          <AppButton label={t('unlock.unlock')} variant="gradient" onPress={() => navigation.navigate('Unlock')} />
        )}
      </Row>
    </Card>
  );
}
