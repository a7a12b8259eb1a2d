// The signature dictionary, and the two of its entries that are filled in after the file is serialized.
import { bytesToHex } from '@noble/hashes/utils.js';
import { PDFHexString, PDFName, PDFString, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import type { ContentsRange } from '@/domain/security/operations';
import { MAX_TIMESTAMP_TOKEN_BYTES } from '@/domain/security/timestamp';
import { getDictionary } from '@/engine/pdf/objects';
import { createTextString, decodeHexString } from '@/engine/pdf/syntax/strings';
import { concatBytes, decodeLatin1, encodeLatin1, findAscii } from '@/engine/runtime/bytes';
import type { SerializedUpdate } from './incrementalUpdate';
import { getCertificateInfo } from './pki/certificates';
import type { Credential } from './pki/credential';
import { SHA_256, computeDigest } from './pki/digest';
import { createPadesSignature } from './pki/padesSignature';

const SHA_256_LENGTH = 32;
/** An ECDSA signature's length varies, and a token adds an attribute header and longer length fields. */
const ENCODING_MARGIN_BYTES = 128;
const BYTE_RANGE_PLACEHOLDER = [0, 9_999_999_999, 9_999_999_999, 9_999_999_999];

/** The author's /Lock takes effect through a FieldMDP reference in the signature (ISO 32000-2, 12.8.2.4). */
function createLockReference(lock: PDFDict, context: PDFContext): PDFDict {
  const parameters = lock.clone();
  parameters.set(PDFName.Type, PDFName.of('TransformParams'));
  parameters.set(PDFName.of('V'), PDFName.of('1.2'));
  const Data = context.trailerInfo.Root;
  return context.obj({ Type: 'SigRef', TransformMethod: 'FieldMDP', TransformParams: parameters, Data });
}

/** Gives `field` a signature dictionary with room for the signature of `credential` and a timestamp token. */
export async function addSignatureValue(field: PDFDict, credential: Credential, signedAt: Date): Promise<PDFRef> {
  const { context } = field;
  const trialSignature = await createPadesSignature(credential, new Uint8Array(SHA_256_LENGTH));
  const reservedBytes = trialSignature.length + MAX_TIMESTAMP_TOKEN_BYTES + ENCODING_MARGIN_BYTES;
  const lock = getDictionary(field, 'Lock');
  // The placeholders come first, so that searching for them cannot match inside a string.
  const value = context.obj({
    ByteRange: BYTE_RANGE_PLACEHOLDER,
    Contents: PDFHexString.of('00'.repeat(reservedBytes)),
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    Name: createTextString(getCertificateInfo(credential.certificate).subject),
    M: PDFString.fromDate(signedAt),
    Reference: lock && [createLockReference(lock, context)],
  });
  const valueRef = context.register(value);
  field.set(PDFName.of('V'), valueRef);
  return valueRef;
}

export function readContents(bytes: Uint8Array, { start, end }: ContentsRange): Uint8Array {
  return decodeHexString(decodeLatin1(bytes, start, end));
}

export function writeContents(bytes: Uint8Array, { start, end }: ContentsRange, signature: Uint8Array): void {
  const digits = bytesToHex(signature);
  const reservedDigitCount = end - start - '<>'.length;
  if (digits.length > reservedDigitCount) {
    throw new Error(`the signature needs ${digits.length} digits, but /Contents has ${reservedDigitCount}`);
  }
  bytes.set(encodeLatin1(digits), start + 1);
}

/** Returns the whole file, with the /ByteRange and /Contents of `valueRef` filled in. */
export async function signUpdate(
  originalBytes: Uint8Array,
  update: SerializedUpdate,
  valueRef: PDFRef,
  credential: Credential,
): Promise<{ bytes: Uint8Array; contentsRange: ContentsRange; signature: Uint8Array }> {
  const bytes = concatBytes([originalBytes, update.bytes]);
  const rangeStart = findAscii(bytes, '[', originalBytes.length + (update.objectOffsets.get(valueRef) ?? 0)) + 1;
  const rangeEnd = findAscii(bytes, ']', rangeStart);
  const start = findAscii(bytes, '<', rangeEnd);
  const end = findAscii(bytes, '>', start) + 1;
  bytes.set(encodeLatin1(`0 ${start} ${end} ${bytes.length - end}`.padEnd(rangeEnd - rangeStart)), rangeStart);

  // Web Crypto hashes one contiguous buffer. Closing the gap in place avoids another copy of the whole file.
  const tail = bytes.slice(start);
  bytes.copyWithin(start, end);
  const digest = await computeDigest(SHA_256, bytes.subarray(0, bytes.length - (end - start)));
  bytes.set(tail, start);

  const signature = await createPadesSignature(credential, digest);
  writeContents(bytes, { start, end }, signature);
  return { bytes, contentsRange: { start, end }, signature };
}
