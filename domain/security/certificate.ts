import { SlimleafError } from '@/domain/errors';

export const MAX_PASSPHRASE_ATTEMPT_COUNT = 3;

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

type CertificateValidity = 'valid' | 'expired' | 'notYetValid';

export function getCertificateValidity({ notBefore, notAfter }: CertificateInfo, time: Date): CertificateValidity {
  if (time > new Date(notAfter)) return 'expired';
  return time < new Date(notBefore) ? 'notYetValid' : 'valid';
}

export function assertCertificateValidity(certificate: CertificateInfo, time: Date): void {
  const validity = getCertificateValidity(certificate, time);
  if (validity === 'expired') {
    throw new SlimleafError('certificateExpired', `the certificate expired at ${certificate.notAfter}`);
  }
  if (validity === 'notYetValid') {
    throw new SlimleafError('certificateNotYetValid', `the certificate is not valid before ${certificate.notBefore}`);
  }
}
