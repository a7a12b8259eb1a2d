// What the app expects of every implementation of its storage interfaces.
import { fromByteArray } from 'base64-js';
import { CHUNK_BYTES } from '@/domain/engineProtocol';
import { createId } from '@/domain/ids';
import { joinUri, type FileStore } from '@/services/device/FileStore';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import type { SecretStore } from '@/services/device/SecretStore';

export function testFileStoreContract(createStore: () => FileStore) {
  let store: FileStore;
  let directoryUri: string;
  const readText = async (uri: string) => atob((await store.readChunk(uri, 0)).base64);
  async function writeText(name: string, text: string) {
    await store.writeChunk(joinUri(directoryUri, name), 0, btoa(text));
    return joinUri(directoryUri, name);
  }

  beforeEach(() => {
    store = createStore();
    directoryUri = joinUri(store.cacheDirectoryUri, createId(), 'nested');
  });

  it('appends a chunk at the end of the file', async () => {
    const uri = await writeText('file', 'abc');
    await store.writeChunk(uri, 3, btoa('def'));
    expect(await readText(uri)).toBe('abcdef');
  });

  it('leaves no trailing bytes when a shorter file is written over a longer one', async () => {
    await writeText('file', 'a longer text');
    expect(await readText(await writeText('file', 'short'))).toBe('short');
  });

  it('reads the chunk at a position, with the size of the whole file', async () => {
    const uri = joinUri(directoryUri, 'file');
    await store.writeChunk(uri, 0, fromByteArray(new Uint8Array(CHUNK_BYTES)));
    await store.writeChunk(uri, CHUNK_BYTES, btoa('end'));
    expect(await store.readChunk(uri, CHUNK_BYTES)).toEqual({ base64: btoa('end'), sizeBytes: CHUNK_BYTES + 3 });
  });

  it('lists a name with reserved characters as it was written', async () => {
    await writeText('50% of #1? 報告.pdf', 'abc');
    expect(await store.listNames(directoryUri)).toEqual(['50% of #1? 報告.pdf']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await store.listNames(directoryUri)).toEqual([]);
  });

  it('rejects reading a missing file', async () => {
    await expect(store.readChunk(joinUri(directoryUri, 'none'), 0)).rejects.toMatchObject({ code: 'fileNotFound' });
  });

  it('moves a file into a directory that does not exist yet', async () => {
    const [sourceUri, destinationUri] = [await writeText('file', 'abc'), joinUri(directoryUri, 'new', 'file')];
    await store.moveFile(sourceUri, destinationUri);
    expect([await store.getInfo(sourceUri), await readText(destinationUri)]).toEqual([null, 'abc']);
  });

  it.each(['moveFile', 'copyFile'] as const)('%s never replaces a file', async (method) => {
    const destinationUri = await writeText('existing', 'kept');
    await expect(store[method](await writeText('file', 'abc'), destinationUri)).rejects.toBeDefined();
    expect(await readText(destinationUri)).toBe('kept');
  });

  it('deletes a directory with its contents', async () => {
    const uri = await writeText('file', 'abc');
    await store.deleteEntry(directoryUri);
    expect(await store.getInfo(uri)).toBeNull();
  });

  it('accepts deleting what does not exist', async () => {
    await expect(store.deleteEntry(directoryUri)).resolves.toBeUndefined();
  });
}

export function testKeyValueStoreContract(createStore: () => KeyValueStore) {
  it('returns the value written last', async () => {
    const store = createStore();
    await store.setItem('a:key', 'first');
    await store.setItem('a:key', 'second');
    expect(await store.getItem('a:key')).toBe('second');
  });

  it('returns null for a removed key', async () => {
    const store = createStore();
    await store.setItem('b:key', 'value');
    await store.removeItem('b:key');
    expect(await store.getItem('b:key')).toBeNull();
  });

  it('lists only the entries with a prefix', async () => {
    const store = createStore();
    await store.setItem('c:key', 'listed');
    await store.setItem('d:key', 'other');
    expect(await store.getEntries('c:')).toEqual([['c:key', 'listed']]);
  });
}

export function testSecretStoreContract(store: SecretStore) {
  it('returns a stored secret', async () => {
    await store.setSecret('kept', 'pässphrase');
    expect(await store.getSecret('kept')).toBe('pässphrase');
  });

  it('returns null for a deleted secret', async () => {
    await store.setSecret('deleted', 'value');
    await store.deleteSecret('deleted');
    expect(await store.getSecret('deleted')).toBeNull();
  });
}
