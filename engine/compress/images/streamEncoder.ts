import { sumBy } from '@/domain/compress/sums';
import { getEncodedLength } from '@/engine/images/encodedImage';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { Encoding, StreamInput } from './imageTaskTypes';

/** One decoded image stream, which can be encoded many times. Null means that it has no such encoding. */
export interface StreamEncoder {
  input: StreamInput;
  kind: 'continuous' | 'bilevel' | 'undecoded';
  encodeLosslessly(): Encoding | null;
  estimateLosslessBytes(): number;
  encodeLossily(geometry: ImageGeometry, settings: ImageSettings): Promise<Encoding | null>;
  estimateLossyBytes(geometry: ImageGeometry, settings: ImageSettings): Promise<number>;
}

export function getEncodingBytes(encoding: Encoding | null): number {
  return encoding ? sumBy(encoding.layers, getEncodedLength) : Infinity;
}

/** For a stream that is kept as it is. */
export function createUndecodedEncoder(input: StreamInput): StreamEncoder {
  return {
    input,
    kind: 'undecoded',
    encodeLosslessly: () => null,
    estimateLosslessBytes: () => Infinity,
    encodeLossily: async () => null,
    estimateLossyBytes: async () => Infinity,
  };
}
