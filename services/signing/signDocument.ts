import type { PdfSource } from '@/domain/pdf';
import type { PageRegion } from '@/domain/security/placement';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import { DEFAULT_TIMESTAMP_URL } from '@/domain/security/timestamp';
import type { AppServices } from '@/services/AppServices';
import { getCertificateLibrary, type UnlockedCertificate } from './CertificateLibrary';
import type { SavedSignature } from './SignatureLibrary';
import { signFile, type SignFileContext } from './signFile';

export interface SignDocumentRequest extends PageRegion {
  documentId: string;
  /** The saved file, or a copy of it with the pending edits. */
  source: PdfSource;
  signature: SavedSignature;
  unlockedCertificate: UnlockedCertificate | null;
  removeSignatures: boolean;
}

/** Signs a library document and saves the result as its new version. */
export async function signDocument(
  services: AppServices,
  request: SignDocumentRequest,
  context: Pick<SignFileContext, 'signal' | 'onTimestampStart'>,
): Promise<SignatureApplication> {
  const { engine, library, preferences, temporaryFiles, timestampClient } = services;
  const { documentId, signature, unlockedCertificate, ...fileRequest } = request;
  const certificate = unlockedCertificate ? getCertificateLibrary(services).getSource(unlockedCertificate) : undefined;
  const serverUrl = preferences.getValue().timeServerUrl ?? DEFAULT_TIMESTAMP_URL;
  const outputDirectoryUri = temporaryFiles.createDirectoryUri();
  try {
    const signed = await signFile(
      { ...fileRequest, graphic: signature, certificate, serverUrl, outputDirectoryUri },
      { ...context, engine, timestampClient },
    );
    const certificateId = unlockedCertificate?.certificate.id ?? null;
    const application = { ...signed.application, documentId, signatureId: signature.id, certificateId };
    const document = library.getDocument(documentId);
    // Earlier records describe the start of the saved file, so they apply only if the result continues it.
    const isAppended = request.source.uri === library.getSource(document).uri && !request.removeSignatures;
    await library.replaceDocument(documentId, {
      uri: signed.uri,
      password: request.source.password,
      summary: signed.summary,
      signatureApplications: [...(isAppended ? document.signatureApplications : []), application],
    });
    return application;
  } finally {
    await temporaryFiles.discardEntry(outputDirectoryUri);
  }
}
