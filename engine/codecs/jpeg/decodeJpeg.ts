import decode, { init } from '@jsquash/jpeg/decode';
import type { Bitmap } from '@/engine/codecs/bitmap';
import type { AssetLoader } from '@/engine/runtime/host';

let initialization: Promise<void> | null = null;

async function initializeDecoder(assets: AssetLoader): Promise<void> {
  await init({ module: await WebAssembly.compile(await assets.loadAsset('mozjpeg_dec.wasm')) });
}

/** Returns grey or RGB pixels, and ignores the EXIF orientation. Throws on invalid data. */
export async function decodeJpeg(bytes: Uint8Array, assets: AssetLoader): Promise<Bitmap> {
  await (initialization ??= initializeDecoder(assets));
  const { width, height, data: rgba } = await decode(bytes.slice().buffer);
  const data = new Uint8Array(width * height * 3);
  for (let index = 0; index < data.length; index++) data[index] = rgba[index + ((index / 3) | 0)];
  return { width, height, channelCount: 3, data };
}
