import type { Integer, OctetString, Sequence } from 'asn1js';
import { PBES2Params, PBKDF2Params, getCrypto, type EncryptedContentInfo } from 'pkijs';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { getAlgorithmName } from './digest';
import { PBES2 } from './objectIds';

interface LegacyScheme {
  cipher: '3DES' | 'RC2';
  keyLength: number;
}

/** RFC 7292, appendix C. Windows and macOS still export these, and Web Crypto has neither cipher. */
const LEGACY_SCHEMES = new Map<string, LegacyScheme>([
  ['1.2.840.113549.1.12.1.3', { cipher: '3DES', keyLength: 24 }],
  ['1.2.840.113549.1.12.1.4', { cipher: '3DES', keyLength: 16 }],
  ['1.2.840.113549.1.12.1.5', { cipher: 'RC2', keyLength: 16 }],
  ['1.2.840.113549.1.12.1.6', { cipher: 'RC2', keyLength: 5 }],
]);

const KEY_MATERIAL_ID = 1;
const IV_MATERIAL_ID = 2;
const LEGACY_BLOCK_LENGTH = 8;
const TRIPLE_DES_KEY_LENGTH = 24;

export function encodePassphrase(passphrase: string): ArrayBuffer {
  return Uint8Array.from(new TextEncoder().encode(passphrase)).buffer;
}

async function decryptLegacyContent(
  content: EncryptedContentInfo,
  { cipher, keyLength }: LegacyScheme,
  passphrase: string,
): Promise<ArrayBuffer> {
  const { default: forge } = await import('node-forge');
  const parameters = content.contentEncryptionAlgorithm.algorithmParams as Sequence;
  const [salt, iterationCount] = parameters.valueBlock.value as [OctetString, Integer];
  const deriveMaterial = (materialId: number, length: number): string => {
    const saltBuffer = forge.util.createBuffer(decodeLatin1(salt.valueBlock.valueHexView));
    return forge.pkcs12.generateKey(passphrase, saltBuffer, materialId, iterationCount.valueBlock.valueDec, length)
      .data;
  };
  const key = deriveMaterial(KEY_MATERIAL_ID, keyLength);
  const iv = deriveMaterial(IV_MATERIAL_ID, LEGACY_BLOCK_LENGTH);
  let decipher;
  if (cipher === 'RC2') {
    decipher = forge.rc2.createDecryptionCipher(key, keyLength * 8);
    decipher.start(iv);
  } else {
    // Two-key 3DES uses its first key again as the third.
    decipher = forge.cipher.createDecipher('3DES-CBC', key.padEnd(TRIPLE_DES_KEY_LENGTH, key));
    decipher.start({ iv });
  }
  decipher.update(forge.util.createBuffer(decodeLatin1(new Uint8Array(content.getEncryptedContent()))));
  decipher.finish();
  return encodeLatin1(decipher.output.getBytes()).buffer;
}

/** Throws if an algorithm is unsupported, so that a failure of the returned function means a wrong passphrase. */
export function createDecryptor(content: EncryptedContentInfo): (passphrase: string) => Promise<ArrayBuffer> {
  const { algorithmId, algorithmParams } = content.contentEncryptionAlgorithm;
  const legacyScheme = LEGACY_SCHEMES.get(algorithmId);
  if (legacyScheme) return (passphrase) => decryptLegacyContent(content, legacyScheme, passphrase);
  if (algorithmId !== PBES2) throw new Error(`unsupported encryption scheme ${algorithmId}`);
  const { encryptionScheme, keyDerivationFunc } = new PBES2Params({ schema: algorithmParams });
  const { prf } = new PBKDF2Params({ schema: keyDerivationFunc.algorithmParams });
  [encryptionScheme, ...(prf ? [prf] : [])].forEach(getAlgorithmName);
  return (passphrase) =>
    getCrypto(true).decryptEncryptedContentInfo({
      encryptedContentInfo: content,
      password: encodePassphrase(passphrase),
    });
}
