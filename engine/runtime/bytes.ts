const MAX_ARGUMENT_COUNT = 8192;
const SHORT_TEXT_LENGTH = 24;

export function getTotalLength(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(getTotalLength(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Yields the same bytes in chunks of `chunkLength`. Each chunk reuses one buffer, so it is valid until the next. */
export function* regroupChunks(chunks: readonly Uint8Array[], chunkLength: number): Generator<Uint8Array> {
  const buffer = new Uint8Array(Math.min(chunkLength, getTotalLength(chunks)));
  let length = 0;
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + buffer.length - length);
      buffer.set(part, length);
      length += part.length;
      offset += part.length;
      if (length < buffer.length) continue;
      yield buffer;
      length = 0;
    }
  }
  if (length > 0) yield buffer.subarray(0, length);
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Maps each byte to the code unit of the same value. TextDecoder's "latin1" is Windows-1252, which does not. */
export function decodeLatin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  let text = '';
  if (end - start <= SHORT_TEXT_LENGTH) {
    for (let index = start; index < end; index++) text += String.fromCharCode(bytes[index]);
    return text;
  }
  for (let offset = start; offset < end; offset += MAX_ARGUMENT_COUNT) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, Math.min(end, offset + MAX_ARGUMENT_COUNT)),
    );
  }
  return text;
}

export function encodeLatin1(text: string): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function hasAsciiAt(bytes: Uint8Array, text: string, offset: number): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns the first offset of `text` at or after `start`, or -1. */
export function findAscii(bytes: Uint8Array, text: string, start = 0): number {
  let offset = bytes.indexOf(text.charCodeAt(0), start);
  while (offset >= 0 && !hasAsciiAt(bytes, text, offset)) offset = bytes.indexOf(text.charCodeAt(0), offset + 1);
  return offset;
}
