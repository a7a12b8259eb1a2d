import { decodeImage } from '@/engine/images/pdf/decodeImage';
import type { AssetLoader } from '@/engine/runtime/host';
import { createBilevelEncoder } from './bilevelEncoder';
import { ContinuousEncoder } from './ContinuousEncoder';
import type { ImageInput, StreamInput } from './imageTaskTypes';
import { createUndecodedEncoder, type StreamEncoder } from './streamEncoder';

/** Returns the encoder of the image, then that of its soft mask unless there is none or it can be dropped. */
export async function openEncoders(
  input: ImageInput,
  isLossless: boolean,
  assets: AssetLoader,
): Promise<StreamEncoder[]> {
  const openEncoder = async (stream: StreamInput, softMask: ContinuousEncoder | null): Promise<StreamEncoder> => {
    // JPEG 2000 is slow to decode, and no lossless encoding here is smaller.
    const isWorthDecoding = stream.source.filter !== 'JPXDecode' || (!isLossless && input.placement !== null);
    // A stream that cannot be decoded is kept as it is, for a viewer that can.
    const decoded = isWorthDecoding ? await decodeImage(stream.source, assets).catch(() => null) : null;
    if (!decoded) return createUndecodedEncoder(stream);
    if (decoded.kind === 'bilevel') return createBilevelEncoder(decoded.bitmap, stream);
    return new ContinuousEncoder(decoded, stream, assets, softMask);
  };

  const mask = input.softMask && (await openEncoder(input.softMask, null));
  const plainMask = mask instanceof ContinuousEncoder && !mask.input.source.decodeRanges && !isLossless ? mask : null;
  if (!mask || plainMask?.isOpaque()) return [await openEncoder(input.image, null)];
  return [await openEncoder(input.image, input.hasMatte ? null : plainMask), mask];
}
