// RFC 3161.
import { bytesToHex } from '@noble/hashes/utils.js';
import { Integer, Null, OctetString } from 'asn1js';
import { toByteArray } from 'base64-js';
import {
  AlgorithmIdentifier,
  ContentInfo,
  MessageImprint,
  PKIStatus,
  PKIStatusInfo,
  TSTInfo,
  TimeStampReq,
  TimeStampResp,
  id_eContentType_TSTInfo,
  id_sha256,
  type SignedData,
} from 'pkijs';
import { getCertificateValidity } from '@/domain/security/certificate';
import { MAX_TIMESTAMP_TOKEN_BYTES, type TimestampInfo, type TimestampQuery } from '@/domain/security/timestamp';
import { areBytesEqual } from '@/engine/runtime/bytes';
import { getCertificateInfo, permitsTimeStamping } from './certificates';
import { computeDigest, getAlgorithmName } from './digest';
import { decodeSignedData, getSignerCertificate, verifySignedData } from './signedData';

interface DecodedToken {
  signedData: SignedData;
  /** The encoding of `statement`, which is what the authority signed. */
  content: Uint8Array;
  statement: TSTInfo;
}

/** Reads the random bytes as an unsigned number, so that DER gets neither a redundant zero nor a sign bit. */
function getNonce({ nonceBase64 }: TimestampQuery): bigint {
  return BigInt(`0x${bytesToHex(toByteArray(nonceBase64))}`);
}

function decodeToken(token: Uint8Array): DecodedToken {
  const signedData = decodeSignedData(token);
  const { eContentType, eContent } = signedData.encapContentInfo;
  if (eContentType !== id_eContentType_TSTInfo || !eContent) throw new Error('the token has no TSTInfo');
  const content = new Uint8Array(eContent.getValue());
  return { signedData, content, statement: TSTInfo.fromBER(content) };
}

async function isSignedByAuthority({ signedData, content, statement }: DecodedToken): Promise<boolean> {
  const certificate = getSignerCertificate(signedData);
  const validity = getCertificateValidity(getCertificateInfo(certificate), statement.genTime);
  return permitsTimeStamping(certificate) && validity === 'valid' && verifySignedData(signedData, content);
}

function hasImprint({ messageImprint }: TSTInfo, digest: Uint8Array): boolean {
  return areBytesEqual(messageImprint.hashedMessage.valueBlock.valueHexView, digest);
}

export function encodeTimestampRequest(query: TimestampQuery): Uint8Array {
  const messageImprint = new MessageImprint({
    hashAlgorithm: new AlgorithmIdentifier({ algorithmId: id_sha256, algorithmParams: new Null() }),
    hashedMessage: new OctetString({ valueHex: toByteArray(query.sha256Base64) }),
  });
  const nonce = Integer.fromBigInt(getNonce(query));
  return new Uint8Array(new TimeStampReq({ version: 1, messageImprint, nonce, certReq: true }).toSchema().toBER());
}

export function encodeTimestampResponse(token: Uint8Array): Uint8Array {
  const status = new PKIStatusInfo({ status: PKIStatus.granted });
  const timeStampToken = ContentInfo.fromBER(new Uint8Array(token));
  return new Uint8Array(new TimeStampResp({ status, timeStampToken }).toSchema().toBER());
}

/** Returns the token of a response. Throws unless its status, imprint, nonce and signature verify. */
export async function verifyTimestampResponse(response: Uint8Array, query: TimestampQuery): Promise<Uint8Array> {
  if (response.length > MAX_TIMESTAMP_TOKEN_BYTES) {
    throw new Error(`the response of ${response.length} bytes exceeds the limit of ${MAX_TIMESTAMP_TOKEN_BYTES}`);
  }
  const { status, timeStampToken } = TimeStampResp.fromBER(new Uint8Array(response));
  const isGranted = status.status === PKIStatus.granted || status.status === PKIStatus.grantedWithMods;
  if (!isGranted || !timeStampToken) throw new Error(`the time server refused with PKIStatus ${status.status}`);
  const token = new Uint8Array(timeStampToken.toSchema().toBER());
  const decodedToken = decodeToken(token);
  const { statement } = decodedToken;
  const isSha256 = statement.messageImprint.hashAlgorithm.algorithmId === id_sha256;
  if (!isSha256 || !hasImprint(statement, toByteArray(query.sha256Base64))) {
    throw new Error("the token's messageImprint differs from the request's");
  }
  if (statement.nonce?.toBigInt() !== getNonce(query)) throw new Error("the token's nonce differs from the request's");
  if (!(await isSignedByAuthority(decodedToken))) throw new Error("the token's signature or certificate is invalid");
  return token;
}

/** Returns whether `token` is a valid timestamp of `message`, and throws if that cannot be checked. */
export async function verifyTimestampToken(token: Uint8Array, message: Uint8Array): Promise<boolean> {
  const decodedToken = decodeToken(token);
  const { statement } = decodedToken;
  const digest = await computeDigest(getAlgorithmName(statement.messageImprint.hashAlgorithm), message);
  return hasImprint(statement, digest) && isSignedByAuthority(decodedToken);
}

export function readTimestampToken(token: Uint8Array): TimestampInfo {
  const { signedData, statement } = decodeToken(token);
  return {
    time: statement.genTime.toISOString(),
    authorityName: getCertificateInfo(getSignerCertificate(signedData)).subject,
  };
}
