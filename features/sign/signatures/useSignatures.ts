import { useTranslation } from 'react-i18next';
import { showAlert } from '@/components/overlay/AlertDialog';
import { MAX_SAVED_SIGNATURE_COUNT } from '@/domain/security/signature';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import type { AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { getSignatureLibrary, type SavedSignature } from '@/services/signing/SignatureLibrary';

export function useSignatures(): AsyncValue<SavedSignature[]> {
  return useStoredValue(getSignatureLibrary(useServices()).signatures);
}

/** Returns a handler that opens New signature or, when the library is full, says so. */
export function useSignatureCreator({ offersLibrary }: { offersLibrary: boolean }): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { signatures } = getSignatureLibrary(useServices());
  const [startCreating] = useAction(async () => {
    if (signatures.getValue().length < MAX_SAVED_SIGNATURE_COUNT) return navigation.navigate('NewSignature');
    const route = await showAlert({
      title: t('signatureLibrary.fullTitle'),
      message: t('signatureLibrary.fullMessage', { limit: MAX_SAVED_SIGNATURE_COUNT }),
      choices: offersLibrary ? [{ value: 'SignatureLibrary', label: t('signatureLibrary.manage') }] : [],
    });
    if (route) navigation.navigate(route);
  });
  return startCreating;
}
