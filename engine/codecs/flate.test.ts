import { constants, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { concatBytes } from '@/engine/runtime/bytes';
import { decodeFlate, decodeFlatePrefix } from './flate';

/** Repeated patterns give matches of many lengths and distances. */
const repetitiveBytes = fc
  .array(fc.tuple(fc.uint8Array({ minLength: 1, maxLength: 40 }), fc.integer({ min: 1, max: 400 })), { minLength: 1 })
  .map((runs) => concatBytes(runs.flatMap(([pattern, count]) => Array(count).fill(pattern))));
const zlibOptions = fc.record({
  level: fc.constantFrom(0, 1, 9),
  strategy: fc.constantFrom(constants.Z_DEFAULT_STRATEGY, constants.Z_FIXED, constants.Z_HUFFMAN_ONLY, constants.Z_RLE),
  memLevel: fc.constantFrom(1, 8),
});

describe('decodeFlate', () => {
  it('decodes every type of block that zlib writes', () =>
    fc.assert(
      fc.property(repetitiveBytes, zlibOptions, (bytes, options) => {
        expect(Buffer.compare(decodeFlate(deflateSync(bytes, options)), bytes)).toBe(0);
      }),
      { seed: 1 },
    ));

  it('decodes the long codes of rare bytes', () => {
    const bytes = Uint8Array.from({ length: 30_000 }, (_, index) => Math.clz32(index & -index));
    expect(Buffer.compare(decodeFlate(deflateSync(bytes, { strategy: constants.Z_HUFFMAN_ONLY })), bytes)).toBe(0);
  });

  it('accepts data without its checksum', () => {
    expect(decodeFlate(deflateSync(Uint8Array.of(1, 2, 3)).subarray(0, -4))).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('throws on truncated data', () =>
    fc.assert(
      fc.property(repetitiveBytes, zlibOptions, (bytes, options) => {
        expect(() => decodeFlate(deflateSync(bytes, options).subarray(0, -5))).toThrow();
      }),
      { seed: 1 },
    ));

  it('throws on a match that starts before the output', () => {
    const dictionary = Buffer.from('a preset dictionary');
    const dataAfterDictionaryId = deflateSync(dictionary, { dictionary }).subarray(4);
    expect(() => decodeFlate(dataAfterDictionaryId)).toThrow('invalid match');
  });
});

describe('decodeFlatePrefix', () => {
  it('stops after maxLength bytes', () =>
    fc.assert(
      fc.property(repetitiveBytes, zlibOptions, fc.nat(5000), (bytes, options, maxLength) => {
        const prefix = decodeFlatePrefix(deflateSync(bytes, options), maxLength);
        expect(Buffer.compare(prefix, bytes.subarray(0, maxLength))).toBe(0);
      }),
      { seed: 1 },
    ));
});
