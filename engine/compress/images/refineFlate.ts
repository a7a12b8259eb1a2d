import { decodeFlate, encodeFlate } from '@/engine/codecs/flate';
import type { EncodedImage } from '@/engine/images/encodedImage';
import type { Encoding } from './imageTaskTypes';

/** libdeflate's lowest level with optimal parsing: about a tenth smaller than the default, and ten times slower. */
const OPTIMAL_FLATE_LEVEL = 10;
/** The time grows with the raw bytes and the gain with the compressed bytes, so their ratio decides. */
const MAX_COMPRESSION_RATIOS = { quick: 25, thorough: 400 };
/** libdeflate's WebAssembly memory holds twice the raw bytes and never shrinks. */
const MAX_RAW_BYTES = 30_000_000;

function refineLayer(layer: EncodedImage, maxCompressionRatio: number): EncodedImage {
  const samplesPerPixel = layer.palette || layer.colorSpace === 'DeviceGray' ? 1 : 3;
  const rawBytes = (layer.width * layer.height * samplesPerPixel * layer.bitsPerComponent) / 8;
  const maxRawBytes = Math.min(MAX_RAW_BYTES, layer.data.length * maxCompressionRatio);
  if (layer.filter !== 'FlateDecode' || rawBytes > maxRawBytes) return layer;
  const data = encodeFlate(decodeFlate(layer.data), OPTIMAL_FLATE_LEVEL);
  return data.length < layer.data.length ? { ...layer, data } : layer;
}

/** Candidates are compared at a fast Flate level. This compresses the chosen one harder. */
export function refineFlate(encoding: Encoding, effort: keyof typeof MAX_COMPRESSION_RATIOS): Encoding {
  return { ...encoding, layers: encoding.layers.map((layer) => refineLayer(layer, MAX_COMPRESSION_RATIOS[effort])) };
}
