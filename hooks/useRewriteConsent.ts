import type { LibraryDocument } from '@/domain/document';
import { useDocumentAccess } from './useDocumentAccess';
import { usePurchaseGate } from './usePurchaseGate';

/** Returns a function to await before writing a changed document: the signature warning, then the purchase check. */
export function useRewriteConsent(): (document: LibraryDocument) => Promise<boolean> {
  const { confirmRewrite } = useDocumentAccess();
  const requirePurchase = usePurchaseGate();
  return async (document) => (await confirmRewrite(document)) && requirePurchase();
}
