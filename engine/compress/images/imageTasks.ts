import type { AssetLoader } from '@/engine/runtime/host';
import type { Task } from '@/engine/runtime/task';
import { ImageCompressor } from './ImageCompressor';
import type { ImageSettings } from './imageSettings';
import type { CompressedImage, ImageEstimate, ImageInput } from './imageTaskTypes';
import { openEncoders } from './openEncoders';

/** The last image with a `retentionKey` that this thread decoded. */
let retained: { key: string; compressor: ImageCompressor } | null = null;

async function openCompressor(input: ImageInput, isLossless: boolean, assets: AssetLoader): Promise<ImageCompressor> {
  const key = isLossless ? undefined : input.retentionKey;
  if (key && key === retained?.key) return retained.compressor;
  const compressor = new ImageCompressor(input, await openEncoders(input, isLossless, assets));
  if (key) retained = { key, compressor };
  return compressor;
}

export const compressImageTask: Task<ImageInput & { settings: ImageSettings | null }, CompressedImage> = {
  name: 'compressImage',
  run: async ({ settings, ...input }, assets) =>
    (await openCompressor(input, settings === null, assets)).compressImage(settings),
};

export const estimateImageTask: Task<ImageInput & { settingsList: ImageSettings[] }, ImageEstimate> = {
  name: 'estimateImage',
  run: async ({ settingsList, ...input }, assets) =>
    (await openCompressor(input, false, assets)).estimateSizes(settingsList),
};
