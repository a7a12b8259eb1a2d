import { useTranslation } from 'react-i18next';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { hasErrorCode } from '@/domain/errors';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';
import { useServices } from '@/hooks/useServices';
import { signDocument, type SignDocumentRequest } from '@/services/signing/signDocument';

type SignerRequest = Omit<SignDocumentRequest, 'removeSignatures'> & { hasEdits: boolean };

/** Returns a function that signs behind a progress sheet. It resolves to undefined if the user declines a step. */
export function useDocumentSigner(): (request: SignerRequest) => Promise<SignatureApplication | undefined> {
  const { t } = useTranslation();
  const services = useServices();
  const { confirmRewrite } = useDocumentAccess();
  const passPurchaseGate = usePurchaseGate();

  function signWithProgress(request: SignDocumentRequest): Promise<SignatureApplication> {
    return runWithProgress(t('sign.signing'), ({ signal, updateProgress }) =>
      signDocument(services, request, {
        signal,
        onTimestampStart: () =>
          updateProgress({ title: t('sign.confirmingTime'), detail: t('sign.confirmingTimeDetail') }),
      }),
    );
  }

  async function signAfterWarning(request: Omit<SignerRequest, 'hasEdits'>): Promise<SignatureApplication | undefined> {
    const isConfirmed = await confirmRewrite(services.library.getDocument(request.documentId));
    return isConfirmed ? signWithProgress({ ...request, removeSignatures: true }) : undefined;
  }

  return async ({ hasEdits, ...request }) => {
    if (!(await passPurchaseGate())) return undefined;
    if (hasEdits) return signAfterWarning(request);
    try {
      return await signWithProgress({ ...request, removeSignatures: false });
    } catch (error) {
      // The file is signed, and too damaged to append to.
      if (hasErrorCode(error, 'signaturePresent')) return signAfterWarning(request);
      throw error;
    }
  };
}
