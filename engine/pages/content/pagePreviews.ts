import type { PDFDocument } from 'pdf-lib';
import { getStream } from '@/engine/pdf/objects';
import { decodeStream } from '@/engine/pdf/streams';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { deleteEntries, setEntry } from './dictionaries';

const PREVIEW_PATTERN = /<((?:xmp|xap):(?:Thumbnails|PageInfo))>[^]*?<\/\1>/g;

/** InDesign and Illustrator store JPEG previews of pages in the XMP metadata. */
export function removePagePreviews({ catalog, context }: PDFDocument): void {
  const stream = getStream(catalog, 'Metadata');
  if (!stream) return;
  try {
    const metadata = encodeLatin1(decodeLatin1(decodeStream(stream)).replace(PREVIEW_PATTERN, ''));
    setEntry(catalog, 'Metadata', context.register(context.stream(metadata, { Type: 'Metadata', Subtype: 'XML' })));
  } catch {
    // Metadata that cannot be decoded cannot be shown to be free of previews.
    deleteEntries(catalog, ['Metadata']);
  }
}
