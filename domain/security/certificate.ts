export const MAX_PASSPHRASE_ATTEMPT_COUNT = 3;
export const CERTIFICATE_EXTENSIONS = ['p12', 'pfx'];

/** A PKCS #12 file and the passphrase that opens it. */
export interface CertificateSource {
  uri: string;
  passphrase: string;
}

export interface CertificateInfo {
  /** The common name or, without one, the whole distinguished name. */
  subject: string;
  issuer: string;
  /** ISO 8601. */
  notBefore: string;
  notAfter: string;
}

export type CertificateValidity = 'valid' | 'expired' | 'notYetValid';

export function getCertificateValidity({ notBefore, notAfter }: CertificateInfo, time: Date): CertificateValidity {
  if (time > new Date(notAfter)) return 'expired';
  return time < new Date(notBefore) ? 'notYetValid' : 'valid';
}
