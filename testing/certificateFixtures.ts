import { BitString, Integer, Utf8String } from 'asn1js';
import * as pki from 'pkijs';

export const TEST_PASSPHRASE = 'correct horse';

const DAY_MS = 86_400_000;
const RSA_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  modulusLength: 2048,
  publicExponent: Uint8Array.of(1, 0, 1),
  hash: 'SHA-256',
};

export interface TestIdentity {
  certificate: pki.Certificate;
  privateKey: CryptoKey;
}

interface IdentityOptions {
  name?: string;
  keyType?: 'RSA' | 'P-256' | 'P-384' | 'P-521';
  issuer?: TestIdentity;
  /** From now. */
  validityDays?: [start: number, end: number];
  extensions?: pki.Extension[];
}

export function createKeyUsage(usageBits: number) {
  const extnValue = new BitString({ valueHex: Uint8Array.of(usageBits) }).toBER();
  return new pki.Extension({ extnID: pki.id_KeyUsage, extnValue });
}

export async function createIdentity(options: IdentityOptions = {}): Promise<TestIdentity> {
  const { name = 'Ada Moor', keyType = 'P-256', issuer, validityDays = [-1, 365], extensions } = options;
  const algorithm = keyType === 'RSA' ? RSA_ALGORITHM : { name: 'ECDSA', namedCurve: keyType };
  const { privateKey, publicKey } = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = new pki.Certificate({ version: 2, ...(extensions && { extensions }) });
  certificate.serialNumber = new Integer({ value: crypto.getRandomValues(new Uint16Array(1))[0] + 1 });
  const commonName = new pki.AttributeTypeAndValue({ type: '2.5.4.3', value: new Utf8String({ value: name }) });
  certificate.subject.typesAndValues.push(commonName);
  certificate.issuer = issuer?.certificate.subject ?? certificate.subject;
  certificate.notBefore.value = new Date(Date.now() + validityDays[0] * DAY_MS);
  certificate.notAfter.value = new Date(Date.now() + validityDays[1] * DAY_MS);
  await certificate.subjectPublicKeyInfo.importKey(publicKey);
  await certificate.sign(issuer?.privateKey ?? privateKey, 'SHA-256');
  return { certificate, privateKey };
}

/** An AES-256 PKCS #12 file that lists `certificates` in the given order. */
export async function encodePkcs12(
  privateKeys: CryptoKey[],
  certificates: pki.Certificate[],
  passphrase = TEST_PASSPHRASE,
) {
  const password = Uint8Array.from(new TextEncoder().encode(passphrase)).buffer;
  const safeBags: pki.SafeBag[] = certificates.map(
    (parsedValue) =>
      new pki.SafeBag({ bagId: '1.2.840.113549.1.12.10.1.3', bagValue: new pki.CertBag({ parsedValue }) }),
  );
  for (const privateKey of privateKeys) {
    const parsedValue = pki.PrivateKeyInfo.fromBER(await crypto.subtle.exportKey('pkcs8', privateKey));
    const bagValue = new pki.PKCS8ShroudedKeyBag({ parsedValue });
    const contentEncryptionAlgorithm = { name: 'AES-CBC', length: 256, iv: new Uint8Array(16) };
    await bagValue.makeInternalValues({
      password,
      contentEncryptionAlgorithm,
      hmacHashAlgorithm: 'SHA-256',
      iterationCount: 10,
    });
    safeBags.push(new pki.SafeBag({ bagId: '1.2.840.113549.1.12.10.1.2', bagValue }));
  }
  const safeContents = [{ privacyMode: 0, value: new pki.SafeContents({ safeBags }) }];
  const authenticatedSafe = new pki.AuthenticatedSafe({ parsedValue: { safeContents } });
  await authenticatedSafe.makeInternalValues({ safeContents: [{}] });
  const container = new pki.PFX({ parsedValue: { integrityMode: 0, authenticatedSafe } });
  await container.makeInternalValues({
    password,
    iterations: 10,
    pbkdf2HashAlgorithm: 'SHA-256',
    hmacHashAlgorithm: 'SHA-256',
  });
  return new Uint8Array(container.toSchema().toBER());
}

export async function createCertificateFile(options?: IdentityOptions, passphrase?: string) {
  const { privateKey, certificate } = await createIdentity(options);
  return encodePkcs12([privateKey], [certificate], passphrase);
}

/** Lists the root first and the signer last. */
export async function createChainedCertificateFile(issuerCount: number, options?: IdentityOptions) {
  const chain: TestIdentity[] = [];
  for (let index = 0; index < issuerCount; index++) {
    chain.push(await createIdentity({ name: `Issuer ${index + 1}`, issuer: chain.at(-1) }));
  }
  const signer = await createIdentity({ ...options, issuer: chain.at(-1) });
  return encodePkcs12(
    [signer.privateKey],
    [...chain, signer].map(({ certificate }) => certificate),
  );
}
