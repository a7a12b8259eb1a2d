// The table container of TrueType and OpenType fonts.
import { createView, encodeUint16s, getRange } from '@/engine/fonts/binary';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

export type Tables = Map<string, Uint8Array>;

const HEADER_LENGTH = 12;
const RECORD_LENGTH = 16;
const TRUETYPE_SIGNATURE = '\0\x01\0\0';
const OPENTYPE_SIGNATURE = 'OTTO';
const SIGNATURES = [TRUETYPE_SIGNATURE, 'true', OPENTYPE_SIGNATURE];
const CHECKSUM_ADJUSTMENT_OFFSET = 8;
const FILE_CHECKSUM = 0xb1b0afba;

/** Returns those of the tables `tags` that the font has. */
export function readTables(bytes: Uint8Array, tags: readonly string[]): Tables {
  if (!SIGNATURES.includes(decodeLatin1(getRange(bytes, 0, 4)))) throw new Error('the font has no sfnt signature');
  const view = createView(bytes);
  const tables: Tables = new Map();
  for (let index = 0; index < view.getUint16(4); index++) {
    const recordOffset = HEADER_LENGTH + index * RECORD_LENGTH;
    const [offset, length] = [view.getUint32(recordOffset + 8), view.getUint32(recordOffset + 12)];
    const tag = decodeLatin1(bytes, recordOffset, recordOffset + 4);
    if (tags.includes(tag) && length > 0 && !tables.has(tag)) tables.set(tag, getRange(bytes, offset, offset + length));
  }
  return tables;
}

export function getTable(tables: Tables, tag: string): Uint8Array {
  const table = tables.get(tag);
  if (!table) throw new Error(`the font has no "${tag}" table`);
  return table;
}

function getPaddedLength(table: Uint8Array): number {
  return Math.ceil(table.length / 4) * 4;
}

function computeChecksum(view: DataView, start: number, end: number): number {
  let sum = 0;
  for (let offset = start; offset < end; offset += 4) sum = (sum + view.getInt32(offset)) | 0;
  return sum;
}

export function writeTables(tables: Tables): Uint8Array {
  const entries = [...tables].sort(([first], [second]) => (first < second ? -1 : 1));
  let offset = HEADER_LENGTH + entries.length * RECORD_LENGTH;
  const bytes = new Uint8Array(entries.reduce((total, [, table]) => total + getPaddedLength(table), offset));
  const view = createView(bytes);
  const entrySelector = Math.floor(Math.log2(entries.length));
  const searchRange = RECORD_LENGTH << entrySelector;
  bytes.set(encodeLatin1(tables.has('CFF ') ? OPENTYPE_SIGNATURE : TRUETYPE_SIGNATURE));
  bytes.set(
    encodeUint16s([entries.length, searchRange, entrySelector, entries.length * RECORD_LENGTH - searchRange]),
    4,
  );
  let adjustmentOffset: number | undefined;
  for (const [index, [tag, table]] of entries.entries()) {
    const recordOffset = HEADER_LENGTH + index * RECORD_LENGTH;
    bytes.set(table, offset);
    if (tag === 'head') {
      adjustmentOffset = offset + CHECKSUM_ADJUSTMENT_OFFSET;
      view.setUint32(adjustmentOffset, 0);
    }
    bytes.set(encodeLatin1(tag), recordOffset);
    view.setUint32(recordOffset + 4, computeChecksum(view, offset, offset + getPaddedLength(table)));
    view.setUint32(recordOffset + 8, offset);
    view.setUint32(recordOffset + 12, table.length);
    offset += getPaddedLength(table);
  }
  if (adjustmentOffset) view.setUint32(adjustmentOffset, FILE_CHECKSUM - computeChecksum(view, 0, bytes.length));
  return bytes;
}
