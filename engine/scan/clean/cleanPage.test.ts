import type { Rect } from '@/domain/geometry';
import { DEFAULT_APPEARANCE, type ScanAppearance } from '@/domain/scan/page';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createPhoto } from '@/engine/scan/Photo';
import { getPixel } from '@/testing/pdfInspection';
import { BLANK_PRINT, createTextPrint, renderScene, type SceneOptions, type Texture } from '@/testing/scanScenes';
import { analyzePage, cleanPage } from './cleanPage';

const DOCUMENT_MODES = ['color', 'grayscale', 'bw'] as const;
/** In the blank bottom margin, where the scene's shadow falls. */
const STROKE: Rect = { x: 0.6, y: 0.95, width: 0.2, height: 0.005 };
const PICTURE: Rect = { x: 0.2, y: 0.3, width: 0.6, height: 0.3 };

function addMark(rect: Rect, color: number[]): Texture {
  const text = createTextPrint();
  return (x, y) =>
    x > rect.x && x < rect.x + rect.width && y > rect.y && y < rect.y + rect.height ? color : text(x, y);
}

function cleanScene(options: SceneOptions, appearance: Partial<ScanAppearance> = {}) {
  const { bitmap, corners } = renderScene({ size: { width: 750, height: 1000 }, ...options });
  return cleanPage(analyzePage(createPhoto(bitmap), corners), { ...DEFAULT_APPEARANCE, ...appearance }, 700);
}

function getCenterColor(page: Bitmap, { x, y, width, height }: Rect) {
  return getPixel(page, (x + width / 2) * page.width, (y + height / 2) * page.height);
}

const getWhiteFraction = ({ data }: Bitmap) => data.filter((value) => value === 255).length / data.length;

describe.each(DOCUMENT_MODES)('%s mode', (mode) => {
  test('makes yellowed paper in a shadow evenly white', () => {
    const page = cleanScene({ print: BLANK_PRINT, paperColor: [232, 214, 160], shadowDepth: 0.45 }, { mode });
    expect(getWhiteFraction(page)).toBeGreaterThan(0.999);
  });

  test('keeps faint ink in a shadow', () => {
    const page = cleanScene({ print: addMark(STROKE, [205, 205, 205]), shadowDepth: 0.4 }, { mode });
    expect(getCenterColor(page, STROKE)[0]).toBeLessThan(220);
  });
});

test('colour mode keeps a thin blue stroke blue', () => {
  const [red, , blue] = getCenterColor(cleanScene({ print: addMark(STROKE, [70, 90, 210]), shadowDepth: 0.4 }), STROKE);
  expect(blue - red).toBeGreaterThan(100);
});

test('a grey picture is not removed as a shadow', () => {
  const [red] = getCenterColor(cleanScene({ print: addMark(PICTURE, [150, 150, 150]) }), PICTURE);
  expect(Math.abs(red - 150)).toBeLessThan(25);
});

test('a band printed up to the edge is not removed as desk', () => {
  const band = { x: 0, y: 0, width: 1, height: 0.04 };
  expect(getCenterColor(cleanScene({ print: addMark(band, [140, 96, 62]) }), band)[2]).toBeLessThan(100);
});

test('black and white mode turns a highlight white', () => {
  const highlight = { x: 0.2, y: 0.94, width: 0.5, height: 0.03 };
  const page = cleanScene({ print: addMark(highlight, [255, 240, 90]) }, { mode: 'bw' });
  expect(getCenterColor(page, highlight)).toEqual([255]);
});

test('photo mode keeps the colour of the paper', () => {
  const [red, , blue] = getCenterColor(cleanScene({ paperColor: [232, 214, 160] }, { mode: 'photo' }), STROKE);
  expect(red - blue).toBeGreaterThan(50);
});

describe('tone controls', () => {
  const getGrey = (appearance: Partial<ScanAppearance>) =>
    getCenterColor(cleanScene({ print: addMark(PICTURE, [100, 100, 100]) }, appearance), PICTURE)[0];

  test('brightness lightens a dark grey', () => {
    expect(getGrey({ brightness: 60 })).toBeGreaterThan(getGrey({}) + 20);
  });

  test('contrast darkens a dark grey', () => {
    expect(getGrey({ contrast: 60 })).toBeLessThan(getGrey({}) - 20);
  });

  test('the lowest settings leave the paper white', () => {
    expect(getCenterColor(cleanScene({}, { brightness: -100, contrast: -100 }), STROKE)).toEqual([255, 255, 255]);
  });
});
