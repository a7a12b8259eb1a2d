// harfbuzzjs ships hb-subset as bare WebAssembly, so this module calls HarfBuzz's C API.
import { SlimleafError } from '@/domain/errors';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';

interface SubsetExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(byteLength: number): number;
  free(pointer: number): void;
  hb_blob_create(data: number, byteLength: number, memoryMode: number, userData: number, destroy: number): number;
  hb_blob_destroy(blob: number): void;
  hb_blob_get_data(blob: number, lengthPointer: number): number;
  hb_blob_get_length(blob: number): number;
  hb_face_create(blob: number, faceIndex: number): number;
  hb_face_destroy(face: number): void;
  hb_face_reference_blob(face: number): number;
  hb_set_add(set: number, value: number): void;
  hb_subset_input_create_or_fail(): number;
  hb_subset_input_destroy(input: number): void;
  hb_subset_input_set(input: number, setType: number): number;
  hb_subset_input_set_flags(input: number, flags: number): void;
  hb_subset_or_fail(face: number, input: number): number;
}

const MEMORY_MODE_WRITABLE = 2;
const SET_GLYPH_INDEX = 0;
const SET_DROP_TABLE_TAG = 3;
const FLAG_RETAIN_GLYPH_IDS = 0x2;
const FLAG_NOTDEF_OUTLINE = 0x40;
/** Text in a PDF is already shaped, so viewers read none of these. */
const LAYOUT_TABLES = ['GSUB', 'GPOS', 'GDEF', 'BASE', 'MATH', 'STAT', 'hdmx', 'VDMX'];

let instance: Promise<SubsetExports> | null = null;

async function createInstance(assets: AssetLoader): Promise<SubsetExports> {
  const source = await WebAssembly.instantiate(await assets.loadAsset('harfbuzz-subset.wasm'));
  const harfbuzz = source.instance.exports as unknown as SubsetExports;
  harfbuzz._initialize();
  return harfbuzz;
}

function encodeTag(tag: string): number {
  return new DataView(encodeLatin1(tag).buffer).getUint32(0);
}

function createInput(harfbuzz: SubsetExports, glyphIds: Iterable<number>): number {
  const input = harfbuzz.hb_subset_input_create_or_fail();
  const addValues = (setType: number, values: Iterable<number>): void => {
    const set = harfbuzz.hb_subset_input_set(input, setType);
    for (const value of values) harfbuzz.hb_set_add(set, value);
  };
  addValues(SET_GLYPH_INDEX, glyphIds);
  addValues(SET_DROP_TABLE_TAG, LAYOUT_TABLES.map(encodeTag));
  harfbuzz.hb_subset_input_set_flags(input, FLAG_RETAIN_GLYPH_IDS | FLAG_NOTDEF_OUTLINE);
  return input;
}

function runSubset(harfbuzz: SubsetExports, fontBytes: Uint8Array, input: number): Uint8Array | null {
  const pointer = harfbuzz.malloc(fontBytes.length);
  if (pointer === 0) throw new SlimleafError('outOfMemory', `HarfBuzz cannot allocate ${fontBytes.length} bytes`);
  new Uint8Array(harfbuzz.memory.buffer).set(fontBytes, pointer);
  const blob = harfbuzz.hb_blob_create(pointer, fontBytes.length, MEMORY_MODE_WRITABLE, 0, 0);
  const face = harfbuzz.hb_face_create(blob, 0);
  const subsetFace = harfbuzz.hb_subset_or_fail(face, input);
  let subset: Uint8Array | null = null;
  if (subsetFace !== 0) {
    const subsetBlob = harfbuzz.hb_face_reference_blob(subsetFace);
    const start = harfbuzz.hb_blob_get_data(subsetBlob, 0);
    subset = new Uint8Array(harfbuzz.memory.buffer, start, harfbuzz.hb_blob_get_length(subsetBlob)).slice();
    harfbuzz.hb_blob_destroy(subsetBlob);
    harfbuzz.hb_face_destroy(subsetFace);
  }
  harfbuzz.hb_subset_input_destroy(input);
  harfbuzz.hb_face_destroy(face);
  harfbuzz.hb_blob_destroy(blob);
  harfbuzz.free(pointer);
  return subset?.length ? subset : null;
}

/**
 * Returns a TrueType or OpenType font with only `glyphIds`, their components and glyph 0. Every glyph keeps its ID.
 * Returns null if HarfBuzz rejects the font.
 */
export async function subsetFont(
  assets: AssetLoader,
  fontBytes: Uint8Array,
  glyphIds: Iterable<number>,
): Promise<Uint8Array | null> {
  try {
    const harfbuzz = await (instance ??= createInstance(assets));
    return runSubset(harfbuzz, fontBytes, createInput(harfbuzz, glyphIds));
  } catch (error) {
    // The heap is in an unknown state, so the next call gets a new one.
    instance = null;
    throw error;
  }
}
