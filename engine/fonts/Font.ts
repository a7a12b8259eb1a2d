import type { Rect } from '@/domain/geometry';
import type { AssetLoader } from '@/engine/runtime/host';
import type { FontAssetName } from './assets';
import { allocateMemory, encodeTag, loadHarfBuzz, type HarfBuzz } from './harfBuzz';

/** Lengths are in ems, with y up. */
export interface ShapedGlyph {
  glyphId: number;
  /** The index in the shaped text of the first character that this glyph stands for. */
  cluster: number;
  advance: number;
  offsetX: number;
  offsetY: number;
}

/** In ems. `descent` is positive below the baseline. */
export interface FontMetrics {
  ascent: number;
  descent: number;
  lineGap: number;
  capHeight: number;
  /** In degrees. */
  italicAngle: number;
  boundingBox: number[];
}

const MEMORY_MODE_READ_ONLY = 1;
const DIRECTION_LTR = 4;
const DIRECTION_RTL = 5;
const CLUSTER_LEVEL_MONOTONE_CHARACTERS = 1;
const FEATURE_RANGE_END = 0xffffffff;
/** The sizes of `hb_feature_t` and `hb_glyph_extents_t`. */
const STRUCT_BYTES = 16;
/** The number of 32-bit fields in `hb_glyph_info_t` and in `hb_glyph_position_t`. */
const GLYPH_FIELD_COUNT = 5;

/** A TrueType font in HarfBuzz's memory, where it stays for the life of the thread. */
export class Font {
  readonly metrics: FontMetrics;
  private readonly dataPointer: number;
  private readonly byteLength: number;
  private readonly face: number;
  private readonly font: number;
  private readonly buffer: number;
  private readonly resultPointer: number;
  private readonly unitsPerEm: number;
  private readonly glyphBounds = new Map<number, Rect>();
  private readonly coverage = new Map<number, boolean>();

  constructor(
    private readonly harfBuzz: HarfBuzz,
    readonly name: string,
    bytes: Uint8Array,
  ) {
    this.byteLength = bytes.length;
    this.dataPointer = allocateMemory(harfBuzz, bytes.length);
    new Uint8Array(harfBuzz.memory.buffer).set(bytes, this.dataPointer);
    const blob = harfBuzz.hb_blob_create(this.dataPointer, bytes.length, MEMORY_MODE_READ_ONLY, 0, 0);
    this.face = harfBuzz.hb_face_create(blob, 0);
    this.font = harfBuzz.hb_font_create(this.face);
    this.buffer = harfBuzz.hb_buffer_create();
    this.resultPointer = allocateMemory(harfBuzz, STRUCT_BYTES);
    this.unitsPerEm = harfBuzz.hb_face_get_upem(this.face);
    this.metrics = this.readMetrics();
  }

  /** The view is detached when HarfBuzz's memory grows, so use it before shaping more text. */
  getBytes(): Uint8Array {
    return new Uint8Array(this.harfBuzz.memory.buffer, this.dataPointer, this.byteLength);
  }

  hasCharacter(codePoint: number): boolean {
    let isCovered = this.coverage.get(codePoint);
    if (isCovered === undefined) {
      isCovered = this.harfBuzz.hb_font_get_nominal_glyph(this.font, codePoint, this.resultPointer) !== 0;
      this.coverage.set(codePoint, isCovered);
    }
    return isCovered;
  }

  getGlyphAdvance(glyphId: number): number {
    return this.harfBuzz.hb_font_get_glyph_h_advance(this.font, glyphId) / this.unitsPerEm;
  }

  /** Returns the bounds of the outline in ems from the glyph's origin, with y down. */
  getGlyphBounds(glyphId: number): Rect {
    let bounds = this.glyphBounds.get(glyphId);
    if (!bounds) {
      this.harfBuzz.hb_font_get_glyph_extents(this.font, glyphId, this.resultPointer);
      const extents = new Int32Array(this.harfBuzz.memory.buffer, this.resultPointer, 4);
      const [left, top, width, height] = Array.from(extents, (value) => value / this.unitsPerEm);
      bounds = { x: left, y: -top, width, height: -height };
      this.glyphBounds.set(glyphId, bounds);
    }
    return bounds;
  }

