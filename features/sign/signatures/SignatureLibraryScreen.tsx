import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView, StatusIcon, StatusView } from '@/components/StatusView';
import { RADII } from '@/constants/theme';
import { MAX_SAVED_SIGNATURE_COUNT } from '@/domain/security/signature';
import type { ScreenProps } from '@/hooks/navigation';
import { SignatureCard } from './SignatureCard';
import { useSignatureCreator, useSignatures } from './useSignatures';

export function SignatureLibraryScreen({ navigation }: ScreenProps<'SignatureLibrary'>): ReactElement {
  const { t } = useTranslation();
  const { value: signatures, hasFailed, error, retryLoad } = useSignatures();
  const createSignature = useSignatureCreator({ offersLibrary: false });
  const addButton = <AppButton label={t('signatureLibrary.add')} icon={Plus} onPress={createSignature} />;
  return (
    <Screen>
      <ScreenHeader
        title={t('signatureLibrary.title')}
        subtitle={
          signatures && t('common.numberOfTotal', { number: signatures.length, total: MAX_SAVED_SIGNATURE_COUNT })
        }
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        {hasFailed && <ErrorView error={error} onRetry={retryLoad} />}
        {!signatures && !hasFailed && <Skeleton style={{ height: 166, borderRadius: RADII.card }} />}
        {signatures?.length === 0 && (
          <StatusView
            art={<StatusIcon icon={Signature} />}
            title={t('signatureLibrary.emptyTitle')}
            message={t('signatureLibrary.emptyMessage')}
          >
            {addButton}
          </StatusView>
        )}
        {signatures?.map((signature) => (
          <SignatureCard key={signature.id} signature={signature} />
        ))}
      </ScreenScrollView>
      {Boolean(signatures?.length) && <ActionFooter>{addButton}</ActionFooter>}
    </Screen>
  );
}
