import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/overlay/MenuSheet';
import { runWithProgress, type ProgressJob } from '@/components/overlay/ProgressSheet';
import type { LibraryDocument } from '@/domain/document';
import { createCancellationError } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import { useRewriteConsent } from '@/hooks/useRewriteConsent';
import { useServices } from '@/hooks/useServices';

/** One warning covers the whole merge, and names the document that loses most. */
function findMostSigned(documents: LibraryDocument[]): LibraryDocument {
  return (
    documents.find((document) => document.hasDigitalSignature) ??
    documents.find((document) => document.signatureApplications.some(({ timeVerified }) => timeVerified)) ??
    documents[0]
  );
}

/** Returns a function that merges unlocked documents into a new one. It resolves to undefined if the user declines. */
export function useMerge(): (documents: LibraryDocument[]) => Promise<LibraryDocument | undefined> {
  const { t } = useTranslation();
  const { engine, library, temporaryFiles } = useServices();
  const requestConsent = useRewriteConsent();

  async function chooseProtectionSource(documents: LibraryDocument[]): Promise<LibraryDocument | undefined> {
    const protectedDocuments = [...new Set(documents)].filter((document) => document.requiresPassword);
    const passwords = new Set(protectedDocuments.map((document) => library.getSource(document).password));
    if (passwords.size <= 1) return protectedDocuments.at(0);
    const items = protectedDocuments.map((value) => ({
      value,
      label: t('merge.passwordOf', { name: value.name }),
      icon: KeyRound,
    }));
    const choice = await showMenu(t('merge.choosePassword'), items);
    if (!choice) throw createCancellationError();
    return choice;
  }

  function writeDocument(
    documents: LibraryDocument[],
    protectionSource: LibraryDocument | undefined,
    { signal, updateProgress }: ProgressJob,
  ): Promise<LibraryDocument> {
    const request = {
      sources: documents.map((document) => library.getSource(document)),
      protectionSourceIndex: protectionSource && documents.indexOf(protectionSource),
      removeSignatures: true,
    };
    // Writing the output counts as one more step after reading the sources.
    const onProgress = ({ completedCount, totalCount }: CountProgress): void =>
      updateProgress({ fraction: completedCount / (totalCount + 1) });
    return temporaryFiles.withFileUri(async (uri) => {
      const summary = await engine.run('pages.mergePdfs', { ...request, outputUri: uri }, { signal, onProgress });
      const password = protectionSource && library.getSource(protectionSource).password;
      return library.addDocument({ uri, summary, password }, t('merge.name', { name: documents[0].name }), 'merge');
    });
  }

  return async (documents) => {
    if (!(await requestConsent(findMostSigned(documents)))) return undefined;
    const protectionSource = await chooseProtectionSource(documents);
    return runWithProgress(t('merge.running'), (job) => writeDocument(documents, protectionSource, job));
  };
}
