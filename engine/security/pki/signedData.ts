// CMS SignedData (RFC 5652), the format of both PDF signatures and timestamp tokens.
import { OctetString, type AsnType } from 'asn1js';
import {
  Certificate,
  ContentInfo,
  IssuerAndSerialNumber,
  SignedData,
  getCrypto,
  getHashAlgorithm,
  id_SubjectKeyIdentifier,
  type SignedAndUnsignedAttributes,
  type SignerInfo,
} from 'pkijs';
import { areBytesEqual } from '@/engine/runtime/bytes';
import { getExtensionValue } from './certificates';
import { computeDigest, getAlgorithmName } from './digest';
import { MESSAGE_DIGEST_ATTRIBUTE } from './objectIds';

/** Bytes after the value, such as the padding of a PDF signature, are ignored. */
export function decodeSignedData(bytes: Uint8Array): SignedData {
  return new SignedData({ schema: ContentInfo.fromBER(new Uint8Array(bytes)).content });
}

export function encodeSignedData(signedData: SignedData): Uint8Array {
  const contentInfo = new ContentInfo({ contentType: ContentInfo.SIGNED_DATA, content: signedData.toSchema() });
  return new Uint8Array(contentInfo.toSchema().toBER());
}

export function getAttributeValue(
  attributes: SignedAndUnsignedAttributes | undefined,
  type: string,
): AsnType | undefined {
  return attributes?.attributes.find((attribute) => attribute.type === type)?.values[0];
}

function isCertificateOfSigner(certificate: Certificate, { sid }: SignerInfo): boolean {
  if (sid instanceof IssuerAndSerialNumber) {
    return certificate.issuer.isEqual(sid.issuer) && certificate.serialNumber.isEqual(sid.serialNumber);
  }
  const keyId = getExtensionValue(certificate, id_SubjectKeyIdentifier);
  return keyId instanceof OctetString && areBytesEqual(keyId.valueBlock.valueHexView, sid.valueBlock.valueHexView);
}

export function getSignerCertificate({ certificates = [], signerInfos }: SignedData): Certificate {
  const signerCertificate = certificates
    .filter((certificate) => certificate instanceof Certificate)
    .find((certificate) => isCertificateOfSigner(certificate, signerInfos[0]));
  if (!signerCertificate) throw new Error("the signer's certificate is missing");
  return signerCertificate;
}

/**
 * Returns whether the signer's certificate signed exactly `content`, and throws if that cannot be checked.
 * pkijs's own `verify` reports both outcomes with one error code, and needs the whole message of a timestamp.
 */
export async function verifySignedData(signedData: SignedData, content: Uint8Array): Promise<boolean> {
  const { digestAlgorithm, signedAttrs, signature, signatureAlgorithm } = signedData.signerInfos[0];
  const digestName = getAlgorithmName(digestAlgorithm);
  if (signedAttrs) {
    const signedDigest = getAttributeValue(signedAttrs, MESSAGE_DIGEST_ATTRIBUTE) as OctetString;
    if (!areBytesEqual(signedDigest.valueBlock.valueHexView, await computeDigest(digestName, content))) return false;
  }
  return getCrypto(true).verifyWithPublicKey(
    signedAttrs?.encodedValue ?? new Uint8Array(content),
    signature,
    getSignerCertificate(signedData).subjectPublicKeyInfo,
    signatureAlgorithm,
    getHashAlgorithm(signatureAlgorithm) || digestName,
  );
}
