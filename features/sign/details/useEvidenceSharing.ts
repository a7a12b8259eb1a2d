import { useTranslation } from 'react-i18next';
import type { LibraryDocument } from '@/domain/document';
import { sanitizeFileStem } from '@/domain/fileNames';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { SignatureEntry } from '@/services/signing/signatureEntries';

interface EvidenceSharing {
  shareProof(tokenBase64: string): void;
  /** Shares the file as it was when `entry` was signed, which is what its proof covers. */
  shareRevision(): void;
}

const PROOF_MIME_TYPE = 'application/timestamp-reply';

export function useEvidenceSharing(
  document: LibraryDocument,
  entry: SignatureEntry,
  signatureNumber: number,
): EvidenceSharing {
  const { t } = useTranslation();
  const { engine, library, shareTarget, temporaryFiles } = useServices();
  const revisionName = t('signatureDetails.versionName', { name: document.name, number: signatureNumber });
  const stem = sanitizeFileStem(entry.integrity === 'unchanged' ? document.name : revisionName);

  function shareOutput(extension: string, mimeType: string, writeFile: (uri: string) => Promise<null>): Promise<void> {
    return temporaryFiles.withFileUri(async (uri) => {
      await writeFile(uri);
      await shareTarget.shareFile({ uri, name: `${stem}.${extension}`, mimeType });
    }, extension);
  }

  const [shareProof] = useAction((tokenBase64: string) =>
    shareOutput('tsr', PROOF_MIME_TYPE, (outputUri) =>
      engine.run('security.writeTimestampProof', { tokenBase64, outputUri }),
    ),
  );
  const [shareRevision] = useAction(() =>
    shareOutput('pdf', PDF_MIME_TYPE, (outputUri) =>
      engine.run('security.writeRevision', {
        uri: library.getSource(document).uri,
        sizeBytes: entry.sizeBytes,
        outputUri,
      }),
    ),
  );
  return { shareProof, shareRevision };
}
