// File keys of the standard security handler, revisions 2 to 4 (ISO 32000-2, 7.6.4, algorithms 2 to 7).
import { md5 } from '@noble/hashes/legacy.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { pdfDocEncodingDecode, type PDFDict } from 'pdf-lib';
import { getBoolean, getBytes, getNumber } from '@/engine/pdf/objects';
import { areBytesEqual, concatBytes } from '@/engine/runtime/bytes';
import { applyRc4 } from './ciphers';

const PASSWORD_PADDING = hexToBytes('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a');
const HASH_ROUND_COUNT = 50;
const RC4_ROUND_COUNT = 20;
const EMPTY_BYTES = new Uint8Array();

interface LegacyParameters {
  revision: number;
  keyLength: number;
  ownerEntry: Uint8Array;
  userEntry: Uint8Array;
  permissions: number;
  fileId: Uint8Array;
  encryptsMetadata: boolean;
}

function getKeyLength(dictionary: PDFDict): number {
  const version = getNumber(dictionary, 'V') ?? 1;
  if (version === 4) return 16;
  const declaredLength = version === 1 ? 40 : (getNumber(dictionary, 'Length') ?? 40);
  // /Length is in bits, but some producers write bytes.
  return declaredLength < 40 ? declaredLength : declaredLength / 8;
}

function padPassword(password: Uint8Array): Uint8Array {
  return concatBytes([password, PASSWORD_PADDING]).subarray(0, PASSWORD_PADDING.length);
}

/** Each round is an XOR with a key stream, so the same call encrypts and decrypts. */
function applyRc4Rounds(key: Uint8Array, data: Uint8Array, revision: number): Uint8Array {
  let result = data;
  for (let round = 0; round < (revision >= 3 ? RC4_ROUND_COUNT : 1); round++) {
    const roundKey = key.map((byte) => byte ^ round);
    result = applyRc4(roundKey, result);
  }
  return result;
}

function deriveKey(input: Uint8Array, rehashedLength: number, { revision, keyLength }: LegacyParameters): Uint8Array {
  let hash = md5(input);
  for (let round = 0; revision >= 3 && round < HASH_ROUND_COUNT; round++) hash = md5(hash.subarray(0, rehashedLength));
  return hash.subarray(0, keyLength);
}

function authenticateUser(password: Uint8Array, parameters: LegacyParameters): Uint8Array | undefined {
  const { revision, ownerEntry, userEntry, permissions, fileId } = parameters;
  const permissionBytes = Uint8Array.of(permissions, permissions >> 8, permissions >> 16, permissions >> 24);
  const metadataBytes = parameters.encryptsMetadata ? EMPTY_BYTES : Uint8Array.of(255, 255, 255, 255);
  const input = concatBytes([padPassword(password), ownerEntry, permissionBytes, fileId, metadataBytes]);
  const fileKey = deriveKey(input, parameters.keyLength, parameters);
  const plaintext = revision >= 3 ? md5(concatBytes([PASSWORD_PADDING, fileId])) : PASSWORD_PADDING;
  const expectedEntry = applyRc4Rounds(fileKey, plaintext, revision);
  return areBytesEqual(expectedEntry, userEntry.subarray(0, expectedEntry.length)) ? fileKey : undefined;
}

function authenticateOwner(password: Uint8Array, parameters: LegacyParameters): Uint8Array | undefined {
  const ownerKey = deriveKey(padPassword(password), md5.outputLen, parameters);
  return authenticateUser(applyRc4Rounds(ownerKey, parameters.ownerEntry, parameters.revision), parameters);
}

function encodePdfDocEncoding(text: string): Uint8Array {
  const alphabet = pdfDocEncodingDecode(new Uint8Array(256).map((_, index) => index));
  return Uint8Array.from(text.normalize('NFC'), (character) => alphabet.indexOf(character));
}

/** Returns the file key if `password` is the user or the owner password. */
export function findLegacyFileKey(dictionary: PDFDict, fileId: Uint8Array, password: string): Uint8Array | undefined {
  const revision = getNumber(dictionary, 'R') ?? 2;
  const parameters: LegacyParameters = {
    revision,
    keyLength: getKeyLength(dictionary),
    ownerEntry: (getBytes(dictionary, 'O') ?? EMPTY_BYTES).subarray(0, 32),
    userEntry: getBytes(dictionary, 'U') ?? EMPTY_BYTES,
    permissions: getNumber(dictionary, 'P') ?? 0,
    fileId,
    encryptsMetadata: revision < 4 || getBoolean(dictionary, 'EncryptMetadata') !== false,
  };
  // The standard asks for PDFDocEncoding; some producers use UTF-8.
  return [encodePdfDocEncoding(password), new TextEncoder().encode(password)]
    .map((bytes) => authenticateUser(bytes, parameters) ?? authenticateOwner(bytes, parameters))
    .find(Boolean);
}
