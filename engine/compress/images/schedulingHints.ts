import { sumBy } from '@/domain/compress/sums';
import type { ImageDescription } from '@/engine/images/pdf/imageSource';
import type { SchedulingHints } from '@/engine/runtime/WorkerPool';
import type { ImageInput, StreamInput } from './imageTaskTypes';

/** Roughly the peak working memory for each byte of decoded samples. */
const MEMORY_FACTORS = { DCTDecode: 1, FlateDecode: 3, JPXDecode: 9, CCITTFaxDecode: 20, JBIG2Decode: 20 };
/** Sparse DCT coefficients take about this many times the bytes of their JPEG. */
const COMPRESSED_MEMORY_FACTOR = 12;
/** A large document itself takes memory. Charging part of it to every task makes fewer of them run at once. */
const DOCUMENT_SHARE = 1.1;
const MAX_DOCUMENT_CHARGE_BYTES = 200_000_000;

const MS_PER_MEGAPIXEL = { DCTDecode: 30, FlateDecode: 120, JPXDecode: 250, CCITTFaxDecode: 25, JBIG2Decode: 40 };
const BILEVEL_MS_PER_MEGAPIXEL = 15;
const MS_PER_SOURCE_MEGABYTE = 70;
const MS_PER_STREAM = 1;

function listStreams({ image, softMask }: ImageInput<ImageDescription>): StreamInput<ImageDescription>[] {
  return softMask ? [image, softMask] : [image];
}

function estimateStreamMemory({ source, sourceBytes }: StreamInput<ImageDescription>): number {
  const decodedBytes = (source.width * source.height * source.colorSpace.componentCount * source.bitsPerComponent) / 8;
  return decodedBytes * MEMORY_FACTORS[source.filter ?? 'FlateDecode'] + sourceBytes * COMPRESSED_MEMORY_FACTOR;
}

function estimateStreamMs({ source, sourceBytes }: StreamInput<ImageDescription>): number {
  const { width, height, bitsPerComponent, filter } = source;
  const msPerMegapixel = bitsPerComponent === 1 ? BILEVEL_MS_PER_MEGAPIXEL : MS_PER_MEGAPIXEL[filter ?? 'FlateDecode'];
  return MS_PER_STREAM + (width * height * msPerMegapixel + sourceBytes * MS_PER_SOURCE_MEGABYTE) / 1e6;
}

/** A rough time on a desktop core, for comparing tasks. */
export function estimateDurationMs(input: ImageInput<ImageDescription>): number {
  return sumBy(listStreams(input), estimateStreamMs);
}

export function estimateDecodedBytes(input: ImageInput<ImageDescription>): number {
  return sumBy(listStreams(input), ({ source, sourceBytes }) => {
    const sampleCount = source.width * source.height * source.colorSpace.componentCount;
    return source.filter === 'DCTDecode'
      ? sampleCount / 8 + sourceBytes * COMPRESSED_MEMORY_FACTOR
      : (sampleCount * source.bitsPerComponent) / 8;
  });
}

export function getSchedulingHints(input: ImageInput<ImageDescription>, documentImageBytes: number): SchedulingHints {
  const documentCharge = Math.min(MAX_DOCUMENT_CHARGE_BYTES, documentImageBytes * DOCUMENT_SHARE);
  return {
    memoryBytes: sumBy(listStreams(input), estimateStreamMemory) + documentCharge,
    durationMs: estimateDurationMs(input),
    codeGroup: input.image.source.filter ?? 'FlateDecode',
    affinityKey: input.retentionKey,
  };
}
