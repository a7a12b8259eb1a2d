import type { Rect, Size } from '@/domain/geometry';
import type { PdfSource, PdfSummary, RewriteRequest } from '@/domain/pdf';
import type { CertificateInfo, CertificateSource } from './certificate';
import type { ChangePermission } from './permission';
import type { PageRegion } from './placement';
import type { RevisionDigest, SignatureGraphic } from './signature';
import type { TimestampInfo, TimestampQuery, TimestampSubject } from './timestamp';

export type SecurityErrorCode =
  | 'notCertificateFile'
  | 'wrongPassphrase'
  | 'tooManyPassphraseAttempts'
  | 'unsupportedCertificate'
  | 'certificateCannotSign'
  | 'certificateUnprotected'
  | 'certificateExpired'
  | 'certificateNotYetValid'
  | 'signingForbidden'
  | 'signatureFieldRequired'
  | 'signatureLimitReached'
  | 'unsupportedSignatureText'
  | 'timestampFailed';

/**
 * Signing appends to the file, so `removeSignatures` matters only where that is impossible: the file's structure is
 * damaged, or its certification forbids the change.
 */
export interface SignPdfRequest extends RewriteRequest {
  graphic: SignatureGraphic;
  /** The defaults are in placement.ts. */
  pageIndex?: number;
  /** The graphic is centred in it, undistorted. */
  rect?: Rect;
  /** The device's time, in ISO 8601. */
  signedAt: string;
  certificate?: CertificateSource;
}

/** The offsets of a signature's /Contents string, delimiters included. */
export interface ContentsRange {
  start: number;
  end: number;
}

export interface SignPdfResult extends PageRegion {
  summary: PdfSummary;
  signerName: string | null;
  timestampSubject: TimestampSubject;
  /** Null without a certificate. */
  contentsRange: ContentsRange | null;
}

interface EmbedTimestampRequest {
  /** The output of `security.signPdf`. */
  signedUri: string;
  outputUri: string;
  contentsRange: ContentsRange;
  tokenBase64: string;
}

export interface SigningOptions {
  permission: ChangePermission;
  emptyFields: PageRegion[];
}

/**
 * `appended`: the signed bytes are intact, and the file continues after them.
 * `unchecked`: the signature's format or algorithm is not supported.
 */
export type SignatureIntegrity = 'unchanged' | 'appended' | 'modified' | 'unchecked';

/** The result of checking one signature in a file. Nothing here says that its issuer is trusted. */
export interface SignatureReport {
  isDocumentTimestamp: boolean;
  signerName: string | null;
  issuerName: string | null;
  /** The time that the signer's device gave, in ISO 8601. */
  claimedTime: string | null;
  /** Set only if an embedded token verifies and covers this signature. */
  timestamp: TimestampInfo | null;
  integrity: SignatureIntegrity;
  /** The size of the file when it was signed. */
  sizeBytes: number;
}

export type SecurityOperations = {
  'security.signPdf': { request: SignPdfRequest; result: SignPdfResult };
  'security.embedTimestamp': { request: EmbedTimestampRequest; result: null };
  'security.getSigningOptions': { request: { source: PdfSource }; result: SigningOptions };
  'security.verifySignatures': {
    request: { source: PdfSource; revisions: RevisionDigest[] };
    result: { reports: SignatureReport[]; revisionIntegrities: SignatureIntegrity[] };
  };
  /** Writes the first `sizeBytes` of a file: the document as an earlier signer signed it. */
  'security.writeRevision': { request: { uri: string; sizeBytes: number; outputUri: string }; result: null };
  /** Writes a transparent PNG. The result gives the graphic's exact aspect ratio. */
  'security.renderSignature': { request: { graphic: SignatureGraphic; outputUri: string }; result: Size };
  'security.inspectCertificate': { request: CertificateSource; result: CertificateInfo & { isKeyEncrypted: boolean } };
  'security.createTimestampRequest': { request: TimestampQuery; result: { requestBase64: string } };
  'security.verifyTimestampResponse': {
    request: TimestampQuery & { responseBase64: string };
    result: { tokenBase64: string };
  };
  'security.readTimestampToken': { request: { tokenBase64: string }; result: TimestampInfo };
  /** Writes the token as an RFC 3161 response, the format that `openssl ts -verify` reads. */
  'security.writeTimestampProof': { request: { tokenBase64: string; outputUri: string }; result: null };
};
