import type { Task } from '@/engine/runtime/task';
import { ImageCompressor } from './ImageCompressor';
import type { ImageSettings } from './imageSettings';
import type { CompressedImage, ImageEstimate, ImageInput } from './imageTaskTypes';
import { openEncoders } from './openEncoders';

export const compressImageTask: Task<ImageInput & { settings: ImageSettings | null }, CompressedImage> = {
  name: 'compressImage',
  run: async ({ settings, ...input }, assets) =>
    new ImageCompressor(input, await openEncoders(input, settings === null, assets)).compressImage(settings),
};

export const estimateImageTask: Task<ImageInput & { settingsList: ImageSettings[] }, ImageEstimate> = {
  name: 'estimateImage',
  run: async ({ settingsList, ...input }, assets) =>
    new ImageCompressor(input, await openEncoders(input, false, assets)).estimateSizes(settingsList),
};
