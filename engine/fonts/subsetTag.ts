const SUBSET_TAG_LENGTH = 6;
const LETTER_COUNT = 26;
const HASH_MULTIPLIER = 257;

/** Returns the capital letters that precede the name of a font subset, as a hash of `bytes` that identify it. */
export function createSubsetTag(bytes: Uint8Array): string {
  const hash = bytes.reduce((sum, byte) => (Math.imul(sum, HASH_MULTIPLIER) + byte) | 0, bytes.length) >>> 0;
  const getLetterCode = (index: number): number =>
    'A'.charCodeAt(0) + (Math.floor(hash / LETTER_COUNT ** index) % LETTER_COUNT);
  return String.fromCharCode(...Array.from({ length: SUBSET_TAG_LENGTH }, (_, index) => getLetterCode(index)));
}
