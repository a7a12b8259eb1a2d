// File keys of the standard security handler, revisions 5 and 6 (ISO 32000-2, 7.6.4, algorithms 2.A, 2.B and 8 to 10).
import { randomBytes } from '@noble/ciphers/utils.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import type { PDFContext, PDFDict } from 'pdf-lib';
import { getBytes, getNumber } from '@/engine/pdf/objects';
import { createByteString } from '@/engine/pdf/syntax/strings';
import { areBytesEqual, concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import { createUnpaddedAes } from './ciphers';

export const FILE_KEY_LENGTH = 32;
const MAX_PASSWORD_LENGTH = 127;
const HASH_LENGTH = 32;
const SALT_LENGTH = 8;
const ENTRY_LENGTH = HASH_LENGTH + 2 * SALT_LENGTH;
const MIN_ROUND_COUNT = 64;
const ROUND_HASHES = [sha256, sha384, sha512];
const ALL_PERMISSIONS = -4;
const EMPTY_BYTES = new Uint8Array();

/** RFC 3454, tables C.1.2 and B.1. */
const NON_ASCII_SPACES = /[\u00a0\u1680\u2000-\u200b\u202f\u205f\u3000]/g;
const IGNORED_CHARACTERS = /[\u00ad\u1806\u2060\ufeff]|\u034f|[\u180b-\u180d]|\u200c|\u200d|[\ufe00-\ufe0f]/g;

/** The mapping and normalization steps of SASLprep (RFC 4013). */
function normalizePassword(password: string): string {
  return password.replace(NON_ASCII_SPACES, ' ').replace(IGNORED_CHARACTERS, '').normalize('NFKC');
}

function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(password).subarray(0, MAX_PASSWORD_LENGTH);
}

/** `userEntry` is the /U value when hashing an owner password, and empty for a user password. */
function hashPassword(password: Uint8Array, salt: Uint8Array, userEntry: Uint8Array, revision = 6): Uint8Array {
  let hash: Uint8Array = sha256(concatBytes([password, salt, userEntry]));
  if (revision < 6) return hash;
  for (let roundCount = 1; ; roundCount++) {
    const plaintext = concatBytes(Array<Uint8Array>(64).fill(concatBytes([password, hash, userEntry])));
    const ciphertext = createUnpaddedAes(hash.subarray(0, 16), hash.subarray(16, 32)).encrypt(plaintext);
    const hashIndex = ciphertext.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % ROUND_HASHES.length;
    hash = ROUND_HASHES[hashIndex](ciphertext);
    const isLastRound = roundCount >= MIN_ROUND_COUNT && ciphertext[ciphertext.length - 1] <= roundCount - 32;
    if (isLastRound) return hash.subarray(0, HASH_LENGTH);
  }
}

function unwrapFileKey(dictionary: PDFDict, entryKey: 'U' | 'O', password: Uint8Array): Uint8Array | undefined {
  const readEntry = (key: string, length: number): Uint8Array =>
    (getBytes(dictionary, key) ?? EMPTY_BYTES).subarray(0, length);
  const entry = readEntry(entryKey, ENTRY_LENGTH);
  const userEntry = entryKey === 'O' ? readEntry('U', ENTRY_LENGTH) : EMPTY_BYTES;
  const hashWithSalt = (saltOffset: number): Uint8Array =>
    hashPassword(password, entry.subarray(saltOffset, saltOffset + SALT_LENGTH), userEntry, getNumber(dictionary, 'R'));
  if (!areBytesEqual(hashWithSalt(HASH_LENGTH), entry.subarray(0, HASH_LENGTH))) return undefined;
  return createUnpaddedAes(hashWithSalt(HASH_LENGTH + SALT_LENGTH)).decrypt(readEntry(`${entryKey}E`, FILE_KEY_LENGTH));
}

/** Returns the file key if `password` is the user or the owner password. */
export function findAes256FileKey(dictionary: PDFDict, password: string): Uint8Array | undefined {
  // Many producers skip SASLprep.
  for (const candidate of new Set([normalizePassword(password), password])) {
    const bytes = encodePassword(candidate);
    const fileKey = unwrapFileKey(dictionary, 'U', bytes) ?? unwrapFileKey(dictionary, 'O', bytes);
    if (fileKey) return fileKey;
  }
  return undefined;
}

function wrapFileKey(
  fileKey: Uint8Array,
  password: Uint8Array,
  userEntry: Uint8Array,
): { entry: Uint8Array; wrappedKey: Uint8Array } {
  const validationSalt = randomBytes(SALT_LENGTH);
  const keySalt = randomBytes(SALT_LENGTH);
  return {
    entry: concatBytes([hashPassword(password, validationSalt, userEntry), validationSalt, keySalt]),
    wrappedKey: createUnpaddedAes(hashPassword(password, keySalt, userEntry)).encrypt(fileKey),
  };
}

/** Returns a revision 6 encryption dictionary in which `password` is both the user and the owner password. */
export function createAes256Dictionary(context: PDFContext, fileKey: Uint8Array, password: string): PDFDict {
  const passwordBytes = encodePassword(normalizePassword(password));
  const user = wrapFileKey(fileKey, passwordBytes, EMPTY_BYTES);
  const owner = wrapFileKey(fileKey, passwordBytes, user.entry);
  const permissionBlock = concatBytes([new Uint8Array(8), encodeLatin1('Tadb'), randomBytes(4)]);
  new DataView(permissionBlock.buffer).setBigInt64(0, BigInt(ALL_PERMISSIONS), true);
  return context.obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: FILE_KEY_LENGTH * 8,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: FILE_KEY_LENGTH } },
    StmF: 'StdCF',
    StrF: 'StdCF',
    P: ALL_PERMISSIONS,
    U: createByteString(user.entry),
    UE: createByteString(user.wrappedKey),
    O: createByteString(owner.entry),
    OE: createByteString(owner.wrappedKey),
    Perms: createByteString(createUnpaddedAes(fileKey).encrypt(permissionBlock)),
  });
}
