import { MAX_EXPANDED_BYTES, assertFileSize } from '@/domain/limits';
import { LINE_FEED } from '@/engine/pdf/syntax/Lexer';
import { concatBytes } from '@/engine/runtime/bytes';

const SEPARATOR = Uint8Array.of(LINE_FEED);

/** Decodes and joins the content streams of one page. Throws past MAX_EXPANDED_BYTES. */
export function joinContentParts<Part>(parts: Part[], decodePart: (part: Part) => Uint8Array): Uint8Array {
  if (parts.length === 1) return decodePart(parts[0]);
  let totalLength = 0;
  const chunks = parts.flatMap((part) => {
    const bytes = decodePart(part);
    totalLength += bytes.length;
    assertFileSize(totalLength, MAX_EXPANDED_BYTES);
    return [bytes, SEPARATOR];
  });
  return concatBytes(chunks);
}
