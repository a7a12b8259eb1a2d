import { z } from 'zod';
import { SlimleafError } from '@/domain/errors';
import { splitFileName } from '@/domain/fileNames';
import { createId } from '@/domain/ids';
import type { CertificateSource } from '@/domain/security/certificate';
import { createServiceGetter, type AppServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { joinUri } from '@/services/device/FileStore';
import { StoredValue } from '@/services/StoredValue';

const storedCertificateSchema = z.object({
  id: z.string(),
  label: z.string(),
  subject: z.string(),
  issuer: z.string(),
  notBefore: z.iso.datetime(),
  notAfter: z.iso.datetime(),
  /** Relative to the data directory. */
  fileUri: z.string(),
});

export type StoredCertificate = z.infer<typeof storedCertificateSchema>;

/** Held in memory for one signing. */
export interface UnlockedCertificate {
  certificate: StoredCertificate;
  passphrase: string;
}

export interface PassphraseEntry {
  passphrase: string;
  isRemembered: boolean;
}

const DIRECTORY_NAME = 'certificates';

function getSecretKey({ id }: StoredCertificate): string {
  return `certificate.${id}`;
}

/** The user's PKCS #12 files, stored as imported and so still encrypted. A passphrase goes only to the secret store. */
export class CertificateLibrary {
  readonly certificates: StoredValue<StoredCertificate[]>;

  constructor(private readonly services: AppServices) {
    this.certificates = new StoredValue(services.keyValueStore, 'certificates', z.array(storedCertificateSchema), []);
  }

  getSource({ certificate, passphrase }: UnlockedCertificate): CertificateSource {
    return { uri: this.getFileUri(certificate), passphrase };
  }

  /** Leaves `file` where it is, so that the caller can try another passphrase. */
  async importCertificate(file: PickedFile, entry: PassphraseEntry): Promise<UnlockedCertificate> {
    const { engine, fileStore } = this.services;
    const source = { uri: file.uri, passphrase: entry.passphrase };
    const { isKeyEncrypted, ...info } = await engine.run('security.inspectCertificate', source);
    if (!isKeyEncrypted) throw new SlimleafError('certificateUnprotected', 'the private key has no passphrase');
    const id = createId();
    const fileUri = joinUri(DIRECTORY_NAME, `${id}.p12`);
    const certificate = { ...info, id, fileUri, label: splitFileName(file.name).stem };
    try {
      await fileStore.copyFile(file.uri, this.getFileUri(certificate));
      await this.storePassphrase(certificate, entry);
      await this.certificates.updateValue((certificates) => [...certificates, certificate]);
    } catch (error) {
      await this.deleteKeyMaterial(certificate);
      throw error;
    }
    return { certificate, passphrase: entry.passphrase };
  }

  /** Rejects with `wrongPassphrase`, and then stores nothing. */
  async unlockCertificate(certificate: StoredCertificate, entry: PassphraseEntry): Promise<UnlockedCertificate> {
    const unlockedCertificate = { certificate, passphrase: entry.passphrase };
    await this.services.engine.run('security.inspectCertificate', this.getSource(unlockedCertificate));
    await this.storePassphrase(certificate, entry);
    return unlockedCertificate;
  }

  /** A keychain that is locked or absent counts as empty: the user can still type the passphrase. */
  getRememberedPassphrase(certificate: StoredCertificate): Promise<string | null> {
    return this.services.secretStore.getSecret(getSecretKey(certificate)).catch(() => null);
  }

  async deleteCertificate(certificate: StoredCertificate): Promise<void> {
    // The record goes last, so that a failure leaves a row to delete again, never a key that the user cannot see.
    await this.deleteKeyMaterial(certificate);
    await this.certificates.updateValue((certificates) => certificates.filter(({ id }) => id !== certificate.id));
  }

  private async storePassphrase(certificate: StoredCertificate, entry: PassphraseEntry): Promise<void> {
    if (entry.isRemembered) await this.services.secretStore.setSecret(getSecretKey(certificate), entry.passphrase);
  }

  private async deleteKeyMaterial(certificate: StoredCertificate): Promise<void> {
    await this.services.fileStore.deleteEntry(this.getFileUri(certificate));
    const isRemembered = (await this.getRememberedPassphrase(certificate)) !== null;
    if (isRemembered) await this.services.secretStore.deleteSecret(getSecretKey(certificate));
  }

  private getFileUri({ fileUri }: StoredCertificate): string {
    return `${this.services.fileStore.dataDirectoryUri}/${fileUri}`;
  }
}

export const getCertificateLibrary = createServiceGetter((services) => new CertificateLibrary(services));
