import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { createHttpTimestampClient } from '@/services/signing/httpTimestampClient';

/** expo/fetch hands a typed array to the native request as bytes and honours `redirect`, which React Native's ignores. */
export const phoneTimestampClient = createHttpTimestampClient({
  fetch,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
});
