// Generated photos of paper on a desk. Geometry is traced from a pinhole camera, and shares no code with the scanner.
import type { Point, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import { FULL_FRAME, mapQuad } from '@/domain/scan/quad';
import type { Bitmap } from '@/engine/codecs/bitmap';

type Color = readonly number[];
/** The colour at a point given in fractions of the sheet, or of the photo. */
export type Texture = (x: number, y: number) => Color;

const WHITE = [255, 255, 255];
const INK = [35, 35, 40];

/** A repeatable value from 0 to 1. */
function getNoise(first: number, second: number) {
  const hash = Math.imul(Math.imul(first, 374761393) ^ Math.imul(second + 1, 668265263), 1274126177);
  return (Math.imul(hash ^ (hash >>> 15), 1103515245) >>> 8) / 2 ** 24;
}

export const DESKS = {
  wood: (x, y) => {
    const grain = 0.9 + 0.1 * getNoise(Math.floor(x * 160 + Math.sin(y * 5 + x * 9)), 0);
    return [140 * grain, 96 * grain, 62 * grain];
  },
  white: () => [226, 223, 216],
  checked: (x, y) => ((Math.floor(x * 9) + Math.floor(y * 12)) % 2 ? [170, 60, 55] : [205, 195, 180]),
} satisfies Record<string, Texture>;

export const BLANK_PRINT: Texture = () => WHITE;

/** Lines of strokes that resemble text. Each seed gives other words and line lengths. */
export function createTextPrint(seed = 1): Texture {
  return (x, y) => {
    const line = Math.floor(y * 45);
    const isInLine =
      line > 3 && line < 41 && (y * 45) % 1 < 0.4 && x > 0.1 && x < 0.9 - 0.6 * getNoise(line, seed) ** 3;
    return isInLine && (x * 110) % 1 < 0.4 && getNoise(Math.floor(x * 55), line + 50 * seed) > 0.2 ? INK : WHITE;
  };
}

export function createBitmapTexture({ width, height, channelCount, data }: Bitmap): Texture {
  return (x, y) => {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * channelCount;
    return [data[offset], data[offset + 1], data[offset + 2]];
  };
}

const DEFAULT_SCENE = {
  size: { width: 540, height: 720 } as Size,
  desk: DESKS.wood as Texture,
  /** Null leaves the desk empty. */
  print: createTextPrint() as Texture | null,
  paperColor: [236, 236, 238] as Color,
  aspectRatio: 210 / 297,
  /** The sheet's height and the offset of its centre, in photo heights. */
  height: 0.7,
  offset: { x: 0, y: 0 } as Point,
  /** In radians: of the sheet on the desk, and of the camera from the vertical. */
  rotation: 0.08,
  tilt: 0.3,
  /** The fraction of the light that a soft shadow takes from the lower right. */
  shadowDepth: 0,
  noiseAmplitude: 4,
};

export type SceneOptions = Partial<typeof DEFAULT_SCENE>;

/** Returns an RGB photo, and the sheet's true corners in fractions of its size. */
export function renderScene(options: SceneOptions = {}) {
  const scene = { ...DEFAULT_SCENE, ...options };
  const { width, height } = scene.size;
  const focalLength = (0.7 * Math.hypot(width, height)) / height;
  const sheetWidth = scene.height * scene.aspectRatio;
  const [cosine, sine] = [Math.cos(scene.rotation), Math.sin(scene.rotation)];
  const [tiltCosine, tiltSine] = [Math.cos(scene.tilt), Math.sin(scene.tilt)];

  const corners = mapQuad(FULL_FRAME, (corner) => {
    const [across, down] = [(corner.x - 0.5) * sheetWidth, (corner.y - 0.5) * scene.height];
    const deskX = across * cosine - down * sine + scene.offset.x;
    const deskY = across * sine + down * cosine + scene.offset.y;
    const scale = focalLength / (focalLength - deskY * tiltSine);
    return { x: 0.5 + (deskX * scale * height) / width, y: 0.5 + deskY * tiltCosine * scale };
  });

  const samples = new Uint8ClampedArray(width * height * 3);
  for (let row = 0; row < height; row++) {
    const y = (row + 0.5) / height;
    const deskY = ((y - 0.5) * focalLength) / (focalLength * tiltCosine + (y - 0.5) * tiltSine);
    for (let column = 0; column < width; column++) {
      const x = (column + 0.5) / width;
      const deskX = (((x - 0.5) * width) / height) * (1 - (deskY * tiltSine) / focalLength);
      const u = 0.5 + ((deskX - scene.offset.x) * cosine + (deskY - scene.offset.y) * sine) / sheetWidth;
      const v = 0.5 + ((deskY - scene.offset.y) * cosine - (deskX - scene.offset.x) * sine) / scene.height;
      const print = u >= 0 && u < 1 && v >= 0 && v < 1 ? scene.print?.(u, v) : undefined;
      const surface = print ? scene.paperColor : scene.desk(x, y);
      const light = 1 - 0.08 * y - scene.shadowDepth * clampNumber((x + y - 1) * 6, 0, 1);
      const noise = (getNoise(column, row) - 0.5) * scene.noiseAmplitude;
      for (let channel = 0; channel < 3; channel++) {
        const reflectance = (surface[channel] * (print ?? WHITE)[channel]) / 255;
        samples[(row * width + column) * 3 + channel] = reflectance * light + noise;
      }
    }
  }
  return { bitmap: { width, height, channelCount: 3 as const, data: new Uint8Array(samples.buffer) }, corners };
}
