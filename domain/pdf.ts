export const PDF_MIME_TYPE = 'application/pdf';

/** A PDF that an operation reads. In the Node host, `uri` is a file path. */
export interface PdfSource {
  uri: string;
  password?: string;
}

/** What the library records about a PDF. */
export interface PdfSummary {
  sizeBytes: number;
  pageCount: number;
  /** Also true of a file with only an owner password, which opens without a prompt. */
  isEncrypted: boolean;
  hasDigitalSignature: boolean;
}

/** The fields common to every operation that rewrites one PDF. */
export interface RewriteRequest {
  source: PdfSource;
  outputUri: string;
  /** A rewrite invalidates digital signatures: without this consent, a signed input fails with `signaturePresent`. */
  removeSignatures: boolean;
}
