import type { AsyncEntry } from '@napi-rs/keyring';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import type { SecretStore } from '@/services/device/SecretStore';

const SERVICE_NAME = 'Slimleaf';

async function withEntry<Result>(key: string, action: (entry: AsyncEntry) => Promise<Result>): Promise<Result> {
  try {
    const keyring = (await import('@napi-rs/keyring')).default;
    return await action(new keyring.AsyncEntry(SERVICE_NAME, key));
  } catch (error) {
    throw new SlimleafError('keychainUnavailable', `the system keychain failed: ${toSlimleafError(error).message}`);
  }
}

/** The system keychain. A system without one holds no secret, so only storing one fails there. */
export const keychainStore: SecretStore = {
  getSecret: (key) => withEntry(key, (entry) => entry.getPassword()).catch(() => null),
  setSecret: (key, value) => withEntry(key, (entry) => entry.setPassword(value)),
  async deleteSecret(key) {
    if ((await keychainStore.getSecret(key)) !== null) await withEntry(key, (entry) => entry.deleteCredential());
  },
};
