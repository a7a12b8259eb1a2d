// These colours are written into documents, so they do not follow the app's theme.

export const HIGHLIGHT_COLORS = {
  yellow: '#FFD600',
  green: '#22DD66',
  blue: '#29B6FF',
  pink: '#FF5CA8',
  orange: '#FF9100',
};

export const TEXT_COLORS = { black: '#000000', blue: '#1D4ED8', red: '#DC2626', green: '#15803D', white: '#FFFFFF' };

export const BOX_COLORS = {
  white: '#FFFFFF',
  grey: '#E2E8F0',
  yellow: '#FDE68A',
  blue: '#1D4ED8',
  red: '#DC2626',
  black: '#000000',
};

export type PaletteColorName = keyof (typeof HIGHLIGHT_COLORS & typeof TEXT_COLORS & typeof BOX_COLORS);

export function isHexColor(text: string): boolean {
  return /^#[\da-f]{6}$/i.test(text);
}

/** Returns the red, green and blue of #RRGGBB, each from 0 to 1. */
export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

export function formatHexColor(components: number[]): string {
  const bytes = components.map((component) => Math.round(component * 255));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns black or white, whichever is more legible on `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  const [red, green, blue] = parseHexColor(backgroundColor);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma > 0.5 ? TEXT_COLORS.black : TEXT_COLORS.white;
}
