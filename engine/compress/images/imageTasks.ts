import type { AssetLoader } from '@/engine/runtime/host';
import type { Task } from '@/engine/runtime/task';
import { ImageCompressor } from './ImageCompressor';
import type { ImageSettings } from './imageSettings';
import type { CompressedImage, ImageEstimate, ImageInput } from './imageTaskTypes';

/** An image that cannot be decoded is kept as it is, for a viewer that can. Both tasks then return null. */
function openDecodableImage(input: ImageInput, assets: AssetLoader): Promise<ImageCompressor | null> {
  return ImageCompressor.openImage(input, assets).catch(() => null);
}

export const compressImageTask: Task<ImageInput & { settings: ImageSettings | null }, CompressedImage | null> = {
  name: 'compressImage',
  run: async (input, assets) => (await openDecodableImage(input, assets))?.compressImage(input.settings) ?? null,
};

export const estimateImageTask: Task<ImageInput & { settingsList: ImageSettings[] }, ImageEstimate | null> = {
  name: 'estimateImage',
  run: async (input, assets) => (await openDecodableImage(input, assets))?.estimateSizes(input.settingsList) ?? null,
};
