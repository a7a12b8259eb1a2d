import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { showSheet } from '@/components/overlay/overlayStore';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader';
import { ErrorView, StatusIcon, StatusView } from '@/components/StatusView';
import { useSignatures } from '@/features/sign/signatures/useSignatures';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocument';
import type { UnlockedCertificate } from '@/services/signing/CertificateLibrary';
import { CertifyRow } from './CertifyRow';
import { SignedSheet } from './SignedSheet';
import { SignWorkspace } from './SignWorkspace';
import { useDocumentSigner } from './useDocumentSigner';
import { usePlacement } from './usePlacement';
import { useSigningTarget } from './useSigningTarget';

function ForbiddenView({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StatusView
      art={<StatusIcon icon={FileLock} tone="warning" />}
      title={t('sign.forbiddenTitle')}
      message={t('errors.signingForbidden')}
    >
      <AppButton
        label={t('document.signatureDetails')}
        variant="tonal"
        onPress={() => navigation.navigate('SignatureDetails', { documentId })}
      />
    </StatusView>
  );
}

/** Opens New signature if `signatureCount` is 0 when it first becomes known. */
function useFirstSignaturePrompt(signatureCount: number | undefined): void {
  const navigation = useAppNavigation();
  const hasCheckedRef = useRef(false);
  useEffect(() => {
    if (signatureCount === undefined || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (signatureCount === 0 && navigation.isFocused()) navigation.navigate('NewSignature');
  }, [signatureCount, navigation]);
}

export function SignScreen({ navigation, route }: ScreenProps<'Sign'>): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const document = useDocument(documentId);
  const targetLoad = useSigningTarget(documentId);
  const signaturesLoad = useSignatures();
  const target = targetLoad.value;
  const signatures = signaturesLoad.value ?? [];
  const placement = usePlacement(target, signatures);
  const [unlockedCertificate, setUnlockedCertificate] = useState<UnlockedCertificate | null>(null);
  const signWithPrompts = useDocumentSigner();
  const failedLoad = [targetLoad, signaturesLoad].find(({ hasFailed }) => hasFailed);
  const isForbidden = target?.permission === 'none';

  useSwipeBackDisabled();
  useFirstSignaturePrompt(target && !isForbidden ? signaturesLoad.value?.length : undefined);

  const [startSigning, isSigning] = useAction(async () => {
    const { pageIndex, placed } = placement;
    if (!target || !placed) return;
    const { source, hasEdits } = target;
    const application = await signWithPrompts({
      documentId,
      source,
      hasEdits,
      pageIndex,
      ...placed,
      unlockedCertificate,
    });
    if (!application) return;
    // The page behind the sheet now shows the signature itself.
    placement.selectSignature(null);
    void showSheet((closeSheet) => <SignedSheet application={application} onClose={closeSheet} />).then(
      navigation.goBack,
    );
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.names.sign')}
        subtitle={document.name}
        onBack={navigation.goBack}
        trailing={
          !isForbidden && (
            <HeaderAction
              label={t('actions.apply')}
              disabled={!placement.placed}
              isBusy={isSigning}
              onPress={startSigning}
            />
          )
        }
      />
      {failedLoad || isForbidden ? (
        <ScreenScrollView>
          {failedLoad ? (
            <ErrorView error={failedLoad.error} onRetry={failedLoad.retryLoad} />
          ) : (
            <ForbiddenView documentId={documentId} />
          )}
        </ScreenScrollView>
      ) : (
        <SignWorkspace target={target} signatures={signatures} placement={placement}>
          <CertifyRow certificate={unlockedCertificate?.certificate} onCertificateChange={setUnlockedCertificate} />
        </SignWorkspace>
      )}
    </Screen>
  );
}
