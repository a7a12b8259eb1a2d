import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { ScreenScrollView } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { StatusIcon, StatusView } from '@/components/StatusView';
import { PendingIndicator } from '@/features/scanner/ScanThumbnail';
import { useHasAnalysisFailed, useScanSession } from '@/features/scanner/useScanSession';
import { useAction } from '@/hooks/useAction';

/** A page whose analysis is running or has failed. */
export function PendingPage({ pageId }: { pageId: string }): ReactElement {
  const { t } = useTranslation();
  const session = useScanSession();
  const [retryAnalysis] = useAction(() => session.analyzePage(pageId));
  if (!useHasAnalysisFailed(pageId)) {
    return (
      <Column isFlexible style={{ justifyContent: 'center' }}>
        <PendingIndicator />
      </Column>
    );
  }
  return (
    <ScreenScrollView>
      <StatusView
        art={<StatusIcon icon={TriangleAlert} tone="danger" />}
        title={t('scan.page.failedTitle')}
        message={t('scan.page.failedMessage')}
      >
        <AppButton label={t('actions.retry')} icon={RotateCw} onPress={retryAnalysis} />
      </StatusView>
    </ScreenScrollView>
  );
}
