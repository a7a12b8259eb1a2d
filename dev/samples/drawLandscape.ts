import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';

/** The top of the sky, the horizon and the nearest ridge, as 0xRRGGBB. */
const PALETTES = [
  [0x2b3a80, 0xf2a38f, 0x14122e],
  [0x3d8fd1, 0xdceff7, 0x134e4a],
  [0x9cc5b8, 0xf3ecd2, 0x1b4332],
  [0x5c9fb3, 0xf9c784, 0x7c2d12],
  [0x4c1d95, 0xfbcfe8, 0x1e1b4b],
];
const RIDGE_COUNT = 5;

function getRidgeHeight(position: number, ridgeIndex: number, seed: number): number {
  let height = 0.46 + ridgeIndex * 0.1;
  for (let octave = 0; octave < 7; octave++) {
    const phase = (seed * 7.3 + ridgeIndex * 3.1) * (octave + 1.7);
    height += (0.055 / 2.1 ** octave) * Math.sin(position * 5.5 * 2.2 ** octave + phase);
  }
  return height;
}

/** Draws a photograph-like mountain scene that differs for each `seed`. `noiseAmplitude` is in 8-bit levels. */
export function drawLandscape({ width, height }: Size, seed: number, noiseAmplitude = 6): Bitmap {
  const [skyColor, horizonColor, ridgeColor] = PALETTES[seed % PALETTES.length];
  const sun = { x: width * (0.25 + ((seed * 0.37 + 0.45) % 0.5)), y: height * 0.33, radius: width * 0.045 };
  const pixels = new Uint8ClampedArray(width * height * 3);
  let randomState = seed + 1;
  for (let x = 0; x < width; x++) {
    const ridgeTops = Array.from(
      { length: RIDGE_COUNT },
      (_, index) => getRidgeHeight(x / width, index, seed) * height,
    );
    for (let y = 0; y < height; y++) {
      let ridgeIndex = RIDGE_COUNT - 1;
      while (ridgeIndex >= 0 && y < ridgeTops[ridgeIndex]) ridgeIndex--;
      const isSky = ridgeIndex < 0;
      const color = isSky ? skyColor : ridgeColor;
      const haze = isSky ? y / height / 0.5 : 0.68 - ridgeIndex * 0.17 + (0.5 * (y - ridgeTops[ridgeIndex])) / height;
      const glow = isSky ? Math.min(1, sun.radius ** 2 / ((x - sun.x) ** 2 + (y - sun.y) ** 2)) : 0;
      randomState = (Math.imul(randomState, 1664525) + 1013904223) | 0;
      const offset = (randomState / 2 ** 31) * noiseAmplitude + (glow === 1 ? 120 : 60 * glow);
      for (let channel = 0, shift = 16; channel < 3; channel++, shift -= 8) {
        const level = (color >> shift) & 255;
        const horizonLevel = (horizonColor >> shift) & 255;
        pixels[(y * width + x) * 3 + channel] = level + (horizonLevel - level) * Math.min(1, haze) + offset;
      }
    }
  }
  return { width, height, channelCount: 3, data: new Uint8Array(pixels.buffer) };
}
