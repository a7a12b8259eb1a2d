import { fromByteArray } from 'base64-js';
import { parseDate, type PDFDict } from 'pdf-lib';
import type { SignedData } from 'pkijs';
import type { SignatureIntegrity, SignatureReport } from '@/domain/security/operations';
import type { RevisionDigest } from '@/domain/security/signature';
import type { TimestampInfo } from '@/domain/security/timestamp';
import { getBytes, getDictionary, getName, getNumbers, getText } from '@/engine/pdf/objects';
import type { ParsedPdf } from '@/engine/pdf/parsePdf';
import { listSignedFields } from '@/engine/pdf/signatures';
import { areBytesEqual, concatBytes, decodeLatin1 } from '@/engine/runtime/bytes';
import { getCertificateInfo } from './pki/certificates';
import { SHA_256, computeDigest } from './pki/digest';
import { TIMESTAMP_TOKEN_ATTRIBUTE } from './pki/objectIds';
import { decodeSignedData, getAttributeValue, getSignerCertificate, verifySignedData } from './pki/signedData';
import { readTimestampToken, verifyTimestampToken } from './pki/timestampProtocol';
import { readContents } from './signatureValue';

const DOCUMENT_TIMESTAMP_FORMAT = 'ETSI.RFC3161';
const SUPPORTED_FORMATS = ['ETSI.CAdES.detached', 'adbe.pkcs7.detached', DOCUMENT_TIMESTAMP_FORMAT];

function getIntegrity(isValid: boolean, signedSizeBytes: number, bytes: Uint8Array): SignatureIntegrity {
  if (!isValid) return 'modified';
  return signedSizeBytes === bytes.length ? 'unchanged' : 'appended';
}

/** Returns null unless the ranges start at 0 and omit only `contents`: any other gap could hide a change. */
function getSignedBytes(bytes: Uint8Array, byteRange: number[], contents: Uint8Array): Uint8Array | null {
  const [firstOffset, start, end, tailLength] = byteRange;
  const isOrdered = byteRange.length === 4 && firstOffset === 0 && start > 0 && end > start && tailLength >= 0;
  if (!isOrdered || end + tailLength > bytes.length || end - start > 2 * (contents.length + 1)) return null;
  const isHexString = /^<[0-9a-f]*>$/i.test(decodeLatin1(bytes, start, end));
  if (!isHexString || !areBytesEqual(readContents(bytes, { start, end }), contents)) return null;
  return concatBytes([bytes.subarray(0, start), bytes.subarray(end, end + tailLength)]);
}

async function verifyEmbeddedTimestamp({ signerInfos: [signerInfo] }: SignedData): Promise<TimestampInfo | null> {
  const tokenValue = getAttributeValue(signerInfo.unsignedAttrs, TIMESTAMP_TOKEN_ATTRIBUTE);
  if (!tokenValue) return null;
  const token = new Uint8Array(tokenValue.toBER());
  const isValid = await verifyTimestampToken(token, signerInfo.signature.valueBlock.valueHexView).catch(() => false);
  return isValid ? readTimestampToken(token) : null;
}

/** Reports what the dictionary claims, before anything is checked. */
function createUncheckedReport(value: PDFDict | undefined): SignatureReport {
  const [, , end = 0, tailLength = 0] = getNumbers(value, 'ByteRange') ?? [];
  return {
    isDocumentTimestamp: getName(value, 'SubFilter') === DOCUMENT_TIMESTAMP_FORMAT,
    signerName: getText(value, 'Name') ?? null,
    issuerName: null,
    claimedTime: parseDate(getText(value, 'M') ?? '')?.toJSON() ?? null,
    timestamp: null,
    integrity: 'unchecked',
    sizeBytes: end + tailLength,
  };
}

async function checkSignature(value: PDFDict | undefined, bytes: Uint8Array): Promise<SignatureReport> {
  const report = createUncheckedReport(value);
  const contents = getBytes(value, 'Contents');
  if (!contents || !SUPPORTED_FORMATS.includes(getName(value, 'SubFilter') ?? '')) return report;
  const signedData = decodeSignedData(contents);
  const { subject: signerName, issuer: issuerName } = getCertificateInfo(getSignerCertificate(signedData));
  const signedBytes = getSignedBytes(bytes, getNumbers(value, 'ByteRange') ?? [], contents);
  const verifyBytes = (message: Uint8Array): Promise<boolean> =>
    report.isDocumentTimestamp ? verifyTimestampToken(contents, message) : verifySignedData(signedData, message);
  const isValid = signedBytes !== null && (await verifyBytes(signedBytes));
  const checkedReport = {
    ...report,
    signerName,
    issuerName,
    integrity: getIntegrity(isValid, report.sizeBytes, bytes),
  };
  if (!isValid) return checkedReport;
  const timestamp = report.isDocumentTimestamp
    ? readTimestampToken(contents)
    : await verifyEmbeddedTimestamp(signedData);
  return { ...checkedReport, timestamp };
}

/** Returns a report for each signature, in the order of signing. */
export async function verifySignatures({ document, bytes }: ParsedPdf): Promise<SignatureReport[]> {
  const reports: SignatureReport[] = [];
  for (const value of new Set(listSignedFields(document).map((field) => getDictionary(field, 'V')))) {
    reports.push(await checkSignature(value, bytes).catch(() => createUncheckedReport(value)));
  }
  return reports.sort((first, second) => first.sizeBytes - second.sizeBytes);
}

export async function verifyRevisions(bytes: Uint8Array, revisions: RevisionDigest[]): Promise<SignatureIntegrity[]> {
  const integrities: SignatureIntegrity[] = [];
  // One at a time, because Web Crypto copies its input.
  for (const { sizeBytes, sha256Base64 } of revisions) {
    const digest = await computeDigest(SHA_256, bytes.subarray(0, sizeBytes));
    integrities.push(getIntegrity(fromByteArray(digest) === sha256Base64, sizeBytes, bytes));
  }
  return integrities;
}
