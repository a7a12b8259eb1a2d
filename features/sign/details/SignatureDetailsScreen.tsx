import Signature from 'lucide-react-native/icons/signature';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView, StatusIcon, StatusView } from '@/components/StatusView';
import { RADII } from '@/constants/theme';
import type { ScreenProps } from '@/hooks/navigation';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDocument } from '@/hooks/useDocument';
import { useServices } from '@/hooks/useServices';
import { listSignatureEntries } from '@/services/signing/signatureEntries';
import { SignatureEntryCard } from './SignatureEntryCard';

export function SignatureDetailsScreen({ navigation, route }: ScreenProps<'SignatureDetails'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const document = useDocument(route.params.documentId);
  const loadEntries = useCallback(
    (signal: AbortSignal) => listSignatureEntries(services, document, signal),
    [services, document],
  );
  const { value: entries, hasFailed, error, retryLoad } = useAsyncValue(loadEntries);
  return (
    <Screen>
      <ScreenHeader title={t('document.signatureDetails')} subtitle={document.name} onBack={navigation.goBack} />
      <ScreenScrollView>
        {hasFailed && <ErrorView error={error} onRetry={retryLoad} />}
        {!entries && !hasFailed && <Skeleton style={{ height: 190, borderRadius: RADII.card }} />}
        {entries?.length === 0 && (
          <StatusView
            art={<StatusIcon icon={Signature} />}
            title={t('signatureDetails.emptyTitle')}
            message={t('signatureDetails.emptyMessage')}
          />
        )}
        {entries?.map((entry, index) => (
          <SignatureEntryCard key={index} document={document} entry={entry} signatureNumber={index + 1} />
        ))}
        {Boolean(entries?.length) && <InlineBanner message={t('signatureDetails.trustNote')} />}
      </ScreenScrollView>
    </Screen>
  );
}
