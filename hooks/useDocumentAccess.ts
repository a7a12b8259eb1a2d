import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { promptPassword } from '@/components/overlay/PasswordSheet';
import type { LibraryDocument } from '@/domain/document';
import { hasDetachedTimestamp } from '@/domain/security/signatureApplication';
import { completeRecord, inspectDocument } from '@/services/library/inspectDocument';
import { useServices } from './useServices';

export interface DocumentAccess {
  /** Asks for the password unless it is in memory or none is needed. False if the user cancels. */
  unlockDocument(document: LibraryDocument): Promise<boolean>;
  /** Warns if a change would remove a digital signature or a verified time. False if the user cancels. */
  confirmRewrite(document: LibraryDocument): Promise<boolean>;
}

export function useDocumentAccess(): DocumentAccess {
  const { t } = useTranslation();
  const services = useServices();
  return {
    async unlockDocument(listedDocument) {
      const document = await completeRecord(services, listedDocument);
      if (!document.requiresPassword || services.library.getSource(document).password) return true;
      const isUnlocked = await promptPassword(document.name, async (password) => {
        await inspectDocument(services, document, password);
        return true;
      });
      return isUnlocked ?? false;
    },
    async confirmRewrite({ name, hasDigitalSignature, signatureApplications }) {
      if (!hasDigitalSignature && !signatureApplications.some(hasDetachedTimestamp)) return true;
      return confirmAction({
        title: t(hasDigitalSignature ? 'signatureWarning.title' : 'signatureWarning.timeTitle'),
        message: t(hasDigitalSignature ? 'signatureWarning.message' : 'signatureWarning.timeMessage', { name }),
        confirmLabel: t('actions.continue'),
      });
    },
  };
}
