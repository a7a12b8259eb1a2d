import { BitString } from 'asn1js';
import { ExtKeyUsage, id_ExtKeyUsage, id_KeyUsage, type Certificate, type RelativeDistinguishedNames } from 'pkijs';
import type { CertificateInfo } from '@/domain/security/certificate';
import { COMMON_NAME, TIME_STAMPING_PURPOSE } from './objectIds';

/** digitalSignature and nonRepudiation (RFC 5280, 4.2.1.3). */
const SIGNING_USAGE_MASK = 0b1100_0000;

function formatName({ typesAndValues }: RelativeDistinguishedNames): string {
  const commonNames = typesAndValues.filter(({ type }) => type === COMMON_NAME);
  return (commonNames.length > 0 ? commonNames : typesAndValues).map(({ value }) => value.valueBlock.value).join(', ');
}

export function getExtensionValue(certificate: Certificate, extensionId: string): unknown {
  return certificate.extensions?.find(({ extnID }) => extnID === extensionId)?.parsedValue;
}

export function getCertificateInfo({ subject, issuer, notBefore, notAfter }: Certificate): CertificateInfo {
  return {
    subject: formatName(subject),
    issuer: formatName(issuer),
    notBefore: notBefore.value.toISOString(),
    notAfter: notAfter.value.toISOString(),
  };
}

export function permitsSigning(certificate: Certificate): boolean {
  const usage = getExtensionValue(certificate, id_KeyUsage);
  return !(usage instanceof BitString) || (usage.valueBlock.valueHexView[0] & SIGNING_USAGE_MASK) !== 0;
}

/** RFC 3161, 2.3. */
export function permitsTimeStamping(certificate: Certificate): boolean {
  const usage = getExtensionValue(certificate, id_ExtKeyUsage);
  return usage instanceof ExtKeyUsage && usage.keyPurposes.includes(TIME_STAMPING_PURPOSE);
}
