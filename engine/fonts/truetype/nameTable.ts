import { createView, encodeUint16s } from '@/engine/fonts/binary';
import { concatBytes } from '@/engine/runtime/bytes';

/** Copyright, family and PostScript name. FreeType recognizes by family the fonts that hinting must assemble. */
const RETAINED_NAME_IDS = [0, 1, 6];
const HEADER_LENGTH = 6;
const RECORD_LENGTH = 12;

/** Returns the `name` table without descriptions, sample texts and the other strings that no viewer reads. */
export function compactNameTable(table: Uint8Array): Uint8Array {
  const view = createView(table);
  if (table.length < HEADER_LENGTH || table.length < HEADER_LENGTH + RECORD_LENGTH * view.getUint16(2)) return table;
  const storage = table.subarray(view.getUint16(4));
  const records: number[] = [];
  const strings: Uint8Array[] = [];
  let storageLength = 0;
  for (let index = 0; index < view.getUint16(2); index++) {
    const [platformId, encodingId, languageId, nameId, length, offset] = [0, 2, 4, 6, 8, 10].map((fieldOffset) =>
      view.getUint16(HEADER_LENGTH + RECORD_LENGTH * index + fieldOffset),
    );
    if (!RETAINED_NAME_IDS.includes(nameId) || offset + length > storage.length) continue;
    records.push(platformId, encodingId, languageId, nameId, length, storageLength);
    strings.push(storage.subarray(offset, offset + length));
    storageLength += length;
    if (storageLength > storage.length) return table;
  }
  const header = [0, strings.length, HEADER_LENGTH + RECORD_LENGTH * strings.length];
  return concatBytes([encodeUint16s([...header, ...records]), ...strings]);
}
