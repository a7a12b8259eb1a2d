import { hasErrorCode } from '@/domain/errors';
import { assertCertificateValidity } from '@/domain/security/certificate';
import type { AppServices } from '@/services/AppServices';
import {
  getCertificateLibrary,
  type PassphraseEntry,
  type StoredCertificate,
  type UnlockedCertificate,
} from '@/services/signing/CertificateLibrary';
import { promptPassphrase } from './PassphraseSheet';

/** Tries `passphrase` without counting it as an attempt, and asks the user only if it is wrong. */
async function tryThenPrompt(
  name: string,
  passphrase: string,
  tryPassphrase: (entry: PassphraseEntry) => Promise<UnlockedCertificate>,
): Promise<UnlockedCertificate | undefined> {
  try {
    return await tryPassphrase({ passphrase, isRemembered: false });
  } catch (error) {
    if (!hasErrorCode(error, 'wrongPassphrase')) throw error;
    return promptPassphrase(name, tryPassphrase);
  }
}

export async function pickAndImportCertificate(services: AppServices): Promise<UnlockedCertificate | undefined> {
  // Android's providers report .p12 and .pfx files under several types, often none that is specific.
  const [file] = await services.filePicker.pickFiles('any', { allowsMultiple: false });
  if (!file) return undefined;
  try {
    // The empty passphrase rejects a file of the wrong kind before the user types anything.
    return await tryThenPrompt(file.name, '', (entry) =>
      getCertificateLibrary(services).importCertificate(file, entry),
    );
  } finally {
    await services.temporaryFiles.discardEntry(file.uri);
  }
}

export async function unlockForSigning(
  services: AppServices,
  certificate: StoredCertificate,
): Promise<UnlockedCertificate | undefined> {
  assertCertificateValidity(certificate, new Date());
  const library = getCertificateLibrary(services);
  const passphrase = (await library.getRememberedPassphrase(certificate)) ?? '';
  return tryThenPrompt(certificate.label, passphrase, (entry) => library.unlockCertificate(certificate, entry));
}
