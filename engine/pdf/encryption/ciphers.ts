import { cbc } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import { concatBytes } from '@/engine/runtime/bytes';

const AES_BLOCK_LENGTH = 16;

/** RC4 is its own inverse. It is needed to open, and keep the protection of, files from before PDF 1.6. */
export function applyRc4(key: Uint8Array, data: Uint8Array): Uint8Array {
  const state = new Uint8Array(256).map((_, index) => index);
  const swapState = (first: number, second: number): void => {
    const value = state[first];
    state[first] = state[second];
    state[second] = value;
  };
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) & 255;
    swapState(i, j);
  }
  const output = new Uint8Array(data.length);
  for (let offset = 0, i = 0, j = 0; offset < data.length; offset++) {
    i = (i + 1) & 255;
    j = (j + state[i]) & 255;
    swapState(i, j);
    output[offset] = data[offset] ^ state[(state[i] + state[j]) & 255];
  }
  return output;
}

export function createUnpaddedAes(
  key: Uint8Array,
  initializationVector: Uint8Array = new Uint8Array(AES_BLOCK_LENGTH),
): ReturnType<typeof cbc> {
  return cbc(key, initializationVector, { disablePadding: true });
}

/** Returns a random initialization vector followed by the padded ciphertext. */
export function encryptAes(key: Uint8Array, data: Uint8Array): Uint8Array {
  const initializationVector = randomBytes(AES_BLOCK_LENGTH);
  return concatBytes([initializationVector, cbc(key, initializationVector).encrypt(data)]);
}

/** Tolerates a partial last block and missing padding, as viewers do. */
export function decryptAes(key: Uint8Array, data: Uint8Array): Uint8Array {
  const ciphertext = data.subarray(AES_BLOCK_LENGTH, data.length - (data.length % AES_BLOCK_LENGTH));
  if (ciphertext.length === 0) return ciphertext;
  const padded = createUnpaddedAes(key, data.subarray(0, AES_BLOCK_LENGTH)).decrypt(ciphertext);
  const paddingLength = padded[padded.length - 1];
  return paddingLength <= AES_BLOCK_LENGTH ? padded.subarray(0, padded.length - paddingLength) : padded;
}
