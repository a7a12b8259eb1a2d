import type { LibraryDocument } from '@/domain/document';
import type { SignatureIntegrity, SignatureReport } from '@/domain/security/operations';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import type { TimestampInfo } from '@/domain/security/timestamp';
import type { AppServices } from '@/services/AppServices';

export interface SignatureEntry extends SignatureReport {
  /** Set for a signature without a certificate, of which the file itself holds no record. */
  application?: SignatureApplication;
}

function getTimestamp(application: SignatureApplication | undefined): TimestampInfo | null {
  return application?.timeVerified ? { time: application.signedAt, authorityName: application.tsaName ?? '' } : null;
}

function createEntry(application: SignatureApplication, integrity: SignatureIntegrity): SignatureEntry {
  const { signerName, signedAt: claimedTime, sizeBytes } = application;
  const timestamp = integrity === 'modified' ? null : getTimestamp(application);
  return {
    isDocumentTimestamp: false,
    signerName,
    issuerName: null,
    claimedTime,
    timestamp,
    integrity,
    sizeBytes,
    application,
  };
}

/** Checks the signatures in a document's file and those recorded beside it. Returns them in the order of signing. */
export async function listSignatureEntries(
  { engine, library }: AppServices,
  document: LibraryDocument,
  signal?: AbortSignal,
): Promise<SignatureEntry[]> {
  const { signatureApplications } = document;
  const revisions = signatureApplications.flatMap(({ sha256Base64, ...application }) =>
    sha256Base64 === null ? [] : { ...application, sha256Base64 },
  );
  const request = { source: library.getSource(document), revisions };
  const { reports, revisionIntegrities } = await engine.run('security.verifySignatures', request, { signal });
  const certificateEntries = reports.map((report) => {
    const isIntact = report.integrity === 'unchanged' || report.integrity === 'appended';
    const application = signatureApplications.find(({ sizeBytes }) => isIntact && sizeBytes === report.sizeBytes);
    // The client's verdict at signing stands, as it does for a signature without a certificate.
    return { ...report, timestamp: getTimestamp(application) ?? report.timestamp };
  });
  const graphicEntries = revisions.map((application, index) => createEntry(application, revisionIntegrities[index]));
  return [...certificateEntries, ...graphicEntries].sort((first, second) => first.sizeBytes - second.sizeBytes);
}
