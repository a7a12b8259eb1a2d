// The JavaScript wrapper of harfbuzzjs fetches its WebAssembly in a top-level await, so this module uses the C API.
import { SlimleafError } from '@/domain/errors';
import type { AssetLoader } from '@/engine/runtime/host';

export interface HarfBuzz {
  memory: WebAssembly.Memory;
  __wasm_call_ctors(): void;
  malloc(byteLength: number): number;
  free(pointer: number): void;
  hb_blob_create(data: number, byteLength: number, memoryMode: number, userData: number, destroy: number): number;
  hb_blob_get_data(blob: number, lengthPointer: number): number;
  hb_face_create(blob: number, faceIndex: number): number;
  hb_face_get_upem(face: number): number;
  hb_face_reference_table(face: number, tag: number): number;
  hb_font_create(face: number): number;
  hb_font_get_glyph_extents(font: number, glyphId: number, extents: number): number;
  hb_font_get_glyph_h_advance(font: number, glyphId: number): number;
  hb_font_get_nominal_glyph(font: number, codePoint: number, glyphIdPointer: number): number;
  hb_buffer_add_utf16(buffer: number, text: number, textLength: number, start: number, length: number): void;
  hb_buffer_create(): number;
  hb_buffer_get_glyph_infos(buffer: number, lengthPointer: number): number;
  hb_buffer_get_glyph_positions(buffer: number, lengthPointer: number): number;
  hb_buffer_get_length(buffer: number): number;
  hb_buffer_guess_segment_properties(buffer: number): void;
  hb_buffer_reset(buffer: number): void;
  hb_buffer_set_cluster_level(buffer: number, clusterLevel: number): void;
  hb_buffer_set_direction(buffer: number, direction: number): void;
  hb_shape(font: number, buffer: number, features: number, featureCount: number): void;
}

const WASM_PAGE_BYTES = 65_536;

let instance: Promise<HarfBuzz> | null = null;

function throwAbortError(): never {
  throw new Error('HarfBuzz aborted');
}

async function createInstance(assets: AssetLoader): Promise<HarfBuzz> {
  const growMemory = (byteLength: number): number => {
    harfBuzz.memory.grow(Math.ceil((byteLength - harfBuzz.memory.buffer.byteLength) / WASM_PAGE_BYTES));
    return 1;
  };
  const source = await WebAssembly.instantiate(await assets.loadAsset('harfbuzz.wasm'), {
    env: {
      emscripten_resize_heap: growMemory,
      _abort_js: throwAbortError,
      _emscripten_runtime_keepalive_clear: throwAbortError,
      _setitimer_js: throwAbortError,
    },
    wasi_snapshot_preview1: { proc_exit: throwAbortError },
  });
  const harfBuzz = source.instance.exports as unknown as HarfBuzz;
  harfBuzz.__wasm_call_ctors();
  return harfBuzz;
}

export function loadHarfBuzz(assets: AssetLoader): Promise<HarfBuzz> {
  instance ??= createInstance(assets).catch((error: unknown) => {
    instance = null;
    throw error;
  });
  return instance;
}

export function allocateMemory(harfBuzz: HarfBuzz, byteLength: number): number {
  const pointer = harfBuzz.malloc(byteLength);
  if (pointer === 0) throw new SlimleafError('outOfMemory', `HarfBuzz cannot allocate ${byteLength} bytes`);
  return pointer;
}

/** Packs a four-character OpenType tag into an `hb_tag_t`. */
export function encodeTag(tag: string): number {
  return (tag.charCodeAt(0) << 24) | (tag.charCodeAt(1) << 16) | (tag.charCodeAt(2) << 8) | tag.charCodeAt(3);
}
