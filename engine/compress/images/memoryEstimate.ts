import { sumBy } from '@/domain/compress/sums';
import type { ImageDescription } from '@/engine/images/pdf/imageSource';
import type { ImageInput, StreamInput } from './imageTaskTypes';

/** Roughly the peak working memory for each byte of decoded samples. */
const MEMORY_FACTORS = { DCTDecode: 1.5, FlateDecode: 3, JPXDecode: 9, CCITTFaxDecode: 20, JBIG2Decode: 20 };
/** Sparse DCT coefficients take about this many times the bytes of their JPEG. */
const COMPRESSED_MEMORY_FACTOR = 12;
/** A large document itself takes memory. Charging part of it to every task makes fewer of them run at once. */
const DOCUMENT_SHARE = 0.8;
const MAX_DOCUMENT_CHARGE_BYTES = 140_000_000;

function estimateStreamMemory({ source, sourceBytes }: StreamInput<ImageDescription>): number {
  const decodedBytes = (source.width * source.height * source.colorSpace.componentCount * source.bitsPerComponent) / 8;
  return decodedBytes * MEMORY_FACTORS[source.filter ?? 'FlateDecode'] + sourceBytes * COMPRESSED_MEMORY_FACTOR;
}

/** Returns what a task on this image reserves from the worker pool's memory budget. */
export function estimateTaskMemory(
  { image, softMask }: ImageInput<ImageDescription>,
  documentImageBytes: number,
): number {
  const documentCharge = Math.min(MAX_DOCUMENT_CHARGE_BYTES, documentImageBytes * DOCUMENT_SHARE);
  return sumBy(softMask ? [image, softMask] : [image], estimateStreamMemory) + documentCharge;
}
