import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createPhoneFileStore } from './phoneFileStore';
import { WebViewTransport } from './WebViewTransport';

function createTransport(assetText: string) {
  const file = new File(Paths.cache, 'asset.bin');
  file.write(assetText);
  jest.spyOn(Asset, 'fromModule').mockClear().mockReturnValue({ localUri: file.uri, downloadAsync: jest.fn() });
  return new WebViewTransport(createPhoneFileStore());
}

describe('WebViewTransport', () => {
  it("reads an asset's file from a position", async () => {
    const chunk = await createTransport('abcdef').readAssetChunk('pdfium.wasm', 3);
    expect(chunk).toEqual({ base64: btoa('def'), sizeBytes: 6 });
  });

  it('locates an asset once for all of its chunks', async () => {
    const transport = createTransport('abcdef');
    await transport.readAssetChunk('pdfium.wasm', 0);
    await transport.readAssetChunk('pdfium.wasm', 3);
    expect(Asset.fromModule).toHaveBeenCalledTimes(1);
  });
});
