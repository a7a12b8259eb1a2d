import { ObjectIdentifier, OctetString, Sequence, fromBER } from 'asn1js';
import {
  Attribute,
  ContentInfo,
  EncapsulatedContentInfo,
  IssuerAndSerialNumber,
  SignedAndUnsignedAttributes,
  SignedData,
  SignerInfo,
  type Certificate,
} from 'pkijs';
import type { Credential } from './credential';
import { SHA_256, computeDigest } from './digest';
import {
  CONTENT_TYPE_ATTRIBUTE,
  MESSAGE_DIGEST_ATTRIBUTE,
  SIGNING_CERTIFICATE_V2_ATTRIBUTE,
  TIMESTAMP_TOKEN_ATTRIBUTE,
} from './objectIds';
import { decodeSignedData, encodeSignedData } from './signedData';

const SIGNED_ATTRIBUTES_TAG = 0;
const UNSIGNED_ATTRIBUTES_TAG = 1;

/** SigningCertificateV2 (RFC 5035) with one ESSCertIDv2, whose hash algorithm defaults to SHA-256. */
async function createCertificateReference(certificate: Certificate): Promise<Sequence> {
  const hash = await computeDigest(SHA_256, new Uint8Array(certificate.toSchema().toBER()));
  const certificateId = new Sequence({ value: [new OctetString({ valueHex: hash })] });
  return new Sequence({ value: [new Sequence({ value: [certificateId] })] });
}

/** Returns the detached signature of a PAdES B-B profile (ETSI EN 319 142-1), which forbids a signing-time attribute. */
export async function createPadesSignature(
  { privateKey, certificate, otherCertificates }: Credential,
  sha256: Uint8Array<ArrayBuffer>,
): Promise<Uint8Array> {
  // DER orders a set by encoding, which for these attributes is by length.
  const attributes = [
    new Attribute({ type: CONTENT_TYPE_ATTRIBUTE, values: [new ObjectIdentifier({ value: ContentInfo.DATA })] }),
    new Attribute({ type: MESSAGE_DIGEST_ATTRIBUTE, values: [new OctetString({ valueHex: sha256 })] }),
    new Attribute({ type: SIGNING_CERTIFICATE_V2_ATTRIBUTE, values: [await createCertificateReference(certificate)] }),
  ];
  const signerInfo = new SignerInfo({
    version: 1,
    sid: new IssuerAndSerialNumber({ issuer: certificate.issuer, serialNumber: certificate.serialNumber }),
    signedAttrs: new SignedAndUnsignedAttributes({ type: SIGNED_ATTRIBUTES_TAG, attributes }),
  });
  const signedData = new SignedData({
    encapContentInfo: new EncapsulatedContentInfo({ eContentType: ContentInfo.DATA }),
    certificates: [certificate, ...otherCertificates],
    signerInfos: [signerInfo],
  });
  await signedData.sign(privateKey, 0, SHA_256);
  return encodeSignedData(signedData);
}

/** Raises a B-B signature to B-T. The token is an unsigned attribute, so the signature value stays valid. */
export function addTimestampToken(signature: Uint8Array, token: Uint8Array): Uint8Array {
  const signedData = decodeSignedData(signature);
  signedData.signerInfos[0].unsignedAttrs = new SignedAndUnsignedAttributes({
    type: UNSIGNED_ATTRIBUTES_TAG,
    attributes: [new Attribute({ type: TIMESTAMP_TOKEN_ATTRIBUTE, values: [fromBER(token).result] })],
  });
  return encodeSignedData(signedData);
}