  /** Returns the glyphs from left to right. `disabledFeatures` are OpenType feature tags. */
  shapeText(text: string, isRightToLeft: boolean, disabledFeatures: readonly string[]): ShapedGlyph[] {
    const { harfBuzz, buffer } = this;
    const featurePointer = allocateMemory(harfBuzz, disabledFeatures.length * STRUCT_BYTES + text.length * 2);
    const textPointer = featurePointer + disabledFeatures.length * STRUCT_BYTES;
    const features = new Uint32Array(harfBuzz.memory.buffer, featurePointer, disabledFeatures.length * 4);
    disabledFeatures.forEach((tag, index) => features.set([encodeTag(tag), 0, 0, FEATURE_RANGE_END], index * 4));
    const codeUnits = new Uint16Array(harfBuzz.memory.buffer, textPointer, text.length);
    for (let index = 0; index < text.length; index++) codeUnits[index] = text.charCodeAt(index);

    harfBuzz.hb_buffer_reset(buffer);
    harfBuzz.hb_buffer_set_cluster_level(buffer, CLUSTER_LEVEL_MONOTONE_CHARACTERS);
    harfBuzz.hb_buffer_add_utf16(buffer, textPointer, text.length, 0, text.length);
    harfBuzz.hb_buffer_set_direction(buffer, isRightToLeft ? DIRECTION_RTL : DIRECTION_LTR);
    harfBuzz.hb_buffer_guess_segment_properties(buffer);
    harfBuzz.hb_shape(this.font, buffer, featurePointer, disabledFeatures.length);
    harfBuzz.free(featurePointer);
    return this.readGlyphs();
  }

  private readGlyphs(): ShapedGlyph[] {
    const { harfBuzz, buffer, unitsPerEm } = this;
    const fieldCount = harfBuzz.hb_buffer_get_length(buffer) * GLYPH_FIELD_COUNT;
    const heap = harfBuzz.memory.buffer;
    const infos = new Uint32Array(heap, harfBuzz.hb_buffer_get_glyph_infos(buffer, 0), fieldCount);
    const positions = new Int32Array(heap, harfBuzz.hb_buffer_get_glyph_positions(buffer, 0), fieldCount);
    const glyphs: ShapedGlyph[] = [];
    for (let offset = 0; offset < fieldCount; offset += GLYPH_FIELD_COUNT) {
      glyphs.push({
        glyphId: infos[offset],
        cluster: infos[offset + 2],
        advance: positions[offset] / unitsPerEm,
        offsetX: positions[offset + 2] / unitsPerEm,
        offsetY: positions[offset + 3] / unitsPerEm,
      });
    }
    return glyphs;
  }

  private getTable(tag: string): DataView {
    const blob = this.harfBuzz.hb_face_reference_table(this.face, encodeTag(tag));
    return new DataView(this.harfBuzz.memory.buffer, this.harfBuzz.hb_blob_get_data(blob, 0));
  }

  /** The offsets are those of the OpenType specification's tables. */
  private readMetrics(): FontMetrics {
    const readEms = (tag: string, offset: number): number => this.getTable(tag).getInt16(offset) / this.unitsPerEm;
    return {
      ascent: readEms('hhea', 4),
      descent: -readEms('hhea', 6),
      lineGap: readEms('hhea', 8),
      capHeight: readEms('OS/2', 88),
      italicAngle: this.getTable('post').getInt16(4),
      boundingBox: [36, 38, 40, 42].map((offset) => readEms('head', offset)),
    };
  }
}

const loadedFonts = new Map<FontAssetName, Promise<Font>>();

async function createFont(assets: AssetLoader, assetName: FontAssetName): Promise<Font> {
  try {
    const [harfBuzz, bytes] = await Promise.all([loadHarfBuzz(assets), assets.loadAsset(assetName)]);
    return new Font(harfBuzz, assetName.replace('.ttf', ''), bytes);
  } catch (error) {
    loadedFonts.delete(assetName);
    throw error;
  }
}

/** Loads each font once per thread. */
export function loadFont(assets: AssetLoader, assetName: FontAssetName): Promise<Font> {
  const font = loadedFonts.get(assetName) ?? createFont(assets, assetName);
  loadedFonts.set(assetName, font);
  return font;
}
